/** Reads, writes and deletes single records without losing one that cannot be read. */
import noop from "lodash/noop";

import type { KeyValueStorage } from "../services/services";
import {
  type DecodedRecord,
  decodeRecord,
  encodeRecord,
  getBackupKey,
  getRecordId,
  getRecordKey,
  type RecordData,
  type RecordKind,
} from "./records";

export class NewerVersionError extends Error {}

/** Resolves to `null` when the record does not exist. */
export async function readRecord<Kind extends RecordKind>(
  storage: KeyValueStorage,
  kind: Kind,
  id: string,
): Promise<DecodedRecord<Kind> | null> {
  const text = await storage.getItem(getRecordKey(kind, id));
  return text === null ? null : decodeRecord(kind, id, text);
}

async function replaceRecord(
  storage: KeyValueStorage,
  kind: RecordKind,
  id: string,
  nextText: string | null,
): Promise<void> {
  const key = getRecordKey(kind, id);
  const storeText = (text: string | null): Promise<void> =>
    text === null ? storage.removeItem(key) : storage.setItem(key, text);

  const previousText = await storage.getItem(key);
  if (previousText === nextText) return;
  if (previousText !== null) {
    const previous = decodeRecord(kind, id, previousText);
    if ("reason" in previous) {
      if (previous.reason === "newer-version") {
        throw new NewerVersionError(`Record ${key} has a newer format version.`);
      }
      await storage.setItem(getBackupKey(kind, id), previousText);
    }
  }
  try {
    await storeText(nextText);
  } catch (error) {
    // AsyncStorage keeps a failed change in its in-memory manifest and flushes it with the next write.
    await storeText(previousText).catch(noop);
    throw error;
  }
}

export async function writeRecord<Kind extends RecordKind>(
  storage: KeyValueStorage,
  kind: Kind,
  data: RecordData[Kind],
): Promise<void> {
  await replaceRecord(storage, kind, getRecordId(kind, data), encodeRecord(kind, data));
}

export function deleteRecord(
  storage: KeyValueStorage,
  kind: RecordKind,
  id: string,
): Promise<void> {
  return replaceRecord(storage, kind, id, null);
}

/** Resolves to `null` when the connection has no Snapshot of its current revision. */
export async function readSnapshotRecord(
  storage: KeyValueStorage,
  connection: RecordData["connection"],
): Promise<DecodedRecord<"snapshot"> | null> {
  const record = await readRecord(storage, "snapshot", connection.id);
  return record && "data" in record && record.data.revision !== connection.revision ? null : record;
}
