/** Decides which sources one timeline fetches, and bounds the time that their requests share. */
import type { RefreshHost } from "../refresh/connectionRefresh";
import { isRefreshDue } from "../refresh/requestOrder";
import type { RefreshPolicy } from "./timelineTypes";

/** Leaves time to render before Swift's overall timeout. */
const REQUEST_BUDGET_MS = 20_000;

export type RequestBudget = {
  /**
   * Resolves to `null` when the source is not due or the budget ran out. Such a fetch is not
   * recorded as an attempt, so the source goes first in the next timeline.
   */
  fetchIfDue: <Result>(
    lastAttemptAt: string | null,
    fetchSource: (host: RefreshHost) => Promise<Result>,
  ) => Promise<Result | null>;
  isExhausted: () => boolean;
};

export function createRequestBudget(
  host: RefreshHost,
  policy: RefreshPolicy,
  requestedAt: number,
): RequestBudget {
  const deadline = requestedAt + REQUEST_BUDGET_MS;
  let isExhausted = false;

  const boundedHost: RefreshHost = {
    ...host,
    async sendRequest(request) {
      const timeoutMs = Math.min(request.timeoutMs, deadline - host.getCurrentTime());
      const result =
        timeoutMs > 0
          ? await host.sendRequest({ ...request, timeoutMs })
          : ({ type: "failure", code: "timeout" } as const);
      const hasTimedOut = result.type === "failure" && result.code === "timeout";
      if (hasTimedOut && timeoutMs < request.timeoutMs) isExhausted = true;
      return result;
    },
  };

  return {
    async fetchIfDue(lastAttemptAt, fetchSource) {
      const isDue = policy === "if-due" && isRefreshDue(lastAttemptAt, host.getCurrentTime());
      if (!isDue && policy !== "always") return null;
      const result = await fetchSource(boundedHost);
      return isExhausted ? null : result;
    },
    isExhausted: () => isExhausted,
  };
}
