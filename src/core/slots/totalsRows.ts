/** Finds the rows that summarize other rows, so that a column selector does not count them twice. */
import type { ReadOptions } from "../schema/connection";
import type { ParsedTable } from "../sources/parseSnapshot";
import { getTableLocale } from "./cellLocale";
import { getCellText, isFilled, isFormulaError } from "./cellText";
import { isDuration, type ParsedNumber, parseNumber, parseNumberWith } from "./parseNumber";

export type TotalsRows = {
  /** Totals, subtotals, and the statistics and notes below the final total. */
  rowIndexes: Set<number>;
  /** The last row, when it is labeled as a total but none of its numbers is a sum. */
  unverifiedRowIndex: number | null;
};

type RunningSum = {
  sum: number;
  /** The same sum with `26:10` read as minutes and seconds. */
  minuteSum: number;
  count: number;
};

const TOTAL_LABEL_PATTERN =
  /(?:^|[^a-z])(?:(?:sub-?)?tota(?:ls?|le|al|ux)|sum(?:m[ae]|a)?|som(?:a|m[ae])|overall|ytd|(?:ins)?gesamt[a-z]*|(?:zwischen|end)summe|razem|celkem|toplam|yhteensä|i alt)(?![a-z])|итого|всего|合計|合计|总计|합계|Σ/i;
const AVERAGE_LABEL_PATTERN = /\b(?:average|avg|mean|durchschnitt|mittelwert|moyenne|promedio)\b/i;
const STATISTIC_LABEL_PATTERN =
  /\b(?:median|min(?:imum)?|max(?:imum)?|count|remaining|left|balance|difference|net|budget|goal|target|updated|rest|saldo|differenz|übrig|ziel|stand)\b/i;
const MAX_LABEL_LENGTH = 60;
const MAX_FOOTER_ROW_COUNT = 8;
/** Bounds the accumulated display rounding, relative to the total. */
const MAX_LABELED_ERROR_RATIO = 0.015;
const MAX_UNLABELED_ERROR_RATIO = 0.001;
const FLOAT_ERROR_RATIO = 1e-9;

function hasLabel(row: string[], pattern: RegExp): boolean {
  return row.some((text) => text.length <= MAX_LABEL_LENGTH && pattern.test(text));
}

function getMinuteValue({ value, notation }: ParsedNumber): number {
  return notation === "h:mm" ? value / 60 : value;
}

/** A sheet adds exact values but exports rounded ones, so each term can be off by half a digit. */
function isClose(total: ParsedNumber, sum: RunningSum, maxErrorRatio: number): boolean {
  const step = isDuration(total) ? 1 / 86_400 : 10 ** (total.affixes.exponent - total.decimalCount);
  const magnitude = Math.abs(total.value);
  const roundingError = Math.min((step * (sum.count + 1)) / 2, magnitude * maxErrorRatio);
  const tolerance = roundingError + Math.max(magnitude, step) * FLOAT_ERROR_RATIO;
  return [sum.sum, sum.minuteSum].some((value) => Math.abs(value - total.value) <= tolerance);
}

type RowLabel = "total" | "average" | "none";
type SummaryTest = (rowIndex: number, label: RowLabel, minCount: number) => boolean;

/**
 * Returns a test of whether a cell summarizes those above it, from the first row or from the last
 * of `totalsRowIndexes`. Calls must ascend by `rowIndex`, which keeps all of them linear together.
 */
