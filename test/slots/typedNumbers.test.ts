import fc from "fast-check";

import { formatTypedNumber, parseTypedNumber } from "../../src/core/slots/typedInput";
import { PROPERTY_OPTIONS, readTyped } from "./readSlots";

describe("typed numbers", () => {
  test.each([
    ["1.234,5", ",", "1234.5"],
    ["1,250", ",", "1.250"],
    ["1,250", ".", "1250"],
    ["12,5 km", ",", "12.5 km"],
    ["R$ 1 200", ",", "R$ 1200"],
    [",5", ",", ".5"],
    ["45%", ".", "45%"],
  ] as const)("%s with separator %s is stored as %s", (text, separator, typedValue) => {
    const result = parseTypedNumber(text, separator);
    expect(result).toEqual({ typedValue, value: readTyped(typedValue).value });
  });

  test("a typed value has the default format unless it has a unit", () => {
    expect(["8200", "$8200.50", "45%"].map((text) => readTyped(text).text)).toEqual([
      "8,200",
      "$8,200.50",
      "45%",
    ]);
  });

  test("typed text is flagged, and an empty value is not", () => {
    expect(readTyped("many").issue).toMatchObject({ code: "not-a-number", remedy: "typedValue" });
    expect(readTyped(" ")).toMatchObject({ text: "—", code: undefined });
  });

  test("a stored number survives display and re-entry in either region", () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(".", ","), (thousandths, separator) => {
        const typedValue = String(thousandths / 1000);
        expect(
          parseTypedNumber(formatTypedNumber(typedValue, separator), separator)?.typedValue,
        ).toBe(typedValue);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
