/** Counts and writes dates in the device's time zone. */
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format as applyPattern } from "numfmt";

/** Returns the calendar days from `now` to `date` (`YYYY-MM-DD`); a past date is negative. */
export function getDaysUntil(date: string, now: number): number {
  const [year, month, day] = date.split("-").map(Number);
  return differenceInCalendarDays(new Date(year, month - 1, day), now);
}

/** Writes `time` (epoch milliseconds) with a spreadsheet date `pattern`. */
export function formatDate(time: number, pattern = "mmm d, yyyy"): string {
  // numfmt rounds to the nearest second, which would move 23:59:59.999 to the next day.
  return applyPattern(pattern, new Date(Math.floor(time / 1000) * 1000), {
    throws: false,
    leap1900: false,
  });
}

export function formatIsoDate(time: number): string {
  const date = new Date(time);
  const fields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return fields.map((field) => String(field).padStart(2, "0")).join("-");
}
