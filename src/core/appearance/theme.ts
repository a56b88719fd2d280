/** Derives every paint of a widget from the design's three colors and its backdrop. */
import { colord } from "colord";

import type { Paint } from "../render/displayList";
import type { Design, DesignColors } from "../schema/design";
import { type Backdrop, getBackdrop } from "./backdrop";
import { BLACK, blendColors, getExtremes, isReadable, WHITE } from "./colorMath";
import { type Style, STYLES } from "./styles";

const SECONDARY_OPACITIES = [0.62, 0.7, 0.8, 0.9];
/** Indexed by the extreme that is nearest to `bg`. */
const PANEL_OPACITIES: Record<string, number> = { [BLACK]: 0.1, [WHITE]: 0.06 };
const IMAGE_PANEL_OPACITIES: Record<string, number> = { [BLACK]: 0.3, [WHITE]: 0.45 };
/** The strongest tint that the Glass style's glow leaves behind text. */
const GLOW_OPACITY = 0.24;

export type Theme = {
  style: Style;
  fontId: string;
  colors: DesignColors;
  backdrop: Backdrop;
  primary: Paint;
  secondary: Paint;
  /** For graphics. */
  accent: Paint;
  /** The accent where it is readable as text, and `primary` elsewhere. */
  accentText: Paint;
  /** The color of translucent chart marks. */
  tintColor: string;
  track: Paint;
  rule: Paint;
  /** A fill that keeps all three text paints readable. */
  panel: Paint;
  glow: Paint;
};

/** A translucent accent turns gray over a saturated background of the opposite hue. */
function getTintColor({ fg, bg, accent }: DesignColors): string {
  const [base, overlay] = [colord(bg).toHsv(), colord(accent).toHsv()];
  const isOpposite = Math.abs(Math.abs(base.h - overlay.h) - 180) < 55;
  return isOpposite && base.s * base.v > 2400 ? fg : accent;
}

export function createTheme(design: Design): Theme {
  const { colors, fontId, styleId } = design;
  const { fg, bg, accent } = colors;
  const backdrop = getBackdrop(design);
  const [deepColor] = getExtremes(bg);
  const tintColor = getTintColor(colors);
  const backdrops = [...backdrop.colors];

  /** Records a tint in `backdrops`, or replaces it with one that can only raise the contrast. */
  function addTint(color: string, opacity: number): Paint {
    const tintedColors = backdrops.map((base) => blendColors(base, color, opacity));
    if (!isReadable(fg, tintedColors)) return { color: deepColor, opacity };
    backdrops.push(...tintedColors);
    return { color, opacity };
  }

  const imageTint = { color: deepColor, opacity: IMAGE_PANEL_OPACITIES[deepColor] };
  const glow =
    styleId === "glass" && !backdrop.image ? addTint(tintColor, GLOW_OPACITY) : imageTint;
  const panel = backdrop.image ? imageTint : addTint(fg, PANEL_OPACITIES[deepColor]);
  const secondaryOpacity = SECONDARY_OPACITIES.find((value) => isReadable(fg, backdrops, value));
  return {
    style: STYLES[styleId],
    fontId,
    colors,
    backdrop,
    primary: { color: fg, opacity: 1 },
    secondary: { color: fg, opacity: secondaryOpacity ?? 1 },
    accent: { color: accent, opacity: 1 },
    accentText: { color: isReadable(accent, backdrops) ? accent : fg, opacity: 1 },
    tintColor,
    track: { color: tintColor, opacity: backdrop.image ? 0.24 : 0.17 },
    rule: { color: fg, opacity: backdrop.image ? 0.24 : 0.14 },
    panel,
    glow,
  };
}
