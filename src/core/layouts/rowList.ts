/** Stacks rows at a constant pitch, set apart in the design's style. */
import type { LayoutNode } from "../render/nodes";
import { createColumn, createRule, getPanelFields, joinNodes } from "./elements";
import type { LayoutContext } from "./layoutContext";

/** Denser rows read better without separators. */
const MIN_SEPARATED_PITCH = 23;
const PANEL_PADDING = { left: 9, right: 9 };

export function createRowList(
  context: LayoutContext,
  rows: LayoutNode[],
  pitch: number,
): LayoutNode {
  const separator = pitch < MIN_SEPARATED_PITCH ? "none" : context.theme.style.separator;
  const hasPanels = separator === "panel" && context.size !== "small";
  const cellFields = {
    flex: 1,
    distribution: "center",
    ...(hasPanels && { ...getPanelFields(context, pitch * 0.3), padding: PANEL_PADDING }),
  } as const;
  const cells = rows.map((row) => createColumn([row], cellFields));
  return createColumn(joinNodes(cells, separator === "rule" && createRule(context)), {
    height: pitch * rows.length,
    gap: hasPanels ? pitch * 0.11 : 0,
  });
}
