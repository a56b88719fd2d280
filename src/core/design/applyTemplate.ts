/** Merges the last good response of a template URL into a design. Existing slots are unchanged. */
import { adoptDocument } from "../canvas/applyCanvas";
import type { TemplateDocument } from "../canvas/canvasSchema";
import { createDeclaredSlots } from "../canvas/canvasSlots";
import { parseTemplate } from "../canvas/parseCanvas";
import type { TemplateSnapshot } from "../schema/connection";
import type { Design } from "../schema/design";
import type { Slot } from "../schema/slot";
import { memoizeResult } from "../slots/memoize";
import { getSlotDefinitions } from "./slotDefinitions";

function getTemplateDocument(snapshot: TemplateSnapshot): TemplateDocument | null {
  return memoizeResult(snapshot, "template", () => parseTemplate(snapshot.payload).document);
}

/** An update reaches the Home Screen unseen, where sample data would pass for the user's own. */
function removeSampleData(slot: Slot): Slot {
  return slot.kind === "text" ? slot : { ...slot, typedValue: null, isSample: false, target: null };
}

/** Runs at render time, so a refresh never writes to the stored design. */
export function applyTemplate(design: Design, snapshot: TemplateSnapshot | null): Design {
  if (!snapshot || snapshot.url !== design.templateUrl) return design;
  const document = getTemplateDocument(snapshot);
  if (!document) return design;
  const declaredSlots = createDeclaredSlots(document).map(removeSampleData);
  return adoptDocument(design, document, snapshot.payload, declaredSlots);
}

/** Runs once, when the user links the URL and sees the result, so new slots take their defaults. */
export function linkDesignToTemplate(design: Design, snapshot: TemplateSnapshot): Design {
  const document = getTemplateDocument(snapshot);
  if (!document) return design;
  const linkedDesign = adoptDocument(
    design,
    document,
    snapshot.payload,
    createDeclaredSlots(document),
  );
  // A hidden sample of an earlier layout would appear if an update declared its key.
  const visibleKeys = new Set(getSlotDefinitions(linkedDesign).map(({ key }) => key));
  const slots = linkedDesign.slots.filter(
    ({ key, source, isSample }) => visibleKeys.has(key) || source !== "typed" || !isSample,
  );
  return { ...linkedDesign, slots, templateUrl: snapshot.url };
}
