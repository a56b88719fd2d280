/** Parses a Snapshot's payload into a table or a JSON tree. The result is never mutated. */
import type { Connection } from "../schema/connection";
import { replaceJsonLiterals } from "./jsonLiterals";
import { parseCsv } from "./parseCsv";
import type { ParsedTable } from "./parsedTable";

export type JsonValue =
  | string
  | number
  | boolean
  | null
  | JsonValue[]
  | { [key: string]: JsonValue };

export type ParsedSnapshot = ParsedTable | { type: "json"; root: JsonValue };

export function isHtmlDocument(text: string): boolean {
  return /^\s*<(?:!doctype html|html)[\s>]/i.test(text);
}

/** An integer that a double cannot hold exactly becomes a string, so that its digits survive. */
function parseJsonPayload(payload: string): JsonValue {
  const root: JsonValue = JSON.parse(payload);
  if (!/(?:^|[\s:,[-])\d{16}/.test(payload)) return root;
  return JSON.parse(
    replaceJsonLiterals(payload, (text, isNumber) =>
      isNumber && /^-?\d+$/.test(text) && !Number.isSafeInteger(Number(text)) ? text : null,
    ),
  );
}

/** Returns `null` when `payload` is not valid CSV (for a sheet) or JSON. */
export function parseSnapshot(type: Connection["type"], payload: string): ParsedSnapshot | null {
  if (type === "sheet") return isHtmlDocument(payload) ? null : parseCsv(payload);
  try {
    return { type: "json", root: parseJsonPayload(payload) };
  } catch {
    return null;
  }
}
