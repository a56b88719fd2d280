/** Formats JSON for a phone: one property per line, except that a short object stays on one line. */
import { applyEdits, format } from "jsonc-parser/lib/esm/main.js";

import { normalizePunctuation } from "../core/canvas/normalizePunctuation";

/** The columns that are visible on the narrowest iPhone. */
const MAX_COLUMN_COUNT = 44;
const INNERMOST_CONTAINER_PATTERN = /^.*[[{]\n(?:.*[^[{\n]\n)*? *[\]}]/gm;

/** `indentation` precedes every line after the first. */
export function formatJson(text: string, indentation = ""): string {
  const json = normalizePunctuation(text).trim();
  return applyEdits(json, format(json, undefined, { tabSize: 2, insertSpaces: true, eol: "\n" }))
    .replace(INNERMOST_CONTAINER_PATTERN, (container) => {
      const line = container
        .replace(/\[\n */, "[")
        .replace(/\n *\]/, "]")
        .replace(/\n */g, " ");
      return indentation.length + line.length < MAX_COLUMN_COUNT ? line : container;
    })
    .replaceAll("\n", `\n${indentation}`);
}
