/** Subscribes a component to the fake device's state and clock. */
import { useEffect, useState } from "react";

import {
  addDeviceListener,
  type DeviceState,
  getDeviceState,
  getDeviceTime,
} from "../fakes/deviceState";

const CLOCK_INTERVAL_MS = 10_000;

type TimedDeviceState = DeviceState & { now: number };

function readState(): TimedDeviceState {
  return { ...getDeviceState(), now: getDeviceTime() };
}

export function useDeviceState(): TimedDeviceState {
  const [state, setState] = useState(readState);
  useEffect(() => {
    const updateState = (): void => setState(readState());
    const timer = setInterval(updateState, CLOCK_INTERVAL_MS);
    const removeListener = addDeviceListener(updateState);
    return () => {
      clearInterval(timer);
      removeListener();
    };
  }, []);
  return state;
}
