import {
  bindSlot,
  chooseRadio,
  getButton,
  getPreviewImage,
  getTextField,
} from "./support/bindingSteps";
import {
  type App,
  getTile,
  openDesign,
  openTab,
  openTemplate,
  saveDesign,
} from "./support/designFlows";
import { dragWithin, getPreview } from "./support/editorSteps";
import { expect, test } from "./support/test";

function getValueText(app: App) {
  return getPreview(app).getByText("$24,860");
}

test("acceptance 8: a new style and background keep the slots and the connection", async ({
  app,
  device,
  sources,
}) => {
  async function readSavedDesign() {
    const records = Object.values(await device.readStore("storage")).map(
      (text) => JSON.parse(text).data,
    );
    return records.find((record) => record.name === "Customers");
  }
  await openTemplate(app);
  await bindSlot(app, { connection: { url: sources.getUrl("metrics") }, fields: ["B2"] });
  await saveDesign(app);
  const { slots } = await readSavedDesign();
  expect(slots[0]).toMatchObject({
    source: "cell",
    selector: "B2",
    connectionId: expect.any(String),
  });

  await openDesign(app, "Customers");
  await openTab(app, "Look");
  await chooseRadio(app, "Terminal");
  await app.getByRole("button", { name: /^Background/ }).click();
  await app.getByRole("textbox").fill("linen");
  await getTile(app, "Linen").click();
  await expect(getPreview(app).getByText("42", { exact: true })).toBeVisible();
  await saveDesign(app);

  expect(await readSavedDesign()).toMatchObject({
    styleId: "terminal",
    backgroundId: "linen",
    slots,
  });
});

test.describe("Look tab", () => {
  test.beforeEach(async ({ app }) => {
    await openTemplate(app);
    await openTab(app, "Look");
  });

  test("shows the user's content in each typeface, and a style keeps the chosen one", async ({
    app,
  }) => {
    const typefaces = app.getByRole("radiogroup", { name: "Typeface" }).getByRole("radio");
    await expect(typefaces.filter({ hasText: "Revenue$24,860" })).toHaveCount(10);

    await chooseRadio(app, "Caveat");
    await chooseRadio(app, "Yellow");
    await chooseRadio(app, "Editorial");
    await expect(getValueText(app)).toHaveCSS("font-family", /Caveat/);
    await expect(getValueText(app)).toHaveAttribute("fill", "#ffd335");
  });

  test("takes hex entry, rejects other text, and offers recent colors after a reset", async ({
    app,
  }) => {
    const hexField = getTextField(app, "Hex color");
    await hexField.fill(" fEd ");
    await hexField.blur();
    await expect(hexField).toHaveValue("#FFEEDD");

    await hexField.fill("#12");
    await hexField.blur();
    await expect(app.getByText("Use 3 or 6 hex digits")).toBeVisible();
    await expect(getValueText(app)).toHaveAttribute("fill", "#ffeedd");

    await getButton(app, "Reset colors").click();
    await expect(getValueText(app)).toHaveAttribute("fill", "#ffffff");
    await chooseRadio(app, "#FFEEDD");
    await expect(getValueText(app)).toHaveAttribute("fill", "#ffeedd");
    await expect(hexField).toHaveValue("#FFEEDD");
  });

  test("keeps an unreadable choice, says so, and fixes it in one tap", async ({ app }) => {
    await chooseRadio(app, "Navy");
    await expect(getValueText(app)).toHaveAttribute("fill", "#0c1630");
    await expect(app.getByRole("alert")).toContainText("hard to read");

    await getButton(app, "Fix it").click();
    await expect(app.getByRole("alert")).toBeHidden();
  });

  test("undoes and redoes one drag in the color picker as one step", async ({ app }) => {
    await getButton(app, "Color picker").click();
    await dragWithin(app.getByTestId("color-picker"), [0.1, 0.1], [0.3, 0.05]);
    await expect(
      app.getByRole("radiogroup", { name: "Recent colors" }).getByRole("radio"),
    ).toHaveCount(1);
    const draggedColor = await getValueText(app).getAttribute("fill");
    expect(draggedColor).not.toBe("#ffffff");

    await getButton(app, "Undo").click();
    await expect(getValueText(app)).toHaveAttribute("fill", "#ffffff");
    await expect(getButton(app, "Undo")).toBeDisabled();
    await getButton(app, "Redo").click();
    await expect(getValueText(app)).toHaveAttribute("fill", draggedColor!);
  });

  test("hides the title but keeps its text and its VoiceOver label", async ({ app }) => {
    await app.getByText("Hide title").click();
    await expect(app.getByRole("switch", { name: "Hide title" })).toBeChecked();
    await expect(getPreview(app)).not.toContainText("Revenue");
    await expect(getPreviewImage(app)).toHaveAccessibleName(/^Revenue/);

    await app.getByRole("switch", { name: "Hide title" }).click();
    await expect(getPreview(app)).toContainText("Revenue");
  });
});
