import range from "lodash/range";

import {
  addConnection,
  applySelection,
  bindSlot,
  chooseOption,
  chooseRadio,
  getAlert,
  getButton,
  getField,
  getPreviewImage,
  getSlot,
  getTextField,
  openConnection,
} from "./support/bindingSteps";
import { openDesign, openTab, openTemplate, saveDesign } from "./support/designFlows";
import { expect, test } from "./support/test";

const RUNNING_LOG_CSV = ["Run,Km", ...range(1, 121).map((day) => `Day ${day},${day}`)].join("\n");

test.describe("bound slots", () => {
  test("a running log's total covers every row", async ({ app, sources }) => {
    const url = await sources.addSheet("log", { Runs: RUNNING_LOG_CSV });
    await openTemplate(app);
    await bindSlot(app, { connection: { url }, fields: ["Column B"] });
    await expect(getPreviewImage(app)).toHaveAccessibleName("Km, 120");

    await chooseOption(app, "Show", "Total");
    await app.getByRole("button", { name: /^Format/ }).click();
    await getTextField(app, "Custom pattern").fill("0.0 km");
    await expect(getAlert(app.getByRole("dialog"), "isn't a format")).toBeVisible();
    await getTextField(app, "Custom pattern").fill("#,##0.0“ km”");
    await getButton(app, "Close").click();
    await expect(getPreviewImage(app)).toHaveAccessibleName("Km, 7,260.0 km");
  });

  test("a chart's values propose its labels, and both follow the row window", async ({
    app,
    sources,
  }) => {
    const url = await sources.addSheet("log", { Runs: RUNNING_LOG_CSV });
    await openTemplate(app, "Revenue growth");
    await bindSlot(app, { slot: "Values", connection: { url }, fields: ["B3"] });

    await expect(getButton(app, "71 · 72 … 120, Column B · 50 of 120 rows")).toBeVisible();
    await expect(getSlot(app, "Labels")).toContainText("Day 71 · Day 72 … Day 120");
    await expect(getPreviewImage(app)).not.toContainText("$");
    await chooseOption(app, "Rows", "First rows");
    await expect(getSlot(app, "Labels")).toContainText("Day 1 · Day 2 … Day 50");
  });

  test("a German budget starts as a total, and its read options are changeable", async ({
    app,
    sources,
  }) => {
    await openTemplate(app);
    await bindSlot(app, {
      connection: { url: sources.getUrl("budget") },
      fields: ["Column B"],
    });
    await expect(getPreviewImage(app)).toHaveAccessibleName("Ausgaben, 1.961,50 €");
    await saveDesign(app);

    await openConnection(app, "Haushalt");
    await expect(app.getByRole("button", { name: "Header row" })).toContainText("Row 3 (auto)");
    await expect(app.getByRole("button", { name: "Totals row" })).toContainText("Last row (auto)");
    await expect(app.getByRole("button", { name: "Decimal separator" })).toContainText(
      "Comma (auto)",
    );
    await chooseOption(app, "Totals row", "None");
    await chooseOption(app, "Header row", "Row 4");
    await openDesign(app, "Ausgaben");
    await expect(getPreviewImage(app)).toHaveAccessibleName("Ausgaben, 2.773,00 €");
  });

  test("an ambiguous date is flagged until the user selects the date order", async ({
    app,
    sources,
  }) => {
    const url = await sources.addSheet("trips", { Trips: "Trip,Start\nLisbon,03/04/2099" });
    await openTemplate(app, "Wedding day");
    await bindSlot(app, { slot: "Date", connection: { url }, fields: ["B2"] });
    await expect(getAlert(getSlot(app, "Date"), "03/04/2099")).toBeVisible();
    await expect(getPreviewImage(app)).toContainText("—");

    await getButton(app, "Day first").click();
    await expect(getButton(app, "Apr 3, 2099, Cell B2")).toBeVisible();
    await expect(getSlot(app, "Date").getByRole("alert")).toBeHidden();
  });

  test("a ring takes its target from the data, or a typed one", async ({ app, sources }) => {
    await openTemplate(app, "Daily steps");
    await bindSlot(app, { connection: { url: sources.getUrl("metrics") }, fields: ["B2"] });
    await expect(getButton(app, "Target 50, Cell C2")).toBeVisible();
    await expect(getPreviewImage(app)).toContainText("84%");

    await getButton(app, "Type the target instead").click();
    await getTextField(app, "Target").fill("168");
    await expect(getPreviewImage(app)).toContainText("25%");

    await getButton(app, "From data").click();
    await getField(app, "B5").click();
    await expect(app.getByRole("status")).toContainText("42 of 7");
    await applySelection(app);
    await expect(getPreviewImage(app)).toContainText("600%");
  });

  test("a new field starts without the scale and format of the previous one", async ({
    app,
    sources,
  }) => {
    await openTemplate(app);
    await bindSlot(app, { connection: { url: sources.getUrl("metrics") }, fields: ["B2"] });
    await chooseOption(app, "Scale", "Cents");
    await chooseOption(app, "Format", "Euros");
    await expect(getPreviewImage(app)).toHaveAccessibleName("Customers, €0.42");

    await bindSlot(app, { fields: ["B5"] });
    await expect(getPreviewImage(app)).toHaveAccessibleName("Open tickets, 7");
    await getButton(app, "Undo").click();
    await expect(getPreviewImage(app)).toHaveAccessibleName("Customers, €0.42");
  });

  test("a sample that is left beside bound data is flagged", async ({ app, sources }) => {
    await openTemplate(app, "Sleep");
    await expect(getAlert(app, "sample")).toBeHidden();
    await bindSlot(app, {
      slot: "Value 1",
      connection: { url: sources.getUrl("metrics") },
      fields: ["B2"],
    });
    await expect(getTextField(app, "Caption 1")).toHaveValue("Customers");

    await expect(getSlot(app, "Value 2")).toContainText("This is a sample");
    const sampleAlert = getAlert(app, "Sample content");
    await expect(sampleAlert).toContainText("Value 2, Caption 2");
    await getButton(sampleAlert, "Clear").click();
    await expect(sampleAlert).toBeHidden();
    await expect(getPreviewImage(app)).not.toContainText("7.2");
  });

  test("adding a connection from the picker keeps the draft and its typed text", async ({
    app,
    sources,
  }) => {
    await addConnection(app, { url: sources.getUrl("stats") });
    await openTab(app, "Library");
    await openTemplate(app);
    await getTextField(app, "Title").fill("Our fans");
    await getTextField(app, "Value").fill("9");
    await getTextField(app, "Caption").fill("and counting");

    await bindSlot(app, { connection: { url: sources.getUrl("metrics") }, fields: ["B2"] });
    await expect(getPreviewImage(app)).toHaveAccessibleName("Our fans, 42, and counting");
    await chooseRadio(getSlot(app), "Typed");
    await expect(getPreviewImage(app)).toHaveAccessibleName("Our fans, 9, and counting");
  });
});

