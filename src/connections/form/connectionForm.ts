/** The Connection Editor's values, their validation, and what a pasted URL does to them. */
import { type FieldErrors, type FieldPath, type Resolver, set } from "react-hook-form";

import type { Connection } from "../../core/schema/connection";
import type { Credential } from "../../core/sources/credentials";
import { getOrigin } from "../../core/sources/httpUrl";
import { isWordPair, type PastedUrl } from "../../core/sources/pastedUrl";
import { parseSheetLink } from "../../core/sources/sheetLink";
import {
  validateHeaderName,
  validateHeaderValue,
  validateQueryParamName,
  validateUrl,
} from "../../core/sources/validation";
import { canKeepSecret, type ConnectionInput } from "../../store/connectionInput";

/** Holds secrets, so it exists only in the form's own state. */
export type ConnectionFormValues = ConnectionInput & { queryParamName: string };

export const EMPTY_HEADER = { name: "", value: "" };

export function createFormValues(saved: Connection | undefined): ConnectionFormValues {
  const headers = saved?.headerNames.map((name) => ({ name, value: "" })) ?? [];
  return {
    connectionId: saved?.id ?? null,
    name: saved?.name ?? "",
    type: saved?.type ?? "sheet",
    url: saved?.url ?? "",
    sheetGid: saved?.sheetGid ?? null,
    sheetTabName: saved?.sheetTabName ?? null,
    authMode: saved?.authMode ?? "none",
    queryParamName: saved?.queryParamName ?? "",
    secret: "",
    headers: headers.length > 0 ? headers : [EMPTY_HEADER],
  };
}

/**
 * True when an empty secret field keeps the saved value. `secretOwner` is the saved connection,
 * provided that the keychain still has its secret.
 */
export function isSecretKept(
  secretOwner: Connection | undefined,
  values: Pick<ConnectionFormValues, "url" | "authMode">,
  headerName?: string,
): boolean {
  if (!secretOwner || !canKeepSecret(secretOwner, values)) return false;
  return (
    headerName === undefined ||
    secretOwner.headerNames.some((name) => isSameHeader(name, headerName))
  );
}

function isSameHeader(firstName: string, secondName: string): boolean {
  return firstName.trim().toLowerCase() === secondName.trim().toLowerCase();
}

/** Only the fields of the selected type and auth mode are validated. */
function validateValues(
  values: ConnectionFormValues,
  secretOwner: Connection | undefined,
  reportError: (path: FieldPath<ConnectionFormValues>, message: string | null) => void,
): void {
  function validateSecret(secret: string, headerName?: string): string | null {
    const isKept = secret.trim() === "" && isSecretKept(secretOwner, values, headerName);
    // A query key is percent-encoded, so it can hold characters that a header cannot.
    const isEncodable = values.authMode === "query" && /^.+$/.test(secret.trim());
    return isKept || isEncodable ? null : validateHeaderValue(secret);
  }

  const { type, authMode, headers } = values;
  reportError("url", validateUrl(values.url, type));
  reportError("name", values.name.trim() === "" ? "Enter a name." : null);
  if (type === "sheet" || authMode === "none") return;
  if (authMode === "query")
    reportError("queryParamName", validateQueryParamName(values.queryParamName));
  if (authMode !== "headers") return reportError("secret", validateSecret(values.secret));
  headers.forEach(({ name, value }, index) => {
    const isDuplicate = headers.slice(0, index).some((header) => isSameHeader(header.name, name));
    const duplicateError = isDuplicate ? "This header is already listed." : null;
    reportError(`headers.${index}.name`, validateHeaderName(name) ?? duplicateError);
    reportError(`headers.${index}.value`, validateSecret(value, name));
  });
}

export function createFormResolver(
  secretOwner: Connection | undefined,
): Resolver<ConnectionFormValues> {
  return (values) => {
    const errors: FieldErrors<ConnectionFormValues> = {};
    validateValues(values, secretOwner, (path, message) => {
      if (message) set(errors, path, { type: "validate", message });
    });
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
  };
}

/** Appends a number to `name` while another connection has it. */
export function createUniqueName(name: string, existingNames: string[]): string {
  let uniqueName = name;
  for (let suffix = 2; existingNames.includes(uniqueName); suffix++)
    uniqueName = `${name} ${suffix}`;
  return uniqueName;
}

function getCredentialValues(credential: Credential): Partial<ConnectionFormValues> {
  switch (credential.authMode) {
    case "none":
      return {};
    case "bearer":
      return { authMode: "bearer", secret: credential.token };
    case "headers":
      return credential;
    case "query":
      return { authMode: "query", queryParamName: credential.name, secret: credential.value };
  }
}

/**
 * Returns the values that change when `pastedUrl` replaces `previousUrl`. Secrets that were entered
 * for another origin are cleared, because a paste is tested without a further tap.
 */
export function getPastedValues(
  values: ConnectionFormValues,
  previousUrl: string,
  { type, url, sheetGid, credential }: PastedUrl,
): Partial<ConnectionFormValues> {
  const isOriginChanged = previousUrl !== "" && getOrigin(previousUrl) !== getOrigin(url);
  // Beside a token or headers, a pair such as `token=ETH` is an ordinary parameter.
  const isParameter =
    credential.authMode === "query" &&
    isWordPair(`${credential.name}=${credential.value}`) &&
    (values.authMode === "bearer" || values.authMode === "headers");
  const isTabKept =
    type === "sheet" &&
    sheetGid === null &&
    parseSheetLink(url)?.id === parseSheetLink(previousUrl)?.id;
  return {
    type,
    ...(!isTabKept && { sheetGid, sheetTabName: null }),
    ...(isOriginChanged && {
      secret: "",
      headers: values.headers.map(({ name }) => ({ name, value: "" })),
    }),
    ...(!isParameter && { url, ...getCredentialValues(credential) }),
  };
}

/** True when one edit inserted several characters, which a keystroke cannot. */
export function isPastedChange(previousText: string, text: string): boolean {
  const maxLength = Math.min(previousText.length, text.length);
  let keptLength = 0;
  while (keptLength < maxLength && previousText[keptLength] === text[keptLength]) keptLength++;
  for (
    let offset = -1;
    keptLength < maxLength && previousText.at(offset) === text.at(offset);
    offset--
  )
    keptLength++;
  return text.length - keptLength > 1;
}
