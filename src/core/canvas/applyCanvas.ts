/** Makes a canvas the layout of a design. */
import type { Design } from "../schema/design";
import { createSlot, type Slot } from "../schema/slot";
import { getCanvasDocument } from "./canvasDocument";
import type { CanvasDocument, TemplateDocument } from "./canvasSchema";
import { createDeclaredSlots } from "./canvasSlots";

/** A three-way merge: a field follows the declaration until the user changes it in the Content tab. */
function mergeSlot(slot: Slot, declared: Slot, previouslyDeclared: Slot): Slot {
  const mergeField = <Field extends keyof Slot>(field: Field): Slot[Field] =>
    (slot[field] === previouslyDeclared[field] ? declared : slot)[field];
  const typedValue = slot.source === "typed" ? mergeField("typedValue") : slot.typedValue;
  return {
    ...slot,
    kind: declared.kind,
    typedValue,
    isSample: typedValue === slot.typedValue ? slot.isSample : declared.isSample,
    target: mergeField("target"),
    format: mergeField("format"),
    rowWindow: mergeField("rowWindow"),
  };
}

/** Selects the layout of `document`, and adds each of `declaredSlots` whose key the design lacks. */
export function adoptDocument(
  design: Design,
  document: TemplateDocument,
  text: string,
  declaredSlots: Slot[],
): Design {
  const existingKeys = new Set(design.slots.map(({ key }) => key));
  const slots = [...design.slots, ...declaredSlots.filter(({ key }) => !existingKeys.has(key))];
  return "root" in document
    ? { ...design, slots, layoutId: "custom", canvas: document, canvasText: text }
    : { ...design, slots, layoutId: document.layoutId };
}

/**
 * `text` is the source of `document`. Existing slots keep their source, and a linked
 * template is unlinked, because it would replace this canvas.
 */
export function applyCanvas(design: Design, document: CanvasDocument, text: string): Design {
  const previousDocument = getCanvasDocument(design);
  const previousSlots = previousDocument ? createDeclaredSlots(previousDocument) : [];
  const declaredSlots = createDeclaredSlots(document);
  const slots = design.slots.map((slot) => {
    const { key, kind } = slot;
    const declared = declaredSlots.find((candidate) => candidate.key === key);
    const previous = previousSlots.find((candidate) => candidate.key === key);
    return declared ? mergeSlot(slot, declared, previous ?? createSlot({ key, kind })) : slot;
  });
  return adoptDocument({ ...design, slots, templateUrl: null }, document, text, declaredSlots);
}
