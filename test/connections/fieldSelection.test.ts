import {
  parseTypedField,
  selectField,
  selectLocation,
} from "../../src/connections/picker/fieldSelection";
import { parseCellName } from "../../src/core/slots/a1Notation";
import { createConnectionData } from "./connectionData";

const CSV = "Metric,Value,Target\nTax,42,50\nQ1,7,9";
const JSON_CONTENT = {
  total: 3,
  "a.b": 4,
  runs: [
    { id: "x", km: 5 },
    { id: "y", km: 8 },
  ],
  days: [1, 2],
  prices: [
    [1000, 5],
    [2000, 8],
  ],
};

function createContext(content, kind, mode) {
  const { connection, parsedSnapshot } = createConnectionData(content);
  return { parsedSnapshot, readOptions: connection, kind, mode };
}

function describeField(field) {
  return field ? `${field.source} ${field.selector}` : null;
}

test.each([
  ["number", "cell", "B2", "cell B2"],
  ["number", "column", "B2", "cell B2"],
  ["number", "cell", "B1", "column B"],
  ["text", "cell", "B1", "cell B1"],
  ["number", "cell", "A2", "fixed Tax"],
  ["text", "cell", "A2", "cell A2"],
  ["number", "fixed", "B2", "fixed Tax"],
  ["number", "fixed", "C2", "cell C2"],
  ["series", "cell", "B2", "column B"],
  ["progress", "target", "C1", "column C"],
  ["progress", "target", "A3", "cell A3"],
])("for a %s slot in %s mode, a tap on %s selects %s", (kind, mode, cellName, expectedField) => {
  const selection = selectLocation(createContext(CSV, kind, mode), {
    type: "table",
    ...parseCellName(cellName),
  });
  expect(describeField(selection?.choice)).toBe(expectedField);
});

test.each([
  ["number", "cell", ["runs", 1, "km"], "cell runs[1].km"],
  ["number", "column", ["runs", 1, "km"], "column runs[*].km"],
  ["number", "fixed", ["runs", 1, "km"], 'cell runs[id="y"].km'],
  ["number", "fixed", ["a.b"], "fixed a.b"],
  ["number", "column", ["total"], "cell total"],
  ["series", "cell", ["runs", 0, "km"], "column runs[*].km"],
  ["series", "cell", ["days"], "column days"],
  ["series", "cell", ["runs"], null],
  ["series", "cell", ["prices", 0], null],
  ["series", "cell", ["prices", 0, 1], "column prices[*][1]"],
  ["number", "cell", ["runs", 0], null],
  ["progress", "target", ["days"], null],
])("for a %s slot in %s mode, a tap on %j selects %s", (kind, mode, nodePath, expectedField) => {
  const selection = selectLocation(createContext(JSON_CONTENT, kind, mode), {
    type: "json",
    nodePath,
  });
  expect(describeField(selection?.choice)).toBe(expectedField);
});

test.each([
  [" $b$2 ", "cell B2", CSV],
  ["c", "column C", CSV],
  ["tax", "fixed tax", CSV],
  ["Q1", "fixed Q1", CSV],
  ["Profit", null, CSV],
  ["B3", "cell B3", CSV],
  ["B4", null, CSV],
  ["B12", "fixed B12", "Vitamin,Dose\nB12,2.4"],
  ["runs[0]", null, JSON_CONTENT],
  ["$", null, JSON_CONTENT],
  ["totals", null, { totals: { km: 5 } }],
  ["runs", "column runs", JSON_CONTENT],
  ["", null, CSV],
  ["runs[-1].km", "cell runs[-1].km", JSON_CONTENT],
  ["runs[*].km", "column runs[*].km", JSON_CONTENT],
  ["days", "column days", JSON_CONTENT],
  ["a.b", "fixed a.b", JSON_CONTENT],
  ["constructor", null, JSON_CONTENT],
])("the typed selector %j is read as %s", (text, expectedField, content) => {
  expect(describeField(parseTypedField(createContext(content, "number", "cell"), text))).toBe(
    expectedField,
  );
});

test.each([
  ["fixed", "column days"],
  ["target", null],
])("in %s mode, the typed name of an array is read as %s", (mode, expectedField) => {
  const field = parseTypedField(createContext(JSON_CONTENT, "progress", mode), "days");
  expect(describeField(field)).toBe(expectedField);
});

test("a saved field is selected among the choices of its node", () => {
  const { choice, choices } = selectField(createContext(JSON_CONTENT, "number", "cell"), {
    source: "cell",
    selector: "runs[-1].km",
  });
  expect(choice.label).toBe("Last item");
  expect(choices).toHaveLength(4);
});

test.each([
  ["cell", "B4", { source: "column", selector: "B", aggregate: "sum" }],
  ["target", "B4", { source: "column", selector: "B" }],
  ["fixed", "B4", { source: "fixed", selector: "Total" }],
  ["cell", "C4", { source: "cell", selector: "C4" }],
])("in %s mode, a tap on %s of a totals row selects %j", (mode, cellName, expectedChoice) => {
  const context = createContext(
    "Item,Cost,Rating\na,0.1,4\nb,0.2,2\nTotal,0.3,3",
    "progress",
    mode,
  );
  const selection = selectLocation(context, { type: "table", ...parseCellName(cellName) });
  expect(selection.choice).toMatchObject(expectedChoice);
});
