import clamp from "lodash/clamp";
/** Sizes a table's columns, finds the visible ones and filters its rows. */
import escapeRegExp from "lodash/escapeRegExp";
import range from "lodash/range";

import type { ParsedTable } from "../../core/sources/parseSnapshot";

/** Widths come from the first and last rows only, so the cost is independent of the row count. */
const SAMPLE_ROW_COUNT = 20;
const CHARACTER_WIDTH_PT = 8;
const MIN_COLUMN_WIDTH_PT = 64;
const MAX_COLUMN_WIDTH_PT = 190;

export const CELL_PADDING_PT = 10;

export type TableColumn = { index: number; x: number; width: number };

type LayoutOptions = {
  /** Rows above it hold titles and notes, which must not widen a column. */
  headerRowIndex: number;
  /** Columns are stretched to fill at least this width. */
  minTotalWidth: number;
  fontScale: number;
};

export function layOutColumns(
  { rows, columnCount }: ParsedTable,
  { headerRowIndex, minTotalWidth, fontScale }: LayoutOptions,
): TableColumn[] {
  const startIndex = Math.max(0, headerRowIndex);
  const endIndex = startIndex + SAMPLE_ROW_COUNT;
  const sampleRows = [
    ...rows.slice(startIndex, endIndex),
    ...rows.slice(Math.max(endIndex, rows.length - SAMPLE_ROW_COUNT)),
  ];
  const widths = range(columnCount).map((index) => {
    const characterCount = Math.max(0, ...sampleRows.map((row) => row[index]?.length ?? 0));
    const width = characterCount * CHARACTER_WIDTH_PT + 2 * CELL_PADDING_PT;
    return clamp(width, MIN_COLUMN_WIDTH_PT, MAX_COLUMN_WIDTH_PT) * fontScale;
  });
  const stretchFactor = Math.max(1, minTotalWidth / widths.reduce((sum, width) => sum + width, 0));
  let x = 0;
  return widths.map((width, index) => {
    const column = { index, x, width: width * stretchFactor };
    x += column.width;
    return column;
  });
}

/** Returns the columns that intersect the range from `startX` to `endX`. */
export function findVisibleColumns(
  columns: TableColumn[],
  startX: number,
  endX: number,
): TableColumn[] {
  return columns.filter(({ x, width }) => x + width > startX && x < endX);
}

/** Returns a case-insensitive pattern for the literal `query`, or `null` for a blank one. */
export function createSearchPattern(query: string): RegExp | null {
  return query.trim() === "" ? null : new RegExp(escapeRegExp(query.trim()), "i");
}

export function findRowIndexes({ rows }: ParsedTable, searchPattern: RegExp | null): number[] {
  const rowIndexes = range(rows.length);
  if (!searchPattern) return rowIndexes;
  return rowIndexes.filter((index) => rows[index].some((cell) => searchPattern.test(cell)));
}
