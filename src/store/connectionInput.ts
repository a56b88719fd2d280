/** Turns the Connection Editor's fields into a request, filling in a secret that the user kept. */
import type { Connection } from "../core/schema/connection";
import {
  type Credential,
  decodeSecret,
  encodeSecret,
  getAuthFields,
  NO_CREDENTIAL,
} from "../core/sources/credentials";
import { createFetchFailure, type FetchFailure } from "../core/sources/fetchErrors";
import { getOrigin } from "../core/sources/httpUrl";
import { validateUrl } from "../core/sources/validation";
import type { SecretStore } from "../services/services";

type TargetFields = Pick<Connection, "type" | "url" | "sheetGid" | "authMode" | "queryParamName">;

/** Holds secrets: it must never become part of an action or of the state. */
export type ConnectionInput = TargetFields &
  Pick<Connection, "name" | "sheetTabName"> & {
    /** `null` for a new connection. */
    connectionId: string | null;
    /** The bearer token or query key; an empty string keeps the saved one. */
    secret: string;
    /** An empty value keeps that header's saved value. */
    headers: { name: string; value: string }[];
  };

export type ConnectionRequest = {
  ok: true;
  /** The fields whose change raises the connection's revision. */
  fields: TargetFields & Pick<Connection, "headerNames">;
  secret: string | null;
  /** The saved ref, when it already holds `secret`. */
  keptSecretRef: string | null;
};

/** A saved secret is sent only to the origin, and in the auth mode, that it was entered for. */
export function canKeepSecret(
  saved: Connection | undefined,
  input: Pick<ConnectionInput, "url" | "authMode">,
): boolean {
  if (!saved?.secretRef || saved.authMode !== input.authMode) return false;
  const origin = getOrigin(input.url);
  return origin !== null && origin === getOrigin(saved.url);
}

export async function readSavedSecret(
  saved: Connection | undefined,
  secretStore: SecretStore,
): Promise<string | null> {
  return saved?.secretRef ? secretStore.readSecret(saved.secretRef).catch(() => null) : null;
}

function buildCredential(input: ConnectionInput, savedSecret: string | null): Credential {
  const { authMode, queryParamName } = input;
  if (input.type === "sheet" || authMode === "none") return NO_CREDENTIAL;
  const secret = input.secret.trim() || (savedSecret ?? "");
  if (authMode === "bearer") return { authMode, token: secret };
  if (authMode === "query") return { authMode, name: queryParamName ?? "", value: secret };

  const saved = decodeSecret({ authMode, queryParamName, headerNames: [] }, savedSecret);
  const savedHeaders = saved?.authMode === "headers" ? saved.headers : [];
  const savedValues = new Map(savedHeaders.map(({ name, value }) => [name.toLowerCase(), value]));
  const headers = input.headers.map(({ name, value }) => ({
    name,
    value: value.trim() || (savedValues.get(name.trim().toLowerCase()) ?? ""),
  }));
  return { authMode, headers };
}

export async function buildConnectionRequest(
  input: ConnectionInput,
  saved: Connection | undefined,
  secretStore: SecretStore,
): Promise<ConnectionRequest | FetchFailure> {
  const urlError = validateUrl(input.url, input.type);
  if (urlError) return { ok: false, code: "invalid-url", message: urlError };

  const keptFrom = canKeepSecret(saved, input) ? saved : undefined;
  const savedSecret = await readSavedSecret(keptFrom, secretStore);
  const credential = buildCredential(input, savedSecret);
  const secret = encodeSecret(credential);
  const fields = {
    type: input.type,
    url: input.url.trim(),
    sheetGid: input.type === "sheet" ? input.sheetGid : null,
    ...getAuthFields(credential),
  };
  if (!decodeSecret(fields, secret)) return createFetchFailure("missing-secret");
  const keptSecretRef = keptFrom && secret && secret === savedSecret ? keptFrom.secretRef : null;
  return { ok: true, fields, secret, keptSecretRef };
}
