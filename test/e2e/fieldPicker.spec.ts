import range from "lodash/range";

import {
  applySelection,
  bindSlot,
  chooseRadio,
  getAlert,
  getButton,
  getField,
  getPreviewImage,
  getSlot,
  getTextField,
  openFieldPicker,
  pasteLink,
} from "./support/bindingSteps";
import { type App, openTemplate } from "./support/designFlows";
import { expect, test } from "./support/test";

/** The selector and the value that the widget would get. */
function getSelection(app: App) {
  return app.getByRole("status");
}

async function typeSelector(app: App, selector: string) {
  await app.getByRole("button", { name: /^Type an? / }).click();
  await app.getByRole("dialog").getByRole("textbox").fill(selector);
  await getButton(app, "Select").click();
}

test.describe("a table", () => {
  test("a tap works whichever source type was chosen", async ({ app, sources }) => {
    const url = await sources.addSheet("sales", { Sales: "Region,Units\nNorth,10\nSouth,32" });
    await openTemplate(app);
    await openFieldPicker(app, { source: "Column", connection: { url } });

    await getField(app, "B2").click();
    await expect(getSelection(app)).toHaveText("Cell B210");
    await getField(app, "A3").click();
    await expect(getSelection(app)).toHaveText("Next to “South”32");
    await expect(getField(app, "B3")).toHaveAttribute("aria-selected", "true");
    await getField(app, "B1").click();
    await chooseRadio(app, "Total");
    await expect(getSelection(app)).toHaveText("Column B42");
    await getField(app, "B2").click();
    await applySelection(app);

    await expect(getSlot(app).getByRole("radio", { name: "Cell" })).toBeChecked();
    await expect(getPreviewImage(app)).toHaveAccessibleName("North, 10, Units");
  });

  test("a fixed value follows its name when the sheet is sorted", async ({ app, sources }) => {
    await openTemplate(app);
    await bindSlot(app, {
      source: "Fixed",
      connection: { url: sources.getUrl("metrics") },
      fields: ["B2"],
    });

    await sources.setBody("metrics", "Metric,Value\nRevenue,9000\nChurn,3\nCustomers,44");
    await getButton(app, "42, Next to “Customers”").click();
    await getButton(app, "Refresh").click();
    await expect(getField(app, "B4")).toHaveAttribute("aria-selected", "true");
    await getButton(app, "Back").click();
    await expect(getPreviewImage(app)).toHaveAccessibleName("Customers, 44");
  });

  test("10,000 rows are virtualized and searchable, under a fixed header", async ({
    app,
    sources,
  }) => {
    const rows = range(2, 10_001).map((rowNumber) => `Order ${rowNumber},${rowNumber * 2}`);
    const url = await sources.addSheet("orders", { Orders: ["Order,Units", ...rows].join("\n") });
    await openTemplate(app);
    await openFieldPicker(app, { connection: { url } });

    await getButton(app, "Go to the last row").click();
    await expect(getField(app, "B10000")).toBeInViewport();
    await expect(getField(app, "Column B")).toContainText("Units");
    expect(await app.getByRole("button").count()).toBeLessThan(150);

    await getTextField(app, "Search the data").fill("no such order");
    await expect(app.getByText("Nothing matches “no such order”.")).toBeVisible();
    await getTextField(app, "Search the data").fill("ORDER 73");
    await getButton(app, "Go to the last row").click();
    await getField(app, "B7399").click();
    await expect(getSelection(app)).toContainText("14798");
    await expect(getField(app, "B7399")).toBeInViewport({ ratio: 0.9 });
    await getButton(app, "Clear search").click();
    await expect(getField(app, "B7400")).toBeInViewport();
    await applySelection(app);

    await getButton(app, "14798, Cell B7399").click();
    await expect(getField(app, "B7399")).toBeInViewport();
  });

  test("a typed address reveals its cell among 100 columns", async ({ app, sources }) => {
    const rows = range(3).map((row) =>
      range(100).map((column) => (row === 0 ? `Week ${column}` : row * 100 + column)),
    );
    const url = await sources.addSheet("weeks", { Weeks: rows.join("\n") });
    await openTemplate(app);
    await openFieldPicker(app, { connection: { url } });
    await expect(getField(app, "A3")).toBeVisible();
    await expect(getField(app, "CV3")).toBeHidden();

    await typeSelector(app, "ZZ3");
    await expect(getAlert(app, "no such cell")).toBeVisible();
    await getTextField(app, "Cell, column or name").fill("$cv$3");
    await getButton(app, "Select").click();

    await expect(getField(app, "CV3")).toBeInViewport();
    await expect(getSelection(app)).toHaveText("Cell CV3299");
  });

  test("a connection that was saved without data can be retried", async ({ app, sources }) => {
    await openTemplate(app);
    await chooseRadio(getSlot(app), "Cell");
    await pasteLink(app, sources.getUrl("private"));
    await expect(getAlert(app, "isn't shared")).toBeVisible();
    await getButton(app, "Save").click();
    await getButton(app, "Try again").waitFor();
    await expect(getAlert(app, "isn't shared")).toBeVisible();

    await sources.setBehavior("private", "ok");
    await getButton(app, "Try again").click();
    await expect(getField(app, "B2")).toHaveText("42");
  });
});

