/** Stacks rows at a constant pitch, set apart in the design's style. */
import type { LayoutNode, StackNode } from "../render/nodes";
import { createColumn, createRow, createRule, getPanelFields, joinNodes } from "./elements";
import type { LayoutContext } from "./layoutContext";

/** Denser rows read better without separators. */
const MIN_SEPARATED_PITCH_PT = 23;
const PANEL_PADDING_PT = { left: 9, right: 9 };

export function createRowList(
  context: LayoutContext,
  rows: StackNode[],
  pitch: number,
): LayoutNode {
  const separator = pitch < MIN_SEPARATED_PITCH_PT ? "none" : context.theme.style.separator;
  const hasPanels = separator === "panel" && context.size !== "small";
  const cellFields = {
    flex: 1,
    ...(hasPanels && { ...getPanelFields(context, pitch * 0.3), padding: PANEL_PADDING_PT }),
  };
  const cells = rows.map((row) => createRow(row.children, { gap: row.gap, ...cellFields }));
  return createColumn(joinNodes(cells, separator === "rule" && createRule(context)), {
    height: pitch * rows.length,
    gap: hasPanels ? pitch * 0.11 : 0,
  });
}
