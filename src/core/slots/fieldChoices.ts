/** Turns a tap in the Field Picker into selectors, and a selector back into a position. */
import type { ParsedTable } from "../sources/parsedTable";
import type { JsonValue } from "../sources/parseSnapshot";
import type { CellAddress } from "./a1Notation";
import { type Cell, getCellText, isFilled } from "./cellText";
import {
  ALL_ELEMENTS,
  findChildKey,
  formatJsonPath,
  getChild,
  isContainer,
  parseJsonPath,
  type PathSegment,
  selectNodes,
} from "./jsonPath";
import { classifyCell } from "./rowSample";
import { findFixedCell } from "./table";

export type NodePath = (string | number)[];

type PathChoice = {
  type: "this" | "last" | "all" | "match";
  label: string;
  source: "cell" | "column";
  selector: string;
};

const IDENTIFIER_KEY_PATTERNS = [
  /^(?:id|entity_?id|slug|key|code|symbol)$/i,
  /^(?:name|login|label|title|currency|type)$/i,
  /(?:_id|Id|[nN]ame)$/,
];
const MAX_IDENTIFIER_LENGTH = 80;

/** Returns a segment that finds `elements[index]`, and no other element, after any reordering. */
function findMatchSegment(
  elements: JsonValue[],
  index: number,
): Extract<PathSegment, { type: "match" }> | null {
  const element = elements[index];
  const keys = isContainer(element) && !Array.isArray(element) ? Object.keys(element) : [];
  for (const key of IDENTIFIER_KEY_PATTERNS.flatMap((pattern) =>
    keys.filter((name) => pattern.test(name)),
  )) {
    const identifier = getChild(element, key);
    if (!isFilled(identifier) || isContainer(identifier)) continue;
    const segment = { type: "match", key, value: String(identifier) } as const;
    const otherElements = elements.filter((_, otherIndex) => otherIndex !== index);
    const isUnique = findChildKey(otherElements, segment) === -1;
    if (isUnique && segment.value.length <= MAX_IDENTIFIER_LENGTH) return segment;
  }
  return null;
}

/** The choices vary the innermost list; the index within a pair such as `[time, price]` is a field. */
export function getPathChoices(root: JsonValue, nodePath: NodePath): PathChoice[] {
  const [node] = selectNodes(root, nodePath);
  const selector = formatJsonPath(nodePath);
  if (Array.isArray(node)) return [{ type: "all", label: "All items", source: "column", selector }];
  const choices: PathChoice[] = [{ type: "this", label: "This item", source: "cell", selector }];

  const getElements = (depth: number): JsonValue[] =>
    selectNodes(root, nodePath.slice(0, depth))[0] as JsonValue[];
  const endsInPair = nodePath.length > 1 && nodePath.slice(-2).every(Number.isInteger);
  const listDepths = (endsInPair ? nodePath.slice(0, -1) : nodePath).flatMap((key, depth) =>
    typeof key === "number" ? depth : [],
  );
  // A list of one, such as the `weather[0]` of each forecast, is only a wrapper.
  const depth =
    listDepths.findLast((candidate) => getElements(candidate).length > 1) ?? listDepths.at(-1);
  if (depth === undefined) return choices;

  const buildSelector = (segment: PathSegment): string =>
    formatJsonPath(nodePath.map((key, index) => (index === depth ? segment : key)));
  choices.push(
    { type: "last", label: "Last item", source: "cell", selector: buildSelector(-1) },
    { type: "all", label: "All items", source: "column", selector: buildSelector(ALL_ELEMENTS) },
  );
  const match = findMatchSegment(getElements(depth), Number(nodePath[depth]));
  if (!match) return choices;
  const label = `The item whose ${match.key} is ${match.value}`;
  return [...choices, { type: "match", label, source: "cell", selector: buildSelector(match) }];
}

/** Returns the position of the first node that `selector` names. */
export function findNodePath(root: JsonValue, selector: string): NodePath | null {
  let node: Cell = root;
  const nodePath = parseJsonPath(selector)?.map((segment) => {
    const key = findChildKey(node, segment);
    const isIndex = Array.isArray(node) && key !== "length";
    node = getChild(node, key);
    return isIndex ? Number(key) : key;
  });
  return nodePath && node !== undefined ? nodePath : null;
}

/** Returns the name that selects the tapped value cell or, for a tapped name, its neighbor. */
export function findFixedName(
  table: ParsedTable,
  { rowIndex, columnIndex }: CellAddress,
): string | null {
  const [leftText, tappedText] = [columnIndex - 1, columnIndex].map((index) =>
    getCellText(table.getCell(rowIndex, index)),
  );
  // In `Revenue,900,Users,42`, the cell to the left of `Users` is a value, not its name.
  const isNameTapped =
    leftText === "" || (classifyCell(tappedText) === "text" && classifyCell(leftText) !== "text");
  const name = isNameTapped ? tappedText : leftText;
  const address = findFixedCell(table, name);
  const valueColumnIndex = isNameTapped ? columnIndex + 1 : columnIndex;
  return address?.rowIndex === rowIndex && address.columnIndex === valueColumnIndex ? name : null;
}
