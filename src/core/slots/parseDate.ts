/** Parses dates to milliseconds on a `TimeScale`, at the speed that a column needs. */
import type { DateOrder } from "../schema/connection";
import { ZERO_CODE } from "./arithmetic";
import { applyDateGrammar, type DateTime, isDayFirst, MAX_DATE_LENGTH } from "./dateGrammar";
import { convertToClockTime } from "./dates";

/** 1973-03-03: a smaller number is more probably a count or a spreadsheet serial than a time. */
const MIN_EPOCH_SECONDS = 1e8;
const MIN_EPOCH_MS = MIN_EPOCH_SECONDS * 1000;
const MAX_EPOCH_MS = 1e13;
/** The spellings of a log's timestamps, which `scanDigitDate` reads without allocating. */
const DIGIT_DATE_PATTERN =
  /^(?:[1-9]\d{3}(?:[/.-]\d\d?){2}|\d\d?([/.-])\d\d?\1\d{4})(?:[T ](?:[01]?\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?Z?)?$/;
const TWO_ORDERS_PATTERN = /(?:^|\s)\d\d?[/-]\d/;
const EPOCH_PATTERN = /^\d{9,13}(?:\.\d{1,9})?$/;

/**
 * `clock` is the scale of `convertToClockTime`. On it, a date without an offset needs no time zone
 * data, which JavaScriptCore loads on first use.
 */
export type TimeScale = "epoch" | "clock";

function isCalendarDate({ year, monthIndex, day }: DateTime): boolean {
  const isInMonth = Date.UTC(year, monthIndex, day) < Date.UTC(year, monthIndex + 1, 1);
  return year >= 1000 && monthIndex >= 0 && monthIndex < 12 && day > 0 && isInMonth;
}

const digitFields = new Uint32Array(7);
const digitDate: DateTime = { year: 0, monthIndex: 0, day: 0, secondOfDay: 0, offsetMs: null };

/** Equals `applyDateGrammar` for a match of `DIGIT_DATE_PATTERN`. All calls share one result. */
function scanDigitDate(text: string, dateOrder: DateOrder): DateTime {
  const fields = digitFields.fill(0);
  let separator = "";
  for (let index = 0, fieldIndex = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (digit >= 0 && digit <= 9) fields[fieldIndex] = fields[fieldIndex] * 10 + digit;
    else if (fieldIndex++ === 0) separator = text[index];
  }
  const isYearFirst = fields[0] > 99;
  const dayIndex = isYearFirst ? 2 : isDayFirst(separator, fields[1], dateOrder) ? 0 : 1;
  digitDate.year = fields[isYearFirst ? 0 : 2];
  digitDate.monthIndex = fields[dayIndex === 1 ? 0 : 1] - 1;
  digitDate.day = fields[dayIndex];
  digitDate.secondOfDay = (fields[3] * 60 + fields[4]) * 60 + fields[5];
  digitDate.offsetMs = text[text.length - 1] === "Z" ? 0 : null;
  return digitDate;
}

/** Returns `null` when `text` is not a date in `dateOrder`. The next call can change the result. */
function parseInOrder(text: string, dateOrder: DateOrder): DateTime | null {
  const dateTime = DIGIT_DATE_PATTERN.test(text)
    ? scanDigitDate(text, dateOrder)
    : applyDateGrammar(text, dateOrder);
  return dateTime && isCalendarDate(dateTime) ? dateTime : null;
}

function getTime(dateTime: DateTime | null, scale: TimeScale): number | null {
  if (!dateTime) return null;
  const { year, monthIndex, day, secondOfDay, offsetMs } = dateTime;
  const clockTime = Date.UTC(year, monthIndex, day, 0, 0, secondOfDay);
  if (offsetMs !== null) return convertEpochTime(clockTime - offsetMs, scale);
  return scale === "clock"
    ? clockTime
    : new Date(year, monthIndex, day, 0, 0, secondOfDay).getTime();
}

function convertEpochTime(time: number, scale: TimeScale): number {
  return scale === "clock" ? convertToClockTime(time) : time;
}

/** Unlike `parseDate`, this does not make JavaScriptCore load its time zone data. */
export function isDateText(text: string): boolean {
  return (parseInOrder(text, "day-first") ?? parseInOrder(text, "month-first")) !== null;
}

/**
 * Returns milliseconds, or `null` when `text` is not a date. `getDateOrder` is called only
 * when both orders give different valid dates; if it returns `null`, the result is `ambiguous`.
 */
export function parseDate(
  text: string,
  getDateOrder: () => DateOrder | null,
  scale: TimeScale = "epoch",
): number | "ambiguous" | null {
  const dayFirstTime = getTime(parseInOrder(text, "day-first"), scale);
  if (!TWO_ORDERS_PATTERN.test(text)) return dayFirstTime;
  const monthFirstTime = getTime(parseInOrder(text, "month-first"), scale);
  if (dayFirstTime === null || monthFirstTime === null || dayFirstTime === monthFirstTime) {
    return dayFirstTime ?? monthFirstTime;
  }
  const dateOrder = getDateOrder();
  if (!dateOrder) return "ambiguous";
  return dateOrder === "day-first" ? dayFirstTime : monthFirstTime;
}

/** Reads `text` as seconds or milliseconds since the Unix epoch. */
export function parseEpochTime(text: string, scale: TimeScale = "epoch"): number | null {
  if (!EPOCH_PATTERN.test(text)) return null;
  const value = Number(text);
  const time = value < MIN_EPOCH_MS ? value * 1000 : value;
  return time >= MIN_EPOCH_MS && time < MAX_EPOCH_MS
    ? convertEpochTime(Math.floor(time), scale)
    : null;
}

/** Returns the order that `text` proves: `25/04/2027` and `03.04.2027` are day first. */
export function findDateOrderEvidence(text: string): DateOrder | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const match = /^\D{0,12}(\d\d?)([/.-])(\d\d?)\2(\d{4}|\d\d)(?![\d/.-])/.exec(text);
  // With dots and a short year, it can be a version number.
  if (!match || (match[2] === "." && match[4].length === 2)) return null;
  const [first, second] = [Number(match[1]), Number(match[3])];
  const [smaller, larger] = first < second ? [first, second] : [second, first];
  if (smaller < 1 || smaller > 12 || larger > 31) return null;
  if (second > 12) return "month-first";
  return first > 12 || match[2] === "." ? "day-first" : null;
}
