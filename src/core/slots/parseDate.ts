/** Parses the date spellings of sheets and APIs to milliseconds on a `TimeScale`. */
import type { DateOrder } from "../schema/connection";
import { convertToClockTime } from "./dates";

const MAX_DATE_LENGTH = 80;
const MINUTE_MS = 60_000;
/** 1973-03-03: a smaller number is more probably a count or a spreadsheet serial than a time. */
const MIN_EPOCH_SECONDS = 1e8;
const MIN_EPOCH_MS = MIN_EPOCH_SECONDS * 1000;
const MAX_EPOCH_MS = 1e13;
/** A two-digit year below this is in the 2000s, as in POSIX `strptime`. */
const CENTURY_PIVOT_YEAR = 69;

/** English, German, French, Spanish, Portuguese, Italian and Dutch names and abbreviations. */
const MONTH_NAMES = [
  "jan january januar jänner janv janvier ene enero janeiro gen gennaio januari",
  "feb february februar févr février febrero fev fevereiro febbraio februari",
  "mar march mär märz mrz mars marzo março mrt maart",
  "apr april avr avril abr abril aprile",
  "may mai mayo maio mag maggio mei",
  "jun june juni juin junio junho giu giugno",
  "jul july juli juil juillet julio julho lug luglio",
  "aug august août ago agosto augustus",
  "sep sept september septembre septiembre setembro settembre",
  "oct october okt oktober octobre octubre outubro ott ottobre",
  "nov november novembre noviembre novembro",
  "dec december dez dezember déc décembre dic diciembre dezembro dicembre",
];
const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(" ").map((name) => [name, index + 1])),
);

const TIME_PATTERN =
  /(?:t|,? (?:at |um )?)(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?(?: ?([ap])\.?m\.?| uhr)? ?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?(?: ?[([][^()[\]]+[)\]])?$/;
const WEEKDAY_PATTERN = /^((?:d[io]|fr|j[eu]|lu|m[aeio]|s[aáou]|t[hu]|v[ei]|we)\p{L}*)\.?,? /u;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[/-]|\. ?)(\d\d?|\p{L}+)(?:[/-]|\. ?)(\d\d?)\.?$/u;
const BASIC_ISO_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const NUMERIC_PATTERN = /^(\d\d?)([/-]|\. ?)(\d\d?)\2(\d{4}|\d\d)$/;
const DAY_THEN_NAME_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th|er|\.)?[ /-](?:de |of )?(\p{L}+)\.?,?[ /-](?:de )?(\d{4}|\d\d)$/u;
const NAME_THEN_DAY_PATTERN = /^(\p{L}+)\.?[ -](\d\d?)(?:st|nd|rd|th)?(?:, ?|[ -])(\d{4})$/u;

/** Year, month (a number or a name) and day, as written. */
type DateFields = [year: string, month: string, day: string];

/** `offsetMs` is the offset from UTC; `null` means the device's time zone. */
type DateTime = {
  parts: [year: number, monthIndex: number, day: number, ...timeOfDay: number[]];
  offsetMs: number | null;
};

/**
 * `clock` is the scale of `convertToClockTime`. On it, a date without an offset needs no time zone
 * data, which JavaScriptCore loads on first use.
 */
export type TimeScale = "epoch" | "clock";

export function isMonthName(text: string): boolean {
  return MONTHS_BY_NAME.has(text.toLowerCase());
}

function splitDate(text: string, dateOrder: DateOrder): DateFields | null {
  let match = YEAR_FIRST_PATTERN.exec(text) ?? BASIC_ISO_PATTERN.exec(text);
  if (match) return [match[1], match[2], match[3]];
  if ((match = NUMERIC_PATTERN.exec(text))) {
    const [, first, separator, second, year] = match;
    const isDayFirst = separator[0] === "." ? Number(second) <= 12 : dateOrder === "day-first";
    return isDayFirst ? [year, second, first] : [year, first, second];
  }
  if ((match = DAY_THEN_NAME_PATTERN.exec(text))) return [match[3], match[2], match[1]];
  if ((match = NAME_THEN_DAY_PATTERN.exec(text))) return [match[3], match[1], match[2]];
  return null;
}

