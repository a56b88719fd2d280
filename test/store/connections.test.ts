import { selectConnection, selectConnections } from "../../src/store/connectionsSlice";
import {
  changeReadOptions,
  deleteConnection,
  hasSavedSecret,
  saveConnection,
  testConnection,
} from "../../src/store/connectionThunks";
import { selectDesign, selectDesignsByConnection } from "../../src/store/designsSlice";
import { draftUndone, selectDraft } from "../../src/store/draftsSlice";
import { openDraft } from "../../src/store/draftThunks";
import { publishDesigns } from "../../src/store/publicationThunks";
import { createCsvResponse, createJsonResponse } from "../support/fakeConnectionSource";
import {
  createBoundSlot,
  createConnectionInput,
  ENDPOINT_URL,
  launchApp,
  launchBoundApp,
  loadWidget,
  MINUTE_MS,
  SHEET_URL,
} from "../support/testApp";

jest.useFakeTimers();

const BEARER = { authMode: "bearer", secret: "first-token" };
const OTHER_URL = "https://other.example.org/stats";

describe("Test and Save", () => {
  test.each([
    ["the same request", {}, 0, 1],
    ["another name", { name: "Renamed" }, 0, 1],
    ["another secret", { secret: "second-token" }, 0, 2],
    ["another URL", { url: `${ENDPOINT_URL}/daily` }, 0, 2],
    ["an old Test", {}, 10 * MINUTE_MS, 2],
  ])("with %s", async (_, changes, delayMs, expectedRequestCount) => {
    const app = await launchApp();
    const { network } = app.device;
    network.setResponse(ENDPOINT_URL, createJsonResponse({ value: 42 }));
    app.device.writeLog.length = 0;
    const result = await app.dispatch(testConnection(createConnectionInput(BEARER)));
    expect(result.parsedSnapshot.root).toEqual({ value: 42 });
    expect(app.device.writeLog).toEqual([]);

    app.device.now += delayMs;
    const connectionId = await app.saveConnection({ ...BEARER, ...changes });
    const designId = await app.addDesign({ slots: [createBoundSlot(connectionId)] });
    expect((await loadWidget(app.device, designId)).texts).toContain("42");
    expect(network.requests).toHaveLength(expectedRequestCount);
  });

  test("Test while offline says so", async () => {
    expect(await (await launchApp()).dispatch(testConnection(createConnectionInput()))).toEqual({
      status: "error",
      code: "offline",
      message: "No connection",
    });
  });

  test.each([
    { url: "http://api.example.com/stats" },
    { url: "https://user:password@api.example.com/stats" },
    { url: `${ENDPOINT_URL}?api_key=k3y-0123456789` },
    { authMode: "bearer" },
    { authMode: "headers", headers: [{ name: "HOST", value: "other.example.org" }] },
  ])("Save refuses %j", async (fields) => {
    const app = await launchApp();
    expect(await app.dispatch(saveConnection(createConnectionInput(fields)))).toMatchObject({
      status: "error",
    });
    expect(selectConnections(app.getState())).toEqual([]);
  });

  test("a rename keeps the revision and the data, and sends nothing", async () => {
    const { app, network, connectionId } = await launchBoundApp(BEARER);
    const before = selectConnection(app.getState(), connectionId);
    await app.saveConnection({ connectionId, authMode: "bearer", name: "Renamed" });
    expect(selectConnection(app.getState(), connectionId)).toEqual({ ...before, name: "Renamed" });
    expect(network.requests).toHaveLength(1);
  });

  test("another URL never shows the previous URL's data", async () => {
    const { app, device, connectionId, designId } = await launchBoundApp();
    await loadWidget(device, designId, { refreshPolicy: "always" });
    await app.saveConnection({ connectionId, url: OTHER_URL });
    expect(app.getContent(designId).resolvedSlots.value.value).toBeNull();
    expect((await loadWidget(device, designId)).texts).not.toContain("42");
  });

  test("ReadOptions reach the Home Screen without a request", async () => {
    const app = await launchApp();
    app.device.network.setResponse(SHEET_URL, createCsvResponse('Amount\n"2,450"'));
    const connectionId = await app.saveConnection({ type: "sheet", url: SHEET_URL });
    const designId = await app.addDesign({
      slots: [{ ...createBoundSlot(connectionId, "A2"), format: "0" }],
    });
    expect((await loadWidget(app.device, designId)).texts).toContain("2450");

    await app.dispatch(changeReadOptions(connectionId, { decimalSeparator: "," }));
    expect((await loadWidget(app.device, designId)).texts).toContain("2");
    expect(app.device.network.requests).toHaveLength(1);
  });
});

