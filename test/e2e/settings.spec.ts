import path from "node:path";

import { addSecret, createSecretRef } from "../../src/storage/secrets";
import { bindSlot, getButton } from "./support/bindingSteps";
import { getTile, openTab, openTemplate, saveDesign } from "./support/designFlows";
import { expect, test } from "./support/test";

const PHOTO_PATH = path.join(__dirname, "../../assets/brand/wallpaper.jpg");

test("Delete all data empties every store, and keeps the count of saved designs", async ({
  app,
  page,
  device,
  sources,
  homeScreen,
}) => {
  const listKeys = async (storeName) => Object.keys(await device.readStore(storeName));
  await openTemplate(app);
  await bindSlot(app, {
    connection: { url: sources.getUrl("revenue"), auth: sources.getAuth("revenue") },
    fields: ["monthly_goal"],
  });
  await openTab(app, "Look");
  const fileChooser = page.waitForEvent("filechooser");
  await app.getByRole("button", { name: "Use my photo" }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await getButton(app, "Remove photo").waitFor();
  await saveDesign(app);
  const widget = await homeScreen.addWidget("Monthly goal");
  await homeScreen.refresh();
  await expect(widget.locator("image")).toHaveAttribute("href", /^data:image\/jpeg/);
  expect((await listKeys("storage")).join()).toContain("/snapshot/");
  expect((await listKeys("appGroup")).join()).toContain("refreshed/");
  expect(await listKeys("photos")).toHaveLength(1);

  const keychain = {
    readSecret: async (key) => (await device.readStore("keychain"))[key] ?? null,
    writeSecret: (key, value) => device.writeStore("keychain", { [key]: value }),
  };
  await addSecret(keychain, createSecretRef("earlier-install", "1"), "orphaned-token");
  expect(Object.values(await device.readStore("keychain"))).toEqual(
    expect.arrayContaining(["orphaned-token", sources.getAuth("revenue").secret]),
  );

  await openTab(app, "Settings");
  await getButton(app, "Delete all data").click();
  await expect(app.getByRole("dialog")).toContainText("give back the free design");
  await getButton(app, "Delete everything").click();
  await expect(app.getByText("All data was deleted")).toBeVisible();

  expect(await listKeys("storage")).toEqual([
    "inlay/counters/current",
    "inlay/entitlement/current",
  ]);
  for (const storeName of ["keychain", "appGroup", "photos"]) {
    expect(await listKeys(storeName), storeName).toEqual([]);
  }
  await expect(widget).toContainText(/deleted/i);

  await page.goto("/");
  await expect(app.getByRole("heading", { name: "Create your first widget" })).toBeVisible();
  await expect(getTile(app, "Reading goal")).toHaveCount(0);
  await getButton(app, "New").click();
  await getTile(app, "Monthly revenue").click();
  await expect(getButton(app, "Subscribe")).toBeVisible();
});

test("cancelling Delete all data deletes nothing", async ({ app, page }) => {
  await openTab(app, "Settings");
  await getButton(app, "Delete all data").click();
  await getButton(app, "Cancel").click();
  await page.goto("/");
  await expect(getTile(app, "Reading goal")).toBeVisible();
});

test("Settings restores a subscription and opens its management page", async ({ page, device }) => {
  await device.setState({ restorablePlan: "yearly", isTrialEligible: false, isOffline: true });
  await page.goto("/settings");
  await getButton(page, "Restore purchases").click();
  await expect(page.getByRole("alert")).toContainText("App Store can't be reached");
  await expect(page.getByText("Your first design is free")).toBeVisible();

  await device.setState({ isOffline: false });
  await getButton(page, "Restore purchases").click();
  await expect(page.getByText(/^Active until /)).toBeVisible();
  await page.getByRole("link", { name: "Manage subscription" }).click();
  expect((await device.getState()).lastOpenedUrl).toBe(
    "https://apps.apple.com/account/subscriptions",
  );
});

test("each help page opens from Settings", async ({ app }) => {
  await openTab(app, "Settings");
  for (const [title, expectedText] of [
    ["Add a widget", "Search for Inlay"],
    ["How widgets refresh", "About every 30 minutes"],
    ["Privacy Policy", "no analytics"],
  ]) {
    await getButton(app, title).click();
    await expect(app.getByText(expectedText)).toBeVisible();
    await getButton(app, "Back").click();
  }
  await getButton(app, "Font and icon licenses").click();
  await expect(app.getByText("Material Icons")).toBeVisible();
  await getButton(app, "Read the license").first().click();
  await expect(app.getByText("PREAMBLE")).toBeVisible();
});
