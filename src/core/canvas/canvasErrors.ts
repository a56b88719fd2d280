/** The errors that canvas validation reports, and the helpers that format and locate them. */
import type { JSONPath } from "jsonc-parser/lib/esm/main.js";

import { loadJsoncParser, loadLevenshtein } from "../libraries/lazyLibraries";
import { limitLength } from "../slots/slotIssues";

const MAX_ERROR_COUNT = 100;
const MAX_QUOTED_LENGTH = 40;
/** Bounds the cost of suggestions in a document with far too many slots. */
const MAX_CANDIDATE_COUNT = 200;

/** A problem at a character offset of the source text. */
export type SourceIssue = { offset: number; message: string };

/** A problem with the value at `path`, or with its property name when `isKey` is set. */
export type PathIssue = { path: JSONPath; message: string; isKey?: boolean };

/** `line` starts at 1. */
export type CanvasError = SourceIssue & { line: number };

export function quoteText(text: string): string {
  return `"${limitLength(text, MAX_QUOTED_LENGTH)}"`;
}

/** Writes `a, b or c`. */
export function joinAlternatives(names: readonly string[]): string {
  return names.join(", ").replace(/, (?=[^,]*$)/, " or ");
}

/** Edit distance, except that a name contained in the other (`weight`, `fontWeight`) is closest. */
function getNameDistance(name: string, candidate: string): number {
  const [shorter, longer] = [name.toLowerCase(), candidate.toLowerCase()].sort(
    (first, second) => first.length - second.length,
  );
  if (shorter === longer) return 0;
  if (shorter.length < 3 || !longer.includes(shorter))
    return loadLevenshtein().distance(shorter, longer);
  return (longer.endsWith(shorter) ? 0.5 : 1) - shorter.length / longer.length / 2;
}

/** Returns ` Did you mean "…"?` with the closest candidate, or an empty string when none is close. */
export function suggestName(name: string, candidates: readonly string[]): string {
  if (name.length > MAX_QUOTED_LENGTH || candidates.length > MAX_CANDIDATE_COUNT) return "";
  const distances = candidates.map((candidate) => getNameDistance(name, candidate));
  const minDistance = Math.min(...distances);
  const closest = candidates[distances.indexOf(minDistance)] ?? "";
  const maxDistance = Math.max(2, 0.45 * Math.max(name.length, closest.length));
  return minDistance <= maxDistance && minDistance < name.length
    ? ` Did you mean "${closest}"?`
    : "";
}

/** Maps each path to its offset in `json`; an absent property maps to its nearest ancestor. */
export function locateIssues(json: string, issues: PathIssue[]): SourceIssue[] {
  const { findNodeAtLocation, parseTree } = loadJsoncParser();
  const tree = issues.length > 0 ? parseTree(json) : undefined;
  return issues.map(({ path, message, isKey }) => {
    for (let length = path.length; tree && length > 0; length -= 1) {
      const node = findNodeAtLocation(tree, path.slice(0, length));
      if (node) return { offset: ((isKey && node.parent) || node).offset, message };
    }
    return { offset: tree?.offset ?? 0, message };
  });
}

/** Sorts the issues, numbers their lines, and removes a message that repeats on one line. */
export function createCanvasErrors(text: string, issues: SourceIssue[]): CanvasError[] {
  const errors = new Map<string, CanvasError>();
  let line = 1;
  let previousOffset = 0;
  for (const issue of [...issues].sort((first, second) => first.offset - second.offset)) {
    line += text.slice(previousOffset, issue.offset).split("\n").length - 1;
    previousOffset = issue.offset;
    const key = `${line}:${issue.message}`;
    if (!errors.has(key)) errors.set(key, { ...issue, line });
  }
  return [...errors.values()].slice(0, MAX_ERROR_COUNT);
}
