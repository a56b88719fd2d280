/** Converts a Credential to and from its two stored parts: connection fields and a keychain secret. */
import * as v from "valibot";

import { parseJson } from "../refresh/parseJson";
import type { Connection } from "../schema/connection";
import { createRecordSchema } from "../schema/fields";

export type Credential =
  | { authMode: "none" }
  | { authMode: "bearer"; token: string }
  | { authMode: "headers"; headers: { name: string; value: string }[] }
  | { authMode: "query"; name: string; value: string };

type AuthFields = Pick<Connection, "authMode" | "queryParamName" | "headerNames">;

export const NO_CREDENTIAL: Credential = { authMode: "none" };

/** The `token` production of RFC 9110. */
export const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
export const RESERVED_HEADER_NAME_PATTERN = /^(?:host|content-length)$/i;
export const HEADER_VALUE_PATTERN = /^[\t -~]+$/;

const headersSchema = createRecordSchema(
  v.pipe(
    v.string(),
    v.regex(HEADER_NAME_PATTERN),
    v.check((name) => !RESERVED_HEADER_NAME_PATTERN.test(name)),
  ),
  v.pipe(v.string(), v.regex(HEADER_VALUE_PATTERN)),
);

export function getAuthFields(credential: Credential): AuthFields {
  return {
    authMode: credential.authMode,
    queryParamName: credential.authMode === "query" ? credential.name.trim() : null,
    headerNames: credential.authMode === "headers" ? Object.keys(getAuthHeaders(credential)) : [],
  };
}

export function getAuthHeaders(credential: Credential): Record<string, string> {
  if (credential.authMode === "bearer") return { Authorization: `Bearer ${credential.token}` };
  if (credential.authMode !== "headers") return {};
  return Object.fromEntries(
    credential.headers.map(({ name, value }) => [name.trim(), value.trim()]),
  );
}

/** Returns the keychain value; in `headers` mode it is a JSON object of name to value. */
export function encodeSecret(credential: Credential): string | null {
  switch (credential.authMode) {
    case "none":
      return null;
    case "bearer":
      return credential.token.trim().replace(/^bearer\s+/i, "");
    case "headers":
      return JSON.stringify(getAuthHeaders(credential));
    case "query":
      return credential.value.trim();
  }
}

/** Returns `null` when `secret` is absent or cannot be sent in the connection's `authMode`. */
export function decodeSecret(
  { authMode, queryParamName }: AuthFields,
  secret: string | null,
): Credential | null {
  if (authMode === "none") return NO_CREDENTIAL;
  if (!secret) return null;
  if (authMode === "bearer") {
    return HEADER_VALUE_PATTERN.test(secret) ? { authMode, token: secret } : null;
  }
  if (authMode === "query") {
    // encodeURIComponent throws on an unpaired surrogate.
    if (!queryParamName || /\p{Cs}/u.test(`${queryParamName}=${secret}`)) return null;
    return { authMode, name: queryParamName, value: secret };
  }
  const entries = Object.entries(parseJson(secret, headersSchema) ?? {});
  const headers = entries.map(([name, value]) => ({ name, value }));
  return headers.length > 0 ? { authMode, headers } : null;
}
