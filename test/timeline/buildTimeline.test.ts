import { createSlot } from "../../src/core/schema/slot";
import { deleteDesign } from "../../src/store/designThunks";
import { deleteAllData } from "../../src/store/lifecycleThunks";
import { refreshConnection } from "../../src/store/refreshThunks";
import { createFailure, createJsonResponse, createResponse } from "../support/fakeConnectionSource";
import { createMemoryDevice } from "../support/memoryServices";
import {
  createBoundSlot,
  ENDPOINT_URL,
  launchApp,
  launchBoundApp,
  loadWidget,
  MINUTE_MS,
} from "../support/testApp";
import { getDrawnTexts } from "../support/widgetSamples";

jest.useFakeTimers();

const ALWAYS = { refreshPolicy: "always" };
const OTHER_URL = "https://other.example.org/stats";

describe("states", () => {
  test("no design chosen, and design deleted", async () => {
    const { app, device, designId } = await launchBoundApp();
    expect((await loadWidget(createMemoryDevice(), null)).texts).toContain("No designs yet");
    expect((await loadWidget(device, null)).texts).toContain("Choose a design");
    await app.dispatch(deleteDesign(designId));
    const { texts, timeline } = await loadWidget(device, designId);
    expect(texts).toContain("Design deleted");
    expect(timeline.designId).toBeNull();
  });

  test("the gallery previews a sample or a saved design, with no request and no write", async () => {
    expect((await loadWidget(createMemoryDevice(), null, { isPreview: true })).texts).toContain(
      "72%",
    );
    const { app, device, network, connectionId } = await launchBoundApp();
    device.now += 30 * MINUTE_MS;
    await app.addDesign({ size: "medium", slots: [createBoundSlot(connectionId)] });
    device.writeLog.length = 0;
    expect((await loadWidget(device, null, { isPreview: true })).texts).toEqual(["42"]);
    expect([network.requests.length, device.writeLog]).toEqual([1, []]);
  });

  test("a design adapts to the placed size and reloads after 30 minutes", async () => {
    const { device, designId } = await launchBoundApp();
    const dimensions = { width: 364, height: 382 };
    expect(
      (await loadWidget(device, designId, { size: "large", ...dimensions })).timeline,
    ).toMatchObject({
      designId,
      entries: [{ date: device.now, displayList: dimensions }],
      reloadAt: device.now + 30 * MINUTE_MS,
    });
  });

  test("a countdown changes at each local midnight", async () => {
    const app = await launchApp();
    const slots = [createSlot({ key: "date", kind: "date", typedValue: "2027-03-12" })];
    const { timeline } = await loadWidget(
      app.device,
      await app.addDesign({ layoutId: "countdown", slots }),
    );
    expect(timeline.entries.map((entry) => entry.date)).toEqual([
      app.device.now,
      ...[11, 12, 13].map((day) => new Date(2027, 2, day).getTime()),
    ]);
    expect(timeline.entries.map((entry) => getDrawnTexts(entry.displayList))).toEqual(
      ["2", "1", "Today", "0"].map((text) => expect.arrayContaining([text])),
    );
  });

  test("an unreadable design rejects, and both fallbacks are marked stale", async () => {
    const { device, designId, setValue } = await launchBoundApp();
    setValue(43);
    await loadWidget(device, designId, ALWAYS);
    device.appGroup.set(`published/designs/${designId}.json`, "{");
    await expect(loadWidget(device, designId)).rejects.toThrow(designId);

    const published = JSON.parse(device.appGroup.get(`published/fallbacks/${designId}.json`));
    const refreshed = JSON.parse(
      device.appGroup.get(`refreshed/fallbacks/${designId}.medium.json`),
    );
    expect(refreshed.savedAt).toBe(published.savedAt);
    expect(published.displayList.accessibilityLabel).toMatch(/42.*out of date/);
    expect(refreshed.displayList.accessibilityLabel).toMatch(/43.*out of date/);
  });
});

describe("refresh", () => {
  test.each([
    ["a timeout", createFailure("timeout")],
    ["status 500", createResponse(500)],
    ["invalid JSON", createResponse(200, "{")],
    ["a response without the path", createJsonResponse({ message: "Rate limit exceeded" })],
  ])("%s keeps the last good value, stale until the next success", async (_, result) => {
    const { device, network, designId, setValue } = await launchBoundApp();
    setValue(43);
    await loadWidget(device, designId, ALWAYS);
    network.setResponse(ENDPOINT_URL, result);
    for (const input of [ALWAYS, ALWAYS, {}]) {
      expect(await loadWidget(device, designId, input)).toMatchObject({
        texts: ["43"],
        isStale: true,
      });
    }
    setValue(44);
    expect(await loadWidget(device, designId, ALWAYS)).toMatchObject({
      texts: ["44"],
      isStale: false,
    });
  });

  test.each([createJsonResponse({ value: 43 }), createFailure("offline")])(
    "widgets share a $type for five minutes",
    async (result) => {
      const { app, device, network, connectionId, designId } = await launchBoundApp();
      const otherId = await app.addDesign({ slots: [createBoundSlot(connectionId)] });
      network.setResponse(ENDPOINT_URL, result);
      device.now += 30 * MINUTE_MS;
      const { displayList } = await loadWidget(device, designId);
      device.now += 4 * MINUTE_MS;
      expect((await loadWidget(device, otherId)).displayList).toEqual(displayList);
      expect(network.requests).toHaveLength(2);
      device.now += MINUTE_MS;
      await loadWidget(device, otherId);
      expect(network.requests).toHaveLength(3);
    },
  );

  test("a failed fetch reads no Snapshot when the values are already from the latest one", async () => {
    const { device, network, designId } = await launchBoundApp();
    network.setResponse(ENDPOINT_URL, createFailure("offline"));
    const readFile = jest.spyOn(device.appGroup, "get");
    expect((await loadWidget(device, designId, ALWAYS)).texts).toEqual(["42"]);
    expect(readFile.mock.calls.join()).not.toContain("snapshots");
  });

  test("fresh data is shown although it cannot be written", async () => {
    const { device, designId, setValue } = await launchBoundApp();
    device.shouldFailWrite = () => true;
    setValue(43);
    expect(await loadWidget(device, designId, ALWAYS)).toMatchObject({
      texts: ["43"],
      isStale: false,
    });
  });
});

