import chunk from "lodash/chunk";
import range from "lodash/range";

import { createTheme } from "../../src/core/appearance/theme";
import { buildCanvasTree } from "../../src/core/canvas/buildCanvasTree";
import { resolveContent } from "../../src/core/design/resolveContent";
import type { Design } from "../../src/core/schema/design";
import { createSheet } from "../slots/readSlots";
import { getDrawnTexts, getTextPrimitives, SAMPLE_TIME } from "../support/widgetSamples";
import {
  applyText,
  createStack,
  createText,
  renderRoot,
  renderWithData,
  SAMPLE_SLOTS,
  writeCanvas,
} from "./canvasSamples";

const LONG_SHEET = ["Name,Sales", ...range(1, 81).map((row) => `Item ${row},${1000 - row}`)].join(
  "|",
);

/** Draws one row of texts per sheet row, with the slots bound to columns A, B and so on. */
function renderRows(csv: string, slots: object, rowFields = {}, designFields = {}) {
  const keys = Object.keys(slots);
  const row = createStack(
    keys.map((key) => createText(`{{${key}}}`)),
    { type: "hstack", repeat: keys[0], ...rowFields },
  );
  const design = { ...applyText(writeCanvas(createStack([row]), slots)), ...designFields };
  design.slots = design.slots.map((slot, index) => ({
    ...slot,
    source: "column",
    connectionId: "data",
    selector: "ABC"[index],
  }));
  return chunk(getDrawnTexts(renderWithData(design, createSheet(csv))), keys.length);
}

function buildRootNodes(design: Design) {
  const content = resolveContent(design, () => undefined, {});
  const options = { theme: createTheme(design), size: "large", now: SAMPLE_TIME } as const;
  return buildCanvasTree(design.canvas, content, options).children;
}

function listBarRatios(fields: object, sales: number[]) {
  const slots = { ...SAMPLE_SLOTS, sales: { kind: "series", default: sales } };
  const design = applyText(
    writeCanvas({ type: "bar", repeat: "sales", slot: "sales", ...fields }, slots),
  );
  return buildRootNodes(design).map(({ ratio }) => ratio);
}

const names = { kind: "list" };
const sales = { kind: "series" };

test("every list and series gives its value in the same row", () => {
  const root = createText("{{rowNumber}}. {{names}} {{sales}} {{state}}", {
    repeat: "names",
    maxRowCount: 2,
  });
  expect(getDrawnTexts(renderRoot(root))).toEqual(["1. North 40 OK", "2. South 20 OK"]);
});

test("an empty cell never shifts one column against another", () => {
  const csv = "Name,Sales,Cost|North,40,4|South,,2|East,10,|West,7,3";
  expect(renderRows(csv, { names, sales, costs: sales })).toEqual([
    ["North", "40", "4"],
    ["East", "10", "—"],
    ["West", "7", "3"],
  ]);
});

test.each([
  ["first", ["Item 1 999", "Item 2 998"]],
  [undefined, ["Item 79 921", "Item 80 920"]],
  ["last", ["Item 79 921", "Item 80 920"]],
])("rowWindow %s picks the rows of an 80-row sheet", (rowWindow, expected) => {
  const rows = renderRows(
    LONG_SHEET,
    { names, sales: { ...sales, rowWindow } },
    { maxRowCount: 2 },
  );
  expect(rows.map((row) => row.join(" "))).toEqual(expected);
});

test("rows that do not fit are left out at the end opposite to the row window", () => {
  const renderSmall = (rowWindow: string) =>
    renderRows(LONG_SHEET, { names: { ...names, rowWindow } }, {}, { size: "small" }).flat();
  expect(renderSmall("first").length).toBeLessThan(10);
  expect(renderSmall("first")[0]).toBe("Item 1");
  expect(renderSmall("last").at(-1)).toBe("Item 80");
});

test("five rows at the default font size fit under a title", () => {
  const root = createStack([createText("{{names}}", { repeat: "names" })], { gap: 4 });
  const design = applyText(writeCanvas(root, { names: { ...names, default: [..."abcde"] } }));
  expect(getDrawnTexts(renderWithData({ ...design, size: "small", title: "T" }))).toEqual([
    ..."Tabcde",
  ]);
});

test("when filters rows", () => {
  const root = createText("{{names}}", { repeat: "names", when: { slot: "sales", lte: 20 } });
  expect(getDrawnTexts(renderRoot(root))).toEqual(["South", "East"]);
});

test("a source without rows shows one row of missing values", () => {
  expect(renderRows("Name,Sales", { names, sales })).toEqual([["—", "—"]]);
});

test.each([
  [{}, [40, 10, -5], [1, 0.25, 0]],
  [{ maxRowCount: 2 }, [10, 20, 80], [0.5, 1]],
  [{ target: 20 }, [40, 10], [1, 0.5]],
  [{ target: "{{count}}" }, [21], [0.5]],
  [{ target: "{{empty}}" }, [21], [null]],
  [{}, [-1, -2], [null, null]],
])("a bar with %j shows %j as %j", (fields, values, expected) => {
  expect(listBarRatios(fields, values)).toEqual(expected);
});

test("the texts beside repeated bars line up, so the bars have one scale", () => {
  const cells = [createText("{{names}}"), { type: "bar", slot: "sales" }, createText("{{sales}}")];
  const slots = {
    names: { ...names, default: ["United States", "Peru"] },
    sales: { ...sales, default: [10000, 10] },
  };
  const displayList = renderWithData(
    applyText(writeCanvas(createStack(cells, { type: "hstack", repeat: "names" }), slots)),
  );
  const texts = getTextPrimitives(displayList);
  const getTrackStart = (label: object) =>
    displayList.foreground[displayList.foreground.indexOf(label) + 1].commands[1];
  expect(texts[3].x).toBeCloseTo(texts[1].x);
  expect(getTrackStart(texts[2])).toBeCloseTo(getTrackStart(texts[0]));
});

test.each([
  [11, 50],
  [12, 46],
  [59, 10],
])("a repeated stack of %d children is valid and has %d rows", (childCount, rowCount) => {
  const root = createStack(Array(childCount).fill(createText("a")), { repeat: "names" });
  const design = applyText(writeCanvas(root, { names: { kind: "list", default: range(50) } }));
  expect(buildRootNodes(design)).toHaveLength(rowCount);
});

test("each row of a series keeps its own unit", () => {
  expect(renderRows("Metric,Value|Revenue,$900|Users,42", { names, sales })).toEqual([
    ["Revenue", "$900"],
    ["Users", "42"],
  ]);
});

test("repeats that share a list each keep the rows of their own series", () => {
  const root = createStack(
    ["sales", "costs"].map((key) => createText(`{{names}} {{${key}}}`, { repeat: "names" })),
  );
  const slots = {
    names: { ...names, default: "A\nB\nC" },
    sales: { ...sales, default: "1\n\n3" },
    costs: { ...sales, default: "\n5\n6" },
  };
  expect(getDrawnTexts(renderWithData(applyText(writeCanvas(root, slots))))).toEqual([
    "A 1",
    "C 3",
    "B 5",
    "C 6",
  ]);
});
