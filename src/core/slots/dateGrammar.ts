/** The date spellings of sheets and APIs. */
import type { DateOrder } from "../schema/connection";

export const MAX_DATE_LENGTH = 80;
const MINUTE_MS = 60_000;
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
export type DateTime = Record<"year" | "monthIndex" | "day" | "secondOfDay", number> & {
  offsetMs: number | null;
};

export function isMonthName(text: string): boolean {
  return MONTHS_BY_NAME.has(text.toLowerCase());
}

export function isDayFirst(separator: string, secondField: number, dateOrder: DateOrder): boolean {
  return separator === "." ? secondField <= 12 : dateOrder === "day-first";
}

function normalizeDateText(text: string): string {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_DATE_LENGTH) return "";
  return trimmedText.toLowerCase().replace(/\s+/g, " ");
}

function splitDate(text: string, dateOrder: DateOrder): DateFields | null {
  let match = YEAR_FIRST_PATTERN.exec(text) ?? BASIC_ISO_PATTERN.exec(text);
  if (match) return [match[1], match[2], match[3]];
  if ((match = NUMERIC_PATTERN.exec(text))) {
    const [, first, separator, second, year] = match;
    return isDayFirst(separator[0], Number(second), dateOrder)
      ? [year, second, first]
      : [year, first, second];
  }
  if ((match = DAY_THEN_NAME_PATTERN.exec(text))) return [match[3], match[2], match[1]];
  if ((match = NAME_THEN_DAY_PATTERN.exec(text))) return [match[3], match[1], match[2]];
  return null;
}

/** The result can be a day that does not exist, such as February 30. */
export function applyDateGrammar(cellText: string, dateOrder: DateOrder): DateTime | null {
  const text = normalizeDateText(cellText);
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
  const date = { year, monthIndex, day: Number(fields[2]), secondOfDay: 0, offsetMs: null };
  if (!timeMatch) return date;

  const [, hourText, minute, second = 0, meridiem, zone, sign, offsetHours, offsetMinutes = 0] =
    timeMatch;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 24)) return null;
  if (meridiem) hour = (hour % 12) + (meridiem === "p" ? 12 : 0);
  date.secondOfDay = (hour * 60 + Number(minute)) * 60 + Number(second);
  if (!sign) return zone ? { ...date, offsetMs: 0 } : date;
  const offsetMs = (Number(offsetHours) * 60 + Number(offsetMinutes)) * MINUTE_MS;
  return { ...date, offsetMs: sign === "-" ? -offsetMs : offsetMs };
}