describe("a slow response", () => {
  async function holdTimeline() {
    const context = await launchBoundApp();
    const arrival = context.network.holdNextRequest(ENDPOINT_URL);
    const loading = loadWidget(context.device, context.designId, ALWAYS);
    const respond = await arrival;
    context.device.now += 1000;
    const completeTimeline = () => {
      respond(createJsonResponse({ value: 1 }));
      return loading;
    };
    return { ...context, completeTimeline };
  }

  test.each([
    ["refresh", (app, connectionId) => app.dispatch(refreshConnection(connectionId))],
    ["edit", (app, connectionId) => app.saveConnection({ connectionId, url: `${ENDPOINT_URL}/2` })],
  ])("loses to the app's later %s", async (_, updateConnection) => {
    const { app, device, connectionId, designId, setValue, completeTimeline } =
      await holdTimeline();
    setValue(43);
    await updateConnection(app, connectionId);
    expect((await completeTimeline()).texts).toEqual(["43"]);
    expect((await loadWidget(device, designId)).texts).toEqual(["43"]);
  });

  test("writes nothing after Delete all data", async () => {
    const { app, device, completeTimeline } = await holdTimeline();
    await app.dispatch(deleteAllData());
    await completeTimeline();
    expect([...device.appGroup.keys()]).toEqual([]);
  });
});

describe("two connections", () => {
  async function launchWithTwoConnections(layoutId, createSlots) {
    const context = await launchBoundApp();
    context.network.setResponse(OTHER_URL, createJsonResponse({ value: 7 }));
    const otherId = await context.app.saveConnection({ url: OTHER_URL });
    const slots = createSlots(context.connectionId, otherId);
    return { ...context, designId: await context.app.addDesign({ layoutId, slots }) };
  }
  const createNumberSlots = (firstId, secondId) => [
    createBoundSlot(firstId),
    createBoundSlot(secondId, "value", "value2"),
  ];

  test.each([
    [43, "43", false],
    ["text", "—", false],
    [null, "—", false],
    [undefined, "42", true],
  ])("the first one's value %p shows as %s", async (value, expectedText, isStale) => {
    const { device, designId, setValue } = await launchWithTwoConnections(
      "two-numbers",
      createNumberSlots,
    );
    setValue(value);
    expect(await loadWidget(device, designId, ALWAYS)).toMatchObject({
      texts: [expectedText, "7"],
      isStale,
    });
  });

  test("labels from one pair with values from the other", async () => {
    const { device, network, designId, setValue } = await launchWithTwoConnections(
      "value-list",
      (firstId, secondId) =>
        [
          createBoundSlot(firstId, "value", "values"),
          createBoundSlot(secondId, "value", "labels"),
        ].map((slot) => ({ ...slot, source: "column" })),
    );
    setValue([5, 6]);
    network.setResponse(OTHER_URL, createJsonResponse({ value: ["North", "South"] }));
    expect((await loadWidget(device, designId, ALWAYS)).texts).toEqual([
      "North",
      "5",
      "South",
      "6",
    ]);
  });

  test("share 20 seconds, and the one that was cut short goes first next time", async () => {
    const { device, network, designId } = await launchWithTwoConnections(
      "two-numbers",
      createNumberSlots,
    );
    const createSlowResponder =
      (durationMs) =>
      ({ timeoutMs }) => {
        device.now += Math.min(durationMs, timeoutMs);
        return durationMs > timeoutMs ? createFailure("timeout") : createJsonResponse({ value: 8 });
      };
    network.setResponse(ENDPOINT_URL, createSlowResponder(Infinity));
    network.setResponse(OTHER_URL, createSlowResponder(8000));

    const startedAt = (device.now += 30 * MINUTE_MS);
    expect(await loadWidget(device, designId)).toMatchObject({ texts: ["42", "7"], isStale: true });
    expect(device.now - startedAt).toBe(20_000);
    device.now += 30 * MINUTE_MS;
    expect((await loadWidget(device, designId)).texts).toEqual(["42", "8"]);
  });
});
