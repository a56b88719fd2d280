import { getButton } from "./support/bindingSteps";
import { getTile, openDesign, openTemplate, saveDesign } from "./support/designFlows";
import { chooseDesignAction, deleteDesign } from "./support/editorSteps";
import { expect, test } from "./support/test";

test("acceptance 1: two starters, and the first design saves without the Paywall", async ({
  app,
  page,
}) => {
  const tiles = app.getByRole("button", { name: /, (small|medium|large), / });
  await expect(tiles).toHaveCount(2);

  await openTemplate(app);
  await saveDesign(app);
  await expect(tiles).toHaveCount(3);

  await page.reload();
  await expect(getTile(app, "Monthly revenue")).toContainText("$24,860");
});

test("explains how to add the widget after the first save only", async ({ app, page }) => {
  const sheet = app.getByRole("dialog", { name: "Add it to your Home Screen" });
  async function saveStarter() {
    await openDesign(app, "Reading goal");
    await getButton(app, "Review & Save").click();
    await getButton(app, "Save").click();
  }

  await saveStarter();
  await getButton(sheet, "Got it").click();
  await expect(sheet).toBeHidden();

  await page.reload();
  await saveStarter();
  await expect(getButton(app, "New")).toBeVisible();
  await expect(sheet).toBeHidden();
});

test("deletes after a confirmation, and then prompts for a first widget", async ({ app, page }) => {
  await chooseDesignAction(app, "Reading goal", "Duplicate");
  await chooseDesignAction(app, "Reading goal copy", "Delete");
  await expect(app.getByRole("dialog")).toContainText("doesn't give back your free design");
  await getButton(app, "Cancel").click();
  await expect(app.getByText("Create your first widget")).toBeHidden();

  for (const name of ["Reading goal copy", "Reading goal", "Next getaway"])
    await deleteDesign(app, name);
  await page.reload();
  await expect(app.getByText("Create your first widget")).toBeVisible();
  await expect(app.getByRole("img")).toHaveCount(0);
});

test("a countdown passes midnight while the Library stays open", async ({ page }) => {
  await page.clock.install({ time: "2027-03-01T23:00:00-05:00" });
  await page.goto("/");
  const dayCount = getTile(page, "Next getaway").getByText(/^\d+$/);
  await expect(dayCount).toHaveText("24");
  await page.clock.fastForward("02:00:00");
  await expect(dayCount).toHaveText("23");
});

test("reports an unreadable record, keeps it, and shows the other designs", async ({
  app,
  page,
  device,
}) => {
  await device.writeStore("storage", { "inlay/design/corrupt": '{"version":1,"da' });
  await page.reload();

  await expect(app.getByRole("alert")).toContainText("couldn't be");
  await expect(getTile(app, "Reading goal")).toBeVisible();
  expect(await device.readStore("storage")).toMatchObject({
    "inlay/design/corrupt": '{"version":1,"da',
  });
});
