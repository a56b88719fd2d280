/** The syntax of references: `key` or `key.field`, written bare or as a `{{placeholder}}`. */
import type { SlotKind } from "../schema/slot";

/** The names that a placeholder can use without a declaration; no slot can take them. */
export const BUILT_IN_NAMES = ["title", "updatedAt", "rowNumber"];

export const ROW_KINDS: SlotKind[] = ["list", "series"];

export const FIELDS_BY_KIND: Record<SlotKind, string[]> = {
  text: [],
  number: [],
  progress: ["percent", "target"],
  date: ["days"],
  list: [],
  series: [],
};

/** Returns literal text at the even indexes, and the reference of each placeholder at the odd. */
export function splitPlaceholders(text: string): string[] {
  return text.split(/\{\{([^{}]*)\}\}/).map((part, index) => (index % 2 ? part.trim() : part));
}

export function listReferences(text: string): string[] {
  return splitPlaceholders(text).filter((_part, index) => index % 2 === 1);
}

/** Returns the reference of an operand that is exactly one placeholder. */
export function getOperandReference(operand: string): string | undefined {
  return /^\{\{([^{}]*)\}\}$/.exec(operand)?.[1].trim();
}

export function parseReference(reference: string): { key: string; field: string | undefined } {
  const [key, ...fields] = reference.split(".");
  return { key, field: fields.length > 0 ? fields.join(".") : undefined };
}

/** Returns 0.995 for `99.5%`, and `null` for text that is not a percentage. */
export function parsePercentage(text: string): number | null {
  return /^-?\d+(\.\d+)?%$/.test(text) ? Number(`${text.slice(0, -1)}e-2`) : null;
}
