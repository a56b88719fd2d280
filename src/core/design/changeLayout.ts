/** Switches a design's layout. Values survive by slot key, and unused slots are kept. */
import type { Design, LayoutId } from "../schema/design";
import { createSlot, type Slot } from "../schema/slot";
import { addSampleContent } from "./sampleSlots";
import { getSlotDefinitions, getVisibleSlots } from "./slotDefinitions";

/**
 * Slots that come into view hold samples only while no slot is bound, so that no invented number
 * appears beside real data. A linked template would override the layout, so it is unlinked.
 */
export function changeLayout(design: Design, layoutId: LayoutId, now: number): Design {
  const nextDesign = { ...design, layoutId, templateUrl: null };
  if (layoutId === "custom") return nextDesign;

  const isBound = design.slots.some(({ source }) => source !== "typed");
  const previousKeys = new Set(getSlotDefinitions(design).map(({ key }) => key));
  const removeHiddenSample = (slot: Slot): Slot =>
    slot.isSample && slot.source === "typed" && !previousKeys.has(slot.key)
      ? createSlot({ key: slot.key, kind: slot.kind })
      : slot;
  const slotsByKey = new Map(design.slots.map((slot) => [slot.key, slot]));
  for (const slot of getVisibleSlots(nextDesign)) {
    slotsByKey.set(
      slot.key,
      isBound ? removeHiddenSample(slot) : addSampleContent(nextDesign, slot, now),
    );
  }
  return { ...nextDesign, slots: [...slotsByKey.values()] };
}
