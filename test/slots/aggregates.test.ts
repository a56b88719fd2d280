import { formatNumber } from "../../src/core/slots/formatNumber";
import { createColumn, createJson, createSheet, readSlot, readTyped } from "./readSlots";

describe("aggregates", () => {
  const log = createColumn(["4", "", "rest", "10", "1", "5", ""]);

  test.each([
    ["first", 4],
    ["last", 5],
    ["previous", 1],
    ["sum", 20],
    ["average", 5],
    ["min", 1],
    ["max", 10],
    ["count", 5],
  ] as const)("%s is %d", (aggregate, value) => {
    expect(readSlot(log, "A", { aggregate }).value).toBe(value);
  });

  test("skipped text is counted and named", () => {
    expect(
      readSlot(createColumn(["4", "rest", "sick", "1"]), "A", { aggregate: "sum" }).issue,
    ).toMatchObject({
      severity: "notice",
      message: "2 cells aren't numbers and are left out. A3 is “rest”.",
    });
  });

  test.each([
    [["$900", "$300"], "sum", "$1,200"],
    [["900", "1300"], "sum", "2200"],
    [["1.250,00 €", "80,5 €"], "sum", "1.330,50 €"],
    [["141 818", "200"], "sum", "142 018"],
    [["12,34,567", "1"], "sum", "12,34,568"],
    [["(1,200)", "200"], "sum", "(1,000)"],
    [["5.2 km", "6 KM", "3.8"], "sum", "15 km"],
    [["1 day", "3 days"], "sum", "4 days"],
    [["€5", "5 EUR", "0%"], "sum", "€10"],
    [["$1.2M", "$800K", "$500"], "sum", "$2M"],
    [["45%", "30.5%"], "sum", "75.5%"],
    [["1", "2"], "average", "1.5"],
    [["0.1", "0.2", "-0.3"], "sum", "0.0"],
    [["13:05:00", "13:05:00"], "sum", "26:10:00"],
    [["28:30", "31:45"], "sum", "60:15"],
    [["45:30", "1:02:15"], "sum", "1:47:45"],
    [["8:30", "7:45:00"], "sum", "16:15:00"],
    [["5:00 /km", "6:00 /km"], "average", "5:30 /km"],
    [["1h 30m", "2h 45m"], "sum", "4h 15m"],
    [["1.2E+3", "5"], "sum", "1,205"],
  ] as const)("%j has the %s %s", (cells, aggregate, text) => {
    expect(readSlot(createColumn([...cells]), "A", { aggregate })).toMatchObject({
      text,
      code: undefined,
    });
  });

  test.each([
    [["5 km", "3 mi"]],
    [["$5", "7", "€3"]],
    [["0.5", "50", "45%"]],
    [["1:30:00", "45"]],
    [["5k", "5.2 km"]],
    [["5:00 /km", "8:00 /mi"]],
    [["500 MB", "2 GB"]],
  ])("%j is neither summed nor charted, but its last value is shown", (cells) => {
    const sheet = createColumn(cells);
    expect(readSlot(sheet, "A", { aggregate: "sum" })).toMatchObject({
      text: "—",
      code: "mixed-units",
    });
    expect(readSlot(sheet, "A", { kind: "series" })).toMatchObject({
      hasUnitConflict: true,
      code: "incomparable-rows",
    });
    expect(readSlot(sheet, "A", { aggregate: "last" }).text).toBe(cells.at(-1));
  });

  test.each(["sum", "average", "min", "max", "count"] as const)(
    "a formula error leaves no partial %s",
    (aggregate) => {
      expect(readSlot(createColumn(["1", "#REF!", "2"]), "A", { aggregate })).toMatchObject({
        value: null,
        code: "formula-error",
        isStale: true,
      });
    },
  );

  test("the last value ignores an earlier error, and is never an older number in place of text", () => {
    expect(readSlot(createColumn(["#N/A", "2"]), "A", { aggregate: "last" })).toMatchObject({
      value: 2,
      isStale: false,
    });
    expect(readSlot(createColumn(["2", "pending"]), "A", { aggregate: "last" }).code).toBe(
      "not-a-number",
    );
  });

  test.each([
    [["5.2", "6"], "0.8"],
    [["5.25 km", "5.3 km"], "0.05 km"],
    [["1:02:15", "45:30"], "-0:16:45"],
  ])("the change across %j is written as %s", (cells, text) => {
    const sheet = createColumn(cells);
    const last = readSlot(sheet, "A", { aggregate: "last" });
    const previous = readSlot(sheet, "A", { aggregate: "previous" });
    expect(formatNumber(last.value - previous.value, last.numberFormat)).toBe(text);
  });

  test("an empty column has a count but no sum, and one value has no previous", () => {
    expect(readSlot(createJson([]), "$", { aggregate: "count" }).value).toBe(0);
    expect(readSlot(createJson([]), "[*].a", { aggregate: "sum" })).toMatchObject({
      value: null,
      isStale: false,
    });
    expect(readSlot(createJson([1, null]), "$", { aggregate: "previous" }).value).toBeNull();
  });

  test("sums have no binary rounding error and never overflow", () => {
    const sum = (values: number[]) => readSlot(createJson(values), "$", { aggregate: "sum" });
    expect(sum([0.1, 0.2, -0.3])).toMatchObject({ value: 0, text: "0" });
    expect(sum(Array(200_000).fill(0.1)).value).toBe(20_000);
    expect(sum([1e308, 1e308])).toMatchObject({ value: null, text: "—" });
  });
});

