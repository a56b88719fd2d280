/** Caches what is derived from an immutable object for as long as that object lives. */
import { catchSlotError, SlotError } from "./slotIssues";

/** Bounds the memory of selectors that were typed once. */
const MAX_ENTRY_COUNT = 512;

const resultsByOwner = new WeakMap<object, Map<string, unknown>>();

/** Calls `compute` once per `owner` and `key`; a SlotError that it throws is cached and rethrown. */
export function memoizeResult<Result>(owner: object, key: string, compute: () => Result): Result {
  let results = resultsByOwner.get(owner);
  if (!results || results.size > MAX_ENTRY_COUNT) resultsByOwner.set(owner, (results = new Map()));
  if (!results.has(key)) results.set(key, catchSlotError(compute));
  const result = results.get(key);
  if (result instanceof SlotError) throw result;
  return result as Result;
}
