/** The bundled typefaces and their decoded metrics. */
import range from "lodash/range";

import type { FontWeight } from "../render/nodes";
import { memoizeResult } from "../slots/memoize";
import {
  ADVANCE_UNITS_PER_EM,
  ADVANCE_ZERO_CODE,
  CODE_POINT_RANGES,
  ENCODED_ADVANCES,
  FAMILY_METRICS,
} from "./fontMetrics.generated";

/** The cap height of every typeface, as a fraction of the normalized font size. */
export const CAP_HEIGHT_EM = 0.71;

/** Line boxes reserve at least this descent, which also holds commas and emoji. */
export const MIN_DESCENT_EM = 0.24;
/** Contextual alternates descend further than the glyphs that the metrics measure. */
const DESCENT_MARGIN_EM = 0.025;

export type FontFace = {
  /** The PostScript name. */
  name: string;
  /** Converts a normalized font size to the size at which this face is drawn. */
  sizeScale: number;
  /** A fraction of the normalized font size. */
  descent: number;
  /** The distance in ems by which a slanted glyph can exceed its advance width. */
  overhang: number;
  /** Advance widths in ems, by code point; zero or out of range when the face lacks the glyph. */
  advances: Float32Array;
};

/** Each has an `id`, a `name`, a `category` and the PostScript names of its `faces`. */
export const FONT_FAMILIES = FAMILY_METRICS;
export const FONT_IDS = FONT_FAMILIES.map(({ id }) => id);

const CODE_POINTS = CODE_POINT_RANGES.flatMap(([first, last]) => range(first, last + 1));

function decodeAdvances(faceName: string): Float32Array {
  const advances = new Float32Array(Math.max(...CODE_POINTS) + 1);
  CODE_POINTS.forEach((codePoint, index) => {
    const units = ENCODED_ADVANCES[faceName].charCodeAt(index) - ADVANCE_ZERO_CODE;
    advances[codePoint] = units / ADVANCE_UNITS_PER_EM;
  });
  return advances;
}

/** An unknown `fontId` gives the first typeface. */
export function getFontFace(fontId: string, weight: FontWeight): FontFace {
  const family = FONT_FAMILIES.find(({ id }) => id === fontId) ?? FONT_FAMILIES[0];
  const name = family.faces[weight];
  const sizeScale = CAP_HEIGHT_EM / family.capHeight;
  const descent = Math.max(MIN_DESCENT_EM, family.descent * sizeScale + DESCENT_MARGIN_EM);
  const advances = memoizeResult(family, name, () => decodeAdvances(name));
  return { name, sizeScale, descent, overhang: family.overhang, advances };
}
