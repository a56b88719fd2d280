/** Flattens the expanded part of a JSON tree into the rows of a virtualized list. */
import { formatCount } from "../../components/formatCount";
import type { NodePath } from "../../core/slots/fieldChoices";
import { isContainer } from "../../core/slots/jsonPath";
import type { JsonValue } from "../../core/sources/parseSnapshot";
import { truncateText } from "./snapshotLocation";

/** Containers start expanded, breadth first, while the tree has at most this many rows. */
const MAX_INITIAL_ROW_COUNT = 30;
/** Bounds the recursion of a search. */
const MAX_SEARCH_DEPTH = 64;

export type TreeRow = {
  /** Unique in the tree, and stable when the data is refreshed. */
  id: string;
  parent: TreeRow | null;
  key: string | number;
  depth: number;
  value: JsonValue;
  isExpanded: boolean;
};

type TreeOptions = {
  /** The containers that are expanded unless `expansionOverrides` or a search says otherwise. */
  expandedIds: ReadonlySet<string>;
  /** The user's own expanding and collapsing, by row id. */
  expansionOverrides: ReadonlyMap<string, boolean>;
  searchPattern: RegExp | null;
};

function getChildId(parentId: string, key: string | number): string {
  return `${parentId}/${JSON.stringify(key)}`;
}

export function getNodeId(nodePath: NodePath): string {
  return nodePath.reduce(getChildId, "");
}

export function getNodePath({ parent, key }: TreeRow): NodePath {
  return parent ? [...getNodePath(parent), key] : [];
}

function getEntries(value: JsonValue): [string | number, JsonValue][] {
  if (Array.isArray(value)) return value.map((element, index) => [index, element]);
  return isContainer(value) ? Object.entries(value) : [];
}

function countChildren(value: JsonValue): number {
  if (Array.isArray(value)) return value.length;
  return isContainer(value) ? Object.keys(value).length : 0;
}

export function describeValue(value: JsonValue): string {
  if (!isContainer(value)) return value === "" ? "empty" : truncateText(String(value));
  return formatCount(countChildren(value), Array.isArray(value) ? "item" : "field");
}

/** Expands the ancestors of `selectedPath`, a root array's first element, and what else fits. */
export function findExpandedIds(root: JsonValue, selectedPath: NodePath): Set<string> {
  const expandedIds = new Set(selectedPath.map((_, end) => getNodeId(selectedPath.slice(0, end))));
  const queue = [{ id: "", value: root }];
  let rowCount = 0;
  for (const { id, value } of queue) {
    const isRequired = id === "" || id === getNodeId([0]);
    if (!isRequired && rowCount + countChildren(value) > MAX_INITIAL_ROW_COUNT) continue;
    rowCount += countChildren(value);
    expandedIds.add(id);
    for (const [key, child] of getEntries(Array.isArray(value) ? value.slice(0, 1) : value)) {
      if (isContainer(child)) queue.push({ id: getChildId(id, key), value: child });
    }
  }
  return expandedIds;
}

function isValueMatch(value: JsonValue, searchPattern: RegExp): boolean {
  return !isContainer(value) && searchPattern.test(String(value));
}

function isNodeMatch(key: string | number, value: JsonValue, searchPattern: RegExp): boolean {
  return (typeof key === "string" && searchPattern.test(key)) || isValueMatch(value, searchPattern);
}

/** Returns the containers that have a matching descendant. */
function findMatchAncestors(root: JsonValue, searchPattern: RegExp): Set<JsonValue> {
  const ancestors = new Set<JsonValue>();
  function visitNode(value: JsonValue, depth: number): void {
    if (depth > MAX_SEARCH_DEPTH) return;
    for (const [key, child] of getEntries(value)) {
      visitNode(child, depth + 1);
      if (ancestors.has(child) || isNodeMatch(key, child, searchPattern)) ancestors.add(value);
    }
  }
  visitNode(root, 0);
  return ancestors;
}

/**
 * A search keeps the matches and their ancestors. An array element with a matching value keeps all
 * of its fields, because a user searches for an item's name in order to pick the number beside it.
 */
export function flattenTree(root: JsonValue, options: TreeOptions): TreeRow[] {
  const { expandedIds, expansionOverrides, searchPattern } = options;
  const matchAncestors = searchPattern && findMatchAncestors(root, searchPattern);
  if (searchPattern && !matchAncestors?.has(root) && !isValueMatch(root, searchPattern)) return [];
  const rows: TreeRow[] = [];

  function hasValueMatch(value: JsonValue, pattern: RegExp): boolean {
    return getEntries(value).some(([, child]) =>
      matchAncestors?.has(child) ? hasValueMatch(child, pattern) : isValueMatch(child, pattern),
    );
  }

  function getVisibleEntries({ key, value }: TreeRow): [string | number, JsonValue][] {
    const entries = getEntries(value);
    if (!searchPattern || !matchAncestors?.has(value)) return entries;
    if (typeof key === "number" && hasValueMatch(value, searchPattern)) return entries;
    return entries.filter(
      ([childKey, child]) =>
        matchAncestors.has(child) || isNodeMatch(childKey, child, searchPattern),
    );
  }

  function addRow(parent: TreeRow | null, key: string | number, value: JsonValue): void {
    const id = parent ? getChildId(parent.id, key) : "";
    // Opening a list also opens its first element, which shows what the elements hold.
    const isFirstOfOpenedList = key === 0 && expansionOverrides.get(parent?.id ?? "") === true;
    const isExpandedByDefault =
      matchAncestors?.has(value) ?? (expandedIds.has(id) || isFirstOfOpenedList);
    const isExpanded = !parent || (expansionOverrides.get(id) ?? isExpandedByDefault);
    // A root object cannot be selected, so it has no row.
    const isHidden = !parent && isContainer(value) && !Array.isArray(value);
    const row = {
      id,
      parent,
      key,
      depth: parent?.parent ? parent.depth + 1 : 0,
      value,
      isExpanded,
    };
    if (!isHidden) rows.push(row);
    if (!isExpanded) return;
    for (const [childKey, child] of getVisibleEntries(row)) addRow(row, childKey, child);
  }

  addRow(null, "", root);
  return rows;
}
