/** Publishes a design through the real store, then runs the built runtime.js on those files. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import vm from "node:vm";

import type { Design } from "../../src/core/schema/design";
import type { HttpRequest, HttpResult } from "../../src/core/sources/connectionSource";
import { buildTimeline } from "../../src/core/timeline/runtime";
import type { Timeline } from "../../src/core/timeline/timelineTypes";
import type { ConnectionInput } from "../../src/store/connectionInput";
import { saveConnection } from "../../src/store/connectionThunks";
import { saveDraft } from "../../src/store/designThunks";
import { runBackgroundRefresh } from "../../src/store/lifecycleThunks";
import { createApp, createConnectionInput, MINUTE_MS } from "../support/testApp";

const RUNTIME_PATH = path.join(__dirname, "../../targets/widget/assets/runtime.js");
export const HARNESS_PATH = path.join(__dirname, "hostHarness.js");

export type Scenario = {
  connection?: Partial<ConnectionInput>;
  /** Each slot that is not typed is bound to `connection`. */
  design: Partial<Design>;
  /** What the app fetched half an hour before the timeline. */
  appResponse?: HttpResult;
  /** What the extension fetches, by URL without its query. Other URLs are offline. */
  responses?: Record<string, HttpResult>;
  editAppGroup?: (files: Map<string, string>, designId: string) => void;
};

type RuntimeOutput = {
  timeline: Timeline | null;
  requests: HttpRequest[];
  loadMs: number;
  buildMs: number;
};

async function createScenarioFiles(scenario: Scenario) {
  const { connection, design, appResponse, responses = {}, editAppGroup } = scenario;
  const { device, dispatch, openNewDraft } = createApp();
  if (appResponse) device.network.setResponse("https://", appResponse);
  await dispatch(runBackgroundRefresh());
  const { connectionId } = await dispatch(saveConnection(createConnectionInput(connection)));
  const slots = design.slots.map((slot) =>
    slot.source === "typed" ? slot : { ...slot, connectionId },
  );
  const designId = openNewDraft({ ...design, slots });
  await dispatch(saveDraft(designId));
  await dispatch(runBackgroundRefresh());
  editAppGroup?.(device.appGroup, designId);

  const settings = {
    runtimePath: RUNTIME_PATH,
    input: { designId, size: "medium", width: 338, height: 158 },
    secrets: Object.fromEntries(device.keychain),
    now: device.now + 30 * MINUTE_MS,
  };
  const responseFiles = Object.entries(responses).flatMap(([url, { body, ...result }]) => [
    [url, JSON.stringify(result)],
    [`${url}.body`, body],
  ]);
  return [...device.appGroup, ...responseFiles, ["scenario.json", JSON.stringify(settings)]];
}

export async function runScenario<Output>(
  scenario: Scenario,
  runEngine: (directory: string) => Output | Promise<Output>,
): Promise<Output> {
  const directory = mkdtempSync(path.join(tmpdir(), "inlay-runtime-"));
  try {
    for (const [name, contents] of await createScenarioFiles(scenario)) {
      writeFileSync(path.join(directory, name.replace(/[:/]/g, "_")), contents);
    }
    return await runEngine(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Runs without the JIT, as an iPhone does. */
export function runInJsc(directory: string): RuntimeOutput {
  const options = { cwd: directory, encoding: "utf8", stdio: "pipe" } as const;
  return JSON.parse(execFileSync("jsc", ["--useJIT=false", HARNESS_PATH], options));
}

/** Runs the TypeScript source, so that a comparison also covers bundling and minification. */
export function runInNode(directory: string): Promise<RuntimeOutput> {
  return new Promise((resolve) => {
    const context = vm.createContext({
      InlayRuntime: { buildTimeline },
      load() {},
      preciseTime: () => performance.now() / 1000,
      print: (text) => resolve(JSON.parse(text)),
      readFile: (name) => readFileSync(path.join(directory, name), "utf8"),
      writeFile: (name, contents) => writeFileSync(path.join(directory, name), contents),
    });
    vm.runInContext(readFileSync(HARNESS_PATH, "utf8"), context);
  });
}
