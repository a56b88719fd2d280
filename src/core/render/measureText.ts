/** Fits a text node into the available space: wraps, shrinks, turns compact, then truncates. */
import { type FontFace, getFontFace, NORMALIZED_CAP_HEIGHT } from "../appearance/fonts";
import type { Dimensions } from "./displayList";
import { ELLIPSIS, type Grapheme, measureGraphemes } from "./graphemes";
import { ALIGNMENT_FRACTIONS, EMPTY_BOX, type LayoutBox } from "./layoutBox";
import type { TextNode } from "./nodes";
import { FIT_TOLERANCE, getLineText, getLineWidth, truncateLine, wrapLines } from "./textLines";

/** Vertical metrics, as fractions of the normalized font size. */
const LINE_PITCH = 1.26;
/** For large ASCII text, which has no accents above its capitals. */
const DISPLAY_LINE_PITCH = 1.15;
const DESCENT = 0.24;
const TRIMMED_LEADING = 0.09;

const MIN_FONT_SIZE = 4;
const MIN_DISPLAY_FONT_SIZE = 20;
const SHRINK_STEP = 0.93;
const ANCHORS = { start: "start", center: "middle", end: "end" } as const;
/** Letter spacing would break the joins of Arabic and Indic scripts. */
const JOINING_SCRIPT_PATTERN = /[\u0600-\u0dff]/;

type TextContext = {
  node: TextNode;
  face: FontFace;
  available: Dimensions;
  letterSpacing: number;
  /** Height of a one-line box, as a fraction of the normalized font size. */
  firstLineHeight: number;
  linePitch: number;
};

/** `maxWidth` is in ems at `fontSize`. */
type WrappedText = { lines: Grapheme[][]; fontSize: number; maxWidth: number; isFitting: boolean };

/** Wraps `text` at the largest font size, down to `minFontSize`, at which all of it fits. */
function shrinkToFit(text: string, minFontSize: number, context: TextContext): WrappedText {
  const { node, face, available, letterSpacing, firstLineHeight, linePitch } = context;
  const { maxLineCount = 1 } = node;
  const graphemes = measureGraphemes(text, face, letterSpacing);
  const normalizedWidth = available.width / face.sizeScale;
  let fontSize = Math.min(node.fontSize, available.height / firstLineHeight);
  if (maxLineCount === 1) {
    fontSize = Math.min(fontSize, Math.max(minFontSize, normalizedWidth / getLineWidth(graphemes)));
  }
  for (;;) {
    const maxWidth = normalizedWidth / fontSize + FIT_TOLERANCE;
    const extraLineCount = (available.height / fontSize - firstLineHeight) / linePitch;
    const lineLimit = Math.min(maxLineCount, 1 + Math.floor(extraLineCount + FIT_TOLERANCE));
    const { lines, hasSplitWord } = wrapLines(graphemes, maxWidth, lineLimit);
    const isFitting = !hasSplitWord && lines.every((line) => getLineWidth(line) <= maxWidth);
    if (isFitting || fontSize <= minFontSize) return { lines, fontSize, maxWidth, isFitting };
    fontSize = Math.max(minFontSize, fontSize * SHRINK_STEP);
  }
}

function fitText(context: TextContext): WrappedText {
  const { text, compactText, fontSize, minScale } = context.node;
  const minFontSize = fontSize * (minScale ?? (compactText === undefined ? 0.8 : 0.6));
  let wrapped = shrinkToFit(text, Math.max(MIN_FONT_SIZE, minFontSize), context);
  if (!wrapped.isFitting && compactText !== undefined) {
    const shortestText = compactText.length < text.length ? compactText : text;
    wrapped = shrinkToFit(shortestText, MIN_FONT_SIZE, context);
  }
  if (wrapped.isFitting) return wrapped;
  const [ellipsis] = measureGraphemes(ELLIPSIS, context.face, context.letterSpacing);
  const lines = wrapped.lines.map((line) => truncateLine(line, wrapped.maxWidth, ellipsis));
  return { ...wrapped, lines: lines.filter((line) => line.length > 0) };
}

export function measureText(node: TextNode, available: Dimensions): LayoutBox {
  const { alignment = "start", paint } = node;
  const ascent = NORMALIZED_CAP_HEIGHT + (node.isTrimmed ? TRIMMED_LEADING : DESCENT);
  const firstLineHeight = ascent + DESCENT;
  if (available.width <= 0 || available.height < MIN_FONT_SIZE * firstLineHeight) return EMPTY_BOX;

  const face = getFontFace(node.fontId, node.fontWeight);
  const letterSpacing =
    node.letterSpacing && !JOINING_SCRIPT_PATTERN.test(node.text) ? node.letterSpacing : 0;
  const isDisplayText =
    node.fontSize >= MIN_DISPLAY_FONT_SIZE && !/[^\s!-~\u2010-\u2026]/.test(node.text);
  const linePitch = isDisplayText ? DISPLAY_LINE_PITCH : LINE_PITCH;
  const context = { node, face, available, letterSpacing, firstLineHeight, linePitch };
  const { lines, fontSize } = fitText(context);
  if (lines.length === 0) return EMPTY_BOX;

  const drawnFontSize = fontSize * face.sizeScale;
  const lineWidths = lines.map((line) => getLineWidth(line) * drawnFontSize);
  const height = fontSize * (firstLineHeight + (lines.length - 1) * linePitch);
  return {
    width: Math.min(available.width, Math.max(...lineWidths)),
    height,
    baseline: ascent * fontSize,
    draw(frame, { primitives, phrases }) {
      const top = frame.y + (frame.height - height) / 2;
      phrases.push(node.text);
      lines.forEach((line, index) => {
        primitives.push({
          type: "text",
          text: getLineText(line),
          x: frame.x + frame.width * ALIGNMENT_FRACTIONS[alignment],
          y: top + fontSize * (ascent + index * linePitch),
          width: lineWidths[index],
          anchor: ANCHORS[alignment],
          font: face.name,
          fontSize: drawnFontSize,
          letterSpacing: letterSpacing * drawnFontSize,
          color: paint.color,
          opacity: paint.opacity,
        });
      });
    },
  };
}
