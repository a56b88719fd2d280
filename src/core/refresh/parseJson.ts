/** Decodes JSON text that the app or the widget extension stored. */
import * as v from "valibot";

/** Returns `null` when `text` is absent, malformed, or does not match `schema`. */
export function parseJson<Output>(
  text: string | null,
  schema: v.GenericSchema<unknown, Output>,
): Output | null {
  try {
    return text === null ? null : v.parse(schema, JSON.parse(text));
  } catch {
    return null;
  }
}
