/** Rewrites single literals of a JSON text and leaves every other character as it is. */

/**
 * Calls `replaceLiteral` with each decoded string (keys included) and with the source text of each
 * number in `json`, which must be valid. A result other than `null` is written as a JSON string.
 */
export function replaceJsonLiterals(
  json: string,
  replaceLiteral: (text: string, isNumber: boolean) => string | null,
): string {
  // A pattern for a whole string literal would exhaust the matcher's stack on a long one.
  const tokenPattern = /\\.|"|-?\d[\d.eE+-]*/g;
  let output = "";
  let copiedLength = 0;
  let stringStart = -1;
  for (let match; (match = tokenPattern.exec(json)); ) {
    const isQuote = match[0] === '"';
    const isInString = stringStart >= 0;
    if (isQuote && !isInString) stringStart = match.index;
    if (isQuote !== isInString) continue;

    const start = isQuote ? stringStart : match.index;
    const text: string = isQuote ? JSON.parse(json.slice(start, tokenPattern.lastIndex)) : match[0];
    const replacement = replaceLiteral(text, !isQuote);
    stringStart = -1;
    if (replacement === null) continue;
    output += json.slice(copiedLength, start) + JSON.stringify(replacement);
    copiedLength = tokenPattern.lastIndex;
  }
  return output + json.slice(copiedLength);
}
