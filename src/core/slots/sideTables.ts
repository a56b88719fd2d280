/** Separates tables that stand side by side, so that the total of one is not a row of another. */
import type { ParsedTable } from "../sources/parseSnapshot";
import { isFilled } from "./cellText";
import { classifyCell, MAX_SAMPLE_COLUMN_COUNT, MAX_SAMPLE_ROW_COUNT } from "./rowSample";

/** After an empty column, a column of labels or dates starts another table. */
function findStartColumns(table: ParsedTable, headerRowIndex: number): number[] {
  const header = table.rows[headerRowIndex] ?? [];
  const body = table.rows.slice(headerRowIndex + 1, headerRowIndex + 1 + MAX_SAMPLE_ROW_COUNT);
  const startColumns = [0];
  let previousFilledColumn = Infinity;
  for (let column = 0; column < Math.min(table.columnCount, MAX_SAMPLE_COLUMN_COUNT); column++) {
    const firstText = body.find((row) => isFilled(row[column]))?.[column].trim();
    const followsGap = column > previousFilledColumn + 1;
    if (followsGap && firstText && classifyCell(firstText) !== "number") startColumns.push(column);
    if (firstText || isFilled(header[column])) previousFilledColumn = column;
  }
  return startColumns;
}

function sliceColumns(table: ParsedTable, startColumn: number, endColumn: number): ParsedTable {
  const rows = table.rows.map((row) => {
    const cells = row.slice(startColumn, endColumn);
    // A row without a label of its own continues the row to its left, which can be a total.
    if (!isFilled(cells[0]) && startColumn > 0 && cells.some(isFilled))
      cells[0] = row.find(isFilled) ?? "";
    return cells;
  });
  rows.length = rows.findLastIndex((row) => row.some(isFilled)) + 1;
  return { type: "table", rows, columnCount: endColumn - startColumn };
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
