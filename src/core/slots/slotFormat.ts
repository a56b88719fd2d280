/** Applies a slot's `scaleFactor` and `format` to what its cells hold. */
import type { Slot } from "../schema/slot";
import { removeFloatError } from "./arithmetic";
import { COMPACT_PATTERN, isDurationFormat, isPercentFormat, isValidFormat } from "./formatNumber";
import { getProfileFormat, getUnitlessFormat, type NumberProfile } from "./numberProfile";
import type { NumberFormat } from "./resolvedSlot";
import { createIssue, quoteText, SlotError, type SlotIssue } from "./slotIssues";
import { isDatePattern } from "./spreadsheetPatterns";

function isScaled({ scaleFactor }: Slot): boolean {
  return scaleFactor !== null && scaleFactor !== 1;
}

export function scaleValue(value: number, slot: Slot): number {
  // Adding zero turns -0 into 0.
  const result = isScaled(slot) ? removeFloatError(value * (slot.scaleFactor ?? 1)) : value + 0;
  if (Number.isFinite(result)) return result;
  throw new SlotError("not-a-number", "The result is too large to show.");
}

/** Returns the slot's `format`, or `null` when it is blank or invalid. */
function getSlotPattern({ format }: Slot): string | null {
  return format?.trim() && isValidFormat(format) ? format : null;
}

export function keepsSourceFormat(slot: Slot): boolean {
  return !isScaled(slot) && !getSlotPattern(slot);
}

/** Returns the slot's `format` when it writes a calendar date or a time of day. */
export function getDatePattern(slot: Slot): string | undefined {
  const pattern = getSlotPattern(slot);
  return pattern && pattern !== COMPACT_PATTERN && isDatePattern(pattern) ? pattern : undefined;
}

export function findFormatIssue(slot: Slot): SlotIssue | null {
  if (!slot.format?.trim() || getSlotPattern(slot)) return null;
  const message = `${quoteText(slot.format)} isn't a format. Put words in quotes, as in 0.0" km".`;
  return createIssue("invalid-format", message);
}

export function getNumberFormat(slot: Slot, profile: NumberProfile): NumberFormat {
  const pattern = getSlotPattern(slot);
  if (pattern && pattern !== COMPACT_PATTERN) return { pattern };
  // Scaling changes the unit: 5200 m times 0.001 is not 5.2 m.
  const format = isScaled(slot) ? getUnitlessFormat(profile) : getProfileFormat(profile);
  const isCompact = pattern && !isPercentFormat(format) && !isDurationFormat(format);
  return isCompact ? { ...format, pattern } : format;
}
