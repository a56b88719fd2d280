/** Checks the scene generator's contrast measurement, encoder and seeding. */
import sharp from "sharp";

import { rasterizeDrawing } from "../../scripts/scenes/drawing/svg";
import { encodeScene } from "../../scripts/scenes/encodeScene";
import { SCENES } from "../../scripts/scenes/scenes";
import { findUnreadablePixels } from "../../scripts/scenes/tonalRange";
import { BACKGROUNDS } from "../../src/core/appearance/backgrounds";

const WHITE_ON_DARK = { fg: "#ffffff", bg: "#000000", accent: "#ffffff" };
const BLACK_ON_LIGHT = { fg: "#000000", bg: "#ffffff", accent: "#000000" };
const FORMAT = { sizePx: 48, maxQuality: 80, targetBytes: 10_000 };

function createGrayPixels(levels) {
  return Uint8Array.from(levels.flatMap((level) => [level, level, level]));
}

function createStripedImage() {
  const stripes = ["#000", "#fff", "#f00", "#00f", "#ff0"].map(
    (color, index) => `<rect x="${index * 10}" width="10" height="48" fill="${color}"/>`,
  );
  return sharp(Buffer.from(`<svg width="48" height="48">${stripes.join("")}</svg>`))
    .png()
    .toBuffer();
}

describe("findUnreadablePixels", () => {
  it("requires 4.5:1 from fg at 0.8 opacity", () => {
    // Opaque white would pass on level 110, at 5.1:1.
    expect(findUnreadablePixels(createGrayPixels([0, 99, 100, 110, 255]), WHITE_ON_DARK)).toEqual([
      2, 3, 4,
    ]);
    expect(findUnreadablePixels(createGrayPixels([0, 129, 130, 255]), BLACK_ON_LIGHT)).toEqual([
      0, 1,
    ]);
  });

  it("requires 3:1 from accent", () => {
    const whitePixel = createGrayPixels([255]);
    expect(findUnreadablePixels(whitePixel, { ...BLACK_ON_LIGHT, accent: "#949494" })).toEqual([]);
    expect(findUnreadablePixels(whitePixel, { ...BLACK_ON_LIGHT, accent: "#959595" })).toEqual([0]);
  });
});

describe("encodeScene", () => {
  it.each([WHITE_ON_DARK, BLACK_ON_LIGHT])(
    "makes fg $fg readable on a full-range image",
    async (colors) => {
      const jpeg = await encodeScene(await createStripedImage(), colors, FORMAT);
      expect(findUnreadablePixels(await sharp(jpeg).raw().toBuffer(), colors)).toEqual([]);
    },
  );

  it("rejects an accent that no correction makes readable", async () => {
    const colors = { ...WHITE_ON_DARK, accent: "#333333" };
    await expect(encodeScene(await createStripedImage(), colors, FORMAT)).rejects.toThrow(
      "accent #333333",
    );
  });
});

describe("SCENES", () => {
  it("has one drawing per background", () => {
    expect(Object.keys(SCENES).sort()).toEqual(BACKGROUNDS.map(({ id }) => id).sort());
  });

  it("depends only on the seed", async () => {
    const [first, other, repeated] = await Promise.all(
      ["a", "b", "a"].map((seed) => rasterizeDrawing(seed, SCENES.bokeh, 100).raw().toBuffer()),
    );
    expect(repeated.equals(first)).toBe(true);
    expect(other.equals(first)).toBe(false);
  });
});
