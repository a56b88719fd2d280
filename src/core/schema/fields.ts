/** Field schemas that several records share. */
import * as z from "zod/mini";

/** Record ids appear in file names and storage keys, so the alphabet is restricted. */
export const recordIdSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));

/** The output of `Date.prototype.toISOString`; lexicographic order equals time order. */
export const timestampSchema = z.string().check(z.regex(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/));

export const hexColorSchema = z.string().check(z.regex(/^#[\da-f]{6}$/i));
