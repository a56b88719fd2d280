/** Splits one line of JSON into colored tokens. No JSON token spans lines. */
import type { Theme } from "../styles/themes";

/** Punctuation and invalid text have no `kind`. */
type SyntaxToken = { text: string; kind?: keyof Theme["syntax"] };

const TOKEN_PATTERN = /("(?:\\.|[^"\\])*"?|-?\d[\d.eE+-]*|\b(?:true|false|null)\b)/;
const PLACEHOLDER_PATTERN = /(\{\{[^{}]*\}\})/;

/** The texts of the tokens concatenate to `line`. */
export function tokenizeLine(line: string): SyntaxToken[] {
  return line
    .split(TOKEN_PATTERN)
    .flatMap((text, index, parts): SyntaxToken[] => {
      if (index % 2 === 0) return [{ text }];
      if (text[0] !== '"') return [{ text, kind: /\d/.test(text) ? "number" : "keyword" }];
      if (parts[index + 1].trimStart().startsWith(":")) return [{ text, kind: "key" }];
      return text
        .split(PLACEHOLDER_PATTERN)
        .map((part, partIndex) => ({ text: part, kind: partIndex % 2 ? "keyword" : "string" }));
    })
    .filter(({ text }) => text !== "");
}
