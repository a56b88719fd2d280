/** Parses, formats and evaluates JSON paths such as `data.items[id="btc"].prices[-1]`. */
import { loadLodashGet } from "../libraries/lazyLibraries";
import type { JsonValue } from "../sources/parseSnapshot";

type MatchSegment = { type: "match"; key: string; value: string };

/** A key, an index (negative from the end), every element, or the first matching element. */
export type PathSegment = string | number | { type: "all" } | MatchSegment;

export const ALL_ELEMENTS: PathSegment = { type: "all" };

const MAX_PATH_LENGTH = 20_000;
const QUOTED = String.raw`"(?:[^"\\]|\\.)*"|'[^']*'|[\u201c\u201d][^\u201c\u201d]*[\u201c\u201d]`;
const OPERAND = String.raw`(${QUOTED}|[^\s\]="'\u201c](?:[^\]="]*[^\s\]="])?)\s*`;
const SEGMENT_PATTERN = new RegExp(
  String.raw`\.([^.[\]]+)|\.?\[\s*${OPERAND}(?:=\s*${OPERAND})?\]`,
  "y",
);
const BARE_KEY_PATTERN = /^[a-z_][\w-]*$/i;

/** Accepts the curly quotes that the iOS keyboard substitutes. Throws on an invalid escape. */
function decodeOperand(operand: string): string {
  if (operand.startsWith('"')) return JSON.parse(operand);
  return /^['“”]/.test(operand) ? operand.slice(1, -1) : operand;
}

function decodeSegment([, key, operand, value]: RegExpExecArray): PathSegment {
  if (key !== undefined) return key;
  if (value !== undefined) {
    return { type: "match", key: decodeOperand(operand), value: decodeOperand(value) };
  }
  if (operand === "*") return ALL_ELEMENTS;
  return /^(?:\d+|-[1-9]\d*)$/.test(operand) ? Number(operand) : decodeOperand(operand);
}

/** Returns `null` when `text` is not a path. The root, `$`, has no segments. */
export function parseJsonPath(text: string): PathSegment[] | null {
  const trimmedText = text.trim();
  if (trimmedText === "" || trimmedText.length > MAX_PATH_LENGTH) return null;
  const path = trimmedText.replace(/^\$(?=$|[.[])/, "").replace(/^(?=[^.[])/, ".");
  const segments: PathSegment[] = [];
  SEGMENT_PATTERN.lastIndex = 0;
  try {
    while (SEGMENT_PATTERN.lastIndex < path.length) {
      const match = SEGMENT_PATTERN.exec(path);
      if (!match) return null;
      segments.push(decodeSegment(match));
    }
  } catch {
    return null;
  }
  return segments;
}

function formatSegment(segment: PathSegment): string {
  if (typeof segment === "number") return `[${segment}]`;
  if (typeof segment === "string") {
    return BARE_KEY_PATTERN.test(segment) ? `.${segment}` : `[${JSON.stringify(segment)}]`;
  }
  if (segment.type === "all") return "[*]";
  const key = BARE_KEY_PATTERN.test(segment.key) ? segment.key : JSON.stringify(segment.key);
  return `[${key}=${JSON.stringify(segment.value)}]`;
}

export function formatJsonPath(segments: readonly PathSegment[]): string {
  return segments.map(formatSegment).join("").replace(/^\./, "") || "$";
}

export function isAllSegment(segment: PathSegment): segment is { type: "all" } {
  return typeof segment === "object" && segment.type === "all";
}

export function isContainer(node: unknown): node is JsonValue[] | Record<string, JsonValue> {
  return typeof node === "object" && node !== null;
}

/** Reads an own property; `undefined` means that `node` lacks it. */
export function getChild(node: JsonValue | undefined, key: string | number): JsonValue | undefined {
  return isContainer(node) && Object.hasOwn(node, key) ? loadLodashGet()(node, [key]) : undefined;
}

/** Returns the key of the first child of `node` that `segment` selects; it may not exist. */
export function findChildKey(node: JsonValue | undefined, segment: PathSegment): string | number {
  if (typeof segment === "string") return segment;
  if (!Array.isArray(node)) return typeof segment === "number" ? segment : NaN;
  if (typeof segment === "number") return segment < 0 ? node.length + segment : segment;
  if (segment.type === "all") return 0;
  return node.findIndex((element) => {
    const value = getChild(element, segment.key);
    return value !== undefined && !isContainer(value) && String(value) === segment.value;
  });
}

/**
 * Returns one node, or one per element for a path with `[*]`. An element that lacks the rest of the
 * path gives `undefined`, so that two paths through the same array stay aligned.
 */
export function selectNodes(
  root: JsonValue,
  segments: readonly PathSegment[],
): (JsonValue | undefined)[] {
  let nodes: (JsonValue | undefined)[] = [root];
  for (const segment of segments) {
    nodes = isAllSegment(segment)
      ? nodes.flatMap((node): typeof nodes => (Array.isArray(node) ? node : [undefined]))
      : nodes.map((node) => getChild(node, findChildKey(node, segment)));
  }
  return nodes;
}
