/** Reads a Design whose omitted fields take their defaults, a canvas document or a template. */
import * as v from "valibot";

import { adoptDocument, applyCanvas } from "../../src/core/canvas/applyCanvas";
import { getCanvasDocument } from "../../src/core/canvas/canvasDocument";
import {
  createCanvasErrors,
  locateIssues,
  type PathIssue,
} from "../../src/core/canvas/canvasErrors";
import { createDeclaredSlots } from "../../src/core/canvas/canvasSlots";
import { findCanvasIssues } from "../../src/core/canvas/documentIssues";
import { parseCanvas, parseTemplate } from "../../src/core/canvas/parseCanvas";
import { readJson } from "../../src/core/canvas/readJson";
import { createObjectSchema, findSchemaIssues } from "../../src/core/canvas/schemaIssues";
import { createDesign } from "../../src/core/design/createDesign";
import { type Design, designSchema } from "../../src/core/schema/design";
import { createSlot, slotSchema } from "../../src/core/schema/slot";
import { InputError } from "./inputError";

const partialSlotSchema = createObjectSchema({
  ...v.partial(slotSchema).entries,
  key: slotSchema.entries.key,
});
const placementEntries = designSchema.entries.photoPlacement.wrapped.entries;
const placementSchema = createObjectSchema({
  ...placementEntries,
  tonalRange: createObjectSchema(placementEntries.tonalRange.entries),
});
const partialDesignSchema = createObjectSchema({
  ...v.partial(designSchema).entries,
  colors: v.optional(createObjectSchema(v.partial(designSchema.entries.colors).entries)),
  photoPlacement: v.nullish(placementSchema),
  slots: v.optional(v.array(partialSlotSchema)),
});

type PartialDesign = v.InferOutput<typeof partialDesignSchema>;

function readDocument(text: string, isTemplate: boolean): Design {
  const { document, errors } = isTemplate ? parseTemplate(text) : parseCanvas(text);
  if (!document) throw new InputError(errors);
  return adoptDocument(createDesign(), document, text, createDeclaredSlots(document));
}

function findDesignIssues(value: object): PathIssue[] {
  const issues = findSchemaIssues(partialDesignSchema, value);
  const { canvas } = value as PartialDesign;
  if (issues.length > 0 || !canvas) return issues;
  return findCanvasIssues(canvas).map((issue) => ({ ...issue, path: ["canvas", ...issue.path] }));
}

function completeDesign({ slots = [], colors, ...fields }: PartialDesign): Design {
  // The kind that a layout declares overrides this default.
  const design = createDesign({
    ...fields,
    slots: slots.map((slot) => createSlot({ kind: "text", ...slot })),
  });
  design.colors = { ...design.colors, ...colors };
  const canvas = (fields.layoutId ?? "custom") === "custom" ? getCanvasDocument(design) : null;
  if (!canvas) return design;
  // Applied as a new canvas, its declarations fill the omitted fields of the given slots.
  return applyCanvas({ ...design, canvas: null }, canvas, JSON.stringify(canvas));
}

export function readDesign(text: string): Design {
  const { value, issues: syntaxIssues } = readJson(text);
  if (typeof value !== "object" || value === null) return readDocument(text, false);
  if ("root" in value || "version" in value) return readDocument(text, "layoutId" in value);
  const issues = [...syntaxIssues, ...locateIssues(text, findDesignIssues(value))];
  if (issues.length > 0) throw new InputError(createCanvasErrors(text, issues));
  return completeDesign(value);
}
