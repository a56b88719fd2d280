/** Creates the one Redux store that the screens and the background task share. */
import { configureStore, type Store } from "@reduxjs/toolkit";

import type { Services } from "../services/services";
import { rootReducer, type RootState } from "./rootReducer";
import { createTaskState } from "./taskState";
import type { AppDispatch, ThunkContext } from "./thunkTypes";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const extraArgument: ThunkContext = {
    ...services,
    refreshHost: {
      sendRequest: (request) => services.connectionSource.sendRequest(request),
      readSecret: (secretRef) => services.secretStore.readSecret(secretRef),
      getCurrentTime: () => services.device.getCurrentTime(),
    },
    tasks: createTaskState(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both development checks would traverse every cell of every loaded Snapshot on each action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
