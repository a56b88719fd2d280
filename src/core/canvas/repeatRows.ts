/** Selects the rows that a `repeat` draws, and pairs the lists and series inside it by source row. */
import type { WidgetContent } from "../design/widgetContent";
import type { ResolvedList, ResolvedSeries } from "../slots/resolvedSlot";
import { MAX_REPEAT_ROW_COUNT } from "./canvasSchema";

export type Row = {
  /** Starts at 1. */
  rowNumber: number;
  /** By slot key; `undefined` where a slot has no value in this row. */
  items: Map<string, string | number | undefined>;
};

/**
 * `rowGroup` starts with the repeated key. When that slot has no values there is one row, so that
 * its placeholders show as missing. `isFromEnd` is true when the rows are the source's last ones.
 */
export function listRows(
  { design, resolvedSlots }: WidgetContent,
  rowGroup: string[],
  maxRowCount = MAX_REPEAT_ROW_COUNT,
): { rows: Row[]; isFromEnd: boolean } {
  const columns = rowGroup.map((key) => ({
    key,
    ...(resolvedSlots[key] as ResolvedList | ResolvedSeries),
  }));
  // As in `resolveSlots`, the first series with values chooses the rows of its group.
  const leader = columns.find(({ kind, value }) => kind === "series" && value) ?? columns[0];
  const rowWindow = design.slots.find(({ key }) => key === leader.key)?.rowWindow;
  // Without a row window, a long series resolves to its last rows, and its first ones are not here.
  const isStartOmitted =
    leader.kind === "series" && leader.totalRowCount > leader.rowIndexes.length;
  const isFromEnd = rowWindow ? rowWindow === "last" : isStartOmitted;

  const { rowIndexes } = columns[0];
  const shownRowIndexes = isFromEnd
    ? rowIndexes.slice(-maxRowCount)
    : rowIndexes.slice(0, maxRowCount);
  const rows = (shownRowIndexes.length > 0 ? shownRowIndexes : [-1]).map((rowIndex, position) => ({
    rowNumber: position + 1,
    items: new Map(
      columns.map((column) => [column.key, column.value?.[column.rowIndexes.indexOf(rowIndex)]]),
    ),
  }));
  return { rows, isFromEnd };
}
