import {
  addConnection,
  applySelection,
  bindSlot,
  chooseRadio,
  getAlert,
  getButton,
  getField,
  getPreviewImage,
  getSlot,
  getTextField,
  openConnection,
  pasteLink,
} from "./support/bindingSteps";
import {
  getNewButton,
  getTile,
  openDesign,
  openTab,
  openTemplate,
  saveDesign,
} from "./support/designFlows";
import { expect, test } from "./support/test";

const MAX_TAP_COUNT = 11;

test("a sheet cell reaches a saved widget in at most 11 taps and one paste, and stays fresh", async ({
  page,
  app,
  sources,
  homeScreen,
}) => {
  const eventTypes: string[] = [];
  await page.exposeFunction("recordEvent", (type: string) => eventTypes.push(type));
  await page.evaluate(`
    for (const type of ["pointerdown", "input"]) addEventListener(type, () => recordEvent(type), true);
  `);

  await getNewButton(app).click();
  await openDesign(app, "Monthly revenue");
  await chooseRadio(getSlot(app), "Cell");
  await pasteLink(app, sources.getUrl("metrics"));
  await expect(getAlert(app, "Connected: 7 rows, 3 columns")).toBeVisible();
  await getButton(app, "Save").click();
  await getField(app, "B2").click();
  await applySelection(app);
  await saveDesign(app);

  expect(new Set(eventTypes)).toEqual(new Set(["pointerdown"]));
  expect(eventTypes.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(await sources.getRequestCount("metrics")).toBe(1);

  const widget = await homeScreen.addWidget("Customers");
  await expect(widget.getByRole("img").first()).toHaveAccessibleName("Customers, 42");
  await sources.setCell("metrics", "B2", "57");
  await homeScreen.refresh();
  await expect(widget.getByRole("img").first()).toHaveAccessibleName("Customers, 57");
});

test("acceptance 4: a number slot set to cell B2 previews 42", async ({ app, sources }) => {
  await addConnection(app, { url: sources.getUrl("metrics") });
  await openTab(app, "Library");
  await openTemplate(app);

  await bindSlot(app, { connection: "Overview", fields: ["B2"] });

  await expect(getPreviewImage(app)).toHaveAccessibleName("Customers, 42");
  await expect(getButton(getSlot(app), "42, Cell B2")).toBeVisible();
});

test("acceptance 7: a connection lists the designs that use it, and opens them", async ({
  app,
  sources,
  device,
}) => {
  await device.subscribe();
  await device.enterForeground();
  await openTemplate(app);
  await bindSlot(app, { connection: { url: sources.getUrl("metrics") }, fields: ["B2"] });
  await saveDesign(app);
  await openTemplate(app, "Savings goal");
  await bindSlot(app, { connection: "Overview", fields: ["B3"] });
  await saveDesign(app);

  await openConnection(app, "Overview");
  await expect(getTile(app, "Customers")).toBeVisible();
  await expect(getTile(app, "Reading goal")).toBeHidden();
  await openDesign(app, "Revenue");

  await expect(getPreviewImage(app)).toHaveAccessibleName(/\$8,200/);
});

test("acceptance 10: a failed refresh keeps the old values and marks them stale", async ({
  app,
  sources,
  homeScreen,
}) => {
  await openTemplate(app);
  await bindSlot(app, {
    connection: { url: sources.getUrl("stats"), name: "Stats" },
    fields: ["value"],
  });
  await saveDesign(app);
  const widget = (await homeScreen.addWidget("Users")).getByRole("img").first();
  await expect(widget).toHaveAccessibleName("Users, 42");

  await sources.setBehavior("stats", "unreachable");
  await homeScreen.refresh();
  await expect(widget).toHaveAccessibleName("Users, 42, Data may be out of date");

  await openConnection(app, "Stats");
  await getButton(app, "Refresh").click();
  await expect(getAlert(app, "No connection")).toBeVisible();
  await expect(app.getByLabel("value, 42")).toBeVisible();

  await sources.setBehavior("stats", "ok");
  await getButton(app, "Refresh").click();
  await expect(getAlert(app, "No connection")).toBeHidden();
  await expect(widget).toHaveAccessibleName("Users, 42");
});

test("deleting a connection lists its designs, then leaves their slots typed and empty", async ({
  app,
  sources,
  device,
  homeScreen,
}) => {
  const auth = sources.getAuth("revenue");
  await openTemplate(app);
  await bindSlot(app, {
    connection: { url: sources.getUrl("revenue"), name: "Balance", auth },
    fields: ["amount"],
  });
  await saveDesign(app);
  const widget = await homeScreen.addWidget("Available");

  await openConnection(app, "Balance");
  await getButton(app, "Delete connection").click();
  const warning = app.getByRole("dialog", { name: "Delete “Balance”?" });
  await expect(warning).toContainText("It powers 1 widget.");
  await expect(warning).toContainText("Available");
  await getButton(warning, "Delete").click();

  await expect(getButton(app, "Add a connection")).toBeVisible();
  await expect(widget).toContainText("—");
  await expect
    .poll(async () => JSON.stringify(await device.readStore("keychain")))
    .not.toContain(auth.secret);
  await openTab(app, "Library");
  await openDesign(app, "Available");
  await expect(getSlot(app).getByRole("radio", { name: "Typed" })).toBeChecked();
  await expect(getTextField(app, "Value")).toHaveValue("");
});
