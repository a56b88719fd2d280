/** The shape of a bundled template, and the sample values that several templates share. */
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { subMonths } from "date-fns/subMonths";
import rangeRight from "lodash/rangeRight";

import type { PALETTE_COLORS } from "../../core/appearance/palettes";
import type { BuiltInLayoutId, StyleId, WidgetSize } from "../../core/schema/design";

/** A function gives a value that is relative to the current time. */
export type SampleValue =
  | string
  | number
  | string[]
  | number[]
  | ((now: number) => Date | string[]);

export type SampleSlot = { value: SampleValue; format?: string; target?: number };

export type Template = {
  id: string;
  name: string;
  /** The widget's title, where it differs from `name`. */
  title?: string;
  category: string;
  /** The size that suits the template best; the gallery lists it earlier at that size. */
  size: WidgetSize;
  layoutId: BuiltInLayoutId;
  styleId: StyleId;
  backgroundId?: string;
  palette?: keyof typeof PALETTE_COLORS;
  /** Indexed by slot key. */
  slots: Record<string, SampleValue | SampleSlot>;
};

export type TemplateDefinition = Omit<Template, "id" | "category">;

export const DOLLAR_FORMAT = "$#,##0";
export const WEEKDAY_LABELS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

export function createRelativeDate(dayOffset: number): SampleValue {
  return (now) => addDays(now, dayOffset);
}

/** The labels end with the current month. */
export function createMonthLabels(monthCount: number): SampleValue {
  return (now) => rangeRight(monthCount).map((offset) => format(subMonths(now, offset), "MMM"));
}
