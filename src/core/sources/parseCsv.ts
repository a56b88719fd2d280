/** Parses a sheet's CSV export with Papa Parse, into the storage that is smallest for its shape. */
import Papa from "papaparse";

import { type CellGrid, createTable, type ParsedTable } from "./parsedTable";

type Newline = "\r\n" | "\n" | "\r";

/** Above this count the rows are so short that an array for each costs more than their cells. */
const MAX_ROW_ARRAY_COUNT = 16_000;
/** A valid payload never contains it. */
const ROW_TERMINATOR = "\0";
const ROW_DELIMITER = `,${ROW_TERMINATOR},`;
const MIN_PADDING = ",,,,";
/** Captures what must be kept: a quoted cell, or commas that do not end their row. */
const QUOTED_CELL_OR_PADDING_PATTERN =
  /,{4,}(?=\r?\n)|(,{4,}|"(?<![^,\n\ufeff]")[^"]*(?:""[^"]*)*"?)/g;

/** An export pads every row to the last used column, and each empty cell takes 8 bytes or more. */
function removePadding(csv: string): string {
  const isPadded =
    csv.includes(MIN_PADDING) && ["\r", "\n"].some((end) => csv.includes(MIN_PADDING + end));
  return isPadded ? csv.replace(QUOTED_CELL_OR_PADDING_PATTERN, "$1") : csv;
}

/** A file that mixes both endings is split at LF. */
function scanLines(csv: string): { newline: Newline; lineFeedCount: number } {
  let lineFeedCount = 0;
  let hasBareLineFeed = false;
  for (let index = -1; (index = csv.indexOf("\n", index + 1)) >= 0; lineFeedCount++) {
    hasBareLineFeed ||= csv[index - 1] !== "\r";
  }
  return { newline: hasBareLineFeed ? "\n" : lineFeedCount > 0 ? "\r\n" : "\r", lineFeedCount };
}

function parseRecords(csv: string, newline: Newline, fastMode: boolean): string[][] | null {
  const { data, errors } = Papa.parse<string[]>(csv, { delimiter: ",", newline, fastMode });
  return errors.length > 0 ? null : data;
}

function parseRowArrays(csv: string, newline: Newline): CellGrid | null {
  const rows = parseRecords(csv, newline, !csv.includes('"'));
  if (!rows) return null;
  if (newline === "\n") {
    for (const row of rows) {
      const lastIndex = row.length - 1;
      if (row[lastIndex].at(-1) === "\r") row[lastIndex] = row[lastIndex].slice(0, -1);
    }
  }
  return {
    rowCount: rows.length,
    getRowLength: (rowIndex) => rows[rowIndex]?.length ?? 0,
    getCell: (rowIndex, columnIndex) => rows[rowIndex]?.[columnIndex] ?? "",
  };
}

/** Parses all rows as one record, in which a `ROW_TERMINATOR` cell follows each row. */
function parseFlatArray(csv: string, newline: Newline, lineFeedCount: number): CellGrid | null {
  const record = csv.replaceAll(newline === "\n" ? /\r?\n/g : newline, ROW_DELIMITER);
  const cells = parseRecords(record, newline, false)?.[0];
  if (!cells) return null;
  cells.push(ROW_TERMINATOR);
  const rowOffsets = new Uint32Array(lineFeedCount + 2);
  const hasQuotes = csv.includes('"');
  let rowCount = 0;
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    if (cell.length === 1 && cell === ROW_TERMINATOR) rowOffsets[++rowCount] = index + 1;
    else if (hasQuotes && cell.indexOf(ROW_DELIMITER) >= 0) {
      cells[index] = cell.replaceAll(ROW_DELIMITER, newline);
    }
  }
  const getRowLength = (rowIndex: number): number =>
    rowIndex >= 0 && rowIndex < rowCount ? rowOffsets[rowIndex + 1] - rowOffsets[rowIndex] - 1 : 0;
  return {
    rowCount,
    getRowLength,
    getCell: (rowIndex, columnIndex) =>
      columnIndex >= 0 && columnIndex < getRowLength(rowIndex)
        ? cells[rowOffsets[rowIndex] + columnIndex]
        : "",
  };
}

/** Returns `null` when `payload` is binary or has a malformed quote. */
export function parseCsv(payload: string): ParsedTable | null {
  if (payload.includes(ROW_TERMINATOR)) return null;
  const csv = removePadding(payload);
  const { newline, lineFeedCount } = scanLines(csv);
  const grid =
    lineFeedCount > MAX_ROW_ARRAY_COUNT
      ? parseFlatArray(csv, newline, lineFeedCount)
      : parseRowArrays(csv, newline);
  if (!grid) return null;
  let columnCount = 0;
  for (let rowIndex = 0; rowIndex < grid.rowCount; rowIndex++) {
    columnCount = Math.max(columnCount, grid.getRowLength(rowIndex));
  }
  return createTable(grid, columnCount);
}
