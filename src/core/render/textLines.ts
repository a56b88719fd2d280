/** Breaks measured graphemes into lines and truncates them. Widths are in ems. */
import type { Grapheme } from "./graphemes";

/** Absorbs rounding when a width is compared with a limit that was derived from it. */
export const FIT_TOLERANCE = 1e-6;

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]$/;
const RIGHT_TO_LEFT_MARK = "\u200f";
/** CJK characters and emoji, which can start a line, without CJK and fullwidth punctuation. */
const IDEOGRAPH_PATTERN = /^[\u3040-\u9fff\ud800-\udbff]/;
const NUMBER_PART_PATTERN = /^[\d.,:'%]$/;

export function getLineWidth(line: Grapheme[]): number {
  return line.reduce((sum, { width }) => sum + width, 0);
}

/** Stops at the first grapheme beyond `maxWidth`, so hidden text costs no time. */
export function exceedsWidth(line: Grapheme[], maxWidth: number): boolean {
  let width = 0;
  return line.some((grapheme) => (width += grapheme.width) > maxWidth);
}

export function getLineText(line: Grapheme[]): string {
  return line.map(({ text }) => (text === "\n" ? " " : text)).join("");
}

function isSpace(grapheme: Grapheme | undefined): boolean {
  return grapheme?.text === " " || grapheme?.text === "\n";
}

/** Tests the boundary before `index`; a space between digits is a thousands separator. */
function isInsideNumber(graphemes: Grapheme[], index: number): boolean {
  const before = graphemes[index - (isSpace(graphemes[index - 1]) ? 2 : 1)]?.text ?? "";
  const after = graphemes[index + (isSpace(graphemes[index]) ? 1 : 0)]?.text ?? "";
  const hasSpace = isSpace(graphemes[index - 1]) || isSpace(graphemes[index]);
  const pattern = hasSpace ? /^\d$/ : NUMBER_PART_PATTERN;
  // The `M` of `1.2M` is part of the number.
  return (
    pattern.test(before) && (pattern.test(after) || (!hasSpace && /\d[kmbt]/i.test(before + after)))
  );
}

function canBreakBefore(graphemes: Grapheme[], index: number): boolean {
  const { text } = graphemes[index];
  if (text === "\n") return true;
  if (text === " ") return !isInsideNumber(graphemes, index);
  return IDEOGRAPH_PATTERN.test(text) || (graphemes[index - 1].text === "-" && /[a-z]/i.test(text));
}

/** The last of `maxLineCount` lines takes all remaining text, so it can exceed `maxWidth`. */
export function wrapLines(
  graphemes: Grapheme[],
  maxWidth: number,
  maxLineCount: number,
): { lines: Grapheme[][]; hasSplitWord: boolean } {
  const lines: Grapheme[][] = [];
  let hasSplitWord = false;
  let startIndex = 0;
  while (lines.length < maxLineCount - 1 && startIndex < graphemes.length) {
    let width = graphemes[startIndex].width;
    let index = startIndex + 1;
    for (; index < graphemes.length; index += 1) {
      width += graphemes[index].width;
      if (graphemes[index].text === "\n" || width > maxWidth) break;
    }
    if (index === graphemes.length) break;
    let breakIndex = index;
    while (breakIndex > startIndex && !canBreakBefore(graphemes, breakIndex)) breakIndex -= 1;
    hasSplitWord ||= breakIndex === startIndex;
    const endIndex = breakIndex === startIndex ? index : breakIndex;
    lines.push(graphemes.slice(startIndex, endIndex));
    startIndex = isSpace(graphemes[endIndex]) ? endIndex + 1 : endIndex;
  }
  if (startIndex < graphemes.length) lines.push(graphemes.slice(startIndex));
  return { lines, hasSplitWord };
}

/** Cuts between graphemes and never inside a number, whose first digits would misstate it. */
export function truncateLine(line: Grapheme[], maxWidth: number, ellipsis: Grapheme): Grapheme[] {
  if (!exceedsWidth(line, maxWidth)) return line;
  if (ellipsis.width > maxWidth) return [];
  let count = 0;
  for (let width = ellipsis.width; width + line[count].width <= maxWidth; count += 1) {
    width += line[count].width;
  }
  while (count > 0 && (isSpace(line[count - 1]) || isInsideNumber(line, count))) count -= 1;
  // The mark keeps the ellipsis at the end of right-to-left text in a left-to-right paragraph.
  const suffix = RIGHT_TO_LEFT_PATTERN.test(line[count - 1]?.text ?? "") ? RIGHT_TO_LEFT_MARK : "";
  return [...line.slice(0, count), { ...ellipsis, text: ellipsis.text + suffix }];
}
