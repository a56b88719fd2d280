import { parseCanvas, parseTemplate } from "../../src/core/canvas/parseCanvas";
import { createStack, createText, writeCanvas } from "./canvasSamples";

function listErrors(text: string) {
  return parseCanvas(text).errors.map(({ line, message }) => `${line}: ${message}`);
}

function listMessages(root: unknown, slots?: object) {
  return parseCanvas(writeCanvas(root, slots)).errors.map(({ message }) => message);
}

function nestStacks(levelCount: number): object {
  return levelCount === 1 ? createText("Leaf") : createStack([nestStacks(levelCount - 1)]);
}

describe("syntax errors", () => {
  test.each([
    ['"text": "a" "flex": 1', '4: Add a comma before "flex".'],
    ['"text": "a",', '5: Remove the comma before "}".'],
    ['"text" "a"', '4: Add a colon before "a".'],
    ['"text": "a', "4: A closing quote is missing."],
    ['"text": Hello', '4: Unexpected "Hello". Names and text go in double quotes.'],
    ['text: "a"', '4: Unexpected "text". Names and text go in double quotes.'],
    ['"text": "a" // note', "4: JSON doesn't allow comments."],
    ['"text": "a", "flex": 1.', '4: "1." isn\'t a complete number.'],
    ['"text": "a", "text": "b"', '4: "text" appears twice. Remove one.'],
    ['"text": "C:\\docs"', "4: Write \\n for a new line and \\\\ for a backslash."],
  ])("%s", (line, expected) => {
    expect(listErrors(`{\n"version": 1,\n"root": { "type": "text",\n${line}\n}\n}`)).toEqual([
      expected,
    ]);
  });

  test.each([
    ["", "1: Expected a value before the end of the text."],
    ['{\r\n"version": 1\r\n', '3: A closing "}" is missing.'],
    ["{}\n}", '2: Unexpected "}" after the end of the canvas.'],
    ["\n[]", "2: The canvas must be an object in { }."],
    ["null", "1: The canvas must be an object in { }."],
  ])("the whole text is %j", (text, expected) => {
    expect(listErrors(text)).toEqual([expected]);
  });
});

test("syntax, schema and reference errors are listed at once, in line order", () => {
  const text = `{
    "version": 1,
    "slots": { "total": { "kind": "number" } },
    "root": { "type": "vstak", "children": [
      { "type": "text", "text": "{{totl}}" }
      { "type": "text", "text": "a", "fontsize": 12,
        "opacity": 2 },
      { "type": "ring", "slot": "total" }
    ] }
  }`;
  expect(listErrors(text)).toEqual([
    '4: Unknown type "vstak". Did you mean "vstack"?',
    '5: The slot "totl" isn\'t declared. Did you mean "total"?',
    '6: Add a comma before "{".',
    '6: Unknown property "fontsize". Did you mean "fontSize"?',
    '7: "opacity" must be a number from 0 to 1.',
    '8: "total" is a number slot, but "ring" needs a progress or series slot.',
  ]);
  expect(parseCanvas(text).errors[3].offset).toBe(text.indexOf('"fontsize"'));
});

test.each([
  [{ type: "chart" }, "Use text, vstack, hstack, bar, ring, spacer or image."],
  [{ text: "a" }, '"type" is missing.'],
  [{ type: "text" }, '"text" is missing.'],
  [createText("a", { weight: "bold" }), 'Did you mean "fontWeight"?'],
  [createText("a", { size: 12 }), 'Did you mean "fontSize"?'],
  [createText("a", { align: "end" }), 'Did you mean "alignment"?'],
  [createText("a", { maxLines: 2 }), 'Did you mean "maxLineCount"?'],
  [createText("a", { shadow: 1 }), "Allowed here: type, text, fontSize"],
  [createText("a", { alignment: "left" }), "Use start, center or end."],
  [createText("a", { fontSize: "12" }), '"fontSize" must be a number from 6 to 200.'],
  [createText("a", { width: 1e300 }), '"width" must be a number from 0 to 400.'],
  [createText("a", { color: "red" }), '"color" must be "fg", "bg", "accent" or a hex color'],
  [createText("a", { color: [{ slot: "count", lt: 1 }] }), '"color" is missing.'],
  [createText("a", { sizes: ["smal"] }), 'Did you mean "small"?'],
  [createStack([], { padding: { botom: 4 } }), 'Did you mean "bottom"?'],
  [createStack([], { padding: [] }), '"padding" must be a number or an object'],
  [createStack([[]]), 'Each item of "children" must be an object'],
  [createText("a", { when: ["count"] }), '"when" must be an object'],
  [createStack(["a"]), 'Each item of "children" must be an object'],
  [{ type: "image", source: "icon:hart" }, 'Did you mean "icon:'],
  [{ type: "image", source: "star" }, 'Did you mean "icon:star"?'],
  [{ type: "image", source: "https://example.com/a.png" }, 'Use "photo", or the name of an icon'],
  [createText("{{constructor}}"), 'The slot "constructor" isn\'t declared.'],
  [createText("{{count"), 'missing its closing "}}"'],
  [createText("{{count.percent}}"), 'For this number slot, use "count".'],
  [createText("{{names}}"), 'Add "repeat": "names"'],
  [createText("{{rowNumber}}"), 'works only inside "repeat"'],
  [createText("a", { repeat: "count" }), '"repeat" needs a list or series slot.'],
  [createText("a", { maxRowCount: 3 }), 'works only on a node with "repeat"'],
  [createText("a", { repeat: "names", maxRowCount: 51 }), "a whole number from 1 to 50"],
  [createStack([createText("a", { repeat: "sales" })], { repeat: "names" }), "inside another"],
  [createText("a", { when: { slot: "count" } }), "Add a test"],
  [createText("a", { when: { slot: "state", gt: 1 } }), '"state" is a text slot, but "gt" needs'],
  [createText("a", { when: { slot: "count", eq: "42" } }), "must be a number without quotes"],
  [createText("a", { when: { slot: "revenue.percent", lt: 80 } }), "must be a percentage"],
  [createText("a", { when: { slot: "count", lt: "{{limit}}" } }), '"limit" isn\'t declared'],
])("%j is refused", (root, expected) => {
  expect(listMessages(root)).toEqual([expect.stringContaining(expected)]);
});

