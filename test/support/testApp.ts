/** Drives the store and the widget timeline on one in-memory device, as a user would. */
import { createDesign } from "../../src/core/design/createDesign";
import type { Design } from "../../src/core/schema/design";
import { createSlot } from "../../src/core/schema/slot";
import { buildTimeline } from "../../src/core/timeline/buildTimeline";
import type { TimelineInput } from "../../src/core/timeline/timelineTypes";
import type { ConnectionInput } from "../../src/store/connectionInput";
import { saveConnection } from "../../src/store/connectionThunks";
import { selectContent } from "../../src/store/contentSelectors";
import { createStore } from "../../src/store/createStore";
import { selectDesign } from "../../src/store/designsSlice";
import { saveDraft } from "../../src/store/designThunks";
import { closeDraft, createDraft, editDraft } from "../../src/store/draftThunks";
import { startApp } from "../../src/store/lifecycleThunks";
import { createJsonResponse } from "./fakeConnectionSource";
import {
  ACTIVE_ENTITLEMENT,
  createMemoryDevice,
  createMemoryServices,
  type MemoryDevice,
} from "./memoryServices";
import { getDrawnTexts } from "./widgetSamples";

export const ENDPOINT_URL = "https://api.example.com/stats";
export const SHEET_URL = `https://docs.google.com/spreadsheets/d/${"a".repeat(44)}/`;
export const MINUTE_MS = 60_000;

export function createConnectionInput(fields: Partial<ConnectionInput> = {}): ConnectionInput {
  return {
    connectionId: null,
    name: "Stats",
    type: "json",
    url: ENDPOINT_URL,
    sheetGid: null,
    sheetTabName: null,
    authMode: "none",
    queryParamName: null,
    secret: "",
    headers: [],
    ...fields,
  };
}

export function createBoundSlot(connectionId: string, selector = "value", key = "value") {
  return createSlot({ key, kind: "number", source: "cell", connectionId, selector });
}

/** Runs the work that thunks start without awaiting it. Requires Jest's fake timers. */
export function waitUntilIdle() {
  return jest.runAllTimersAsync();
}

/** Creates a process on `device` without starting the app. */
export function createApp(device = createMemoryDevice()) {
  const services = createMemoryServices(device);
  const store = createStore(services);
  const { dispatch, getState } = store;
  return {
    device,
    services,
    store,
    dispatch,
    getState,
    getContent: (designId: string) => selectContent(getState(), selectDesign(getState(), designId)),
    editFields: (designId: string, fields: Partial<Design>, undoGroup?: string) =>
      dispatch(editDraft(designId, (design) => ({ ...design, ...fields }), undoGroup)),
    openNewDraft: (fields: Partial<Design> = {}): string =>
      dispatch(createDraft(createDesign({ name: "Revenue", ...fields }))).designId,
    async addDesign(fields: Partial<Design> = {}): Promise<string> {
      const designId = this.openNewDraft(fields);
      expect(await dispatch(saveDraft(designId))).toEqual({ status: "ok" });
      dispatch(closeDraft(designId));
      await waitUntilIdle();
      return designId;
    },
    async saveConnection(fields: Partial<ConnectionInput> = {}): Promise<string> {
      const result = await dispatch(saveConnection(createConnectionInput(fields)));
      expect(result).toMatchObject({ status: "ok" });
      await waitUntilIdle();
      return result.connectionId;
    },
  };
}

/** Starts the app; pass an earlier app's `device` for a restart. */
export async function launchApp(device = createMemoryDevice()) {
  const app = createApp(device);
  await Promise.all([app.dispatch(startApp()), waitUntilIdle()]);
  return app;
}

/** Starts a subscribed app with one design bound to an endpoint that returned `{ value: 42 }`. */
export async function launchBoundApp(connectionFields: Partial<ConnectionInput> = {}) {
  const app = await launchApp({ ...createMemoryDevice(), entitlement: ACTIVE_ENTITLEMENT });
  const { device } = app;
  const setValue = (value: unknown) =>
    device.network.setResponse(ENDPOINT_URL, createJsonResponse({ value }));
  setValue(42);
  const connectionId = await app.saveConnection(connectionFields);
  const designId = await app.addDesign({ slots: [createBoundSlot(connectionId)] });
  return { app, device, network: device.network, connectionId, designId, setValue };
}

/** Builds a timeline as the extension does: from the App Group and the keychain alone. */
export async function loadWidget(
  device: MemoryDevice,
  designId: string | null,
  input: Partial<TimelineInput> = {},
) {
  const services = createMemoryServices(device);
  const timeline = await buildTimeline(
    { ...services.widgetBridge, ...services.secretStore, ...services.device, ...device.network },
    { designId, size: "medium", width: 338, height: 158, ...input },
  );
  const { displayList } = timeline.entries[0];
  return {
    timeline,
    displayList,
    texts: getDrawnTexts(displayList),
    isStale: /out of date/i.test(displayList.accessibilityLabel),
  };
}
