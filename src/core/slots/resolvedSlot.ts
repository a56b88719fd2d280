/** The values that slots resolve to. They are plain JSON, so last good values can be stored. */

/** How a slot writes numbers, so that a layout can write a derived number (a change, a total) alike. */
export type NumberFormat = {
  /** A numfmt pattern, `compact`, or `null` for the default format. */
  pattern: string | null;
  /** Equal for two spellings of one unit; two values with different units are not comparable. */
  unit?: string;
  /** A currency or unit around the digits, with its spacing. */
  prefix?: string;
  suffix?: string;
  /** They replace the point and the commas that `pattern` produces. */
  decimalSeparator?: string;
  groupSeparator?: string;
  /** Groups as in `12,34,567`. */
  hasIndianGrouping?: boolean;
  /** Writes a negative number as `(1,200)`. */
  hasParentheses?: boolean;
};

export type NumberText = { text: string; compactText: string };

type ResolvedText = {
  kind: "text";
  value: string | null;
  /** Empty for an empty typed slot; the missing-value dash for an empty bound slot. */
  text: string;
};

export type ResolvedNumber = {
  kind: "number";
  value: number | null;
  text: string;
  numberFormat: NumberFormat;
};

export type ResolvedProgress = Omit<ResolvedNumber, "kind"> & {
  kind: "progress";
  target: number | null;
  targetText: string;
  /** `value / target` clamped to 0..1; `null` without a value or a nonzero target. */
  ratio: number | null;
  /** The unclamped percentage, such as `130%`; an en dash without a target. */
  percentText: string;
};

export type ResolvedDate = {
  kind: "date";
  /** A local `YYYY-MM-DD`. */
  value: string | null;
  text: string;
};

export type ResolvedList = {
  kind: "list";
  value: string[] | null;
  /** The source row of each item of `value`; paired slots share these indexes. */
  rowIndexes: number[];
  /** Number of rows before the row window was applied. */
  totalRowCount: number;
};

export type ResolvedSeries = {
  kind: "series";
  value: number[] | null;
  rowIndexes: number[];
  totalRowCount: number;
  /** Sum of the positive values outside the row window, for true shares; `null` if one is unreadable. */
  omittedPositiveSum: number | null;
  numberFormat: NumberFormat;
  /** The text of each value, when `numberFormat` cannot write them all as their source does. */
  itemTexts?: NumberText[];
  /** Such values can be listed, but not charted. */
  hasUnitConflict?: boolean;
};

export type ResolvedSlot =
  | ResolvedText
  | ResolvedNumber
  | ResolvedProgress
  | ResolvedDate
  | ResolvedList
  | ResolvedSeries;

/** Indexed by slot key. */
export type ResolvedSlots = Record<string, ResolvedSlot>;
