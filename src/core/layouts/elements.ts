/** The stacks, text and separators that every layout is composed of, in the design's style. */
import clamp from "lodash/clamp";

import type { Paint } from "../render/displayList";
import { measureText } from "../render/measureText";
import type { BarNode, LayoutNode, StackNode, TextNode } from "../render/nodes";
import { traceRectangle } from "../render/paths";
import { type LayoutContext, type NumberText, readText, selectBySize } from "./layoutContext";

type OptionalNode = LayoutNode | false | null;
type ThemeContext = Pick<LayoutContext, "theme">;

export const SPACER: LayoutNode = { type: "spacer" };
export const COLUMN_GAP_PT = 16;
export const MIN_FIGURE_SCALE = 0.85;

function isVisible(node: OptionalNode): node is LayoutNode {
  return Boolean(node && (node.type !== "text" || node.text));
}

export function createColumn(children: OptionalNode[], fields?: Partial<StackNode>): StackNode {
  return { type: "vstack", children: children.filter(isVisible), ...fields };
}

export function createRow(children: OptionalNode[], fields?: Partial<StackNode>): StackNode {
  return { type: "hstack", children: children.filter(isVisible), ...fields };
}

/** Secondary text of a constant size. */
export function createLabel(
  { theme }: ThemeContext,
  text: string,
  fontSize: number,
  fields?: Partial<TextNode>,
): TextNode {
  return {
    type: "text",
    text,
    fontId: theme.fontId,
    fontWeight: theme.style.labelWeight,
    fontSize,
    paint: theme.secondary,
    minScale: 1,
    ...fields,
  };
}

/** A supporting number, such as a row's value or a statistic. */
export function createFigure(
  context: ThemeContext,
  { text, compactText }: NumberText,
  fontSize: number,
  fields?: Partial<TextNode>,
): TextNode {
  const { primary, style } = context.theme;
  return createLabel(context, text, fontSize, {
    compactText,
    fontWeight: style.valueWeight === "bold" ? "bold" : "medium",
    paint: primary,
    minScale: MIN_FIGURE_SCALE,
    ...fields,
  });
}

/** A dominant value. */
export function createValue(
  context: ThemeContext,
  numberText: NumberText,
  fontSize: number,
  fields?: Partial<TextNode>,
): TextNode {
  const { style, accentText, primary } = context.theme;
  const scaledFontSize = fontSize * style.valueScale;
  return createFigure(context, numberText, scaledFontSize, {
    fontWeight: style.valueWeight,
    paint: style.hasAccentValues ? accentText : primary,
    letterSpacing: -0.02,
    minScale: Math.min(0.65, 19 / scaledFontSize),
    isTrimmed: true,
    ...fields,
  });
}

export function createCaption(context: LayoutContext, fields?: Partial<TextNode>): TextNode {
  const fontSize = selectBySize(context, 13, 14, 16);
  return createLabel(context, readText(context, "caption"), fontSize, {
    minScale: 0.85,
    ...fields,
  });
}

export function getNaturalWidth(nodes: TextNode[]): number {
  const unbounded = { width: Infinity, height: Infinity };
  return nodes.reduce((max, node) => Math.max(max, measureText(node, unbounded).width), 0);
}

/** Shrinks sibling numbers together to fit `width`; one that still does not fit turns compact. */
export function equalizeFontSizes(nodes: TextNode[], width: number): TextNode[] {
  const fittedNodes = nodes.map((node) =>
    getNaturalWidth([node]) * (node.minScale ?? 1) <= width
      ? node
      : { ...node, text: node.compactText ?? node.text, accessibilityLabel: node.text },
  );
  const scale = clamp(width / getNaturalWidth(fittedNodes), (nodes[0].minScale ?? 1) * 0.9, 1);
  return fittedNodes.map((node) => ({ ...node, fontSize: node.fontSize * scale }));
}

/** A hairline that stretches across its stack; `axis` is the direction of its thickness. */
export function createRule(
  { theme }: ThemeContext,
  axis: "width" | "height" = "height",
): StackNode {
  return createColumn([], { [axis]: 0.75, background: theme.rule });
}

export function joinNodes(nodes: LayoutNode[], separator: OptionalNode): OptionalNode[] {
  const joinedNodes: OptionalNode[] = [];
  for (const node of nodes) joinedNodes.push(separator, node);
  return joinedNodes.slice(1);
}

export function getPanelFields({ theme }: ThemeContext, cornerRadius: number): Partial<StackNode> {
  const isRound = theme.style.markShape === "round";
  return { background: theme.panel, cornerRadius: isRound ? cornerRadius : cornerRadius / 3 };
}

export function createBar(
  { theme }: ThemeContext,
  ratio: number | null,
  thickness: number,
  fields?: Partial<BarNode>,
): BarNode {
  return {
    type: "bar",
    ratio,
    thickness: thickness * theme.style.thicknessScale,
    shape: theme.style.markShape,
    paint: theme.accent,
    trackPaint: theme.track,
    ...fields,
  };
}

export function createEmptyState(context: LayoutContext, message: string): LayoutNode {
  const label = createCaption(context, { text: message, alignment: "center", maxLineCount: 2 });
  return createColumn([label], { flex: 1, distribution: "center" });
}

export function createSwatch({ theme }: ThemeContext, paint: Paint, side: number): LayoutNode {
  const cornerRadius = theme.style.markShape === "round" ? side : 0;
  const commands = traceRectangle({ x: 0, y: 0, width: side, height: side }, cornerRadius);
  return { type: "icon", commands, viewBoxSize: side, width: side, paint };
}
