/** Resolves list and series slots: the row window, and the rows that paired slots share. */
import type { Slot } from "../schema/slot";
import { checkNumberCount, createEmptyError, readAllNumbers, readQuantity } from "./aggregates";
import { type Cell, getCellText, isFilled, isFormulaError } from "./cellText";
import { formatCompactNumber } from "./formatNumber";
import { memoizeResult } from "./memoize";
import { scanNumber } from "./parseNumber";
import { readNumbers } from "./readNumbers";
import type { NumberText, ResolvedList, ResolvedSeries } from "./resolvedSlot";
import { resolveNumber } from "./resolveNumber";
import { resolveCellText } from "./resolveText";
import { countCells, findEndIndexes, type Selection, wrapCells } from "./selection";
import { getNumberFormat, keepsSourceFormat, scaleValue } from "./slotFormat";
import { catchSlotError, createIssue, limitLength, SlotError, type SlotIssue } from "./slotIssues";

/** The rows that the leading slots of a group chose. */
export type SharedRows = Pick<ResolvedList, "rowIndexes" | "totalRowCount">;

const MAX_ROW_COUNT = 50;
const MAX_ITEM_LENGTH = 500;

/** A single cell, like a typed value, holds one item per line. */
function splitLines(selection: Selection): Selection {
  if (selection.isColumn) return selection;
  const cell = selection.getCell(0);
  if (typeof cell !== "string") return selection;
  return memoizeResult(selection, "lines", () => ({
    ...selection,
    ...wrapCells(cell.split("\n")),
    getCellName: (index) => (selection.origin === "typed" ? `Line ${index + 1}` : selection.name),
  }));
}

export function resolveList(slot: Slot, source: Selection, sharedRows?: SharedRows): ResolvedList {
  const selection = splitLines(source);
  const end = slot.rowWindow ?? "first";
  const { rowIndexes, totalRowCount } =
    sharedRows ??
    memoizeResult(selection, `list ${end}`, () => ({
      rowIndexes: findEndIndexes(selection, end, MAX_ROW_COUNT),
      totalRowCount: countCells(selection, (index) => isFilled(selection.getCell(index))),
    }));
  if (rowIndexes.length === 0) throw createEmptyError(selection);
  const key = `items ${slot.scaleFactor} ${rowIndexes} ${slot.format}`;
  const value = memoizeResult(selection, key, () =>
    rowIndexes.map((index) =>
      limitLength(resolveCellText(slot, selection, index), MAX_ITEM_LENGTH),
    ),
  );
  return { kind: "list", value, rowIndexes, totalRowCount };
}

/** Returns `NaN` for a cell that occupies a row of a series but cannot be read, `null` for text. */
function readLeniently(cell: Cell, { locale }: Selection): number | null {
  const number = scanNumber(cell, locale.getDecimalSeparator);
  if (number === null) return isFormulaError(getCellText(cell)) ? NaN : null;
  return number === "ambiguous" ? NaN : number.value;
}

/**
 * Totals the rows outside the window. A fault among them does not affect the rows that are shown,
 * but it makes the sums incomplete.
 */
function summarizeOmittedRows(
  selection: Selection,
  startIndex: number,
  endIndex: number,
): { rowCount: number; positiveSum: number; negativeSum: number; isComplete: boolean } {
  const summary = { rowCount: 0, positiveSum: 0, negativeSum: 0, isComplete: true };
  if (endIndex - startIndex === selection.cellCount) return summary;
  const numbers = catchSlotError(() => readAllNumbers(selection));
  summary.isComplete = !(numbers instanceof SlotError);
  const values =
    numbers instanceof SlotError
      ? Array.from(
          { length: selection.cellCount },
          (_, index) => readLeniently(selection.getCell(index), selection) ?? NaN,
        )
      : numbers.values;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (Number.isNaN(value) || (index >= startIndex && index < endIndex)) continue;
    summary.rowCount++;
    if (value > 0) summary.positiveSum += value;
    else summary.negativeSum += value;
  }
  return summary;
}

