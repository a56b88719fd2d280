/** Brings one connection or template up to date inside the extension, through the App Group. */
import {
  getFilePath,
  readConnectionFile,
  readSnapshotFile,
  readTemplateFile,
} from "../refresh/appGroupFiles";
import {
  type ConnectionResult,
  fetchConnectionResult,
  hasLaterSnapshot,
  mergeConnectionAttempt,
  type ParsedResponse,
  parseStoredSnapshot,
  toSlotSnapshot,
} from "../refresh/connectionRefresh";
import {
  fetchTemplateLink,
  getTemplateId,
  mergeTemplateLinks,
  type TemplateLink,
} from "../refresh/templateRefresh";
import type { Connection, TemplateSnapshot } from "../schema/connection";
import type { SlotData } from "../slots/resolveSlots";
import type { RequestBudget } from "./requestBudget";
import type { TimelineHost } from "./timelineTypes";

type ConnectionState = {
  /** The published connection with the latest status of either process. */
  connection: Connection;
  refreshed: Connection | null;
  isRefreshedSnapshotLater: boolean;
};

/** The timeline is built from memory, so a failed write costs only a later request. */
export function writeJsonFile(host: TimelineHost, path: string, data: object): Promise<boolean> {
  return host.writeFile(path, JSON.stringify(data)).then(
    () => true,
    () => false,
  );
}

export async function readConnectionState(
  host: TimelineHost,
  connectionId: string,
): Promise<ConnectionState | null> {
  const published = await readConnectionFile(host, "published", connectionId);
  if (!published) return null;
  const file = await readConnectionFile(host, "refreshed", connectionId);
  const refreshed = file?.revision === published.revision ? file : null;
  const now = host.getCurrentTime();
  return {
    connection: mergeConnectionAttempt(published, refreshed, now),
    refreshed,
    isRefreshedSnapshotLater: refreshed !== null && hasLaterSnapshot(refreshed, published, now),
  };
}

async function readLatestResponse(
  host: TimelineHost,
  { connection, isRefreshedSnapshotLater }: ConnectionState,
): Promise<ParsedResponse | null> {
  const snapshot =
    (isRefreshedSnapshotLater && (await readSnapshotFile(host, "refreshed", connection))) ||
    (await readSnapshotFile(host, "published", connection));
  return snapshot && parseStoredSnapshot(connection, snapshot);
}

async function writeConnectionResult(
  host: TimelineHost,
  refreshed: Connection | null,
  { attempt, response }: ConnectionResult,
): Promise<void> {
  const now = host.getCurrentTime();
  if (response && (!refreshed || hasLaterSnapshot(attempt, refreshed, now))) {
    const snapshotPath = getFilePath("refreshed", "snapshots", attempt.id);
    if (!(await writeJsonFile(host, snapshotPath, response.snapshot))) return;
  }
  const connection = refreshed ? mergeConnectionAttempt(refreshed, attempt, now) : attempt;
  await writeJsonFile(host, getFilePath("refreshed", "connections", attempt.id), connection);
}

/**
 * Resolves to `undefined` when the app has deleted the connection. A stored Snapshot is read only
 * if `needsSnapshot` is true for its fetch time.
 */
export async function loadSlotData(
  host: TimelineHost,
  budget: RequestBudget,
  initialConnection: Connection,
  needsSnapshot: (fetchedAt: string | null) => boolean,
): Promise<SlotData | undefined> {
  const { id, lastFetchAt } = initialConnection;
  const fetched = await budget.fetchIfDue(lastFetchAt, (boundedHost) =>
    fetchConnectionResult(initialConnection, boundedHost),
  );

  // The app can edit, refresh or delete the connection during the request.
  const state = await readConnectionState(host, id);
  if (!state) return undefined;
  const result = fetched?.attempt.revision === state.connection.revision ? fetched : null;
  if (result) await writeConnectionResult(host, state.refreshed, result);

  const now = host.getCurrentTime();
  const connection = mergeConnectionAttempt(state.connection, result?.attempt ?? null, now);
  let response: ParsedResponse | null = null;
  if (result && hasLaterSnapshot(result.attempt, state.connection, now)) {
    response = result.response;
  } else if (needsSnapshot(connection.snapshotFetchedAt)) {
    response = await readLatestResponse(host, state);
  }
  return { connection, snapshot: response && toSlotSnapshot(response) };
}

async function readTemplateLink(host: TimelineHost, url: string): Promise<TemplateLink | null> {
  const published = await readTemplateFile(host, "published", url);
  const refreshed = await readTemplateFile(host, "refreshed", url);
  return refreshed ? mergeTemplateLinks(published, refreshed, host.getCurrentTime()) : published;
}

/** Resolves to the last good response of `url`. */
export async function loadTemplateSnapshot(
  host: TimelineHost,
  budget: RequestBudget,
  url: string,
): Promise<TemplateSnapshot | null> {
  const previous = await readTemplateLink(host, url);
  const result = await budget.fetchIfDue(previous?.attemptedAt ?? null, (boundedHost) =>
    fetchTemplateLink(url, previous, boundedHost),
  );
  if (!result) return previous?.snapshot ?? null;
  const link = mergeTemplateLinks(await readTemplateLink(host, url), result, host.getCurrentTime());
  await writeJsonFile(host, getFilePath("refreshed", "templates", getTemplateId(url)), link);
  return link.snapshot;
}
