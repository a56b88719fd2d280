/**
 * Runs command sequences with failing writes and checks the stores against a model.
 * FAULT_SEQUENCE_COUNT sets the number of random sequences, and FAULT_SEED their seed.
 */
import fc from "fast-check";

import { renderDesign } from "../../src/core/design/renderDesign";
import { readDesignIndex } from "../../src/core/refresh/appGroupFiles";
import { selectPublicationError, selectStorageWarning } from "../../src/store/appSlice";
import { selectNonStarterSavedCount } from "../../src/store/billingSlice";
import { selectDesigns } from "../../src/store/designsSlice";
import { createFailure, createJsonResponse } from "../support/fakeConnectionSource";
import { ACTIVE_ENTITLEMENT, createMemoryDevice } from "../support/memoryServices";
import { launchApp, loadWidget, MINUTE_MS, waitUntilIdle } from "../support/testApp";
import { COMMANDS, FAULT_MODES, type Model, stepsArbitrary } from "./faultModel";

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 50);
const SEED = Number(process.env.FAULT_SEED ?? 1);

jest.useFakeTimers();
jest.setTimeout(120_000 + SEQUENCE_COUNT * 1000);

function describeDesigns(app) {
  return new Map(
    selectDesigns(app.getState()).map(({ id, title, photoUri, slots }) => [
      id,
      { title, photoUri, connectionId: slots[0]?.connectionId ?? null },
    ]),
  );
}

const getHostNumber = (url: string) => Number(/host-(\d+)/.exec(url)[1]);
const listPhotos = (designs) => [...designs].flat().flatMap((design) => design.photoUri ?? []);

/** A response's value is its host number times 1000 plus a count that rises with each request. */
async function createModel(): Promise<Model> {
  const app = await launchApp({ ...createMemoryDevice(), entitlement: ACTIVE_ENTITLEMENT });
  const model = {
    app,
    designs: describeDesigns(app),
    drafts: new Map(),
    hostNumbers: new Map(),
    savedTitles: new Set(),
    isOffline: false,
    sequenceNumber: 0,
  };
  const { network } = app.device;
  network.setResponse("https://", ({ url }) =>
    model.isOffline
      ? createFailure("offline")
      : createJsonResponse({ value: getHostNumber(url) * 1000 + network.requests.length }),
  );
  return model;
}

function assertInvariants(model: Model, highestValues: Map<string, number>) {
  const { app, designs, drafts, hostNumbers, savedTitles } = model;
  const { appGroup, photos } = app.device;
  const assertNotLower = (key: string, value: number) => {
    expect(value).toBeGreaterThanOrEqual(highestValues.get(key) ?? 0);
    highestValues.set(key, value);
  };

  expect(describeDesigns(app)).toEqual(designs);
  assertNotLower("savedCount", selectNonStarterSavedCount(app.getState()));
  const publishedTitles = [...appGroup.values()].join().match(/title-\d+/g) ?? [];
  expect(publishedTitles.filter((title) => !savedTitles.has(title))).toEqual([]);
  const usedPhotos = listPhotos([...designs.values(), ...drafts.values()]);
  expect(usedPhotos.filter((fileName) => !photos.has(fileName))).toEqual([]);

  for (const [id, { connectionId }] of designs) {
    const value = connectionId && app.getContent(id).resolvedSlots.value.value;
    if (value === null) continue;
    expect(Math.floor(value / 1000)).toBe(hostNumbers.get(connectionId));
    assertNotLower(`${id}/${connectionId}`, value);
  }
}

