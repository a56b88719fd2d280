/** Reads a field's surroundings for what the data calls it, its target and its aggregate. */
import capitalize from "lodash/capitalize";

import type { Connection } from "../../core/schema/connection";
import type { Aggregate, SlotKind } from "../../core/schema/slot";
import { formatCellName, formatColumnName, parseColumnName } from "../../core/slots/a1Notation";
import { getCellText } from "../../core/slots/cellText";
import {
  formatJsonPath,
  parseJsonPath,
  selectNodes,
  isAllSegment,
} from "../../core/slots/jsonPath";
import type { ParsedNumber } from "../../core/slots/numberGrammar";
import { parseNumberWith } from "../../core/slots/parseNumber";
import { haveSameUnit } from "../../core/slots/readNumbers";
import { classifyCell } from "../../core/slots/rowSample";
import { getHeaderRowIndex, getTableBody } from "../../core/slots/table";
import { formatTargetSelector } from "../../core/slots/targetSelector";
import { getRow } from "../../core/sources/parsedTable";
import type { JsonValue, ParsedSnapshot } from "../../core/sources/parseSnapshot";
import { findItemName } from "../snapshot/itemName";
import { findFieldLocation, type Field } from "./fieldSelection";

export type LoadedConnection = { connection: Connection; parsedSnapshot: ParsedSnapshot };

const MAX_NAME_LENGTH = 40;
const GENERIC_NAME_PATTERN =
  /^(?:values?|amount|data|items?|results?|state|attributes|wert|betrag)$/i;
const TARGET_NAMES = ["target", "goal", "budget", "limit", "quota", "ziel", "soll"];

function listJsonNames(root: JsonValue, { source, selector }: Field): string[] {
  const segments = source === "fixed" ? [selector] : (parseJsonPath(selector) ?? []);
  const itemDepth = segments.findLastIndex((segment) => typeof segment !== "string");
  // The last item changes as a list grows, so its name would soon be wrong.
  const isOneItem = !segments.some(
    (segment) => isAllSegment(segment) || (typeof segment === "number" && segment < 0),
  );
  const [item] =
    itemDepth >= 0 && isOneItem ? selectNodes(root, segments.slice(0, itemDepth + 1)) : [];
  const key = segments.findLast(
    (segment) => typeof segment === "string" && !GENERIC_NAME_PATTERN.test(segment),
  );
  return [
    findItemName(item ?? null) ?? "",
    typeof key === "string" ? capitalize(key.replace(/[_-]+|([a-z])(?=[A-Z])/g, "$1 ").trim()) : "",
  ];
}

function listNames({ connection, parsedSnapshot }: LoadedConnection, field: Field): string[] {
  if (parsedSnapshot.type === "json") return listJsonNames(parsedSnapshot.root, field);
  const location = findFieldLocation(parsedSnapshot, field);
  if (location?.type !== "table") return [];
  const { rowIndex, columnIndex } = location;
  const headerRowIndex = getHeaderRowIndex(parsedSnapshot, connection);
  const header = getCellText(parsedSnapshot.getCell(headerRowIndex, columnIndex));
  if (rowIndex === null) return [header];
  const rowName = getRow(parsedSnapshot, rowIndex)
    .slice(0, columnIndex)
    .map(getCellText)
    .findLast((text) => classifyCell(text) === "text");
  return [rowName ?? "", rowIndex > headerRowIndex ? header : ""];
}

/** Returns at least one name, the most specific first: the row's or item's, then the column's or key's. */
export function proposeNames(data: LoadedConnection, field: Field): string[] {
  const names = listNames(data, field)
    .map((name) => name.replace(/:$/, "").trim())
    .filter(
      (name) => name !== "" && name.length <= MAX_NAME_LENGTH && !GENERIC_NAME_PATTERN.test(name),
    );
  return names.length > 0 ? names : [data.connection.name];
}

/** Finds the number, or for a sum the column, beside `field` that is called Target, Goal or the like. */
export function proposeTarget(
  { connection, parsedSnapshot }: LoadedConnection,
  field: Field & { aggregate?: Aggregate | null },
): string | null {
  const isSheetSum =
    parsedSnapshot.type === "table" && field.source === "column" && field.aggregate === "sum";
  if (field.source !== "cell" && !isSheetSum) return null;
  if (parsedSnapshot.type === "json") {
    const parentPath = parseJsonPath(field.selector)?.slice(0, -1) ?? [];
    const targetPath = TARGET_NAMES.map((name) => [...parentPath, name]).find(
      (path) =>
        typeof selectNodes(parsedSnapshot.root, path)[0] === "number" &&
        formatJsonPath(path) !== field.selector,
    );
    return targetPath ? formatJsonPath(targetPath) : null;
  }
  const location = findFieldLocation(parsedSnapshot, field);
  if (location?.type !== "table") return null;
  const rowIndex =
    location.rowIndex ??
    getTableBody(parsedSnapshot, connection, location.columnIndex).firstRowIndex;
  const header = getRow(parsedSnapshot, getHeaderRowIndex(parsedSnapshot, connection));
  const readNumber = (index: number): ParsedNumber | null =>
    parseNumberWith(parsedSnapshot.getCell(rowIndex, index), ".");
  const value = readNumber(location.columnIndex);
  const columnIndex = [location.columnIndex + 1, location.columnIndex - 1].find((index) => {
    const target = readNumber(index);
    const isTargetColumn = TARGET_NAMES.includes(getCellText(header[index]).toLowerCase());
    return isTargetColumn && value && target && haveSameUnit(value, target);
  });
  if (columnIndex === undefined) return null;
  return isSheetSum
    ? formatTargetSelector({ source: "column", selector: formatColumnName(columnIndex) })
    : formatCellName({ rowIndex, columnIndex });
}

/** A column that the sheet itself totals holds parts of a whole, so its last value means little. */
export function proposeAggregate(
  { connection, parsedSnapshot }: LoadedConnection,
  field: Field,
  kind: SlotKind,
): Aggregate | null {
  const isNumeric = kind === "number" || kind === "progress";
  const columnIndex = field.source === "column" ? parseColumnName(field.selector) : null;
  if (!isNumeric || parsedSnapshot.type !== "table" || columnIndex === null) return null;
  const totalsRowIndexes = [
    ...getTableBody(parsedSnapshot, connection, columnIndex).totalsRows.rowIndexes,
  ];
  const hasTotal = totalsRowIndexes.some(
    (rowIndex) =>
      classifyCell(getCellText(parsedSnapshot.getCell(rowIndex, columnIndex))) === "number",
  );
  return hasTotal ? "sum" : null;
}
