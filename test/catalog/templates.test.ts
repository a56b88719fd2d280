import * as v from "valibot";

import { createStarterDesigns } from "../../src/catalog/starterDesigns";
import { createTemplateDesign, TEMPLATES } from "../../src/catalog/templates";
import { findBackground } from "../../src/core/appearance/backgrounds";
import { findContrastProblem } from "../../src/core/appearance/contrast";
import { renderDesign } from "../../src/core/design/renderDesign";
import { getWidgetDimensions } from "../../src/core/render/widgetDimensions";
import {
  BUILT_IN_LAYOUT_IDS,
  designSchema,
  STYLE_IDS,
  WIDGET_SIZES,
} from "../../src/core/schema/design";
import { getDaysUntil } from "../../src/core/slots/dates";
import { resolveSlots } from "../../src/core/slots/resolveSlots";

const NOW = new Date(2027, 2, 10, 9).getTime();
const SMALLEST_SCREEN = { width: 375, height: 667 };

const getDistinctValues = (field) => new Set(TEMPLATES.map((template) => template[field]));

test("at least 24 distinct templates cover every layout and style", () => {
  expect(TEMPLATES.length).toBeGreaterThanOrEqual(24);
  expect(getDistinctValues("id").size).toBe(TEMPLATES.length);
  expect(getDistinctValues("layoutId")).toEqual(new Set(BUILT_IN_LAYOUT_IDS));
  expect(getDistinctValues("styleId")).toEqual(new Set(STYLE_IDS));
});

describe.each(TEMPLATES)("$name", (template) => {
  test("is a valid, readable draft whose slots are all samples", () => {
    const design = createTemplateDesign(template, "medium", NOW);
    expect(v.parse(designSchema, design)).toEqual(design);
    expect(design).toMatchObject({ size: "medium", status: "draft", isStarter: false });
    expect(findBackground(design.backgroundId)?.id).toBe(template.backgroundId);
    expect(findContrastProblem(design)).toBeNull();
    const sampleKeys = design.slots.filter((slot) => slot.isSample).map((slot) => slot.key);
    expect(new Set(sampleKeys)).toEqual(new Set(Object.keys(template.slots)));
  });

  test.each(WIDGET_SIZES)("has no missing or truncated text at size %s", (size) => {
    const design = createTemplateDesign(template, size, NOW);
    const resolution = resolveSlots(design.slots, () => undefined, {});
    expect(resolution.slotIssues).toEqual({});
    const dimensions = getWidgetDimensions(size, SMALLEST_SCREEN);
    const { foreground } = renderDesign({ design, ...resolution }, { size, dimensions, now: NOW });
    const texts = foreground.filter(({ type }) => type === "text").map(({ text }) => text);
    expect(texts.length).toBeGreaterThan(1);
    expect(texts.filter((text) => /[…—]/.test(text))).toEqual([]);
  });
});

test.each([new Date(2027, 0, 1), new Date(2032, 1, 29, 12), new Date(2040, 11, 31, 23, 59)])(
  "on %s every countdown has started and ends within a year",
  (date) => {
    const now = date.getTime();
    const slots = TEMPLATES.flatMap(
      (template) => createTemplateDesign(template, "small", now).slots,
    );
    const getDayCounts = (slotKey) =>
      slots.filter(({ key }) => key === slotKey).map((slot) => getDaysUntil(slot.typedValue, now));
    expect(getDayCounts("date")).toContain(24);
    expect(Math.min(...getDayCounts("date"))).toBeGreaterThan(0);
    expect(Math.max(...getDayCounts("date"))).toBeLessThanOrEqual(366);
    expect(Math.max(...getDayCounts("startDate"))).toBeLessThanOrEqual(0);
  },
);

test("the two starters are valid saved designs whose ids do not depend on the time", () => {
  const starters = createStarterDesigns(NOW).map((design) => v.parse(designSchema, design));
  const expectedFields = { isStarter: true, status: "saved", savedAt: new Date(NOW).toISOString() };
  expect(starters).toMatchObject([expectedFields, expectedFields]);
  expect(createStarterDesigns(0).map(({ id }) => id)).toEqual(starters.map(({ id }) => id));
});
