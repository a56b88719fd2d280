/** Fetches a connection and returns a payload that is valid and free of its secrets. */
import type { Connection } from "../schema/connection";
import type { ConnectionSource } from "./connectionSource";
import { decodeSecret, NO_CREDENTIAL } from "./credentials";
import { createFetchFailure, type FetchFailure } from "./fetchErrors";
import { fetchSheet } from "./fetchSheet";
import { fetchText } from "./fetchText";
import { type ParsedSnapshot, parseSnapshot } from "./parseSnapshot";
import { redactJson } from "./redaction";

type FetchSnapshotResult =
  | { ok: true; payload: string; parsedSnapshot: ParsedSnapshot }
  | FetchFailure;

/** Never rejects. `getCurrentTime` measures the timeout, which all redirects share. */
export async function fetchSnapshot(
  connection: Connection,
  secret: string | null,
  source: ConnectionSource,
  getCurrentTime: () => number,
): Promise<FetchSnapshotResult> {
  const isSheet = connection.type === "sheet";
  const credential = isSheet ? NO_CREDENTIAL : decodeSecret(connection, secret);
  if (!credential) return createFetchFailure("missing-secret");
  const result = isSheet
    ? await fetchSheet(connection, source, getCurrentTime)
    : await fetchText(connection.url, source, getCurrentTime, credential);
  if (!result.ok) return result;

  let parsedSnapshot = parseSnapshot(connection.type, result.text);
  const payload = parsedSnapshot ? redactJson(result.text, credential) : result.text;
  if (payload !== result.text) parsedSnapshot = parseSnapshot(connection.type, payload);
  return parsedSnapshot
    ? { ok: true, payload, parsedSnapshot }
    : createFetchFailure("invalid-payload");
}
