/** Parses the text of a canvas or a template into a valid document, or into errors with lines. */
import { MAX_SOURCE_LENGTH } from "./canvasConstants";
import { type CanvasError, createCanvasErrors, locateIssues, type PathIssue } from "./canvasErrors";
import type { CanvasDocument, TemplateDocument } from "./canvasSchema";
import { findCanvasIssues, findTemplateIssues } from "./documentIssues";
import { normalizePunctuation } from "./normalizePunctuation";
import { readJson } from "./readJson";

export type ParseResult<Document> = {
  /** `null` exactly when `errors` is not empty. */
  document: Document | null;
  /** In source order. */
  errors: CanvasError[];
  /** The JSON value, valid or not; `undefined` when the text could not be read. */
  value: unknown;
};

function parseDocument<Document>(
  text: string,
  findIssues: (value: unknown) => PathIssue[],
): ParseResult<Document> {
  if (text.length > MAX_SOURCE_LENGTH) {
    const message = `This text is too long. A canvas can have at most ${MAX_SOURCE_LENGTH} characters.`;
    return { document: null, errors: [{ line: 1, offset: 0, message }], value: undefined };
  }
  const json = normalizePunctuation(text);
  const { value, issues: syntaxIssues } = readJson(json);
  const documentIssues = value === undefined ? [] : findIssues(value);
  const errors = createCanvasErrors(json, [...syntaxIssues, ...locateIssues(json, documentIssues)]);
  // The schemas neither transform nor strip, so a valid value is its own document.
  return { document: errors.length === 0 ? (value as Document) : null, errors, value };
}

export function parseCanvas(text: string): ParseResult<CanvasDocument> {
  return parseDocument(text, findCanvasIssues);
}

export function parseTemplate(text: string): ParseResult<TemplateDocument> {
  return parseDocument(text, findTemplateIssues);
}
