/** Infers which row is a table's header from the shape of the sheet's first rows. */
import type { ParsedTable } from "../sources/parseSnapshot";
import { isFilled, isFormulaError } from "./cellText";
import { parseDate } from "./parseDate";
import { parseNumberWith } from "./parseNumber";

type CellType = "empty" | "text" | "number" | "date" | "checkbox";

/** One non-empty row near the top of the sheet. */
type SampleRow = {
  rowIndex: number;
  texts: string[];
  types: CellType[];
  /** Number of filled cells; a note such as `Updated:,Monday` counts as one. */
  width: number;
  headerWordCount: number;
};

const MAX_SAMPLE_ROW_COUNT = 24;
const MAX_SAMPLE_COLUMN_COUNT = 128;
const BODY_ROW_COUNT = 6;
const MAX_TITLE_ROW_COUNT = 3;
/** Only breaks ties that the shape of the rows leaves open. */
const HEADER_WORD_PATTERN =
  /^(?:(?:item|name|task|title|date|day|month|value|amount|cost|price|score|count|metric|step|note|weight|distance|label|state|quote|to-?do|description)s?|status|category|qty|quantity|km|timestamp|datum|betrag|posten)(?: \(.{1,8}\))?$/i;

export function classifyCell(text: string): CellType {
  if (text === "") return "empty";
  if (/^(?:true|false)$/i.test(text)) return "checkbox";
  if (isFormulaError(text) || parseNumberWith(text, ".")) return "number";
  return /\d/.test(text) && parseDate(text, () => "day-first") !== null ? "date" : "text";
}

function isValueType(type: CellType | undefined): boolean {
  return type === "number" || type === "date" || type === "checkbox";
}

function sampleRows({ rows }: ParsedTable): SampleRow[] {
  const sample: SampleRow[] = [];
  for (let index = 0; index < rows.length && sample.length < MAX_SAMPLE_ROW_COUNT; index++) {
    if (!rows[index].some(isFilled)) continue;
    const texts = rows[index].slice(0, MAX_SAMPLE_COLUMN_COUNT).map((text) => text.trim());
    const filledTexts = texts.filter(isFilled);
    const isNote = filledTexts.length === 2 && filledTexts.findLastIndex(endsWithColon) === 0;
    sample.push({
      rowIndex: index,
      texts,
      types: texts.map(classifyCell),
      width: isNote ? 1 : filledTexts.length,
      headerWordCount: filledTexts.filter((text) => HEADER_WORD_PATTERN.test(text)).length,
    });
  }
  return sample;
}

function endsWithColon(text: string): boolean {
  return text.endsWith(":");
}

/** Returns the type of value in at least half of the filled cells of a column of `body`. */
function findValueType(body: SampleRow[], columnIndex: number): CellType | undefined {
  const types = body.map((row) => row.types[columnIndex]);
  const valueTypes = types.filter(isValueType);
  return valueTypes.length >= types.filter((type) => type === "text").length
    ? valueTypes.at(-1)
    : undefined;
}

/** True when the numbers of `row` name columns: `2026,2027`, `1,2,3`, or `5K,10K` above times. */
function hasNumericLabels(row: SampleRow, [nextRow]: SampleRow[]): boolean {
  const indexes = row.types.flatMap((type, index) => (type === "number" ? index : []));
  if (indexes.length === 0) return false;
  if (indexes.every((index) => /^(?:19[5-9]|20[0-5])\d$/.test(row.texts[index]))) return true;
  if (indexes.length < 2 || !nextRow) return false;
  if (row.types[0] === "empty" && nextRow.types[0] === "text") return true;

  const isSequence = ({ texts }: SampleRow): boolean =>
    indexes.every((index, offset) => Number(texts[index]) === Number(texts[indexes[0]]) + offset);
  const getShape = (text = ""): string => text.replace(/[-\d.,\s()]/g, "");
  return (
    isSequence(row) ||
    indexes.every((index) => getShape(row.texts[index]) !== getShape(nextRow.texts[index]))
  );
}

/** `labels` has a label above a column of values; `text` has only text above text. */
function classifyRow(sample: SampleRow[], index: number): "labels" | "text" | "data" | "mixed" {
  const row = sample[index];
  const body = sample.slice(index + 1, index + 1 + BODY_ROW_COUNT);
  const hasLabelNumbers = hasNumericLabels(row, body);
  let hasLabel = false;
  let hasValue = false;
  for (const [columnIndex, type] of row.types.entries()) {
    const valueType = findValueType(body, columnIndex);
    const isLabel =
      type === "text" ||
      (type === "number" && hasLabelNumbers) ||
      (type === "date" && valueType !== "date" && body.length > 0);
    if (isLabel) hasLabel ||= valueType !== undefined;
    else hasValue ||= type !== "empty";
  }
  if (hasValue) return hasLabel ? "mixed" : "data";
  return hasLabel ? "labels" : "text";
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

/** True when the row at `index` is a header and everything above it is a title or notes. */
function isHeaderAfterNotes(sample: SampleRow[], index: number): boolean {
  const [row, previousRow] = [sample[index], sample[index - 1]];
  const rowsAbove = sample.slice(0, index);
  const widthAbove = Math.max(...rowsAbove.map(({ width }) => width));
  const rowType = row.width < widthAbove ? "data" : classifyRow(sample, index);
  if (rowType === "data" || rowType === "mixed") return false;

  const body = sample.slice(index + 1, index + 1 + BODY_ROW_COUNT);
  const isWider = row.width > widthAbove;
  const widerRowCount = body.filter(({ width }) => width > widthAbove).length;
  const startsWiderTable = isWider && widerRowCount >= Math.max(1, body.length / 2);
  const followsGap = row.rowIndex > previousRow.rowIndex + 1;
  const wordCountAbove = Math.max(...rowsAbove.map(({ headerWordCount }) => headerWordCount));
  const hasOnlyHeaderWords = row.headerWordCount > 0 && wordCountAbove === 0;
  const lacksHeaderWords = row.headerWordCount === 0 && wordCountAbove > 0;

  if (containsTable(rowsAbove, Math.min(2, row.width))) {
    const isNewTable = startsWiderTable ? !lacksHeaderWords : hasOnlyHeaderWords;
    return followsGap && isNewTable && (rowType === "labels" || startsWiderTable);
  }
  if (rowType === "labels") {
    if (startsWiderTable || (isWider && widthAbove === 1) || hasOnlyHeaderWords) return true;
    const followsValues = previousRow.types.includes("number");
    return !lacksHeaderWords && (followsGap || (row.width === 1 && !followsValues));
  }
  // The header of a timetable has an empty corner, so it is one cell narrower than its rows.
  const hasEmptyCorner = previousRow.width === row.width - 1 && previousRow.types[0] === "empty";
  if (startsWiderTable) return followsGap || !hasEmptyCorner || row.types[0] === "empty";
  if (index > MAX_TITLE_ROW_COUNT || lacksHeaderWords) return false;
  if (hasOnlyHeaderWords) return followsGap || widthAbove === 1;
  if (isWider) return widthAbove === 1 && (followsGap || row.width > 2);
  const countWords = ({ texts }: SampleRow): number => texts.join("").split(" ", 9).length;
  const startsList = row.width === 1 && body[0]?.rowIndex === row.rowIndex + 1;
  return index === 1 && followsGap && startsList && countWords(row) < countWords(previousRow);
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
  const { rowIndex } = sample[firstIndex];
  return classifyRow(sample, firstIndex) === "data" ? rowIndex - 1 : rowIndex;
}
