/** Refreshes connections and template URLs. Concurrent callers share one request per source. */
import compact from "lodash/compact";
import uniq from "lodash/uniq";
import pLimit from "p-limit";

import { fetchConnectionResult } from "../core/refresh/connectionRefresh";
import { isRefreshDue } from "../core/refresh/requestOrder";
import { fetchTemplateLink } from "../core/refresh/templateRefresh";
import type { Design } from "../core/schema/design";
import {
  refreshEnded,
  refreshStarted,
  selectConnection,
  selectConnections,
} from "./connectionsSlice";
import { selectUsedConnections } from "./contentSelectors";
import { selectDesigns } from "./designsSlice";
import { publishDesigns } from "./publicationThunks";
import { storeConnectionResult, storeTemplateResult } from "./resultThunks";
import { OK, runStorageTask } from "./storageTask";
import { shareTask } from "./taskState";
import { selectTemplate } from "./templatesSlice";
import type { AsyncThunk, ThunkResult } from "./thunkTypes";

/** Below URLSession's six connections per host, so no request's timeout runs while it is queued. */
const MAX_CONCURRENT_REQUEST_COUNT = 4;

function toThunkResult(errorMessage: string | null): ThunkResult {
  return errorMessage === null ? OK : { status: "error", message: errorMessage };
}

function fetchConnection(connectionId: string): AsyncThunk<ThunkResult> {
  return async (dispatch, getState, { refreshHost, tasks }) => {
    const connection = selectConnection(getState(), connectionId);
    if (!connection) return OK;
    return shareTask(tasks, `connection/${connectionId}/${connection.revision}`, async () => {
      dispatch(refreshStarted(connectionId));
      try {
        const result = await fetchConnectionResult(connection, refreshHost);
        return await dispatch(
          runStorageTask("The new data couldn't be saved.", async () => {
            await dispatch(storeConnectionResult(result));
            return toThunkResult(result.attempt.lastError);
          }),
        );
      } finally {
        dispatch(refreshEnded(connectionId));
      }
    });
  };
}

function fetchTemplate(url: string): AsyncThunk<ThunkResult> {
  return (dispatch, getState, { refreshHost, tasks }) =>
    shareTask(tasks, `template/${url}`, async () => {
      const result = await fetchTemplateLink(url, selectTemplate(getState(), url), refreshHost);
      return dispatch(
        runStorageTask("The template couldn't be saved.", async () => {
          await dispatch(storeTemplateResult(result));
          return toThunkResult(result.error);
        }),
      );
    });
}

/** Runs the fetches, publishes once, and resolves to the first failure. */
function runRefresh(fetches: AsyncThunk<ThunkResult>[]): AsyncThunk<ThunkResult> {
  return async (dispatch) => {
    if (fetches.length === 0) return OK;
    const enqueueFetch = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
    const results = await Promise.all(fetches.map((fetch) => enqueueFetch(() => dispatch(fetch))));
    results.push(await dispatch(publishDesigns()));
    return results.find((result) => result.status === "error") ?? OK;
  };
}

export function refreshConnection(connectionId: string): AsyncThunk<ThunkResult> {
  return runRefresh([fetchConnection(connectionId)]);
}

export function refreshTemplate(url: string): AsyncThunk<ThunkResult> {
  return runRefresh([fetchTemplate(url)]);
}

export function refreshAllSources(): AsyncThunk<ThunkResult> {
  return (dispatch, getState) => {
    const state = getState();
    const drafts = Object.values(state.drafts).map((draft) => draft.design);
    const templateUrls = [...selectDesigns(state), ...drafts].map((design) => design.templateUrl);
    return dispatch(
      runRefresh([
        ...uniq(compact(templateUrls)).map(fetchTemplate),
        ...selectConnections(state).map(({ id }) => fetchConnection(id)),
      ]),
    );
  };
}

/** Refreshes the design's template, and those of its connections that have no recent attempt. */
export function refreshDesignSources(design: Design): AsyncThunk<ThunkResult> {
  return (dispatch, getState, { device }) =>
    dispatch(
      runRefresh([
        ...compact([design.templateUrl]).map(fetchTemplate),
        ...selectUsedConnections(getState(), design)
          .filter(({ lastFetchAt }) => isRefreshDue(lastFetchAt, device.getCurrentTime()))
          .map(({ id }) => fetchConnection(id)),
      ]),
    );
}
