/** Navigation and design flows that several specs share. */
import type { FrameLocator, Locator, Page } from "@playwright/test";
import escapeRegExp from "lodash/escapeRegExp";

export type App = Page | Locator | FrameLocator;

/** Visible only while the Library is the current screen. */
export function getNewButton(app: App) {
  return app.getByRole("button", { name: "New", exact: true });
}

/** The tile of a design or a template, whose accessible name starts with `name`. */
export function getTile(app: App, name: string) {
  return app.getByRole("button", { name: new RegExp(`^${escapeRegExp(name)}(,|$)`) });
}

export async function openTab(app: App, name: string) {
  await app.getByRole("tab", { name }).click();
}

/** Opens the Editor from the tile called `name` on the current screen. */
export async function openDesign(app: App, name: string) {
  await getTile(app, name).first().click();
  await app.getByRole("button", { name: "Review & Save" }).waitFor();
}

/** Goes from the Library through the Template Gallery to the Editor. */
export async function openTemplate(app: App, name = "Monthly revenue") {
  await getNewButton(app).click();
  await app.getByLabel("Search templates", { exact: true }).fill(name);
  await openDesign(app, name);
}

/** Goes from the Editor through Review to the Library. */
export async function saveDesign(app: App) {
  await app.getByRole("button", { name: "Review & Save" }).click();
  const saveButton = app.getByRole("button", { name: "Save", exact: true });
  const records = await saveButton.evaluate(() => globalThis.deviceCommands.readStore("storage"));
  const preferences = JSON.parse(records["inlay/preferences/current"] ?? "{}").data;
  await saveButton.click();
  if (!preferences?.hasSeenAddWidgetSheet) {
    const sheet = app.getByRole("dialog", { name: "Add it to your Home Screen" });
    await sheet.getByRole("button", { name: "Got it" }).click();
    await sheet.waitFor({ state: "hidden" });
  }
  await getNewButton(app).waitFor();
}
