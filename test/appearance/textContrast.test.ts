/** Rasterizes widgets without their text and measures each text against the pixels behind it. */
import { colord } from "colord";
import sharp from "sharp";

import { getBackdrop } from "../../src/core/appearance/backdrop";
import { getMinContrast } from "../../src/core/appearance/colorMath";
import { applyLookChange } from "../../src/core/appearance/lookChange";
import { PALETTES } from "../../src/core/appearance/palettes";
import { createDesign } from "../../src/core/design/createDesign";
import { renderSvg } from "../../src/core/render/renderSvg";
import { STYLE_IDS } from "../../src/core/schema/design";
import { FULL_TONAL_RANGE } from "../support/photos";
import {
  createSampleDesign,
  getTextPrimitives,
  renderSample,
  SAMPLE_VALUES,
} from "../support/widgetSamples";

jest.setTimeout(60_000);

/** 4.5, less the rounding of 8-bit compositing. */
const MIN_MEASURED_CONTRAST = 4.45;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };
const SET_PHOTO = {
  type: "photo",
  fileName: "photo.jpg",
  aspectRatio: 1,
  tonalRange: FULL_TONAL_RANGE,
};
const PALETTE_CHANGES = PALETTES.map(({ colors }) => ({ type: "palette", colors }));

function createPlainPhoto(background) {
  return sharp({ create: { width: 400, height: 400, channels: 3, background } });
}

/** The medium countdown has primary, secondary and accent text, both on and off a panel. */
async function expectReadableText(styleId, changes, image?) {
  const fields = { styleId, layoutId: "countdown", size: "medium" };
  const displayList = renderSample(
    changes.reduce(applyLookChange, createSampleDesign(fields, SAMPLE_VALUES.ordinary)),
  );
  const href =
    image && `data:image/png;base64,${(await image.png().toBuffer()).toString("base64")}`;
  const foreground = displayList.foreground.filter(({ type }) => type !== "text");
  const svg = renderSvg({ ...displayList, foreground }, () => href);
  const pixels = await sharp(Buffer.from(svg)).raw().toBuffer();

  const unreadableTexts = getTextPrimitives(displayList).filter((text) => {
    const backdrops = [0.1, 0.3, 0.5, 0.7, 0.9].map((fraction) => {
      const x = Math.floor(text.x + text.width * (fraction - ANCHOR_FRACTIONS[text.anchor]));
      const [r, g, b] = pixels.subarray(4 * (Math.floor(text.y - 4) * displayList.width + x));
      return colord({ r, g, b }).toHex();
    });
    return getMinContrast(text.color, backdrops, text.opacity) < MIN_MEASURED_CONTRAST;
  });
  expect({ changes, unreadableTexts }).toEqual({ changes, unreadableTexts: [] });
}

test.each(PALETTES)(
  "the text and accent of $name reach 4.5:1",
  ({ colors: { fg, bg, accent } }) => {
    expect(getMinContrast(bg, [fg, accent])).toBeGreaterThanOrEqual(4.5);
  },
);

test.each([
  [{ darkest: "#000000", lightest: "#405070" }, "#ffffff"],
  [{ darkest: "#a0b0c0", lightest: "#ffffff" }, "#000000"],
])("a photo with the range %j needs no scrim under %s text", (tonalRange, expectedColor) => {
  const design = applyLookChange(createDesign(), { ...SET_PHOTO, tonalRange });
  expect(design.colors.fg).toBe(expectedColor);
  expect(getBackdrop(design).scrim.opacity).toBe(0);
});

describe.each(STYLE_IDS)("all text of %s reaches 4.5:1", (styleId) => {
  test("in every palette", async () => {
    for (const change of PALETTE_CHANGES) await expectReadableText(styleId, [change]);
  });

  test.each(["white", "black"])(
    "on an all-%s photo, by default and in every palette",
    async (background) => {
      const photo = createPlainPhoto(background);
      await expectReadableText(styleId, [SET_PHOTO], photo);
      for (const change of PALETTE_CHANGES)
        await expectReadableText(styleId, [change, SET_PHOTO], photo);
    },
  );

  test.each([
    ["#000000", "#000000"],
    ["#ffffff", "#ffffff"],
    ["#101830", "#d08a3c"],
    ["#5a6a60", "#f0f0ff"],
    ["#777777", "#777777"],
  ])("on both ends of a photo that ranges from %s to %s", async (darkest, lightest) => {
    for (const background of [darkest, lightest]) {
      await expectReadableText(
        styleId,
        [{ ...SET_PHOTO, tonalRange: { darkest, lightest } }],
        createPlainPhoto(background),
      );
    }
  });

  test.each(["aurora", "dunes"])(
    "on the scene %s, by default and in a light and a dark palette",
    async (backgroundId) => {
      const scene = sharp(`assets/scenes/tiles/${backgroundId}.jpg`);
      for (const change of [{ type: "reset-colors" }, ...PALETTE_CHANGES.slice(0, 2)]) {
        await expectReadableText(styleId, [change, { type: "background", backgroundId }], scene);
      }
    },
  );
});
