/** Parses a Snapshot's payload into a table or a JSON tree. The result is never mutated. */
import Papa from "papaparse";

import type { Connection } from "../schema/connection";
import { replaceJsonLiterals } from "./jsonLiterals";

export type JsonValue =
  | string
  | number
  | boolean
  | null
  | JsonValue[]
  | { [key: string]: JsonValue };

/** Empty rows and columns are kept, so indexes match the sheet. Rows can differ in length. */
export type ParsedTable = { type: "table"; rows: string[][]; columnCount: number };

export type ParsedSnapshot = ParsedTable | { type: "json"; root: JsonValue };

/** Papa Parse's fast mode costs less per cell, but about 70 bytes more per line. */
const MAX_FAST_MODE_LINE_COUNT = 16_000;

export function isHtmlDocument(text: string): boolean {
  return /^\s*<(?:!doctype html|html)[\s>]/i.test(text);
}

/** A file that mixes both endings is split at LF, and `parseTable` removes the remaining CRs. */
function scanLines(payload: string): { newline: "\r\n" | "\n" | "\r"; lineFeedCount: number } {
  let lineFeedCount = 0;
  let hasBareLineFeed = false;
  for (let index = -1; (index = payload.indexOf("\n", index + 1)) >= 0; lineFeedCount++) {
    hasBareLineFeed ||= payload[index - 1] !== "\r";
  }
  return { newline: hasBareLineFeed ? "\n" : lineFeedCount > 0 ? "\r\n" : "\r", lineFeedCount };
}

function parseTable(payload: string): ParsedTable | null {
  if (payload.includes("\0") || isHtmlDocument(payload)) return null;
  const { newline, lineFeedCount } = scanLines(payload);
  const fastMode = lineFeedCount <= MAX_FAST_MODE_LINE_COUNT && !payload.includes('"');
  const options = { delimiter: ",", newline, fastMode };
  const { data: rows, errors } = Papa.parse<string[]>(payload, options);
  if (errors.length > 0) return null;
  let columnCount = 0;
  for (const row of rows) {
    const lastIndex = row.length - 1;
    if (newline === "\n" && row[lastIndex].at(-1) === "\r") {
      row[lastIndex] = row[lastIndex].slice(0, -1);
    }
    if (row.length > columnCount) columnCount = row.length;
  }
  while (rows.at(-1)?.every((cell) => cell.trim() === "")) rows.pop();
  return { type: "table", rows, columnCount };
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
  if (type === "sheet") return parseTable(payload);
  try {
    return { type: "json", root: parseJsonPayload(payload) };
  } catch {
    return null;
  }
}