/** Returns `null` when `text`, which is lowercase, is not a date in `dateOrder`. */
function parseInOrder(text: string, dateOrder: DateOrder): DateTime | null {
  const timeMatch = TIME_PATTERN.exec(text);
  const dateText = text.slice(0, timeMatch?.index);
  const fields = splitDate(
    dateText.replace(WEEKDAY_PATTERN, (word, name: string) => (isMonthName(name) ? word : "")),
    dateOrder,
  );
  if (!fields) return null;
  let year = Number(fields[0]);
  if (fields[0].length === 2) year += year < CENTURY_PIVOT_YEAR ? 2000 : 1900;
  const monthIndex = (MONTHS_BY_NAME.get(fields[1]) ?? Number(fields[1])) - 1;
  const day = Number(fields[2]);
  const isInMonth = new Date(Date.UTC(year, monthIndex, day)).getUTCMonth() === monthIndex;
  if (year < 1000 || !isInMonth) return null;
  if (!timeMatch) return { parts: [year, monthIndex, day], offsetMs: null };

  const [, hourText, minute, second = 0, meridiem, zone, sign, offsetHours, offsetMinutes = 0] =
    timeMatch;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 24)) return null;
  if (meridiem) hour = (hour % 12) + (meridiem === "p" ? 12 : 0);
  const parts: DateTime["parts"] = [year, monthIndex, day, hour, Number(minute), Number(second)];
  if (!sign) return { parts, offsetMs: zone ? 0 : null };
  const offsetMs = (Number(offsetHours) * 60 + Number(offsetMinutes)) * MINUTE_MS;
  return { parts, offsetMs: sign === "-" ? -offsetMs : offsetMs };
}

function getTime(dateTime: DateTime | null, scale: TimeScale): number | null {
  if (!dateTime) return null;
  const { parts, offsetMs } = dateTime;
  if (offsetMs !== null) return convertEpochTime(Date.UTC(...parts) - offsetMs, scale);
  return scale === "clock" ? Date.UTC(...parts) : new Date(...parts).getTime();
}

function convertEpochTime(time: number, scale: TimeScale): number {
  return scale === "clock" ? convertToClockTime(time) : time;
}

function normalizeDateText(text: string): string {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_DATE_LENGTH) return "";
  return trimmedText.toLowerCase().replace(/\s+/g, " ");
}

/** Unlike `parseDate`, this does not make JavaScriptCore load its time zone data. */
export function isDateText(text: string): boolean {
  const dateText = normalizeDateText(text);
  return (parseInOrder(dateText, "day-first") ?? parseInOrder(dateText, "month-first")) !== null;
}

/**
 * Returns milliseconds, or `null` when `text` is not a date. `getDateOrder` is called only
 * when both orders give different valid dates; if it returns `null`, the result is `ambiguous`.
 */
export function parseDate(
  text: string,
  getDateOrder: () => DateOrder | null,
  scale: TimeScale = "epoch",
): number | "ambiguous" | null {
  const dateText = normalizeDateText(text);
  const dayFirstTime = getTime(parseInOrder(dateText, "day-first"), scale);
  if (!/(?:^| )\d\d?[/-]\d/.test(dateText)) return dayFirstTime;
  const monthFirstTime = getTime(parseInOrder(dateText, "month-first"), scale);
  if (dayFirstTime === null || monthFirstTime === null || dayFirstTime === monthFirstTime) {
    return dayFirstTime ?? monthFirstTime;
  }
  const dateOrder = getDateOrder();
  if (!dateOrder) return "ambiguous";
  return dateOrder === "day-first" ? dayFirstTime : monthFirstTime;
}

/** Reads `text` as seconds or milliseconds since the Unix epoch. */
export function parseEpochTime(text: string, scale: TimeScale = "epoch"): number | null {
  if (!/^\d{9,13}(?:\.\d{1,9})?$/.test(text)) return null;
  const value = Number(text);
  const time = value < MIN_EPOCH_MS ? value * 1000 : value;
  return time >= MIN_EPOCH_MS && time < MAX_EPOCH_MS
    ? convertEpochTime(Math.floor(time), scale)
    : null;
}

/** Returns the order that `text` proves: `25/04/2027` and `03.04.2027` are day first. */
export function findDateOrderEvidence(text: string): DateOrder | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const match = /^\D{0,12}(\d\d?)([/.-])(\d\d?)\2(\d{4}|\d\d)(?![\d/.-])/.exec(text);
  // With dots and a short year, it can be a version number.
  if (!match || (match[2] === "." && match[4].length === 2)) return null;
  const [first, second] = [Number(match[1]), Number(match[3])];
  const [smaller, larger] = first < second ? [first, second] : [second, first];
  if (smaller < 1 || smaller > 12 || larger > 31) return null;
  if (second > 12) return "month-first";
  return first > 12 || match[2] === "." ? "day-first" : null;
}
