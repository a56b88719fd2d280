import range from "lodash/range";

import { resolveSlots } from "../../src/core/slots/resolveSlots";
import { bindChart, readChart } from "./chartSlots";
import { bindSlot, createColumn, createJson, createSheet, readSlot } from "./readSlots";

const LOG_CSV = ["Day,Km", ...range(1, 121).map((day) => `day ${day},${day}`)].join("|");

describe("row windows", () => {
  const log = createSheet(LOG_CSV);

  test("a series keeps its last 50 rows and accounts for the rest", () => {
    expect(readSlot(log, "B", { kind: "series" })).toMatchObject({
      value: range(71, 121),
      totalRowCount: 120,
      omittedPositiveSum: 2485,
    });
    expect(readSlot(log, "B", { kind: "series", rowWindow: "first" }).value).toEqual(range(1, 51));
  });

  test("a list keeps its first 50 rows", () => {
    expect(readSlot(log, "B", { kind: "list" })).toMatchObject({
      value: range(1, 51).map(String),
      totalRowCount: 120,
    });
    expect(readSlot(log, "B", { kind: "list", rowWindow: "last" }).value).toEqual(
      range(71, 121).map(String),
    );
  });

  test("only a formula error inside the window affects a series", () => {
    const cells = range(60).map(String);
    expect(readSlot(createColumn(["#DIV/0!", ...cells]), "A", { kind: "series" })).toMatchObject({
      value: range(10, 60),
      isStale: false,
    });
    expect(readSlot(createColumn([...cells, "#DIV/0!"]), "A", { kind: "series" })).toMatchObject({
      value: null,
      isStale: true,
    });
  });

  test("one cell gives one item per line", () => {
    expect(
      readSlot(createColumn(["Milk\n\nEggs"]), "A2", { kind: "list", source: "cell" }).value,
    ).toEqual(["Milk", "Eggs"]);
  });
});

describe("pairing", () => {
  test("a row without a number is dropped from both, and a missing label is empty", () => {
    expect(readChart(createSheet("Day,Km|Mon,5|Tue,|Wed,rest|,0|Fri,8"))).toEqual([
      ["Mon", "", "Fri"],
      [5, 0, 8],
    ]);
  });

  test("labels follow the window of the series", () => {
    expect(readChart(createSheet(LOG_CSV))[0]).toEqual(range(71, 121).map((day) => `day ${day}`));
  });

  test("JSON elements that lack a key stay aligned", () => {
    const data = createJson([{ n: "a", v: 1 }, { n: "b" }, { v: 3 }, null, { n: "e", v: "5" }]);
    expect(readChart(data, bindChart("[*].n", "[*].v"))).toEqual([
      ["a", "", "e"],
      [1, 3, 5],
    ]);
  });

  test("typed lines pair by line", () => {
    const [labels, values] = bindChart();
    const slots = [
      { ...labels, source: "typed", typedValue: "Mon\nTue\nWed" },
      { ...values, source: "typed", typedValue: "\n5\n8" },
    ];
    expect(readChart(undefined, slots)).toEqual([
      ["Tue", "Wed"],
      [5, 8],
    ]);
  });

  test("only the slots of a row group pair", () => {
    const sheet = createSheet("Name,Sales,Cost|a,1,|b,,5|c,3,6");
    const slots = [
      ...bindChart(),
      bindSlot("C", { key: "cost", kind: "series" }),
      bindSlot("A", { key: "names", kind: "list" }),
    ];
    expect(
      resolveSlots(slots, () => sheet, {}, [
        ["labels", "values"],
        ["values", "cost"],
      ]).resolvedSlots,
    ).toMatchObject({
      labels: { value: ["a", "c"], rowIndexes: [0, 2] },
      cost: { value: [6], rowIndexes: [2] },
      names: { value: ["a", "b", "c"] },
    });
  });

  test("slots on two connections pair while only one is loaded at a time", () => {
    const [labels, values] = bindChart();
    const slots = [{ ...labels, connectionId: "names" }, values];
    const sheets = {
      data: createSheet("Day,Km|1,5|2,|3,8"),
      names: createSheet("Day|Mon|Tue|Wed", { id: "names" }),
    };
    const loadOnly = (loadedId: string) => (id: string) =>
      id === loadedId ? sheets[id] : { ...sheets[id], snapshot: null };
    const { lastGoodValues } = resolveSlots(slots, loadOnly("data"), {});
    expect(resolveSlots(slots, loadOnly("names"), lastGoodValues).resolvedSlots).toMatchObject({
      labels: { value: ["Mon", "Wed"] },
      values: { value: [5, 8] },
    });
  });
});

test("resolving again reads no cell, and another format reads only the labels shown", () => {
  const sheet = createSheet(LOG_CSV);
  const slots = [
    ...bindChart(),
    bindSlot("B", { aggregate: "sum" }),
    bindSlot("absent", { key: "name", source: "fixed" }),
  ];
  const getCell = jest.spyOn(sheet.snapshot!.parsedSnapshot, "getCell");
  resolveSlots(slots, () => sheet, {});
  expect(getCell).toHaveBeenCalled();
  getCell.mockClear();
  resolveSlots(slots, () => sheet, {});
  expect(getCell).not.toHaveBeenCalled();
  const { resolvedSlots } = resolveSlots(
    slots.map((slot) => ({ ...slot, format: "compact" })),
    () => sheet,
    {},
  );
  expect(resolvedSlots.value).toMatchObject({ text: "7.3K" });
  expect(new Set(getCell.mock.calls.map(String))).toEqual(
    new Set(range(71, 121).map((rowIndex) => `${rowIndex},0`)),
  );
});

test("a formula error outside the row window leaves no partial sum", () => {
  const sheet = createSheet(["Km", "#N/A", ...range(60)].join("|"));
  expect(readSlot(sheet, "A", { kind: "series" })).toMatchObject({
    value: range(10, 60),
    omittedPositiveSum: null,
  });
});

test("a series keeps the text of cells that no one format writes", () => {
  const sheet = createSheet('Metric,Value|Views,1.25M|Revenue,"$12,345"|Churn,4%');
  expect(readSlot(sheet, "B", { kind: "series" })).toMatchObject({
    itemTexts: [{ text: "1.25M" }, { text: "$12,345", compactText: "$12.3K" }, { text: "4%" }],
    code: "incomparable-rows",
  });
  expect(readSlot(sheet, "B", { kind: "series", format: "0" })).toMatchObject({
    value: null,
    code: "mixed-units",
  });
});

test.each(["Loading...", "Day,Km|#REF!,"])(
  "a sheet reduced to %j keeps its last good values",
  (csv) => {
    const slots = [bindSlot("B2"), bindSlot("B", { key: "count", aggregate: "count" })];
    const { lastGoodValues } = resolveSlots(slots, () => createSheet("Day,Km|Mon,5|Tue,8"), {});
    expect(resolveSlots(slots, () => createSheet(csv), lastGoodValues)).toMatchObject({
      resolvedSlots: { value: { value: 5 }, count: { value: 2 } },
      isStale: true,
    });
  },
);
