/** Reduces a selection to one number, or to the one cell that an aggregate names. */
import type { Aggregate } from "../schema/slot";
import { computeStatistics, removeFloatError } from "./arithmetic";
import { isContainer } from "./jsonPath";
import { memoizeResult } from "./memoize";
import { createProfile, type NumberProfile } from "./numberProfile";
import { type Numbers, readNumbers } from "./readNumbers";
import {
  countCells,
  describeCell,
  findEndIndexes,
  readCellText,
  type Selection,
} from "./selection";
import { catchSlotError, createIssue, SlotError, type SlotIssue } from "./slotIssues";

export type Quantity = {
  value: number;
  profile: NumberProfile;
  /** The text of the cell, when `value` is that of one cell. */
  cellText?: string;
  notice?: SlotIssue;
};

export function isPositional(aggregate: Aggregate): aggregate is "first" | "last" | "previous" {
  return aggregate === "first" || aggregate === "last" || aggregate === "previous";
}

export function createEmptyError({ name }: Selection): SlotError {
  return new SlotError("empty", `${name} is empty.`);
}

/** Returns the trimmed text of a cell; throws a SlotError unless it is one value. */
export function readValueText(selection: Selection, index: number): string {
  const cell = selection.getCell(index);
  if (typeof cell === "number" && !Number.isFinite(cell)) {
    throw new SlotError("not-a-value", `${selection.getCellName(index)} is too large to show.`);
  }
  if (!isContainer(cell)) return readCellText(selection, index);
  const message = `${selection.getCellName(index)} holds several values. Choose one of them.`;
  throw new SlotError("not-a-value", message);
}

export function findCellIndex(
  selection: Selection,
  position: "first" | "last" | "previous",
): number {
  return memoizeResult(selection, position, () => {
    const count = position === "previous" ? 2 : 1;
    const indexes = findEndIndexes(selection, position === "first" ? "first" : "last", count);
    if (indexes.length === 0) throw createEmptyError(selection);
    // A formula error in the last cell also holds back `previous`, so that the two stay comparable.
    readCellText(selection, indexes[indexes.length - 1]);
    if (indexes.length === count) return indexes[0];
    throw new SlotError("empty", `${selection.name} has only one value so far.`);
  });
}

/** Returns the notice about skipped text; throws a SlotError when there is no number at all. */
export function checkNumberCount(selection: Selection, numbers: Numbers): SlotIssue | undefined {
  const { numberCount, textCount, firstTextIndex } = numbers;
  if (textCount === 0) {
    if (numberCount === 0) throw createEmptyError(selection);
    return undefined;
  }
  const example = describeCell(selection, firstTextIndex);
  if (numberCount === 0) {
    readValueText(selection, firstTextIndex);
    throw new SlotError("not-a-number", `${example}, which isn't a number.`);
  }
  const subject = textCount === 1 ? "1 cell isn't a number" : `${textCount} cells aren't numbers`;
  const verb = textCount === 1 ? "is" : "are";
  return createIssue("skipped-text", `${subject} and ${verb} left out. ${example}.`);
}

/** Throws a SlotError when the numbers have conflicting units. */
export function readAllNumbers(selection: Selection): Numbers {
  return memoizeResult(selection, "numbers", () => {
    const numbers = readNumbers(selection, 0, selection.cellCount);
    if (numbers.unitConflict) throw new SlotError("mixed-units", numbers.unitConflict);
    return numbers;
  });
}

export function readQuantity(selection: Selection, index: number): Quantity {
  const numbers = readNumbers(selection, index, index + 1);
  checkNumberCount(selection, numbers);
  const { values, profile } = numbers;
  const cellText = readCellText(selection, index);
  // Only the rest of the column tells whether `45:30` is in hours or in minutes.
  const column = profile.notations.has("h:mm") && catchSlotError(() => readAllNumbers(selection));
  if (column && !(column instanceof SlotError)) {
    return { value: column.values[index], profile: column.profile, cellText };
  }
  return { value: values[0], profile, cellText };
}

function computeQuantity(selection: Selection, aggregate: Aggregate): Quantity {
  if (aggregate === "count") {
    const value = countCells(selection, (index) => readCellText(selection, index) !== "");
    return { value, profile: createProfile(false) };
  }
  if (isPositional(aggregate)) return readQuantity(selection, findCellIndex(selection, aggregate));
  const { statistics, profile, notice } = memoizeResult(selection, "statistics", () => {
    const numbers = readAllNumbers(selection);
    const { sum, min, max } = computeStatistics(numbers.values);
    return {
      statistics: { sum, min, max, average: removeFloatError(sum / numbers.numberCount) },
      profile: numbers.profile,
      notice: checkNumberCount(selection, numbers),
    };
  });
  return { value: statistics[aggregate], profile, notice };
}

/** Covers all rows. The result is memoized, so a second call takes constant time. */
export function aggregateNumbers(selection: Selection, aggregate: Aggregate): Quantity {
  return memoizeResult(selection, `number ${aggregate}`, () =>
    computeQuantity(selection, aggregate),
  );
}
