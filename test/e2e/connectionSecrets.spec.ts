import {
  addConnection,
  bindSlot,
  chooseOption,
  fillAuth,
  getAlert,
  getButton,
  getPreviewImage,
  getTextField,
  openConnection,
  pasteLink,
} from "./support/bindingSteps";
import { openTemplate, saveDesign } from "./support/designFlows";
import type { createDevice } from "./support/device";
import { expect, test } from "./support/test";

async function findStoresContaining(
  device: Awaited<ReturnType<typeof createDevice>>,
  text: string,
) {
  const storeNames = ["storage", "appGroup", "keychain"] as const;
  const stores = await Promise.all(storeNames.map((name) => device.readStore(name)));
  return storeNames.filter((_, index) => JSON.stringify(stores[index]).includes(text));
}

test("acceptance 6: a bearer token is sent, and is stored only in the keychain", async ({
  page,
  app,
  sources,
  device,
}) => {
  const auth = sources.getAuth("revenue");
  const loggedTexts: string[] = [];
  page.on("console", (message) => loggedTexts.push(message.text()));
  page.on("framenavigated", (frame) => loggedTexts.push(frame.url()));

  await openTemplate(app);
  await bindSlot(app, { connection: { url: sources.getUrl("revenue"), auth }, fields: ["amount"] });
  await chooseOption(app, "Scale", "Cents");
  await expect(getPreviewImage(app)).toHaveAccessibleName("Available, 12,845.50");
  await chooseOption(app, "Format", "Dollars and cents");
  await expect(getPreviewImage(app)).toHaveAccessibleName("Available, $12,845.50");
  await saveDesign(app);

  const request = await sources.getLastRequest("revenue");
  expect(new Headers(request?.headers).get("authorization")).toBe(`Bearer ${auth.secret}`);
  expect(await findStoresContaining(device, auth.secret)).toEqual(["keychain"]);
  expect(loggedTexts.join()).not.toContain(auth.secret);
});

test.describe("a new connection", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/connection/new");
  });

  test("a key in a pasted URL moves to the keychain", async ({ page, sources, device }) => {
    const { secret } = sources.getAuth("prices");
    await pasteLink(page, `${sources.getUrl("prices")}?days=90&api_key=${secret}`);

    await expect(getAlert(page, "Connected")).toBeVisible();
    await expect(getTextField(page, "Link")).toHaveValue(`${sources.getUrl("prices")}?days=90`);
    await expect(getTextField(page, "Key name")).toHaveValue("api_key");
    await expect(getTextField(page, "Key")).toHaveAttribute("type", "password");
    await getButton(page, "Save").click();
    await expect(getButton(page, "Paste")).toBeHidden();
    expect(await findStoresContaining(device, secret)).toEqual(["keychain"]);
  });

  test("a typed user:password@ becomes a Basic header on Save", async ({
    page,
    sources,
    device,
  }) => {
    const auth = {
      mode: "headers",
      name: "Authorization",
      secret: `Basic ${btoa("reader:sample-pass")}`,
    } as const;
    const url = await sources.addEndpoint("basic", { value: 1 }, auth);
    await getTextField(page, "Link").pressSequentially(url.replace("//", "//reader:sample-pass@"));
    await getButton(page, "Save").click();

    await openConnection(page, "Example basic");
    await expect(page.getByLabel("value, 1")).toBeVisible();
    expect(await findStoresContaining(device, auth.secret)).toEqual(["keychain"]);
    expect(await findStoresContaining(device, "sample-pass")).toEqual([]);
  });

  test("pasting a link to another server drops the key of the previous link", async ({
    page,
    sources,
  }) => {
    await pasteLink(
      page,
      `${sources.getUrl("prices")}?api_key=${sources.getAuth("prices").secret}`,
    );
    await expect(getAlert(page, "Connected")).toBeVisible();

    await pasteLink(page, "https://other.example.com/v1/prices");
    await expect(getAlert(page, "Enter the secret.")).toBeVisible();
    await expect(getTextField(page, "Key")).toHaveValue("");
  });

  test("custom headers refuse Host, Content-Length and duplicates", async ({ page, sources }) => {
    await pasteLink(page, sources.getUrl("status"));
    await expect(getAlert(page, "refused access")).toBeVisible();
    await fillAuth(page, sources.getAuth("status"));
    await getButton(page, "Add a header").click();
    const secondHeader = page.getByRole("group", { name: "Header 2" });
    await getTextField(secondHeader, "Header value").fill("1");

    for (const [name, error] of [
      ["hOsT", "can't be set"],
      ["x-api-key", "already listed"],
      ["content-length", "can't be set"],
    ]) {
      await getTextField(secondHeader, "Header name").fill(name);
      await getButton(page, "Test").click();
      await expect(getAlert(secondHeader, error)).toBeVisible();
    }
    expect(await sources.getRequestCount("status")).toBe(1);

    await getButton(page, "Remove header 2").click();
    await getButton(page, "Test").click();
    await expect(getAlert(page, "Connected")).toBeVisible();
  });
});

test.describe("a saved secret", () => {
  test.beforeEach(async ({ app, sources }) => {
    await addConnection(app, {
      url: sources.getUrl("revenue"),
      name: "Balance",
      auth: sources.getAuth("revenue"),
    });
    await openConnection(app, "Balance");
  });

  test("is masked, and kept without retyping", async ({ app, sources }) => {
    await getButton(app, "Edit").click();
    await expect(getTextField(app, "Token")).toHaveValue("");
    await expect(getTextField(app, "Token")).toHaveAttribute("placeholder", /^•+$/);
    await sources.setBody("revenue", { total: 7 });

    await pasteLink(app, `${sources.getUrl("revenue")}?currency=usd`);
    await expect(getAlert(app, "Connected")).toBeVisible();
    await getButton(app, "Save").click();
    await expect(getButton(app, "Paste")).toBeHidden();
    await expect(app.getByLabel("total, 7")).toBeVisible();
  });

  test("is asked for again for another origin", async ({ app }) => {
    await getButton(app, "Edit").click();
    await pasteLink(app, "https://other.example.com/v1/balance");
    await expect(getAlert(app, "Enter the secret again")).toContainText("another server");

    await getButton(app, "Save").click();
    await expect(getAlert(app, "Enter the secret.")).toBeVisible();
  });

  test("is asked for again when the keychain has lost it", async ({ app, sources, device }) => {
    const secretRefs = Object.keys(await device.readStore("keychain"));
    await device.writeStore("keychain", Object.fromEntries(secretRefs.map((key) => [key, null])));
    await getButton(app, "Refresh").click();
    await getButton(getAlert(app, "is missing"), "Fix").click();
    await expect(getAlert(app, "Enter the secret again")).toContainText("no longer on this iPhone");

    await getTextField(app, "Token").fill(sources.getAuth("revenue").secret);
    await getButton(app, "Save").click();
    await expect(app.getByText("Updated just now").filter({ visible: true })).toBeVisible();
  });
});
