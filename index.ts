/** The production entry point: creates the store over the iOS services and registers the app. */
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "./src/AppRoot";
import { registerBackgroundRefresh } from "./src/services/ios/backgroundRefresh";
import { iosServices } from "./src/services/ios/iosServices";
import { createStore } from "./src/store/createStore";
import { runBackgroundRefresh } from "./src/store/lifecycleThunks";

const store = createStore(iosServices);

registerBackgroundRefresh(() => store.dispatch(runBackgroundRefresh()));
registerRootComponent(() => createElement(AppRoot, { store, services: iosServices }));
