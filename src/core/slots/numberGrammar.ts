/** The ways in which sheets write numbers: separators, exponents, durations and accounting zeros. */
import type { DecimalSeparator } from "../schema/connection";
import { DAY_SECONDS } from "./arithmetic";
import { type Affixes, parseAffixes } from "./numberAffixes";

export type ParsedNumber = {
  /** A percentage is a ratio, and a duration is in days, as in a spreadsheet. */
  value: number;
  notation: "decimal" | "scientific" | DurationNotation;
  affixes: Affixes;
  /** The positions of digits and separators; the digits can be those of another cell. */
  digits: string;
  decimalCount: number;
  /** Each is empty when the text has none. */
  decimalSeparator: string;
  groupSeparator: string;
};

/** `h:mm` is the reading of any two fields that nothing marks as minutes and seconds. */
export type DurationNotation = "h:mm:ss" | "h:mm" | "m:ss" | "h m s" | "h m";

const NUMBER_PATTERN = /^(\D*)(\d(?:[\d.,:'’\s]*\d)?)([eE][+-]?\d{1,3})?(.*)$/;
const UNGROUPED_PATTERN = /^(\d+)(?:([.,])(\d+))?$/;
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([.,'’ \u00a0\u2009\u202f])(?:(?:\d{3}\2)*|(?<=,)(?:\d\d,)+)\d{3})(?:(?!\2)([.,])(\d+))?$/;
const CLOCK_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?(?:([.,])(\d+))?$/;
const LETTERED_DURATION_PATTERN =
  /^(?:(\d+) ?h(?:rs?|ours?)? ?)?(?:(\d+) ?m(?:in(?:ute)?s?)? ?)?(?:(\d+) ?s(?:ec(?:ond)?s?)?)?$/i;
const ACCOUNTING_ZERO_PATTERN = /^([^-–]*)[-–]([^-–]*)$/;

export function isDuration({ notation }: ParsedNumber): boolean {
  return notation !== "decimal" && notation !== "scientific";
}

function createParsedNumber(
  magnitude: number,
  notation: ParsedNumber["notation"],
  affixes: Affixes,
  digits: string,
  decimalSeparator = "",
  fraction = "",
  groupSeparator = "",
): ParsedNumber | null {
  if (!Number.isFinite(magnitude)) return null;
  const value = magnitude && magnitude * affixes.sign;
  const decimalCount = fraction.length;
  return { value, notation, affixes, digits, decimalCount, decimalSeparator, groupSeparator };
}

function convertToDays(hours = "0", minutes = "0", seconds = "0"): number {
  return (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) / DAY_SECONDS;
}

function parseClockDuration(digits: string, affixes: Affixes): ParsedNumber | null {
  const match = CLOCK_PATTERN.exec(digits);
  if (!match || affixes.exponent !== 0 || !/^(?:h|min|std)?(?:$|\/)/.test(affixes.unit))
    return null;
  const [, first, second, third, separator, fraction = ""] = match;
  const isMinutes = !third && (fraction !== "" || /^(?:min|\/(?:km|mi|100))/.test(affixes.unit));
  const days = isMinutes
    ? convertToDays("0", first, `${second}.${fraction}`)
    : convertToDays(first, second, `${third ?? 0}.${fraction}`);
  const notation = third ? "h:mm:ss" : isMinutes ? "m:ss" : "h:mm";
  return createParsedNumber(days, notation, affixes, digits, separator, fraction);
}

/** Parses `1h 30m`. A single field, such as `45m`, is a number with a unit instead. */
function parseLetteredDuration(text: string): ParsedNumber | null {
  const match = LETTERED_DURATION_PATTERN.exec(text);
  const affixes = parseAffixes("", "");
  if (!match || !affixes) return null;
  const days = convertToDays(match[1], match[2], match[3]);
  return createParsedNumber(days, match[3] ? "h m s" : "h m", affixes, text);
}

/** The accounting format writes zero as `$ -`. */
function parseAccountingZero(text: string): ParsedNumber | null {
  const match = ACCOUNTING_ZERO_PATTERN.exec(text);
  const affixes = match && parseAffixes(match[1], match[2]);
  return affixes?.isCurrency ? createParsedNumber(0, "decimal", affixes, "") : null;
}

function parseDecimal(
  digits: string,
  exponentText: string | undefined,
  affixes: Affixes,
  decimalSeparator: DecimalSeparator,
): ParsedNumber | null {
  // `1,250` has two readings; `0,250`, `1250,500` and `1,25` have one.
  const isAmbiguous = !exponentText && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  const isGrouped = isAmbiguous && !digits.includes(decimalSeparator);
  let [, integer, separator, fraction] = (isGrouped ? null : UNGROUPED_PATTERN.exec(digits)) ?? [];
  let groupSeparator: string | undefined;
  if (integer === undefined) {
    const groupedMatch = GROUPED_PATTERN.exec(digits);
    if (!groupedMatch) return null;
    groupSeparator = groupedMatch[2];
    integer = groupedMatch[1].replaceAll(groupSeparator, "");
    separator = groupedMatch[3];
    fraction = groupedMatch[4];
  }
  // Scaling the text instead of the double keeps `7%` at exactly 0.07.
  const exponent = affixes.exponent + (exponentText ? Number(exponentText.slice(1)) : 0);
  const mantissa = fraction ? `${integer}.${fraction}` : integer;
  const value = Number(exponent === 0 ? mantissa : `${mantissa}e${exponent}`);
  const notation = exponentText ? "scientific" : "decimal";
  return createParsedNumber(value, notation, affixes, digits, separator, fraction, groupSeparator);
}

/** Returns `null` when `text`, which is trimmed and short, is not a number. */
export function applyNumberGrammar(
  text: string,
  decimalSeparator: DecimalSeparator,
): ParsedNumber | null {
  const match = NUMBER_PATTERN.exec(text);
  if (!match) return parseAccountingZero(text);
  let leadingText = match[1];
  let digits = match[2];
  // The point of `$.50` belongs to the digits, unlike that of `Rs.50`.
  if (leadingText !== "" && /(?:^|[^a-z])[.,]$/i.test(leadingText)) {
    digits = `0${leadingText.slice(-1)}${digits}`;
    leadingText = leadingText.slice(0, -1);
  }
  const affixes = parseAffixes(leadingText, match[4]);
  if (!affixes) return parseLetteredDuration(text);
  if (digits.includes(":")) return match[3] ? null : parseClockDuration(digits, affixes);
  return parseDecimal(digits, match[3], affixes, decimalSeparator);
}
