/** Loads Snapshots on demand, and keeps each saved design's last good values current. */
import { parseStoredSnapshot } from "../core/refresh/connectionRefresh";
import type { Connection } from "../core/schema/connection";
import type { Design } from "../core/schema/design";
import { hashRecord } from "../publication/hashRecord";
import type { PreparedDesign } from "../publication/publicationInput";
import type { DesignValues } from "../storage/records";
import { readSnapshotRecord, writeRecord } from "../storage/recordStorage";
import { unreadableRecordFound } from "./appSlice";
import { connectionSaved, selectConnection } from "./connectionsSlice";
import { selectContent, selectUsedConnections } from "./contentSelectors";
import { selectDesign } from "./designsSlice";
import type { RootState } from "./rootReducer";
import { findSnapshotEntry, snapshotLoaded } from "./snapshotsSlice";
import { runOptionalStorageTask } from "./storageTask";
import { selectTemplate } from "./templatesSlice";
import type { AsyncThunk } from "./thunkTypes";
import { selectDesignValues, valuesResolved } from "./valuesSlice";

function loadSnapshot(connectionId: string): AsyncThunk {
  return runOptionalStorageTask(async (dispatch, getState, { keyValueStorage }) => {
    const connection = selectConnection(getState(), connectionId);
    if (!connection || findSnapshotEntry(getState().snapshots, connection)) return;
    const record = await readSnapshotRecord(keyValueStorage, connection).catch(
      () => ({ reason: "corrupt" }) as const,
    );
    if (record && "reason" in record) {
      dispatch(unreadableRecordFound({ kind: "snapshot", id: connectionId, ...record }));
    }
    const snapshot = record && "data" in record ? record.data : null;
    dispatch(snapshotLoaded(connection, snapshot && parseStoredSnapshot(connection, snapshot)));

    // A Snapshot is written first, so a failed connection write leaves `snapshotFetchedAt` outdated.
    if (snapshot && snapshot.fetchedAt !== connection.snapshotFetchedAt) {
      const repairedConnection = { ...connection, snapshotFetchedAt: snapshot.fetchedAt };
      dispatch(connectionSaved(repairedConnection));
      await writeRecord(keyValueStorage, "connection", repairedConnection);
    }
  });
}

export function loadSnapshots(connections: Connection[]): AsyncThunk {
  return async (dispatch, getState) => {
    for (const connection of connections) {
      if (findSnapshotEntry(getState().snapshots, connection)) continue;
      await dispatch(loadSnapshot(connection.id));
    }
  };
}

/** After a failed write, the stored `inputHash` differs, so the next launch resolves again. */
export function storeValues(values: DesignValues): AsyncThunk {
  return (dispatch, getState, { keyValueStorage }) => {
    dispatch(valuesResolved(values));
    return dispatch(
      runOptionalStorageTask(async () => {
        if (!selectDesign(getState(), values.designId)) return;
        await writeRecord(keyValueStorage, "values", values);
      }),
    );
  };
}

/** Leaves out the fetch status, so that a failed refresh loads no Snapshot. */
function selectInputHash(state: RootState, design: Design): string {
  return hashRecord([
    hashRecord(design),
    selectTemplate(state, design.templateUrl)?.snapshot?.payload,
    selectUsedConnections(state, design).map((connection) => [
      connection.revision,
      connection.snapshotFetchedAt,
      connection.headerRowIndex,
      connection.hasTotalsRow,
      connection.decimalSeparator,
      connection.dateOrder,
    ]),
  ]);
}

function updateValues(design: Design): AsyncThunk {
  return async (dispatch, getState) => {
    const values = selectDesignValues(getState(), design.id);
    const connections = selectUsedConnections(getState(), design);
    if (!values && connections.length === 0) return;
    if (values?.inputHash === selectInputHash(getState(), design)) return;
    await dispatch(loadSnapshots(connections));
    const inputHash = selectInputHash(getState(), design);
    const { lastGoodValues } = selectContent(getState(), design);
    await dispatch(storeValues({ designId: design.id, inputHash, lastGoodValues }));
  };
}

/** Brings the design's values up to date; an unchanged design needs no Snapshot and no write. */
export function prepareDesign(design: Design): AsyncThunk<PreparedDesign> {
  return async (dispatch, getState) => {
    await dispatch(updateValues(design));
    const state = getState();
    const values = selectDesignValues(state, design.id);
    return {
      contentHash: hashRecord([
        selectInputHash(state, design),
        values && hashRecord(values),
        selectUsedConnections(state, design).map((connection) => connection.lastStatus),
      ]),
      resolveContent: () => selectContent(state, design),
    };
  };
}
