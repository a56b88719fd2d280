/** Splits arbitrary text into drawable graphemes and estimates their widths. */
import type { FontFace } from "../appearance/fonts";
import { loadGraphemeSegmenter } from "../libraries/lazyLibraries";

export const ELLIPSIS = "…";

/** More UTF-16 code units than a large widget can show. */
const MAX_TEXT_LENGTH = 1200;
const PRINTABLE_ASCII_PATTERN = /^[!-~]+(?: [!-~]+)*$/;
/** Controls other than whitespace, soft hyphens, bidirectional overrides and noncharacters. */
const INVISIBLE_PATTERN =
  /[^\t-\r -~\xa0-\uffff]|[\xad\u200b\u202a-\u202e\u2066-\u2069\ufeff\ufffe\uffff]/g;
const SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const STACKED_MARKS_PATTERN = /([\u0300-\u036f]{2})[\u0300-\u036f]+/g;
/** In Latin, Greek, Cyrillic, punctuation and currency signs, every code unit is a grapheme. */
const CLUSTERING_PATTERN = /[^\n -\u02ff\u0370-\u0482\u2010-\u2027\u20a0-\u20c0]/;
const EMOJI_SUFFIX_PATTERN = /\ufe0f|\u20e3/;
const EMOJI_WIDTH_EM = 1.4;
/** Scripts below this code point build a grapheme from several spacing glyphs. */
const FIRST_SYMBOL_CODE_POINT = 0x1e00;

/** Upper bounds, in ems, for glyphs of the system's fallback fonts, by last code point of a range. */
const FALLBACK_WIDTHS: [lastCodePoint: number, widthEm: number][] = [
  [0x2ff, 0.9], // Latin
  [0x36f, 0], // Combining marks
  [0x58f, 0.9], // Greek, Cyrillic, Armenian
  [0x626, 0.68], // Hebrew, Arabic
  [0x627, 0.35], // Alef
  [0x632, 0.68], // Arabic
  [0x638, 1.1], // Wide Arabic letters
  [0x8ff, 0.68], // Arabic
  [0xb7f, 0.8], // Northern Indic scripts
  [0xdff, 1.2], // Southern Indic scripts
  [0x1fff, 0.85], // Southeast Asian scripts, Vietnamese
  [0x202f, 0.5], // Spaces and punctuation
  [0x20cf, 0.9], // Currency signs
  [0x2e7f, EMOJI_WIDTH_EM], // Symbols
  [0xfdfc, 1.05], // CJK
  [0xfdfd, 12], // The widest Arabic ligature
  [0xffff, 1.1], // Fullwidth forms
  [0x1254f, 5], // Cuneiform and other historic scripts
];

/** `width` is in ems. */
export type Grapheme = { text: string; width: number };

/** Plain text needs neither sanitizing nor segmentation, and every face has its glyphs. */
export function isPlainText(text: string): boolean {
  return text.length <= MAX_TEXT_LENGTH && PRINTABLE_ASCII_PATTERN.test(text);
}

/** Returns the width of plain `text` in ems, or that of its first prefix wider than `maxWidth`. */
export function measurePlainText(
  text: string,
  face: FontFace,
  letterSpacing: number,
  maxWidth: number,
): number {
  let width = face.overhang + letterSpacing * text.length;
  for (let index = 0; index < text.length && width <= maxWidth; index += 1)
    width += face.advances[text.charCodeAt(index)];
  return width;
}

function splitGraphemes(text: string): string[] {
  return CLUSTERING_PATTERN.test(text)
    ? loadGraphemeSegmenter().collectGraphemes(text)
    : text.split("");
}

/** Bounds the length, removes invisible characters and collapses whitespace except line breaks. */
export function sanitizeText(text: string): string {
  if (isPlainText(text)) return text;
  const boundedText =
    text.length > MAX_TEXT_LENGTH
      ? splitGraphemes(text.slice(0, MAX_TEXT_LENGTH)).slice(0, -1).join("") + ELLIPSIS
      : text;
  return boundedText
    .replace(INVISIBLE_PATTERN, "")
    .replace(SURROGATE_PATTERN, "$1")
    .normalize()
    .replace(STACKED_MARKS_PATTERN, "$1")
    .replace(/\s+/g, (whitespace) => (whitespace.includes("\n") ? "\n" : " "))
    .trim();
}

function measureCodePoint(codePoint: number, face: FontFace): number {
  return (
    face.advances[Math.max(codePoint, 0x20)] ||
    (FALLBACK_WIDTHS.find(([lastCodePoint]) => codePoint <= lastCodePoint)?.[1] ?? EMOJI_WIDTH_EM)
  );
}

function measureGrapheme(grapheme: string, face: FontFace): number {
  if (grapheme.length === 1) return measureCodePoint(grapheme.charCodeAt(0), face);
  if (EMOJI_SUFFIX_PATTERN.test(grapheme)) return EMOJI_WIDTH_EM;
  const codePoints = Array.from(grapheme, (character) => character.codePointAt(0) ?? 0);
  if (codePoints[0] >= FIRST_SYMBOL_CODE_POINT) return measureCodePoint(codePoints[0], face);
  return codePoints.reduce((width, codePoint) => width + measureCodePoint(codePoint, face), 0);
}

/** `letterSpacing` is in ems and is included in each width. Equal graphemes share one object. */
export function measureGraphemes(text: string, face: FontFace, letterSpacing: number): Grapheme[] {
  const graphemes = splitGraphemes(sanitizeText(text));
  const graphemesByText = new Map<string, Grapheme>();
  for (const grapheme of new Set(graphemes)) {
    const width = measureGrapheme(grapheme, face) + letterSpacing;
    graphemesByText.set(grapheme, { text: grapheme, width });
  }
  return graphemes.map((grapheme) => graphemesByText.get(grapheme) as Grapheme);
}