describe("a saved secret", () => {
  test("is kept for another path, but never for another origin or auth mode", async () => {
    const { app, network, connectionId } = await launchBoundApp(BEARER);
    await app.saveConnection({ connectionId, authMode: "bearer", url: `${ENDPOINT_URL}/daily` });
    expect(network.requests[1].headers.Authorization).toBe("Bearer first-token");

    for (const fields of [
      { authMode: "bearer", url: OTHER_URL },
      { authMode: "bearer", url: "https://api.example.com:8443/stats" },
      { authMode: "query", queryParamName: "key" },
    ]) {
      const input = createConnectionInput({ connectionId, ...fields });
      expect(await app.dispatch(testConnection(input))).toMatchObject({ code: "missing-secret" });
      expect(await app.dispatch(saveConnection(input))).toMatchObject({ status: "error" });
    }
    expect(network.requests).toHaveLength(2);
  });

  test("keeps one header's value while another changes", async () => {
    const createHeaders = (key, team) => ({
      authMode: "headers",
      headers: [
        { name: "X-Key", value: key },
        { name: "X-Team", value: team },
      ],
    });
    const { app, network, connectionId } = await launchBoundApp(createHeaders("key-1", "team-1"));
    await app.saveConnection({ connectionId, ...createHeaders("", "team-2") });
    expect(network.requests.at(-1).headers).toMatchObject({ "X-Key": "key-1", "X-Team": "team-2" });
  });

  test("serves the old URL until its successor is published", async () => {
    const { app, device, network, connectionId, designId } = await launchBoundApp(BEARER);
    const readWidgetRequest = async () => {
      await loadWidget(device, designId, { refreshPolicy: "always" });
      return [network.requests.at(-1).url, network.requests.at(-1).headers.Authorization];
    };
    device.shouldFailWrite = (operation) => operation.startsWith("writeFile published");
    await app.saveConnection({ connectionId, ...BEARER, url: OTHER_URL, secret: "second-token" });
    expect(await readWidgetRequest()).toEqual([ENDPOINT_URL, "Bearer first-token"]);

    device.shouldFailWrite = () => false;
    await app.dispatch(publishDesigns());
    expect(await readWidgetRequest()).toEqual([OTHER_URL, "Bearer second-token"]);
    expect([...device.keychain.values()]).not.toContain("first-token");
  });

  test("that a restore lost fails the fetch without a request, until it is entered again", async () => {
    const { device, network, connectionId, designId } = await launchBoundApp(BEARER);
    device.keychain.clear();
    const app = await launchApp(device);
    expect(await app.dispatch(hasSavedSecret(connectionId))).toBe(false);
    expect(selectConnection(app.getState(), connectionId).lastErrorCode).toBe("missing-secret");
    expect((await loadWidget(device, designId, { refreshPolicy: "always" })).isStale).toBe(true);
    expect(network.requests).toHaveLength(1);

    await app.saveConnection({ connectionId, ...BEARER });
    expect((await loadWidget(device, designId)).isStale).toBe(false);
  });
});

test.each([false, true])(
  "deletion empties bound slots (design write fails: %s)",
  async (shouldFail) => {
    const { app, device, connectionId, designId } = await launchBoundApp(BEARER);
    await loadWidget(device, designId, { refreshPolicy: "always" });
    expect(selectDesignsByConnection(app.getState(), connectionId)).toMatchObject([
      { id: designId },
    ]);
    app.dispatch(openDraft(designId));
    app.editFields(designId, { title: "Edited" });

    device.shouldFailWrite = (operation) => shouldFail && operation.includes("inlay/design/");
    expect(await app.dispatch(deleteConnection(connectionId))).toEqual({ status: "ok" });

    const emptySlots = [{ source: "typed", typedValue: null, connectionId: null, selector: null }];
    expect(selectDraft(app.getState(), designId).slots).toMatchObject(emptySlots);
    app.dispatch(draftUndone(designId));
    expect(selectDraft(app.getState(), designId).slots).toMatchObject(emptySlots);
    expect((await loadWidget(device, designId)).texts).not.toContain("42");
    expect(device.keychain.size).toBe(0);
    expect(
      [...device.storage.keys(), ...device.appGroup.keys()].filter((key) =>
        /connection|snapshot/.test(key),
      ),
    ).toEqual([]);
    expect(selectDesign((await launchApp(device)).getState(), designId).slots).toMatchObject(
      emptySlots,
    );
  },
);
