import { selectAppStatus, selectStorageWarning } from "../../src/store/appSlice";
import { selectEntitlement, selectNonStarterSavedCount } from "../../src/store/billingSlice";
import { selectConnections } from "../../src/store/connectionsSlice";
import { selectDesigns } from "../../src/store/designsSlice";
import { deleteAllData, runBackgroundRefresh, startApp } from "../../src/store/lifecycleThunks";
import { selectHasSeenAddWidgetSheet, selectRecentColors } from "../../src/store/preferencesSlice";
import { addRecentColor, markAddWidgetSheetSeen } from "../../src/store/preferenceThunks";
import { publishDesigns } from "../../src/store/publicationThunks";
import { refreshConnection } from "../../src/store/refreshThunks";
import { loadSnapshots } from "../../src/store/valueThunks";
import versionOneFixture from "../fixtures/storageVersion1.json";
import { createMemoryDevice } from "../support/memoryServices";
import {
  createApp,
  launchApp,
  launchBoundApp,
  loadWidget,
  waitUntilIdle,
} from "../support/testApp";

jest.useFakeTimers();

function createVersionOneDevice() {
  const { storage, keychain, photos } = versionOneFixture;
  return {
    ...createMemoryDevice(),
    entitlement: storage["inlay/entitlement/current"].data,
    storage: new Map(Object.entries(storage).map(([key, record]) => [key, JSON.stringify(record)])),
    keychain: new Map(Object.entries(keychain)),
    photos: new Map(photos.map((fileName) => [fileName, "JPEG data"])),
  };
}

// The fixture is what the first release stored. Every later release must open it unedited.
test("format version 1 opens whole", async () => {
  const app = await launchApp(createVersionOneDevice());
  await app.dispatch(loadSnapshots(selectConnections(app.getState())));
  const state = app.getState();

  expect(selectStorageWarning(state)).toBeNull();
  for (const design of selectDesigns(state)) {
    expect(design).toMatchObject(versionOneFixture.storage[`inlay/design/${design.id}`].data);
  }
  const texts = {};
  for (const { id, name } of selectDesigns(state))
    texts[name] = (await loadWidget(app.device, id)).texts;
  expect(Object.keys(texts)).toHaveLength(6);
  expect(texts.Revenue).toContain("$1,234.50");
  expect(texts.Regions).toEqual(expect.arrayContaining(["North", "1.200,50 €"]));
  expect(texts.Canvas).toContain("21.5 and 64");
  expect(texts.Linked).toContain("Updated 7");

  const requests = JSON.stringify(app.device.network.requests);
  for (const secret of ["bearer", "header", "query"])
    expect(requests).toContain(`${secret}-secret`);
  expect(app.device.photos.size).toBe(1);
  expect([selectNonStarterSavedCount(state), selectEntitlement(state).plan]).toEqual([5, "yearly"]);
  expect([selectHasSeenAddWidgetSheet(state), selectRecentColors(state)]).toEqual([
    true,
    ["#336699"],
  ]);
});

