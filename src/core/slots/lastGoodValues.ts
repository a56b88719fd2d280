/** The stored result of each bound slot, shown when its data is not loaded or is a bad response. */
import * as z from "zod/mini";

import { timestampSchema } from "../schema/fields";
import type { ResolvedSlot } from "./resolvedSlot";

const numberFormat = z.object({
  pattern: z.nullable(z.string()),
  unit: z.optional(z.string()),
  prefix: z.optional(z.string()),
  suffix: z.optional(z.string()),
  decimalSeparator: z.optional(z.string()),
  groupSeparator: z.optional(z.string()),
  hasIndianGrouping: z.optional(z.boolean()),
  hasParentheses: z.optional(z.boolean()),
});
const textFields = { value: z.nullable(z.string()), text: z.string() };
const numberFields = { value: z.nullable(z.number()), text: z.string(), numberFormat };
const rowFields = { rowIndexes: z.array(z.number()), totalRowCount: z.number() };

const resolvedSlotSchema: z.ZodMiniType<ResolvedSlot> = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("text"), ...textFields }),
  z.object({ kind: z.literal("date"), ...textFields }),
  z.object({ kind: z.literal("number"), ...numberFields }),
  z.object({
    kind: z.literal("progress"),
    ...numberFields,
    target: z.nullable(z.number()),
    targetText: z.string(),
    ratio: z.nullable(z.number()),
    percentText: z.string(),
  }),
  z.object({ kind: z.literal("list"), value: z.nullable(z.array(z.string())), ...rowFields }),
  z.object({
    kind: z.literal("series"),
    value: z.nullable(z.array(z.number())),
    ...rowFields,
    omittedPositiveSum: z.nullable(z.number()),
    numberFormat,
    itemTexts: z.optional(z.array(z.object({ text: z.string(), compactText: z.string() }))),
    hasUnitConflict: z.optional(z.boolean()),
  }),
]);

/** Indexed by slot key. */
export const lastGoodValuesSchema = z.record(
  z.string(),
  z.object({
    /** Covers everything but the payload that `resolvedSlot` depends on, paired slots included. */
    bindingHash: z.string(),
    fetchedAt: timestampSchema,
    /** True when a later response failed to deliver this slot. */
    isStale: z.boolean(),
    resolvedSlot: resolvedSlotSchema,
  }),
);

export type LastGoodValues = z.infer<typeof lastGoodValuesSchema>;
