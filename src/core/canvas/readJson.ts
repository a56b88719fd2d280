/** Reads strict JSON, and formats each syntax error for the author. */
import { loadJsoncParser } from "../libraries/lazyLibraries";
import { MAX_LEVEL_COUNT } from "./canvasConstants";
import { quoteText, type SourceIssue } from "./canvasErrors";

/** Far above the depth of a valid canvas, and far below the depth that overflows the stack. */
const MAX_JSON_DEPTH = 64;
/** The parser skips the token of these errors, and then reports that it found no value. */
const SKIPPING_ERRORS = ["InvalidSymbol", "PropertyNameExpected"];

type SyntaxIssue = SourceIssue & {
  /** True when the parser still recovers the value that the author meant. */
  isRecoverable?: boolean;
};

function describeSyntaxError(
  json: string,
  code: number,
  offset: number,
  length: number,
): SyntaxIssue {
  const token = json.slice(offset, offset + length);
  const found = token ? quoteText(token.replace(/^"(.+)"$/, "$1")) : "the end of the text";
  const errorName = loadJsoncParser().printParseErrorCode(code);
  const isAfterComma = /^[}\]]$/.test(token) && json.slice(0, offset).trimEnd().endsWith(",");
  if (isAfterComma) {
    return { offset, message: `Remove the comma before ${found}.`, isRecoverable: true };
  }
  const messages: Partial<Record<typeof errorName, string>> = {
    InvalidSymbol: `Unexpected ${found}. Names and text go in double quotes.`,
    PropertyNameExpected: `Expected a property name in double quotes before ${found}.`,
    ValueExpected: `Expected a value before ${found}.`,
    ColonExpected: `Add a colon before ${found}.`,
    CommaExpected: `Add a comma before ${found}.`,
    CloseBraceExpected: 'A closing "}" is missing.',
    CloseBracketExpected: 'A closing "]" is missing.',
    EndOfFileExpected: `Unexpected ${found} after the end of the canvas.`,
    InvalidCommentToken: "JSON doesn't allow comments.",
    UnexpectedEndOfString: "A closing quote is missing.",
    UnexpectedEndOfNumber: `${found} isn't a complete number.`,
    InvalidCharacter: "Text can't contain a tab or a control character.",
  };
  return {
    offset,
    message: messages[errorName] ?? String.raw`Write \n for a new line and \\ for a backslash.`,
    isRecoverable: errorName === "CommaExpected" || errorName === "InvalidCommentToken",
  };
}

/** Reports the first error of each line, because the rest of a line usually follows from it. */
function findSyntaxIssues(json: string): SyntaxIssue[] {
  const { printParseErrorCode, visit } = loadJsoncParser();
  const issuesByLine = new Map<number, SyntaxIssue>();
  const keysByDepth: Set<string>[] = [];
  let previousErrorName = "";
  const enterContainer = (offset: number, _length: number, line: number): void => {
    if (keysByDepth.push(new Set()) <= MAX_JSON_DEPTH) return;
    const message = `This is nested too deeply. A canvas can have at most ${MAX_LEVEL_COUNT} levels.`;
    issuesByLine.set(line, { offset, message });
    throw new RangeError(`JSON depth exceeds MAX_JSON_DEPTH (${MAX_JSON_DEPTH})`);
  };
  try {
    visit(
      json,
      {
        onObjectBegin: enterContainer,
        onArrayBegin: enterContainer,
        onObjectEnd: () => keysByDepth.pop(),
        onArrayEnd: () => keysByDepth.pop(),
        onObjectProperty: (key, offset, _length, line) => {
          const keys = keysByDepth[keysByDepth.length - 1];
          if (keys.has(key) && !issuesByLine.has(line)) {
            const message = `${quoteText(key)} appears twice. Remove one.`;
            issuesByLine.set(line, { offset, message, isRecoverable: true });
          }
          keys.add(key);
        },
        onError: (code, offset, length, line) => {
          const errorName = printParseErrorCode(code);
          const isConsequence =
            errorName === "ValueExpected" && SKIPPING_ERRORS.includes(previousErrorName);
          previousErrorName = errorName;
          const firstIssue = issuesByLine.get(line);
          if (firstIssue ? !firstIssue.isRecoverable : isConsequence) return;
          const issue = describeSyntaxError(json, code, offset, length);
          issuesByLine.set(line, { ...(firstIssue ?? issue), isRecoverable: issue.isRecoverable });
        },
      },
      { disallowComments: true },
    );
  } catch (error) {
    // An exception is the only way to stop the recursive parser.
    if (!(error instanceof RangeError)) throw error;
  }
  return [...issuesByLine.values()];
}

/** `value` is `undefined` when the syntax errors leave the structure uncertain. */
export function readJson(json: string): { value: unknown; issues: SourceIssue[] } {
  const issues = findSyntaxIssues(json);
  if (issues.length === 0) return { value: JSON.parse(json), issues };
  const { getNodeValue, parseTree } = loadJsoncParser();
  const tree = issues.every(({ isRecoverable }) => isRecoverable) ? parseTree(json) : undefined;
  return {
    value: tree && getNodeValue(tree),
    issues: issues.map(({ offset, message }) => ({ offset, message })),
  };
}