test.each(["title", "__proto__", "2nd", "a.b", "a b"])("%s cannot be a slot key", (key) => {
  expect(listMessages(createText("a"), { [key]: { kind: "text" } })).toEqual([
    expect.stringContaining(`"${key}"`),
  ]);
});

test("every unknown property of a node is reported", () => {
  expect(listMessages(createText("a", { size: 12, constructor: 1 }))).toEqual([
    expect.stringContaining('Unknown property "size".'),
    expect.stringContaining('Unknown property "constructor".'),
  ]);
});

test.each(["constructor", "prototype"])("the declaration of a slot named %s is checked", (key) => {
  expect(listMessages(createText("a"), { [key]: { kind: "numbr" } })).toEqual([
    'Unknown kind "numbr". Did you mean "number"?',
  ]);
});

describe("limits", () => {
  test("6 levels pass and 7 do not", () => {
    expect(listMessages(nestStacks(6))).toEqual([]);
    expect(listMessages(nestStacks(7))).toEqual([expect.stringContaining("at most 6 levels")]);
  });

  test("60 nodes pass, and the error is on the line of node 61", () => {
    const writeSpacers = (count: number) =>
      `{ "version": 1, "root": { "type": "hstack", "children": [${Array(count).fill('\n{ "type": "spacer" }')}] } }`;
    expect(listErrors(writeSpacers(59))).toEqual([]);
    expect(listErrors(writeSpacers(62))).toEqual([
      "61: This canvas has 63 nodes. It can have at most 60 nodes.",
    ]);
  });

  test("41 slots are refused", () => {
    const slots = Object.fromEntries(
      Array.from({ length: 41 }, (_, index) => [`a${index}`, { kind: "text" }]),
    );
    expect(listMessages(createText("a"), slots)).toEqual(["A canvas can have at most 40 slots."]);
  });

  test.each([
    ["oversized text", " ".repeat(5_000_000), "too long"],
    ["nested arrays", "[".repeat(50_000), "nested too deeply"],
    ["nested objects", '{"a":'.repeat(10_000), "nested too deeply"],
    ["nesting with mismatched closers", "[},".repeat(16_000), "nested too deeply"],
  ])("%s cannot overflow the stack", (_, text, expected) => {
    expect(listErrors(text)).toEqual([expect.stringContaining(expected)]);
  });

  test("the error list is bounded", () => {
    expect(listErrors(`[${"x\n".repeat(20_000)}]`)).toHaveLength(100);
  });
});

describe("a template", () => {
  test("can name a built-in layout, which a canvas cannot", () => {
    const text = '{ "version": 1, "layoutId": "gauge" }';
    expect(parseTemplate(text).document).toEqual({ version: 1, layoutId: "gauge" });
    expect(parseCanvas(text).document).toBeNull();
  });

  test.each([
    { version: 2, layoutId: "gauge" },
    { version: 1, layoutId: "custom" },
    { version: 1, layoutId: "gauge", root: createText("a") },
    { version: 1, layoutId: "gauge", templateUrl: "https://example.com/next.json" },
    ...["connectionId", "source", "selector", "url", "secretRef"].map((property) => ({
      version: 1,
      layoutId: "gauge",
      slots: { value: { kind: "progress", [property]: "a" } },
    })),
  ])("%j is refused", (document) => {
    expect(parseTemplate(JSON.stringify(document))).toMatchObject({
      document: null,
      errors: [{ line: 1 }],
    });
  });
});
