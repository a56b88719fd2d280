/** Infers which row is a table's header from the shape of the sheet's first rows. */
import type { ParsedTable } from "../sources/parsedTable";
import { isFilled } from "./cellText";
import { type CellType, isValueType, type SampleRow, sampleRows } from "./rowSample";

const BODY_ROW_COUNT = 6;
const MAX_TITLE_ROW_COUNT = 3;

/** Returns the type of value in at least half of the filled cells of a column of `body`. */
function findValueType(body: SampleRow[], columnIndex: number): CellType | undefined {
  const types = body.map((row) => row.types[columnIndex]);
  const valueTypes = types.filter(isValueType);
  return valueTypes.length >= types.filter((type) => type === "text").length
    ? valueTypes.at(-1)
    : undefined;
}

/** True when the numbers of `row` name columns: `2026,2027`, `1,2,3`, or `5K,10K` above times. */
function hasNumericLabels(row: SampleRow, body: SampleRow[]): boolean {
  const indexes = row.types.flatMap((type, index) => (type === "number" ? index : []));
  const texts = indexes.map((index) => row.texts[index]);
  const isHeaderLike =
    (row.headerWordCount > 0 && body.every(({ headerWordCount }) => headerWordCount === 0)) ||
    (row.types[0] === "empty" && body[0]?.types[0] === "text");
  // A lone 2000 is more often an amount than a year.
  const yearPattern = texts.length > 1 || isHeaderLike ? /^(?:19|20)\d\d$/ : /^20[1-3]\d$/;
  if (texts.every((text) => yearPattern.test(text))) return true;
  if (texts.length < 2 || body.length === 0) return false;

  const start = texts.length > 2 ? Number(texts[0]) : 1;
  const getUnitText = (text = ""): string => text.replace(/[-\d.,\s()]/g, "");
  return (
    isHeaderLike ||
    texts.every((text, offset) => Number(text) === start + offset) ||
    indexes.every((index) => getUnitText(row.texts[index]) !== getUnitText(body[0].texts[index]))
  );
}

function getBody(sample: SampleRow[], index: number): SampleRow[] {
  return sample.slice(index + 1, index + 1 + BODY_ROW_COUNT);
}

/** True when `row` has text above a column of values. */
function hasTextAboveValues(row: SampleRow, body: SampleRow[]): boolean {
  return row.types.some((type, column) => type === "text" && findValueType(body, column));
}

/** True when `row` holds values of the same kind as those of `body`. */
function isDataRow(row: SampleRow, body: SampleRow[]): boolean {
  const { types } = row;
  const continuesDates = types.some(
    (type, column) =>
      type === "date" && (findValueType(body, column) === "date" || body.length === 0),
  );
  if (continuesDates || types.includes("checkbox")) return true;
  return types.includes("number") && !hasNumericLabels(row, body);
}

/** True when some row of `rows`, at least `minWidth` wide, has text directly above a value. */
function containsTable(rows: SampleRow[], minWidth: number): boolean {
  return rows.some(
    (row, index) =>
      row.width >= minWidth &&
      row.types.some(
        (type, column) =>
          type === "text" && rows.slice(index + 1).some(({ types }) => isValueType(types[column])),
      ),
  );
}

function countWords({ texts }: SampleRow): number {
  return texts.join("").split(" ").length;
}

/** True when the row at `index` is a header and everything above it is a title or notes. */
function isHeaderAfterNotes(sample: SampleRow[], index: number): boolean {
  const [row, previousRow] = [sample[index], sample[index - 1]];
  const [rowsAbove, body] = [sample.slice(0, index), getBody(sample, index)];
  const widthAbove = Math.max(...rowsAbove.map(({ width }) => width));
  const isWider = row.width > widthAbove;
  const hasValues = row.types.some(isValueType);
  if (row.width < widthAbove || (hasValues && (!isWider || isDataRow(row, body)))) return false;

  const widerRowCount = body.filter(({ width }) => width > widthAbove).length;
  const startsWiderTable = isWider && widerRowCount >= Math.max(1, body.length / 2);
  const followsGap = row.rowIndex > previousRow.rowIndex + 1;
  const hasWordsAbove = rowsAbove.some(({ headerWordCount }) => headerWordCount > 0);
  const hasFirstWords = row.headerWordCount > 0 && !hasWordsAbove;
  const lacksWords = row.headerWordCount === 0 && hasWordsAbove;

  // Skipping rows that look like a table can change a total, so it needs the strongest evidence.
  if (containsTable(rowsAbove, Math.min(2, row.width))) {
    return (
      (followsGap && startsWiderTable && !lacksWords) || (hasFirstWords && row.headerWordCount > 1)
    );
  }
  if (!hasValues && hasTextAboveValues(row, body)) {
    const hasMostWords = rowsAbove.every((other) => other.headerWordCount < row.headerWordCount);
    if (startsWiderTable || (isWider && widthAbove === 1) || hasMostWords) return true;
    const followsNote = row.width === 1 || previousRow.types.includes("date");
    return !lacksWords && (followsGap || (followsNote && !previousRow.types.includes("number")));
  }
  // The header of a timetable has an empty corner, so it is one cell narrower than its rows.
  const hasEmptyCorner = previousRow.width === row.width - 1 && previousRow.types[0] === "empty";
  if (startsWiderTable) return followsGap || !hasEmptyCorner || row.types[0] === "empty";
  if (index > MAX_TITLE_ROW_COUNT || lacksWords) return false;
  const followsTitle = countWords(row) < countWords(previousRow);
  if (hasFirstWords) return followsGap || (widthAbove === 1 && (index === 1 || followsTitle));
  if (isWider) return widthAbove === 1 && (followsGap || row.width > 2);
  const startsList = row.width === 1 && body[0]?.rowIndex === row.rowIndex + 1;
  return index === 1 && followsGap && startsList && followsTitle;
}

/** Returns -1 when the first row already holds data. The time does not depend on the row count. */
export function inferHeaderRowIndex(table: ParsedTable): number {
  const sample = sampleRows(table);
  if (sample.length === 0) return -1;
  const headerRow = sample.findLast((_, index) => index > 0 && isHeaderAfterNotes(sample, index));
  if (headerRow) return headerRow.rowIndex;

  // Without a header, the row above the data takes its role, so that a title is still left out.
  const tableIndex = Math.max(
    0,
    sample.findIndex(({ texts }) => texts.filter(isFilled).length > 1),
  );
  const hasTitle =
    tableIndex > 0 &&
    tableIndex <= MAX_TITLE_ROW_COUNT &&
    sample[tableIndex].rowIndex > sample[tableIndex - 1].rowIndex + 1 &&
    !containsTable(sample.slice(0, tableIndex), 1);
  const firstIndex = hasTitle ? tableIndex : 0;
  const [row, body] = [sample[firstIndex], getBody(sample, firstIndex)];
  const isData =
    isDataRow(row, body) && (row.types.includes("date") || !hasTextAboveValues(row, body));
  return isData ? row.rowIndex - 1 : row.rowIndex;
}
