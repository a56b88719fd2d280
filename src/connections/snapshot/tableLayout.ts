/** Sizes a table's columns, finds the visible ones and filters its rows. */
import clamp from "lodash/clamp";
import escapeRegExp from "lodash/escapeRegExp";
import maxBy from "lodash/maxBy";
import range from "lodash/range";
import sum from "lodash/sum";
import sumBy from "lodash/sumBy";

import { getFontFace } from "../../core/appearance/fonts";
import { measureGraphemes } from "../../core/render/graphemes";
import { formatColumnName } from "../../core/slots/a1Notation";
import { findColumnIndex, getRow, type ParsedTable } from "../../core/sources/parsedTable";
import { TYPE_STYLES } from "../../styles/tokens";

/** Widths come from the first and last rows only, so the cost is independent of the row count. */
const SAMPLE_ROW_COUNT = 20;
/** Text beyond this length would exceed `MAX_COLUMN_WIDTH_PT` anyway. */
const MAX_MEASURED_LENGTH = 40;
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

function measureText(text: string): number {
  const graphemes = measureGraphemes(
    text.slice(0, MAX_MEASURED_LENGTH),
    getFontFace("geist", "medium"),
    0,
  );
  return sumBy(graphemes, "width") * TYPE_STYLES.label.fontSize;
}

export function layOutColumns(
  table: ParsedTable,
  { headerRowIndex, minTotalWidth, fontScale }: LayoutOptions,
): TableColumn[] {
  const startIndex = Math.max(0, headerRowIndex);
  const endIndex = startIndex + SAMPLE_ROW_COUNT;
  const sampleRows = [
    ...range(startIndex, endIndex),
    ...range(Math.max(endIndex, table.rowCount - SAMPLE_ROW_COUNT), table.rowCount, 1),
  ].map((rowIndex) => getRow(table, rowIndex));
  const widths = range(table.columnCount).map((index) => {
    const longestText = maxBy(sampleRows, (row) => row[index]?.length)?.[index] ?? "";
    // The fixed header shows the column's letter and name side by side.
    const headerText = `${formatColumnName(index)} ${table.getCell(headerRowIndex, index)}`;
    const width = Math.max(measureText(longestText), measureText(headerText)) + 2 * CELL_PADDING_PT;
    return clamp(width, MIN_COLUMN_WIDTH_PT, MAX_COLUMN_WIDTH_PT) * fontScale;
  });
  const stretchFactor = Math.max(1, minTotalWidth / sum(widths));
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

export function findRowIndexes(table: ParsedTable, searchPattern: RegExp | null): number[] {
  const rowIndexes = range(table.rowCount);
  if (!searchPattern) return rowIndexes;
  const isMatch = (text: string): boolean => searchPattern.test(text);
  return rowIndexes.filter((rowIndex) => findColumnIndex(table, rowIndex, isMatch) >= 0);
}
