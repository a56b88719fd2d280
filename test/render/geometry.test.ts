import fc from "fast-check";

import type { DisplayList } from "../../src/core/render/displayList";
import { getWidgetDimensions } from "../../src/core/render/widgetDimensions";
import { BUILT_IN_LAYOUT_IDS, STYLE_IDS, WIDGET_SIZES } from "../../src/core/schema/design";
import {
  createSampleDesign,
  getDrawnTexts,
  getPathBounds,
  getTextPrimitives,
  renderSample,
  resolveTypedContent,
  SAMPLE_VALUES,
  SCREEN_DIMENSIONS,
} from "../support/widgetSamples";

const VARIANTS = WIDGET_SIZES.flatMap((size) => STYLE_IDS.map((styleId) => ({ size, styleId })));

function expectValidGeometry(displayList: DisplayList) {
  // JSON writes a non-finite number as null.
  expect(JSON.stringify(displayList)).not.toMatch(/null|NaN|undefined|Infinity/);
  const outsidePaths = displayList.foreground
    .filter((primitive) => primitive.type === "path")
    .map(getPathBounds)
    .filter(
      ({ left, top, right, bottom }) =>
        !(
          left >= 0 &&
          top >= 0 &&
          right <= displayList.width &&
          bottom <= displayList.height &&
          left <= right
        ),
    );
  expect(outsidePaths).toEqual([]);
}

describe.each(BUILT_IN_LAYOUT_IDS)("%s", (layoutId) => {
  test("has finite geometry inside the widget for every size, style and sample", () => {
    for (const variant of VARIANTS) {
      for (const values of Object.values(SAMPLE_VALUES)) {
        const design = createSampleDesign({ layoutId, ...variant }, values);
        expectValidGeometry(
          renderSample(design, getWidgetDimensions(design.size, SCREEN_DIMENSIONS[0])),
        );
      }
    }
  });

  test("keeps ordinary text legible on every screen", () => {
    for (const variant of VARIANTS) {
      for (const screen of SCREEN_DIMENSIONS) {
        const design = createSampleDesign({ layoutId, ...variant }, SAMPLE_VALUES.ordinary);
        const texts = getTextPrimitives(
          renderSample(design, getWidgetDimensions(design.size, screen)),
        );
        const tinyTexts = texts
          .filter(({ fontSize }) => fontSize < 8)
          .map(({ text, fontSize }) => `${text} at ${fontSize}`);
        expect({ ...variant, ...screen, tinyTexts }).toEqual({
          ...variant,
          ...screen,
          tinyTexts: [],
        });
      }
    }
  });

  test("draws a title without visible characters as no title", () => {
    const design = createSampleDesign({ layoutId }, SAMPLE_VALUES.ordinary);
    for (const title of [" ", " \n ", "\u200b"]) {
      expect(renderSample({ ...design, title })).toEqual(renderSample({ ...design, title: "" }));
    }
  });

  test("reflows when the title is hidden, and VoiceOver still reads the title", () => {
    for (const variant of VARIANTS) {
      const design = createSampleDesign(
        { layoutId, ...variant },
        { ...SAMPLE_VALUES.ordinary, title: "MRR" },
      );
      const [shown, hidden] = [renderSample(design), renderSample({ ...design, hideTitle: true })];
      expect(getDrawnTexts(shown)).toContain("MRR");
      expect(getDrawnTexts(hidden)).not.toContain("MRR");
      expect(hidden.accessibilityLabel).toMatch(/^MRR, /);
      expect(shown.foreground).not.toEqual(expect.arrayContaining(hidden.foreground));
    }
  });
});

test("any finite numbers give finite geometry", () => {
  const number = fc.oneof(
    fc.integer({ min: -3, max: 3 }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...BUILT_IN_LAYOUT_IDS),
      fc.constantFrom(...VARIANTS),
      fc.record({ value: number, target: number, previousValue: number, values: fc.array(number) }),
      (layoutId, variant, { value, target, ...values }) => {
        const slotValues = { ...values, value: { typedValue: String(value), target } };
        expectValidGeometry(renderSample(createSampleDesign({ layoutId, ...variant }, slotValues)));
      },
    ),
    { seed: 18, numRuns: 1500 },
  );
});

test.each(STYLE_IDS)("the stale dot of %s lies in the margin and moves no content", (styleId) => {
  const design = createSampleDesign({ styleId }, SAMPLE_VALUES.long);
  const fresh = renderSample(design);
  const stale = renderSample(design, undefined, { ...resolveTypedContent(design), isStale: true });
  const dot = getPathBounds(stale.foreground.at(-1));
  expect(stale.foreground.slice(0, -1)).toEqual(fresh.foreground);
  expect(stale.accessibilityLabel).toBe(`${fresh.accessibilityLabel}, Data may be out of date`);
  expect(dot.bottom).toBeLessThan(18);
  expect(dot.left).toBeGreaterThan(stale.width - 18);
});

test("widget dimensions follow the nearest iPhone", () => {
  expect(getWidgetDimensions("small", { width: 375, height: 667 })).toEqual({
    width: 148,
    height: 148,
  });
  expect(getWidgetDimensions("medium", { width: 375, height: 812 })).toEqual({
    width: 329,
    height: 155,
  });
  expect(getWidgetDimensions("large", { width: 390, height: 700 })).toEqual({
    width: 338,
    height: 354,
  });
});
