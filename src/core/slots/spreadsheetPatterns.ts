/**
 * Applies spreadsheet patterns. numfmt defines the result, but evaluating it takes 3 MB of the
 * widget extension's memory, so the patterns that Inlay infers or offers have a fast path.
 * It rounds a duration's tie up, where numfmt's result depends on the binary rounding error.
 */
import { loadNumfmt } from "../libraries/lazyLibraries";
import { DAY_SECONDS, roundDecimal } from "./arithmetic";

/** Like a spreadsheet, a pattern writes zeros after the fifteenth digit. */
export const MAX_PATTERN_MAGNITUDE = 1e15;
const MAX_FAST_DURATION_DAYS = 1e6;
/** The spreadsheet day number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const MAX_FAST_CLOCK_TIME = Date.UTC(10_000, 0);

/** Captures the currency sign, the grouping, the required and optional decimals, and the suffix. */
const FIXED_POINT_PATTERN = /^([$€£]?)(#,##)?0(?:\.(?=[0#])(0{0,20})(#{0,20}))?( ?%|"[^"]*")?$/;
/** Captures the decimals of the seconds. */
const DURATION_PATTERN =
  /^(?:(?:\[h\]:mm|\[m\]):ss(?:\.(0{1,3}))?|\[h\](?::mm|"h" m"m"(?: s"s")?))$/;
const COMMON_DATE_PATTERN = /^(?:(?:yyyy|m{3,4}|d{1,4}|hh?:mm|h:mm AM\/PM)(?:,? |$))+$/;
const WEEKDAY_NAMES = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " ",
  );

/** Inserts commas into the integer part of `digits`, which can have a minus sign. */
export function groupDigits(digits: string, leadingGroupLength = 3): string {
  const startIndex = digits[0] === "-" ? 1 : 0;
  const pointIndex = digits.indexOf(".");
  let text = digits;
  for (
    let index = (pointIndex < 0 ? text.length : pointIndex) - 3;
    index > startIndex;
    index -= leadingGroupLength
  ) {
    text = `${text.slice(0, index)},${text.slice(index)}`;
  }
  return text;
}

function formatFixedPoint(
  pattern: string,
  value: number,
  leadingGroupLength: number,
): string | null {
  const match = FIXED_POINT_PATTERN.exec(pattern);
  if (!match) return null;
  const [, prefix, grouping, requiredDecimals = "", optionalDecimals = "", suffix = ""] = match;
  const maxDecimalCount = requiredDecimals.length + optionalDecimals.length;
  const rounded = roundDecimal(suffix.endsWith("%") ? value * 100 : value, maxDecimalCount);
  const roundedText = String(rounded);
  if (roundedText.includes("e") || rounded >= MAX_PATTERN_MAGNITUDE) return null;
  const [integer, fraction = ""] = roundedText.split(".");
  const decimals = fraction.padEnd(requiredDecimals.length, "0");
  const digits = maxDecimalCount > 0 ? `${integer}.${decimals}` : integer;
  return (
    prefix +
    (grouping ? groupDigits(digits, leadingGroupLength) : digits) +
    suffix.replaceAll('"', "")
  );
}

function formatDuration(pattern: string, days: number): string | null {
  const match = DURATION_PATTERN.exec(pattern);
  if (!match || days >= MAX_FAST_DURATION_DAYS) return null;
  const decimalCount = match[1]?.length ?? 0;
  // `days` is inexact, so a tie such as 0.55 seconds appears only after rounding to microseconds.
  const seconds = roundDecimal(roundDecimal(days * DAY_SECONDS, 6), decimalCount);
  return pattern.replace(/"."|\[.\]|mm?|ss?|0+/g, (token) => {
    if (token[0] === '"') return token[1];
    if (token[0] === "0") return seconds.toFixed(decimalCount).slice(-decimalCount);
    if (token[0] === "[") return String(Math.floor(seconds / (token === "[h]" ? 3600 : 60)));
    const field = Math.floor(token[0] === "m" ? seconds / 60 : seconds) % 60;
    return String(field).padStart(token.length, "0");
  });
}

/** `value` must be finite. A `leadingGroupLength` of 2 groups as in `12,34,567`. */
export function applyPattern(pattern: string, value: number, leadingGroupLength = 3): string {
  const text =
    value >= 0 &&
    (formatFixedPoint(pattern, value, leadingGroupLength) ?? formatDuration(pattern, value));
  return (
    text ||
    loadNumfmt().format(pattern, value, { throws: false, grouping: [3, leadingGroupLength] })
  );
}

function formatCommonDate(pattern: string, clockTime: number): string {
  const date = new Date(clockTime);
  const monthName = MONTH_NAMES[date.getUTCMonth()];
  const weekdayName = WEEKDAY_NAMES[date.getUTCDay()];
  const dayText = String(date.getUTCDate());
  const hour = date.getUTCHours();
  const hourText = String(pattern.includes("AM/PM") ? hour % 12 || 12 : hour);
  const textsByToken: Record<string, string> = {
    yyyy: String(date.getUTCFullYear()),
    mmmm: monthName,
    mmm: monthName.slice(0, 3),
    dddd: weekdayName,
    ddd: weekdayName.slice(0, 3),
    dd: dayText.padStart(2, "0"),
    d: dayText,
    hh: hourText.padStart(2, "0"),
    h: hourText,
    mm: String(date.getUTCMinutes()).padStart(2, "0"),
    "AM/PM": hour < 12 ? "AM" : "PM",
  };
  return pattern.replace(/[\w/]+/g, (token) => textsByToken[token]);
}

/** Writes the UTC fields of `clockTime`, which must be a whole second in epoch milliseconds. */
export function applyDatePattern(pattern: string, clockTime: number): string {
  const isInRange = clockTime >= 0 && clockTime < MAX_FAST_CLOCK_TIME;
  if (isInRange && COMMON_DATE_PATTERN.test(pattern)) return formatCommonDate(pattern, clockTime);
  const serial = clockTime / (DAY_SECONDS * 1000) + UNIX_EPOCH_SERIAL;
  return loadNumfmt().format(pattern, serial, { throws: false, leap1900: false });
}

export function isValidPattern(pattern: string): boolean {
  const hasFastPath = [FIXED_POINT_PATTERN, DURATION_PATTERN, COMMON_DATE_PATTERN].some(
    (fastPattern) => fastPattern.test(pattern),
  );
  return hasFastPath || loadNumfmt().isValidFormat(pattern);
}

/** True when `pattern`, which must be valid, writes a calendar date or a time of day. */
export function isDatePattern(pattern: string): boolean {
  if (FIXED_POINT_PATTERN.test(pattern) || /\[[hms]+\]/i.test(pattern)) return false;
  return COMMON_DATE_PATTERN.test(pattern) || loadNumfmt().isDateFormat(pattern);
}
