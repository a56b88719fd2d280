import { groupDigits } from "../core/slots/spreadsheetPatterns";

/** Writes `count` with a regular English noun, as in `1 row` and `1,200 rows`. */
export function formatCount(count: number, noun: string): string {
  return `${groupDigits(String(count))} ${noun}${count === 1 ? "" : "s"}`;
}