async function assertRecovery({ app, designs, hostNumbers }: Model) {
  const { device, services } = app;
  expect(selectStorageWarning(app.getState()) ?? selectPublicationError(app.getState())).toBeNull();

  const usedPhotos = new Set(listPhotos(designs.values()));
  const publishedPhotos = await services.widgetBridge.listFiles("published/photos");
  expect(new Set(device.photos.keys())).toEqual(usedPhotos);
  expect(new Set(publishedPhotos.map((path) => path.split("/")[2]))).toEqual(usedPhotos);

  const secrets = [...device.keychain.values()].filter((value) => value.startsWith("token"));
  expect(secrets.sort()).toEqual([...hostNumbers.values()].map((host) => `token-${host}`).sort());
  for (const { url, headers } of device.network.requests) {
    expect(headers.Authorization).toBe(`Bearer token-${getHostNumber(url)}`);
  }

  const storedIds = [...device.storage.keys(), ...device.appGroup.keys()].join().match(/id-\d+/g);
  const hasOwner = (id) => designs.has(id) || hostNumbers.has(id) || usedPhotos.has(`${id}.jpg`);
  expect(storedIds?.find((id) => !hasOwner(id))).toBeUndefined();

  const index = await readDesignIndex(services.widgetBridge);
  expect(index.map(({ id }) => id).sort()).toEqual([...designs.keys()].sort());
  for (const id of designs.keys()) {
    const { displayList } = await loadWidget(device, id, { refreshPolicy: "never" });
    const dimensions = { width: displayList.width, height: displayList.height };
    const options = { size: "medium", dimensions, now: device.now };
    expect(JSON.stringify(displayList)).toBe(
      JSON.stringify(renderDesign(app.getContent(id), options)),
    );
  }
}

/** Resolves to the number of writes that each step attempted. */
async function runSteps(steps): Promise<number[]> {
  const model = await createModel();
  const { device } = model.app;
  const highestValues = new Map();
  const writeCounts = [];
  const hasExtensionFault = steps.some(
    ({ name, fault }) => name === "refreshInExtension" && fault?.writeIndex < 2,
  );

  for (const { name, choiceIndex = 0, fault } of [...steps, { name: "restartApp" }]) {
    device.now += 6 * MINUTE_MS;
    // The extension can keep a value whose Snapshot it failed to write; the app must then fetch it.
    if (writeCounts.length === steps.length && hasExtensionFault) model.isOffline = false;
    device.writeLog.length = 0;
    device.shouldFailWrite = () => {
      const offset = device.writeLog.length - 1 - fault?.writeIndex;
      return fault?.mode === "once" ? offset === 0 : offset >= 0;
    };
    await COMMANDS[name](model, (entries) =>
      [...entries.keys()].at(-1 - (choiceIndex % entries.size)),
    );
    await waitUntilIdle();
    writeCounts.push(device.writeLog.length);
    device.shouldFailWrite = () => false;
    if (fault?.mode === "crash") await COMMANDS.restartApp(model);
    // A value shown while no write succeeds cannot outlive a restart.
    assertInvariants(model, fault?.mode === "persistent" ? new Map(highestValues) : highestValues);
  }
  await assertRecovery(model);
  return writeCounts;
}

async function failEveryWrite(steps, mode: string) {
  const faultlessSteps = steps.map((step) => ({ ...step, fault: null }));
  const writeCounts = await runSteps(faultlessSteps);
  for (const [stepIndex, step] of faultlessSteps.entries()) {
    for (let writeIndex = 0; writeIndex < writeCounts[stepIndex]; writeIndex++) {
      const faultyStep = { ...step, fault: { mode, writeIndex } };
      await runSteps(faultlessSteps.with(stepIndex, faultyStep)).catch((error) => {
        throw new Error(`Step ${stepIndex} was ${JSON.stringify(faultyStep)}.`, { cause: error });
      });
    }
  }
}

test.each(["once", "crash"])(
  "a sequence of every command survives fault mode %s at every write",
  (mode) => {
    const names = `addConnection createDraft importPhoto saveDraft refreshInExtension importPhoto
    editDraft undoEdit saveDraft duplicateDesign discardDraft editConnection refreshInExtension
    refreshInApp openDraft deleteDesign restartApp deleteConnection deleteAllData`.split(/\s+/);
    return failEveryWrite(
      names.map((name) => ({ name })),
      mode,
    );
  },
);

test("random sequences survive a fault at every write", () =>
  fc.assert(fc.asyncProperty(stepsArbitrary, fc.constantFrom(...FAULT_MODES), failEveryWrite), {
    seed: SEED,
    // Shrinking would repeat the whole sweep hundreds of times.
    endOnFailure: true,
    numRuns: Math.ceil(SEQUENCE_COUNT / 50),
  }));

test("random sequences survive several faults", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => void (await runSteps(steps))),
    { seed: SEED, numRuns: SEQUENCE_COUNT },
  ));