test("a failing connection is explained from its slot, and the draft survives its deletion", async ({
  app,
  sources,
}) => {
  await openTemplate(app);
  await bindSlot(app, { connection: { url: sources.getUrl("metrics") }, fields: ["B2"] });
  await saveDesign(app);
  await openDesign(app, "Customers");
  await sources.setBehavior("metrics", "deleted");
  await getButton(app, "42, Cell B2").click();
  await getButton(app, "Refresh").click();
  await expect(getAlert(app, "Showing saved data")).toBeVisible();
  await getButton(app, "Back").click();

  await getButton(getAlert(getSlot(app), "was deleted"), "Details").click();
  // A second Editor shares the draft, so leaving it shows no discard prompt.
  await openDesign(app, "Customers");
  await getTextField(app, "Title").fill("Clients");
  await getButton(app, "Back").click();
  await getButton(app, "Delete connection").click();
  await getButton(app, "Delete").click();
  await expect(getTextField(app, "Value")).toHaveValue("");
  await expect(getTextField(app, "Title")).toHaveValue("Clients");
});

test.describe("typed slots", () => {
  test("text in a number slot shows a dash and an error, and fields follow undo and redo", async ({
    app,
  }) => {
    await openTemplate(app);
    const field = getTextField(app, "Value");
    await field.clear();
    await field.pressSequentially("plenty");
    await expect(getAlert(getSlot(app), "isn't a number")).toBeVisible();
    await expect(getPreviewImage(app)).toContainText("—");

    await getButton(app, "Undo").click();
    await expect(field).toHaveValue("24860");
    await getButton(app, "Redo").click();
    await expect(field).toHaveValue("plenty");
  });

  test("a percentage has a target in percent that starts at 100%", async ({ app }) => {
    await openTemplate(app, "Savings goal");
    await getTextField(app, "Value").clear();
    await getTextField(app, "Value").pressSequentially("45%");
    await expect(getTextField(app, "Target")).toHaveAttribute("placeholder", "100%");
    await expect(getPreviewImage(app)).not.toContainText("$");

    await getTextField(app, "Target").fill("60");
    await expect(getPreviewImage(app)).toContainText("75%");
  });

  test("a date is picked from the calendar", async ({ app }) => {
    await openTemplate(app, "Wedding day");
    await getTextField(app, "Date").fill("3/4/2099");
    await getButton(app, "Open the calendar").click();
    await getButton(app, "Next month").click();
    await app.getByRole("button", { name: "April 25, 2099" }).click();
    await expect(getTextField(app, "Date")).toHaveValue("Apr 25, 2099");
  });

  test.describe("in Germany", () => {
    test.use({ locale: "de-DE" });

    test("numbers use a decimal comma", async ({ app }) => {
      await openTemplate(app, "Language streak");
      await getTextField(app, "Value").fill("1.250");
      await getTextField(app, "Value").blur();
      await expect(getTextField(app, "Value")).toHaveValue("1250");

      await getTextField(app, "Value").fill("1,25");
      await chooseOption(app, "Format", "Percent");
      await expect(getPreviewImage(app)).toContainText("125%");
      await expect(getTextField(app, "Value")).toHaveValue("1,25");
    });

    test("dates start with the day", async ({ app }) => {
      await openTemplate(app, "Wedding day");
      await getTextField(app, "Date").fill("3/4/2099");
      await getTextField(app, "Date").blur();
      await expect(getTextField(app, "Date")).toHaveValue("3 Apr 2099");
    });
  });
});
