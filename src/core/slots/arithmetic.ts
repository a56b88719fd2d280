/** Arithmetic without visible binary rounding errors. */

const DOUBLE_DIGIT_COUNT = 15;
/** The character code of the digit 0. */
export const ZERO_CODE = 48;
export const DAY_SECONDS = 86_400;
/** The powers of ten that a double represents exactly. */
export const POWERS_OF_TEN = Array.from({ length: 23 }, (_, exponent) => Number(`1e${exponent}`));

/** Rounds as a spreadsheet does: to 15 significant digits, then half away from zero. */
export function roundDecimal(value: number, decimalCount: number): number {
  if (!Number.isFinite(value)) return value;
  // Away from a tie the fifteenth digit is irrelevant, and arithmetic is faster than text.
  const scale = POWERS_OF_TEN[decimalCount];
  const scaled = Math.abs(value) * scale;
  if (scaled < 1e13 && Math.abs(scaled - Math.round(scaled)) < 0.49) {
    return (Math.sign(value) * Math.round(scaled)) / scale;
  }
  const [mantissa, exponentText] = Math.abs(value)
    .toExponential(DOUBLE_DIGIT_COUNT - 1)
    .split("e");
  const exponent = Number(exponentText);
  const shift = Math.min(exponent + decimalCount, DOUBLE_DIGIT_COUNT - 1);
  const digits = Math.round(Number(`${mantissa}e${shift}`));
  return Math.sign(value) * Number(`${digits}e${exponent - shift}`);
}

/** Removes the binary rounding error from a result computed from terms as large as `magnitude`. */
export function removeFloatError(value: number, magnitude = Math.abs(value)): number {
  if (Number.isInteger(value) || !Number.isFinite(magnitude)) return value + 0;
  return roundDecimal(value, DOUBLE_DIGIT_COUNT - 1 - Math.floor(Math.log10(magnitude))) + 0;
}

/** Ignores the fifteenth digit, because an operand can be a sum that was rounded there. */
export function subtractNumbers(minuend: number, subtrahend: number): number {
  const magnitude = Math.max(Math.abs(minuend), Math.abs(subtrahend));
  return removeFloatError(minuend - subtrahend, 10 * magnitude);
}

/** Returns `value / target`, unclamped; `null` without a value or a nonzero target. */
export function getShare(value: number | null, target: number | null): number | null {
  if (value === null || !target) return null;
  return subtractNumbers(value, target) === 0 ? 1 : value / target;
}

/** Returns the filled part of a ring or a bar: the share, clamped to 0..1. */
export function getFillRatio(value: number | null, target: number | null): number | null {
  const share = getShare(value, target);
  return share === null ? null : Math.min(Math.max(share, 0), 1);
}

/** Skips `NaN`. Compensated summation (2Sum) keeps the error from growing with the row count. */
export function computeStatistics(
  values: ArrayLike<number>,
): Record<"sum" | "min" | "max", number> {
  let [sum, compensation, min, max] = [0, 0, Infinity, -Infinity];
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (Number.isNaN(value)) continue;
    const nextSum = sum + value;
    const roundedValue = nextSum - sum;
    compensation += sum - (nextSum - roundedValue) + (value - roundedValue);
    sum = nextSum;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  const magnitude = Math.max(Math.abs(sum), -min, max);
  return { sum: removeFloatError(sum + compensation, magnitude), min, max };
}
