/** Tests whether a cell is the sum or the average of other cells in its column. */
import type { ReadOptions } from "../schema/connection";
import type { ParsedTable } from "../sources/parsedTable";
import { DAY_SECONDS } from "./arithmetic";
import { getTableLocale } from "./cellLocale";
import { isDuration, type ParsedNumber } from "./numberGrammar";
import { scanNumber } from "./parseNumber";

export type SummaryCandidate = {
  rowIndex: number;
  label: "total" | "average" | "none";
  /** The summarized rows end before this one. */
  endRowIndex: number;
  minNumberCount: number;
};

/** `minuteSum` is the same sum with `26:10` read as minutes and seconds. */
type RunningSum = { sum: number; minuteSum: number; count: number };

const SECOND_IN_DAYS = 1 / DAY_SECONDS;
const FLOAT_ERROR_RATIO = 1e-9;
/** Bounds the display rounding that is accepted, relative to the summary's value. */
const MAX_ERROR_RATIOS = { total: 0.03, average: 1, none: 0.001 };

/** A sheet adds exact values but exports rounded ones, so each term can be off by half a digit. */
function isClose(
  total: ParsedNumber,
  { sum, minuteSum, count }: RunningSum,
  maxErrorRatio: number,
): boolean {
  const step = isDuration(total)
    ? SECOND_IN_DAYS
    : 10 ** (total.affixes.exponent - total.decimalCount);
  const magnitude = Math.abs(total.value);
  const roundingError = Math.min((step * (count + 1)) / 2, magnitude * maxErrorRatio);
  const tolerance = roundingError + Math.max(magnitude, step) * FLOAT_ERROR_RATIO;
  return [sum, minuteSum].some((value) => Math.abs(value - total.value) <= tolerance);
}

/**
 * The returned test covers the rows from `firstRowIndex`, or from the last of `totalsRowIndexes`.
 * Its calls must ascend by `endRowIndex`, which keeps all of them together linear in the row count.
 */
export function createSummaryTest(
  table: ParsedTable,
  columnIndex: number,
  firstRowIndex: number,
  totalsRowIndexes: Set<number>,
  readOptions: ReadOptions,
): (candidate: SummaryCandidate) => boolean {
  const { getDecimalSeparator } = getTableLocale(table, columnIndex, readOptions);
  const scanCell = (rowIndex: number): ParsedNumber | null => {
    const number = scanNumber(table.getCell(rowIndex, columnIndex), getDecimalSeparator);
    return number === "ambiguous" ? null : number;
  };
  const all: RunningSum = { sum: 0, minuteSum: 0, count: 0 };
  let beforeSection = { ...all };
  let nextRowIndex = firstRowIndex;

  return ({ rowIndex, label, endRowIndex, minNumberCount }) => {
    const scannedTotal = scanCell(rowIndex);
    const total = scannedTotal && { ...scannedTotal };
    if (!total) return false;
    for (; nextRowIndex < endRowIndex; nextRowIndex++) {
      if (totalsRowIndexes.has(nextRowIndex)) {
        beforeSection = { ...all };
        continue;
      }
      const number = scanCell(nextRowIndex);
      if (!number) continue;
      all.sum += number.value;
      all.minuteSum += number.notation === "h:mm" ? number.value / 60 : number.value;
      all.count += 1;
    }
    const { sum, minuteSum, count } = all;
    const maxErrorRatio = MAX_ERROR_RATIOS[label];
    if (label === "average") {
      return isClose(
        total,
        { sum: sum / count, minuteSum: minuteSum / count, count: 1 },
        maxErrorRatio,
      );
    }
    const section = {
      sum: sum - beforeSection.sum,
      minuteSum: minuteSum - beforeSection.minuteSum,
      count: count - beforeSection.count,
    };
    return [all, section].some(
      (range) => range.count >= minNumberCount && isClose(total, range, maxErrorRatio),
    );
  };
}
