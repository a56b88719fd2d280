import { startOfDay } from "date-fns/startOfDay";
import { useSyncExternalStore } from "react";

import { useServices } from "../services/ServicesContext";

/** Returns today's local midnight in epoch milliseconds, and updates when the app returns on a later day. */
export function useStartOfToday(): number {
  const { device } = useServices();
  return useSyncExternalStore(device.addForegroundListener, () =>
    startOfDay(device.getCurrentTime()).getTime(),
  );
}
