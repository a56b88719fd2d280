/** Interprets the text before and after a number's digits: sign, currency, magnitude and unit. */
import { isMonthName } from "./dateGrammar";

export type Affixes = {
  /** The currency or unit as written, without the sign and the magnitude. */
  prefix: string;
  suffix: string;
  /** Equal for two spellings of one unit; empty for a plain number. */
  unit: string;
  sign: 1 | -1;
  /** The power of ten that the affixes apply: -2 for `%`, 3 for `K`. */
  exponent: number;
  isCurrency: boolean;
  hasParentheses: boolean;
};

const MAX_CACHED_AFFIX_COUNT = 256;
const CURRENCY_CODES =
  "AED|ARS|AUD|BRL|BTC|CAD|CHF|CLP|CNY|COP|CZK|DKK|EGP|ETH|EUR|GBP|HKD|HUF|IDR|ILS|INR|ISK|JPY|KES|KRW|MXN|MYR|NGN|NOK|NZD|PEN|PHP|PKR|PLN|RON|RUB|SAR|SEK|SGD|THB|TRY|TWD|UAH|USD|VND|ZAR";
const CURRENCY_PATTERN = new RegExp(
  String.raw`^(?:[a-z]{0,3}[$\u00a2-\u00a5\u0e3f\u20a0-\u20c0]|${CURRENCY_CODES}|euros?|(?:kr|rs|rp|rm|s?fr|r|z\u0142|k\u010d|s/)\.?)$`,
  "i",
);
const UNIT_PATTERN =
  /^(?:(?:(?:sq|fl)\.? |° ?)?\p{L}+[23²³]?\.?|[°℃℉‰"'′″×])?(?:\s?\/\s?(?:100\s?)?\p{L}+[23²³]?\.?)?$/u;
/** Suffixes that make a number an ordinal or a time of day. */
const NON_UNIT_PATTERN = /^(?:st|nd|rd|th|\s*(?:[ap]\.?m\.?|uhr|utc|gmt))$/i;
const MAGNITUDE_PATTERN = /^\s?([a-z]+)\.?(?![\p{L}\d²³])/iu;
const EXPONENTS_BY_MAGNITUDE = new Map(
  ["k thousand tsd", "m mn million mio", "b bn billion mrd", "t tn trillion"].flatMap(
    (names, index) => names.split(" ").map((name) => [name, 3 * (index + 1)]),
  ),
);
const UNITS_BY_SYNONYM = new Map(
  [
    "$ usd us$ dollar",
    "€ eur euro",
    "£ gbp",
    "km kilometer kilometre",
    "mi mile",
    "h hr hour",
    "min minute",
    "s sec second",
  ].flatMap((line) => line.split(" ").map((synonym, _, [unit]) => [synonym, unit])),
);

function normalizeUnit(text: string): string {
  const unit = text.toLowerCase().replace(/[\s.]/g, "");
  const singularUnit = unit.length > 2 ? unit.replace(/s$/, "") : unit;
  return UNITS_BY_SYNONYM.get(singularUnit) ?? singularUnit;
}

/** A single letter is also a unit (`5m`, `300 K`), so it needs a currency or the form `12K`. */
function splitMagnitude(prefix: string, suffix: string): { exponent: number; suffix: string } {
  const [magnitudeText = "", name = ""] = MAGNITUDE_PATTERN.exec(suffix) ?? [];
  const exponent = EXPONENTS_BY_MAGNITUDE.get(name.toLowerCase());
  const remainder = suffix.slice(magnitudeText.length);
  const isMagnitude =
    name.length > 1 ||
    /^[kKMB]$/.test(magnitudeText) ||
    prefix !== "" ||
    CURRENCY_PATTERN.test(remainder.trim());
  return exponent && isMagnitude ? { exponent, suffix: remainder } : { exponent: 0, suffix };
}

function interpretAffixes(leadingText: string, trailingText: string): Affixes | null {
  const hasParentheses = leadingText.includes("(") && trailingText.includes(")");
  const signedPrefix = hasParentheses ? leadingText.replace("(", "") : leadingText;
  // `12,-` and `12.` are whole amounts.
  const signedSuffix = (hasParentheses ? trailingText.replace(")", "") : trailingText).replace(
    /^(?:[.,][-–—]{1,2}|\.(?=$|[\s%]))/,
    "",
  );
  const isNegative = hasParentheses || /[-−–▼]/.test(signedPrefix) || /^[-−]$/.test(signedSuffix);
  const prefix = signedPrefix
    .replace(/[▲▼]/, "")
    .replace(/[-−–+]/, "")
    .replace(/\s{2,}/, " ")
    .trimStart();
  const { exponent, suffix } = splitMagnitude(prefix, signedSuffix.replace(/^[-−]$/, "").trimEnd());
  const suffixText = suffix.trim();
  const isPercent = suffixText === "%";
  const hasCurrencySuffix = CURRENCY_PATTERN.test(suffixText);

  if (prefix !== "" && (isPercent || !CURRENCY_PATTERN.test(prefix.trim()))) return null;
  if (!isPercent && !hasCurrencySuffix && !UNIT_PATTERN.test(suffixText)) return null;
  if (NON_UNIT_PATTERN.test(suffix) || isMonthName(suffixText.replace(/[./]/g, ""))) return null;
  const units = new Set([normalizeUnit(prefix), normalizeUnit(suffix)]);
  return {
    prefix,
    suffix,
    unit: [...units].join(""),
    sign: isNegative ? -1 : 1,
    exponent: isPercent ? exponent - 2 : exponent,
    isCurrency: prefix !== "" || hasCurrencySuffix,
    hasParentheses,
  };
}

const affixesByText = new Map<string, Affixes | null>();

/** Returns `null` when the texts make the digits something other than a number, as in `Room 12`. */
export function parseAffixes(leadingText: string, trailingText: string): Affixes | null {
  const key = trailingText === "" ? leadingText : `${leadingText}0${trailingText}`;
  let affixes = affixesByText.get(key);
  if (affixes === undefined) {
    // Sheets in right-to-left locales surround signs with invisible direction marks.
    const [leading, trailing] = [leadingText, trailingText].map((text) =>
      text.replace(/[\u061c\u200b\u200e\u200f]/g, ""),
    );
    affixes = interpretAffixes(leading, trailing);
    if (affixesByText.size >= MAX_CACHED_AFFIX_COUNT) affixesByText.clear();
    affixesByText.set(key, affixes);
  }
  return affixes;
}
