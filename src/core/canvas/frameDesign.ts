/** The parts of the look that a canvas changes for the background and the title header around it. */
import { blendColors } from "../appearance/colorMath";
import type { WidgetContent } from "../design/widgetContent";
import type { Design, WidgetSize } from "../schema/design";
import { resolveColor, resolveContentPaint } from "./canvasColors";
import type { CanvasDocument, CanvasNode, CanvasStack } from "./canvasSchema";
import { listNodes } from "./listNodes";
import { evaluateCondition } from "./referenceValues";

type RootScope = { content: WidgetContent; size: WidgetSize; now: number };

/** The background of a visible root stack covers the widget, unless the root is a card or a row. */
export function hasFullBackground(
  root: CanvasNode,
  scope: RootScope,
): root is CanvasStack & { background: object | string } {
  return (
    "background" in root &&
    root.cornerRadius === undefined &&
    root.repeat === undefined &&
    (!root.sizes || root.sizes.includes(scope.size)) &&
    (!root.when || evaluateCondition(root.when, scope))
  );
}

export function getFrameDesign(document: CanvasDocument, scope: RootScope): Design {
  const { design } = scope.content;
  const { root } = document;
  const fill =
    hasFullBackground(root, scope) && resolveColor(root.background, scope, root.backgroundOpacity);
  if (fill) {
    const bg = blendColors(design.colors.bg, fill.color, fill.opacity);
    const fg = resolveContentPaint(root, scope)?.color;
    const colors = fg ? { fg, bg, accent: fg } : { ...design.colors, bg };
    return { ...design, backgroundId: null, photoUri: null, colors };
  }
  const drawsOwnPhoto = listNodes(document).some(({ node }) => node.source === "photo");
  return drawsOwnPhoto ? { ...design, photoUri: null } : design;
}
