import fc from "fast-check";

import { formatNumber } from "../../src/core/slots/formatNumber";
import { applyNumberGrammar } from "../../src/core/slots/numberGrammar";
import { parseNumberWith } from "../../src/core/slots/parseNumber";
import { createColumn, createSheet, PROPERTY_OPTIONS, readCell, readSlot } from "./readSlots";

describe("a sheet cell", () => {
  test.each([
    ["0", 0],
    ["$1,234.50", 1234.5],
    ["1.234,56 €", 1234.56],
    ["R$ 1.234,56", 1234.56],
    ["141 818", 141818],
    ["141\u202f818,5", 141818.5],
    ["1'234.50", 1234.5],
    ["CHF 1’234.50", 1234.5],
    ["12,34,567", 1234567],
    ["₹1,23,456.78", 123456.78],
    ["Rs.500", 500],
    ["(1,200)", -1200],
    ["($1,200.00)", -1200],
    ["$ (45.10)", -45.1],
    ["−5", -5],
    ["-$5", -5],
    ["$-5", -5],
    ["€ -5,20", -5.2],
    ["1200-", -1200],
    ["+7", 7],
    ["1.2E+3", 1200],
    ["1,234E-03", 0.001234],
    ["45%", 0.45],
    ["7%", 0.07],
    ["12,5 %", 0.125],
    ["▼ 3.5%", -0.035],
    [".5", 0.5],
    ["-$.50", -0.5],
    ["5.2 km", 5.2],
    ["-3.5°C", -3.5],
    ["85 m²", 85],
    ["6,5 l/100 km", 6.5],
    ["$9.99/mo", 9.99],
    ["12,- €", 12],
    ["1 200 zł", 1200],
    ["12.3K", 12300],
    ["$1.2M", 1200000],
    ["1,2 Mio. €", 1200000],
    ["400m", 400],
    ["300 K", 300],
    ["5 kWh", 5],
    ["2,450", 2450],
    ["0,450", 0.45],
    ["1.234.567", 1234567],
    ["2027", 2027],
    ["007", 7],
    ["￥１２，５００", 12500],
    ["26:10:00", 1570 / 1440],
    ["-1:30:00", -1 / 16],
    ["5:30 /km", 330 / 86400],
    ["1h 30m", 1 / 16],
    ["\u200e-12", -12],
  ])("%s is %d and keeps its text", (text, value) => {
    expect(readCell(text)).toMatchObject({ value, text, code: undefined });
  });

  test.each([
    "3 of 5",
    "Room 12",
    "4/25/2027",
    "2027-04-25",
    "25.04.2027",
    "25.04.27",
    "25 April",
    "Apr 25",
    "25-Apr",
    "Q1",
    "3rd",
    "10:30 AM",
    "5 pm",
    "1/2",
    "5-10",
    "<5",
    "#3",
    "1.2.3",
    "1,23,4",
    "12 34",
    "10.0.0.1",
    "555-0199",
    "INV 1001",
    "12 Main Street",
    "--5",
    "(5",
    "-",
    "TRUE",
    "NaN",
    "Infinity",
    "0x1F",
    "1e999",
    "1:75",
    "5 km 200 m",
    "5'10\"",
  ])("%s is not a number", (text) => {
    expect(readCell(text)).toMatchObject({ value: null, text: "—", code: "not-a-number" });
  });

  test.each([
    ["-0", "0"],
    ["-0.00", "0.00"],
    ["(0)", "0"],
    [" $ -   ", "$ 0"],
  ])("%s is zero", (text, expectedText) => {
    expect(readCell(text)).toMatchObject({ value: 0, text: expectedText });
  });

  test("an empty cell is not zero", () => {
    expect(readSlot(createSheet("a,b|1, "), "B2")).toMatchObject({
      value: null,
      text: "—",
      code: "empty",
      isStale: false,
    });
  });
});

describe("cells of one shape", () => {
  test("keep their own values", () => {
    const numbers = ["$12.50", "$34.75", " $56.25 "].map((text) => parseNumberWith(text, "."));
    expect(numbers.map((number) => number.value)).toEqual([12.5, 34.75, 56.25]);
  });

  test("do not overwrite the example that a later unit is checked against", () => {
    const sumCells = (cells) => readSlot(createColumn(cells), "A", { aggregate: "sum" });
    expect(sumCells(["1", "1", "20%"]).value).toBe(2.2);
    expect(sumCells(["5", "1", "20%"]).code).toBe("mixed-units");
  });
});

describe("properties", () => {
  const amounts = fc.integer({ min: -2e9, max: 2e9 }).map((cents) => cents / 100);
  const currencyLocales = fc.constantFrom(
    ["en-US", "USD", "."],
    ["de-DE", "EUR", ","],
    ["fr-FR", "EUR", ","],
    ["de-CH", "CHF", "."],
    ["en-IN", "INR", "."],
    ["pt-BR", "BRL", ","],
    ["sv-SE", "SEK", ","],
    ["nl-NL", "EUR", ","],
    ["pl-PL", "PLN", ","],
    ["he-IL", "ILS", "."],
    ["da-DK", "DKK", ","],
  );

  test("an amount in any locale parses to its value, and its format writes text that parses back", () => {
    fc.assert(
      fc.property(
        amounts,
        currencyLocales,
        fc.constantFrom("standard", "accounting"),
        (amount, [locale, currency, separator], currencySign) => {
          const text = new Intl.NumberFormat(locale, {
            style: "currency",
            currency,
            currencySign,
          }).format(amount);
          const { value, numberFormat } = readCell(text);
          expect(value).toBe(amount);
          expect(parseNumberWith(formatNumber(value, numberFormat), separator)?.value).toBe(amount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test("a cached shape gives the same value as the grammar", () => {
    const shapes = fc.constantFrom(
      "#",
      "##.###",
      "#,###",
      "-$#,###.##",
      "#.###,## €",
      "(###)",
      ".##%",
      "#.#M",
      "# m#",
      "#:##",
      "-##:##:##",
      "#:##:##.###",
      "##:##,#",
      "#:## /km",
      "#e#",
      "################",
    );
    fc.assert(
      fc.property(
        shapes,
        fc.infiniteStream(fc.nat(9)),
        fc.constantFrom(".", ","),
        (shape, digits, separator) => {
          const text = shape.replace(/#/g, () => digits.next().value);
          expect(parseNumberWith(text, separator)?.value).toBe(
            applyNumberGrammar(text, separator)?.value,
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 3000 },
    );
  });

  test("no text parses to a non-finite number or to negative zero", () => {
    const unit = fc.constantFrom(..."0019,.:-+()%$eEK '");
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const value = parseNumberWith(text, ".")?.value ?? 0;
        expect(Number.isFinite(value) && !Object.is(value, -0)).toBe(true);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 3000 },
    );
  });

  test("every double is written within the precision of its format", () => {
    fc.assert(
      fc.property(
        fc.oneof(amounts, fc.double({ min: -1e300, max: 1e300, noNaN: true })),
        fc.constantFrom(null, "compact"),
        (value, pattern) => {
          const text = formatNumber(value, { pattern, prefix: "$" });
          expect(text).not.toMatch(/^-\$0$/);
          expect(Math.abs(parseNumberWith(text, ".")!.value - value)).toBeLessThanOrEqual(
            Math.abs(value) * (pattern ? 0.05 : 0.005),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
