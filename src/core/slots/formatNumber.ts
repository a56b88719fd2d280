/** Writes numbers as text: in the default format, compactly, or with a spreadsheet pattern. */
import { roundDecimal } from "./arithmetic";
import type { NumberFormat } from "./resolvedSlot";
import {
  applyPattern,
  groupDigits,
  isValidPattern,
  MAX_PATTERN_MAGNITUDE,
} from "./spreadsheetPatterns";

export const MISSING_VALUE_TEXT = "—";
export const MISSING_TARGET_TEXT = "–";
export const COMPACT_PATTERN = "compact";
export const DEFAULT_NUMBER_FORMAT: NumberFormat = { pattern: null };

const MAX_PATTERN_LENGTH = 100;
const COMPACT_SUFFIXES = ["", "K", "M", "B", "T"];
const MIN_POSITIONAL_MAGNITUDE = 1e-12;

function formatScientific(magnitude: number): string {
  return magnitude.toExponential(2).replace(/\.?0*e/, "E");
}

function formatDefault(magnitude: number): string {
  if (magnitude > Number.MAX_SAFE_INTEGER) return formatScientific(magnitude);
  if (Number.isInteger(magnitude)) return groupDigits(String(magnitude));
  if (magnitude >= 1) return groupDigits(String(roundDecimal(magnitude, 2)));
  if (magnitude < MIN_POSITIONAL_MAGNITUDE) return formatScientific(magnitude);
  return magnitude.toFixed(2 - Math.floor(Math.log10(magnitude))).replace(/\.?0+$/, "");
}

function formatCompact(magnitude: number): string {
  if (magnitude < 10) return formatDefault(magnitude);
  for (const [exponent, suffix] of COMPACT_SUFFIXES.entries()) {
    const scaled = magnitude / 1000 ** exponent;
    if (scaled < 999.5) return `${roundDecimal(scaled, scaled < 100 ? 1 : 0)}${suffix}`;
  }
  return formatScientific(magnitude);
}

/** Returns `pattern` without quoted and escaped literals, leaving the characters that have a role. */
function getPatternSymbols({ pattern }: NumberFormat): string {
  return pattern?.replace(/"[^"]*"|\\./g, "") ?? "";
}

export function isPercentFormat(numberFormat: NumberFormat): boolean {
  return getPatternSymbols(numberFormat).includes("%");
}

export function isDurationFormat(numberFormat: NumberFormat): boolean {
  return /\[(?:h+|m+|s+)\]|[hm]:[ms]/i.test(getPatternSymbols(numberFormat));
}

/** Lets a whole-number pattern write `value`: the format of `$5` must not write 7.5 as `$8`. */
export function allowDecimals(value: number, numberFormat: NumberFormat): NumberFormat {
  const { pattern, unit } = numberFormat;
  // Only a currency or a percentage is inferred as a whole-number pattern.
  const decimals = unit && unit !== "%" && !Number.isInteger(value) ? "00" : "##";
  return {
    ...numberFormat,
    pattern: pattern && pattern.replace(/^((?:#,##)?0)( ?%)?$/, `$1.${decimals}$2`),
  };
}

export function isValidFormat(format: string): boolean {
  return (
    format === COMPACT_PATTERN || (format.length <= MAX_PATTERN_LENGTH && isValidPattern(format))
  );
}

/** Replaces the longest run of digits in `text`, which has a decimal point and thousands commas. */
function replaceDigits(text: string, formatDigits: (magnitude: number) => string): string {
  const runs: string[] = text.match(/\d[\d,]*(?:\.\d+)?(?:E[+-]\d+)?/g) ?? [];
  const digits = runs.reduce((longest, run) => (run.length > longest.length ? run : longest), "");
  if (digits === "") return text;
  return text.replace(digits, formatDigits(Number(digits.replaceAll(",", ""))));
}

function formatWithPattern(value: number, { pattern, hasIndianGrouping }: NumberFormat): string {
  if (pattern === null) return formatDefault(value);
  if (pattern === COMPACT_PATTERN) return formatCompact(value);
  let text = applyPattern(pattern, value, hasIndianGrouping ? 2 : 3).trim();
  // Optional decimals leave a bare point after a whole number.
  if (pattern.includes(".#")) text = text.replace(/(\d)\.(?!\d)/, "$1");
  return Math.abs(value) < MAX_PATTERN_MAGNITUDE ? text : replaceDigits(text, formatScientific);
}

/** A pattern's literal text can have digits of its own, as in `0" m2"`. */
function isZeroText(text: string, numberFormat: NumberFormat): boolean {
  const zeroText = formatWithPattern(0, numberFormat);
  return text.includes("0") && text.replace(/[^1-9]/g, "") === zeroText.replace(/[^1-9]/g, "");
}

function composeText(value: number, numberFormat: NumberFormat, isCompact: boolean): string {
  if (!Number.isFinite(value)) return MISSING_VALUE_TEXT;
  const { prefix = "", suffix = "", decimalSeparator = ".", groupSeparator = "," } = numberFormat;
  // numfmt miscalculates negative durations, so it gets the sign only to select a section.
  const hasSignSection = value < 0 && getPatternSymbols(numberFormat).includes(";");
  let digits = formatWithPattern(hasSignSection ? value : Math.abs(value), numberFormat);
  if (value < 0 && isZeroText(digits, numberFormat)) return composeText(0, numberFormat, isCompact);
  if (isCompact) digits = replaceDigits(digits, formatCompact);
  if (decimalSeparator !== "." || groupSeparator !== ",") {
    digits = digits.replace(/[.,]/g, (mark) => (mark === "." ? decimalSeparator : groupSeparator));
  }
  const needsSpace = /^[a-z]/i.test(suffix) && /\D$/.test(digits);
  const text = prefix + digits + (needsSpace ? " " : "") + suffix;
  if (value >= 0 || hasSignSection) return text;
  return numberFormat.hasParentheses ? `(${text})` : `-${text}`;
}

export function formatNumber(value: number, numberFormat: NumberFormat): string {
  return composeText(value, numberFormat, false);
}

/** Abbreviates the digits and keeps the currency or unit: `$1,234,567.00` becomes `$1.2M`. */
export function formatCompactNumber(value: number, numberFormat: NumberFormat): string {
  const text = formatNumber(value, numberFormat);
  const isShort = text.replace(/\D/g, "").length <= 3 || isDurationFormat(numberFormat);
  return isShort ? text : composeText(value, numberFormat, true);
}

/** Writes a `ratio` of 1.3 as `130%`. */
export function formatPercent(ratio: number, maxDecimalCount = 0): string {
  const decimals = maxDecimalCount > 0 ? `.${"#".repeat(maxDecimalCount)}` : "";
  return formatNumber(ratio, { pattern: `#,##0${decimals}%` });
}
