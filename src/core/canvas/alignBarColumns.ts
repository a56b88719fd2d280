/** Lines up repeated rows that hold a bar; bars of unequal length would misstate their values. */
import { measureNode } from "../render/measureNode";
import type { LayoutNode, TextNode } from "../render/nodes";

/** Longer text is shortened, so that it leaves room for the bar. */
const MAX_COLUMN_DIMENSIONS = { width: 130, height: 400 };

function isUnsizedText(node: LayoutNode | undefined): node is TextNode {
  return node?.type === "text" && node.width === undefined && node.flex === undefined;
}

/** Gives each text without a length the width of the widest text at its index in any of `rows`. */
export function alignBarColumns(rows: LayoutNode[]): void {
  const cellsByRow = rows
    .map((row) => (row.type === "hstack" ? row.children : []))
    .filter((cells) => cells.some(({ type }) => type === "bar"));
  const columnCount = Math.max(...cellsByRow.map((cells) => cells.length));
  for (let index = 0; index < columnCount; index++) {
    const texts = cellsByRow.map((cells) => cells[index]).filter(isUnsizedText);
    const width = Math.max(...texts.map((text) => measureNode(text, MAX_COLUMN_DIMENSIONS).width));
    for (const text of texts) text.width = width;
  }
}
