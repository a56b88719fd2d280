/** Counts and writes dates in the device's time zone. */
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { loadNumfmt } from "../libraries/lazyLibraries";

const DAY_MS = 86_400_000;
/** The spreadsheet day number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

/** Returns the calendar days from `now` to `date` (`YYYY-MM-DD`); a past date is negative. */
export function getDaysUntil(date: string, now: number): number {
  const [year, month, day] = date.split("-").map(Number);
  return differenceInCalendarDays(new Date(year, month - 1, day), now);
}

/** Writes `time` (epoch milliseconds) with a spreadsheet date `pattern`. */
export function formatDate(time: number, pattern = "mmm d, yyyy"): string {
  // Milliseconds are omitted, because numfmt would round 23:59:59.999 to the next day.
  const date = new Date(time);
  const localTime = Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  );
  return loadNumfmt().format(pattern, localTime / DAY_MS + UNIX_EPOCH_SERIAL, {
    throws: false,
    leap1900: false,
  });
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
