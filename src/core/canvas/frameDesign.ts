/** The parts of the look that a canvas changes for the background and the title header around it. */
import { blendColors } from "../appearance/colorMath";
import type { WidgetContent } from "../design/widgetContent";
import type { Design } from "../schema/design";
import { resolveColor, resolveContentPaint } from "./canvasColors";
import type { CanvasDocument, CanvasNode, CanvasStack } from "./canvasSchema";
import { listNodes } from "./listNodes";

/** The background of a root stack covers the whole widget, unless a corner radius makes it a card. */
export function hasFullBackground(
  root: CanvasNode,
): root is CanvasStack & { background: object | string } {
  return "background" in root && root.cornerRadius === undefined;
}

export function getFrameDesign(
  document: CanvasDocument,
  content: WidgetContent,
  now: number,
): Design {
  const { design } = content;
  const { root } = document;
  const scope = { content, now };
  const fill =
    hasFullBackground(root) && resolveColor(root.background, scope, root.backgroundOpacity);
  if (fill) {
    const bg = blendColors(design.colors.bg, fill.color, fill.opacity);
    const fg = resolveContentPaint(root, scope)?.color;
    const colors = fg ? { fg, bg, accent: fg } : { ...design.colors, bg };
    return { ...design, backgroundId: null, photoUri: null, colors };
  }
  const drawsOwnPhoto = listNodes(document).some(({ node }) => node.source === "photo");
  return drawsOwnPhoto ? { ...design, photoUri: null } : design;
}
