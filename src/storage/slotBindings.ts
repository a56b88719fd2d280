/** Keeps the references from slots to connections consistent. */
import type { Design } from "../core/schema/design";
import { createSlot, type Slot } from "../core/schema/slot";

export function isBoundTo(slot: Slot, connectionId: string): boolean {
  return slot.source !== "typed" && slot.connectionId === connectionId;
}

/** Turns each slot of a deleted connection into an empty typed slot; returns `design` if none. */
export function unbindSlots(design: Design, isDeleted: (connectionId: string) => boolean): Design {
  const isDangling = (slot: Slot): boolean =>
    slot.connectionId !== null && isDeleted(slot.connectionId);
  if (!design.slots.some(isDangling)) return design;
  const slots = design.slots.map((slot) => {
    if (!isDangling(slot)) return slot;
    const { key, kind, format, target } = slot;
    const typedValue = slot.source === "typed" ? slot.typedValue : null;
    return createSlot({ key, kind, format, target, typedValue });
  });
  return { ...design, slots };
}
