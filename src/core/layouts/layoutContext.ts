/** The input of a layout, and typed access to its resolved slots. */
import type { Theme } from "../appearance/theme";
import type { WidgetContent } from "../design/widgetContent";
import type { Dimensions } from "../render/displayList";
import { sanitizeText } from "../render/graphemes";
import type { Design, WidgetSize } from "../schema/design";
import {
  allowDecimals,
  DEFAULT_NUMBER_FORMAT,
  formatCompactNumber,
  formatNumber,
  MISSING_VALUE_TEXT,
} from "../slots/formatNumber";
import type {
  NumberFormat,
  NumberText,
  ResolvedNumber,
  ResolvedSeries,
} from "../slots/resolvedSlot";

/** The dimensions are those of the area inside the margins and below the title. */
export type LayoutContext = WidgetContent &
  Dimensions & { theme: Theme; size: WidgetSize; now: number };

export type { NumberText };
export type NumberValue = NumberText & Pick<ResolvedNumber, "value" | "numberFormat">;

export type Series = Omit<ResolvedSeries, "kind" | "value" | "rowIndexes"> & { values: number[] };

export function hasVisibleTitle({
  title,
  hideTitle,
}: Pick<Design, "title" | "hideTitle">): boolean {
  return !hideTitle && sanitizeText(title) !== "";
}

export function selectBySize<T>({ size }: LayoutContext, small: T, medium: T, large: T): T {
  return { small, medium, large }[size];
}

/** For a value that has no compact form and still must not be truncated. */
export function createFixedText(text: string): NumberText {
  return { text, compactText: text };
}

export function createNumberText(value: number | null, numberFormat: NumberFormat): NumberText {
  if (value === null) return createFixedText(MISSING_VALUE_TEXT);
  return {
    text: formatNumber(value, numberFormat),
    compactText: formatCompactNumber(value, numberFormat),
  };
}

/** A format that was inferred from one operand, and so has a `unit`, lacks the other's decimals. */
export function createDifferenceText(value: number | null, numberFormat: NumberFormat): NumberText {
  const needsDecimals = value !== null && numberFormat.unit !== undefined;
  return createNumberText(value, needsDecimals ? allowDecimals(value, numberFormat) : numberFormat);
}

export function readNumber({ resolvedSlots }: LayoutContext, key: string): NumberValue {
  const slot = resolvedSlots[key];
  const { value, text, numberFormat } =
    slot?.kind === "number" || slot?.kind === "progress"
      ? slot
      : { value: null, text: MISSING_VALUE_TEXT, numberFormat: DEFAULT_NUMBER_FORMAT };
  const compactText = value === null ? text : formatCompactNumber(value, numberFormat);
  return { value, text, compactText, numberFormat };
}

export function readText({ resolvedSlots }: LayoutContext, key: string): string {
  const slot = resolvedSlots[key];
  return slot?.kind === "text" ? slot.text : "";
}

export function readListedSeries({ resolvedSlots: { values: slot } }: LayoutContext): Series {
  if (slot?.kind === "series") return { values: slot.value ?? [], ...slot };
  return {
    values: [],
    totalRowCount: 0,
    omittedPositiveSum: 0,
    numberFormat: DEFAULT_NUMBER_FORMAT,
  };
}

/** Returns no values when their units conflict, because a chart would misstate them. */
export function readSeries(context: LayoutContext): Series {
  const series = readListedSeries(context);
  return series.hasUnitConflict ? { ...series, values: [] } : series;
}

export function readLabels({ resolvedSlots: { labels: slot } }: LayoutContext): string[] {
  return (slot?.kind === "list" && slot.value) || [];
}
