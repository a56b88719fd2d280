/** Imports what the widget extension fetched while the app was closed. */
import isEqual from "lodash/isEqual";
import noop from "lodash/noop";

import {
  getFilePath,
  readConnectionFile,
  readRefreshedValues,
  readSnapshotFile,
  readTemplateFile,
} from "../core/refresh/appGroupFiles";
import { hasLaterSnapshot, parseStoredSnapshot } from "../core/refresh/connectionRefresh";
import { mergeLastGoodValues } from "../core/refresh/mergeLastGoodValues";
import type { Connection } from "../core/schema/connection";
import { selectConnections } from "./connectionsSlice";
import { selectDesigns } from "./designsSlice";
import { storeConnectionResult, storeTemplateResult } from "./resultThunks";
import { runOptionalStorageTask } from "./storageTask";
import { selectTemplates } from "./templatesSlice";
import type { AsyncThunk } from "./thunkTypes";
import { selectDesignValues } from "./valuesSlice";
import { storeValues } from "./valueThunks";

function importConnectionResult(connection: Connection): AsyncThunk {
  return runOptionalStorageTask(async (dispatch, _, { device, widgetBridge }) => {
    const attempt = await readConnectionFile(widgetBridge, "refreshed", connection.id);
    if (attempt?.revision !== connection.revision) return;
    if (!hasLaterSnapshot(attempt, connection, device.getCurrentTime())) {
      return dispatch(storeConnectionResult({ attempt, response: null }));
    }
    const snapshot = await readSnapshotFile(widgetBridge, "refreshed", connection);
    const response = snapshot && parseStoredSnapshot(connection, snapshot);
    // A success without its Snapshot would present older data as fresh.
    if (response) await dispatch(storeConnectionResult({ attempt, response }));
  });
}

function importTemplateResult(url: string): AsyncThunk {
  return runOptionalStorageTask(async (dispatch, _, { widgetBridge }) => {
    const result = await readTemplateFile(widgetBridge, "refreshed", url);
    if (result) await dispatch(storeTemplateResult(result));
  });
}

/** The extension may have seen a good value that its latest Snapshot no longer has. */
function importValues(designId: string): AsyncThunk {
  return async (dispatch, getState, { device, widgetBridge }) => {
    const refreshedValues = await readRefreshedValues(widgetBridge, designId);
    const values = selectDesignValues(getState(), designId);
    if (!values) return;
    const lastGoodValues = mergeLastGoodValues(
      values.lastGoodValues,
      refreshedValues,
      device.getCurrentTime(),
    );
    if (isEqual(lastGoodValues, values.lastGoodValues)) return;
    await dispatch(storeValues({ ...values, lastGoodValues, inputHash: "" }));
  };
}

/** A failed import loses nothing: the files stay, and the app refreshes next. */
export function importExtensionResults(): AsyncThunk {
  return async (dispatch, getState, { widgetBridge }) => {
    const paths = new Set(await widgetBridge.listFiles("refreshed").catch(() => []));
    if (paths.size === 0) return;
    const state = getState();
    for (const { id } of selectDesigns(state)) {
      if (!paths.has(getFilePath("refreshed", "values", id))) continue;
      await dispatch(importValues(id)).catch(noop);
    }
    for (const connection of selectConnections(state)) {
      await dispatch(importConnectionResult(connection));
    }
    for (const { url } of selectTemplates(state)) await dispatch(importTemplateResult(url));
  };
}
