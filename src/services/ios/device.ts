/** The clock, ids, links and system events of an iPhone. */
import { randomUUID } from "expo-crypto";
import { openSettings, openURL } from "expo-linking";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";

import { storeBilling } from "../../../modules/store-billing/storeBilling";
import type { Device } from "../services";

export const device: Device = {
  getCurrentTime: Date.now,
  createId: randomUUID,
  openSettings,
  async openUrl(url) {
    await openURL(url);
  },
  addForegroundListener(listener) {
    // A system dialog makes the app "inactive" and then "active" without leaving the foreground.
    let wasInBackground = AppState.currentState === "background";
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && wasInBackground) listener();
      if (state !== "inactive") wasInBackground = state === "background";
    });
    return () => subscription.remove();
  },
  addConnectivityListener(listener) {
    let isInitialStateObsolete = false;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      isInitialStateObsolete = true;
      listener(isConnected !== false);
    });
    void getNetworkStateAsync().then(({ isConnected }) => {
      if (!isInitialStateObsolete) listener(isConnected !== false);
    });
    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
  addTransactionListener(listener) {
    const subscription = storeBilling.addListener("onTransaction", listener);
    return () => subscription.remove();
  },
};
