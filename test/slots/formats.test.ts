import { formatCompactNumber, formatPercent } from "../../src/core/slots/formatNumber";
import { DATE_FORMAT_PRESETS, NUMBER_FORMAT_PRESETS } from "../../src/core/slots/formatPresets";
import { createJson, readCell, readSlot } from "./readSlots";

describe("formats", () => {
  test.each([
    ["1234567.891", "1,234,567.89"],
    ["1.005", "1.01"],
    ["0.000012345", "0.0000123"],
    ["0.99999", "1"],
    ["-0.5", "-0.5"],
    ["-0", "0"],
    ["999.999", "1,000"],
    ["9007199254740991", "9,007,199,254,740,991"],
    ["12345678901234567891", "12,345,678,901,234,567,891"],
    ["1e21", "1E+21"],
    ["1.5e-20", "1.5E-20"],
    ['"23.39999999 °C"', "23.4 °C"],
    ['"$4.50"', "$4.50"],
    ["1e999", "—"],
    ["true", "—"],
    ["{}", "—"],
  ])("the JSON value %s is written as %s", (literal, text) => {
    expect(readSlot(createJson(`{"a":${literal}}`), "a").text).toBe(text);
  });

  test.each([
    ["12345", "compact", "12.3K"],
    ["999950", "compact", "1M"],
    ["-$1,234,567", "compact", "-$1.2M"],
    ["45%", "compact", "45%"],
    ["1234.5", "$#,##0.00", "$1,234.50"],
    ["-1234.5", "$#,##0.00", "-$1,234.50"],
    ["0.456", "0.0%", "45.6%"],
    ["5.25", '0.0" km"', "5.3 km"],
    ["5", "0.##", "5"],
    ["1E+15", "0.#%", "1E+17%"],
    ["-0.001", "0.0", "0.0"],
    ["-0.001", '0" m2"', "0 m2"],
    ["-1200", "#,##0;(#,##0)", "(1,200)"],
    ["-0.2", "#,##0;(#,##0)", "0"],
    ["-1:30:00", "[h]:mm", "-1:30"],
  ])("%s with format %s is %s", (text, format, expectedText) => {
    expect(readCell(text, { format }).text).toBe(expectedText);
  });

  test("an invalid format is flagged and the value keeps its own", () => {
    expect(readCell("$5", { format: "0 km" })).toMatchObject({
      text: "$5",
      code: "invalid-format",
    });
  });

  test("a scale drops the unit that it invalidates", () => {
    expect(readCell("5250 m", { scaleFactor: 0.001 })).toMatchObject({ value: 5.25, text: "5.25" });
    expect(readCell("1999", { scaleFactor: 0.01 }).value).toBe(19.99);
  });

  test.each([
    ["$1,234,567.00", "$1.2M"],
    ["1.234.567,89 €", "1,2M €"],
    ["(45,300)", "(45.3K)"],
    ["$4.50", "$4.50"],
    ["26:10:00", "26:10:00"],
    ["123456km", "123K km"],
    ["0.000123456", "0.000123"],
  ])("%s is abbreviated as %s", (text, expectedText) => {
    const { value, numberFormat } = readCell(text);
    expect(formatCompactNumber(value, numberFormat)).toBe(expectedText);
  });

  test("percentages have no trailing zeros and no negative zero", () => {
    expect([
      formatPercent(1.3),
      formatPercent(0.1, 1),
      formatPercent(0.1234, 1),
      formatPercent(-0.001),
    ]).toEqual(["130%", "10%", "12.3%", "0%"]);
  });

  test.each([...NUMBER_FORMAT_PRESETS, ...DATE_FORMAT_PRESETS])(
    "the preset $label is valid",
    ({ format }) => {
      expect(readCell("1234.5", { format }).code).toBeUndefined();
    },
  );
});
