import type { Locator } from "@playwright/test";

import { bindSlot, chooseRadio, getButton, getTextField } from "./support/bindingSteps";
import { getTile, openDesign, openTab, openTemplate, saveDesign } from "./support/designFlows";
import { getPreview } from "./support/editorSteps";
import { createHomeScreen } from "./support/homeScreen";
import { expect, test } from "./support/test";

/**
 * Taps the position of `target` twice at one instant of the clock that `page.clock.install()`
 * installed. After each tap it waits until `isExpectedScreen` is true, and meanwhile fires the
 * zero-delay timers on which a publication yields.
 */
async function sendDoubleTap(target: Locator, isExpectedScreen: () => boolean | Promise<boolean>) {
  const page = target.page();
  await target.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await page.mouse.down();
    await page.mouse.up();
    await expect.poll(() => page.clock.runFor(0).then(isExpectedScreen)).toBe(true);
  }
  await page.clock.resume();
}

test("acceptance 9: the Home Screen changes only after Save", async ({ app, homeScreen }) => {
  const widget = await homeScreen.addWidget("Reading goal");
  await openDesign(app, "Reading goal");
  await getTextField(app, "Title").fill("Bookshelf");
  await expect(getPreview(app)).toContainText(/bookshelf/i);

  await homeScreen.refresh();
  await expect(widget).toContainText(/reading goal/i);

  await saveDesign(app);
  await expect(widget).toContainText(/bookshelf/i);
});

test("asks before discarding changes, and then reopens the saved version", async ({ app }) => {
  await openDesign(app, "Reading goal");
  await getTextField(app, "Title").fill("Bookshelf");
  await getButton(app, "Back").click();
  await getButton(app, "Keep editing").click();
  await expect(getTextField(app, "Title")).toHaveValue("Bookshelf");

  await getButton(app, "Back").click();
  await getButton(app, "Discard").click();
  await openDesign(app, "Reading goal");
  await expect(getTextField(app, "Title")).toHaveValue("Reading goal");
  await expect(getButton(app, "Undo")).toBeDisabled();
});

test("a failed write reports the failure and keeps the draft for a retry", async ({
  app,
  device,
}) => {
  await openTemplate(app);
  await getTextField(app, "Title").fill("Takings");
  await device.setState({ isStorageFull: true });
  await getButton(app, "Review & Save").click();
  await getButton(app, "Save").click();
  await expect(app.getByRole("alert")).toContainText("This design couldn't be saved.");

  await device.setState({ isStorageFull: false });
  await getButton(app, "Back").click();
  await saveDesign(app);
  await expect(getTile(app, "Monthly revenue")).toContainText("Takings");
});

test("a double tap neither skips Review nor leaves two screens", async ({ app, page }) => {
  await page.clock.install();
  await openDesign(app, "Reading goal");
  for (const [buttonName, expectedUrl] of [
    ["Review & Save", /review$/],
    ["Back", /reading-goal$/],
  ] as const) {
    await sendDoubleTap(getButton(app, buttonName), () => expectedUrl.test(page.url()));
  }
  await getButton(app, "Review & Save").hover();
  await expect(page).toHaveURL(/reading-goal$/);
});

test("a double tap on Save stays in the Library", async ({ app, page }) => {
  await page.clock.install();
  // The sheet that follows the first save would take the second tap.
  await openDesign(app, "Reading goal");
  await saveDesign(app);
  await openDesign(app, "Reading goal");
  await getButton(app, "Review & Save").click();
  const libraryTab = app.getByRole("tab", { name: "Library" });
  await sendDoubleTap(getButton(app, "Save"), () => libraryTab.isVisible());
  await libraryTab.hover();
  await expect(libraryTab).toHaveAttribute("aria-selected", "true");
});

test("Back during a save stays in the Editor", async ({ app, homeScreen }) => {
  const widget = await homeScreen.addWidget("Reading goal");
  await openDesign(app, "Reading goal");
  await getTextField(app, "Title").fill("Bookshelf");
  await getButton(app, "Review & Save").click();
  await getButton(app, "Save").waitFor();
  await getButton(app, "Save").evaluate(
    (saveButton, backButton) => {
      for (const button of [saveButton, backButton]) (button as HTMLElement).click();
    },
    await getButton(app, "Back").elementHandle(),
  );
  await expect(widget).toContainText(/bookshelf/i);
  await expect(getTextField(app, "Title")).toHaveValue("Bookshelf");
});

test("Review warns about a ring without a target", async ({ app }) => {
  await openDesign(app, "Reading goal");
  await getTextField(app, "Target").clear();
  await getButton(app, "Review & Save").click();
  await expect(app.getByRole("alert")).toContainText("Set a target");
});

test("previews the last Snapshot under a banner while offline", async ({
  app,
  page,
  device,
  sources,
}) => {
  await openTemplate(app);
  await bindSlot(app, { connection: { url: sources.getUrl("metrics") }, fields: ["B2"] });
  await saveDesign(app);

  await device.setState({ isOffline: true });
  await page.reload();
  await openDesign(app, "Customers");
  await expect(app.getByText("Offline, showing saved data")).toBeVisible();
  await expect(getPreview(app).getByText("42", { exact: true })).toBeVisible();
});

test("keeps values across layout and size changes", async ({ app }) => {
  await openTemplate(app);
  await getTextField(app, "Value").fill("731");
  await openTab(app, "Layout");
  await expect(app.getByRole("radiogroup", { name: "Layouts" }).getByRole("radio")).toHaveCount(18);
  await expect(app.getByRole("radio", { name: "Two numbers" })).toContainText("$731");

  await chooseRadio(app, "List");
  await expect(getPreview(app)).not.toContainText("731");
  await chooseRadio(app, "Two numbers");
  await chooseRadio(app, "Large");
  await saveDesign(app);
  await expect(getTile(app, "Monthly revenue, large")).toContainText("$731");
});

test("a link opens a design from a cold start, with the Library behind it", async ({
  app,
  page,
}) => {
  await page.goto("/design/starter-reading-goal");
  await getTextField(app, "Title").fill("Bookshelf");
  await getButton(app, "Back").click();
  await getButton(app, "Discard").click();
  await openDesign(app, "Reading goal");
  await expect(getTextField(app, "Title")).toHaveValue("Reading goal");

  await page.goto("/design/unknown");
  await expect(app.getByText("This design was deleted")).toBeVisible();
});

test.describe("beside the Home Screen", () => {
  test.use({ viewport: { width: 1440, height: 960 } });

  test("a widget tap opens its design and keeps the draft that was open", async ({ page }) => {
    await page.goto("/");
    const app = page.frameLocator("iframe");
    await openDesign(app, "Next getaway");
    await getTextField(app, "Title").fill("Porto");
    const widget = await createHomeScreen(page).addWidget("Reading goal");

    await widget.click();
    await expect(getTextField(app, "Title")).toHaveValue("Reading goal");
    await getTextField(app, "Title").fill("Bookshelf");
    await getButton(app, "Review & Save").click();
    await getButton(app, "Save").click();

    await expect(widget).toContainText(/bookshelf/i);
    await expect(getTextField(app, "Title")).toHaveValue("Porto");
  });
});
