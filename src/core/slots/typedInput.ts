/** Converts between what the user types in the device's region and what a slot stores. */
import type { DateOrder, DecimalSeparator } from "../schema/connection";
import { formatIsoDate } from "./dates";
import { parseDate } from "./parseDate";
import { parseNumberWith } from "./parseNumber";

/** Rewrites the digits of `text` without grouping and with the decimal separator `output`. */
function convertSeparators(
  text: string,
  input: DecimalSeparator,
  output: DecimalSeparator,
): { typedValue: string; value: number } | null {
  const number = parseNumberWith(text, input);
  if (!number) return null;
  const typedValue = text
    .trim()
    .replace(/(?<![a-z])\D(?=\d)/gi, (mark, offset: number, whole: string) => {
      if (mark === number.decimalSeparator) return output;
      return mark === number.groupSeparator && /\d/.test(whole[offset - 1]) ? "" : mark;
    });
  return { typedValue, value: number.value };
}

/** `typedValue` has a decimal point and keeps a currency, percent sign or unit. */
export function parseTypedNumber(
  text: string,
  decimalSeparator: DecimalSeparator,
): { typedValue: string; value: number } | null {
  return convertSeparators(text, decimalSeparator, ".");
}

/** The inverse of `parseTypedNumber`; text that is not a number is returned as it is. */
export function formatTypedNumber(typedValue: string, decimalSeparator: DecimalSeparator): string {
  return convertSeparators(typedValue, ".", decimalSeparator)?.typedValue ?? typedValue;
}

/** Returns `YYYY-MM-DD`, or `null` when `text` is not a date. */
export function parseTypedDate(text: string, dateOrder: DateOrder): string | null {
  const time = parseDate(text, () => dateOrder);
  return typeof time === "number" ? formatIsoDate(time) : null;
}
