/** Combines the last good values that the app and the widget extension each keep. */
import type { LastGoodValues } from "../slots/lastGoodValues";
import { isLaterRequest } from "./requestOrder";

/** A value of `other` replaces one of `current` only if it is later and has the same binding. */
export function mergeLastGoodValues(
  current: LastGoodValues,
  other: LastGoodValues,
  now: number,
): LastGoodValues {
  const laterEntries = Object.entries(other).filter(
    ([key, value]) =>
      !Object.hasOwn(current, key) ||
      (value.bindingHash === current[key].bindingHash &&
        isLaterRequest(value.fetchedAt, current[key].fetchedAt, now)),
  );
  return { ...current, ...Object.fromEntries(laterEntries) };
}
