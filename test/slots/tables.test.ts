import fc from "fast-check";

import {
  formatCellName,
  formatColumnName,
  parseCellName,
  parseColumnName,
} from "../../src/core/slots/a1Notation";
import { inferReadOptions } from "../../src/core/slots/readOptions";
import { createSheet, PROPERTY_OPTIONS, readSlot } from "./readSlots";

function inferOptions(csv: string, fields = {}) {
  const { snapshot, connection } = createSheet(csv, fields);
  return inferReadOptions(snapshot!.parsedSnapshot, connection);
}

const sumColumn = (csv: string, fields = {}) =>
  readSlot(createSheet(csv, fields), "B", { aggregate: "sum" });

describe("A1 notation", () => {
  test.each([
    ["B2", 1, 1],
    [" $b$2 ", 1, 1],
    ["AA10", 9, 26],
    ["zz1", 0, 701],
  ])("%s is row %d, column %d", (text, rowIndex, columnIndex) => {
    expect(parseCellName(text)).toEqual({ rowIndex, columnIndex });
  });

  test.each(["B", "2", "B0", "B2:B5", "Goal1", "B-1"])("%s is not a cell", (selector) => {
    expect(readSlot(createSheet("a,b|1,2"), selector).code).toBe("invalid-selector");
  });

  test("every address round-trips in either letter case", () => {
    fc.assert(
      fc.property(
        fc.record({ rowIndex: fc.nat(9_999_999), columnIndex: fc.nat(18_277) }),
        (address) => {
          expect(parseCellName(formatCellName(address).toLowerCase())).toEqual(address);
          expect(parseColumnName(formatColumnName(address.columnIndex))).toBe(address.columnIndex);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe("the header row", () => {
  test.each([
    ["a plain table", "Item,Cost|Rent,900|Food,300", 0],
    ["a header alone", "Item,Cost", 0],
    ["empty rows and columns first", ",,|,,|,Who,Paid|,Ana,9", 2],
    ["a title without a gap", "Budget 2027,|What,Paid|Rent,900", 1],
    ["a numeric title", "2027,|What,Paid|Rent,900", 1],
    ["a title over the second column", ",Budget|What,Paid|Rent,900", 1],
    ["a title and a date", "Budget,|4/25/2027,|What,Paid|Rent,900", 2],
    ["a title above an empty table", "Budget,|,|What,Paid", 2],
    [
      "two-cell notes above a wider table",
      "Owner,Sam,|Goal,500,|,,|When,Far,Where|Mon,5,Park|Tue,6,Road",
      3,
    ],
    ["notes with colons", "Owner:,Sam|Goal:,500|When,Far|Mon,5|Tue,6", 2],
    ["a note as wide as the table", "Goal,500|,|When,Far|Mon,5|Tue,6", 2],
    ["a dated note without a gap", "Updated,4/25/2027|What,Paid|Rent,900|Food,300", 1],
    ["a title and a note without a gap", "Budget,|Owner,Sam|Item,Cost|Rent,900", 2],
    ["group headers", ",Q1,,Q2,|Who,Plan,Real,Plan,Real|Ana,1,2,3,4", 1],
    ["two full header rows", "Details,Values|Name,Value|Users,42", 1],
    ["a title above text only", "Chores,|What,Who|Dishes,Ana|Trash,Ben", 1],
    ["a title above a sparse table", "Chores,,|What,Who,Due|Dishes,,|Trash,,|Mop,,", 1],
    ["a title above one column of numbers", "Morning readings|Pulse|61|64", 1],
    ["a title above one column of text", "Groceries||Item|Milk|Eggs", 2],
    ["a gap below the header", "Fruit||Apple|Pear", 0],
    ["a gap, then text in a number column", "Day,Km|,|Mon,rest|Tue,5|Wed,6", 0],
    ["text first in a number column", "When,Far|Mon,rest|Tue,5|Wed,6", 0],
    ["text first in a lone number column", "State|unavailable|5|6", 0],
    ["a notes column without a header", "When,Far,|Mon,5,|Tue,rest,sick|Wed,5,ok|Thu,6,ok", 0],
    ["an occasional note beside a list", "Shopping,|Milk,|Eggs,urgent|Tea,|Jam,", 0],
    ["a timetable with an empty corner", ",Mon,Tue|Lunch,Soup,Pasta|Dinner,Rice,Fish", 0],
    ["years as headers", "Region,2026,2027|North,10,20|South,30,40", 0],
    ["one year as a header", "Region,2027|North,10|South,30", 0],
    ["years below a title", "Sales,,|Region,2026,2027|North,10,20", 1],
    ["week numbers as headers", "Who,1,2,3|Ana,5,9,2", 0],
    ["sizes as headers", "Item,10,20,50|Tea,5,9,20", 0],
    ["dates as headers", "Habit,4/25/2027,4/26/2027|Read,1,0|Run,0,1", 0],
    ["race distances as headers", "Who,5K,10K|Ana,24:10,51:02", 0],
    ["keys and values", "Revenue,900|Users,42", -1],
    ["keys and values in several units", "Revenue,$900|Churn,4%|Users,42", -1],
    ["keys and values below a title", "Stats,|As of today,|,|Revenue,900|Users,42", 2],
    ["keys and values in two sections", "Revenue,900|Users,42|,|Cost,300|Staff,4", -1],
    ["a log without a header", "4/25/2027,5.2 km|4/26/2027,6 km", -1],
    ["years as data", "2026,100|2027,150", -1],
    ["consecutive values as data", "Ana,3,4|Ben,7,1", -1],
    ["a checklist", "Milk,TRUE|Eggs,FALSE", -1],
    ["bare numbers", "5|6|7", -1],
    ["a second table below", "Income,Amount|Salary,3000|Bonus,200|,|Expense,Amount|Rent,900", 0],
    ["a header repeated after a gap", "When,Far|Mon,5|,|When,Far|Tue,6", 0],
    ["text after a gap in the data", "When,Far|Mon,5|,|Date,rest|Wed,6|Thu,7", 0],
    ["a list item that is a header word", "Fruit|Apple|Dates|Pear", 0],
  ])("of %s", (_, csv, headerRowIndex) => {
    expect(inferOptions(csv).headerRowIndex).toBe(headerRowIndex);
  });

  test("an explicit header row wins", () => {
    expect(sumColumn("Revenue,2000|Users,42", { headerRowIndex: -1 }).value).toBe(2042);
    expect(sumColumn("a,1|b,2|c,4", { headerRowIndex: 1 }).value).toBe(4);
    expect(sumColumn("a,1", { headerRowIndex: 9 }).code).toBe("empty");
  });
});

describe("totals rows", () => {
  test.each([
    ["a labeled total", "a,10|b,20|TOTAL:,30", 30],
    ["an unlabeled sum after a gap", "a,10|b,20|,|,30|,", 30],
    ["the total of one row", "a,10|Total,10", 10],
    ["a German sum", 'Miete,"1.250,00 €"|Strom,"80,50 €"|Summe,"1.330,50 €"', 1330.5],
    ["a total of rounded values", "a,$33|b,$33|c,$33|Total,$100", 99],
    ["a small total of rounded values", "a,1.3|b,1.3|c,1.3|Total,4.0", 3.9],
    ["a total proved by another column", "a,4,10|b,6,20|Total,5,30", 10],
    ["a total of minutes and seconds", "a,40:00|b,50:00|Total,1:30:00", 90 / 24],
    ["subtotals", "a,10|b,20|Subtotal,30|c,5|Subtotal,5|Grand total,35", 35],
    [
      "a total above statistics and notes",
      "a,10|b,20|Total,30|Average,15|Budget,100|,|Checked by Sam,",
      30,
    ],
    ["an average row", "a,10|b,21|Average,15.5", 31],
    ["rows added below the total", "a,10|b,20|Total,30|c,5", 35],
    ["a total directly below the header", "Total,35|a,10|b,20|c,5", 35],
    ["a sum without a label or a gap", "a,10|b,20|c,30", 60],
    ["a repeated value after a gap", "a,5|,|b,5", 10],
    ["a near sum after a gap", "a,10|b,20|,|c,31", 61],
    ["a sum after a gap that is not last", "Mon,2|Tue,3|,|Thu,5|Fri,|Sat,", 10],
    ["a shop named Total Wine beside a column of zeros", "a,12,0|b,20,0|Total Wine,55,0", 87],
    ["a workout named Total body", "a,30,Legs|b,30,Arms|c,60,Total body|d,20,Run", 140],
    ["a note in a dated row", "1/13/2027,5,|1/14/2027,5,good overall", 10],
    ["a note beside a formula error", "a,30,5,|b,40,#DIV/0!,good overall", 70],
    ["a rating named Average", "Great,10|Good,20|Average,15|Poor,3", 48],
    ["a label phrase after the first cell", "May,10,a|May,20,b|May,30,Total spent", 30],
    ["a shop named Total", "Shell,40|Total,40|Esso,30", 110],
    ["an average day", "a,4,easy|b,6,hard|c,5,average run", 15],
  ])("%s", (_, rows, expectedSum) => {
    expect(sumColumn(`Item,Cost|${rows}`).value).toBeCloseTo(expectedSum, 9);
  });

  test("a labeled row that is not a sum counts, with a notice that offers the option", () => {
    const csv = "Item,Cost|a,10|b,20|Total,25";
    expect(sumColumn(csv)).toMatchObject({
      value: 55,
      issue: { code: "possible-total", remedy: "hasTotalsRow" },
    });
    expect(sumColumn(csv, { hasTotalsRow: true })).toMatchObject({ value: 30, code: undefined });
    expect(sumColumn("Item,Cost|a,10|b,20|Total,30", { hasTotalsRow: false }).value).toBe(60);
  });

  test("a sum after a gap that has an ordinary label is left out, with the same offer", () => {
    expect(sumColumn("Day,Km|Mon,5|Tue,5|,|Wed,10")).toMatchObject({
      value: 10,
      issue: { remedy: "hasTotalsRow", message: expect.stringContaining("Row 5") },
    });
  });

  test("every column selector omits it, while a cell and a name still reach it", () => {
    const sheet = createSheet("Item,Cost|a,10|b,20|Total,30");
    expect(readSlot(sheet, "A", { kind: "list" }).value).toEqual(["a", "b"]);
    expect(readSlot(sheet, "B", { aggregate: "last" }).value).toBe(20);
    expect(readSlot(sheet, "B4").value).toBe(30);
    expect(readSlot(sheet, "total", { source: "fixed" }).value).toBe(30);
  });

  test("titles, empty rows and a total never change a sum", () => {
    const decoration = fc.record({
      title: fc.constantFrom("", "Spending,|", "Spending,|Kept by Sam,|,|", ",|,|"),
      footer: fc.constantFrom("", "|Total,SUM", "|,|Total,SUM|,|Checked,"),
      separator: fc.constantFrom("|", "|,|"),
    });
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 1e6 }), { minLength: 1, maxLength: 40 }),
        decoration,
        (values, { title, footer, separator }) => {
          const sum = values.reduce((total, value) => total + value);
          const rows = values.map((value, index) => `row ${index},${value}`).join("|");
          const csv = `${title}What,Paid${separator}${rows}${footer.replace("SUM", String(sum))}`;
          expect(sumColumn(csv).value).toBe(sum);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe("a fixed value", () => {
  test("is right of the first cell with that name, ignoring case, spaces and a colon", () => {
    const sheet = createSheet("Stats,,,|Revenue,900, ACTIVE users : ,42|Active users,7,,");
    expect(readSlot(sheet, "active users:", { source: "fixed" }).value).toBe(42);
  });

  test("is a bad response when the name is gone", () => {
    expect(readSlot(createSheet("Users today,4"), "Users", { source: "fixed" })).toMatchObject({
      code: "missing-field",
      isStale: true,
    });
  });
});

test("the read options of a German form sheet are inferred, and explicit ones win", () => {
  const csv =
    'Haushalt,|Zeitstempel,Betrag|03.04.2027 18:22:05,"12,50 €"|04.04.2027 09:01:00,"7,50 €"|Summe,"20,00 €"';
  expect(inferOptions(csv)).toEqual({
    headerRowIndex: 1,
    hasTotalsRow: true,
    decimalSeparator: ",",
    dateOrder: "day-first",
  });
  const options = {
    headerRowIndex: 0,
    hasTotalsRow: false,
    decimalSeparator: ".",
    dateOrder: "month-first",
  };
  expect(inferOptions(csv, options)).toEqual(options);
});

test.each([
  ["Item,Cost,,Summary,|Rent,900,,Fixed,900|Food,300,,Other,350|Bus,50,,Total,1250", 1250, 1250],
  [
    "Income,Amount,,Expense,Amount|Pay,70,,Rent,9|Gift,5,,Food,3|Total,75,,Bus,1|,,,Total,13",
    75,
    13,
  ],
  ["Item,Cost,,Note,Qty|Rent,900,,due,1|Food,300,,,2|Total,1200,,,3", 1200, 3],
  ["Item,Cost,,Tax,Qty|Rent,900,,9,1|Food,300,,3,2|Total,1200,,12,3", 1200, 3],
])("tables side by side have their own totals rows: %s", (csv, leftSum, rightSum) => {
  const sums = ["B", "E"].map(
    (column) => readSlot(createSheet(csv), column, { aggregate: "sum" }).value,
  );
  expect(sums).toEqual([leftSum, rightSum]);
});
