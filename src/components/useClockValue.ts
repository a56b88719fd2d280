import { useSyncExternalStore } from "react";

import { useServices } from "../services/ServicesContext";

export const MINUTE_MS = 60_000;

/** Derives a value from the current time, again every minute and when the app enters the foreground. */
export function useClockValue<Value extends number | null>(
  getValue: (now: number) => Value,
): Value {
  const { device } = useServices();

  function subscribeToClock(listener: () => void): () => void {
    const intervalId = setInterval(listener, MINUTE_MS);
    const removeListener = device.addForegroundListener(listener);
    return () => {
      clearInterval(intervalId);
      removeListener();
    };
  }

  return useSyncExternalStore(subscribeToClock, () => getValue(device.getCurrentTime()));
}
