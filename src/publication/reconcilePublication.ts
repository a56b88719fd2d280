/** Makes the App Group match the saved state. Idempotent; callers serialize it. */
import {
  getFilePath,
  INDEX_PATH,
  readConnectionFile,
  readDesignIndex,
} from "../core/refresh/appGroupFiles";
import { getTemplateId } from "../core/refresh/templateRefresh";
import type { Connection } from "../core/schema/connection";
import type { Services } from "../services/services";
import { readSnapshotRecord } from "../storage/recordStorage";
import { getIdsOfKind } from "../storage/storedData";
import { createFileWriter, type FileWriter, type PublicationCache } from "./fileWriter";
import { hashRecord } from "./hashRecord";
import { findObsoletePaths } from "./obsoletePaths";
import type { PublicationInput } from "./publicationInput";
import { publishDesign } from "./publishDesign";

/** Half a frame, so that a long reconciliation leaves the interface responsive. */
const TIME_SLICE_MS = 8;

async function publishSnapshot(
  connection: Connection,
  writer: FileWriter,
  { keyValueStorage, widgetBridge }: Services,
): Promise<void> {
  const path = getFilePath("published", "snapshots", connection.id);
  const published = writer.existingPaths.has(path)
    ? await readConnectionFile(widgetBridge, "published", connection.id).catch(() => null)
    : null;
  const { revision, snapshotFetchedAt } = connection;
  if (published?.revision === revision && published.snapshotFetchedAt === snapshotFetchedAt) return;
  const record = await readSnapshotRecord(keyValueStorage, connection);
  if (record && "data" in record) await widgetBridge.writeFile(path, JSON.stringify(record.data));
}

async function publishConnection(
  connection: Connection,
  writer: FileWriter,
  services: Services,
): Promise<void> {
  const path = getFilePath("published", "connections", connection.id);
  await writer.writeJson(path, hashRecord(connection), async () => {
    // The connection's file is written last, so its fingerprint also covers the large Snapshot.
    await publishSnapshot(connection, writer, services);
    return connection;
  });
}

async function publishIndex(
  input: PublicationInput,
  writer: FileWriter,
  { widgetBridge }: Services,
): Promise<void> {
  const unreadableIds = getIdsOfKind(input.unreadableRecords, "design");
  const previousEntries = unreadableIds.length > 0 ? await readDesignIndex(widgetBridge) : [];
  const designs = [
    ...input.designs,
    ...previousEntries.filter(({ id }) => unreadableIds.includes(id)),
  ]
    .filter(({ id }) => writer.existingPaths.has(getFilePath("published", "designs", id)))
    .map(({ id, name, size }) => ({ id, name, size }));
  if (designs.length > 0 || writer.existingPaths.has(INDEX_PATH)) {
    await writer.writeJson(INDEX_PATH, hashRecord(designs), () => ({ designs }));
  }
}

/** Resolves to false when a step failed; the other steps still run. */
export async function reconcilePublication(
  input: PublicationInput,
  services: Services,
  cache: PublicationCache,
): Promise<boolean> {
  const { widgetBridge } = services;
  const writer = await createFileWriter(widgetBridge, cache);
  const linkedUrls = new Set(input.designs.map((design) => design.templateUrl));

  // Each file is written before the file that refers to it, and deleted after.
  const steps: (() => Promise<void>)[] = [
    ...input.connections.map((connection) => () => publishConnection(connection, writer, services)),
    ...input.templates
      .filter((template) => linkedUrls.has(template.url))
      .map((template) => () => {
        const path = getFilePath("published", "templates", getTemplateId(template.url));
        return writer.writeJson(path, hashRecord(template), () => template);
      }),
    ...input.designs.map(
      (design) => async () =>
        publishDesign(design, await input.prepareDesign(design), writer, services),
    ),
    () => publishIndex(input, writer, services),
  ];

  let isComplete = await runSteps(steps);
  // After a failed write, a file that is still published can refer to an obsolete one.
  if (isComplete) {
    const obsoletePaths = findObsoletePaths([...writer.existingPaths], input);
    isComplete = await runSteps(obsoletePaths.map((path) => () => widgetBridge.deleteFile(path)));
  }
  if (cache.isReloadPending) {
    await widgetBridge.reloadWidgets();
    cache.isReloadPending = false;
  }
  return isComplete;
}

async function runSteps(steps: (() => Promise<void>)[]): Promise<boolean> {
  let isComplete = true;
  let sliceStartedAt = Date.now();
  for (const step of steps) {
    await step().catch(() => (isComplete = false));
    if (Date.now() - sliceStartedAt >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartedAt = Date.now();
    }
  }
  return isComplete;
}
