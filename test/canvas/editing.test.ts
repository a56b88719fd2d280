import {
  createEditorState,
  type EditorState,
  reduceEditorState,
  replaceSelection,
} from "../../src/canvas/editorState";
import { formatJson } from "../../src/canvas/formatJson";
import { applySuggestion, listSuggestions } from "../../src/canvas/suggestions";
import { tokenizeLine } from "../../src/canvas/syntaxTokens";
import { createStack, createText, writeCanvas } from "./canvasSamples";

/** `|` marks the cursor. */
function openEditor(markedText: string) {
  const offset = markedText.indexOf("|");
  return reduceEditorState(createEditorState(markedText.replace("|", "")), {
    type: "selected",
    selection: { start: offset, end: offset },
  });
}

function typeText(state: EditorState, text: string) {
  return [...text].reduce(
    (current, character) =>
      reduceEditorState(current, {
        type: "typed",
        text: replaceSelection(current, character).text,
      }),
    state,
  );
}

function pressSuggestion(state: EditorState, kind: string, name: string) {
  return reduceEditorState(state, {
    type: "edited",
    edit: (current) => applySuggestion(current, kind, name),
  });
}

function listNames(state: EditorState, kind: string) {
  return listSuggestions(state).find((group) => group.kind === kind)?.names;
}

const TWO_TEXTS = writeCanvas(createStack([createText("First|"), createText("Last")]));

describe("typing", () => {
  test("the last valid canvas is held while the text is invalid", () => {
    const validState = typeText(openEditor(TWO_TEXTS), "!");
    const invalidState = typeText(validState, '"');
    expect(invalidState.result.document).toBeNull();
    expect(invalidState.lastValidDocument).toBe(validState.result.document);
  });

  test("a new line keeps the indentation, and adds to it after an opening bracket", () => {
    expect(typeText(openEditor("{\n  |"), "[\n1,\n2").text).toBe("{\n  [\n    1,\n    2");
  });

  test("the cursor that iOS reports after Return does not move it before the indentation", () => {
    const state = typeText(openEditor("  1,|"), "\n");
    const selectedState = reduceEditorState(state, {
      type: "selected",
      selection: { start: 5, end: 5 },
    });
    expect(replaceSelection(selectedState, '"').text).toBe('  1,\n  "');
  });

  test("undo reverses a run of keystrokes up to a comma, and redo restores it", () => {
    const undoneState = reduceEditorState(typeText(openEditor("[|]"), "12,34"), { type: "undone" });
    expect(undoneState).toMatchObject({ text: "[12,]", selection: { start: 4, end: 4 } });
    expect(reduceEditorState(undoneState, { type: "undone" }).text).toBe("[]");
    expect(reduceEditorState(undoneState, { type: "redone" }).text).toBe("[12,34]");
    expect(typeText(undoneState, "5").redoStack).toEqual([]);
  });
});

describe("suggestions", () => {
  const nodeTypes = ["text", "hstack", "vstack", "bar", "ring", "spacer", "image"];

  test.each(nodeTypes)(
    "%s is added after the node at the cursor, and each of its properties is valid",
    (type) => {
      const state = pressSuggestion(openEditor(TWO_TEXTS), "node", type);
      expect(state.result.document?.root.children).toMatchObject([
        { text: "First" },
        { type },
        { text: "Last" },
      ]);
      const names = listNames(state, "property");
      const finalState = names.reduce(
        (current, name) => pressSuggestion(current, "property", name),
        state,
      );
      expect(finalState.result.errors).toEqual([]);
      expect(Object.keys(finalState.result.document.root.children[1])).toEqual(
        expect.arrayContaining(names),
      );
    },
  );

  test("a node that follows a new stack goes inside it, indented", () => {
    const state = openEditor(
      `|${formatJson(JSON.stringify({ version: 1, root: createStack([]) }))}`,
    );
    const { text, result } = pressSuggestion(
      pressSuggestion(state, "node", "hstack"),
      "node",
      "spacer",
    );
    expect(result.document?.root.children).toEqual([
      { type: "hstack", gap: 8, children: [{ type: "spacer" }] },
    ]);
    expect(text).toBe(formatJson(text));
  });

  test("a root that has no children is wrapped in a stack", () => {
    const { result } = pressSuggestion(
      openEditor(writeCanvas(createText("On|ly"))),
      "node",
      "spacer",
    );
    expect(result.document?.root).toEqual(createStack([createText("Only"), { type: "spacer" }]));
  });

  test("the first bar declares its slot, in one undo step", () => {
    const state = openEditor(
      '{"version":1,"root":{"type":"vstack","children":[{"type":|"spacer"},{"type":"spacer"}]}}',
    );
    const nextState = pressSuggestion(state, "node", "bar");
    expect(nextState.result.document).toMatchObject({
      slots: { progress: { kind: "progress" } },
      root: { children: [{}, { type: "bar", slot: "progress" }, {}] },
    });
    expect(reduceEditorState(nextState, { type: "undone" }).text).toBe(state.text);
  });

  test("typing replaces the value of a new property", () => {
    const state = typeText(pressSuggestion(openEditor(TWO_TEXTS), "property", "fontSize"), "31");
    expect(state.result.document?.root.children[0].fontSize).toBe(31);
  });

  test("a placeholder goes into the string at the cursor, or else into a new node", () => {
    const state = openEditor(TWO_TEXTS);
    expect(listSuggestions(state)[0].names).toContain("{{revenue.percent}}");
    expect(pressSuggestion(state, "placeholder", "{{count}}").text).toContain('"First{{count}}"');
    const { result } = pressSuggestion(openEditor(`|${state.text}`), "placeholder", "{{names}}");
    expect(result.document?.root.children[2]).toEqual(createText("{{names}}", { repeat: "names" }));
  });

  test("the values of the property at the cursor replace its value", () => {
    const state = openEditor(writeCanvas({ type: "image", source: "icon:st|ar" }));
    expect(listNames(state, "value")).toEqual(expect.arrayContaining(["photo", "icon:heart"]));
    expect(pressSuggestion(state, "value", "photo").result.document?.root.source).toBe("photo");
  });

  test("a partly typed value narrows the values", () => {
    const state = openEditor(writeCanvas({ type: "image", source: "trend|" }));
    expect(listNames(state, "value")).toEqual(["icon:trend-down", "icon:trend-up"]);
  });
});

test("formatting keeps short objects on one line, and repairs curly quotes", () => {
  expect(formatJson('{“a”:{"b":[1,2],"c":{"d":"[ x ]"}}}')).toBe(
    '{\n  "a": {\n    "b": [1, 2],\n    "c": { "d": "[ x ]" }\n  }\n}',
  );
});

test("keys, strings, placeholders, numbers and keywords have their own colors", () => {
  expect(tokenizeLine('"a": "b: {{c}}", -1.5, true').filter(({ kind }) => kind)).toEqual([
    { text: '"a"', kind: "key" },
    { text: '"b: ', kind: "string" },
    { text: "{{c}}", kind: "keyword" },
    { text: '"', kind: "string" },
    { text: "-1.5", kind: "number" },
    { text: "true", kind: "keyword" },
  ]);
});
