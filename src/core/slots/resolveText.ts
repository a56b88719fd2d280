/** Writes one cell as the text of a text slot or a list item. */
import type { Slot } from "../schema/slot";
import { readValueText } from "./aggregates";
import { formatNumber } from "./formatNumber";
import { readNumbers } from "./readNumbers";
import { readTime } from "./resolveDate";
import type { Selection } from "./selection";
import { getDatePattern, getNumberFormat, keepsSourceFormat, scaleValue } from "./slotFormat";
import { applyDatePattern } from "./spreadsheetPatterns";

/** Text stays as written. So does a JSON integer without a format, which can be a year or an id. */
export function resolveCellText(slot: Slot, selection: Selection, index: number): string {
  const text = readValueText(selection, index);
  const datePattern = getDatePattern(slot);
  if (datePattern) {
    const clockTime = readTime(selection, index, "clock");
    return clockTime === null ? text : applyDatePattern(datePattern, clockTime);
  }
  const cell = selection.getCell(index);
  const isRawNumber = typeof cell === "number" && !Number.isSafeInteger(cell);
  if (!isRawNumber && keepsSourceFormat(slot)) return text;
  const { values, numberCount, profile } = readNumbers(selection, index, index + 1);
  if (numberCount === 0) return text;
  return formatNumber(scaleValue(values[0], slot), getNumberFormat(slot, profile));
}
