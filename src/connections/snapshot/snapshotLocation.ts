/** A position in a parsed Snapshot that the user can tap: a cell, a column or a JSON node. */
import type { NodePath } from "../../core/slots/fieldChoices";
import { limitLength } from "../../core/slots/slotIssues";

const MAX_TEXT_LENGTH = 120;

/** A `rowIndex` of `null` means the whole column. */
export type TableLocation = { type: "table"; rowIndex: number | null; columnIndex: number };

export type JsonLocation = { type: "json"; nodePath: NodePath };

export type SnapshotLocation = TableLocation | JsonLocation;

/** Bounds the text of a cell or node, which can be as long as the whole Snapshot. */
export function truncateText(text: string): string {
  return limitLength(text.trim(), MAX_TEXT_LENGTH);
}
