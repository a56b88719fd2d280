/** The slots that a design's current layout or canvas shows. */
import { getCanvasDocument } from "../canvas/canvasDocument";
import { getCanvasSlotDefinitions } from "../canvas/canvasSlots";
import { LAYOUTS } from "../layouts/layouts";
import type { Design } from "../schema/design";
import { createSlot, type Slot, type SlotDefinition } from "../schema/slot";

export function getSlotDefinitions(design: Design): SlotDefinition[] {
  if (design.layoutId !== "custom") return LAYOUTS[design.layoutId].slots;
  const document = getCanvasDocument(design);
  return document ? getCanvasSlotDefinitions(document) : [];
}

/** Each slot has the kind that the layout declares; one that the design lacks is empty. */
export function getVisibleSlots(design: Design): Slot[] {
  return getSlotDefinitions(design).map(({ key, kind }) => {
    const slot = design.slots.find((candidate) => candidate.key === key);
    return slot?.kind === kind ? slot : createSlot({ ...slot, key, kind });
  });
}
