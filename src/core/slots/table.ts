/** The structure of a sheet: its header, the rows that hold data, and its named values. */
import type { ReadOptions } from "../schema/connection";
import { findColumnIndex, getRow, isRowFilled, type ParsedTable } from "../sources/parsedTable";
import type { CellAddress } from "./a1Notation";
import { isFilled } from "./cellText";
import { inferHeaderRowIndex } from "./headerRow";
import { memoizeResult } from "./memoize";
import { splitSideTables } from "./sideTables";
import { findTotalsRows, type TotalsRows } from "./totalsRows";

type TableBody = {
  startColumn: number;
  /** The first non-empty row below the header. */
  firstRowIndex: number;
  totalsRows: TotalsRows;
  /** The totals rows, and repetitions of the header. */
  excludedRowIndexes: Set<number>;
};

const LOWERCASE_BIT = 0x20;

/** Returns -1 for a sheet without a header. */
export function getHeaderRowIndex(table: ParsedTable, readOptions: ReadOptions): number {
  const headerRowIndex =
    readOptions.headerRowIndex ?? memoizeResult(table, "header", () => inferHeaderRowIndex(table));
  return Math.max(-1, headerRowIndex);
}

/** A log that is kept in blocks, such as one per month, repeats its header. */
function findRepeatedHeaders(table: ParsedTable, headerRowIndex: number): number[] {
  const header = getRow(table, headerRowIndex);
  const rowIndexes: number[] = [];
  if (header.filter(isFilled).length < 2) return rowIndexes;
  for (let rowIndex = headerRowIndex + 1; rowIndex < table.rowCount; rowIndex++) {
    const length = Math.max(header.length, table.getRowLength(rowIndex));
    let index = 0;
    while (index < length && table.getCell(rowIndex, index) === (header[index] ?? "")) index++;
    if (index === length) rowIndexes.push(rowIndex);
  }
  return rowIndexes;
}

/** Returns one body for each of the tables that stand side by side; the first starts at column 0. */
export function getTableBodies(table: ParsedTable, readOptions: ReadOptions): TableBody[] {
  const headerRowIndex = getHeaderRowIndex(table, readOptions);
  const key = `body ${headerRowIndex} ${readOptions.hasTotalsRow} ${readOptions.decimalSeparator}`;
  return memoizeResult(table, key, () => {
    let firstRowIndex = headerRowIndex + 1;
    while (firstRowIndex < table.rowCount && !isRowFilled(table, firstRowIndex)) firstRowIndex++;
    return splitSideTables(table, headerRowIndex).map(({ startColumn, table: sideTable }) => {
      const totalsRows = findTotalsRows(sideTable, firstRowIndex, readOptions);
      const repeatedHeaders = findRepeatedHeaders(sideTable, headerRowIndex);
      const excludedRowIndexes = new Set([...totalsRows.rowIndexes, ...repeatedHeaders]);
      return { startColumn, firstRowIndex, totalsRows, excludedRowIndexes };
    });
  });
}

/** Returns the body of the table that `columnIndex` belongs to. */
export function getTableBody(
  table: ParsedTable,
  readOptions: ReadOptions,
  columnIndex: number,
): TableBody {
  const bodies = getTableBodies(table, readOptions);
  return bodies.findLast(({ startColumn }) => startColumn <= columnIndex) ?? bodies[0];
}

function normalizeName(text: string): string {
  const name = text.trim().toLowerCase();
  return name.endsWith(":") ? name.slice(0, -1).trimEnd() : name;
}

/** Returns the cell to the right of the first cell whose text is `name`. */
export function findFixedCell(table: ParsedTable, name: string): CellAddress | null {
  const normalizedName = normalizeName(name);
  if (normalizedName === "") return null;
  const initialCode = normalizedName.charCodeAt(0) | LOWERCASE_BIT;
  const isName = (text: string): boolean => {
    // Normalizing allocates, so a cell that starts with another ASCII character skips it.
    const code = text.charCodeAt(0);
    if (code > 0x20 && code < 0x7f && (code | LOWERCASE_BIT) !== initialCode) return false;
    return normalizeName(text) === normalizedName;
  };
  for (let rowIndex = 0; rowIndex < table.rowCount; rowIndex++) {
    const columnIndex = findColumnIndex(table, rowIndex, isName);
    if (columnIndex >= 0) return { rowIndex, columnIndex: columnIndex + 1 };
  }
  return null;
}