/** Returns the start index and the exclusive end index of the cells that hold a series' window. */
function findSeriesRange(selection: Selection, end: "first" | "last"): [number, number] {
  if (selection.cellCount < MAX_ROW_COUNT) return [0, selection.cellCount];
  return memoizeResult(selection, `range ${end}`, () => {
    const isRow = (cell: Cell): boolean =>
      isFilled(cell) && readLeniently(cell, selection) !== null;
    const indexes = findEndIndexes(selection, end, MAX_ROW_COUNT, isRow);
    if (indexes.length < MAX_ROW_COUNT) return [0, selection.cellCount];
    return end === "first"
      ? [0, indexes[MAX_ROW_COUNT - 1] + 1]
      : [indexes[0], selection.cellCount];
  });
}

/** `slot` must keep its source's format, so that the result depends on the rows alone. */
function readItemTexts(slot: Slot, selection: Selection, rowIndexes: number[]): NumberText[] {
  return memoizeResult(selection, `texts ${rowIndexes}`, () =>
    rowIndexes.map((index) => {
      const quantity = readQuantity(selection, index);
      const { text, numberFormat } = resolveNumber(slot, quantity);
      return { text, compactText: formatCompactNumber(quantity.value, numberFormat) };
    }),
  );
}

export function resolveSeries(
  slot: Slot,
  source: Selection,
  sharedRows?: SharedRows,
): { resolvedSlot: ResolvedSeries; notice?: SlotIssue } {
  const selection = splitLines(source);
  const [startIndex, endIndex] = sharedRows
    ? [sharedRows.rowIndexes[0], Math.max(...sharedRows.rowIndexes) + 1]
    : findSeriesRange(selection, slot.rowWindow ?? "last");
  const { numbers, ownIndexes, omitted } = memoizeResult(
    selection,
    `series ${startIndex} ${endIndex}`,
    () => {
      const numbers = readNumbers(selection, startIndex, endIndex);
      const ownIndexes: number[] = [];
      numbers.values.forEach((value, offset) => {
        if (!Number.isNaN(value)) ownIndexes.push(startIndex + offset);
      });
      return {
        numbers,
        ownIndexes,
        omitted: summarizeOmittedRows(selection, startIndex, endIndex),
      };
    },
  );
  const notice = checkNumberCount(selection, numbers);
  const getValue = (index: number): number => numbers.values[index - startIndex];
  const rowIndexes =
    sharedRows?.rowIndexes.filter((index) => !Number.isNaN(getValue(index))) ?? ownIndexes;
  const omittedSum = (slot.scaleFactor ?? 1) < 0 ? omitted.negativeSum : omitted.positiveSum;
  const resolvedSlot: ResolvedSeries = {
    kind: "series",
    value: rowIndexes.map((index) => scaleValue(getValue(index), slot)),
    rowIndexes,
    totalRowCount: ownIndexes.length + omitted.rowCount,
    omittedPositiveSum: omitted.isComplete ? scaleValue(omittedSum, slot) : null,
    numberFormat: getNumberFormat(slot, numbers.profile),
  };
  const { profile, unitConflict } = numbers;
  if (unitConflict && !keepsSourceFormat(slot)) throw new SlotError("mixed-units", unitConflict);
  const isUniform = !profile.hasUnequalUnits && !profile.hasMagnitude && profile.notations.size < 2;
  if (!isUniform && keepsSourceFormat(slot)) {
    resolvedSlot.itemTexts = readItemTexts(slot, selection, rowIndexes);
  }
  if (!unitConflict) return { resolvedSlot, notice };
  return {
    resolvedSlot: { ...resolvedSlot, hasUnitConflict: true },
    notice: createIssue(
      "incomparable-rows",
      `${unitConflict} They can be listed, but not charted.`,
    ),
  };
}
