/** The Canvas JSON Editor, and a Custom canvas from its text to the Home Screen. */
import type { Locator, Page } from "@playwright/test";

import { bindSlot, chooseRadio, getButton, getTextField } from "./support/bindingSteps";
import { type App, openDesign, openTab, saveDesign } from "./support/designFlows";
import { expect, test } from "./support/test";

const DESIGN_NAME = "Reading goal";
const SIMPLE_CANVAS = `{
  "version": 1,
  "root": { "type": "vstack", "children": [
    { "type": "text",   "text": "Hello" }
  ] }
}`;

async function openCanvasEditor(app: App) {
  await openTab(app, "Layout");
  await app.getByRole("button", { name: /^Custom/ }).click();
  await getInput(app).waitFor();
}

/** Shrinks the viewport as a keyboard would. Hovering waits until the screen has been laid out. */
async function emulateKeyboard(page: Page, remainingSize: { width: number; height: number }) {
  await getButton(page, "Examples").hover();
  await page.setViewportSize(remainingSize);
}

function getInput(app: App) {
  return getTextField(app, "Canvas JSON");
}

function getCanvasPreview(app: App) {
  return app.getByTestId("canvas-preview");
}

function getTextAfterCursor(input: Locator) {
  return input.evaluate((element: HTMLTextAreaElement) =>
    element.value.slice(element.selectionStart),
  );
}

test.beforeEach(async ({ app }) => {
  await openDesign(app, DESIGN_NAME);
  await openCanvasEditor(app);
});

test("acceptance 11: malformed JSON disables Save, and the error names the line", async ({
  app,
  page,
}) => {
  await getInput(app).fill(SIMPLE_CANVAS);
  await expect(getButton(app, "Save")).toBeEnabled();

  await getInput(app).fill(SIMPLE_CANVAS.replace('"text": "Hello"', '"text" "Goodbye"'));
  await expect(getButton(app, "Save")).toBeDisabled();
  await expect(app.getByRole("alert")).toHaveText('Line 4: Add a colon before "Goodbye".');
  await expect(app.getByTestId("error-line-4")).toBeVisible();
  await expect(getCanvasPreview(app)).toContainText("Hello");

  await app.getByRole("button", { name: /^Line 4/ }).click();
  expect(await getTextAfterCursor(getInput(app))).toMatch(/^"Goodbye"/);
  await page.keyboard.type(":");
  await expect(getCanvasPreview(app)).toContainText("Goodbye");
  await expect(getButton(app, "Save")).toBeEnabled();
});

test("a canvas binds its slots to a sheet and reaches the Home Screen", async ({
  app,
  sources,
  homeScreen,
}) => {
  const row = [
    { type: "text", text: "{{names}}" },
    { type: "bar", slot: "sales" },
    { type: "text", text: "{{sales}}" },
  ];
  const canvas = {
    version: 1,
    slots: { customers: { kind: "number" }, names: { kind: "list" }, sales: { kind: "series" } },
    root: {
      type: "vstack",
      children: [
        { type: "text", text: "{{customers}} customers" },
        { type: "text", text: "Too few", when: { slot: "customers", lt: 40 } },
        { type: "hstack", repeat: "names", maxRowCount: 2, gap: 6, children: row },
      ],
    },
  };
  await getInput(app).fill(JSON.stringify(canvas, null, 2));
  await getButton(app, "Save").click();

  await sources.setBody("running", "Region,Sales,Customers\nNorth,900,42\nSouth,,7\nEast,300,5");
  await openTab(app, "Content");
  const connection = { url: sources.getUrl("running"), name: "Regions" };
  await bindSlot(app, { slot: "Customers", connection, fields: ["C2"] });
  await bindSlot(app, {
    slot: "Names",
    source: "Column",
    connection: "Regions",
    fields: ["Column A"],
  });
  await bindSlot(app, {
    slot: "Sales",
    source: "Column",
    connection: "Regions",
    fields: ["Column B"],
  });
  await saveDesign(app);

  const widget = await homeScreen.addWidget(DESIGN_NAME, "medium");
  await expect(widget.getByRole("img")).toHaveAccessibleName(
    /42 customers, North, 900, East, 300$/,
  );
  await sources.setCell("running", "C2", "39");
  await homeScreen.refresh();
  await expect(widget.getByRole("img")).toHaveAccessibleName(/39 customers, Too few, North/);
});

