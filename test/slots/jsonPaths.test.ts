import fc from "fast-check";

import { findFixedName, findNodePath, getPathChoices } from "../../src/core/slots/fieldChoices";
import { formatJsonPath, parseJsonPath, selectNodes } from "../../src/core/slots/jsonPath";
import { proposeLabels } from "../../src/core/slots/labelProposal";
import { createJson, createSheet, PROPERTY_OPTIONS, readSlot } from "./readSlots";

const STATES = [
  { entity_id: "sensor.hall", state: "19.5", attributes: { friendly_name: "Hall" } },
  { entity_id: "sensor.attic", state: "23", attributes: { friendly_name: "Attic" } },
];

function listNodes(node, nodePath = []) {
  const children = typeof node === "object" && node !== null ? Object.entries(node) : [];
  return [
    { node, nodePath },
    ...children.flatMap(([key, child]) =>
      listNodes(child, [...nodePath, Array.isArray(node) ? Number(key) : key]),
    ),
  ];
}

describe("paths", () => {
  const data = createJson(
    '{"a":{"b":1},"a.b":2,"":3,"$":4,"Global Quote":{"05. price":"5"},"__proto__":{"x":6},"2027":{"0":7},"items":[{"id":"x]\\"","v":8},{"id":12345678901234567891,"v":9},{"id":3,"on":true,"v":10}]}',
  );

  test.each([
    ["a.b", 1],
    [" $.a.b ", 1],
    ['["a.b"]', 2],
    ["$['a.b']", 2],
    ["[“a.b”]", 2],
    ['[""]', 3],
    ['["$"]', 4],
    ['Global Quote["05. price"]', 5],
    ["__proto__.x", 6],
    ["2027.0", 7],
    ["items.0.v", 8],
    ['items[id="x]\\""].v', 8],
    ["items[id=12345678901234567891].v", 9],
    ["items[-2].v", 9],
    ['items[ id = "3" ].v', 10],
    ["items[on=true].v", 10],
    ["items.length", 3],
  ])("%s is %d", (selector, value) => {
    expect(readSlot(data, selector).value).toBe(value);
  });

  test.each([
    ["constructor.length", "missing-field"],
    ["a.__proto__", "missing-field"],
    ["items[0].id.length", "missing-field"],
    ["items[3].v", "missing-field"],
    ["items[-4].v", "missing-field"],
    ['items[id="y"].v', "missing-field"],
    ["A.b", "missing-field"],
    ["a..b", "invalid-selector"],
    ["items[0", "invalid-selector"],
    ["items[]", "invalid-selector"],
    ['["\\q"]', "invalid-selector"],
    ["a", "not-a-value"],
    ["items", "not-a-value"],
    ["items[*].v", "not-a-value"],
  ])("%s is flagged as %s", (selector, code) => {
    expect(readSlot(data, selector)).toMatchObject({ text: "—", code });
  });

  test("a fixed value is one literal top-level key", () => {
    expect(readSlot(data, "a.b", { source: "fixed" }).value).toBe(2);
  });

  test("nested wildcards are flattened", () => {
    const orders = createJson([
      { lines: [{ n: 1 }, { n: 2 }] },
      { lines: [] },
      {},
      { lines: [{ n: 4 }] },
    ]);
    expect(readSlot(orders, "[*].lines[*].n", { aggregate: "sum" }).value).toBe(7);
  });

  test("a value 2,000 levels deep is reachable", () => {
    expect(
      readSlot(createJson(`${"[".repeat(2000)}5${"]".repeat(2000)}`), "[0]".repeat(2000)).value,
    ).toBe(5);
  });

  test("every node of any tree yields a path that resolves to that node", () => {
    const key = fc.oneof(
      fc.string({ unit: fc.constantFrom(..."a0-.[]\"'\\*$= \n“") }),
      fc.string({ unit: "binary" }),
      fc.constantFrom("__proto__", "length"),
    );
    const { tree } = fc.letrec((tie) => ({
      tree: fc.oneof(
        { maxDepth: 4 },
        fc.jsonValue({ maxDepth: 0 }),
        fc.array(tie("tree"), { maxLength: 3 }),
        fc.dictionary(key, tie("tree"), { maxKeys: 3 }),
      ),
    }));
    fc.assert(
      fc.property(tree, (root) => {
        for (const { node, nodePath } of listNodes(root)) {
          const [{ selector }] = getPathChoices(root, nodePath);
          expect(selectNodes(root, parseJsonPath(selector)!)[0]).toBe(node);
          expect(findNodePath(root, selector)).toEqual(nodePath);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("any segments survive formatting and parsing", () => {
    const segment = fc.oneof(
      fc.string(),
      fc.integer(),
      fc.constant({ type: "all" }),
      fc.record({ type: fc.constant("match"), key: fc.string(), value: fc.string() }),
    );
    fc.assert(
      fc.property(fc.array(segment), (segments) => {
        expect(parseJsonPath(formatJsonPath(segments))).toEqual(segments);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("Field Picker choices", () => {
  test.each([
    [
      STATES,
      [1, "state"],
      ["[1].state", "[-1].state", "[*].state", '[entity_id="sensor.attic"].state'],
    ],
    [
      {
        prices: [
          [1, 2],
          [3, 4],
        ],
      },
      ["prices", 0, 1],
      ["prices[0][1]", "prices[-1][1]", "prices[*][1]"],
    ],
    [
      [{ w: [{ t: 1 }] }, { w: [{ t: 2 }] }],
      [1, "w", 0, "t"],
      ["[1].w[0].t", "[-1].w[0].t", "[*].w[0].t"],
    ],
    [
      [[{ s: 1 }, { s: 2 }], [{ s: 3 }]],
      [0, 1, "s"],
      ["[0][1].s", "[0][-1].s", "[0][*].s"],
    ],
    [
      [
        { id: 1, v: 1 },
        { id: 1, v: 2 },
      ],
      [1, "v"],
      ["[1].v", "[-1].v", "[*].v"],
    ],
    [{ runs: [5, 8] }, ["runs"], ["runs"]],
  ])("in %j, a tap on %j offers %j", (root, nodePath, selectors) => {
    expect(getPathChoices(root, nodePath).map(({ selector }) => selector)).toEqual(selectors);
  });

  test.each([
    [0, 1, "Revenue"],
    [0, 0, "Revenue"],
    [0, 2, "Users:"],
    [0, 3, "Users:"],
    [1, 1, "Status"],
    [2, 1, null],
    [3, 1, null],
  ])("the fixed name for row %d, column %d is %s", (rowIndex, columnIndex, name) => {
    const table = createSheet("Revenue,900,Users:,42|Status,Open|revenue,5|Status,Closed").snapshot!
      .parsedSnapshot;
    expect(findFixedName(table, { rowIndex, columnIndex })).toBe(name);
  });

  test.each([
    ["C", createSheet("No,Who,Score|1,Ana,5|2,Ben,6"), { selector: "B", format: null }],
    ["B", createSheet("Year,Sales|2026,5|2027,6"), { selector: "A", format: null }],
    [
      "B",
      createSheet("Date,Km,Note|2027-04-25,5,easy|2027-04-26,6,hard"),
      { selector: "A", format: "mmm d" },
    ],
    ["A", createSheet("Km|5|6"), null],
    ["[*].state", createJson(STATES), { selector: "[*].entity_id", format: null }],
    [
      "[*].price",
      createJson([{ id: "btc", name: "Bitcoin", price: 1 }]),
      { selector: "[*].name", format: null },
    ],
    [
      "p[*][1]",
      createJson({
        p: [
          [1808654400000, 1],
          [1808740800000, 2],
        ],
      }),
      { selector: "p[*][0]", format: "mmm d" },
    ],
    [
      "h.temp",
      createJson({ h: { time: ["2027-04-25T00:00", "2027-04-25T01:00"], temp: [1, 2] } }),
      { selector: "h.time", format: "hh:mm" },
    ],
    ["$", createJson([1, 2]), null],
  ])("labels are proposed for %s", (selector, { snapshot, connection }, proposal) => {
    expect(proposeLabels(snapshot!.parsedSnapshot, connection, selector)).toEqual(proposal);
  });
});
