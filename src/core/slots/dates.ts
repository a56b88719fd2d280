/** Counts and writes dates in the device's time zone. */
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { applyDatePattern } from "./spreadsheetPatterns";

/** Returns the calendar days from `now` to `date` (`YYYY-MM-DD`); a past date is negative. */
export function getDaysUntil(date: string, now: number): number {
  const [year, month, day] = date.split("-").map(Number);
  return differenceInCalendarDays(new Date(year, month - 1, day), now);
}

/** Returns the clock time of `time`: the epoch milliseconds whose UTC fields are its local fields. */
export function convertToClockTime(time: number): number {
  // Milliseconds are omitted, because numfmt would round 23:59:59.999 to the next day.
  const date = new Date(time);
  return Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  );
}

/** Writes `time` (epoch milliseconds) with a spreadsheet date `pattern`. */
export function formatDate(time: number, pattern = "mmm d, yyyy"): string {
  return applyDatePattern(pattern, convertToClockTime(time));
}

/** Writes the ISO time of a fetch as `Jun 10, 9:41 AM`. */
export function formatUpdateTime(updatedAt: string): string {
  return formatDate(Date.parse(updatedAt), "mmm d, h:mm AM/PM");
}

export function formatIsoDate(time: number): string {
  const date = new Date(time);
  const fields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return fields.map((field) => String(field).padStart(2, "0")).join("-");
}
