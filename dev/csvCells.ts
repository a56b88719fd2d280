/** Reads and edits the cells of a sample sheet. */
import Papa from "papaparse";

export function parseCsvRows(csv: string): string[][] {
  return Papa.parse<string[]>(csv, { delimiter: "," }).data;
}

export function setCsvCell(
  csv: string,
  { rowIndex, columnIndex }: { rowIndex: number; columnIndex: number },
  value: string,
): string {
  const rows = parseCsvRows(csv);
  rows[rowIndex][columnIndex] = value;
  return Papa.unparse(rows);
}
