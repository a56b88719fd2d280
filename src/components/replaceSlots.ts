import type { Design } from "../core/schema/design";
import type { Slot } from "../core/schema/slot";

/** Replaces slots by key, and appends those that only a linked template has declared so far. */
export function replaceSlots(design: Design, slots: Slot[]): Design {
  const slotsByKey = new Map([...design.slots, ...slots].map((slot) => [slot.key, slot]));
  return { ...design, slots: [...slotsByKey.values()] };
}
