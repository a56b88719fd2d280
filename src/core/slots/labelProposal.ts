/** Proposes the labels for a chart from the columns or fields beside its values. */
import range from "lodash/range";

import type { ReadOptions } from "../schema/connection";
import type { ParsedTable } from "../sources/parsedTable";
import type { JsonValue, ParsedSnapshot } from "../sources/parseSnapshot";
import { formatColumnName, parseColumnName } from "./a1Notation";
import { type Cell, getCellText, isFilled } from "./cellText";
import {
  ALL_ELEMENTS,
  formatJsonPath,
  isAllSegment,
  isContainer,
  parseJsonPath,
  selectNodes,
} from "./jsonPath";
import { parseDate, parseEpochTime } from "./parseDate";
import { classifyCell } from "./rowSample";
import { getHeaderRowIndex } from "./table";

type LabelProposal = { selector: string; format: string | null };

type LabelCandidate = { selector: string; name: string; cells: Cell[] };

const NAME_KEY_PATTERN = /name|label|title|item|category|region/i;
const PERIOD_KEY_PATTERN = /date|day|time|month|year|hour|week|_at$|^(?:0|x|t|ts|dt)$/i;
const MAX_CANDIDATE_COUNT = 50;
const SAMPLE_CELL_COUNT = 20;
const DAY_MS = 86_400_000;

function listTableCandidates(
  table: ParsedTable,
  options: ReadOptions,
  selector: string,
): LabelCandidate[] {
  const valuesIndex = parseColumnName(selector);
  if (valuesIndex === null) return [];
  const headerRowIndex = getHeaderRowIndex(table, options);
  const rowIndexes = range(
    headerRowIndex + 1,
    Math.min(table.rowCount, headerRowIndex + 1 + SAMPLE_CELL_COUNT),
    1,
  );
  return Array.from({ length: Math.min(table.columnCount, MAX_CANDIDATE_COUNT) }, (_, index) => ({
    selector: formatColumnName(index),
    name: table.getCell(headerRowIndex, index),
    cells:
      index === valuesIndex ? [] : rowIndexes.map((rowIndex) => table.getCell(rowIndex, index)),
  }));
}

/** The other fields of each element, then the parallel arrays beside the values. */
function listJsonCandidates(root: JsonValue, selector: string): LabelCandidate[] {
  const segments = parseJsonPath(selector) ?? [];
  if (segments.length > 0 && isAllSegment(segments[segments.length - 1])) segments.pop();
  const wildcardIndex = segments.findLastIndex(isAllSegment);
  const parentPath = segments.slice(0, wildcardIndex >= 0 ? wildcardIndex + 1 : -1);
  const suffix = wildcardIndex >= 0 ? [] : [ALL_ELEMENTS];
  const rowCount = selectNodes(root, [...segments, ...suffix]).length;
  const parent = selectNodes(root, parentPath).find(isContainer);
  if (!parent || segments.length === 0) return [];
  return Object.keys(parent)
    .filter((name) => name !== String(segments[parentPath.length]))
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap((name) => {
      const path = [...parentPath, Array.isArray(parent) ? Number(name) : name];
      const cells = selectNodes(root, [...path, ...suffix]);
      if (cells.length !== rowCount) return [];
      return { selector: formatJsonPath(path), name, cells: cells.slice(0, SAMPLE_CELL_COUNT) };
    });
}

/** Returns a date pattern for ISO and epoch times, which are too long to be labels as they are. */
function proposeDateFormat({ name }: LabelCandidate, texts: string[]): string | null {
  const times = texts.map((text) => {
    if (/^\d{4}-/.test(text)) return parseDate(text, () => null);
    return PERIOD_KEY_PATTERN.test(name) ? parseEpochTime(text) : null;
  });
  if (!times.every((time) => typeof time === "number")) return null;
  const intervalDays = (Math.max(...times) - Math.min(...times)) / (times.length - 1) / DAY_MS;
  if (intervalDays >= 28) return "mmm yyyy";
  const hasTimeOfDay = !/^\d{4}-\d+-\d+$/.test(texts[0]);
  return hasTimeOfDay && intervalDays < 0.25 ? "hh:mm" : "mmm d";
}

/** Names rank above dates and other text, and those above numbers that count periods, such as years. */
function rankCandidate(candidate: LabelCandidate): (LabelProposal & { rank: number })[] {
  const { selector, name, cells } = candidate;
  const texts = cells.filter(isFilled).map(getCellText);
  if (texts.length === 0 || cells.some(isContainer)) return [];
  const format = proposeDateFormat(candidate, texts);
  const labelCount = texts.filter((text) => ["text", "date"].includes(classifyCell(text))).length;
  if (!format && labelCount * 2 <= texts.length) {
    return PERIOD_KEY_PATTERN.test(name) ? [{ selector, format, rank: 0 }] : [];
  }
  const isName = NAME_KEY_PATTERN.test(name) && new Set(texts).size === texts.length;
  const isDate = format !== null || classifyCell(texts[0]) === "date";
  return [{ selector, format, rank: isName ? 3 : isDate ? 2 : 1 }];
}

export function proposeLabels(
  snapshot: ParsedSnapshot,
  readOptions: ReadOptions,
  valuesSelector: string,
): LabelProposal | null {
  const candidates =
    snapshot.type === "table"
      ? listTableCandidates(snapshot, readOptions, valuesSelector)
      : listJsonCandidates(snapshot.root, valuesSelector);
  const [best] = candidates
    .flatMap(rankCandidate)
    .sort((first, second) => second.rank - first.rank);
  return best ? { selector: best.selector, format: best.format } : null;
}
