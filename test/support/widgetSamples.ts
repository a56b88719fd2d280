/** Typed content for every built-in layout, from empty to extreme, and a function that renders it. */
import { createDesign } from "../../src/core/design/createDesign";
import { renderDesign } from "../../src/core/design/renderDesign";
import { getVisibleSlots } from "../../src/core/design/slotDefinitions";
import type { DisplayList, PathPrimitive } from "../../src/core/render/displayList";
import { mapCoordinates } from "../../src/core/render/paths";
import { getWidgetDimensions } from "../../src/core/render/widgetDimensions";
import type { Design } from "../../src/core/schema/design";
import { createSlot, type Slot } from "../../src/core/schema/slot";
import { resolveSlots } from "../../src/core/slots/resolveSlots";

export const SAMPLE_TIME = new Date(2027, 5, 10, 9, 41).getTime();

/** The screens with the smallest, a typical and the largest widgets. */
export const SCREEN_DIMENSIONS = [
  { width: 320, height: 568 },
  { width: 393, height: 852 },
  { width: 440, height: 956 },
];

/** `title` and slot values by key; an array is a list or a series. */
type SampleValues = Record<string, string | number | (string | number)[] | Partial<Slot>>;

const LONG_TEXT =
  "Wholesale quarterly revenue, by region and (very) long product category. ".repeat(9);

function createExtremeValues(text: string, number: string): SampleValues {
  const progress = { typedValue: number, target: 987654321 };
  return {
    ...Object.fromEntries(
      ["title", "text", "caption", "caption2", "caption3", "caption4"].map((key) => [key, text]),
    ),
    ...Object.fromEntries(["value", "value2", "value3", "value4"].map((key) => [key, progress])),
    previousValue: -0.000123,
    values: Array.from({ length: 60 }, (_, index) => ((index * 37) % 23) * 123456789.12 - 4e8),
    labels: Array.from({ length: 60 }, () => text),
    date: "2999-12-31",
    startDate: "1970-09-28",
  };
}

export const SAMPLE_VALUES = {
  empty: {},
  ordinary: {
    title: "Monthly revenue",
    value: { typedValue: "$48,250", target: 60000 },
    value2: { typedValue: "1284", target: 2000 },
    value3: { typedValue: "37", target: 90 },
    value4: "4.2%",
    previousValue: "$42,900",
    caption: "Recurring",
    caption2: "Signups",
    caption3: "Upgrades",
    caption4: "Churn",
    values: ["$3,120", "$4,480", "$3,890", "$5,210", "$4,760", "$6,340", "$7,020"],
    labels: ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"],
    date: "2027-07-22",
    startDate: "2027-04-12",
    text: "Make it simple, but significant.",
  },
  short: {
    title: "Up",
    value: { typedValue: "7", target: 5 },
    value2: 0,
    previousValue: 9,
    caption: "Qty",
    values: [3],
    labels: ["Jy"],
    date: "2027-06-10",
    startDate: "2027-06-01",
    text: "Hi",
  },
  long: createExtremeValues(LONG_TEXT, "$123,456,789,012.34"),
  unbroken: createExtremeValues("W".repeat(300), "-8,888,888,888 km"),
  accented: createExtremeValues("Ångström Ёжик Щедрый Việt Ωμέγα Œuvre ".repeat(20), "₹12,34,567"),
  ideographic: createExtremeValues(
    "月間の売上高👨‍👩‍👧‍👦と🇯🇵利用者数、한국어❤️".repeat(30),
    "¥98,765,432",
  ),
  rightToLeft: createExtremeValues("الإيرادات الشهرية הכנסות חודשיות ".repeat(30), "₪1,234,567"),
} satisfies Record<string, SampleValues>;

export function createSampleDesign(fields: Partial<Design>, { title, ...values }: SampleValues) {
  const slots = Object.entries(values).map(([key, value]) => {
    const isSlotFields = typeof value === "object" && !Array.isArray(value);
    const slotFields = isSlotFields ? value : { typedValue: [value].flat().join("\n") };
    return createSlot({ key, kind: "text", ...slotFields });
  });
  return createDesign({ title: typeof title === "string" ? title : "", slots, ...fields });
}

export function resolveTypedContent(design: Design) {
  return { design, ...resolveSlots(getVisibleSlots(design), () => undefined, {}) };
}

export function renderSample(
  design: Design,
  dimensions = getWidgetDimensions(design.size),
  content = resolveTypedContent(design),
) {
  return renderDesign(content, { size: design.size, dimensions, now: SAMPLE_TIME });
}

export function getTextPrimitives({ foreground }: DisplayList) {
  return foreground.filter((primitive) => primitive.type === "text");
}

export function getDrawnTexts(displayList: DisplayList) {
  return getTextPrimitives(displayList).map(({ text }) => text);
}

/** Includes control points and excludes the stroke width. */
export function getPathBounds({ commands }: PathPrimitive) {
  const [xValues, yValues]: number[][] = [[], []];
  mapCoordinates(
    commands,
    (x) => xValues.push(x),
    (y) => yValues.push(y),
  );
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}
