/** Combines the last good values that the app and the widget extension each keep. */
import type { LastGoodValues } from "../slots/lastGoodValues";
import { isLaterRequest } from "./requestOrder";

type Entry = LastGoodValues[string];

/** A placeholder records a bad response that had no good value to fall back on. */
function isPlaceholder(entry: Entry): boolean {
  return entry.isStale && entry.resolvedSlot.value === null;
}

function shouldReplace(current: Entry, other: Entry, now: number): boolean {
  if (other.bindingHash !== current.bindingHash) return false;
  if (isPlaceholder(current) !== isPlaceholder(other)) return isPlaceholder(current);
  return isLaterRequest(other.fetchedAt, current.fetchedAt, now);
}

/** `current` decides each slot's binding; for the same binding, the later good value wins. */
export function mergeLastGoodValues(
  current: LastGoodValues,
  other: LastGoodValues,
  now: number,
): LastGoodValues {
  const replacements = Object.entries(other).filter(
    ([key, entry]) => !Object.hasOwn(current, key) || shouldReplace(current[key], entry, now),
  );
  return { ...current, ...Object.fromEntries(replacements) };
}
