/** Launch, foreground, the background task and "Delete all data". */
import noop from "lodash/noop";

import { createStarterDesigns } from "../catalog/starterDesigns";
import { listAppGroupFiles } from "../publication/fileWriter";
import { deleteSecrets } from "../storage/secrets";
import { deleteUserRecords, initializeStorage, readStoredData } from "../storage/storedData";
import {
  appStatusChanged,
  connectivityChanged,
  selectAppStatus,
  selectIsOffline,
} from "./appSlice";
import { selectNonStarterSavedCount } from "./billingSlice";
import { refreshEntitlement } from "./billingThunks";
import { storeSavedCount } from "./designThunks";
import { importExtensionResults } from "./importThunks";
import { detectMissingPhotos, publishDesigns } from "./publicationThunks";
import { refreshAllSources } from "./refreshThunks";
import { allDataDeleted, storedDataLoaded } from "./sharedActions";
import { createStorageFailure, OK, runStorageTask } from "./storageTask";
import { shareTask } from "./taskState";
import type { AppThunk, AsyncThunk, ThunkResult } from "./thunkTypes";

/** Lets the first screen draw before publication and refresh use the JavaScript thread. */
const LAUNCH_WORK_DELAY_MS = 500;

/** Resolves to true when the stored data is in the store. */
function hydrateStore(): AsyncThunk<boolean> {
  return (dispatch, getState, { device, keyValueStorage, tasks }) =>
    shareTask(tasks, "hydration", async () => {
      if (selectAppStatus(getState()) === "ready") return true;
      dispatch(appStatusChanged("loading"));
      try {
        await initializeStorage(keyValueStorage, () =>
          createStarterDesigns(device.getCurrentTime()),
        );
        const storedData = await readStoredData(keyValueStorage);
        await dispatch(detectMissingPhotos(storedData.designs)).catch(noop);
        dispatch(storedDataLoaded(storedData));
        return true;
      } catch {
        dispatch(appStatusChanged("failed"));
        return false;
      }
    });
}

function synchronizeData(): AsyncThunk<ThunkResult> {
  return async (dispatch) => {
    await dispatch(importExtensionResults());
    // Publishing first reconciles the App Group without waiting for the network.
    await dispatch(publishDesigns());
    return dispatch(refreshAllSources());
  };
}

function enterForeground(): AsyncThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(refreshEntitlement()), dispatch(synchronizeData())]);
  };
}

function addDeviceListeners(): AppThunk {
  return (dispatch, getState, { device, tasks }) => {
    if (tasks.hasDeviceListeners) return;
    tasks.hasDeviceListeners = true;
    device.addForegroundListener(() => void dispatch(enterForeground()));
    device.addTransactionListener(() => void dispatch(refreshEntitlement()));
    device.addConnectivityListener((isOnline) => {
      const wasOffline = selectIsOffline(getState());
      dispatch(connectivityChanged(isOnline));
      if (wasOffline && isOnline) void dispatch(refreshAllSources());
    });
  };
}

/** `selectAppStatus` reports hydration; the promise also covers the first publication and refresh. */
export function startApp(): AsyncThunk {
  return async (dispatch) => {
    if (!(await dispatch(hydrateStore()))) return;
    dispatch(addDeviceListeners());
    await new Promise((resolve) => setTimeout(resolve, LAUNCH_WORK_DELAY_MS));
    await dispatch(enterForeground());
  };
}

export function runBackgroundRefresh(): AsyncThunk<ThunkResult> {
  return async (dispatch) =>
    (await dispatch(hydrateStore()))
      ? dispatch(synchronizeData())
      : createStorageFailure("Your designs couldn't be opened.");
}

function eraseStores(): AsyncThunk<ThunkResult> {
  return async (dispatch, getState, context) => {
    const { keyValueStorage, photoLibrary, secretStore, tasks, widgetBridge } = context;
    await dispatch(storeSavedCount(selectNonStarterSavedCount(getState())));
    try {
      await deleteUserRecords(keyValueStorage);
    } finally {
      // After a partial deletion, the screens show what is left.
      const storedData = await readStoredData(keyValueStorage);
      dispatch(allDataDeleted());
      dispatch(storedDataLoaded({ ...storedData, entitlement: undefined }));
    }
    tasks.testedRequest = null;
    tasks.publicationCache.isReloadPending = true;
    await deleteSecrets(secretStore, () => true);
    for (const path of await listAppGroupFiles(widgetBridge)) await widgetBridge.deleteFile(path);
    for (const name of await photoLibrary.listPhotos()) await photoLibrary.deletePhoto(name);
    return OK;
  };
}

/** Keeps only the saved count and the entitlement. */
export function deleteAllData(): AsyncThunk<ThunkResult> {
  return async (dispatch, _, { tasks }) => {
    const result = await tasks.enqueuePublication(() =>
      dispatch(runStorageTask("Some of your data couldn't be deleted.", eraseStores())),
    );
    await dispatch(publishDesigns());
    return result;
  };
}
