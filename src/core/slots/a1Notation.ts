/** Converts between zero-based indexes and a sheet's column letters and A1 cell names. */

export type CellAddress = { rowIndex: number; columnIndex: number };

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = "A".charCodeAt(0);

export function formatColumnName(columnIndex: number): string {
  const letter = String.fromCharCode(FIRST_LETTER_CODE + (columnIndex % LETTER_COUNT));
  if (columnIndex < LETTER_COUNT) return letter;
  return formatColumnName(Math.floor(columnIndex / LETTER_COUNT) - 1) + letter;
}

export function formatCellName({ rowIndex, columnIndex }: CellAddress): string {
  return `${formatColumnName(columnIndex)}${rowIndex + 1}`;
}

function normalizeSelector(text: string): string {
  return text.trim().replaceAll("$", "").toUpperCase();
}

function decodeColumnLetters(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * LETTER_COUNT + letter.charCodeAt(0) - FIRST_LETTER_CODE + 1;
  }
  return columnNumber - 1;
}

/** Accepts `B` and `B:B`, up to `ZZZ`, which is the last column of a sheet. */
export function parseColumnName(text: string): number | null {
  const match = /^([A-Z]{1,3})(?::\1)?$/.exec(normalizeSelector(text));
  return match && decodeColumnLetters(match[1]);
}

export function parseCellName(text: string): CellAddress | null {
  const match = /^([A-Z]{1,3})([1-9]\d{0,7})$/.exec(normalizeSelector(text));
  return match && { rowIndex: Number(match[2]) - 1, columnIndex: decodeColumnLetters(match[1]) };
}
