import { startOfDay } from "date-fns/startOfDay";

import { useClockValue } from "./useClockValue";

/** Returns today's local midnight in epoch milliseconds, and updates when the day changes. */
export function useStartOfToday(): number {
  return useClockValue((now) => startOfDay(now).getTime());
}
