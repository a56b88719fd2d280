/** Resolves date slots, and reads the dates of text and list slots that have a date format. */
import type { Aggregate, Slot } from "../schema/slot";
import { createEmptyError, findCellIndex, isPositional, readValueText } from "./aggregates";
import { isFilled } from "./cellText";
import { formatDate, formatIsoDate } from "./dates";
import { memoizeResult } from "./memoize";
import { parseDate, parseEpochTime, type TimeScale } from "./parseDate";
import type { ResolvedDate } from "./resolvedSlot";
import { describeCell, findEndIndexes, type Selection } from "./selection";
import { getDatePattern } from "./slotFormat";
import { SlotError } from "./slotIssues";

/** Returns milliseconds, or `null` for a cell that is no date. Throws if it is ambiguous. */
export function readTime(
  selection: Selection,
  index: number,
  scale: TimeScale = "epoch",
): number | null {
  const text = readValueText(selection, index);
  const time = parseEpochTime(text, scale) ?? parseDate(text, selection.locale.getDateOrder, scale);
  if (time !== "ambiguous") return time;
  const message = `${describeCell(selection, index)}. Choose whether the day or the month comes first.`;
  throw new SlotError("ambiguous-date", message);
}

function createNotDateError(selection: Selection, index: number): SlotError {
  return new SlotError("not-a-date", `${describeCell(selection, index)}, which isn't a full date.`);
}

function findExtremeTime(selection: Selection, aggregate: "min" | "max"): number {
  let extremeTime: number | null = null;
  for (let index = 0; index < selection.cellCount; index++) {
    const time = isFilled(selection.getCell(index)) ? readTime(selection, index) : null;
    if (time !== null) extremeTime = Math[aggregate](extremeTime ?? time, time);
  }
  if (extremeTime !== null) return extremeTime;
  const [firstIndex] = findEndIndexes(selection, "first", 1);
  throw firstIndex === undefined
    ? createEmptyError(selection)
    : createNotDateError(selection, firstIndex);
}

function aggregateTimes(selection: Selection, aggregate: Aggregate): number {
  if (aggregate === "min" || aggregate === "max") return findExtremeTime(selection, aggregate);
  if (!isPositional(aggregate)) {
    throw new SlotError("invalid-aggregate", "Choose which one of the dates to use.");
  }
  const index = findCellIndex(selection, aggregate);
  const time = readTime(selection, index);
  if (time === null) throw createNotDateError(selection, index);
  return time;
}

export function resolveDate(slot: Slot, selection: Selection, aggregate: Aggregate): ResolvedDate {
  const pattern = getDatePattern(slot);
  // The calendar date is cached instead of the time, so that it survives a change of time zone.
  return memoizeResult(selection, `date ${aggregate} ${pattern}`, () => {
    const time = aggregateTimes(selection, aggregate);
    return { kind: "date", value: formatIsoDate(time), text: formatDate(time, pattern) };
  });
}
