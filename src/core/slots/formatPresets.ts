/** The aggregates, formats and scales that the Editor offers, in the user's words. */
import type { Aggregate, SlotKind } from "../schema/slot";
import { COMPACT_PATTERN } from "./formatNumber";

type FormatPreset = { label: string; format: string | null };

export const NUMBER_FORMAT_PRESETS: FormatPreset[] = [
  { label: "Automatic", format: null },
  { label: "Whole number", format: "#,##0" },
  { label: "One decimal", format: "#,##0.0" },
  { label: "Two decimals", format: "#,##0.00" },
  { label: "Compact", format: COMPACT_PATTERN },
  { label: "No separators", format: "0" },
  { label: "Percent", format: "0%" },
  { label: "Percent, one decimal", format: "0.0%" },
  { label: "Add a % sign", format: '0.#"%"' },
  { label: "Dollars", format: "$#,##0" },
  { label: "Dollars and cents", format: "$#,##0.00" },
  { label: "Euros", format: "€#,##0.00" },
  { label: "Pounds", format: "£#,##0.00" },
  { label: "Degrees", format: '0"°"' },
  { label: "Kilometers", format: '#,##0.0" km"' },
  { label: "Miles", format: '#,##0.0" mi"' },
];

export const DATE_FORMAT_PRESETS: FormatPreset[] = [
  { label: "Automatic", format: null },
  { label: "Month and day", format: "mmm d" },
  { label: "Day and month", format: "d mmm" },
  { label: "Weekday", format: "ddd" },
  { label: "Month", format: "mmm" },
  { label: "Month and year", format: "mmm yyyy" },
  { label: "Full date", format: "dddd, mmmm d, yyyy" },
  { label: "Time", format: "h:mm AM/PM" },
  { label: "24-hour time", format: "hh:mm" },
];

export const SCALE_PRESETS: { label: string; scaleFactor: number | null }[] = [
  { label: "As it is", scaleFactor: null },
  { label: "Cents to whole units (÷ 100)", scaleFactor: 0.01 },
  { label: "Meters to kilometers (÷ 1,000)", scaleFactor: 0.001 },
  { label: "In millions (÷ 1,000,000)", scaleFactor: 0.000001 },
  { label: "Minutes to hours (÷ 60)", scaleFactor: 1 / 60 },
  { label: "Times 100", scaleFactor: 100 },
];

/** In the order in which they are offered. */
export const AGGREGATE_LABELS: Record<Aggregate, string> = {
  last: "Latest",
  sum: "Total",
  average: "Average",
  max: "Highest",
  min: "Lowest",
  count: "Count",
  previous: "Previous",
  first: "First",
};

export function getAggregates(kind: SlotKind): Aggregate[] {
  if (kind === "list" || kind === "series") return [];
  if (kind === "date") return ["last", "max", "min", "previous", "first"];
  return Object.keys(AGGREGATE_LABELS) as Aggregate[];
}
