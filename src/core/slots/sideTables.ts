/** Separates tables that stand side by side, so that the total of one is not a row of another. */
import range from "lodash/range";

import {
  type CellGrid,
  createTable,
  getFirstText,
  isRowFilled,
  type ParsedTable,
} from "../sources/parsedTable";
import { isFilled } from "./cellText";
import { classifyCell, MAX_SAMPLE_COLUMN_COUNT, MAX_SAMPLE_ROW_COUNT } from "./rowSample";

/** After an empty column, a column of labels or dates starts another table. */
function findStartColumns(table: ParsedTable, headerRowIndex: number): number[] {
  const bodyRowIndexes = range(headerRowIndex + 1, headerRowIndex + 1 + MAX_SAMPLE_ROW_COUNT);
  const startColumns = [0];
  let previousFilledColumn = Infinity;
  for (let column = 0; column < Math.min(table.columnCount, MAX_SAMPLE_COLUMN_COUNT); column++) {
    const firstText = bodyRowIndexes
      .map((rowIndex) => table.getCell(rowIndex, column))
      .find(isFilled)
      ?.trim();
    const followsGap = column > previousFilledColumn + 1;
    if (followsGap && firstText && classifyCell(firstText) !== "number") startColumns.push(column);
    if (firstText || isFilled(table.getCell(headerRowIndex, column))) previousFilledColumn = column;
  }
  return startColumns;
}

/** Returns a view, which copies no cells. */
function sliceColumns(sheet: ParsedTable, startColumn: number, endColumn: number): ParsedTable {
  const columnCount = endColumn - startColumn;
  const slice: CellGrid = {
    rowCount: sheet.rowCount,
    getRowLength: (rowIndex) =>
      Math.max(0, Math.min(sheet.getRowLength(rowIndex), endColumn) - startColumn),
    getCell: (rowIndex, columnIndex) =>
      columnIndex >= 0 && columnIndex < columnCount
        ? sheet.getCell(rowIndex, startColumn + columnIndex)
        : "",
  };
  function getCell(rowIndex: number, columnIndex: number): string {
    const text = slice.getCell(rowIndex, columnIndex);
    // A row without a label of its own continues the row to its left, which can be a total.
    const isContinued =
      columnIndex === 0 && startColumn > 0 && !isFilled(text) && isRowFilled(slice, rowIndex);
    return isContinued ? getFirstText(sheet, rowIndex) : text;
  }
  return createTable({ ...slice, getCell }, columnCount);
}

/** Returns the sheet's tables by ascending start column. Each keeps the sheet's row indexes. */
export function splitSideTables(
  sheet: ParsedTable,
  headerRowIndex: number,
): { startColumn: number; table: ParsedTable }[] {
  return findStartColumns(sheet, headerRowIndex).map((startColumn, index, startColumns) => ({
    startColumn,
    table:
      startColumns.length === 1
        ? sheet
        : sliceColumns(sheet, startColumn, startColumns[index + 1] ?? sheet.columnCount),
  }));
}
