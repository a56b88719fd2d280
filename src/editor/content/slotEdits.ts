/** Applies an edit to a slot, together with what must change so that no number is misread. */
import { replaceSlots } from "../../components/replaceSlots";
import type { Design } from "../../core/schema/design";
import { createSlot, type Slot } from "../../core/schema/slot";

export type SlotChange = Partial<Omit<Slot, "key" | "kind">>;

/** Matches typed numbers that carry their own currency, unit, percent sign or clock notation. */
const OWN_UNIT_PATTERN = /[^\d\s.,+-]/;

function getImpliedChange(slot: Slot, change: SlotChange): SlotChange {
  const { key, kind, typedValue, target } = slot;
  if (change.source === "typed") return createSlot({ key, kind, typedValue, target });
  if (change.typedValue !== undefined) {
    const isNumeric = kind === "number" || kind === "progress" || kind === "series";
    const text = change.typedValue ?? "";
    const hasOwnUnit = isNumeric && /\d/.test(text) && OWN_UNIT_PATTERN.test(text);
    return { isSample: false, ...(hasOwnUnit && { format: null }) };
  }
  if (change.target !== undefined) return { isSample: false };
  // A count has neither the currency nor the scale of the values that it counts.
  if (change.aggregate && (change.aggregate === "count") !== (slot.aggregate === "count")) {
    return { format: null, scaleFactor: null };
  }
  return {};
}

/** A scale describes the data, so it applies to every slot of `design` that reads the same field. */
export function changeSlot(design: Design, slot: Slot, change: SlotChange): Design {
  const { scaleFactor } = change;
  const rescaledSlots = design.slots.flatMap((other) =>
    scaleFactor !== undefined &&
    other.source !== "typed" &&
    other.connectionId === slot.connectionId &&
    other.selector === slot.selector &&
    other.aggregate !== "count"
      ? { ...other, scaleFactor }
      : [],
  );
  return replaceSlots(design, [
    ...rescaledSlots,
    { ...slot, ...getImpliedChange(slot, change), ...change },
  ]);
}
