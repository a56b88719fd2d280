/** Refreshes a connection and orders the results, for the app and the widget extension alike. */
import type { Connection, Snapshot } from "../schema/connection";
import type { SlotData } from "../slots/resolveSlots";
import type { ConnectionSource } from "../sources/connectionSource";
import type { FetchFailure } from "../sources/fetchErrors";
import { fetchSnapshot } from "../sources/fetchSnapshot";
import { type ParsedSnapshot, parseSnapshot } from "../sources/parseSnapshot";
import { getRequestStart, isLaterRequest } from "./requestOrder";

export type RefreshHost = ConnectionSource & {
  readSecret: (secretRef: string) => Promise<string | null>;
  getCurrentTime: () => number;
};

export type ParsedResponse = { snapshot: Snapshot; parsedSnapshot: ParsedSnapshot };

export type ConnectionResult = {
  /** The connection with the status of this request alone. */
  attempt: Connection;
  /** `null` when the request failed. */
  response: ParsedResponse | null;
};

type FetchedResult =
  | { attempt: Connection; response: ParsedResponse }
  | { attempt: Connection; response: null; failure: FetchFailure };

/** Never rejects: an unreadable secret fails the attempt, and no request is sent. */
export async function fetchConnectionResult(
  connection: Connection,
  host: RefreshHost,
): Promise<FetchedResult> {
  const { id: connectionId, revision, secretRef } = connection;
  const fetchedAt = getRequestStart(connection.lastFetchAt, host.getCurrentTime());
  const secret = secretRef && (await host.readSecret(secretRef).catch(() => null));
  const result = await fetchSnapshot(connection, secret, host, host.getCurrentTime);
  const attempt: Connection = {
    ...connection,
    lastFetchAt: fetchedAt,
    lastStatus: result.ok ? "ok" : "error",
    lastError: result.ok ? null : result.message,
    lastErrorCode: result.ok ? null : result.code,
    snapshotFetchedAt: result.ok ? fetchedAt : null,
  };
  if (!result.ok) return { attempt, response: null, failure: result };
  const { payload, parsedSnapshot } = result;
  const snapshot = { connectionId, revision, fetchedAt, payload };
  return { attempt, response: { snapshot, parsedSnapshot } };
}

export function parseStoredSnapshot(
  connection: Connection,
  snapshot: Snapshot,
): ParsedResponse | null {
  const parsedSnapshot = parseSnapshot(connection.type, snapshot.payload);
  return parsedSnapshot && { snapshot, parsedSnapshot };
}

/** Drops the payload, which is not needed once it is stored. */
export function toSlotSnapshot(response: ParsedResponse): SlotData["snapshot"] {
  return { parsedSnapshot: response.parsedSnapshot, fetchedAt: response.snapshot.fetchedAt };
}

export function hasLaterSnapshot(attempt: Connection, current: Connection, now: number): boolean {
  return (
    attempt.revision === current.revision &&
    isLaterRequest(attempt.snapshotFetchedAt, current.snapshotFetchedAt, now)
  );
}

/** Another revision is ignored. Otherwise the latest request start wins, for status and Snapshot. */
export function mergeConnectionAttempt(
  current: Connection,
  attempt: Connection | null,
  now: number,
): Connection {
  if (attempt?.revision !== current.revision) return current;
  const isLater = isLaterRequest(attempt.lastFetchAt, current.lastFetchAt, now);
  const { lastFetchAt, lastStatus, lastError, lastErrorCode } = isLater ? attempt : current;
  const { snapshotFetchedAt } = hasLaterSnapshot(attempt, current, now) ? attempt : current;
  return { ...current, lastFetchAt, lastStatus, lastError, lastErrorCode, snapshotFetchedAt };
}