describe.each([
  ["truncated", '{"version":1,"data":{"id"', /couldn't be opened/],
  ["invalid", '{"version":1,"data":{}}', /couldn't be opened/],
  ["newer", '{"version":2,"record":{}}', /newer version/],
])("a %s record", (_, text, expectedWarning) => {
  test.each(["design", "connection"])(
    "of a %s is kept and reported, and its widget works",
    async (kind) => {
      const context = await launchBoundApp({ authMode: "bearer", secret: "first-token" });
      const { device, designId, setValue } = context;
      const key = `inlay/${kind}/${context[`${kind}Id`]}`;
      device.storage.set(key, text);

      const app = await launchApp(device);
      expect(selectStorageWarning(app.getState())).toMatch(expectedWarning);
      expect(selectDesigns(app.getState())).toHaveLength(kind === "design" ? 2 : 3);
      expect(device.storage.get(key)).toBe(text);
      setValue(43);
      expect((await loadWidget(device, designId, { refreshPolicy: "always" })).texts).toEqual([
        "43",
      ]);
    },
  );

  test("of a design protects the photos that it may refer to", async () => {
    const { device, designId } = await launchBoundApp();
    device.storage.set(`inlay/design/${designId}`, text);
    device.photos.set("photo.jpg", "JPEG data");
    await launchApp(device);
    expect(device.photos.has("photo.jpg")).toBe(true);
  });
});

test("a corrupt Snapshot is backed up, so that a refresh can replace it", async () => {
  const { device, connectionId, designId, setValue } = await launchBoundApp();
  device.storage.set(`inlay/snapshot/${connectionId}`, "corrupt text");
  setValue(43);
  expect((await launchApp(device)).getContent(designId).resolvedSlots.value.value).toBe(43);
  expect([...device.storage.values()]).toContain("corrupt text");
});

test.each(["snapshot", "values"])(
  "the warning about a corrupt %s record ends when a refresh replaces it",
  async (kind) => {
    const { device, connectionId, designId, setValue } = await launchBoundApp();
    device.storage.set(`inlay/${kind}/${kind === "values" ? designId : connectionId}`, "corrupt");
    device.shouldFailWrite = () => true;
    const app = await launchApp(device);
    await app.dispatch(loadSnapshots(selectConnections(app.getState())));
    await app.dispatch(publishDesigns());
    expect(selectStorageWarning(app.getState())).toMatch(/couldn't be opened/);

    device.shouldFailWrite = () => false;
    setValue(43);
    await app.dispatch(refreshConnection(connectionId));
    expect(selectStorageWarning(app.getState())).toBeNull();
  },
);

test("records that are unreadable only at launch keep their photos and secrets", async () => {
  const app = createApp(createVersionOneDevice());
  const expectedKeys = [...app.device.keychain.keys(), ...app.device.photos.keys()];
  jest
    .spyOn(app.services.keyValueStorage, "multiGet")
    .mockImplementation(async (keys) => keys.map((key) => [key, null]));
  await Promise.all([app.dispatch(startApp()), waitUntilIdle()]);
  await app.dispatch(publishDesigns());
  expect([...app.device.keychain.keys(), ...app.device.photos.keys()]).toEqual(expectedKeys);
  expect(selectStorageWarning(app.getState())).toMatch(/^6 designs and /);
});

test.each(Object.keys(versionOneFixture.storage))(
  "a newer version's %s is never overwritten",
  async (key) => {
    const device = createVersionOneDevice();
    device.storage.set(key, '{"version":2}');
    const app = await launchApp(device);
    await app.dispatch(addRecentColor("#123456"));
    await app.addDesign();
    expect(device.storage.get(key)).toBe('{"version":2}');
  },
);

test("a failed hydration writes nothing, and a retry succeeds", async () => {
  const app = createApp((await launchBoundApp()).device);
  jest
    .spyOn(app.services.keyValueStorage, "multiGet")
    .mockRejectedValueOnce(new Error("I/O error"));
  app.device.writeLog.length = 0;
  await app.dispatch(startApp());
  await app.dispatch(publishDesigns());
  expect([selectAppStatus(app.getState()), app.device.writeLog]).toEqual(["failed", []]);

  await Promise.all([app.dispatch(startApp()), waitUntilIdle()]);
  expect(selectDesigns(app.getState())).toHaveLength(3);
});

test.each([1, 2, 3])(
  "a first launch interrupted at write %i still ends with two starters",
  async (writeNumber) => {
    const device = createMemoryDevice();
    device.shouldFailWrite = () => device.writeLog.length >= writeNumber;
    await launchApp(device);
    device.shouldFailWrite = () => false;

    const app = createApp(device);
    await Promise.all([
      app.dispatch(startApp()),
      app.dispatch(runBackgroundRefresh()),
      waitUntilIdle(),
    ]);
    expect(selectDesigns(app.getState())).toHaveLength(2);
  },
);

test("preferences survive a restart", async () => {
  const app = await launchApp();
  for (const color of ["#AA0000", "#00bb00", "#aa0000"]) void app.dispatch(addRecentColor(color));
  await app.dispatch(markAddWidgetSheetSeen());
  const state = (await launchApp(app.device)).getState();
  expect(selectRecentColors(state)).toEqual(["#aa0000", "#00bb00"]);
  expect(selectHasSeenAddWidgetSheet(state)).toBe(true);
});

test("Delete all data leaves only the count and the entitlement", async () => {
  const device = createVersionOneDevice();
  device.storage.set("inlay/design/unreadable", "corrupt text");
  const app = await launchApp(device);
  for (const { id } of selectDesigns(app.getState())) await loadWidget(device, id);
  app.openNewDraft();

  expect(await app.dispatch(deleteAllData())).toEqual({ status: "ok" });
  expect([...device.storage.keys()].sort()).toEqual([
    "inlay/counters/current",
    "inlay/entitlement/current",
  ]);
  expect([...device.keychain, ...device.appGroup, ...device.photos]).toEqual([]);
  expect(device.writeLog.at(-1)).toBe("reloadWidgets");
  expect(selectDesigns(app.getState())).toEqual([]);
  expect((await launchApp(device)).getState()).toEqual(app.getState());
});
