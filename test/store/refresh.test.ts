import Papa from "papaparse";

import { selectIsOffline } from "../../src/store/appSlice";
import { selectConnection, selectIsConnectionRefreshing } from "../../src/store/connectionsSlice";
import { deleteConnection } from "../../src/store/connectionThunks";
import { selectContent, selectDesignStatus } from "../../src/store/contentSelectors";
import { selectDesign } from "../../src/store/designsSlice";
import { duplicateDesign } from "../../src/store/designThunks";
import { selectDraft } from "../../src/store/draftsSlice";
import { openDraft } from "../../src/store/draftThunks";
import { deleteAllData, runBackgroundRefresh, startApp } from "../../src/store/lifecycleThunks";
import { publishDesigns } from "../../src/store/publicationThunks";
import { refreshAllSources, refreshConnection } from "../../src/store/refreshThunks";
import { loadSnapshots } from "../../src/store/valueThunks";
import {
  createCsvResponse,
  createFailure,
  createJsonResponse,
} from "../support/fakeConnectionSource";
import {
  createApp,
  createBoundSlot,
  ENDPOINT_URL,
  launchApp,
  launchBoundApp,
  loadWidget,
  MINUTE_MS,
  SHEET_URL,
  waitUntilIdle,
} from "../support/testApp";

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const getValue = (app, designId) => app.getContent(designId).resolvedSlots.value.value;

async function refreshWidgetLater(device, designId) {
  device.now += 30 * MINUTE_MS;
  return loadWidget(device, designId);
}

test("a failure keeps the values and marks them stale, until connectivity returns", async () => {
  const { app, device, network, connectionId, designId, setValue } = await launchBoundApp();
  const getStatus = () =>
    selectDesignStatus(app.getState(), selectDesign(app.getState(), designId));
  network.setResponse(ENDPOINT_URL, createFailure("offline"));
  device.listeners.connectivity(false);
  expect((await app.dispatch(refreshConnection(connectionId))).message).toBe("No connection");
  expect([getValue(app, designId), getStatus(), selectIsOffline(app.getState())]).toEqual([
    42,
    "error",
    true,
  ]);
  expect(await loadWidget(device, designId)).toMatchObject({ texts: ["42"], isStale: true });

  setValue(43);
  device.listeners.connectivity(true);
  await waitUntilIdle();
  expect([getValue(app, designId), getStatus()]).toEqual([43, "ok"]);
  expect(await loadWidget(device, designId)).toMatchObject({ texts: ["43"], isStale: false });
});

test("a failed refresh publishes the status without rewriting the Snapshot", async () => {
  const { app, device, network, connectionId } = await launchBoundApp();
  network.setResponse(ENDPOINT_URL, createFailure("timeout"));
  device.writeLog.length = 0;
  await app.dispatch(refreshConnection(connectionId));
  expect(device.writeLog.join()).toContain("published/connections/");
  expect(device.writeLog.join()).not.toContain("snapshot");
});

test("a duplicate keeps a last good value that the Snapshot lacks", async () => {
  const { app, device, network, connectionId, designId } = await launchBoundApp();
  network.setResponse(ENDPOINT_URL, createJsonResponse({ message: "Rate limit exceeded" }));
  await app.dispatch(refreshConnection(connectionId));
  const duplicateId = (await app.dispatch(duplicateDesign(designId))).designId;

  expect(getValue(app, duplicateId)).toBe(42);
  expect(getValue(await launchApp(device), duplicateId)).toBe(42);
  expect(await loadWidget(device, duplicateId)).toMatchObject({ texts: ["42"], isStale: true });
});

test("the background task refreshes and publishes in a process that shows no screen", async () => {
  const { device, designId, setValue } = await launchBoundApp();
  setValue(43);
  expect(await createApp(device).dispatch(runBackgroundRefresh())).toEqual({ status: "ok" });
  expect((await loadWidget(device, designId, { refreshPolicy: "never" })).texts).toEqual(["43"]);
});

describe("a slow response", () => {
  async function holdRefresh() {
    const context = await launchBoundApp();
    const arrival = context.network.holdNextRequest(ENDPOINT_URL);
    const refreshing = context.app.dispatch(refreshConnection(context.connectionId));
    const respond = await arrival;
    const completeRefresh = (result = createJsonResponse({ value: 1 })) => {
      respond(result);
      return refreshing;
    };
    return { ...context, completeRefresh };
  }

  test.each([createJsonResponse({ value: 1 }), createFailure("timeout")])(
    "($type) does not replace the extension's later one",
    async (result) => {
      const { app, device, designId, setValue, completeRefresh } = await holdRefresh();
      setValue(43);
      await refreshWidgetLater(device, designId);
      device.listeners.foreground();
      await waitUntilIdle();
      await completeRefresh(result);
      expect([getValue(app, designId), app.getContent(designId).isStale]).toEqual([43, false]);
      expect(await loadWidget(device, designId)).toMatchObject({ texts: ["43"], isStale: false });
    },
  );

  test("is ignored after an edit of the connection", async () => {
    const { app, connectionId, designId, setValue, completeRefresh } = await holdRefresh();
    setValue(43);
    await app.saveConnection({ connectionId, url: `${ENDPOINT_URL}/daily` });
    await completeRefresh();
    expect(getValue(app, designId)).toBe(43);
    expect(selectIsConnectionRefreshing(app.getState(), connectionId)).toBe(false);
  });

  test.each([deleteConnection, deleteAllData])(
    "stores nothing after %p",
    async (createDeletion) => {
      const { app, device, connectionId, completeRefresh } = await holdRefresh();
      await app.dispatch(createDeletion(connectionId));
      device.writeLog.length = 0;
      await completeRefresh();
      expect(device.writeLog).toEqual([]);
    },
  );
});

