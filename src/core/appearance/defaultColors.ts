/** The colors that a design has where the user chose none. */
import type { Design, DesignColors } from "../schema/design";
import { findBackground } from "./backgrounds";
import { BLACK, WHITE } from "./colorMath";
import { STYLES } from "./styles";

/** The defaults follow the photo, then the scene, then the style. */
export function getDefaultColors({
  styleId,
  backgroundId,
  photoUri,
}: Pick<Design, "styleId" | "backgroundId" | "photoUri">): DesignColors {
  const { colors, photoAccent } = STYLES[styleId];
  if (photoUri !== null) return { fg: WHITE, bg: BLACK, accent: photoAccent };
  return findBackground(backgroundId)?.colors ?? colors;
}
