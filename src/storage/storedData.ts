/** Operations on the whole storage: first launch, hydration and deletion. */
import sortBy from "lodash/sortBy";

import type { KeyValueStorage } from "../services/services";
import {
  decodeRecord,
  getRecordKey,
  isAppKey,
  parseRecordKey,
  type RecordAddress,
  type RecordData,
  type RecordKind,
  type UnreadableRecord,
} from "./records";
import { writeRecord } from "./recordStorage";
import { unbindSlots } from "./slotBindings";

export type StoredData = {
  designs: RecordData["design"][];
  connections: RecordData["connection"][];
  templates: RecordData["template"][];
  values: RecordData["values"][];
  counters?: RecordData["counters"];
  entitlement?: RecordData["entitlement"];
  preferences?: RecordData["preferences"];
  unreadableRecords: UnreadableRecord[];
};

export async function listRecords(storage: KeyValueStorage): Promise<RecordAddress[]> {
  return (await storage.getAllKeys()).flatMap((key) => parseRecordKey(key) ?? []);
}

export function getIdsOfKind(records: RecordAddress[], kind: RecordKind): string[] {
  return records.filter((record) => record.kind === kind).map((record) => record.id);
}

/** The counters are written last and never deleted, so their absence marks the first launch. */
export async function initializeStorage(
  storage: KeyValueStorage,
  createStarters: () => RecordData["design"][],
): Promise<void> {
  const records = await listRecords(storage);
  if (records.some((record) => record.kind === "counters")) return;
  const designIds = getIdsOfKind(records, "design");
  for (const design of createStarters()) {
    if (!designIds.includes(design.id)) await writeRecord(storage, "design", design);
  }
  await writeRecord(storage, "counters", { nonStarterSavedCount: 0 });
}

/** Deletes every key but the counters and the entitlement, unreadable records included. */
export async function deleteUserRecords(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(isAppKey);
  // Designs go first, so that an interruption leaves no design without its connection.
  for (const key of sortBy(keys, (key) => parseRecordKey(key)?.kind !== "design")) {
    const kind = parseRecordKey(key)?.kind;
    if (kind !== "counters" && kind !== "entitlement") await storage.removeItem(key);
  }
}

/** Reads everything that the first screen needs. Snapshots are large and load on demand. */
export async function readStoredData(storage: KeyValueStorage): Promise<StoredData> {
  const records = (await listRecords(storage)).filter((record) => record.kind !== "snapshot");
  const texts = new Map(
    await storage.multiGet(records.map(({ kind, id }) => getRecordKey(kind, id))),
  );
  const unreadableRecords: UnreadableRecord[] = [];

  function decodeRecords<Kind extends RecordKind>(kind: Kind): RecordData[Kind][] {
    return getIdsOfKind(records, kind).flatMap((id) => {
      const decoded = decodeRecord(kind, id, texts.get(getRecordKey(kind, id)) ?? "");
      if ("data" in decoded) return [decoded.data];
      unreadableRecords.push({ kind, id, reason: decoded.reason });
      return [];
    });
  }

  // Deleting a connection's record commits the deletion, even if its designs were not rewritten.
  const connectionIds = getIdsOfKind(records, "connection");
  return {
    designs: decodeRecords("design").map((design) =>
      unbindSlots(design, (connectionId) => !connectionIds.includes(connectionId)),
    ),
    connections: decodeRecords("connection"),
    templates: decodeRecords("template"),
    values: decodeRecords("values"),
    counters: decodeRecords("counters")[0],
    entitlement: decodeRecords("entitlement")[0],
    preferences: decodeRecords("preferences")[0],
    unreadableRecords,
  };
}