test("it opens on the design's slots, and previews each size", async ({ app }) => {
  await expect(getInput(app)).toHaveValue(/"\{\{value\}\}"/);
  await expect(getInput(app)).toHaveAttribute("autocorrect", "off");
  await expect(getCanvasPreview(app)).toContainText("books this year");
  await expect(app.getByText("5/60 nodes")).toBeVisible();
  await expect(app.getByText("2/6 levels")).toBeVisible();

  await getInput(app).fill(SIMPLE_CANVAS.replace('"Hello"', '"Wide", "sizes": ["medium"]'));
  await expect(getCanvasPreview(app)).not.toContainText("Wide");
  await chooseRadio(app, "Medium");
  await expect(getCanvasPreview(app)).toContainText("Wide");
});

test("a built-in layout keeps the canvas and its formatting", async ({ app }) => {
  await getInput(app).fill(SIMPLE_CANVAS);
  await getButton(app, "Save").click();
  await expect(app.getByTestId("editor-preview")).toContainText("Hello");
  await app.getByRole("radio", { name: /^Gauge/ }).click();
  await expect(app.getByTestId("editor-preview")).toContainText("books this year");

  await openCanvasEditor(app);
  await expect(getInput(app)).toHaveValue(SIMPLE_CANVAS);
  await getButton(app, "Save").click();
  await expect(app.getByTestId("editor-preview")).toContainText("Hello");
});

test("the toolbar builds a canvas in the space above the keyboard of a small iPhone", async ({
  app,
  page,
}) => {
  await emulateKeyboard(page, { width: 375, height: 667 - 260 });
  await getButton(app, "Hide keyboard").waitFor();
  await getButton(app, "Add hstack").click();
  await getButton(app, "Add text").click();
  await getButton(app, "Colon").click();
  await page.keyboard.type(" at ");
  await getButton(app, "Show {{value.percent}}").click();
  await getButton(app, "Set textCase").click();
  await expect(getCanvasPreview(app)).toContainText(/TEXT: AT \d+%/);
  await getButton(app, "Use lowercase").click();
  await expect(getCanvasPreview(app)).toContainText(/text: at \d+%/);

  await expect(app.getByText('"lowercase"', { exact: true })).toBeInViewport();
  await expect(getCanvasPreview(app)).toBeInViewport({ ratio: 1 });
  await expect(getButton(app, "Comma")).toBeInViewport({ ratio: 1 });
});

test.describe("on the smallest zoomed display", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("every control is available without the keyboard", async ({ app }) => {
    for (const name of ["Examples", "Format", "Copy", "Paste", "Comma", "Save"]) {
      await expect(getButton(app, name)).toBeInViewport({ ratio: 1 });
    }
    await expect(getButton(app, "Hide keyboard")).toBeHidden();
  });

  test("the keyboard can be dismissed", async ({ app, page }) => {
    await emulateKeyboard(page, { width: 320, height: 568 - 216 });
    await expect(getButton(app, "Hide keyboard")).toBeInViewport({ ratio: 1 });
  });
});

test("tapping an error scrolls to a distant line", async ({ app }) => {
  await getInput(app).fill(
    SIMPLE_CANVAS.replace("1,", `1,${"\n".repeat(300)}"slotz": {},${"\n".repeat(300)}`),
  );
  await app
    .getByRole("button", { name: 'Line 302: Unknown property "slotz". Did you mean "slots"?' })
    .click();
  await expect(app.getByText('"slotz"', { exact: true })).toBeInViewport();
});

test("Paste, Format, Copy and Undo handle a canvas with curly quotes", async ({ app, page }) => {
  const initialText = await getInput(app).inputValue();
  const pastedText = "{“version”:1,“root”:{“type”:“text”,“text”:“Say “hi””}}";
  await page.evaluate((text) => navigator.clipboard.writeText(text), pastedText);
  await getButton(app, "Paste").click();
  await expect(getCanvasPreview(app)).toContainText("Say “hi”");

  await getButton(app, "Format").click();
  await getButton(app, "Copy").click();
  await getButton(app, "Copied").waitFor();
  const expected = JSON.stringify(
    { version: 1, root: { type: "text", text: "Say “hi”" } },
    null,
    2,
  );
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(expected);

  await getButton(app, "Undo").click();
  await getButton(app, "Undo").click();
  await expect(getInput(app)).toHaveValue(initialText);
  await getButton(app, "Redo").click();
  await expect(getInput(app)).toHaveValue(pastedText);
});

test("leaving after choosing an example asks before it discards the text", async ({ app }) => {
  await getButton(app, "Examples").click();
  await app.getByRole("button", { name: /^Top five/ }).click();
  await expect(getCanvasPreview(app)).toContainText("Lisbon");

  await getButton(app, "Back").click();
  await getButton(app, "Keep editing").click();
  await expect(getInput(app)).toHaveValue(/Lisbon/);
  await getButton(app, "Back").click();
  await getButton(app, "Discard").click();
  await expect(app.getByTestId("editor-preview")).toContainText("books this year");
  await expect(getInput(app)).toBeHidden();
});
