/** Selects the rows that a `repeat` draws, and pairs the lists and series inside it by source row. */
import type { WidgetContent } from "../design/widgetContent";
import { memoizeResult } from "../slots/memoize";
import type { ResolvedList, ResolvedSeries } from "../slots/resolvedSlot";
import { isDrawnFromEnd } from "../slots/rowWindow";
import { MAX_REPEAT_ROW_COUNT } from "./canvasConstants";
import type { CanvasDocument } from "./canvasSchema";
import { listNodes } from "./listNodes";

const MAX_REPEATED_NODE_COUNT = 600;

export type Row = {
  /** Starts at 1. */
  rowNumber: number;
  /** The source row, as in the `rowIndexes` of a slot. */
  rowIndex: number;
  /** By slot key; `undefined` where a slot has no value in this row. */
  items: Map<string, string | number | undefined>;
};

/** Returns the largest row count at which all repeats of `document` stay within their node limit. */
export function getRowLimit(document: CanvasDocument): number {
  return memoizeResult(document, "rowLimit", () => {
    const maxRowCounts = listNodes(document).flatMap(({ repeatedNode }) =>
      repeatedNode ? Number(repeatedNode.maxRowCount ?? MAX_REPEAT_ROW_COUNT) : [],
    );
    const countNodes = (limit: number): number =>
      maxRowCounts.reduce((sum, count) => sum + Math.min(count, limit), 0);
    let rowLimit = MAX_REPEAT_ROW_COUNT;
    while (countNodes(rowLimit) > MAX_REPEATED_NODE_COUNT) rowLimit--;
    return rowLimit;
  });
}

/**
 * `rowGroup` starts with the repeated key. When its slots have no values there is one row, so that
 * the placeholders show as missing. `isFromEnd` is true when the rows are the source's last ones.
 */
export function listRows(
  content: WidgetContent,
  rowGroup: string[],
  maxRowCount: number,
): { rows: Row[]; isFromEnd: boolean } {
  const columns = rowGroup.map((key) => ({
    key,
    ...(content.resolvedSlots[key] as ResolvedList | ResolvedSeries),
  }));
  // As in `resolveSlots`, the first series with values chooses the rows of its group.
  const leader = columns.find(({ kind, value }) => kind === "series" && value) ?? columns[0];
  const isFromEnd = isDrawnFromEnd(content, leader.key);

  const { rowIndexes } = leader;
  const shownRowIndexes = isFromEnd
    ? rowIndexes.slice(-maxRowCount)
    : rowIndexes.slice(0, maxRowCount);
  const rows = (shownRowIndexes.length > 0 ? shownRowIndexes : [-1]).map((rowIndex, position) => ({
    rowNumber: position + 1,
    rowIndex,
    items: new Map(
      columns.map((column) => [column.key, column.value?.[column.rowIndexes.indexOf(rowIndex)]]),
    ),
  }));
  return { rows, isFromEnd };
}
