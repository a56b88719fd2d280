/** The stored result of each bound slot, shown when its data is not loaded or is a bad response. */
import * as v from "valibot";

import { createRecordSchema, numberSchema, timestampSchema } from "../schema/fields";
import type { ResolvedSlot } from "./resolvedSlot";

const numberFormat = v.object({
  pattern: v.nullable(v.string()),
  unit: v.optional(v.string()),
  prefix: v.optional(v.string()),
  suffix: v.optional(v.string()),
  decimalSeparator: v.optional(v.string()),
  groupSeparator: v.optional(v.string()),
  hasIndianGrouping: v.optional(v.boolean()),
  hasParentheses: v.optional(v.boolean()),
});
const textFields = { value: v.nullable(v.string()), text: v.string() };
const numberFields = { value: v.nullable(numberSchema), text: v.string(), numberFormat };
const rowFields = { rowIndexes: v.array(numberSchema), totalRowCount: numberSchema };

const resolvedSlotSchema: v.GenericSchema<unknown, ResolvedSlot> = v.variant("kind", [
  v.object({ kind: v.literal("text"), ...textFields }),
  v.object({ kind: v.literal("date"), ...textFields }),
  v.object({ kind: v.literal("number"), ...numberFields }),
  v.object({
    kind: v.literal("progress"),
    ...numberFields,
    target: v.nullable(numberSchema),
    targetText: v.string(),
    ratio: v.nullable(numberSchema),
    percentText: v.string(),
  }),
  v.object({ kind: v.literal("list"), value: v.nullable(v.array(v.string())), ...rowFields }),
  v.object({
    kind: v.literal("series"),
    value: v.nullable(v.array(numberSchema)),
    ...rowFields,
    omittedPositiveSum: v.nullable(numberSchema),
    numberFormat,
    itemTexts: v.optional(v.array(v.object({ text: v.string(), compactText: v.string() }))),
    hasUnitConflict: v.optional(v.boolean()),
  }),
]);

/** Indexed by slot key. */
export const lastGoodValuesSchema = createRecordSchema(
  v.string(),
  v.object({
    /** Covers everything but the payload that `resolvedSlot` depends on, paired slots included. */
    bindingHash: v.string(),
    fetchedAt: timestampSchema,
    /** True when a later response failed to deliver this slot. */
    isStale: v.boolean(),
    resolvedSlot: resolvedSlotSchema,
  }),
);

export type LastGoodValues = v.InferOutput<typeof lastGoodValuesSchema>;
