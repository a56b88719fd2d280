/** Describes the first non-empty rows of a sheet by the type of each cell. */
import { getRow, isRowFilled, type ParsedTable } from "../sources/parsedTable";
import { isFilled, isFormulaError } from "./cellText";
import { isDateText } from "./parseDate";
import { parseNumberWith } from "./parseNumber";

export type CellType = "empty" | "text" | "number" | "date" | "checkbox";

/** One non-empty row near the top of the sheet. */
export type SampleRow = {
  rowIndex: number;
  texts: string[];
  types: CellType[];
  /** Number of filled cells; a note such as `Updated:,Monday` counts as one. */
  width: number;
  headerWordCount: number;
};

export const MAX_SAMPLE_ROW_COUNT = 24;
export const MAX_SAMPLE_COLUMN_COUNT = 128;
/** Only breaks ties that the shape of the rows leaves open. */
const HEADER_WORD_PATTERN =
  /^(?:(?:item|name|task|title|date|day|month|value|amount|cost|price|score|count|metric|step|note|weight|distance|label|state|quote|to-?do|description)s?|status|category|qty|quantity|km|timestamp|datum|betrag|posten)(?: \(.{1,8}\))?$/i;

export function classifyCell(text: string): CellType {
  if (text === "") return "empty";
  if (/^(?:true|false)$/i.test(text)) return "checkbox";
  if (isFormulaError(text) || parseNumberWith(text, ".")) return "number";
  return /\d/.test(text) && isDateText(text) ? "date" : "text";
}

export function isValueType(type: CellType | undefined): boolean {
  return type === "number" || type === "date" || type === "checkbox";
}

export function sampleRows(table: ParsedTable): SampleRow[] {
  const sample: SampleRow[] = [];
  for (let index = 0; index < table.rowCount && sample.length < MAX_SAMPLE_ROW_COUNT; index++) {
    if (!isRowFilled(table, index)) continue;
    const texts = getRow(table, index)
      .slice(0, MAX_SAMPLE_COLUMN_COUNT)
      .map((text) => text.trim());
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
