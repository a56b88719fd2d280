/** Derives the colors of chart series from the accent and the background. */
import { colord, extend } from "colord";
import lchPlugin from "colord/plugins/lch";

import type { MarkPaint } from "../render/paths";
import { BLACK, getExtremes } from "./colorMath";
import type { Theme } from "./theme";

extend([lchPlugin]);

const HUE_STEP_DEGREES = 27;
/** Greens and cyans rotate toward blue and other hues the opposite way, which avoids olive shades. */
const COOL_HUE_RANGE_DEGREES = [112, 265];
const MAX_CHROMA = 46;
/** LCH lightness of the series after the first. */
const LIGHTNESS_ON_DARK = [68, 90, 58, 78, 94];
const LIGHTNESS_ON_LIGHT = [62, 24, 72, 46, 14];
/** A tinted Home Screen removes color, so opacity tells these series apart there. */
const TINTED_OPACITIES = [0.56, 0.82, 0.43, 0.69, 0.3];

/** The first series has the accent; neighbors differ in lightness as well as in hue. */
export function getSeriesPaint({ accent, colors }: Theme, index: number): MarkPaint {
  if (index === 0) return accent;
  const { c: chroma, h: hue } = colord(accent.color).toLch();
  const direction = hue > COOL_HUE_RANGE_DEGREES[0] && hue < COOL_HUE_RANGE_DEGREES[1] ? 1 : -1;
  const isOnDark = getExtremes(colors.bg)[0] === BLACK;
  const color = colord({
    l: (isOnDark ? LIGHTNESS_ON_DARK : LIGHTNESS_ON_LIGHT)[index - 1],
    c: Math.min(MAX_CHROMA, chroma * 1.4),
    h: hue + direction * HUE_STEP_DEGREES * index,
  });
  return { color: color.toHex(), opacity: 1, tintedOpacity: TINTED_OPACITIES[index - 1] };
}