describe("progress", () => {
  test.each([
    ["130", 100, 1, "130%"],
    ["-5", 100, 0, "-5%"],
    ["999", 1000, 0.999, "99%"],
    ["5", 0, null, "–"],
    ["5", null, null, "–"],
    ["45%", null, 0.45, "45%"],
    ["45%", 0.9, 0.5, "50%"],
    ["", 10, null, "—"],
  ])("%s of %s has ratio %s and reads %s", (text, target, ratio, percentText) => {
    expect(readTyped(text, { kind: "progress", target })).toMatchObject({ ratio, percentText });
  });

  test("a target from data is scaled like the value and replaces the typed one", () => {
    const fields = {
      kind: "progress",
      target: 5,
      targetSelector: "goal",
      scaleFactor: 0.01,
      format: "$#,##0",
    } as const;
    expect(readSlot(createJson({ raised: 50_000, goal: 200_000 }), "raised", fields)).toMatchObject(
      { target: 2000, targetText: "$2,000", ratio: 0.25 },
    );
  });

  test.each([
    ["5", "7.5", 2 / 3, "7.5"],
    ["$5", "20", 0.25, "$20"],
    ["45:00", "1:00:00", 0.75, "60:00"],
    ["10:00", "40:00:00", 0.25, "40:00"],
  ])("%s of the named target %s", (value, target, ratio, targetText) => {
    const sheet = createSheet(`Done,${value}|Goal,${target}`);
    expect(readSlot(sheet, "B1", { kind: "progress", targetSelector: "Goal" })).toMatchObject({
      ratio: expect.closeTo(ratio, 9),
      targetText,
    });
  });

  test.each([
    ["10 mi", "mixed-units"],
    ["soon", "not-a-number"],
    ["", "empty"],
  ])("the target %j leaves the value without a ratio", (target, code) => {
    const sheet = createSheet(`Done,5 km|Goal,${target}`);
    expect(readSlot(sheet, "B1", { kind: "progress", targetSelector: "B2" })).toMatchObject({
      value: 5,
      percentText: "–",
      issue: { code, remedy: "targetSelector" },
    });
  });
});

describe("text", () => {
  test.each([
    ["2027", "2027"],
    ["23.39999999", "23.4"],
    ["12345678901234567891", "12345678901234567891"],
    ["false", "false"],
    ['"007"', "007"],
    ["null", "—"],
    ['{"a":1}', "—"],
    ["[1]", "—"],
  ])("the JSON value %s reads %s", (literal, text) => {
    expect(readSlot(createJson(`{"a":${literal}}`), "a", { kind: "text" }).text).toBe(text);
  });

  test("a text slot can show an aggregate", () => {
    expect(readSlot(createColumn(["$5", "$7"]), "A", { kind: "text", aggregate: "sum" }).text).toBe(
      "$12",
    );
  });

  test("typed text is never a formula error, and empty typed text is not a dash", () => {
    expect(readTyped("Loading...", { kind: "text" }).text).toBe("Loading...");
    expect(readTyped(null, { kind: "text" }).text).toBe("");
  });

  test("very long text is shortened between characters", () => {
    const { text } = readSlot(createColumn(["😀".repeat(100_000)]), "A2", { kind: "text" });
    expect(text).toBe(`${"😀".repeat(4999)}…`);
  });
});

test("a sum of durations that equals its target is 100%", () => {
  const sheet = createSheet("Day,Time,Goal|Mon,5:00:00,8:00:00|Tue,3:00:00,");
  const fields = { kind: "progress", aggregate: "sum", targetSelector: "C2" } as const;
  expect(readSlot(sheet, "B", fields)).toMatchObject({ ratio: 1, percentText: "100%" });
});

test.each(["C:C", " $c:$c "])(
  "the target %j is the column's sum without its totals row",
  (targetSelector) => {
    const sheet = createSheet("Item,Spent,Budget|Rent,30,40|Food,10,60|Total,40,100");
    expect(readSlot(sheet, "B4", { kind: "progress", targetSelector })).toMatchObject({
      target: 100,
      ratio: 0.4,
    });
  },
);
