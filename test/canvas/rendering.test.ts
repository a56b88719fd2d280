import { createSlot } from "../../src/core/schema/slot";
import { bindSlot, createSheet } from "../slots/readSlots";
import { FULL_TONAL_RANGE } from "../support/photos";
import { getDrawnTexts, getTextPrimitives } from "../support/widgetSamples";
import {
  applyText,
  createStack,
  createText,
  renderRoot,
  renderWithData,
  writeCanvas,
} from "./canvasSamples";

const PHOTO_FIELDS = {
  photoUri: "photo.jpg",
  photoPlacement: {
    aspectRatio: 2,
    tonalRange: FULL_TONAL_RANGE,
    focusX: 0.5,
    focusY: 0.5,
    zoom: 1,
    dim: null,
  },
};

function createTypedFields(key: string, typedValue: string, fields = {}) {
  return { slots: [createSlot({ key, kind: "text", typedValue, ...fields })] };
}

describe("placeholders", () => {
  test.each([
    ["{{state}}: {{ count }}", {}, "OK: 42"],
    ["{{revenue}} is {{revenue.percent}} of {{revenue.target}}", {}, "$8,200 is 82% of $10,000"],
    ["{{revenue.percent}}", createTypedFields("revenue", "13000"), "130%"],
    ["{{launch}}: {{launch.days}}", {}, "Jun 21, 2027: 11"],
    ["{{launch.days}}", createTypedFields("launch", "2027-06-10"), "Today"],
    ["{{launch.days}}", createTypedFields("launch", "2027-06-01"), "0"],
    ["{{empty}} {{updatedAt}}", {}, "— —"],
    ["{{state}}", createTypedFields("state", "{{count}} $& <b>"), "{{count}} $& <b>"],
  ])("%s with %j", (text, fields, expected) => {
    expect(getDrawnTexts(renderRoot(createText(text), fields))).toEqual([expected]);
  });

  test("updatedAt is the local fetch time", () => {
    const sheet = createSheet("Count|7", {
      snapshotFetchedAt: new Date(2027, 5, 9, 18, 5).toISOString(),
    });
    const slots = [bindSlot("A2", { key: "count" })];
    expect(getDrawnTexts(renderRoot(createText("{{updatedAt}}"), { slots }, sheet))).toEqual([
      "Jun 9, 6:05 PM",
    ]);
  });

  test("a slot can be named like an Object method", () => {
    const slots = {
      constructor: { kind: "number", default: 1 },
      toString: { kind: "list", default: "a" },
    };
    const design = applyText(
      writeCanvas(createText("{{constructor}}{{toString}}", { repeat: "toString" }), slots),
    );
    expect(getDrawnTexts(renderWithData(design))).toEqual(["1a"]);
  });

  test.each([
    [300, "Total $1,234,567"],
    [90, "Total $1.2M"],
    [30, "Total $1.2M"],
  ])("a number in %i points is abbreviated, not truncated", (width, expected) => {
    const root = createText("Total {{count}}", { fontSize: 30, width });
    expect(getDrawnTexts(renderRoot(root, createTypedFields("count", "$1,234,567")))).toEqual([
      expected,
    ]);
  });
});

test.each([
  [{ slot: "count", gte: 42, lte: 42, eq: 42 }, true],
  [{ slot: "count", gt: 42 }, false],
  [{ slot: "count", gt: 1, lt: 42 }, false],
  [{ slot: "revenue", lt: "{{revenue.target}}" }, true],
  [{ slot: "revenue.percent", eq: "82%" }, true],
  [{ slot: "launch", eq: 11 }, true],
  [{ slot: "state", eq: " ok " }, true],
  [{ slot: "state", ne: "ok" }, false],
  [{ slot: "empty", lt: 1 }, false],
  [{ slot: "empty", gte: 0 }, false],
  [{ slot: "empty", eq: 0 }, false],
  [{ slot: "empty", ne: 5 }, false],
  [{ slot: "count", gt: "{{empty}}" }, false],
  [{ slot: "empty", missing: true }, true],
  [{ slot: "count", missing: true }, false],
])("when %j is %s", (when, expected) => {
  expect(getDrawnTexts(renderRoot(createText("Shown", { when })))).toEqual(
    expected ? ["Shown"] : [],
  );
});

test("sizes limits a node to those widget sizes", () => {
  const root = createStack([createText("All"), createText("Wide", { sizes: ["medium", "large"] })]);
  expect(getDrawnTexts(renderRoot(root, { size: "small" }))).toEqual(["All"]);
  expect(getDrawnTexts(renderRoot(root, { size: "medium" }))).toEqual(["All", "Wide"]);
});

