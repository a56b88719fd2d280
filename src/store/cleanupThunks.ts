/** Removes obsolete photos, secrets, cached records and storage warnings. The next run retries. */
import { getTemplateId } from "../core/refresh/templateRefresh";
import type { Connection } from "../core/schema/connection";
import type { Design } from "../core/schema/design";
import type { RecordAddress } from "../storage/records";
import { deleteRecord, readRecord } from "../storage/recordStorage";
import { deleteSecrets, getSecretConnectionId } from "../storage/secrets";
import { getIdsOfKind, listRecords } from "../storage/storedData";
import { unreadableRecordCleared } from "./appSlice";
import { selectConnection } from "./connectionsSlice";
import { selectDesigns } from "./designsSlice";
import { selectDraftVersions } from "./draftsSlice";
import type { RootState } from "./rootReducer";
import { runOptionalStorageTask } from "./storageTask";
import { templateDeleted } from "./templatesSlice";
import type { AsyncThunk } from "./thunkTypes";

/** Returns `null` while a design is unreadable, because it can refer to any photo or template. */
function selectReferringDesigns(state: RootState): Design[] | null {
  if (getIdsOfKind(state.app.unreadableRecords, "design").length > 0) return null;
  return [...selectDesigns(state), ...selectDraftVersions(state)];
}

export function deleteUnusedPhotos(): AsyncThunk {
  return runOptionalStorageTask(async (_, getState, { photoLibrary, tasks }) => {
    const fileNames = await photoLibrary.listPhotos();
    const designs = selectReferringDesigns(getState());
    if (!designs || tasks.photoImportCount > 0) return;
    const usedNames = new Set(designs.map((design) => design.photoUri));
    for (const fileName of fileNames) {
      if (!usedNames.has(fileName)) await photoLibrary.deletePhoto(fileName);
    }
  });
}

export function deleteUnusedRecords(): AsyncThunk {
  return runOptionalStorageTask(async (dispatch, getState, { keyValueStorage }) => {
    const records = await listRecords(keyValueStorage);
    const ownerIds: { [Kind in RecordAddress["kind"]]?: string[] } = {
      values: getIdsOfKind(records, "design"),
      snapshot: getIdsOfKind(records, "connection"),
      template: selectReferringDesigns(getState())?.flatMap(({ templateUrl }) =>
        templateUrl ? getTemplateId(templateUrl) : [],
      ),
    };
    for (const { kind, id } of records) {
      if (ownerIds[kind]?.includes(id) ?? true) continue;
      await deleteRecord(keyValueStorage, kind, id);
      if (kind === "template") dispatch(templateDeleted(id));
    }
  });
}

/** Stops reporting each unreadable record that has since been replaced or deleted. */
export function clearObsoleteWarnings(): AsyncThunk {
  return runOptionalStorageTask(async (dispatch, getState, { keyValueStorage }) => {
    for (const { kind, id } of getState().app.unreadableRecords) {
      // These are never replaced, and their entries protect their photos, secrets and files.
      if (kind === "design" || kind === "connection") continue;
      const record = await readRecord(keyValueStorage, kind, id);
      if (!record || "data" in record) dispatch(unreadableRecordCleared({ kind, id }));
    }
  });
}

/** The extension uses a replaced secret until its successor is in `publishedConnections`. */
export function deleteUnusedSecrets(publishedConnections: Connection[]): AsyncThunk {
  return runOptionalStorageTask((_, getState, { secretStore }) => {
    const state = getState();
    const unreadableIds = getIdsOfKind(state.app.unreadableRecords, "connection");
    return deleteSecrets(secretStore, (secretRef) => {
      const connectionId = getSecretConnectionId(secretRef);
      const connection = selectConnection(state, connectionId);
      if (!connection) return !unreadableIds.includes(connectionId);
      const isPublished = publishedConnections.some(
        ({ id, revision }) => id === connectionId && revision === connection.revision,
      );
      return isPublished && connection.secretRef !== secretRef;
    });
  });
}
