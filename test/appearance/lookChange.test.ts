import fc from "fast-check";
import omit from "lodash/omit";
import * as v from "valibot";

import { BACKGROUNDS, findBackground } from "../../src/core/appearance/backgrounds";
import { findContrastProblem } from "../../src/core/appearance/contrast";
import { FONT_IDS } from "../../src/core/appearance/fonts";
import { applyLookChange } from "../../src/core/appearance/lookChange";
import { PALETTES } from "../../src/core/appearance/palettes";
import { STYLES } from "../../src/core/appearance/styles";
import { designSchema, STYLE_IDS } from "../../src/core/schema/design";
import { FULL_TONAL_RANGE } from "../support/photos";
import { createSampleDesign } from "../support/widgetSamples";

const LOOK_FIELDS = [
  "styleId",
  "backgroundId",
  "photoUri",
  "photoPlacement",
  "fontId",
  "colors",
  "lookOverrides",
  "hideTitle",
];
const SET_PHOTO = {
  type: "photo",
  fileName: "photo.jpg",
  aspectRatio: 1.5,
  tonalRange: FULL_TONAL_RANGE,
};

function createChange(type, fields = {}) {
  return fc.record({ type: fc.constant(type), ...fields });
}

const hexColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);
const looseNumber = fc.integer({ min: -100, max: 500 }).map((value) => value / 100);
const presetChange = fc.oneof(
  createChange("style", { styleId: fc.constantFrom(...STYLE_IDS) }),
  createChange("background", {
    backgroundId: fc.constantFrom(null, ...BACKGROUNDS.map(({ id }) => id)),
  }),
  createChange("font", { fontId: fc.constantFrom(...FONT_IDS) }),
  createChange("palette", { colors: fc.constantFrom(...PALETTES.map(({ colors }) => colors)) }),
  createChange("hide-title", { hideTitle: fc.boolean() }),
  createChange("reset-colors"),
  createChange("remove-photo"),
  fc.constant(SET_PHOTO),
);
const anyChange = fc.oneof(
  presetChange,
  createChange("color", { role: fc.constantFrom("fg", "bg", "accent"), color: hexColor }),
  createChange("photo-placement", {
    placement: fc.record({ focusX: looseNumber, zoom: looseNumber, dim: looseNumber }),
  }),
  createChange("fix-contrast"),
);

function applyChanges(...changes) {
  const value = { source: "cell", connectionId: "sheet", selector: "B2" };
  return changes.reduce(
    applyLookChange,
    createSampleDesign({}, { title: "Users", value, caption: "Today" }),
  );
}

test("no sequence of look changes alters content or makes the design invalid", () => {
  fc.assert(
    fc.property(fc.array(anyChange), (changes) => {
      const design = v.parse(designSchema, applyChanges(...changes));
      expect(omit(design, LOOK_FIELDS)).toEqual(omit(applyChanges(), LOOK_FIELDS));
    }),
    { seed: 8, numRuns: 300 },
  );
});

test("no sequence of styles, scenes, photos and palettes is hard to read", () => {
  fc.assert(
    fc.property(
      fc.array(presetChange),
      (changes) => findContrastProblem(applyChanges(...changes)) === null,
    ),
    { seed: 8, numRuns: 500 },
  );
});

test("default text and accent adapt to any background color", () => {
  const nonPaletteChanges = fc.array(presetChange.filter(({ type }) => type !== "palette"));
  fc.assert(
    fc.property(nonPaletteChanges, hexColor, (changes, color) => {
      expect(
        findContrastProblem(applyChanges(...changes, { type: "color", role: "bg", color })),
      ).toBeNull();
    }),
    { seed: 8, numRuns: 500 },
  );
});

test("one fix resolves any contrast problem", () => {
  fc.assert(
    fc.property(fc.array(anyChange), (changes) => {
      expect(findContrastProblem(applyChanges(...changes, { type: "fix-contrast" }))).toBeNull();
    }),
    { seed: 8, numRuns: 1000 },
  );
});

test("an unreadable choice is kept and reported", () => {
  const design = applyChanges({ type: "color", role: "fg", color: "#eeeeee" });
  expect(design.colors).toEqual({ ...STYLES.minimal.colors, fg: "#eeeeee" });
  expect(findContrastProblem(design).message).toBe("The text is hard to read on this background.");
});

test("a style change replaces defaults and keeps the user's typeface and color", () => {
  const terminal = { type: "style", styleId: "terminal" };
  expect(applyChanges(terminal)).toMatchObject({
    fontId: "geist-mono",
    colors: STYLES.terminal.colors,
  });
  const design = applyChanges(
    { type: "font", fontId: "lora" },
    { type: "color", role: "accent", color: "#ff00aa" },
    terminal,
  );
  expect(design).toMatchObject({
    fontId: "lora",
    colors: { ...STYLES.terminal.colors, accent: "#ff00aa" },
  });
  expect(applyLookChange(design, { type: "reset-colors" })).toMatchObject({
    fontId: "lora",
    colors: STYLES.terminal.colors,
  });
});

test("a style change keeps the background that the user's text color needs", () => {
  const design = applyChanges(
    { type: "color", role: "fg", color: "#102040" },
    { type: "style", styleId: "terminal" },
  );
  expect(design.colors.fg).toBe("#102040");
  expect(findContrastProblem(design)).toBeNull();
});

test("removing a photo restores the scene and its colors", () => {
  const design = applyChanges({ type: "background", backgroundId: "dunes" }, SET_PHOTO, {
    type: "remove-photo",
  });
  expect(design).toMatchObject({
    backgroundId: "dunes",
    photoUri: null,
    colors: findBackground("dunes").colors,
  });
});

test("the fix for an undimmed photo restores the scrim and keeps the colors", () => {
  const design = applyChanges(SET_PHOTO, { type: "photo-placement", placement: { dim: 0.1 } });
  expect(findContrastProblem(design).message).toContain("photo");
  expect(applyLookChange(design, { type: "fix-contrast" })).toEqual(applyChanges(SET_PHOTO));
});
