import { useLocales } from "expo-localization";

import type { Region } from "./typedText";

/** The regions whose short dates start with the month; expo-localization reports no date order. */
const MONTH_FIRST_REGION_CODES = ["US", "AS", "GU", "MH", "MP", "PA", "PH", "PR", "UM", "VI"];

/** Returns how the device's region writes numbers and dates. */
export function useRegion(): Region {
  const [{ decimalSeparator, regionCode }] = useLocales();
  return {
    decimalSeparator: decimalSeparator === "," ? "," : ".",
    dateOrder: MONTH_FIRST_REGION_CODES.includes(regionCode ?? "US") ? "month-first" : "day-first",
  };
}
