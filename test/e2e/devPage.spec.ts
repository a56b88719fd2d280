import { MAX_RESPONSE_BYTES } from "../../src/core/sources/connectionSource";
import { bindSlot, getButton, getTextField } from "./support/bindingSteps";
import { openTemplate, saveDesign } from "./support/designFlows";
import { createHomeScreen } from "./support/homeScreen";
import { expect, test } from "./support/test";

test.use({ viewport: { width: 1440, height: 800 } });

test("a cell edited on the dev page reaches the Home Screen", async ({ page }) => {
  const app = page.frameLocator("iframe");
  const homeScreen = createHomeScreen(page);
  await page.goto("/");
  await getButton(page, "Copy link").click();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  await openTemplate(app);
  await bindSlot(app, { connection: { url }, fields: ["B2"] });
  await saveDesign(app);
  const widget = await homeScreen.addWidget("Customers");
  await expect(widget.getByText("42", { exact: true })).toBeVisible();

  await getTextField(page, "B2").fill("157");
  await homeScreen.refresh();
  await expect(widget).toContainText("157");

  await page.getByRole("checkbox", { name: "Offline" }).check();
  await homeScreen.refresh();
  await expect(widget.getByRole("img")).toHaveAccessibleName(/157.*out of date/);

  await widget.click();
  await expect(app.getByText("Offline, showing saved data")).toBeVisible();
});

test("placed widgets survive a reload and follow the simulated clock", async ({ page }) => {
  const homeScreen = createHomeScreen(page);
  await page.goto("/");
  const widget = await homeScreen.addWidget("Next getaway");
  const dayCount = widget.getByText(/^\d+$/);
  await page.reload();
  await expect(dayCount).toHaveText("24");
  await getButton(page, "+1 day").click();
  await expect(dayCount).toHaveText("23");
  await getButton(page, "Now").click();
  await expect(dayCount).toHaveText("24");
});

test("the fake storage holds 20 Snapshots of 512 KB until the device is erased", async ({
  page,
  device,
}) => {
  const countBytes = async () => Object.values(await device.readStore("storage")).join("").length;
  for (let index = 0; index < 20; index++) {
    await device.writeStore("storage", { [`snapshot-${index}`]: "7".repeat(MAX_RESPONSE_BYTES) });
  }
  await page.goto("/?panels");
  expect(await countBytes()).toBe(20 * MAX_RESPONSE_BYTES);

  page.once("dialog", (dialog) => dialog.accept());
  await Promise.all([page.waitForEvent("load"), getButton(page, "Erase device").click()]);
  expect(await countBytes()).toBe(0);
});
