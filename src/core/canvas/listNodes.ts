/** Flattens the node tree of a canvas, valid or not. */
import type { JSONPath } from "jsonc-parser/lib/esm/main.js";

import { isJsonObject, type JsonObject } from "../schema/fields";

export type NodeEntry = {
  node: JsonObject;
  path: JSONPath;
  /** The root is level 1. */
  level: number;
  /** The outermost node with `repeat` among this node and its ancestors. */
  repeatedNode: JsonObject | undefined;
};

/** Lists the nodes in source order, and skips any value that is not an object. */
export function listNodes(document: unknown): NodeEntry[] {
  const entries: NodeEntry[] = [];
  function visitNode(node: unknown, path: JSONPath, parent?: NodeEntry): void {
    if (!isJsonObject(node)) return;
    const repeatedNode = parent?.repeatedNode ?? (node.repeat === undefined ? undefined : node);
    const entry = { node, path, level: (parent?.level ?? 0) + 1, repeatedNode };
    entries.push(entry);
    if (Array.isArray(node.children)) {
      node.children.forEach((child, index) =>
        visitNode(child, [...path, "children", index], entry),
      );
    }
  }
  if (isJsonObject(document)) visitNode(document.root, ["root"]);
  return entries;
}
