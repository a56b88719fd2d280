import { applySelection, bindSlot, getField } from "./support/bindingSteps";
import { openTemplate, saveDesign } from "./support/designFlows";
import { expect, test } from "./support/test";

test("a tapped total and its target follow a row inserted above them", async ({
  app,
  sources,
  homeScreen,
}) => {
  const rows = "Item,Spent,Budget\nRent,30,40\nFood,10,60\n";
  const url = await sources.addSheet("spending", { Spending: `${rows}Total,40,100` });
  await openTemplate(app, "Daily steps");
  await bindSlot(app, { connection: { url }, fields: ["B4"] });

  await app.getByRole("button", { name: /Column C · Total/ }).click();
  await getField(app, "C4").click();
  await applySelection(app);
  await saveDesign(app);
  const widget = await homeScreen.addWidget("Spent");
  await expect(widget).toContainText("40%");

  await sources.setBody("spending", `${rows}Travel,20,100\nTotal,60,200`);
  await homeScreen.refresh();
  await expect(widget).toContainText("30%");
});
