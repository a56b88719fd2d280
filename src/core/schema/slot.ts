/** A Slot: one piece of a design's content, typed by the user or bound to a connection. */
import * as v from "valibot";

import { numberSchema, recordIdSchema } from "./fields";

export const SLOT_KINDS = ["text", "number", "progress", "date", "list", "series"] as const;
const SLOT_SOURCES = ["typed", "column", "cell", "fixed"] as const;
const AGGREGATES = ["first", "last", "previous", "sum", "average", "min", "max", "count"] as const;

export const slotSchema = v.object({
  key: v.string(),
  kind: v.picklist(SLOT_KINDS),
  source: v.picklist(SLOT_SOURCES),
  /** Numbers use a decimal point, dates are ISO, and a list or series has one item per line. */
  typedValue: v.nullable(v.string()),
  /** True while `typedValue` is a template, layout or canvas default that the user has not edited. */
  isSample: v.boolean(),
  connectionId: v.nullable(recordIdSchema),
  selector: v.nullable(v.string()),
  format: v.nullable(v.string()),
  /** In the units of the scaled value: 1 is 100% for a percent, and a duration is in days. */
  target: v.nullable(numberSchema),
  /** `null` means `last`. */
  aggregate: v.nullable(v.picklist(AGGREGATES)),
  /** `null` means `first` for a list and `last` for a series. */
  rowWindow: v.nullable(v.picklist(["first", "last"])),
  /** `null` means 1. */
  scaleFactor: v.nullable(numberSchema),
  /** A cell, name, path or column total (`C:C`) on the same connection; `null` means that `target` applies. */
  targetSelector: v.nullable(v.string()),
});

export type Slot = v.InferOutput<typeof slotSchema>;
export type SlotKind = Slot["kind"];
export type SlotSource = Slot["source"];
export type Aggregate = (typeof AGGREGATES)[number];

/** A slot that a layout or a canvas declares; the Content tab shows one row for each. */
export type SlotDefinition = {
  key: string;
  kind: SlotKind;
  label: string;
};

/** Returns an empty typed slot with `fields` applied. */
export function createSlot(fields: Pick<Slot, "key" | "kind"> & Partial<Slot>): Slot {
  return {
    source: "typed",
    typedValue: null,
    isSample: false,
    connectionId: null,
    selector: null,
    format: null,
    target: null,
    aggregate: null,
    rowWindow: null,
    scaleFactor: null,
    targetSelector: null,
    ...fields,
  };
}
