import type { Page } from "@playwright/test";
import sharp from "sharp";

import { getButton } from "./support/bindingSteps";
import { getTile, openDesign, openTab, openTemplate, saveDesign } from "./support/designFlows";
import {
  chooseDesignAction,
  deleteDesign,
  dragWithin,
  getPreview,
  readDrawing,
} from "./support/editorSteps";
import { expect, test } from "./support/test";

const PHOTO_HREF = /^(data:image|blob:)/;

/** 4000 by 3000 pixels, with the EXIF orientation of a portrait and a location. */
function createRotatedPhoto(background: string) {
  return sharp({ create: { width: 4000, height: 3000, channels: 3, background } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 43/1 0/1" } })
    .jpeg()
    .toBuffer();
}

async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^(Use my|Replace) photo/ }).click();
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

test.beforeEach(async ({ app }) => {
  await openTemplate(app);
  await openTab(app, "Look");
});

test("imports, positions, publishes and removes a rotated 12-megapixel photo", async ({
  app,
  page,
  device,
  homeScreen,
}) => {
  const image = getPreview(app).locator("image");
  const readImageNumber = async (name: string) => Number(await image.getAttribute(name));
  await choosePhoto(page, await createRotatedPhoto("#d08a3c"));
  await expect(image).toHaveAttribute("href", PHOTO_HREF);

  const [dataUrl] = Object.values(await device.readStore("photos"));
  const { width, height, exif } = await sharp(
    Buffer.from(dataUrl.split(",")[1], "base64"),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });

  const [centeredY, coverWidth] = [await readImageNumber("y"), await readImageNumber("width")];
  await dragWithin(app.getByLabel("Photo position"), [0.5, 0.2], [0.5, 0.8]);
  await expect.poll(() => readImageNumber("y")).toBeCloseTo(0);
  await getButton(app, "Undo").click();
  await expect.poll(() => readImageNumber("y")).toBe(centeredY);
  await getButton(app, "Redo").click();
  await dragWithin(app.getByRole("slider", { name: "Zoom" }), [0.05, 0.5], [0.6, 0.5]);
  await expect.poll(() => readImageNumber("width")).toBeGreaterThan(2 * coverWidth);

  const previewDrawing = await readDrawing(getPreview(app));
  await saveDesign(app);
  const widget = await homeScreen.addWidget("Monthly revenue");
  await expect.poll(() => readDrawing(widget)).toEqual(previewDrawing);

  await openDesign(app, "Monthly revenue");
  await openTab(app, "Look");
  await getButton(app, "Remove photo").click();
  await expect(image).toHaveAttribute("href", /aurora/);
  await homeScreen.refresh();
  await expect(widget.locator("image")).toHaveAttribute("href", PHOTO_HREF);

  await saveDesign(app);
  await expect(widget.locator("image")).toHaveAttribute("href", /aurora/);
  await expect.poll(() => device.readStore("photos")).toEqual({});
});

test("a duplicate keeps its photo when the original is deleted, and a missing file falls back to the scene", async ({
  app,
  page,
  device,
}) => {
  await device.subscribe();
  await choosePhoto(page, await createRotatedPhoto("#ffffff"));
  await expect(getPreview(app).getByText("$24,860")).toHaveAttribute("fill", "#000000");
  await saveDesign(app);
  await chooseDesignAction(app, "Monthly revenue", "Duplicate");
  await deleteDesign(app, "Monthly revenue");

  const image = getTile(app, "Monthly revenue copy").locator("image");
  await page.reload();
  await expect(image).toHaveAttribute("href", PHOTO_HREF);

  const [fileName] = Object.keys(await device.readStore("photos"));
  await device.writeStore("photos", { [fileName]: null });
  await page.reload();
  await expect(image).toHaveAttribute("href", /aurora/);
});

test("denied permission keeps the scene and links to Settings", async ({ app, device }) => {
  await device.setState({ isPhotoAccessDenied: true });
  await getButton(app, "Use my photo").click();
  await expect(app.getByRole("alert")).toContainText("Inlay can't see your photos");
  await expect(getPreview(app).locator("image")).toHaveAttribute("href", /aurora/);

  await getButton(app, "Open Settings").click();
  await expect.poll(() => device.getState()).toMatchObject({ lastOpenedUrl: "app-settings:" });
});

test("a corrupt file changes nothing", async ({ app, page, device }) => {
  await choosePhoto(page, Buffer.from("not an image"));
  await expect(app.getByRole("alert")).toContainText("That photo couldn't be opened");
  await expect(getButton(app, "Undo")).toBeDisabled();
  expect(await device.readStore("photos")).toEqual({});
});
