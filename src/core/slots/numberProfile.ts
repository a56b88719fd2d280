/** Accumulates how a column writes its numbers, and derives the NumberFormat that writes alike. */
import { COMPACT_PATTERN, DEFAULT_NUMBER_FORMAT } from "./formatNumber";
import type { DurationNotation, ParsedNumber } from "./numberGrammar";
import type { NumberFormat } from "./resolvedSlot";

export type NumberProfile = {
  /** Only a sheet's digits are display text; those of JSON and typed values are raw. */
  isDisplayText: boolean;
  isSingleCell: boolean;
  /** The number whose unit is used: preferably one that has a unit, in the plural. */
  example: ParsedNumber | null;
  notations: Set<ParsedNumber["notation"]>;
  minDecimalCount: number;
  maxDecimalCount: number;
  decimalSeparator: string;
  groupSeparator: string;
  hasUngroupedThousands: boolean;
  hasIndianGrouping: boolean;
  hasParentheses: boolean;
  hasMagnitude: boolean;
  /** True also when only some of the numbers have a unit. */
  hasUnequalUnits: boolean;
};

const MAX_DECIMAL_COUNT = 15;
const DEFAULT_DECIMAL_COUNT = 2;
/** In order of precedence for a column that mixes them. */
const DURATION_PATTERNS: [DurationNotation, string][] = [
  ["h:mm:ss", "[h]:mm:ss"],
  ["h m s", '[h]"h" m"m" s"s"'],
  ["h m", '[h]"h" m"m"'],
  ["m:ss", "[m]:ss"],
  ["h:mm", "[h]:mm"],
];

export function createProfile(isDisplayText: boolean, isSingleCell = false): NumberProfile {
  return {
    isDisplayText,
    isSingleCell,
    example: null,
    notations: new Set(),
    minDecimalCount: MAX_DECIMAL_COUNT,
    maxDecimalCount: 0,
    decimalSeparator: "",
    groupSeparator: "",
    hasUngroupedThousands: false,
    hasIndianGrouping: false,
    hasParentheses: false,
    hasMagnitude: false,
    hasUnequalUnits: false,
  };
}

function rankExample({ value, affixes }: ParsedNumber): number {
  return (affixes.unit === "" ? 0 : 2) + (value === 0 || value === 1 ? 0 : 1);
}

export function addToProfile(profile: NumberProfile, number: ParsedNumber): void {
  const { affixes, digits, decimalCount, decimalSeparator, groupSeparator, notation } = number;
  const { example } = profile;
  if (notation !== example?.notation) profile.notations.add(notation);
  if (!example || rankExample(number) > rankExample(example)) profile.example = { ...number };
  if (decimalCount < profile.minDecimalCount) profile.minDecimalCount = decimalCount;
  if (decimalCount > profile.maxDecimalCount) profile.maxDecimalCount = decimalCount;
  profile.decimalSeparator ||= decimalSeparator;
  profile.groupSeparator ||= groupSeparator;
  profile.hasParentheses ||= affixes.hasParentheses;
  profile.hasUnequalUnits ||= example !== null && example.affixes.unit !== affixes.unit;
  profile.hasMagnitude ||= affixes.exponent > 0;
  const integerLength = digits.length - decimalCount - decimalSeparator.length;
  if (groupSeparator === "") profile.hasUngroupedThousands ||= integerLength > 3;
  else profile.hasIndianGrouping ||= integerLength > 7 && digits[integerLength - 7] === ",";
}

/** Returns the default format with the column's separators, for a value in another unit. */
export function getUnitlessFormat(profile: NumberProfile): NumberFormat {
  if (!profile.isDisplayText) return DEFAULT_NUMBER_FORMAT;
  const decimalSeparator = profile.decimalSeparator || (profile.groupSeparator === "." ? "," : ".");
  const hasOwnGrouping = !["", decimalSeparator].includes(profile.groupSeparator);
  const defaultGroupSeparator = decimalSeparator === "," ? "." : ",";
  const groupSeparator = hasOwnGrouping ? profile.groupSeparator : defaultGroupSeparator;
  return { pattern: null, decimalSeparator, groupSeparator };
}

function getDecimalsPattern(profile: NumberProfile): string {
  const affixes = profile.example?.affixes;
  const maxDecimalCount = Math.min(profile.maxDecimalCount, MAX_DECIMAL_COUNT);
  const requiredCount = affixes?.isCurrency ? maxDecimalCount : profile.minDecimalCount;
  // A derived number can need more decimals: the average of 1 and 2, or the change from 5.25 to 5.3.
  const hasFixedDecimals =
    affixes?.isCurrency || (!profile.isSingleCell && (requiredCount > 0 || affixes?.unit === "%"));
  const totalCount = Math.max(maxDecimalCount, hasFixedDecimals ? 0 : DEFAULT_DECIMAL_COUNT);
  return totalCount === 0 ? "" : `.${"0".repeat(requiredCount).padEnd(totalCount, "#")}`;
}

function getPattern(profile: NumberProfile, percentSuffix: string): string | null {
  const durationPattern = DURATION_PATTERNS.find(([name]) => profile.notations.has(name))?.[1];
  if (durationPattern) {
    const fraction = "0".repeat(Math.min(profile.maxDecimalCount, 3));
    return fraction && durationPattern.endsWith("ss")
      ? `${durationPattern}.${fraction}`
      : durationPattern;
  }
  if (profile.hasMagnitude && !percentSuffix) return COMPACT_PATTERN;
  const isRaw =
    !profile.isDisplayText &&
    (profile.maxDecimalCount > DEFAULT_DECIMAL_COUNT || profile.example?.affixes.unit === "");
  if (isRaw || profile.notations.size > 1) return percentSuffix ? `#,##0.##${percentSuffix}` : null;
  const decimals = getDecimalsPattern(profile);
  if (profile.notations.has("scientific")) return `0${decimals}E+0${percentSuffix}`;
  const isUngrouped =
    profile.isDisplayText && profile.hasUngroupedThousands && !profile.groupSeparator;
  return `${isUngrouped ? "0" : "#,##0"}${decimals}${percentSuffix}`;
}

export function getProfileFormat(profile: NumberProfile): NumberFormat {
  if (!profile.example) return DEFAULT_NUMBER_FORMAT;
  const { prefix, suffix, unit } = profile.example.affixes;
  const isPercent = unit === "%";
  const percentSuffix = suffix === "%" ? "%" : " %";
  return {
    ...getUnitlessFormat(profile),
    pattern: getPattern(profile, isPercent ? percentSuffix : ""),
    unit,
    prefix,
    suffix: isPercent ? "" : suffix,
    hasIndianGrouping: profile.hasIndianGrouping,
    hasParentheses: profile.hasParentheses,
  };
}