function createSummaryTest(
  table: ParsedTable,
  columnIndex: number,
  firstRowIndex: number,
  totalsRowIndexes: Set<number>,
  readOptions: ReadOptions,
): SummaryTest {
  const { getDecimalSeparator } = getTableLocale(table, columnIndex, readOptions);
  const readCell = (rowIndex: number): ParsedNumber | null => {
    const number = parseNumber(getCellText(table.rows[rowIndex][columnIndex]), getDecimalSeparator);
    return number === "ambiguous" ? null : number;
  };
  const all: RunningSum = { sum: 0, minuteSum: 0, count: 0 };
  let beforeSection = { ...all };
  let nextRowIndex = firstRowIndex;

  return (rowIndex, label, minCount) => {
    const total = readCell(rowIndex);
    if (!total || (label === "none" && total.value === 0)) return false;
    for (; nextRowIndex < rowIndex; nextRowIndex++) {
      if (totalsRowIndexes.has(nextRowIndex)) {
        beforeSection = { ...all };
        continue;
      }
      const number = readCell(nextRowIndex);
      if (!number) continue;
      all.sum += number.value;
      all.minuteSum += getMinuteValue(number);
      all.count += 1;
    }
    const { sum, minuteSum, count } = all;
    if (label === "average") {
      const mean = { sum: sum / count, minuteSum: minuteSum / count, count: 0.5 };
      return count > 1 && isClose(total, mean, 1);
    }
    const section = {
      sum: sum - beforeSection.sum,
      minuteSum: minuteSum - beforeSection.minuteSum,
      count: count - beforeSection.count,
    };
    const maxErrorRatio = label === "total" ? MAX_LABELED_ERROR_RATIO : MAX_UNLABELED_ERROR_RATIO;
    return [all, section].some(
      (candidate) => candidate.count >= minCount && isClose(total, candidate, maxErrorRatio),
    );
  };
}

/** Above the footer only the first filled cell can be a label, so that a long sheet stays cheap. */
function findRowLabel(row: string[], isFooter: boolean): RowLabel {
  if (!isFooter) {
    const text = row[0] || row.find(isFilled) || "";
    return text > "9" && hasLabel([text], TOTAL_LABEL_PATTERN) ? "total" : "none";
  }
  if (hasLabel(row, TOTAL_LABEL_PATTERN)) return "total";
  return hasLabel(row, AVERAGE_LABEL_PATTERN) ? "average" : "none";
}

function isStatisticOrNote(row: string[]): boolean {
  return (
    findRowLabel(row, true) !== "none" ||
    hasLabel(row, STATISTIC_LABEL_PATTERN) ||
    !row.some((text) => parseNumberWith(text, "."))
  );
}

export function findTotalsRows(
  table: ParsedTable,
  firstRowIndex: number,
  readOptions: ReadOptions,
): TotalsRows {
  const { rows } = table;
  const rowIndexes = new Set<number>();
  const lastRowIndex = rows.length - 1;
  if (readOptions.hasTotalsRow === false || lastRowIndex < firstRowIndex) {
    return { rowIndexes, unverifiedRowIndex: null };
  }
  const summaryTests: SummaryTest[] = [];
  for (let rowIndex = firstRowIndex + 1; rowIndex <= lastRowIndex; rowIndex++) {
    const isFooter = lastRowIndex - rowIndex < MAX_FOOTER_ROW_COUNT;
    const label = findRowLabel(rows[rowIndex], isFooter);
    const isFinal = isFooter && rows.slice(rowIndex + 1).every(isStatisticOrNote);
    if (label === "none" && (!isFinal || rows[rowIndex - 1].some(isFilled))) continue;

    // One equal number above is a coincidence, unless the row is also labeled and ends its section.
    const endsSection = isFinal || !rows[rowIndex + 1].some(isFilled) || rowIndexes.size > 0;
    const isSubtotal = hasLabel(rows[rowIndex], /sub-?total|zwischensumme/i);
    const minCount = label === "total" && (endsSection || isSubtotal) ? 1 : 2;
    const isSummary = rows[rowIndex].some((text, column) => {
      if (isFinal && label === "total" && isFormulaError(text.trim())) return true;
      if (!isFilled(text)) return false;
      summaryTests[column] ??= createSummaryTest(
        table,
        column,
        firstRowIndex,
        rowIndexes,
        readOptions,
      );
      return summaryTests[column](rowIndex, label, minCount);
    });
    if (!isSummary) continue;
    rowIndexes.add(rowIndex);
    while (isFinal && rowIndex < lastRowIndex) rowIndexes.add(++rowIndex);
  }
  if (readOptions.hasTotalsRow) rowIndexes.add(lastRowIndex);
  const isUnverified =
    !rowIndexes.has(lastRowIndex) && findRowLabel(rows[lastRowIndex], false) === "total";
  return { rowIndexes, unverifiedRowIndex: isUnverified ? lastRowIndex : null };
}
