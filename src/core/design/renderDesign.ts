/** Renders a design's resolved content to a Display List. */
import { createTheme, type Theme } from "../appearance/theme";
import { buildCanvasTree } from "../canvas/buildCanvasTree";
import { drawsOwnTitle, getCanvasDocument } from "../canvas/canvasDocument";
import { getFrameDesign } from "../canvas/frameDesign";
import { createEmptyState } from "../layouts/elements";
import { LAYOUT_BUILDERS } from "../layouts/layoutBuilders";
import { buildDisplayList } from "../render/buildDisplayList";
import type { Dimensions, DisplayList } from "../render/displayList";
import type { LayoutNode } from "../render/nodes";
import { fillPath, traceCircle } from "../render/paths";
import type { WidgetSize } from "../schema/design";
import { buildBackgroundLayers } from "./styleBackground";
import { buildStyleFrame } from "./styleFrame";
import type { WidgetContent } from "./widgetContent";

const STALE_DOT_RADIUS_PT = 3;

type RenderOptions = { size: WidgetSize; dimensions: Dimensions; now: number };

/** The dot lies in the corner of the margin, where no content is drawn. */
function buildStaleDot({ style, secondary }: Theme): LayoutNode {
  const inset = style.margin - STALE_DOT_RADIUS_PT - 0.5;
  return {
    type: "chart",
    accessibilityLabel: "Data may be out of date",
    draw: ({ width }) => [
      fillPath(traceCircle([width - inset, inset], STALE_DOT_RADIUS_PT), secondary),
    ],
  };
}

export function renderDesign(
  content: WidgetContent,
  { size, dimensions, now }: RenderOptions,
): DisplayList {
  const { design, isStale } = content;
  const { layoutId, hideTitle } = design;
  const canvas = layoutId === "custom" ? getCanvasDocument(design) : null;
  const theme = createTheme(design);
  const frameDesign = canvas ? getFrameDesign(canvas, { content, size, now }) : design;
  const frameTheme = frameDesign === design ? theme : createTheme(frameDesign);
  const body: LayoutNode = canvas
    ? buildCanvasTree(canvas, content, { theme, size, now })
    : {
        type: "responsive",
        build({ width, height }) {
          const context = { theme, size, now, width, height, ...content };
          return layoutId === "custom"
            ? createEmptyState(context, "No canvas yet")
            : LAYOUT_BUILDERS[layoutId](context);
        },
      };
  const title = canvas && !hideTitle && drawsOwnTitle(canvas) ? "" : design.title;
  const frame = buildStyleFrame(frameTheme, { title, hideTitle, size }, body);
  return buildDisplayList(
    {
      background: buildBackgroundLayers(frameTheme),
      foreground: isStale ? [frame, buildStaleDot(frameTheme)] : [frame],
    },
    dimensions,
  );
}
