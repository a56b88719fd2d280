/** The message for each way that a fetch fails. No message contains request or response text. */
import type { FetchErrorCode } from "../schema/connection";

export type FetchFailure = { ok: false; code: FetchErrorCode; message: string };

const FETCH_ERROR_MESSAGES: Record<FetchErrorCode, string> = {
  offline: "No connection",
  timeout: "No answer after 15 seconds",
  "too-large": "The data is larger than 512 KB",
  "invalid-url": "This link can't be used",
  "missing-secret": "The secret for this connection is missing",
  "insecure-redirect": "The link redirects to an address that isn't secure",
  "too-many-redirects": "The link redirects too many times",
  "sheet-not-shared": "Sheet isn't shared with anyone who has the link",
  "sheet-tab-missing": "This tab is no longer in the sheet",
  "sheet-deleted": "This sheet was deleted or doesn't exist",
  "sheet-excel-upload": "This is an Excel file, not a Google Sheet",
  unauthorized: "The server refused access",
  "not-found": "Nothing was found at this link",
  "rate-limited": "Too many requests for now",
  "http-error": "The server answered with an error",
  "invalid-payload": "The answer isn't data that Inlay can read",
};

export function createFetchFailure(code: FetchErrorCode): FetchFailure {
  return { ok: false, code, message: FETCH_ERROR_MESSAGES[code] };
}

const ERROR_CODES_BY_STATUS: Record<number, FetchErrorCode | undefined> = {
  401: "unauthorized",
  403: "unauthorized",
  404: "not-found",
  410: "not-found",
  429: "rate-limited",
};

/** Returns `null` for a 2xx `status`. */
export function findStatusFailure(status: number): FetchFailure | null {
  if (status >= 200 && status < 300) return null;
  const failure = createFetchFailure(ERROR_CODES_BY_STATUS[status] ?? "http-error");
  return { ...failure, message: `${failure.message} (${status})` };
}
