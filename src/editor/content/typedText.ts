/** Converts between a field's text, in the device's region, and the value that a slot stores. */
import type { DateOrder, DecimalSeparator } from "../../core/schema/connection";
import type { SlotKind } from "../../core/schema/slot";
import { formatDate } from "../../core/slots/dates";
import { formatNumber, isDurationFormat, isPercentFormat } from "../../core/slots/formatNumber";
import { parseDate } from "../../core/slots/parseDate";
import type { NumberFormat } from "../../core/slots/resolvedSlot";
import { formatTypedNumber, parseTypedDate, parseTypedNumber } from "../../core/slots/typedInput";

export type Region = { decimalSeparator: DecimalSeparator; dateOrder: DateOrder };

export type TextCodec<Value> = {
  formatValue: (value: Value) => string;
  /** `value` is stored even when there is an `error`, so that the widget never shows an older one. */
  parseText: (text: string) => { value: Value; error?: string };
};

const SIGNIFICANT_DIGIT_COUNT = 15;

function mapLines(text: string, convertLine: (line: string) => string): string {
  return text.split("\n").map(convertLine).join("\n");
}

/** Text that is not of the slot's kind is stored as it is, and the resolved slot reports it. */
export function createTypedValueCodec(
  kind: SlotKind,
  { decimalSeparator, dateOrder }: Region,
): TextCodec<string | null> {
  function formatText(text: string): string {
    if (kind === "text" || kind === "list") return text;
    if (kind !== "date") return mapLines(text, (line) => formatTypedNumber(line, decimalSeparator));
    const time = parseDate(text, () => null);
    return typeof time === "number"
      ? formatDate(time, dateOrder === "day-first" ? "d mmm yyyy" : undefined)
      : text;
  }

  function normalizeText(text: string): string {
    if (kind === "text" || kind === "list") return text;
    if (kind === "date") return parseTypedDate(text.trim(), dateOrder) ?? text;
    return mapLines(text, (line) => parseTypedNumber(line, decimalSeparator)?.typedValue ?? line);
  }

  return {
    formatValue: (value) => formatText(value ?? ""),
    parseText: (text) => ({ value: text === "" ? null : normalizeText(text) }),
  };
}

/** The field is in the unit that `numberFormat` shows: percent for a percentage, a clock time for a duration. */
export function createNumberCodec(
  numberFormat: NumberFormat,
  { decimalSeparator }: Region,
): TextCodec<number | null> {
  const isPercent = isPercentFormat(numberFormat);
  const isDuration = isDurationFormat(numberFormat);
  const roundValue = (value: number): number => Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return {
    formatValue(value) {
      if (value === null) return "";
      if (isDuration) return formatNumber(value, { pattern: "[h]:mm:ss" });
      return formatTypedNumber(
        isPercent ? `${roundValue(value * 100)}%` : String(value),
        decimalSeparator,
      );
    },
    parseText(text) {
      if (text.trim() === "") return { value: null };
      const number = parseTypedNumber(text, decimalSeparator);
      if (isDuration && (!number || !/:.+:/.test(text))) {
        return { value: null, error: "Enter hours, minutes and seconds, such as 10:30:00." };
      }
      if (!number) return { value: null, error: "Enter a number." };
      return {
        value: isPercent && !text.includes("%") ? roundValue(number.value / 100) : number.value,
      };
    },
  };
}

/** The iOS keyboard substitutes curly quotes, which are literal characters in a format pattern. */
export const PATTERN_CODEC: TextCodec<string | null> = {
  formatValue: (pattern) => pattern ?? "",
  parseText: (text) => ({ value: text.trim() === "" ? null : text.replace(/[“”„]/g, '"') }),
};
