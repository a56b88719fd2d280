/** Edits that add a node, a property or a slot where it is valid, with its commas and indentation. */
import type { Node } from "jsonc-parser/lib/esm/main.js";

import type { CanvasNode, SlotDeclaration } from "../core/canvas/canvasSchema";
import { findCanvasNode, findProperty, getCursorContext } from "./cursorContext";
import {
  createTextState,
  type EditorState,
  getLineIndentation,
  reduceEditorState,
  replaceSelection,
  type TextState,
} from "./editorState";
import { formatJson } from "./formatJson";

/** Inserts `value` at `index` of an array, or of an object when `key` is given, and selects it. */
function insertItem(
  text: string,
  container: Node,
  index: number,
  value: unknown,
  key?: string,
): TextState {
  const items = container.children ?? [];
  const sibling = items.at(Math.max(0, index - 1));
  const outerIndentation = getLineIndentation(text, container.offset);
  const isInline = sibling && !text.slice(container.offset, sibling.offset).includes("\n");
  const indentation = sibling ? getLineIndentation(text, sibling.offset) : `${outerIndentation}  `;
  const start = sibling && index > 0 ? sibling.offset + sibling.length : container.offset + 1;
  const prefix = [
    text.slice(0, start),
    index > 0 ? "," : "",
    isInline ? " " : `\n${indentation}`,
    key === undefined ? "" : `"${key}": `,
  ].join("");
  const suffix = sibling
    ? `${index > 0 ? "" : ","}${text.slice(start)}`
    : `\n${outerIndentation}${text.slice(start).trimStart()}`;
  const valueText = formatJson(JSON.stringify(value), indentation);
  return createTextState(
    prefix + valueText + suffix,
    prefix.length,
    prefix.length + valueText.length,
  );
}

/** Adds the property before `children`, and selects its value so that typing replaces it. */
export function insertProperty(text: string, object: Node, key: string, value: unknown): TextState {
  const properties = object.children ?? [];
  const childrenIndex = properties.findIndex(({ children }) => children?.[0].value === "children");
  const next = insertItem(
    text,
    object,
    childrenIndex < 0 ? properties.length : childrenIndex,
    value,
    key,
  );
  const quoteLength = typeof value === "string" ? 1 : 0;
  return createTextState(
    next.text,
    next.selection.start + quoteLength,
    next.selection.end - quoteLength,
  );
}

/** Returns the `children` array that a new node joins: the nearest one, or else the root's. */
export function findTargetArray(state: EditorState): Node | undefined {
  const { tree, canvasNode } = getCursorContext(state);
  const node = canvasNode ?? findProperty(tree, "root");
  const array =
    findProperty(node, "children") ?? findProperty(findCanvasNode(node?.parent), "children");
  return array?.type === "array" ? array : undefined;
}

/** Gives a root stack its `children`, and wraps any other root in a stack. */
function insertFirstChild(state: EditorState, node: CanvasNode): TextState {
  const { text } = state;
  const root = findProperty(getCursorContext(state).tree, "root");
  if (root && /^[hv]stack$/.test(findProperty(root, "type")?.value)) {
    const next = insertProperty(text, root, "children", [node]);
    return createTextState(next.text, next.selection.end - 1);
  }
  const target = root ? createTextState(text, root.offset, root.offset + root.length) : state;
  const { start, end } = target.selection;
  const json = root
    ? `{"type":"vstack","children":[${text.slice(start, end)},${JSON.stringify(node)}]}`
    : JSON.stringify(node);
  return replaceSelection(target, formatJson(json, getLineIndentation(text, start)));
}

/** Adds `node` after the node at the cursor, and moves the cursor into it. */
export function insertNode(state: EditorState, node: CanvasNode): TextState {
  const { text, selection } = state;
  const array = findTargetArray(state);
  if (!array) return insertFirstChild(state, node);
  const isBeforeArray = selection.start <= array.offset;
  const index = (array.children ?? []).filter(
    ({ offset }) => isBeforeArray || offset <= selection.start,
  ).length;
  const next = insertItem(text, array, index, node);
  // The end of the last value: inside the quotes of a string, or the brackets of `children`.
  const content = next.text.slice(0, next.selection.end - 1).trimEnd();
  return createTextState(next.text, content.length - (/["\]]$/.test(content) ? 1 : 0));
}

/** Declares a slot, and keeps the cursor on the same character. */
export function declareSlot(
  state: EditorState,
  key: string,
  declaration: SlotDeclaration,
): EditorState {
  const { tree } = getCursorContext(state);
  const slots = findProperty(tree, "slots");
  if (tree?.type !== "object" || (slots && slots.type !== "object")) return state;
  const { text, selection } = slots
    ? insertProperty(state.text, slots, key, declaration)
    : insertProperty(state.text, tree, "slots", { [key]: declaration });
  const lengthChange = text.length - state.text.length;
  const isCursorShifted = state.selection.start + lengthChange > selection.end;
  const next = createTextState(text, state.selection.start + (isCursorShifted ? lengthChange : 0));
  return reduceEditorState(state, { type: "edited", edit: () => next });
}
