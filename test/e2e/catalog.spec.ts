import { BACKGROUNDS } from "../../src/core/appearance/backgrounds";
import { chooseRadio, getButton, getTextField } from "./support/bindingSteps";
import { getTile, openDesign, openTab, openTemplate, saveDesign } from "./support/designFlows";
import { getPreview } from "./support/editorSteps";
import { expect, test } from "./support/test";

/** The tiles that are currently rendered: the buttons that hold a widget preview. */
function getTiles(page) {
  return page.getByRole("button").filter({ has: page.locator("svg text") });
}

async function expectTileNames(page, expectedNames) {
  const getNames = () =>
    getTiles(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel.split(",")[0]).sort());
  await expect.poll(getNames).toEqual([...expectedNames].sort());
}

async function openBackgroundBrowser(app) {
  await openTab(app, "Look");
  await app.getByRole("button", { name: /^Background/ }).click();
}

test.describe("Template Gallery", () => {
  test("combines the search with a category, and clears the filters from the empty state", async ({
    app,
    page,
  }) => {
    await getButton(app, "New").click();
    await getTextField(app, "Search templates").fill(" GAUG ");
    await expectTileNames(page, ["Grocery budget", "Solar power"]);
    await chooseRadio(app, "Money");
    await expectTileNames(page, ["Grocery budget"]);

    await chooseRadio(app, "Fitness");
    await getButton(app, "Search all categories").click();
    await expectTileNames(page, ["Grocery budget", "Solar power"]);

    await getTextField(app, "Search templates").fill("xyzzy");
    await expect(app.getByRole("heading", { name: "No templates found" })).toBeVisible();
    await getButton(app, "Show templates").click();
    await expect(getTile(app, "Monthly revenue")).toContainText("$24,860");
  });

  test("opens a draft of the chosen size, with dates relative to today", async ({
    app,
    device,
  }) => {
    await device.advanceClock(400 * 24 * 60 * 60 * 1000);
    await device.enterForeground();
    await getButton(app, "New").click();
    await chooseRadio(app, "Countdowns");
    await chooseRadio(app, "Medium");
    await openDesign(app, "Wedding day");
    await saveDesign(app);
    await expect(getTile(app, "Wedding day, medium")).toContainText("128");
  });

  test("a double tap opens one Editor", async ({ app }) => {
    await getButton(app, "New").click();
    await getTile(app, "Monthly revenue").evaluate(async (tile) => {
      tile.click();
      await new Promise(requestAnimationFrame);
      tile.click();
    });
    await getButton(app, "Review & Save").waitFor();
    await getButton(app, "Back").click();
    await expect(getTextField(app, "Search templates")).toBeVisible();
  });
});

test.describe("Background Browser", () => {
  test("acceptance 12: a mood shows only its tiles, each with the user's content", async ({
    app,
    page,
  }) => {
    await openTemplate(app);
    await getTextField(app, "Value").fill("731");
    await openBackgroundBrowser(app);
    await getTextField(app, "Search backgrounds").fill(" Playful ");

    const expectedScenes = BACKGROUNDS.filter(({ moods }) => moods.includes("playful"));
    expect(expectedScenes.length).toBeGreaterThan(1);
    await expectTileNames(
      page,
      expectedScenes.map(({ name }) => name),
    );
    for (const { id, name } of expectedScenes) {
      await expect(getTile(app, name)).toContainText("731");
      await expect(getTile(app, name).locator("image")).toHaveAttribute("href", new RegExp(id));
    }
  });

  test("a recycled tile at the end of the list shows and applies its own scene", async ({
    app,
    page,
  }) => {
    const { id, name } = BACKGROUNDS.at(-1);
    await openTemplate(app);
    await openBackgroundBrowser(app);
    await getTile(app, "Aurora").hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      expect(await getTile(app, name).count()).toBe(1);
    }).toPass();
    await expect(getTile(app, name).locator("image")).toHaveAttribute("href", new RegExp(id));
    await openDesign(app, name);
    await expect(getPreview(app).locator("image")).toHaveAttribute("href", new RegExp(id));
  });

  test("a tap applies a scene or the plain color, and returns to the Editor", async ({
    app,
    page,
  }) => {
    const previewImage = getPreview(app).locator("image");
    await openTemplate(app);
    await openBackgroundBrowser(app);
    await expect(getTile(app, "Aurora")).toHaveAttribute("aria-selected", "true");

    await getTextField(app, "Search backgrounds").fill("play");
    await chooseRadio(app, "Materials");
    await expectTileNames(page, ["Terrazzo"]);
    await openDesign(app, "Terrazzo");
    await expect(previewImage).toHaveAttribute("href", /terrazzo/);

    await openBackgroundBrowser(app);
    await openDesign(app, "Plain color");
    await expect(previewImage).toHaveCount(0);
  });
});
