import {
  addConnection,
  chooseRadio,
  getAlert,
  getButton,
  getTextField,
  openConnection,
  pasteLink,
} from "./support/bindingSteps";
import { expect, test } from "./support/test";

const NOT_SHARED_MESSAGE = "Sheet isn't shared with anyone who has the link";

test.describe("a new connection", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/connections");
    await getButton(page, "Add a connection").click();
  });

  test("acceptance 5: Test on a private sheet says that it isn't shared", async ({
    page,
    sources,
  }) => {
    await getTextField(page, "Link").pressSequentially(sources.getUrl("private"));
    expect(await sources.getRequestCount("private")).toBe(0);
    await expect(page.getByText("exposes the whole file")).toBeVisible();

    await getButton(page, "Test").click();
    await expect(getAlert(page, NOT_SHARED_MESSAGE)).toContainText("General access");

    await sources.setBehavior("private", "ok");
    await getButton(page, "Test").click();
    await expect(page.getByLabel("B2, 42")).toBeVisible();
  });

  for (const [behavior, message, remedy] of [
    ["unauthorized", NOT_SHARED_MESSAGE, "tap Share"],
    ["deleted", "was deleted", "trash"],
    ["excel", "Excel file", "Save as Google Sheets"],
    ["rate-limited", "Too many requests", "Wait a few minutes"],
    ["oversized", "larger than 512 KB", "smaller tab"],
    ["timeout", "No answer after 15 seconds", "Try again"],
  ] as const) {
    test(`a sheet that answers "${behavior}" gets its own message and remedy`, async ({
      page,
      sources,
    }) => {
      await pasteLink(page, await sources.addSheet("failing", { Data: "A\n1" }, behavior));
      await expect(getAlert(page, message)).toContainText(remedy, { timeout: 45_000 });
    });
  }

  test("a link to a deleted tab offers the remaining tabs by name", async ({ page, sources }) => {
    await pasteLink(page, `${sources.getUrl("metrics")}#gid=999`);
    await expect(getAlert(page, "This tab is no longer in the sheet")).toBeVisible();

    await chooseRadio(page, "Regions");
    await expect(page.getByLabel("A3, Europe")).toBeVisible();
    await expect(getTextField(page, "Name")).toHaveValue("Regions");
  });

  test("Test says “No connection” while offline", async ({ page, sources, device }) => {
    await pasteLink(page, sources.getUrl("stats"));
    await expect(getAlert(page, "Connected")).toBeVisible();
    await device.setState({ isOffline: true });

    await getButton(page, "Test").click();
    await expect(getAlert(page, "No connection")).toBeVisible();
  });

  test("pasting picks the type, and proposes a name unless the user wrote one", async ({
    page,
    sources,
  }) => {
    await pasteLink(page, sources.getUrl("stats"));
    await expect(page.getByRole("radio", { name: "JSON" })).toBeChecked();
    await expect(getTextField(page, "Name")).toHaveValue("Example stats");

    await getTextField(page, "Name").fill("Mine");
    await pasteLink(page, sources.getUrl("metrics"));
    await expect(page.getByRole("radio", { name: "Overview" })).toBeChecked();
    await expect(getTextField(page, "Name")).toHaveValue("Mine");
  });

  test("a slow Test never shows its result for a later link", async ({ page, sources }) => {
    await sources.setBehavior("stats", "slow");
    await pasteLink(page, sources.getUrl("stats"));
    await expect.poll(() => sources.getRequestCount("stats")).toBe(1);
    const slowRequest = page.waitForEvent("requestfinished");
    await getTextField(page, "Link").press("x");

    await slowRequest;
    await expect(getButton(page, "Test")).not.toHaveAttribute("aria-busy", "true");
    await expect(getAlert(page, "Connected")).toBeHidden();
  });

  test("an invalid link gets its error beside the field", async ({ page }) => {
    await getButton(page, "Save").click();
    await expect(getAlert(page, "Paste a link.")).toBeVisible();
    await pasteLink(page, " ");
    await expect(getAlert(page, "Copy a link first")).toBeVisible();
    await pasteLink(page, "http://api.example.com/v1/stats");
    await expect(getAlert(page, "must start with https://")).toBeVisible();
  });

  test("leaving with unsaved changes asks first", async ({ page }) => {
    await getTextField(page, "Name").fill("Draft");
    await getButton(page, "Back").click();
    await getButton(page, "Keep editing").click();
    await expect(getTextField(page, "Name")).toHaveValue("Draft");

    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();
    await expect(getButton(page, "Add a connection")).toBeVisible();
  });

  test("a failed Save shows an error and keeps the form", async ({ page, sources, device }) => {
    await pasteLink(page, sources.getUrl("stats"));
    await expect(getAlert(page, "Connected")).toBeVisible();
    await device.setState({ isStorageFull: true });
    await getButton(page, "Save").click();
    await expect(getAlert(page, "couldn't be saved")).toBeVisible();

    await device.setState({ isStorageFull: false });
    await getButton(page, "Save").click();
    await expect(page.getByRole("button", { name: "Example stats" })).toContainText(
      "JSON · Updated just now",
    );
  });
});

test("a saved sheet moves to another tab, and opens without a discard prompt", async ({
  app,
  sources,
}) => {
  await addConnection(app, { url: sources.getUrl("metrics"), name: "Company" });
  await openConnection(app, "Company");
  await getButton(app, "Edit").click();
  await getButton(app, "Test").click();
  await expect(getAlert(app, "Connected")).toBeVisible();
  await getButton(app, "Back").click();

  await getButton(app, "Edit").click();
  await chooseRadio(app, "Regions");
  await getButton(app, "Save").click();
  await expect(app.getByText("Tab “Regions”")).toBeVisible();
  await expect(app.getByLabel("A3, Europe")).toBeVisible();
});
