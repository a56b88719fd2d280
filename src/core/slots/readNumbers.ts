/** Reads the numbers of a selection in one pass, checks that they share a unit and finds their format. */
import { isDuration, type ParsedNumber } from "./numberGrammar";
import { addToProfile, createProfile, type NumberProfile } from "./numberProfile";
import { scanNumber } from "./parseNumber";
import { describeCell, readCellText, type Selection } from "./selection";
import { SlotError } from "./slotIssues";

export type Numbers = {
  /** One per cell that was read; `NaN` for an empty cell or text. */
  values: Float64Array;
  numberCount: number;
  textCount: number;
  firstTextIndex: number;
  profile: NumberProfile;
  /** Names the first two cells whose units conflict. */
  unitConflict: string | null;
};

/** The cell with the largest magnitude among those that write their unit in one way. */
type UnitExample = { number: ParsedNumber; index: number };

/** The midpoint, as a factor, between reading `26:10` as hours and as minutes. */
const MINUTE_READING_FACTOR = Math.sqrt(60);

/** The `h` of `1:30 h` adds nothing, whereas the `/km` of a pace does. */
function getUnit(number: ParsedNumber): string {
  const { unit } = number.affixes;
  return isDuration(number) ? unit.replace(/^\w+/, "") : unit;
}

/** True when `plain`, which has no unit, can be in the unit of `other`, as `6` beside `5.2 km`. */
function canOmitUnit(plain: ParsedNumber, other: ParsedNumber): boolean {
  if (other.affixes.unit === "%") return Math.abs(plain.value) <= 1;
  // Beside distances, `5k` is not five thousand.
  return plain.affixes.exponent === 0 || other.affixes.isCurrency;
}

export function haveSameUnit(first: ParsedNumber, second: ParsedNumber): boolean {
  if (first.value === 0 || second.value === 0) return true;
  if (isDuration(first) !== isDuration(second)) return false;
  const [firstUnit, secondUnit] = [getUnit(first), getUnit(second)];
  if (firstUnit === secondUnit) return true;
  if (firstUnit === "") return canOmitUnit(first, second);
  return secondUnit === "" && canOmitUnit(second, first);
}

function findUnitConflict(
  selection: Selection,
  examples: UnitExample[],
  number: ParsedNumber,
  index: number,
): string | null {
  const { unit, exponent } = number.affixes;
  let exampleIndex = 0;
  for (; exampleIndex < examples.length; exampleIndex++) {
    const { affixes, notation, value } = examples[exampleIndex].number;
    if (affixes.unit !== unit || affixes.exponent !== exponent || notation !== number.notation)
      continue;
    if (Math.abs(number.value) <= Math.abs(value)) return null;
    break;
  }
  for (const example of examples) {
    if (haveSameUnit(example.number, number)) continue;
    return `The units differ: ${describeCell(selection, example.index)}, but ${describeCell(selection, index)}.`;
  }
  examples[exampleIndex] = { number: { ...number }, index };
  return null;
}

/** True when `shortDays`, read from two fields as hours, is nearer to `longDays` as minutes. */
export function isMinuteReading(shortDays: number, longDays: number): boolean {
  return longDays > 0 && shortDays > longDays * MINUTE_READING_FACTOR;
}

/** Rereads the `45:30` of a column that also has `1:02:15` as minutes and seconds. */
function alignDurations({ values, numberCount, profile }: Numbers, shortOffsets: number[]): void {
  const total = values.reduce((sum, value) => sum + Math.abs(value || 0), 0);
  const shortTotal = shortOffsets.reduce((sum, offset) => sum + Math.abs(values[offset]), 0);
  const longMean = (total - shortTotal) / (numberCount - shortOffsets.length);
  if (
    profile.notations.has("m:ss") ||
    isMinuteReading(shortTotal / shortOffsets.length, longMean)
  ) {
    for (const offset of shortOffsets) values[offset] /= 60;
  }
}

/** A decimal comma in JSON is ambiguous until the user chooses it. */
function hasUnconfirmedComma({ origin, locale }: Selection, number: ParsedNumber): boolean {
  return (
    origin === "json" && number.decimalSeparator === "," && locale.getDecimalSeparator() !== ","
  );
}

/**
 * Reads the cells from `startIndex` up to but not including `endIndex`. Throws a SlotError for a
 * formula error or an ambiguous number.
 */
export function readNumbers(selection: Selection, startIndex: number, endIndex: number): Numbers {
  const values = new Float64Array(endIndex - startIndex).fill(NaN);
  const profile = createProfile(selection.origin === "sheet", values.length === 1);
  const numbers: Numbers = {
    values,
    numberCount: 0,
    textCount: 0,
    firstTextIndex: -1,
    profile,
    unitConflict: null,
  };
  const shortDurationOffsets: number[] = [];
  const examples: UnitExample[] = [];
  const checkedShapes = new WeakSet<ParsedNumber>();

  for (let index = startIndex; index < endIndex; index++) {
    const cell = selection.getCell(index);
    if (typeof cell === "number" && Number.isFinite(cell)) {
      values[index - startIndex] = cell;
      numbers.numberCount++;
      continue;
    }
    const number = scanNumber(cell, selection.locale.getDecimalSeparator);
    if (!number) {
      const isText = readCellText(selection, index) !== "";
      if (isText && numbers.textCount++ === 0) numbers.firstTextIndex = index;
      continue;
    }
    if (number === "ambiguous" || hasUnconfirmedComma(selection, number)) {
      const message = `${describeCell(selection, index)}. Choose whether decimals follow a point or a comma.`;
      throw new SlotError("ambiguous-number", message);
    }
    values[index - startIndex] = number.value;
    numbers.numberCount++;
    if (number.notation === "h:mm") shortDurationOffsets.push(index - startIndex);
    if (checkedShapes.has(number)) continue;
    addToProfile(profile, number);
    if (number.value !== 0)
      numbers.unitConflict ??= findUnitConflict(selection, examples, number, index);
    // Up to 1, whether a number fits the column's unit also depends on its value.
    if (number.notation === "decimal" && Math.abs(number.value) > 1) checkedShapes.add(number);
  }
  if (shortDurationOffsets.length > 0 && shortDurationOffsets.length < numbers.numberCount) {
    alignDurations(numbers, shortDurationOffsets);
  }
  return numbers;
}
