import { bindSlot, getAlert, getButton, getSlot, getTextField } from "./support/bindingSteps";
import { type App, openDesign, openTab, openTemplate, saveDesign } from "./support/designFlows";
import { getPreview } from "./support/editorSteps";
import { expect, test } from "./support/test";

/** A template that draws `KEY=value` for each number slot in `keys`. */
function createTemplate(...keys: string[]) {
  return {
    version: 1,
    slots: Object.fromEntries(
      keys.map((key) => [key, { kind: "number", label: key, default: "7" }]),
    ),
    root: {
      type: "vstack",
      children: keys.map((key) => ({ type: "text", text: `${key}={{${key}}}` })),
    },
  };
}

async function submitTemplateUrl(app: App, url: string) {
  await getTextField(app, "Template URL").fill(url);
  await getButton(app, "Link").click();
}

test.beforeEach(async ({ app, sources }) => {
  await sources.setBody("template", createTemplate("users"));
  await openTemplate(app);
  await openTab(app, "Layout");
  await app.getByRole("button", { name: "Link template URL" }).click();
});

test("follows a template that changes, drops and restores a slot, and fails", async ({
  app,
  sources,
  homeScreen,
}) => {
  await submitTemplateUrl(app, sources.getUrl("template"));
  await openTab(app, "Content");
  await bindSlot(app, {
    slot: "users",
    connection: { url: sources.getUrl("metrics") },
    fields: ["B2"],
  });
  await saveDesign(app);
  const widget = await homeScreen.addWidget("Overview");
  await expect(widget).toContainText("users=42");

  await sources.setBody("template", createTemplate("orders"));
  await homeScreen.refresh();
  await expect(widget).toContainText("orders=—");
  await openDesign(app, "Overview");
  await expect(getSlot(app, "orders")).toBeVisible();
  await expect(getSlot(app, "users")).toBeHidden();
  await saveDesign(app);

  await sources.setBody("template", createTemplate("orders", "users"));
  await openDesign(app, "Overview");
  await getTextField(app, "Title").fill("Unsaved");
  await expect(getPreview(app)).toContainText("users=42");
  await expect(widget).toContainText("users=42");
  await expect(widget).not.toContainText("Unsaved");
  await saveDesign(app);

  await sources.setBehavior("template", "server-error");
  await openDesign(app, "Overview");
  await expect(getAlert(app, "The template didn't update")).toContainText("500");
  await expect(getPreview(app)).toContainText("users=42");
  await homeScreen.refresh();
  await expect(widget).toContainText("users=42");
});

test("refuses an insecure or invalid template, and unlinking keeps the layout", async ({
  app,
  sources,
}) => {
  const url = sources.getUrl("template");
  await submitTemplateUrl(app, url.replace("https:", "http:"));
  await expect(app.getByRole("alert")).toContainText(/https/i);

  await sources.setBody("template", '{"version": 1,\n"root": {"type": "circle"}}');
  await submitTemplateUrl(app, url);
  await expect(app.getByRole("alert")).toContainText(/line 2/i);

  await sources.setBody("template", createTemplate("users"));
  await submitTemplateUrl(app, url);
  await getButton(app, "Unlink template").click();
  await saveDesign(app);

  await sources.setBody("template", createTemplate("orders"));
  const requestCount = await sources.getRequestCount("template");
  await openDesign(app, "Monthly revenue");
  await expect(getPreview(app)).toContainText("users=7");
  expect(await sources.getRequestCount("template")).toBe(requestCount);
});
