/** Field schemas that several records share. */
import * as v from "valibot";

export type JsonObject = Record<string, unknown>;

/** Record ids appear in file names and storage keys, so the alphabet is restricted. */
export const recordIdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** The output of `Date.prototype.toISOString`; lexicographic order equals time order. */
export const timestampSchema = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/));

export const hexColorSchema = v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i));

/** `v.number` alone accepts `Infinity`, which JSON stores as `null`. */
export const numberSchema = v.pipe(v.number(), v.finite());

export const integerSchema = v.pipe(v.number(), v.safeInteger());

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Precedes an object schema in a pipe, because valibot's object schemas also accept an array. */
export const nonArraySchema = v.custom<unknown>(isJsonObject);

/** Unlike `v.record`, this neither skips nor drops the keys `constructor` and `prototype`. */
export function createRecordSchema<Value>(
  keySchema: v.GenericSchema<string>,
  valueSchema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Record<string, Value>> {
  return v.pipe(
    nonArraySchema,
    v.transform((record) => new Map(Object.entries(record as JsonObject))),
    v.map(keySchema, valueSchema),
    v.transform((entries) => Object.fromEntries(entries)),
  );
}
