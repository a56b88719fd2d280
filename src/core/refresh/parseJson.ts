/** Decodes JSON text that the app or the widget extension stored. */
import type * as z from "zod/mini";

/** Returns `null` when `text` is absent, malformed, or does not match `schema`. */
export function parseJson<Output>(
  text: string | null,
  schema: z.ZodMiniType<Output>,
): Output | null {
  try {
    return schema.safeParse(JSON.parse(text ?? "null")).data ?? null;
  } catch {
    return null;
  }
}
