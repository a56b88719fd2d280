/** The background layers of a widget: its color, its image, and the style's treatment of both. */
import { getExtremes, WHITE } from "../appearance/colorMath";
import type { Theme } from "../appearance/theme";
import type { Frame, Primitive } from "../render/displayList";
import type { LayoutNode } from "../render/nodes";
import { centerFrame, fillFade, fillPath, strokePath, traceRectangle } from "../render/paths";
import { WIDGET_CORNER_RADIUS_PT } from "../render/widgetDimensions";

const PANE_INSET_PT = 6;
const MIN_PANE_OPACITY = 0.3;

/** Over an image, the pane is the scrim, so the border around it shows the image undimmed. */
function drawGlassPane({ backdrop, colors, tintColor, glow }: Theme, frame: Frame): Primitive[] {
  const { width, height } = frame;
  const paneFrame = centerFrame(frame, width - 2 * PANE_INSET_PT, height - 2 * PANE_INSET_PT);
  const pane = traceRectangle(paneFrame, WIDGET_CORNER_RADIUS_PT - PANE_INSET_PT);
  const [deepColor] = getExtremes(colors.bg);
  const edge = strokePath(pane, { color: WHITE, opacity: deepColor === WHITE ? 0.8 : 0.3 }, 1);
  if (backdrop.image) {
    const hasScrim =
      backdrop.image.file.kind === "photo" || backdrop.scrim.opacity > MIN_PANE_OPACITY;
    const paint = hasScrim ? backdrop.scrim : { color: deepColor, opacity: MIN_PANE_OPACITY };
    return [fillPath(pane, paint), edge];
  }
  return [
    fillFade(traceRectangle(frame), { color: tintColor, opacity: 0.6 }, [0, 0], [width, height]),
    fillPath(pane, { color: colors.bg, opacity: 1 }),
    fillFade(pane, glow, [0, 0], [width, height]),
    edge,
  ];
}

function drawOverlay(theme: Theme, frame: Frame): Primitive[] {
  if (theme.style.id === "glass") return drawGlassPane(theme, frame);
  const { scrim } = theme.backdrop;
  return scrim.opacity > 0 ? [fillPath(traceRectangle(frame), scrim)] : [];
}

/** The color lies under the image, so it shows while the image loads or when its file is missing. */
export function buildBackgroundLayers(theme: Theme): LayoutNode[] {
  const paint = { color: theme.colors.bg, opacity: 1 };
  return [
    { type: "chart", draw: (frame) => [fillPath(traceRectangle(frame), paint)] },
    ...(theme.backdrop.image ? [theme.backdrop.image] : []),
    { type: "chart", draw: (frame) => drawOverlay(theme, frame) },
  ];
}