test.describe("a tree", () => {
  test("a value inside an array offers this item, the last, all, and the item by name", async ({
    app,
    sources,
  }) => {
    await openTemplate(app);
    await openFieldPicker(app, { connection: { url: sources.getUrl("stats") } });

    await getField(app, "value").click();
    await expect(getSelection(app)).toHaveText("data.items[0].value42");
    await chooseRadio(app, "Last item");
    await expect(getSelection(app)).toHaveText("data.items[-1].value1,274");
    await chooseRadio(app, "All items");
    await chooseRadio(app, "Total");
    await expect(getSelection(app)).toHaveText("data.items[*].value1,634");
    await chooseRadio(app, "The item whose label is Users");
    await expect(getSelection(app)).toHaveText('data.items[label="Users"].value42');

    await getField(app, "items").click();
    await expect(getField(app, "value")).toBeHidden();
    await expect(getSelection(app)).toHaveText("data.items3");
  });

  test("a search for an item's name shows the values beside it", async ({ app, sources }) => {
    await openTemplate(app);
    await openFieldPicker(app, {
      source: "Fixed",
      connection: { url: sources.getUrl("home"), auth: sources.getAuth("home") },
    });

    await getTextField(app, "Search the data").fill("solar power");
    await expect(getField(app, "Item 1")).toBeHidden();
    await getField(app, "state").click();
    await expect(getSelection(app)).toContainText('[entity_id="sensor.solar_power"].state');
    await applySelection(app);
    await expect(getPreviewImage(app)).toHaveAccessibleName("Solar power, 3,120");
  });

  test("a path can be typed", async ({ app, sources }) => {
    await openTemplate(app);
    await openFieldPicker(app, { connection: { url: sources.getUrl("stats") } });
    await typeSelector(app, "data.items[1].value");
    await expect(getButton(app, "value, 318")).toHaveAttribute("aria-selected", "true");
  });

  test("[time, price] pairs become a chart with dates as labels", async ({ app, sources }) => {
    const prices = [5, 8, 13].map((price, index) => [Date.UTC(2027, 3, 1 + index, 16), price]);
    const url = await sources.addEndpoint("history", { prices });
    await openTemplate(app, "Top products");
    await openFieldPicker(app, { slot: "Values", source: "Column", connection: { url } });

    await getButton(app, "Item 2, 5").click();
    await applySelection(app);
    await expect(getPreviewImage(app)).toHaveAccessibleName(
      "Prices, Apr 1, 5, Apr 2, 8, Apr 3, 13",
    );
  });
});
