/** Selects the rows that a `repeat` draws, and pairs the lists and series inside it by row. */
import type { WidgetContent } from "../design/widgetContent";
import type { ResolvedList, ResolvedSeries } from "../slots/resolvedSlot";
import { MAX_REPEAT_ROW_COUNT } from "./canvasSchema";

export type Row = {
  /** Starts at 1. */
  rowNumber: number;
  /** By slot key; `undefined` where a slot has no value in this row. */
  items: Map<string, string | number | undefined>;
};

type Column = {
  key: string;
  isSeries: boolean;
  values: (string | number)[];
  rowIndexes: number[];
  /** `null` for typed values. */
  connectionId: string | null;
  isFromEnd: boolean;
};

function readColumn({ design, resolvedSlots }: WidgetContent, key: string): Column {
  const slot = design.slots.find((candidate) => candidate.key === key);
  const { kind, value, rowIndexes, totalRowCount } = resolvedSlots[key] as
    | ResolvedList
    | ResolvedSeries;
  const values = value ?? [];
  // Without a row window, a long series resolves to its last rows, so its first ones are not here.
  const isStartOmitted = kind === "series" && totalRowCount > values.length;
  return {
    key,
    isSeries: kind === "series",
    values,
    rowIndexes,
    connectionId: slot && slot.source !== "typed" ? slot.connectionId : null,
    isFromEnd: slot?.rowWindow ? slot.rowWindow === "last" : isStartOmitted,
  };
}

/**
 * `rowGroup` starts with the repeated key. Columns of one source pair by source row, and others by
 * position. A repeated slot without values gives one row, so that its placeholders show as missing.
 */
export function listRows(
  content: WidgetContent,
  rowGroup: string[],
  maxRowCount = MAX_REPEAT_ROW_COUNT,
): { rows: Row[]; isFromEnd: boolean } {
  const columns = rowGroup.map((key) => readColumn(content, key));
  const [repeated] = columns;
  const isPaired = (column: Column): boolean => column.connectionId === repeated.connectionId;
  const { isFromEnd } = columns.find((column) => column.isSeries && isPaired(column)) ?? repeated;
  const rowCount = Math.max(1, Math.min(repeated.values.length, maxRowCount));
  const getWindowStart = (column: Column, isWindowAtEnd: boolean): number =>
    isWindowAtEnd ? Math.max(0, column.values.length - rowCount) : 0;

  const rows = Array.from({ length: rowCount }, (_, position) => {
    const sourceRowIndex = repeated.rowIndexes[getWindowStart(repeated, isFromEnd) + position];
    const getItemIndex = (column: Column): number =>
      isPaired(column)
        ? column.rowIndexes.indexOf(sourceRowIndex)
        : getWindowStart(column, column.isFromEnd) + position;
    const items = new Map(
      columns.map((column) => [column.key, column.values[getItemIndex(column)]]),
    );
    return { rowNumber: position + 1, items };
  });
  return { rows, isFromEnd };
}
