/** Infers a sheet's decimal separator and date order: from one column first, then from all cells. */
import type { DateOrder, DecimalSeparator, ReadOptions } from "../schema/connection";
import type { CellGrid, ParsedTable } from "../sources/parsedTable";
import { memoizeResult } from "./memoize";
import { findDateOrderEvidence } from "./parseDate";
import { scanNumber } from "./parseNumber";

/** Both are evaluated on first use, because most cells have one reading. `null` is undecided. */
export type CellLocale = {
  getDecimalSeparator: () => DecimalSeparator | null;
  getDateOrder: () => DateOrder | null;
};

const MAX_EVIDENCE_COUNT = 100;
/** Other columns hold notes and codes, so the sheet decides by majority; a column must agree. */
const MIN_SHEET_MAJORITY_RATIO = 0.8;

/** Rejects prose, dates, whole numbers and the ambiguous `1,250` more cheaply than a parse. */
const SEPARATED_DIGITS_PATTERN =
  /^[^\d,]{0,8}?(?![1-9]\d{0,2}[.,]\d{3}(?![\d.,E]))(?:\d[\d\s'’]{0,30})?[.,](?!\d\d?\.\d)\d/;
const GROUPED_CURRENCY_PATTERN =
  /^[-−( ]?(?:(?:R\$|Rp)\s?\d{1,3}\.\d{3}|\d{1,3}\.\d{3}\s?(?:€|₫|kr|EUR))/;

function findSeparatorEvidence(text: string): DecimalSeparator | null {
  // In JavaScriptCore, `includes` allocates for each cell and `indexOf` does not.
  const hasSeparator = text.indexOf(".") >= 0 || text.indexOf(",") >= 0;
  if (!hasSeparator || !SEPARATED_DIGITS_PATTERN.test(text)) return null;
  const number = scanNumber(text, () => null);
  if (!number || number === "ambiguous") return null;
  // A duration has a decimal point in every locale.
  if (number.digits.includes(":")) return null;
  if (number.decimalSeparator === "." || number.groupSeparator === ",") return ".";
  return number.decimalSeparator === "," || number.groupSeparator === "." ? "," : null;
}

/** Only locales with a decimal comma write `1.250 €` or `R$ 1.250`; prices have two decimals. */
function findCurrencyEvidence(text: string): DecimalSeparator | null {
  return text.indexOf(".") >= 0 && GROUPED_CURRENCY_PATTERN.test(text) ? "," : null;
}

/** Returns `undefined` without evidence and `null` when the evidence conflicts. */
function findMajorityChoice<Choice>(
  grid: CellGrid,
  columnIndex: number | null,
  findEvidence: (text: string) => Choice | null,
): Choice | null | undefined {
  const evidence: Choice[] = [];
  for (
    let rowIndex = 0;
    rowIndex < grid.rowCount && evidence.length < MAX_EVIDENCE_COUNT;
    rowIndex++
  ) {
    const lastIndex = columnIndex ?? grid.getRowLength(rowIndex) - 1;
    for (let index = columnIndex ?? 0; index <= lastIndex; index++) {
      const text = grid.getCell(rowIndex, index);
      const choice = text ? findEvidence(text) : null;
      if (choice) evidence.push(choice);
    }
  }
  if (evidence.length === 0) return undefined;
  const minCount = evidence.length * (columnIndex === null ? MIN_SHEET_MAJORITY_RATIO : 1);
  const isMajority = (choice: Choice): boolean =>
    evidence.filter((item) => item === choice).length >= minCount;
  return [...new Set(evidence)].find(isMajority) ?? null;
}

function inferChoice<Choice>(
  table: ParsedTable,
  columnIndex: number | null,
  name: string,
  findEvidence: (text: string) => Choice | null,
): Choice | null | undefined {
  return memoizeResult(table, `${name} ${columnIndex}`, () => {
    const choice = findMajorityChoice(table, columnIndex, findEvidence);
    const needsSheet = choice === undefined && columnIndex !== null && table.columnCount > 1;
    return needsSheet ? inferChoice(table, null, name, findEvidence) : choice;
  });
}

function inferDecimalSeparator(
  table: ParsedTable,
  columnIndex: number | null,
): DecimalSeparator | null {
  const separator = inferChoice(table, columnIndex, "separator", findSeparatorEvidence);
  if (separator !== undefined) return separator;
  return inferChoice(table, columnIndex, "currency", findCurrencyEvidence) ?? ".";
}

/** A `columnIndex` of `null` gives the locale of the whole sheet. */
export function getTableLocale(
  table: ParsedTable,
  columnIndex: number | null,
  { decimalSeparator, dateOrder }: ReadOptions,
): CellLocale {
  return {
    getDecimalSeparator: () => (decimalSeparator ??= inferDecimalSeparator(table, columnIndex)),
    getDateOrder: () =>
      (dateOrder ??= inferChoice(table, columnIndex, "order", findDateOrderEvidence) ?? null),
  };
}

/** The locale of JSON and typed values: a point, and the date order that `getTexts` proves. */
export function getValueLocale(
  getTexts: () => unknown[],
  { decimalSeparator, dateOrder }: Partial<ReadOptions> = {},
): CellLocale {
  const inferDateOrder = (): DateOrder | null => {
    const texts = getTexts().filter((text) => typeof text === "string");
    const column: CellGrid = {
      rowCount: texts.length,
      getRowLength: () => 1,
      getCell: (rowIndex) => texts[rowIndex],
    };
    return findMajorityChoice(column, 0, findDateOrderEvidence) ?? null;
  };
  return {
    getDecimalSeparator: () => decimalSeparator ?? ".",
    getDateOrder: () => dateOrder ?? memoizeResult(getTexts, "order", inferDateOrder),
  };
}