test("text properties and padding reach the primitives", () => {
  const fields = {
    fontSize: 20,
    fontWeight: "bold",
    fontFamily: "geist-mono",
    textCase: "uppercase",
  };
  const text = createText("one\ntwo", { ...fields, alignment: "end", color: "#f00", opacity: 0.5 });
  const displayList = renderRoot(createStack([text], { padding: { horizontal: 4, right: 10 } }));
  const expected = {
    font: "GeistMono-Bold",
    anchor: "end",
    x: displayList.width - 26,
    color: "#ff0000",
    opacity: 0.5,
  };
  expect(displayList.foreground).toMatchObject([
    { ...expected, text: "ONE" },
    { ...expected, text: "TWO" },
  ]);
});

test("a ring centers its children, and shows a dash without a target", () => {
  const ring = renderRoot({
    type: "ring",
    slot: "revenue",
    children: [createText("{{revenue.percent}}")],
  });
  expect(getTextPrimitives(ring)).toMatchObject([
    { text: "82%", anchor: "middle", x: expect.closeTo(ring.width / 2) },
  ]);
  expect(getDrawnTexts(renderRoot({ type: "ring", slot: "count", target: 0 }))).toEqual(["–"]);
});

describe("the Look tab", () => {
  const colors = { fg: "#111111", bg: "#eeeeee", accent: "#0000cc" };

  test("gives the typeface and the colors", () => {
    const root = createStack([createText("a"), createText("b", { color: "accent" })]);
    expect(renderRoot(root, { fontId: "lora", colors }).foreground).toMatchObject([
      { font: "Lora-Regular", color: colors.fg },
      { font: "Lora-Regular", color: colors.accent },
    ]);
  });

  test.each([
    ["Body", false, ["Sales", "Body"]],
    ["Body", true, ["Body"]],
    ["My {{title}}", false, ["My Sales"]],
    ["My {{title}}", true, []],
    ["{{title}} {{count}}", true, ["42"]],
  ])("%s with hideTitle %s draws %j", (text, hideTitle, expected) => {
    expect(getDrawnTexts(renderRoot(createText(text), { title: "Sales", hideTitle }))).toEqual(
      expected,
    );
  });

  test("the photo is the background until the canvas places it", () => {
    const photo = expect.objectContaining({ file: { kind: "photo", name: "photo.jpg" } });
    expect(renderRoot(createText("a"), PHOTO_FIELDS).background).toContainEqual(photo);
    const placed = renderRoot(
      { type: "image", source: "photo", width: 80, height: 80, fit: "contain" },
      PHOTO_FIELDS,
    );
    expect(placed.background).not.toContainEqual(photo);
    expect(placed.foreground).toEqual([photo]);
    expect(placed.foreground[0].frame).toMatchObject({ width: 80, height: 40 });
  });

  test.each([
    ["9", "#c62828", "#ffffff"],
    ["10", colors.bg, colors.fg],
    ["", colors.bg, colors.fg],
  ])(
    "a root color rule with the value %j gives the background %s",
    (value, background, textColor) => {
      const rules = [{ slot: "count", lt: 10, color: "#c62828" }];
      const root = createStack([createText("{{count}}")], { background: rules });
      const displayList = renderRoot(root, { colors, ...createTypedFields("count", value) });
      expect(displayList.background[0].fill.color).toBe(background);
      expect(displayList.foreground).toMatchObject([{ type: "text", color: textColor }]);
    },
  );

  test.each([
    [{ when: { slot: "count", lt: 10 } }, colors.bg],
    [{ when: { slot: "count", gt: 10 } }, "#c62828"],
    [{ sizes: ["small"] }, colors.bg],
    [{ sizes: ["large"] }, "#c62828"],
  ])("a red root with %j gives the widget the background %s", (fields, expectedColor) => {
    const root = createStack([createText("Low")], { background: "#c62828", ...fields });
    expect(renderRoot(root, { colors }).background[0].fill.color).toBe(expectedColor);
  });

  test("a repeated root draws the background of each row", () => {
    const background = [{ slot: "sales", lt: 15, color: "#c62828" }];
    const root = createStack([createText("{{sales}}")], { repeat: "sales", background });
    const { foreground } = renderRoot(root, { colors });
    expect(foreground.filter(({ fill }) => fill?.color === "#c62828")).toHaveLength(1);
  });
});
