import fc from "fast-check";
import range from "lodash/range";

import {
  createSearchPattern,
  findRowIndexes,
  findVisibleColumns,
  layOutColumns,
} from "../../src/connections/snapshot/tableLayout";
import {
  findExpandedIds,
  flattenTree,
  getNodeId,
  getNodePath,
} from "../../src/connections/snapshot/treeRows";
import { formatJsonPath, parseJsonPath, selectNodes } from "../../src/core/slots/jsonPath";
import { createConnectionData } from "./connectionData";

function listRows(root, { query = "", selectedPath = [], overrides = [] } = {}) {
  return flattenTree(root, {
    expandedIds: findExpandedIds(root, selectedPath),
    expansionOverrides: new Map(overrides),
    searchPattern: createSearchPattern(query),
  });
}

function listPaths(root, options) {
  return listRows(root, options).map((row) => formatJsonPath(getNodePath(row)));
}

describe("the tree", () => {
  const root = {
    total: 2,
    items: [
      { name: "Tea", price: 3 },
      { name: "Jam", price: 4 },
    ],
  };

  test("starts with the first element of a short array expanded, and a long array collapsed", () => {
    expect(listPaths({ ...root, history: range(100) })).toEqual([
      "total",
      "items",
      "items[0]",
      "items[0].name",
      "items[0].price",
      "items[1]",
      "history",
    ]);
  });

  test("reveals the selected node, and obeys the user's collapsing", () => {
    expect(listPaths(root, { selectedPath: ["items", 1, "price"] })).toContain("items[1].price");
    expect(listPaths(root, { overrides: [[getNodeId(["items"]), false]] })).toEqual([
      "total",
      "items",
    ]);
  });

  test("opens the first element of a list that the user opens", () => {
    const prices = range(100).map((index) => [index, 5]);
    const paths = listPaths({ prices }, { overrides: [[getNodeId(["prices"]), true]] });
    expect(paths.slice(0, 5)).toEqual([
      "prices",
      "prices[0]",
      "prices[0][0]",
      "prices[0][1]",
      "prices[1]",
    ]);
  });

  test.each([
    ["JAM", ["items", "items[1]", "items[1].name", "items[1].price"]],
    ["pri", ["items", "items[0]", "items[0].price", "items[1]", "items[1].price"]],
    [".*", []],
  ])("a search for %j shows %j", (query, expectedPaths) => {
    expect(listPaths(root, { query })).toEqual(expectedPaths);
  });

  test("handles 100,000 levels of nesting", () => {
    const deepRoot = range(100_000).reduce((child) => [child], 1);
    expect(listRows(deepRoot).length).toBeLessThan(40);
    expect(listRows(deepRoot, { query: "2" })).toHaveLength(0);
  });

  test("every row has a unique id and a path that resolves to its node", () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        const rows = listRows(value);
        expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
        for (const row of rows) {
          const [node] = selectNodes(value, parseJsonPath(formatJsonPath(getNodePath(row))));
          expect(node).toBe(row.value);
        }
      }),
      { seed: 5 },
    );
  });
});

describe("the table", () => {
  const table = createConnectionData(
    "A very long title above the header,,\nId,Description of the item,Km\n1,Tea (green),5",
  ).parsedSnapshot;
  const options = { headerRowIndex: 1, minTotalWidth: 0, fontScale: 1 };

  test("sizes columns by their data, not by a title", () => {
    const [id, description, distance] = layOutColumns(table, options);
    expect(id.width).toBe(distance.width);
    expect(description.width).toBeGreaterThan(2 * id.width);
  });

  test("stretches a narrow table to the available width", () => {
    const { x, width } = layOutColumns(table, { ...options, minTotalWidth: 900 }).at(-1);
    expect(x + width).toBeCloseTo(900);
  });

  test("finds the columns in a range", () => {
    const columns = layOutColumns(table, options);
    expect(findVisibleColumns(columns, columns[1].x, columns[2].x)).toEqual([columns[1]]);
  });

  test("searches for literal text in any letter case", () => {
    expect(findRowIndexes(table, createSearchPattern(" TEA ("))).toEqual([2]);
    expect(findRowIndexes(table, createSearchPattern(" "))).toEqual([0, 1, 2]);
  });
});
