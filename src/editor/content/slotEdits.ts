/** Applies an edit to a slot, together with what must change so that no number is misread. */
import { getTargetUnit, isSameField, replaceSlots } from "../../components/slotBindings";
import type { Design } from "../../core/schema/design";
import { createSlot, type Slot } from "../../core/schema/slot";
import { parseTypedNumber } from "../../core/slots/typedInput";

export type SlotChange = Partial<Omit<Slot, "key" | "kind">>;

/** Matches typed numbers that carry their own currency, unit, percent sign or clock notation. */
const OWN_UNIT_PATTERN = /[^\d\s.,+-]/;

/** Retyping `45%` passes through the plain number `45`, so a target that suits the new unit is kept. */
const MAX_PLAUSIBLE_TARGETS = { number: Infinity, percent: 2, duration: 5 };

function getTypingChange(slot: Slot, text: string): SlotChange {
  const isNumeric = ["number", "progress", "series"].includes(slot.kind);
  const hasOwnUnit = text
    .split("\n")
    .some((line) => OWN_UNIT_PATTERN.test(line) && parseTypedNumber(line, "."));
  if (!isNumeric || !hasOwnUnit) return { isSample: false };
  const unit = getTargetUnit({ ...slot, typedValue: text, format: null }, null);
  const isTargetKept =
    unit === getTargetUnit(slot, null) || (slot.target ?? 0) <= MAX_PLAUSIBLE_TARGETS[unit];
  return { isSample: false, format: null, target: isTargetKept ? slot.target : null };
}

function getImpliedChange(slot: Slot, change: SlotChange): SlotChange {
  const { key, kind, typedValue, target } = slot;
  if (change.source === "typed") return createSlot({ key, kind, typedValue, target });
  if (change.typedValue !== undefined) return getTypingChange(slot, change.typedValue ?? "");
  if (change.target !== undefined) return { isSample: false };
  // A count has neither the currency nor the scale of the values that it counts.
  if (change.aggregate && (change.aggregate === "count") !== (slot.aggregate === "count")) {
    return { format: null, scaleFactor: null };
  }
  return {};
}

/** Returns `other`, a slot that reads the same field as the changed one, if `change` affects it. */
function updateRelatedSlot(other: Slot, { aggregate, scaleFactor }: SlotChange): Slot[] {
  // The row before the latest cannot be compared with a total or an average.
  if (
    aggregate &&
    aggregate !== "last" &&
    other.key === "previousValue" &&
    other.aggregate === "previous"
  ) {
    return [createSlot({ key: other.key, kind: other.kind })];
  }
  // A scale describes the data, not one slot.
  return scaleFactor !== undefined && other.aggregate !== "count"
    ? [{ ...other, scaleFactor }]
    : [];
}

export function changeSlot(design: Design, slot: Slot, change: SlotChange): Design {
  const relatedSlots = design.slots
    .filter((other) => slot.source !== "typed" && isSameField(other, slot))
    .flatMap((other) => updateRelatedSlot(other, change));
  return replaceSlots(design, [
    ...relatedSlots,
    { ...slot, ...getImpliedChange(slot, change), ...change },
  ]);
}
