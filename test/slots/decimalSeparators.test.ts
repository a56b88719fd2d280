import { createColumn, createJson, createSheet, readSlot } from "./readSlots";

describe("the decimal separator", () => {
  test.each([
    ["the column", 'Betrag|1.250|"12,5"', 1250],
    ["the column before the sheet", 'A,B|1.250,"1,5"|3.5,"2,5"', 1.25],
    ["the sheet", 'A,B|1.250,"1,5"', 1250],
    ["a repeated group separator", "A|1.250|1.000.000", 1250],
    ["a trailing euro sign", "Miete|1.250 €|900 €", 1250],
    ["a euro sign in another column", "Schritte,Miete|1.250,1.100 €", 1250],
    ["no evidence, ignoring dates", 'A,B|"2,450",25.04.2027', 2450],
  ])("is inferred from %s", (_, csv, value) => {
    expect(readSlot(createSheet(csv), "A2").value).toBe(value);
  });

  test.each([300, 3000])(
    "is inferred from a euro sign below %i rows without evidence",
    (rowCount) => {
      const sheet = createSheet(`Miete,Schritte|${"10 €,10|".repeat(rowCount)}1.250 €,1.250`);
      for (const column of ["A", "B"]) {
        expect(readSlot(sheet, column, { aggregate: "sum" }).value).toBe(10 * rowCount + 1250);
      }
    },
  );

  test("conflicting evidence is ambiguous until the read option is set", () => {
    const cells = ["1,250", "3.5", "2,5"];
    expect(readSlot(createColumn(cells), "A", { aggregate: "sum" })).toMatchObject({
      text: "—",
      issue: {
        code: "ambiguous-number",
        remedy: "decimalSeparator",
        message: expect.stringContaining("A2"),
      },
    });
    expect(
      readSlot(createColumn(cells, { decimalSeparator: "," }), "A", { aggregate: "sum" }).value,
    ).toBe(7.25);
  });

  test("JSON strings use a point unless the connection says otherwise", () => {
    const values = ["1.250", "12,5"];
    expect(readSlot(createJson(values), "[0]").value).toBe(1.25);
    expect(readSlot(createJson(values), "[1]").code).toBe("ambiguous-number");
    expect(
      readSlot(createJson(values, { decimalSeparator: "," }), "$", { aggregate: "sum" }).value,
    ).toBe(1262.5);
  });
});
