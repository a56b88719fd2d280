/** Resolves number and progress slots. */
import type { Aggregate, Slot } from "../schema/slot";
import { aggregateNumbers, type Quantity } from "./aggregates";
import { getFillRatio, getShare } from "./arithmetic";
import {
  allowDecimals,
  DEFAULT_NUMBER_FORMAT,
  formatNumber,
  formatPercent,
  isPercentFormat,
  MISSING_TARGET_TEXT,
  MISSING_VALUE_TEXT,
} from "./formatNumber";
import { haveSameUnit, isMinuteReading } from "./readNumbers";
import type { ResolvedNumber, ResolvedProgress } from "./resolvedSlot";
import { describeCell, type Selection } from "./selection";
import { getNumberFormat, keepsSourceFormat, scaleValue } from "./slotFormat";
import { SlotError } from "./slotIssues";
import { groupDigits } from "./spreadsheetPatterns";

export const MISSING_NUMBER: ResolvedNumber = {
  kind: "number",
  value: null,
  text: MISSING_VALUE_TEXT,
  numberFormat: DEFAULT_NUMBER_FORMAT,
};

/** Returns the source's own text for a value, where that is more faithful than a rewritten one. */
function findSourceText({ value, profile, cellText }: Quantity): string | null {
  // A zero can be written as `-0.00` or `$ -`.
  if (cellText === undefined || (value === 0 && /[-−–(]/.test(cellText))) return null;
  if (profile.isDisplayText) return cellText.replace(/\s{2,}/g, " ");
  const isUnsafeInteger = /^-?\d{16,}$/.test(cellText) && profile.example !== null;
  return isUnsafeInteger ? groupDigits(cellText) : null;
}

export function resolveNumber(slot: Slot, quantity: Quantity): ResolvedNumber {
  const value = scaleValue(quantity.value, slot);
  const numberFormat = getNumberFormat(slot, quantity.profile);
  const sourceText = keepsSourceFormat(slot) ? findSourceText(quantity) : null;
  return {
    kind: "number",
    value,
    text: sourceText ?? formatNumber(value, numberFormat),
    numberFormat,
  };
}

/** Reads a target from data. It is in the unit of `quantity`, so the slot's scale applies to it. */
export function readTarget(
  slot: Slot,
  selection: Selection,
  aggregate: Aggregate,
  quantity: Quantity,
): number {
  const { value, profile } = aggregateNumbers(selection, aggregate);
  const target = scaleValue(value, slot);
  if (!quantity.profile.example || !profile.example) return target;
  if (!haveSameUnit(quantity.profile.example, profile.example)) {
    throw new SlotError(
      "mixed-units",
      `${describeCell(selection, 0)}, which isn't in the value's unit.`,
    );
  }
  // Beside `1:00:00`, `45:30` is in minutes and seconds, though it was read as hours.
  const [isValueShort, isTargetShort] = [quantity.profile, profile].map(
    ({ notations }) => notations.has("h:mm") && !notations.has("h:mm:ss") && !notations.has("m:ss"),
  );
  if (isValueShort === isTargetShort) return target;
  if (isValueShort) return isMinuteReading(quantity.value, value) ? target * 60 : target;
  return quantity.profile.notations.has("m:ss") ? target / 60 : target;
}

export function resolveProgress(number: ResolvedNumber, target: number | null): ResolvedProgress {
  const { value, numberFormat } = number;
  const share = getShare(value, target);
  const missingText = target ? MISSING_VALUE_TEXT : MISSING_TARGET_TEXT;
  return {
    ...number,
    kind: "progress",
    target,
    targetText:
      target === null
        ? MISSING_TARGET_TEXT
        : formatNumber(target, allowDecimals(target, numberFormat)),
    ratio: getFillRatio(value, target),
    // A goal that is not reached never reads 100%.
    percentText:
      share === null ? missingText : formatPercent(share < 1 ? Math.min(share, 0.99) : share),
  };
}

/** Returns the typed target; that of a percentage is 100% until the user sets one. */
export function getTypedTarget({ target }: Slot, { numberFormat }: ResolvedNumber): number | null {
  return target ?? (isPercentFormat(numberFormat) ? 1 : null);
}
