/** The colors that a design has where the user chose none. */
import type { Design, DesignColors, TonalRange } from "../schema/design";
import { applyScrim, getPhotoTones } from "./backdrop";
import { findBackground } from "./backgrounds";
import { BLACK, MIN_GRAPHIC_CONTRAST, MIN_TEXT_CONTRAST, raiseContrast, WHITE } from "./colorMath";
import { type Style, STYLES } from "./styles";

/** Text is white, unless the photo is so bright that black text needs under half as much scrim. */
function getPhotoColors(style: Style, tonalRange: TonalRange): DesignColors {
  const tones = getPhotoTones(tonalRange);
  const darkened = applyScrim({ fg: WHITE, bg: BLACK }, tones, null);
  const lightened = applyScrim({ fg: BLACK, bg: WHITE }, tones, null);
  if (2 * lightened.scrim.opacity >= darkened.scrim.opacity) {
    return { fg: WHITE, bg: BLACK, accent: style.photoAccent };
  }
  const textAccent = raiseContrast(style.colors.accent, [WHITE], MIN_TEXT_CONTRAST);
  return {
    fg: BLACK,
    bg: WHITE,
    accent: raiseContrast(textAccent, lightened.colors, MIN_GRAPHIC_CONTRAST),
  };
}

/** The defaults follow the photo, then the scene, then the style. */
export function getDefaultColors({
  styleId,
  backgroundId,
  photoPlacement,
}: Pick<Design, "styleId" | "backgroundId" | "photoPlacement">): DesignColors {
  if (photoPlacement) return getPhotoColors(STYLES[styleId], photoPlacement.tonalRange);
  return findBackground(backgroundId)?.colors ?? STYLES[styleId].colors;
}
