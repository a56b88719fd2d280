import fc from "fast-check";

import { createNumberCodec, createTypedValueCodec } from "../../src/editor/content/typedText";

const US = { decimalSeparator: ".", dateOrder: "month-first" };
const GERMANY = { decimalSeparator: ",", dateOrder: "day-first" };

test.each([
  ["number", "1.234,5 €", "1234.5 €", "1234,5 €", GERMANY],
  ["number", "2,450", "2450", "2450", US],
  ["number", "plenty", "plenty", "plenty", US],
  ["number", "", null, "", US],
  ["series", "1,5\n\n2.000", "1.5\n\n2000", "1,5\n\n2000", GERMANY],
  ["date", "3/4/2027", "2027-03-04", "Mar 4, 2027", US],
  ["date", "3/4/2027", "2027-04-03", "3 Apr 2027", GERMANY],
  ["list", "1,5\n", "1,5\n", "1,5\n", GERMANY],
])(
  "a %s typed as %j is stored as %j and shown as %j",
  (kind, text, storedValue, shownText, region) => {
    const codec = createTypedValueCodec(kind, region);
    expect(codec.parseText(text).value).toBe(storedValue);
    expect(codec.formatValue(storedValue)).toBe(shownText);
  },
);

test.each([
  ["0%", "80", 0.8],
  ["0%", "7.5%", 0.075],
  ["[h]:mm:ss", "36:00:00", 1.5],
  ["$#,##0", "$10,000", 10_000],
])("with the pattern %s, the target %j is %d", (pattern, text, value) => {
  expect(createNumberCodec({ pattern }, US).parseText(text)).toEqual({ value });
});

test.each([
  [null, "many"],
  ["[h]:mm:ss", "10"],
])("with the pattern %s, the target %j is refused", (pattern, text) => {
  expect(createNumberCodec({ pattern }, US).parseText(text)).toEqual({
    value: null,
    error: expect.any(String),
  });
});

test("a target reads back as the number that it shows", () => {
  const numbers = fc.integer({ min: -1e9, max: 1e9 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(
      numbers,
      fc.constantFrom(US, GERMANY),
      fc.constantFrom(null, "0%"),
      (value, region, pattern) => {
        const codec = createNumberCodec({ pattern }, region);
        expect(codec.parseText(codec.formatValue(value))).toEqual({ value });
      },
    ),
    { seed: 5 },
  );
});
