import { runInThisContext } from "node:vm";

import { format } from "date-fns/format";
import fc from "fast-check";

import { getDaysUntil } from "../../src/core/slots/dates";
import { isDateText, parseDate } from "../../src/core/slots/parseDate";
import { parseTypedDate } from "../../src/core/slots/typedInput";
import { createColumn, createJson, createSheet, PROPERTY_OPTIONS, readSlot } from "./readSlots";

/** Jest gives each test file a copy of `process.env`, whose `TZ` has no effect on `Date`. */
const environment = runInThisContext("process.env");
const initialTimeZone = environment.TZ;

beforeEach(() => {
  environment.TZ = "America/New_York";
});

afterAll(() => {
  if (initialTimeZone === undefined) delete environment.TZ;
  else environment.TZ = initialTimeZone;
});

const readDate = (text: string, fields = {}) =>
  readSlot(createColumn([text], fields), "A2", { kind: "date" });

describe("spellings", () => {
  test.each([
    "2027-04-25",
    "2027/4/25",
    "20270425",
    "2027-04-25T00:00",
    "2027-04-25 23:59:59.999",
    "2027-04-26T03:59:00Z",
    "2027-04-26T09:00:00.123456+05:30",
    "2027-04-24T23:00:00-0700",
    "4/25/2027",
    "4/25/27",
    "25/04/2027",
    "25-04-2027",
    "4/25/2027 11:30:00 PM",
    "4/25/2027, 12:05\u202fAM",
    "25.04.2027 18:22:05",
    "25.4.27",
    "25. 4. 2027",
    "Apr 25, 2027",
    "APRIL 25TH 2027",
    "Sunday, April 25, 2027",
    "April 25, 2027 at 06:15PM",
    "25 April 2027",
    "25-Apr-27",
    "25. April 2027",
    "25 de abril de 2027",
    "25 avr. 2027",
    "Mon, 26 Apr 2027 01:00:00 GMT",
    "Mon Apr 26 2027 01:00:00 GMT+0200 (Central European Summer Time)",
    "1808654400",
    "1808654400000",
  ])("%s is April 25 in New York", (text) => {
    expect(readDate(text)).toMatchObject({
      value: "2027-04-25",
      text: "Apr 25, 2027",
      code: undefined,
    });
  });

  test.each([
    "2027-02-29",
    "31/04/2027",
    "13/13/2027",
    "April 25",
    "April 2027",
    "2027",
    "0",
    "42",
    "46137",
    "soon",
    "2027-04-25T25:00",
    "before 2027-04-25",
  ])("%s is not a date", (text) => {
    expect(readDate(text)).toMatchObject({ value: null, text: "—", code: "not-a-date" });
    expect(isDateText(text)).toBe(false);
  });

  test("null is not today", () => {
    expect(readSlot(createJson({ due: null }), "due", { kind: "date" })).toMatchObject({
      value: null,
      text: "—",
    });
  });

  test("every date round-trips through every spelling", () => {
    const spellings = fc.constantFrom(
      ["yyyy-MM-dd", "day-first"],
      ["yyyy-MM-dd'T'HH:mm:ssxxx", "day-first"],
      ["M/d/yyyy h:mm a", "month-first"],
      ["dd/MM/yyyy", "day-first"],
      ["dd.MM.yyyy HH:mm:ss", "month-first"],
      ["EEE, MMM d, yyyy", "day-first"],
      ["do MMMM yyyy", "month-first"],
    );
    const dates = fc.date({
      min: new Date("1901-01-01"),
      max: new Date("2200-01-01"),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, spellings, (date, [pattern, dateOrder]) => {
        expect(parseTypedDate(format(date, pattern), dateOrder)).toBe(format(date, "yyyy-MM-dd"));
        expect(isDateText(format(date, pattern))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("a date in digits reads as it does through the grammar, which a leading space selects", () => {
    const field = fc
      .oneof(fc.nat(13), fc.nat(32))
      .chain((value) => fc.constantFrom(String(value), String(value).padStart(2, "0")));
    const texts = fc
      .tuple(
        fc.constantFrom("2027", "2028", "1900", "0999"),
        fc.tuple(field, field),
        fc.boolean(),
        fc.constantFrom("/", "-", "."),
        fc.stringMatching(/^([T ][0-2]?\d:[0-6]\d(:[0-5]\d(\.\d{1,3})?)?Z?)?$/),
      )
      .map(
        ([year, fields, isYearFirst, separator, time]) =>
          (isYearFirst ? [year, ...fields] : [...fields, year]).join(separator) + time,
      );
    fc.assert(
      fc.property(texts, fc.constantFrom("day-first", "month-first", null), (text, dateOrder) => {
        expect(parseDate(text, () => dateOrder)).toBe(parseDate(` ${text}`, () => dateOrder));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 3000 },
    );
  });

  test("the last millisecond of a day and a date before 1900 keep their day", () => {
    expect(readDate(String(new Date(2027, 3, 25, 23, 59, 59, 999).getTime())).value).toBe(
      "2027-04-25",
    );
    expect(readDate("July 4, 1776")).toMatchObject({ value: "1776-07-04", text: "Jul 4, 1776" });
  });
});

describe("day and month order", () => {
  test.each([
    ["the column", "Due|03/04/2027|25/04/2027", "2027-04-03"],
    [
      "the column before the sheet",
      "Due,Sent|03/04/2027,25/04/2027|04/25/2027,26/04/2027",
      "2027-03-04",
    ],
    ["the sheet", "Due,Sent|03/04/2027,4/25/2027 18:22:05", "2027-03-04"],
    ["dots", "Due,Sent|03.04.2027,4/25/2027", "2027-04-03"],
    ["equal fields", "Due|03/03/2027", "2027-03-03"],
    ["no evidence", "Due|03/04/2027|2027-04-25", null],
    ["conflicting evidence", "Due|03/04/2027|25/04/2027|04/25/2027", null],
  ])("follows from %s", (_, csv, value) => {
    expect(readSlot(createSheet(csv), "A2", { kind: "date" }).value).toBe(value);
  });

  test("follows from the sibling elements of a JSON value", () => {
    const data = createJson([{ due: "03/04/2027" }, { due: "25/04/2027" }]);
    expect(readSlot(data, "[0].due", { kind: "date" }).value).toBe("2027-04-03");
  });

  test("an ambiguous date offers the choice that settles it", () => {
    expect(readDate("03/04/2027").issue).toMatchObject({
      code: "ambiguous-date",
      remedy: "dateOrder",
    });
    expect(readDate("03/04/2027", { dateOrder: "month-first" }).value).toBe("2027-03-04");
  });
});

test.each([
  ["min", "2027-01-09"],
  ["max", "2027-12-01"],
  ["last", "2027-05-05"],
  ["sum", null],
] as const)("the %s of a date column is %s", (aggregate, value) => {
  const sheet = createColumn(["Dec 1, 2027", "tbd", "2027-01-09", "5 May 2027"]);
  expect(readSlot(sheet, "A", { kind: "date", aggregate }).value).toBe(value);
});

test("a list with a date format writes epoch times as dates", () => {
  const data = createJson({
    prices: [
      [1808654400000, 1],
      [1808740800000, 2],
    ],
  });
  expect(readSlot(data, "prices[*][0]", { kind: "list", format: "mmm d" }).value).toEqual([
    "Apr 25",
    "Apr 26",
  ]);
});

test.each([
  ["America/New_York", "2027-06-09T23:59:59-04:00", "2027-06-10", 1],
  ["America/New_York", "2027-06-10T00:00:00-04:00", "2027-06-10", 0],
  ["America/New_York", "2027-06-12T12:00:00-04:00", "2027-06-10", -2],
  ["America/New_York", "2027-03-14T00:00:00-05:00", "2027-03-15", 1],
  ["America/New_York", "2027-11-07T00:00:00-04:00", "2027-11-08", 1],
  ["Europe/Berlin", "2027-03-01T23:30:00+01:00", "2027-04-01", 31],
  ["America/Santiago", "2027-09-04T23:30:00-04:00", "2027-09-05", 1],
  ["Australia/Lord_Howe", "2027-10-02T12:00:00+10:30", "2027-10-04", 2],
  ["Pacific/Kiritimati", "2027-12-31T10:00:00Z", "2028-03-01", 60],
])("in %s at %s, %s is %d days away", (timeZone, now, date, dayCount) => {
  environment.TZ = timeZone;
  expect(getDaysUntil(readDate(date).value, Date.parse(now))).toBe(dayCount);
});

test.each([
  ["2027-04-25 18:05", "Apr 25, 6:05 PM"],
  ["2027-04-26T03:59:00Z", "Apr 25, 11:59 PM"],
  ["1808711940", "Apr 25, 11:59 PM"],
  // This time does not exist in New York, but it is what the cell says.
  ["2027-03-14 02:30", "Mar 14, 2:30 AM"],
])("the label %s is written as %s", (text, expectedText) => {
  const fields = { kind: "text", format: "mmm d, h:mm AM/PM" };
  expect(readSlot(createColumn([text]), "A2", fields).text).toBe(expectedText);
});
