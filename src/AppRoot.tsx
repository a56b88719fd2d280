/** The root component of both entry points: provides the store and the services to the routes. */
import "./styles/configureUnistyles";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { Provider } from "react-redux";

import type { Services } from "./services/services";
import { ServicesContext } from "./services/ServicesContext";
import type { AppStore } from "./store/createStore";

const routeContext = require.context("./app");

export function AppRoot({ store, services }: { store: AppStore; services: Services }): ReactNode {
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    </Provider>
  );
}