test("a Snapshot whose connection write failed is never replaced by older values", async () => {
  const { app, device, network, connectionId, designId, setValue } = await launchBoundApp();
  setValue(43);
  device.shouldFailWrite = (operation) => operation.includes("inlay/connection/");
  await app.dispatch(refreshConnection(connectionId));
  device.shouldFailWrite = () => false;
  network.setResponse(ENDPOINT_URL, createFailure("offline"));

  const restarted = await launchApp(device);
  await restarted.dispatch(loadSnapshots([selectConnection(restarted.getState(), connectionId)]));
  expect(getValue(restarted, designId)).toBe(43);
  expect(getValue(await launchApp(device), designId)).toBe(43);
  expect((await loadWidget(device, designId)).texts).toEqual(["43"]);
});

test("setting the clock back does not block later results", async () => {
  const { app, device, connectionId, designId, setValue } = await launchBoundApp();
  await refreshWidgetLater(device, designId);
  device.now -= 1000 * MINUTE_MS;
  setValue(43);
  expect((await loadWidget(device, designId)).texts).toEqual(["43"]);
  setValue(44);
  device.now += MINUTE_MS;
  await app.dispatch(refreshConnection(connectionId));
  expect((await loadWidget(device, designId)).texts).toEqual(["44"]);
});

describe("the extension's results", () => {
  test("are imported at an offline launch", async () => {
    const { device, network, designId, setValue } = await launchBoundApp();
    setValue(43);
    await refreshWidgetLater(device, designId);
    network.setResponse(ENDPOINT_URL, createFailure("offline"));
    await refreshWidgetLater(device, designId);
    expect(getValue(await launchApp(device), designId)).toBe(43);
  });

  test("include a good value that its latest Snapshot lacks", async () => {
    const { device, connectionId, designId, setValue } = await launchBoundApp();
    for (const value of [43, undefined]) {
      setValue(value);
      await refreshWidgetLater(device, designId);
    }
    const app = await launchApp(device);
    expect(selectConnection(app.getState(), connectionId).lastStatus).toBe("ok");
    expect([getValue(app, designId), app.getContent(designId).isStale]).toEqual([43, true]);
  });
});

describe("the amount of work", () => {
  async function launchSheetApp() {
    const { app, device, network, connectionId: endpointId } = await launchBoundApp();
    await app.dispatch(deleteConnection(endpointId));
    network.setResponse(SHEET_URL, createCsvResponse("Amount\n42"));
    const connectionId = await app.saveConnection({ type: "sheet", url: SHEET_URL });
    const designIds = [];
    for (let index = 0; index < 20; index++) {
      designIds.push(await app.addDesign({ slots: [createBoundSlot(connectionId, "A2")] }));
    }
    network.requests.length = 0;
    device.writeLog.length = 0;
    return { app, device, network, connectionId, designIds, parseCsv: jest.spyOn(Papa, "parse") };
  }

  test("20 designs on one connection cost one request and one parse", async () => {
    const { app, network, connectionId, designIds, parseCsv } = await launchSheetApp();
    network.setResponse(SHEET_URL, createCsvResponse("Amount\n43"));
    await Promise.all([
      app.dispatch(refreshAllSources()),
      app.dispatch(refreshConnection(connectionId)),
    ]);
    expect(designIds.map((designId) => getValue(app, designId))).toEqual(Array(20).fill(43));
    expect(network.requests).toHaveLength(1);
    expect(parseCsv).toHaveBeenCalledTimes(1);
  });

  test("an edit costs no parse and no write", async () => {
    const { app, device, designIds, parseCsv } = await launchSheetApp();
    app.dispatch(openDraft(designIds[0]));
    app.editFields(designIds[0], { title: "Edited" });
    const content = selectContent(app.getState(), selectDraft(app.getState(), designIds[0]));
    await waitUntilIdle();
    expect(content.resolvedSlots.value.value).toBe(42);
    expect(parseCsv).not.toHaveBeenCalled();
    expect(device.writeLog).toEqual([]);
  });

  test("a launch shows values without a Snapshot, and rewrites no unchanged file", async () => {
    const { device, network, designIds, parseCsv } = await launchSheetApp();
    network.setResponse(SHEET_URL, createFailure("offline"));
    const app = createApp(device);
    void app.dispatch(startApp());
    await jest.advanceTimersByTimeAsync(0);
    expect(getValue(app, designIds[0])).toBe(42);
    expect(network.requests).toEqual([]);

    await app.dispatch(publishDesigns());
    await app.dispatch(publishDesigns());
    expect(device.writeLog).toEqual(["reloadWidgets"]);
    await waitUntilIdle();
    expect(parseCsv).not.toHaveBeenCalled();
  });
});
