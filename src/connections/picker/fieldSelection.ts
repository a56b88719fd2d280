/** Decides what a tap or a typed selector means for a slot, and which other readings to offer. */
import type { BindingRequest, BoundSource } from "../../components/bindingRoutes";
import type { ReadOptions } from "../../core/schema/connection";
import type { Aggregate, SlotKind } from "../../core/schema/slot";
import {
  formatCellName,
  formatColumnName,
  parseCellName,
  parseColumnName,
} from "../../core/slots/a1Notation";
import { getCellText } from "../../core/slots/cellText";
import {
  findFixedName,
  findNodePath,
  getPathChoices,
  type NodePath,
} from "../../core/slots/fieldChoices";
import {
  getChild,
  isAllSegment,
  isContainer,
  parseJsonPath,
  selectNodes,
} from "../../core/slots/jsonPath";
import { classifyCell } from "../../core/slots/rowSample";
import { findFixedCell, getHeaderRowIndex } from "../../core/slots/table";
import type { ParsedTable } from "../../core/sources/parsedTable";
import type { JsonValue, ParsedSnapshot } from "../../core/sources/parseSnapshot";
import type { SnapshotLocation, TableLocation } from "../snapshot/snapshotLocation";
import { isColumnTotal } from "./isColumnTotal";

export type Field = { source: BoundSource; selector: string };

/** `aggregate` is present when the choice reads its column in one particular way. */
export type FieldChoice = Field & { label: string; aggregate?: Aggregate };

/** `choice` is one of `choices`, all of which read the data at `location`. */
export type FieldSelection = {
  location: SnapshotLocation | null;
  choices: FieldChoice[];
  choice: FieldChoice;
};

type PickerContext = {
  parsedSnapshot: ParsedSnapshot;
  readOptions: ReadOptions;
  kind: SlotKind;
  mode: BindingRequest["mode"];
};

/** The choices in display order, and the default ones in order of preference. */
type Candidates = { choices: FieldChoice[]; preferred: (FieldChoice | false | undefined)[] };

function listTableCandidates(
  table: ParsedTable,
  { rowIndex, columnIndex }: TableLocation,
  { readOptions, kind, mode }: PickerContext,
): Candidates {
  // A row inserted above a total changes its address, so a tap on one binds the column's sum.
  const isTotal =
    (kind === "number" || kind === "progress") &&
    rowIndex !== null &&
    isColumnTotal(table, { rowIndex, columnIndex }, readOptions);
  const column: FieldChoice = {
    label: mode === "target" ? "Column total" : "Whole column",
    source: "column",
    selector: formatColumnName(columnIndex),
    ...(isTotal && { aggregate: "sum" }),
  };
  if (rowIndex === null) return { choices: [column], preferred: [] };

  const address = { rowIndex, columnIndex };
  const cell = { label: "This cell", source: "cell", selector: formatCellName(address) } as const;
  const name = findFixedName(table, address);
  // A target has no source type, so a name such as `Q1` would be read as a cell.
  const isUsableName =
    name !== null && classifyCell(name) !== "number" && !(mode === "target" && parseCellName(name));
  const fixed = isUsableName && ({ label: "By name", source: "fixed", selector: name } as const);

  const text = getCellText(table.getCell(rowIndex, columnIndex));
  const isText = classifyCell(text) === "text";
  const isHeader = isText && rowIndex === getHeaderRowIndex(table, readOptions);
  return {
    choices: fixed && !isHeader ? [cell, fixed, column] : [cell, column],
    preferred: [
      isHeader && (kind !== "text" || mode === "column") && column,
      (mode === "fixed" || (isText && kind !== "text" && name === text)) && fixed,
      isTotal && column,
    ],
  };
}

function listJsonCandidates(
  root: JsonValue,
  nodePath: NodePath,
  { kind, mode }: PickerContext,
): Candidates {
  const [node] = selectNodes(root, nodePath);
  const isNumeric = kind === "number" || kind === "progress";
  // An array inside an array, such as `[time, price]`, is a record: a tap only opens it.
  const isList = Array.isArray(node) && typeof nodePath.at(-1) !== "number";
  const isSelectable = isList ? isNumeric || !node.some(isContainer) : !isContainer(node);
  if (!isSelectable) return { choices: [], preferred: [] };

  const [key] = nodePath;
  if (mode === "fixed" && nodePath.length === 1 && typeof key === "string" && !isContainer(node)) {
    return { choices: [{ label: "This value", source: "fixed", selector: key }], preferred: [] };
  }
  const choices = getPathChoices(root, nodePath);
  const preferredType = { column: "all", fixed: "match", cell: "this", target: "this" }[mode];
  return { choices, preferred: [choices.find(({ type }) => type === preferredType)] };
}

