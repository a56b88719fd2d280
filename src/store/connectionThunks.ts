/** Test, save and delete. They are plain thunks, since `createAsyncThunk` puts arguments in actions. */
import isEqual from "lodash/isEqual";
import noop from "lodash/noop";

import { fetchConnectionResult } from "../core/refresh/connectionRefresh";
import { isRefreshDue } from "../core/refresh/requestOrder";
import {
  type Connection,
  createConnection,
  type FetchErrorCode,
  type ReadOptions,
} from "../core/schema/connection";
import type { ParsedSnapshot } from "../core/sources/parseSnapshot";
import { fetchSheetTabs, type SheetTab } from "../core/sources/sheetTabs";
import { deleteRecord, writeRecord } from "../storage/recordStorage";
import { addSecret, createSecretRef } from "../storage/secrets";
import {
  buildConnectionRequest,
  type ConnectionInput,
  type ConnectionRequest,
  readSavedSecret,
} from "./connectionInput";
import { connectionSaved, selectConnection } from "./connectionsSlice";
import { selectDesigns } from "./designsSlice";
import { commitChange } from "./publicationThunks";
import { refreshConnection } from "./refreshThunks";
import { storeConnectionResult } from "./resultThunks";
import { connectionDeleted } from "./sharedActions";
import { OK } from "./storageTask";
import type { AsyncThunk, Failure, ThunkResult } from "./thunkTypes";

export type TestResult =
  | { status: "ok"; parsedSnapshot: ParsedSnapshot }
  | (Failure & { code: FetchErrorCode });

const SAVE_FAILURE_SUMMARY = "This connection couldn't be saved.";
const CONNECTION_NOT_FOUND: Failure = {
  status: "error",
  message: "This connection no longer exists.",
};

function getRequestKey({ fields, secret }: ConnectionRequest): string {
  return JSON.stringify([fields, secret]);
}

/** Stores nothing. */
export function testConnection(input: ConnectionInput): AsyncThunk<TestResult> {
  return async (_, getState, { refreshHost, secretStore, tasks }) => {
    const saved = selectConnection(getState(), input.connectionId);
    const request = await buildConnectionRequest(input, saved, secretStore);
    if (!request.ok) return { status: "error", code: request.code, message: request.message };
    const result = await fetchConnectionResult(
      createConnection({ id: "test", ...saved, ...request.fields, secretRef: "test" }),
      { ...refreshHost, readSecret: async () => request.secret },
    );
    tasks.testedRequest = result.response && { requestKey: getRequestKey(request), ...result };
    return result.response
      ? { status: "ok", parsedSnapshot: result.response.parsedSnapshot }
      : { status: "error", code: result.failure.code, message: result.failure.message };
  };
}

function storeTestedResult(connection: Connection, request: ConnectionRequest): AsyncThunk {
  return async (dispatch, _, { device, tasks }) => {
    const tested = tasks.testedRequest;
    tasks.testedRequest = null;
    if (tested?.requestKey !== getRequestKey(request)) return;
    if (isRefreshDue(tested.attempt.lastFetchAt, device.getCurrentTime())) return;
    const { id, revision } = connection;
    const snapshot = { ...tested.response.snapshot, connectionId: id, revision };
    const attempt = { ...tested.attempt, id, revision };
    await dispatch(storeConnectionResult({ attempt, response: { ...tested.response, snapshot } }));
  };
}

/** A changed request starts a new revision. ReadOptions carry over only for the same URL and tab. */
function applyRequest(
  saved: Connection,
  fields: ConnectionRequest["fields"] & Pick<Connection, "secretRef">,
): Connection {
  if (isEqual({ ...saved, ...fields }, saved)) return saved;
  const { id, revision, headerRowIndex, hasTotalsRow, decimalSeparator, dateOrder } = saved;
  const isSameSource = saved.url === fields.url && saved.sheetGid === fields.sheetGid;
  return createConnection({
    ...fields,
    ...(isSameSource && { headerRowIndex, hasTotalsRow, decimalSeparator, dateOrder }),
    id,
    revision: revision + 1,
  });
}

