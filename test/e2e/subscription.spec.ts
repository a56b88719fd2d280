import { INACTIVE_ENTITLEMENT } from "../../src/core/schema/entitlement";
import { getButton, getTextField } from "./support/bindingSteps";
import { getTile, openDesign, openTab, openTemplate, saveDesign } from "./support/designFlows";
import { chooseDesignAction, getPreview } from "./support/editorSteps";
import { expect, test } from "./support/test";

/** Taps a template as a user who has used the free design. */
async function openPaywall(page, device) {
  await device.seed({ nonStarterSavedCount: 1 });
  await page.goto("/");
  await getButton(page, "New").click();
  await getTile(page, "Daily steps").click();
  await getButton(page, "Subscribe").waitFor();
}

async function expectTemplateInEditor(page) {
  await expect(getPreview(page)).toContainText("7,420");
}

test("acceptance 2: after the free design, a template opens the Paywall", async ({ app }) => {
  await openTemplate(app);
  await saveDesign(app);
  await getButton(app, "New").click();
  await getTile(app, "Daily steps").click();

  await expect(app.getByRole("radio", { name: /^Monthly/ })).toContainText("$2.99");
  await expect(app.getByRole("radio", { name: /^Yearly/ })).toContainText("$19.99");
  await expect(app.getByText("1-week free trial, then $19.99 per year.")).toBeVisible();
  await getButton(app, "Back").click();
  await expect(getTextField(app, "Search templates")).toBeVisible();
});

test("acceptance 3: a saved design stays editable without a subscription", async ({
  app,
  page,
}) => {
  await openTemplate(app);
  await saveDesign(app);
  await openDesign(app, "Monthly revenue");
  await getTextField(app, "Value").fill("905");
  await saveDesign(app);
  await page.reload();
  await expect(getTile(app, "Monthly revenue")).toContainText("905");
});

test("a purchase continues to the tapped template, and Settings shows the plan", async ({
  page,
  device,
}) => {
  await openPaywall(page, device);
  await page.getByRole("radio", { name: /^Monthly/ }).click();
  await getButton(page, "Subscribe").click();
  await expectTemplateInEditor(page);
  await saveDesign(page);
  await openTab(page, "Settings");
  await expect(page.getByText(/^Free trial until \w+ \d+, \d{4}$/)).toBeVisible();
  await expect(page.getByText("Monthly", { exact: true })).toBeVisible();

  await device.expireSubscription();
  await page.getByRole("button", { name: "Free plan" }).click();
  await expect(page.getByText("$19.99 per year. Cancel anytime.")).toBeVisible();
});

test("a purchase continues the duplication that needed it", async ({ app }) => {
  await openTemplate(app);
  await saveDesign(app);
  await chooseDesignAction(app, "Monthly revenue", "Duplicate");
  await getButton(app, "Subscribe").click();
  await expect(app.getByRole("button", { name: /^Monthly revenue/ })).toHaveCount(2);
});

test("a declined or cancelled purchase grants nothing and can be repeated", async ({
  page,
  device,
}) => {
  await device.setState({ billingOutcome: "deny" });
  await openPaywall(page, device);
  await getButton(page, "Subscribe").click();
  await expect(page.getByRole("alert")).toContainText("didn't go through");

  await device.setState({ billingOutcome: "cancel" });
  await getButton(page, "Subscribe").click();
  await expect(page.getByRole("alert")).toBeHidden();
  await getButton(page, "Back").click();
  await getTile(page, "Daily steps").click();

  await device.setState({ billingOutcome: "grant" });
  await getButton(page, "Subscribe").click();
  await expectTemplateInEditor(page);
});

test("a pending purchase says so, and its approval continues to the template", async ({
  page,
  device,
}) => {
  await device.setState({ billingOutcome: "defer" });
  await openPaywall(page, device);
  await getButton(page, "Subscribe").click();
  await expect(page.getByRole("alert")).toContainText("Your purchase is pending");
  await device.approvePurchase();
  await expectTemplateInEditor(page);
});

test("Restore reports that it found nothing, or continues to the template", async ({
  page,
  device,
}) => {
  await openPaywall(page, device);
  await getButton(page, "Restore").click();
  await expect(page.getByRole("alert")).toContainText("no active Inlay subscription");
  await device.setState({ restorablePlan: "yearly" });
  await getButton(page, "Restore").click();
  await expectTemplateInEditor(page);
});

test("an expiry before Save opens the Paywall and keeps the draft", async ({ page, device }) => {
  await device.seed({ nonStarterSavedCount: 1 });
  await device.subscribe();
  await page.goto("/");
  await openTemplate(page);
  await getTextField(page, "Value").fill("618");
  await device.expireSubscription();
  await getButton(page, "Review & Save").click();
  await getButton(page, "Save").click();
  await getButton(page, "Subscribe").waitFor();
  expect(Object.keys(await device.readStore("storage")).join()).not.toContain("/design/");

  await getButton(page, "Back").click();
  await getButton(page, "Save").click();
  await getButton(page, "Subscribe").click();
  await getButton(page, "Got it").click();
  await expect(getTile(page, "Monthly revenue")).toContainText("618");
});

test.describe("an expiry without a transaction event", () => {
  test.beforeEach(async ({ page, device }) => {
    await device.subscribe();
    await page.goto("/");
    await openTemplate(page);
    await saveDesign(page);
  });

  test("opens the Paywall at the first Save", async ({ page, device }) => {
    await openTemplate(page, "Daily steps");
    await getButton(page, "Review & Save").click();
    await device.setState({ entitlement: INACTIVE_ENTITLEMENT });
    await getButton(page, "Save").click();
    await getButton(page, "Subscribe").click();
    await getButton(page, "New").waitFor();
    await expect(getTile(page, "Daily steps")).toContainText("7,420");
  });

  test("opens the Paywall at the first Duplicate", async ({ page, device }) => {
    await device.setState({ entitlement: INACTIVE_ENTITLEMENT });
    await chooseDesignAction(page, "Monthly revenue", "Duplicate");
    await getButton(page, "Subscribe").click();
    await expect(getTile(page, "Monthly revenue copy")).toBeVisible();
  });
});

test("an unavailable store disables Subscribe until a retry succeeds", async ({ page, device }) => {
  await device.setState({ billingOutcome: "unavailable" });
  await openPaywall(page, device);
  await expect(page.getByRole("alert")).toContainText("App Store can't be reached");
  await expect(getButton(page, "Subscribe")).toBeDisabled();
  await device.setState({ billingOutcome: "grant" });
  await getButton(page, "Try again").click();
  await expect(getButton(page, "Subscribe")).toBeEnabled();
});

test("the Paywall links to its legal pages, and an approval waits while one is open", async ({
  page,
  device,
}) => {
  await openPaywall(page, device);
  await page.getByRole("link", { name: "Terms of Use" }).click();
  expect((await device.getState()).lastOpenedUrl).toMatch(/^https:\/\/www\.apple\.com\/legal\//);
  await page.getByRole("link", { name: "Privacy Policy" }).click();
  await device.approvePurchase();
  await expect(page.getByText("Inlay collects no data about you")).toBeVisible();
  await getButton(page, "Back").click();
  await expectTemplateInEditor(page);
});
