import fc from "fast-check";

import { createEditorState, reduceEditorState } from "../../src/canvas/editorState";
import { formatJson } from "../../src/canvas/formatJson";
import { applySuggestion, listSuggestions } from "../../src/canvas/suggestions";
import { tokenizeLine } from "../../src/canvas/syntaxTokens";
import { parseCanvas } from "../../src/core/canvas/parseCanvas";
import { createDesign } from "../../src/core/design/createDesign";
import { STYLE_IDS, WIDGET_SIZES } from "../../src/core/schema/design";
import { FULL_TONAL_RANGE } from "../support/photos";
import { canvasTextArbitrary } from "./canvasArbitrary";
import { applyText, renderWithData } from "./canvasSamples";

const OPTIONS = { seed: 20270610, numRuns: Number(process.env.CANVAS_RUN_COUNT ?? 300) };

const designArbitrary = fc
  .record({
    size: fc.constantFrom(...WIDGET_SIZES),
    styleId: fc.constantFrom(...STYLE_IDS),
    hideTitle: fc.boolean(),
    photoUri: fc.constantFrom(null, "a.jpg"),
  })
  .map((fields) =>
    createDesign({
      ...fields,
      title: "Title",
      photoPlacement: {
        aspectRatio: 1.5,
        tonalRange: FULL_TONAL_RANGE,
        focusX: 0,
        focusY: 1,
        zoom: 2,
        dim: null,
      },
    }),
  );

const VALUE_TOKENS = [
  "null",
  "true",
  "0",
  "-1",
  "1e999",
  "[]",
  "{}",
  "[null]",
  '""',
  '"__proto__"',
  '"names"',
  '"ring"',
  '"children"',
  '"{{"',
];

/** Splices characters anywhere, or replaces one string or number, which keeps the syntax valid. */
const mutatedTextArbitrary = fc.oneof(
  fc
    .tuple(canvasTextArbitrary, fc.nat(), fc.nat(12), fc.constantFrom("", ...'{}[]",:\\\n“”/*1a'))
    .map(([text, position, deleteCount, insertedText]) => {
      const offset = position % text.length;
      return text.slice(0, offset) + insertedText + text.slice(offset + deleteCount);
    }),
  fc
    .tuple(canvasTextArbitrary, fc.nat(), fc.constantFrom(...VALUE_TOKENS))
    .map(([text, position, token]) => {
      const matches = [...text.matchAll(/"[^"]*"|-?\d[\d.e+-]*/g)];
      const match = matches[position % matches.length];
      return text.slice(0, match.index) + token + text.slice(match.index + match[0].length);
    }),
);

function listInvalidValues(value: unknown): unknown[] {
  if (typeof value === "number") return Number.isFinite(value) ? [] : [value];
  if (typeof value === "string") return /NaN|undefined|Infinity|\{\{/i.test(value) ? [value] : [];
  return Object.values(value ?? {}).flatMap(listInvalidValues);
}

test("every valid canvas renders with finite coordinates", () => {
  fc.assert(
    fc.property(canvasTextArbitrary, designArbitrary, (text, design) => {
      expect(listInvalidValues(renderWithData(applyText(text, design)))).toEqual([]);
    }),
    OPTIONS,
  );
});

test("any mutation of valid text gives a render, or errors with their lines", () => {
  fc.assert(
    fc.property(mutatedTextArbitrary, designArbitrary, (text, design) => {
      const { document, errors } = parseCanvas(text);
      expect(document === null).toBe(errors.length > 0);
      if (document) expect(listInvalidValues(renderWithData(applyText(text, design)))).toEqual([]);
      for (const { line, offset, message } of errors) {
        expect(line).toBe(text.slice(0, offset).split("\n").length);
        expect(message).not.toMatch(/undefined|Invalid input|must be \.|\[object/);
      }
    }),
    OPTIONS,
  );
});

test("every suggestion can be applied at any cursor offset of any text", () => {
  fc.assert(
    fc.property(mutatedTextArbitrary, fc.nat(), (text, position) => {
      const offset = position % (text.length + 1);
      const state = reduceEditorState(createEditorState(text), {
        type: "selected",
        selection: { start: offset, end: offset },
      });
      for (const { kind, names } of listSuggestions(state)) {
        const name = names[position % names.length];
        const next = applySuggestion(state, kind, name);
        expect(next.text).toContain(name);
        expect(next.selection.end).toBeLessThanOrEqual(next.text.length);
      }
    }),
    OPTIONS,
  );
});

test("formatting keeps the value, and is idempotent", () => {
  fc.assert(
    fc.property(canvasTextArbitrary, (text) => {
      const formattedText = formatJson(text);
      expect(JSON.parse(formattedText)).toEqual(JSON.parse(text));
      expect(formatJson(formattedText)).toBe(formattedText);
    }),
    OPTIONS,
  );
});

test("the tokens of a line concatenate to the line", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'{}":\\ 1-ea', "true", "{{a}}") }), (line) => {
      expect(
        tokenizeLine(line)
          .map(({ text }) => text)
          .join(""),
      ).toBe(line);
    }),
    OPTIONS,
  );
});