/** A target can be the total of a sheet's column, but not of a JSON array. */
function isAllowedField({ parsedSnapshot, mode }: PickerContext, { source }: Field): boolean {
  return mode !== "target" || source !== "column" || parsedSnapshot.type === "table";
}

/** Returns `null` when the slot cannot use what is at `location`, such as a JSON object. */
export function selectLocation(
  context: PickerContext,
  location: SnapshotLocation,
): FieldSelection | null {
  const { parsedSnapshot, kind } = context;
  const candidates =
    parsedSnapshot.type === "table"
      ? location.type === "table" && listTableCandidates(parsedSnapshot, location, context)
      : location.type === "json" &&
        listJsonCandidates(parsedSnapshot.root, location.nodePath, context);
  if (!candidates) return null;

  const column = candidates.choices.find(({ source }) => source === "column");
  const choices =
    column && (kind === "list" || kind === "series")
      ? [column]
      : candidates.choices.filter((choice) => isAllowedField(context, choice));
  const choice =
    candidates.preferred.find((preferred) => preferred && choices.includes(preferred)) ||
    choices[0];
  return choice ? { location, choices, choice } : null;
}

/** Returns `null` when the Snapshot lacks `field`. */
export function findFieldLocation(
  snapshot: ParsedSnapshot,
  { source, selector }: Field,
): SnapshotLocation | null {
  if (snapshot.type === "json") {
    const fixedPath = getChild(snapshot.root, selector) === undefined ? null : [selector];
    const nodePath = source === "fixed" ? fixedPath : findNodePath(snapshot.root, selector);
    return nodePath && { type: "json", nodePath };
  }
  if (source === "column") {
    const columnIndex = parseColumnName(selector);
    return columnIndex === null ? null : { type: "table", rowIndex: null, columnIndex };
  }
  const address = source === "cell" ? parseCellName(selector) : findFixedCell(snapshot, selector);
  return address && { type: "table", ...address };
}

/** Selects exactly `field`, beside the choices that a tap on it would offer. */
export function selectField(context: PickerContext, field: Field): FieldSelection {
  const location = findFieldLocation(context.parsedSnapshot, field);
  const choices = (location && selectLocation(context, location)?.choices) ?? [];
  const choice = choices.find(
    ({ source, selector }) => source === field.source && selector === field.selector,
  );
  if (choice) return { location, choices, choice };
  const typedChoice = { ...field, label: "As typed" };
  return { location, choices: [typedChoice], choice: typedChoice };
}

/** Reads `text` as a cell, a column, a name or a path. Returns `null` when the Snapshot has none. */
export function parseTypedField(context: PickerContext, text: string): Field | null {
  const { parsedSnapshot, mode } = context;
  const selector = text.trim();
  const fixed = { source: "fixed", selector } as const;
  const fields: Field[] = [];
  if (parsedSnapshot.type === "table") {
    const address = parseCellName(selector);
    const columnIndex = address?.columnIndex ?? parseColumnName(selector);
    const { columnCount, rowCount } = parsedSnapshot;
    // Names such as `Tax` and `B12` are also those of columns and cells outside the sheet.
    if (columnIndex !== null && columnIndex < columnCount && (address?.rowIndex ?? 0) < rowCount) {
      fields.push(
        address
          ? { source: "cell", selector: formatCellName(address) }
          : { source: "column", selector: formatColumnName(columnIndex) },
      );
    }
  } else {
    const segments = parseJsonPath(selector);
    const nodes = segments ? selectNodes(parsedSnapshot.root, segments) : [];
    const isColumn = segments?.some(isAllSegment) || Array.isArray(nodes[0]);
    if (nodes.some((node) => node !== undefined && (isColumn || !isContainer(node)))) {
      fields.push({ source: isColumn ? "column" : "cell", selector });
    }
  }
  const canBeFixed =
    parsedSnapshot.type === "table"
      ? mode !== "target" || !parseCellName(selector)
      : mode !== "target" && !isContainer(getChild(parsedSnapshot.root, selector));
  if (canBeFixed && findFieldLocation(parsedSnapshot, fixed)) {
    if (mode === "fixed") return fixed;
    fields.push(fixed);
  }
  return fields.find((field) => isAllowedField(context, field)) ?? null;
}

/** True for a list of objects or lists, which has no number other than its count. */
export function isCountOnly(snapshot: ParsedSnapshot, { location }: FieldSelection): boolean {
  if (snapshot.type !== "json" || location?.type !== "json") return false;
  const [node] = selectNodes(snapshot.root, location.nodePath);
  return Array.isArray(node) && node.some(isContainer);
}
