/** Detects color choices that are hard to read and computes the smallest correction. */
import type { Design } from "../schema/design";
import { getBackdrop } from "./backdrop";
import {
  getMinContrast,
  isReadable,
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
  raiseContrast,
} from "./colorMath";

type ContrastProblem = {
  message: string;
  /** The fields that correct every contrast problem of the design at once. */
  fix: Pick<Design, "colors" | "photoPlacement">;
};

export function findContrastProblem(design: Design): ContrastProblem | null {
  const { fg, bg, accent } = design.colors;
  const isTextReadable = isReadable(fg, getBackdrop(design).colors);
  if (isTextReadable && getMinContrast(accent, [bg]) >= MIN_GRAPHIC_CONTRAST) return null;

  const colors = { fg, bg, accent: raiseContrast(accent, [bg], MIN_GRAPHIC_CONTRAST) };
  if (isTextReadable) {
    return {
      message: "The accent color is hard to see on this background.",
      fix: { colors, photoPlacement: design.photoPlacement },
    };
  }
  const photoPlacement = design.photoPlacement && { ...design.photoPlacement, dim: null };
  const backdrops = getBackdrop({ ...design, photoPlacement }).colors;
  return {
    message: isReadable(fg, backdrops)
      ? "The text may be hard to read on parts of this photo."
      : "The text is hard to read on this background.",
    fix: {
      colors: { ...colors, fg: raiseContrast(fg, backdrops, MIN_TEXT_CONTRAST) },
      photoPlacement,
    },
  };
}
