import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

import { device } from "../../src/services/ios/device";

jest.mock("expo", () => ({ requireNativeModule: () => ({}) }));
jest.mock("expo-crypto", () => ({}));
jest.mock("expo-linking", () => ({}));
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock("react-native", () => ({ AppState: { addEventListener: jest.fn() } }));

test.each([
  ["a system dialog", "active", ["inactive", "active"], 0],
  ["a return from the background", "active", ["inactive", "background", "inactive", "active"], 1],
  ["a background launch, then a dialog", "background", ["active", "inactive", "active"], 1],
])("counts the foreground events of %s", (_, initialState, states, expectedCallCount) => {
  const listener = jest.fn();
  AppState.currentState = initialState;
  device.addForegroundListener(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  for (const state of states) emitState(state);
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

describe("addConnectivityListener", () => {
  function addListenerWhileOffline() {
    const listener = jest.fn();
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    device.addConnectivityListener(listener);
    return { listener, emitState: addNetworkStateListener.mock.lastCall[0] };
  }

  test("reports the current state, then each change", async () => {
    const { listener, emitState } = addListenerWhileOffline();
    await new Promise(setImmediate);
    emitState({ isConnected: true });
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test("drops an initial state that arrives after a change", async () => {
    const { listener, emitState } = addListenerWhileOffline();
    emitState({ isConnected: true });
    await new Promise(setImmediate);
    expect(listener.mock.calls).toEqual([[true]]);
  });
});