function storeConnection(connection: Connection): AsyncThunk<ThunkResult> {
  return async (dispatch, _, { keyValueStorage }) => {
    await writeRecord(keyValueStorage, "connection", connection);
    dispatch(connectionSaved(connection));
    return OK;
  };
}

function storeConnectionInput(id: string, input: ConnectionInput): AsyncThunk<ThunkResult> {
  return async (dispatch, getState, { device, secretStore }) => {
    const saved = selectConnection(getState(), id);
    if (input.connectionId && !saved) return CONNECTION_NOT_FOUND;
    const request = await buildConnectionRequest(input, saved, secretStore);
    if (!request.ok) return { status: "error", message: request.message };

    // A new secret gets a new ref, so that a request for the previous URL can never read it.
    let secretRef = request.keptSecretRef;
    if (request.secret !== null && secretRef === null) {
      secretRef = createSecretRef(id, device.createId());
      await addSecret(secretStore, secretRef, request.secret);
    }
    const fields = { ...request.fields, secretRef };
    const connection: Connection = {
      ...(saved ? applyRequest(saved, fields) : createConnection({ id, ...fields })),
      name: input.name.trim(),
      sheetTabName: input.type === "sheet" ? input.sheetTabName : null,
    };
    await dispatch(storeConnection(connection));
    await dispatch(storeTestedResult(connection, request)).catch(noop);
    return OK;
  };
}

/** Reuses a recent successful Test of the same request; otherwise a fetch starts after the write. */
export function saveConnection(
  input: ConnectionInput,
): AsyncThunk<ThunkResult<{ connectionId: string }>> {
  return async (dispatch, getState, { device }) => {
    const connectionId = input.connectionId ?? device.createId();
    const result = await dispatch(
      commitChange(SAVE_FAILURE_SUMMARY, storeConnectionInput(connectionId, input)),
    );
    if (result.status === "error") return result;
    if (selectConnection(getState(), connectionId)?.lastStatus !== "ok") {
      void dispatch(refreshConnection(connectionId));
    }
    return { status: "ok", connectionId };
  };
}

export function changeReadOptions(
  connectionId: string,
  readOptions: Partial<ReadOptions>,
): AsyncThunk<ThunkResult> {
  return commitChange(SAVE_FAILURE_SUMMARY, async (dispatch, getState) => {
    const saved = selectConnection(getState(), connectionId);
    return saved ? dispatch(storeConnection({ ...saved, ...readOptions })) : CONNECTION_NOT_FOUND;
  });
}

/** The slots of saved designs and open drafts become empty typed slots. */
export function deleteConnection(connectionId: string): AsyncThunk<ThunkResult> {
  return commitChange(
    "This connection couldn't be deleted.",
    async (dispatch, getState, { keyValueStorage }) => {
      const previousDesigns = new Set(selectDesigns(getState()));
      await deleteRecord(keyValueStorage, "connection", connectionId);
      dispatch(connectionDeleted(connectionId));
      for (const design of selectDesigns(getState())) {
        // Hydration clears the slots again if this write fails.
        if (!previousDesigns.has(design))
          await writeRecord(keyValueStorage, "design", design).catch(noop);
      }
      return OK;
    },
  );
}

/** False after a restore to a new iPhone, which does not carry the keychain item over. */
export function hasSavedSecret(connectionId: string): AsyncThunk<boolean> {
  return async (_, getState, { secretStore }) =>
    (await readSavedSecret(selectConnection(getState(), connectionId), secretStore)) !== null;
}

export function listSheetTabs(url: string): AsyncThunk<SheetTab[]> {
  return (_dispatch, _getState, { refreshHost }) =>
    fetchSheetTabs(url, refreshHost, refreshHost.getCurrentTime);
}
