/** Steps that add a connection and bind a slot to it, through the real screens. */
import { expect } from "@playwright/test";
import escapeRegExp from "lodash/escapeRegExp";

import type { SampleAuth } from "../../../dev/fixtureProtocol";
import { type App, openTab } from "./designFlows";
import { getPreview } from "./editorSteps";

type NewConnection = { url: string; name?: string; auth?: SampleAuth };
type Source = "Typed" | "Column" | "Cell" | "Fixed";

export function getButton(app: App, name: string) {
  return app.getByRole("button", { name, exact: true });
}

export function getTextField(app: App, name: string) {
  return app.getByRole("textbox", { name, exact: true });
}

/** The card of a slot in the Content tab. Its typed input is `getTextField(app, label)`. */
export function getSlot(app: App, label = "Value") {
  return app.getByRole("group", { name: label, exact: true });
}

/** A cell (`B2`), a column (`Column B`) or a JSON node (its key, or `Item 1`) in the data. */
export function getField(app: App, name: string) {
  return app
    .getByRole("group", { name: "Data", exact: true })
    .getByRole("button", { name: new RegExp(`^${escapeRegExp(name)}(,|$)`) })
    .first();
}

export async function chooseRadio(app: App, name: string) {
  await app.getByRole("radio", { name, exact: true }).click();
}

/** Opens the sheet of the row called `label`, and picks the option starting with `option`. */
export async function chooseOption(app: App, label: string, option: string) {
  await app.getByRole("button", { name: new RegExp(`^${label}`) }).click();
  const sheet = app.getByRole("dialog", { name: label });
  const name = new RegExp(`^${escapeRegExp(option)}`);
  await sheet.getByRole("radio", { name }).first().click();
  if (label === "Format" || label === "Scale") await getButton(sheet, "Close").click();
  await sheet.waitFor({ state: "hidden" });
}

/** Copies `url` to the clipboard and taps Paste in the Connection Editor. */
export async function pasteLink(app: App, url: string) {
  const button = getButton(app, "Paste");
  await button.evaluate((_, text) => navigator.clipboard.writeText(text), url);
  await button.click();
}

export async function fillAuth(app: App, { mode, name, secret }: SampleAuth) {
  await chooseRadio(app, { bearer: "Bearer", headers: "Headers", query: "Query key" }[mode]);
  if (mode !== "bearer")
    await getTextField(app, mode === "query" ? "Key name" : "Header name").fill(name);
  await getTextField(app, { bearer: "Token", headers: "Header value", query: "Key" }[mode]).fill(
    secret,
  );
}

/** Fills the open Connection Editor, waits for a successful Test, and saves. */
export async function saveNewConnection(app: App, { url, name, auth }: NewConnection) {
  if (auth) {
    await chooseRadio(app, "JSON");
    await fillAuth(app, auth);
  }
  await getTextField(app, "Link").fill(url);
  await expect(getAlert(app, "Connected")).toBeVisible();
  if (name) await getTextField(app, "Name").fill(name);
  await getButton(app, "Save").click();
  await getButton(app, "Paste").waitFor({ state: "hidden" });
}

/** Starts on any tab and ends on the Connections tab. */
export async function addConnection(app: App, connection: NewConnection) {
  await openTab(app, "Connections");
  await app.getByRole("button", { name: /^Add/ }).click();
  await saveNewConnection(app, connection);
}

/** Starts on any tab and ends on the connection's detail screen. */
export async function openConnection(app: App, name: string) {
  await openTab(app, "Connections");
  await app.getByRole("button", { name }).click();
  await getButton(app, "Delete connection").waitFor();
}

type PickerOptions = {
  slot?: string;
  source?: Source;
  /** An existing connection's name, or a connection to add. Omit it for a slot that is bound. */
  connection?: string | NewConnection;
};

/** Goes from the Editor's Content tab to the Field Picker. */
export async function openFieldPicker(
  app: App,
  { slot, source = "Cell", connection }: PickerOptions,
) {
  await chooseRadio(getSlot(app, slot), source);
  const sheet = app.getByRole("dialog", { name: "Choose a connection" });
  if (typeof connection === "string") {
    await sheet.getByRole("button", { name: connection }).click();
  } else if (connection) {
    await sheet.or(getButton(app, "Paste")).waitFor();
    if (await sheet.isVisible()) await getButton(sheet, "Add a connection").click();
    await saveNewConnection(app, connection);
  }
  await getTextField(app, "Search the data").waitFor();
}

/** Taps the Field Picker's main button, and returns to the Editor. */
export async function applySelection(app: App) {
  await app.getByRole("button", { name: /^Use (for|as) / }).click();
  await getButton(app, "Review & Save").waitFor();
}

/** Taps each of `fields` (see `getField`), and applies the selection. */
export async function bindSlot(app: App, options: PickerOptions & { fields: string[] }) {
  await openFieldPicker(app, options);
  for (const name of options.fields) await getField(app, name).click();
  await applySelection(app);
}

export function getAlert(app: App, text: string | RegExp) {
  return app.getByRole("alert").filter({ hasText: text });
}

/** The Editor's live preview. Its accessible name is the widget's texts, joined by commas. */
export function getPreviewImage(app: App) {
  return getPreview(app).getByRole("img").first();
}
