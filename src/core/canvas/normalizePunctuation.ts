/**
 * Repairs the punctuation that the iOS keyboard and web pages put into JSON: curly quotes that
 * delimit a string, and unusual spaces between tokens. String contents and all offsets are kept.
 */

/** What may follow the quote that closes a string. */
const DELIMITER = String.raw`(?=[^\S\n]*(?:[:,}\]\n]|$))`;
const STRAIGHT_CONTENT = String.raw`(?:\\.|[^"\\\n])*`;
/** The lookahead prevents backtracking into a quoted phrase, so its ” never closes the string. */
const CURLY_CONTENT = String.raw`(?:\\.|\u201c[^"\u201c\u201d\n]*\u201d|(?!\u201c[^"\u201c\u201d\n]*\u201d)[^"\\\n])*?`;

const TOKEN_PATTERN = new RegExp(
  [
    `"${STRAIGHT_CONTENT}"${DELIMITER}`,
    `["“”„«](${CURLY_CONTENT})(?:("|[“”»]${DELIMITER})|(?=\\\\?(?:\\r?\\n|$)))`,
    String.raw`([\u00a0\ufeff])`,
  ].join("|"),
  "g",
);

export function normalizePunctuation(text: string): string {
  if (!/[“”„«»\u00a0\ufeff]/.test(text)) return text;
  return text.replace(TOKEN_PATTERN, (token, content?: string, closer?: string, space?: string) => {
    if (space) return " ";
    return content === undefined ? token : `"${content}${closer ? '"' : ""}`;
  });
}
