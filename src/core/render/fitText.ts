/** Fits text into the available space: it wraps, shrinks, turns compact, then is truncated. */
import { type FontFace, CAP_HEIGHT_EM, MIN_DESCENT_EM } from "../appearance/fonts";
import { memoizeResult } from "../slots/memoize";
import type { Dimensions } from "./displayList";
import {
  ELLIPSIS,
  type Grapheme,
  isPlainText,
  measureGraphemes,
  measurePlainText,
} from "./graphemes";
import type { TextNode } from "./nodes";
import {
  exceedsWidth,
  FIT_TOLERANCE,
  getLineText,
  getLineWidth,
  truncateLine,
  wrapLines,
} from "./textLines";

/** Vertical metrics, as fractions of the normalized font size. */
const TRIMMED_LEADING_EM = 0.09;
/** Distance from the descent of one line to the baseline of the next. */
const LINE_ASCENT_EM = 1.03;
/** For large text that has no accents or brackets above its capitals. */
const DISPLAY_LINE_ASCENT_EM = 0.91;

export const MIN_FONT_SIZE_PT = 4;
const MIN_DISPLAY_FONT_SIZE_PT = 18;
const SHRINK_FACTOR = 0.93;
const TALL_GLYPH_PATTERN = /[^ -~\u2010-\u2026]|[$()/[\]{|}]/;
/** Letter spacing would break the joins of Arabic and Indic scripts. */
const JOINING_SCRIPT_PATTERN = /[\u0600-\u0dff]/;

/** `fontSize` is normalized; the widths and `letterSpacing` are in ems of `fontSize * sizeScale`. */
type FittedText = {
  lines: { text: string; width: number }[];
  fontSize: number;
  sizeScale: number;
  linePitch: number;
  letterSpacing: number;
  isComplete: boolean;
};

/** The measurements of a text that do not depend on the available space. */
type TextMetrics = Pick<FittedText, "sizeScale" | "letterSpacing"> & {
  graphemes: Grapheme[];
  ellipsis: Grapheme;
  width: number;
  hasTallGlyphs: boolean;
};

/** Returns the distance from the top of the box to the first baseline, in normalized ems. */
export function getAscent({ isTrimmed }: TextNode): number {
  return CAP_HEIGHT_EM + (isTrimmed ? TRIMMED_LEADING_EM : MIN_DESCENT_EM);
}

/** Memoized, because each overflowing ancestor of `node` doubles the number of its measurements. */
function getTextMetrics(node: TextNode, text: string, face: FontFace): TextMetrics {
  return memoizeResult(node, text, () => {
    const letterSpacing =
      node.letterSpacing && !JOINING_SCRIPT_PATTERN.test(text) ? node.letterSpacing : 0;
    const graphemes = measureGraphemes(text, face, letterSpacing);
    const hasFallback = graphemes.some(
      (grapheme) => grapheme.text > "~" && !face.advances[grapheme.text.charCodeAt(0)],
    );
    return {
      graphemes,
      ellipsis: measureGraphemes(ELLIPSIS, face, letterSpacing)[0],
      width: getLineWidth(graphemes) + face.overhang,
      hasTallGlyphs: TALL_GLYPH_PATTERN.test(getLineText(graphemes)),
      // Glyphs of a fallback font have a normal cap height already.
      sizeScale: hasFallback ? Math.min(1, face.sizeScale) : face.sizeScale,
      letterSpacing,
    };
  });
}

/** Returns `null` unless `text` is plain and fits one line of `availableWidth` points. */
function fitPlainLine(
  { letterSpacing = 0 }: TextNode,
  text: string,
  fontSize: number,
  face: FontFace,
  availableWidth: number,
): FittedText | null {
  const { sizeScale } = face;
  const maxWidth = (availableWidth + FIT_TOLERANCE) / sizeScale / fontSize;
  const width = measurePlainText(text, face, letterSpacing, maxWidth);
  const lines = [{ text, width }];
  return width <= maxWidth && isPlainText(text)
    ? { lines, fontSize, sizeScale, linePitch: 0, letterSpacing, isComplete: true }
    : null;
}

/** Returns `null` when a word would be split or cut and `canTruncate` is false. */
function fitLines(
  { graphemes, ellipsis }: TextMetrics,
  face: FontFace,
  maxWidth: number,
  lineLimit: number,
  canTruncate: boolean,
): Pick<FittedText, "lines" | "isComplete"> | null {
  const wrapped = wrapLines(graphemes, maxWidth, lineLimit);
  const isComplete =
    !wrapped.hasSplitWord && !wrapped.lines.some((line) => exceedsWidth(line, maxWidth));
  if (!isComplete && !canTruncate) return null;
  const lines = wrapped.lines
    .map((line) => truncateLine(line, maxWidth, ellipsis))
    .filter((line) => line.length > 0)
    .map((line) => ({ text: getLineText(line), width: getLineWidth(line) + face.overhang }));
  return { lines, isComplete };
}

/** Lays out `text` at the largest font size, down to `minFontSize`, at which all of it fits. */
function shrinkToFit(
  node: TextNode,
  text: string,
  minFontSize: number,
  face: FontFace,
  available: Dimensions,
): FittedText {
  const { maxLineCount = 1 } = node;
  const lineHeight = getAscent(node) + face.descent;
  let fontSize = Math.min(node.fontSize, available.height / lineHeight);
  const plainLine = fitPlainLine(node, text, fontSize, face, available.width);
  if (plainLine) return plainLine;

  const metrics = getTextMetrics(node, text, face);
  const { hasTallGlyphs, sizeScale, letterSpacing } = metrics;
  // The line limit and the available area both bound the size, which skips most iterations.
  const singleLineSize = available.width / sizeScale / metrics.width;
  const maxFontSize = Math.min(
    singleLineSize * maxLineCount,
    Math.sqrt(singleLineSize * available.height),
  );
  fontSize = Math.min(fontSize, Math.max(minFontSize, maxFontSize));
  for (; ; fontSize = Math.max(minFontSize, fontSize * SHRINK_FACTOR)) {
    const isDisplayText = fontSize >= MIN_DISPLAY_FONT_SIZE_PT && !hasTallGlyphs;
    const linePitch = face.descent + (isDisplayText ? DISPLAY_LINE_ASCENT_EM : LINE_ASCENT_EM);
    const maxWidth = available.width / sizeScale / fontSize - face.overhang + FIT_TOLERANCE;
    const extraLineCount = (available.height / fontSize - lineHeight) / linePitch;
    const lineLimit = Math.min(maxLineCount, 1 + Math.floor(extraLineCount + FIT_TOLERANCE));
    const canShrink = fontSize > minFontSize;
    const fitted = memoizeResult(metrics, `${maxWidth} ${lineLimit} ${canShrink}`, () =>
      fitLines(metrics, face, maxWidth, lineLimit, !canShrink),
    );
    if (!fitted) continue;
    const { lines, isComplete } = fitted;
    return { lines, fontSize, sizeScale, linePitch, letterSpacing, isComplete };
  }
}

export function fitText(node: TextNode, face: FontFace, available: Dimensions): FittedText {
  const { text, compactText, fontSize, minScale = compactText === undefined ? 0.8 : 0.6 } = node;
  const minFontSize = Math.max(MIN_FONT_SIZE_PT, fontSize * minScale);
  const fitted = shrinkToFit(node, text, minFontSize, face, available);
  if (fitted.isComplete || compactText === undefined) return fitted;
  const shortestText = compactText.length < text.length ? compactText : text;
  return shrinkToFit(node, shortestText, MIN_FONT_SIZE_PT, face, available);
}
