import fc from "fast-check";
import * as numfmt from "numfmt";

import { removeFloatError, roundDecimal } from "../../src/core/slots/arithmetic";
import { DATE_FORMAT_PRESETS, NUMBER_FORMAT_PRESETS } from "../../src/core/slots/formatPresets";
import {
  applyDatePattern,
  applyPattern,
  isDatePattern,
  isValidPattern,
} from "../../src/core/slots/spreadsheetPatterns";
import { PROPERTY_OPTIONS } from "./readSlots";

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 3000 };

/** A final 5 makes a tie, where binary and decimal rounding differ. */
const ties = fc
  .tuple(fc.oneof(fc.nat(9999), fc.maxSafeNat()), fc.integer({ min: -18, max: 2 }))
  .map(([digits, exponent]) => Number(`${digits}5e${exponent}`));
/** Beyond 15 digits the two can differ in the last one, because numfmt rounds twice there. */
const magnitudes = fc
  .oneof(
    ties,
    fc.nat(),
    fc.nat().map((value) => value / 7),
    fc.double({ min: 0, max: 1e18, noNaN: true }),
  )
  .map((value) => Number(value.toPrecision(15)));

const fixedPointPatterns = fc
  .tuple(
    fc.constantFrom("", "$", "€", "£"),
    fc.constantFrom("0", "#,##0"),
    fc.stringMatching(/^(\.0{0,15}#{0,15})?$/),
    fc.constantFrom("", "%", " %", '"%"', '" km"', '" 1,0.5;"', '""'),
  )
  .map((parts) => parts.join(""));

test("roundDecimal equals numfmt's round", () => {
  fc.assert(
    fc.property(
      magnitudes,
      fc.constantFrom(1, -1),
      fc.integer({ min: -20, max: 30 }),
      (magnitude, sign, decimalCount) => {
        expect(roundDecimal(sign * magnitude, decimalCount)).toBe(
          numfmt.round(sign * magnitude, decimalCount),
        );
      },
    ),
    OPTIONS,
  );
});

test.each([
  [1.1 * 1.15, 2, 1.27],
  [-2.5, 0, -3],
  [0.1 + 0.2, 20, 0.3],
  [24_868_786_942.857143, 4, 24_868_786_942.8571],
  [Infinity, 2, Infinity],
])("roundDecimal(%d, %d) is %d", (value, decimalCount, expected) => {
  expect(roundDecimal(value, decimalCount)).toBe(expected);
});

test("a fixed-point pattern gives numfmt's text", () => {
  fc.assert(
    fc.property(
      fixedPointPatterns,
      magnitudes,
      fc.constantFrom(2, 3),
      (pattern, value, groupLength) => {
        expect(applyPattern(pattern, value, groupLength)).toBe(
          numfmt.format(pattern, value, { grouping: [3, groupLength] }),
        );
      },
    ),
    OPTIONS,
  );
});

test("a duration pattern gives numfmt's text", () => {
  const patterns = fc.constantFrom(
    "[h]:mm:ss",
    "[h]:mm:ss.0",
    "[h]:mm:ss.000",
    "[m]:ss",
    "[m]:ss.00",
    "[h]:mm",
    '[h]"h" m"m"',
    '[h]"h" m"m" s"s"',
  );
  // Sevenths of a second are never a tie.
  const durations = fc.oneof(fc.nat(1000), fc.nat()).map((count) => count / 7 / 86_400);
  fc.assert(
    fc.property(patterns, durations, (pattern, days) => {
      expect(applyPattern(pattern, days)).toBe(numfmt.format(pattern, days));
    }),
    OPTIONS,
  );
});

test.each([
  ["[h]:mm:ss", 3599.5, "1:00:00"],
  ["[h]:mm:ss", 90_000.5, "25:00:01"],
  ["[m]:ss.0", 59.95, "1:00.0"],
  ["[h]:mm", 119, "0:01"],
])("%s writes %d seconds as %s", (pattern, seconds, text) => {
  expect(applyPattern(pattern, removeFloatError(seconds / 86_400))).toBe(text);
});

test("a date pattern gives numfmt's text", () => {
  const dateTokens = ["yyyy", "mmm", "mmmm", "d", "dd", "ddd", "dddd"];
  const patterns = fc
    .tuple(
      fc.array(fc.constantFrom(...dateTokens, "h:mm", "hh:mm", "h:mm AM/PM"), {
        minLength: 1,
        maxLength: 4,
      }),
      fc.constantFrom(" ", ", "),
    )
    .map(([tokens, separator]) => tokens.join(separator));
  const epochSeconds = fc.oneof(fc.integer(), fc.integer({ min: 0, max: 3e11 }));
  fc.assert(
    fc.property(patterns, epochSeconds, (pattern, seconds) => {
      expect(applyDatePattern(pattern, seconds * 1000)).toBe(
        numfmt.format(pattern, seconds / 86_400 + 25_569, { leap1900: false }),
      );
    }),
    OPTIONS,
  );
});

test("every preset is classified as numfmt classifies it", () => {
  for (const { format } of [...NUMBER_FORMAT_PRESETS, ...DATE_FORMAT_PRESETS]) {
    if (format === null || format === "compact") continue;
    expect([format, isValidPattern(format), isDatePattern(format)]).toEqual([
      format,
      numfmt.isValidFormat(format),
      numfmt.isDateFormat(format),
    ]);
  }
});
