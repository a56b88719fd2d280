/** The name and the slots of each built-in layout. Shared keys let values survive a layout change. */
import type { BuiltInLayoutId } from "../schema/design";
import type { SlotDefinition } from "../schema/slot";

const VALUE: SlotDefinition = { key: "value", kind: "number", label: "Value" };
const PROGRESS: SlotDefinition = { ...VALUE, kind: "progress" };
const CAPTION: SlotDefinition = { key: "caption", kind: "text", label: "Caption" };
const VALUES: SlotDefinition = { key: "values", kind: "series", label: "Values" };
const LABELS: SlotDefinition = { key: "labels", kind: "list", label: "Labels" };
const DATE: SlotDefinition = { key: "date", kind: "date", label: "Date" };

/** Returns `value`, `value2`, `value3` and so on for `index` 0, 1, 2. */
export function getIndexedKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${index + 1}`;
}

function repeatSlots(definitions: SlotDefinition[], count: number): SlotDefinition[] {
  return Array.from({ length: count }, (_, index) =>
    definitions.map(({ key, kind, label }) => ({
      key: getIndexedKey(key, index),
      kind,
      label: `${label} ${index + 1}`,
    })),
  ).flat();
}

export const LAYOUTS: Record<BuiltInLayoutId, { name: string; slots: SlotDefinition[] }> = {
  "key-number": { name: "Key number", slots: [VALUE, CAPTION] },
  "number-change": {
    name: "Number and change",
    slots: [VALUE, { key: "previousValue", kind: "number", label: "Previous value" }, CAPTION],
  },
  "two-numbers": { name: "Two numbers", slots: repeatSlots([VALUE, CAPTION], 2) },
  "number-grid": { name: "Number grid", slots: repeatSlots([VALUE, CAPTION], 4) },
  "number-sparkline": {
    name: "Number and trend",
    slots: [VALUE, { ...VALUES, label: "Trend" }, CAPTION],
  },
  "progress-ring": { name: "Progress ring", slots: [PROGRESS, CAPTION] },
  "progress-bar": { name: "Progress bar", slots: [PROGRESS, CAPTION] },
  gauge: { name: "Gauge", slots: [PROGRESS, CAPTION] },
  "triple-ring": { name: "Three rings", slots: repeatSlots([PROGRESS, CAPTION], 3) },
  "line-chart": { name: "Line chart", slots: [VALUES, LABELS] },
  "bar-chart": { name: "Bar chart", slots: [VALUES, LABELS] },
  "donut-chart": { name: "Donut chart", slots: [VALUES, LABELS] },
  "value-list": { name: "Value list", slots: [VALUES, LABELS] },
  heatmap: { name: "Heatmap", slots: [VALUES, CAPTION] },
  list: { name: "List", slots: [{ ...LABELS, label: "Items" }] },
  countdown: { name: "Countdown", slots: [DATE, CAPTION] },
  "countdown-progress": {
    name: "Countdown bar",
    slots: [DATE, { key: "startDate", kind: "date", label: "Start date" }, CAPTION],
  },
  message: { name: "Message", slots: [{ key: "text", kind: "text", label: "Text" }, CAPTION] },
};
