import fc from "fast-check";
import dropRightWhile from "lodash/dropRightWhile";
import isEmpty from "lodash/isEmpty";
import range from "lodash/range";
import Papa from "papaparse";

import { parseCsv } from "../../src/core/sources/parseCsv";
import { getRow } from "../../src/core/sources/parsedTable";

/** Enough rows for the flat storage. */
const LONG_ROW_COUNT = 16_001;

function readRows(csv: string, startIndex = 0) {
  const table = parseCsv(csv);
  return table && range(startIndex, table.rowCount).map((rowIndex) => getRow(table, rowIndex));
}

test.each(['a,"b\r\nc"\r\n\r\n1,2\r\n,\r\n', 'a,"b\r\nc"\n\r\n1,2\n'])(
  "%j keeps inner empty rows and drops trailing ones",
  (csv) => {
    expect(readRows(csv)).toEqual([["a", "b\r\nc"], [""], ["1", "2"]]);
  },
);

describe.each([3, LONG_ROW_COUNT])("a sheet of %i rows", (rowCount) => {
  const rows = range(rowCount).map((index) => [" a", "", String(index)]);

  test("parses alike with every line ending", () => {
    for (const endings of [["\r\n"], ["\n"], ["\r"], ["\r\n", "\n"]]) {
      const csv = rows.map((row, index) => row.join() + endings[index % endings.length]).join("");
      expect(readRows(csv)).toEqual(rows);
    }
  });

  test("has empty cells outside its rows and columns", () => {
    const table = parseCsv(`${rows.join("\n")}\nlast`);
    expect(table).toMatchObject({ rowCount: rowCount + 1, columnCount: 3 });
    const addresses = [
      [-1, 0],
      [1, -1],
      [1, -2],
      [0, 3],
      [0, 4],
      [rowCount, 1],
      [rowCount + 1, 0],
      [1e9, 0],
    ];
    expect(
      addresses.map(([rowIndex, columnIndex]) => table.getCell(rowIndex, columnIndex)),
    ).toEqual(addresses.map(() => ""));
    expect([getRow(table, -1), getRow(table, 1e9)]).toEqual([[], []]);
  });
});

test("any text parses alike, or fails alike, after few rows and after many", () => {
  const texts = fc
    .constantFrom("\n", "\r\n")
    .chain((newline) =>
      fc.tuple(
        fc.constant(newline),
        fc.string({ unit: fc.constantFrom("a", " ", ",", '"', '""', `"x,${newline}y"`, newline) }),
      ),
    );
  fc.assert(
    fc.property(texts, ([newline, text]) => {
      const readAfter = (rowCount) => readRows(`1${newline}`.repeat(rowCount) + text, rowCount);
      expect(readAfter(LONG_ROW_COUNT)).toEqual(readAfter(1));
    }),
    { seed: 20270601, numRuns: 200 },
  );
});

test("a line break in a cell of a long export stays in that cell", () => {
  const csv = `${"1,\r\n".repeat(LONG_ROW_COUNT)}2,"first\nsecond"\r\n3,`;
  expect(readRows(csv, LONG_ROW_COUNT)).toEqual([
    ["2", "first\nsecond"],
    ["3", ""],
  ]);
});

test("the cells are those of a plain Papa.parse, with or without padding", () => {
  const trimRows = (rows) =>
    dropRightWhile(
      rows.map((row) => dropRightWhile(row, isEmpty)),
      (row) => row.join("").trim() === "",
    );
  const unit = fc.constantFrom("a", ",", ",,,,,", ",,,,\n", '"', '""', "\n");
  fc.assert(
    fc.property(
      fc.constantFrom("", "\ufeff"),
      fc.string({ unit, maxLength: 16 }),
      (prefix, text) => {
        const { data, errors } = Papa.parse(text, { delimiter: ",", newline: "\n" });
        const rows = readRows(prefix + text);
        expect(rows && trimRows(rows)).toEqual(errors.length > 0 ? null : trimRows(data));
      },
    ),
    { seed: 20270601, numRuns: 3000 },
  );
});

test("padding is dropped, but not commas that end a line of a quoted cell", () => {
  expect(readRows('"a,",,,,\r\n"b,,,,\nc",,,,\r\nd')).toEqual([["a,"], ["b,,,,\nc"], ["d"]]);
});
