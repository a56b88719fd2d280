/** Checks the background catalog, and measures contrast on the committed images. */
import { readdirSync, statSync } from "node:fs";
import path from "node:path";

import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import sharp from "sharp";

import { findUnreadablePixels } from "../../scripts/scenes/tonalRange";
import {
  BACKGROUND_CATEGORIES,
  BACKGROUNDS,
  findBackground,
  SCENE_ASPECT_RATIO,
} from "../../src/core/appearance/backgrounds";

extend([a11yPlugin]);

const SCENE_DIRECTORY = path.join(__dirname, "../../assets/scenes");
const IMAGES = BACKGROUNDS.flatMap(({ asset, colors }) => [
  { file: asset, expectedWidth: 1100, colors },
  { file: path.join("tiles", asset), expectedWidth: 440, colors },
]);

describe("background catalog", () => {
  it("has 49 backgrounds with distinct ids and names", () => {
    expect(BACKGROUNDS).toHaveLength(49);
    expect(new Set(BACKGROUNDS.map(({ id }) => id)).size).toBe(49);
    expect(new Set(BACKGROUNDS.map(({ name }) => name)).size).toBe(49);
  });

  it.each(BACKGROUND_CATEGORIES)("has at least 11 in the %s category", (category) => {
    expect(
      BACKGROUNDS.filter((background) => background.category === category).length,
    ).toBeGreaterThanOrEqual(11);
  });

  it("finds a background only by its id", () => {
    expect(findBackground("dunes")?.name).toBe("Dunes");
    expect(findBackground("constructor")).toBeUndefined();
    expect(findBackground(null)).toBeUndefined();
  });

  it.each(BACKGROUNDS)(
    "$id has a tone mood and text colors that suit its bg",
    ({ moods, colors }) => {
      const bg = colord(colors.bg);
      expect(moods).toContain(bg.isDark() ? "dark" : "light");
      expect(bg.contrast(colors.fg)).toBeGreaterThanOrEqual(4.5);
      expect(bg.contrast(colors.accent)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

describe("scene images", () => {
  it("are exactly the catalog's files, and total at most 6 MB", () => {
    const files = readdirSync(SCENE_DIRECTORY, { recursive: true }).filter((file) =>
      file.endsWith(".jpg"),
    );
    const byteCount = files.reduce(
      (total, file) => total + statSync(path.join(SCENE_DIRECTORY, file)).size,
      0,
    );
    expect(files.sort()).toEqual(IMAGES.map(({ file }) => file).sort());
    expect(byteCount).toBeLessThanOrEqual(6_000_000);
  });

  it("are baseline JPEGs, which the widget extension decodes with less memory", async () => {
    for (const { file } of IMAGES) {
      const { isProgressive } = await sharp(path.join(SCENE_DIRECTORY, file)).metadata();
      expect({ file, isProgressive }).toEqual({ file, isProgressive: false });
    }
  });

  it.each(IMAGES)(
    "$file keeps its default colors readable on every pixel",
    async ({ file, expectedWidth, colors }) => {
      const { data, info } = await sharp(path.join(SCENE_DIRECTORY, file))
        .raw()
        .toBuffer({ resolveWithObject: true });
      expect(info).toMatchObject({
        width: expectedWidth,
        height: expectedWidth / SCENE_ASPECT_RATIO,
        channels: 3,
      });
      expect(findUnreadablePixels(data, colors).length).toBe(0);
    },
  );
});
