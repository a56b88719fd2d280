/** A sheet's cells, and the row operations that are independent of how they are stored. */

/** Empty rows and columns are kept, so indexes match the sheet. Rows can differ in length. */
export type CellGrid = {
  rowCount: number;
  /** Returns 0 for a `rowIndex` outside the sheet. */
  getRowLength: (rowIndex: number) => number;
  /** Returns an empty string for a cell outside the sheet. */
  getCell: (rowIndex: number, columnIndex: number) => string;
};

/** Its last row is never empty. */
export type ParsedTable = CellGrid & { type: "table"; columnCount: number };

/** Allocates an array, so a loop over all rows should use `getCell` or `findColumnIndex`. */
export function getRow({ getRowLength, getCell }: CellGrid, rowIndex: number): string[] {
  return Array.from({ length: getRowLength(rowIndex) }, (_, index) => getCell(rowIndex, index));
}

/** Returns the first column of row `rowIndex` whose text passes `isMatch`, or -1. */
export function findColumnIndex(
  grid: CellGrid,
  rowIndex: number,
  isMatch: (text: string) => boolean,
): number {
  const rowLength = grid.getRowLength(rowIndex);
  for (let columnIndex = 0; columnIndex < rowLength; columnIndex++) {
    if (isMatch(grid.getCell(rowIndex, columnIndex))) return columnIndex;
  }
  return -1;
}

export function isFilledText(text: string): boolean {
  // In JavaScriptCore, `trim` allocates for each cell, so the first character decides if it can.
  const firstCode = text.charCodeAt(0);
  return (firstCode > 0x20 && firstCode < 0xa0) || text.trim() !== "";
}

export function isRowFilled(grid: CellGrid, rowIndex: number): boolean {
  return findColumnIndex(grid, rowIndex, isFilledText) >= 0;
}

/** Returns the first filled cell of row `rowIndex`, or an empty string. */
export function getFirstText(grid: CellGrid, rowIndex: number): string {
  return grid.getCell(rowIndex, findColumnIndex(grid, rowIndex, isFilledText));
}

/** Drops the trailing empty rows of `grid`. */
export function createTable(grid: CellGrid, columnCount: number): ParsedTable {
  let { rowCount } = grid;
  while (rowCount > 0 && !isRowFilled(grid, rowCount - 1)) rowCount--;
  return { ...grid, type: "table", rowCount, columnCount };
}
