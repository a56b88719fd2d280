/** The geometry of the editor's monospaced text, which never wraps. */
import { INTERFACE_FONTS, MAX_FONT_SCALE } from "../styles/tokens";

const FONT_SIZE_PT = 12.5;
const LINE_HEIGHT_RATIO = 1.6;
/** The advance width of Geist Mono, in ems. */
const COLUMN_WIDTH_EM = 0.6;

export const CODE_PADDING_PT = 8;

/** The input and the colored text under it share this style, so that their glyphs coincide. */
type CodeFont = { fontFamily: string; fontSize: number; lineHeight: number };

/** Applies Dynamic Type here, because the line height must be known and a whole number of points. */
export function getCodeFont(fontScale: number): CodeFont {
  const fontSize = FONT_SIZE_PT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return {
    fontFamily: INTERFACE_FONTS.mono,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
}

export function getColumnWidth({ fontSize }: CodeFont): number {
  return fontSize * COLUMN_WIDTH_EM;
}

/** An upper bound: a tab takes up to 8 columns, and a glyph of a fallback font up to 3. */
export function countColumns(line: string): number {
  return line.replace(/[^ -~]/g, (character) => " ".repeat(character === "\t" ? 8 : 3)).length;
}

/** Returns the scroll offset nearest to `scrollOffset` that shows `end`, and `start` if it fits. */
export function getRevealOffset(
  scrollOffset: number,
  viewportLength: number,
  start: number,
  end: number,
): number {
  return Math.max(0, Math.min(start, scrollOffset), end - viewportLength);
}
