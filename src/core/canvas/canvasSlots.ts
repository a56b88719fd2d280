/** The slots that a canvas or a template declares. */
import { type JsonObject } from "../schema/fields";
import { createSlot, type Slot, type SlotDefinition } from "../schema/slot";
import type { CanvasDocument, TemplateDocument } from "./canvasSchema";
import { listNodes } from "./listNodes";
import { listReferences, ROW_KINDS } from "./references";

/** Writes `monthlyRevenue` or `monthly_revenue` as `Monthly revenue`. */
function formatLabel(key: string): string {
  const words = key.replace(/([a-z])([A-Z\d])/g, "$1 $2").replace(/[_-]+/g, " ");
  return words[0].toUpperCase() + words.slice(1).toLowerCase();
}

export function getCanvasSlotDefinitions({ slots = {} }: CanvasDocument): SlotDefinition[] {
  return Object.entries(slots).map(([key, { kind, label }]) => ({
    key,
    kind,
    label: label || formatLabel(key),
  }));
}

/** Returns one typed slot per declaration, holding its sample default. */
export function createDeclaredSlots(document: TemplateDocument): Slot[] {
  return Object.entries(document.slots ?? {}).map(([key, declaration]) => {
    const { kind, default: defaultValue, target = null, format = null } = declaration;
    return createSlot({
      key,
      kind,
      typedValue: defaultValue === undefined ? null : [defaultValue].flat().join("\n"),
      isSample: defaultValue !== undefined,
      target,
      format,
      rowWindow: declaration.rowWindow ?? null,
    });
  });
}

/** Lists the slot keys and placeholder references anywhere inside `value`. */
function listNestedReferences(value: unknown, property?: string): string[] {
  if (typeof value === "string") return property === "slot" ? [value] : listReferences(value);
  return Object.entries(value ?? {}).flatMap(([key, child]) => listNestedReferences(child, key));
}

/** Returns the key that `node` repeats over, then the other list and series keys used inside it. */
export function getRowGroup({ slots = {} }: CanvasDocument, node: JsonObject): string[] {
  const keys = new Set([String(node.repeat), ...listNestedReferences(node)]);
  return [...keys].filter((key) => ROW_KINDS.includes(slots[key]?.kind));
}

export function getCanvasRowGroups(document: CanvasDocument): string[][] {
  return listNodes(document)
    .filter(({ node }) => node.repeat !== undefined)
    .map(({ node }) => getRowGroup(document, node));
}
