/** Orders requests by start time, across the app and the widget extension. */

/** Widgets that share a source share an attempt this recent, whether or not it succeeded. */
const ATTEMPT_REUSE_MS = 5 * 60_000;
const CLOCK_TOLERANCE_MS = 60_000;

/**
 * A start time in the future was recorded before the clock was set back. It ranks below every
 * other start time, because it would otherwise block all results until the clock caught up.
 */
function getRank(startedAt: string | null, now: number): number {
  if (startedAt === null) return -2;
  const time = Date.parse(startedAt);
  return time > now + CLOCK_TOLERANCE_MS ? -1 : time;
}

/** Sorts from the earliest start to the latest. */
export function compareRequests(first: string | null, second: string | null, now: number): number {
  return getRank(first, now) - getRank(second, now);
}

export function isLaterRequest(
  startedAt: string | null,
  otherStartedAt: string | null,
  now: number,
): boolean {
  return compareRequests(startedAt, otherStartedAt, now) > 0;
}

/** Returns the start time of a new request, which is always later than the previous request's. */
export function getRequestStart(previousStartedAt: string | null, now: number): string {
  return new Date(Math.max(now, getRank(previousStartedAt, now) + 1)).toISOString();
}

export function isRefreshDue(lastStartedAt: string | null, now: number): boolean {
  return now - getRank(lastStartedAt, now) >= ATTEMPT_REUSE_MS;
}
