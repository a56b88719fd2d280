import { selectDesign } from "../../src/store/designsSlice";
import { saveDraft } from "../../src/store/designThunks";
import { selectIsDraftDirty } from "../../src/store/draftsSlice";
import { closeDraft, openDraft } from "../../src/store/draftThunks";
import { refreshAllSources, refreshTemplate } from "../../src/store/refreshThunks";
import { selectTemplate } from "../../src/store/templatesSlice";
import { linkTemplate, unlinkTemplate } from "../../src/store/templateThunks";
import { createFailure, createJsonResponse, createResponse } from "../support/fakeConnectionSource";
import { launchApp, launchBoundApp, loadWidget, waitUntilIdle } from "../support/testApp";

jest.useFakeTimers();

/** It shares the connection's origin, and must still receive no secret. */
const TEMPLATE_URL = "https://api.example.com/template.json";
const VALUE_SLOTS = { value: { kind: "number", default: "7" } };

async function launchLinkedApp() {
  const context = await launchBoundApp({ authMode: "bearer", secret: "first-token" });
  const { app, device, network, designId } = context;
  const setTemplate = (text, slots = VALUE_SLOTS) =>
    network.setResponse(
      TEMPLATE_URL,
      createJsonResponse({ version: 1, slots, root: { type: "text", text } }),
    );
  setTemplate("First {{value}}");
  app.dispatch(openDraft(designId));
  expect(await app.dispatch(linkTemplate(designId, ` ${TEMPLATE_URL} `))).toEqual({ status: "ok" });
  await app.dispatch(saveDraft(designId));
  const readTexts = async (refreshPolicy = "never") =>
    (await loadWidget(device, designId, { refreshPolicy })).texts;
  return { ...context, setTemplate, readTexts };
}

test("opening a design follows an update, without writing the design or publishing its draft", async () => {
  const { app, device, designId, setTemplate, readTexts } = await launchLinkedApp();
  expect(await readTexts()).toEqual(["First 42"]);
  app.editFields(designId, { title: "Unsaved" });
  setTemplate("Second {{value}}");
  device.writeLog.length = 0;
  app.dispatch(openDraft(designId));
  await waitUntilIdle();

  expect(await readTexts()).toEqual(["Second 42"]);
  expect(device.writeLog.join()).not.toContain("inlay/design/");
});

test("the extension follows an update without a secret, and the app imports it", async () => {
  const { device, network, designId, setTemplate, readTexts } = await launchLinkedApp();
  setTemplate("Second {{value}}");
  expect(await readTexts("always")).toEqual(["Second 42"]);
  expect(JSON.stringify(network.requests.filter(({ url }) => url === TEMPLATE_URL))).not.toContain(
    "first-token",
  );

  network.setResponse(TEMPLATE_URL, createFailure("offline"));
  expect((await launchApp(device)).getContent(designId).design.canvasText).toContain("Second");
});

test.each([
  [createFailure("offline"), /No connection/],
  [createResponse(404), /404/],
  [createResponse(200, '{\n"version": 1,\n"root": }'), /Line 3/],
])("failure %# keeps the last good layout and says why", async (result, expectedMessage) => {
  const { app, network, readTexts } = await launchLinkedApp();
  network.setResponse(TEMPLATE_URL, result);
  expect((await app.dispatch(refreshTemplate(TEMPLATE_URL))).message).toMatch(expectedMessage);
  expect(selectTemplate(app.getState(), TEMPLATE_URL).error).toMatch(expectedMessage);
  expect(await readTexts("always")).toEqual(["First 42"]);
});

test("a dropped slot is not fetched, and returns with its binding", async () => {
  const { app, network, setTemplate, readTexts } = await launchLinkedApp();
  setTemplate("Empty", {});
  await app.dispatch(refreshAllSources());
  network.requests.length = 0;
  expect(await readTexts("always")).toEqual(["Empty"]);
  expect(network.requests.map(({ url }) => url)).toEqual([TEMPLATE_URL]);

  setTemplate("{{value}} and {{added}}", { ...VALUE_SLOTS, added: VALUE_SLOTS.value });
  expect(await readTexts("always")).toEqual(["42 and —"]);
});

test.each([
  "https://offline.example.com/",
  "http://api.example.com/",
  `${TEMPLATE_URL}?token=t0ken-0123456789`,
  `${TEMPLATE_URL}?token=opensesame`,
])("linking %s fails and leaves the draft unchanged", async (url) => {
  const { app, designId } = await launchLinkedApp();
  expect(await app.dispatch(linkTemplate(designId, url))).toMatchObject({ status: "error" });
  expect(selectIsDraftDirty(app.getState(), designId)).toBe(false);
});

test("unlinking keeps the current layout, and the stored template is removed", async () => {
  const { app, device, designId, setTemplate, readTexts } = await launchLinkedApp();
  setTemplate("Second {{value}}");
  await app.dispatch(refreshAllSources());
  app.dispatch(unlinkTemplate(designId));
  await app.dispatch(saveDraft(designId));
  app.dispatch(closeDraft(designId));
  setTemplate("Third {{value}}");
  await launchApp(device);

  expect(selectDesign(app.getState(), designId).templateUrl).toBeNull();
  expect(await readTexts("always")).toEqual(["Second 42"]);
  expect([...device.storage.keys(), ...device.appGroup.keys()].join()).not.toContain("template");
});
