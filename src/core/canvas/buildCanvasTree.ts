/** Converts a valid canvas and its resolved slots to the node tree that built-in layouts also use. */
import type { Theme } from "../appearance/theme";
import type { WidgetContent } from "../design/widgetContent";
import type { LayoutNode, StackNode } from "../render/nodes";
import type { WidgetSize } from "../schema/design";
import { MISSING_TARGET_TEXT } from "../slots/formatNumber";
import { alignBarColumns } from "./alignBarColumns";
import { resolveColor, resolveContentPaint } from "./canvasColors";
import type { CanvasDocument, CanvasNode, CanvasStack } from "./canvasSchema";
import { getRowGroup } from "./canvasSlots";
import { hasFullBackground } from "./frameDesign";
import { buildImage, buildText, getProgressFields, type LeafContext } from "./leafNodes";
import { evaluateCondition } from "./referenceValues";
import { getRowLimit, listRows } from "./repeatRows";

/** A short list shrinks its rows before it leaves one out; a long list keeps their size. */
const MAX_SHRINKING_ROW_COUNT = 5;
const MIN_ROW_SCALE = 0.55;
/** The content of an empty ring whose value or target is missing. */
const MISSING_RATIO_CONTENT: CanvasNode[] = [{ type: "text", text: MISSING_TARGET_TEXT }];

type BuildContext = LeafContext & { document: CanvasDocument; size: WidgetSize };

function convertPadding({ padding }: CanvasStack): StackNode["padding"] {
  if (typeof padding !== "object") return padding;
  const { horizontal = 0, vertical = 0, ...sides } = padding;
  return { top: vertical, right: horizontal, bottom: vertical, left: horizontal, ...sides };
}

function buildStack(node: CanvasStack, context: BuildContext): StackNode {
  const { type, gap, alignment, distribution, cornerRadius, children = [] } = node;
  const childContext = {
    ...context,
    inheritedPaint: resolveContentPaint(node, context, context.inheritedPaint),
    isInBarRow: context.row && type === "hstack" && children.some((child) => child.type === "bar"),
    textAlignment:
      type === "vstack" && (alignment === "center" || alignment === "end") ? alignment : undefined,
  };
  const stack: StackNode = {
    type,
    gap,
    alignment,
    distribution,
    cornerRadius,
    padding: convertPadding(node),
    background: resolveColor(node.background, context, node.backgroundOpacity),
    children: [],
  };
  for (const child of children) {
    if (child.sizes && !child.sizes.includes(context.size)) continue;
    if (child.repeat === undefined) {
      stack.children.push(...buildNode(child, childContext));
      continue;
    }
    const rowGroup = getRowGroup(context.document, child);
    const maxRowCount = Math.min(child.maxRowCount ?? Infinity, getRowLimit(context.document));
    const { rows, isFromEnd } = listRows(context.content, rowGroup, maxRowCount);
    const rowNodes = rows.flatMap((row) => buildNode(child, { ...childContext, row, rows }));
    alignBarColumns(rowNodes);
    stack.children.push(...rowNodes.map((rowNode) => ({ ...rowNode, isOptional: true })));
    stack.omitsFromStart ||= isFromEnd;
    if (rowNodes.length <= MAX_SHRINKING_ROW_COUNT) stack.minOptionalScale = MIN_ROW_SCALE;
  }
  return stack;
}

function buildContent(node: CanvasNode, context: BuildContext): LayoutNode | null {
  switch (node.type) {
    case "vstack":
    case "hstack":
      return buildStack(node, context);
    case "text":
      return buildText(node, context);
    case "bar":
      return {
        type: "bar",
        isVertical: node.direction === "vertical",
        ...getProgressFields(node, context),
      };
    case "ring": {
      const fields = getProgressFields(node, context);
      const children = node.children ?? (fields.ratio === null ? MISSING_RATIO_CONTENT : []);
      const child = buildStack({ type: "vstack", alignment: "center", children }, context);
      return { type: "ring", child, ...fields };
    }
    case "image":
      return buildImage(node, context);
    case "spacer":
      return { type: "spacer" };
  }
}

/** Returns no node when `node` is hidden. */
function buildNode(node: CanvasNode, context: BuildContext): LayoutNode[] {
  if (node.when && !evaluateCondition(node.when, context)) return [];
  const { width, height, flex, opacity } = node;
  const layoutNode = buildContent(node, context);
  return layoutNode ? [{ width, height, flex, opacity, ...layoutNode }] : [];
}

/** `content` must hold a resolved slot for every slot that `document` declares. */
export function buildCanvasTree(
  document: CanvasDocument,
  content: WidgetContent,
  { theme, size, now }: { theme: Theme; size: WidgetSize; now: number },
): LayoutNode {
  const { root } = document;
  const scope = { content, size, now };
  const isBackgroundFull = hasFullBackground(root, scope);
  const inheritedPaint = isBackgroundFull ? resolveContentPaint(root, scope) : undefined;
  const context = { ...scope, document, inheritedPaint, theme };
  // The wrapper gives the root a parent stack, so that `repeat`, `when` and `sizes` apply to it too.
  const flex = root.repeat === undefined && root.height === undefined ? 1 : undefined;
  const child = isBackgroundFull ? { ...root, background: undefined } : root;
  return buildStack({ type: "vstack", children: [{ flex, ...child }] }, context);
}
