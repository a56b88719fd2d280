/** Sample content for the slots of built-in layouts. */
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import range from "lodash/range";

import type { Design } from "../schema/design";
import { createSlot, type Slot } from "../schema/slot";
import { formatDate, formatIsoDate } from "../slots/dates";
import { resolveSlots } from "../slots/resolveSlots";

const SAMPLE_TEXTS: Record<string, string> = {
  value: "8200",
  value2: "1340",
  value3: "96",
  value4: "27",
  caption: "This month",
  caption2: "This week",
  caption3: "Today",
  caption4: "Last hour",
  text: "Small steps, every day.",
};
const SAMPLE_CATEGORIES = ["Home", "Food", "Travel", "Health", "Gifts"];
const SAMPLE_GROWTH_FACTOR = 1.12;

function roundSample(value: number): number {
  return Number(value.toPrecision(3));
}

function readTypedNumber(slot: Slot | undefined): number | null {
  const numberSlot = createSlot({ ...slot, key: "value", kind: "number" });
  const { value } = resolveSlots([numberSlot], () => undefined, {}).resolvedSlots.value;
  return typeof value === "number" ? value : null;
}

/** Returns a round target that `value` has mostly reached, or `null` unless `value` is positive. */
export function getSampleTarget(value: number): number | null {
  const step = 10 ** Math.floor(Math.log10(value)) / 2;
  const target = roundSample(Math.ceil((value * 1.2) / step) * step);
  return Number.isFinite(target) ? target : null;
}

/** Values and labels get as many rows as their counterpart already has. */
function getSampleText({ layoutId, slots }: Design, key: string, now: number): string {
  const hasCategories = ["donut-chart", "value-list", "list"].includes(layoutId);
  const pairedSlot = slots.find((slot) => slot.key === (key === "values" ? "labels" : "values"));
  const pairedRowCount = pairedSlot?.typedValue?.split("\n").length;
  const rowCount = layoutId === "heatmap" ? 35 : (pairedRowCount ?? (hasCategories ? 5 : 7));
  const joinRows = (getRow: (index: number) => string | number): string =>
    range(rowCount).map(getRow).join("\n");
  switch (key) {
    case "date":
      return formatIsoDate(addDays(now, 24).getTime());
    case "startDate":
      return formatIsoDate(addDays(now, -36).getTime());
    case "previousValue": {
      const value = readTypedNumber(slots.find((slot) => slot.key === "value"));
      return String(roundSample((value ?? Number(SAMPLE_TEXTS.value)) / SAMPLE_GROWTH_FACTOR));
    }
    case "values":
      return joinRows((index) => 420 + 40 * index + 75 * ((index + 1) % 2));
    case "labels":
      return joinRows((index) =>
        hasCategories
          ? (SAMPLE_CATEGORIES[index] ?? `Item ${index + 1}`)
          : formatDate(addMonths(now, index + 1 - rowCount).getTime(), "mmm"),
      );
    default:
      return SAMPLE_TEXTS[key];
  }
}

/** Fills a slot that `design` lacks, and gives a sample that became a progress slot a target. */
export function addSampleContent(design: Design, slot: Slot, now: number): Slot {
  const sample = design.slots.some(({ key }) => key === slot.key)
    ? slot
    : { ...slot, typedValue: getSampleText(design, slot.key, now), isSample: true };
  if (!sample.isSample || sample.kind !== "progress" || sample.target !== null) return sample;
  // A percentage is measured against 100% without a target.
  if (sample.typedValue?.includes("%")) return sample;
  return { ...sample, target: getSampleTarget(readTypedNumber(sample) ?? 0) };
}
