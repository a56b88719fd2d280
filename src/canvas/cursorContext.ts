/** Finds the canvas node and the property that the cursor is in. */
import {
  findNodeAtLocation,
  findNodeAtOffset,
  type Node,
  parseTree,
} from "jsonc-parser/lib/esm/main.js";

import { normalizePunctuation } from "../core/canvas/normalizePunctuation";
import { memoizeResult } from "../core/slots/memoize";
import type { EditorState } from "./editorState";

/** Every field is a syntax node, and all are absent while the text cannot be read. */
type CursorContext = {
  tree?: Node;
  /** The innermost canvas node. */
  canvasNode?: Node;
  /** The string value, when the cursor is inside or beside its quotes. */
  stringValue?: Node;
};

/** Returns the name of the property whose value is `node`. */
export function getPropertyName(node: Node | undefined): string | undefined {
  const [key, value] = node?.parent?.type === "property" ? (node.parent.children ?? []) : [];
  return node && value === node ? key.value : undefined;
}

export function findProperty(node: Node | undefined, name: string): Node | undefined {
  return node && findNodeAtLocation(node, [name]);
}

/** Searches `node` and its ancestors. */
export function findCanvasNode(node: Node | undefined): Node | undefined {
  if (!node) return undefined;
  const isCanvasNode =
    node.type === "object" &&
    (getPropertyName(node) === "root" || getPropertyName(node.parent) === "children");
  return isCanvasNode ? node : findCanvasNode(node.parent);
}

export function getCursorContext({ text, selection, result }: EditorState): CursorContext {
  if (result.value === undefined) return {};
  const tree = memoizeResult(result, "syntaxTree", () => parseTree(normalizePunctuation(text)));
  const node = tree && findNodeAtOffset(tree, selection.start, true);
  const isStringValue = node?.type === "string" && getPropertyName(node) !== undefined;
  return { tree, canvasNode: findCanvasNode(node), stringValue: isStringValue ? node : undefined };
}
