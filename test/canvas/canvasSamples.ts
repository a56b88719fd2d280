/** Builds, validates and renders canvases for the tests in this directory. */
import { applyCanvas } from "../../src/core/canvas/applyCanvas";
import { parseCanvas } from "../../src/core/canvas/parseCanvas";
import { createDesign } from "../../src/core/design/createDesign";
import { resolveContent } from "../../src/core/design/resolveContent";
import type { Design } from "../../src/core/schema/design";
import type { SlotData } from "../../src/core/slots/resolveSlots";
import { renderSample } from "../support/widgetSamples";

/** One slot of each kind, and one without a value. `launch` is 11 days after `SAMPLE_TIME`. */
export const SAMPLE_SLOTS = {
  state: { kind: "text", default: "OK" },
  count: { kind: "number", default: 42 },
  revenue: { kind: "progress", default: "$8,200", target: 10000 },
  launch: { kind: "date", default: "2027-06-21" },
  names: { kind: "list", default: ["North", "South", "East"] },
  sales: { kind: "series", default: [40, 20, 10] },
  empty: { kind: "number" },
};

export function createText(text: string, fields = {}) {
  return { type: "text", text, ...fields };
}

export function createStack(children: object[], fields = {}) {
  return { type: "vstack", ...fields, children };
}

export function writeCanvas(root: unknown, slots: object = SAMPLE_SLOTS) {
  return JSON.stringify({ version: 1, slots, root }, null, 2);
}

export function applyText(text: string, design = createDesign({ size: "large" })) {
  const { document, errors } = parseCanvas(text);
  if (!document) throw new Error(`Expected a valid canvas: ${JSON.stringify(errors)}\n${text}`);
  return applyCanvas(design, document, text);
}

export function renderWithData(design: Design, data?: SlotData) {
  return renderSample(
    design,
    undefined,
    resolveContent(design, () => data, {}),
  );
}

export function renderRoot(root: object, fields: Partial<Design> = {}, data?: SlotData) {
  return renderWithData(
    applyText(writeCanvas(root), createDesign({ size: "large", ...fields })),
    data,
  );
}
