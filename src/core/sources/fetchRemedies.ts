/** What the user can do about each fetch failure. The widget runtime does not import this text. */
import type { Connection, FetchErrorCode } from "../schema/connection";

const REDIRECT_REMEDY = "Open the link in Safari and use the https address that it ends on.";

const REMEDIES: Record<FetchErrorCode, string | Record<Connection["type"], string>> = {
  offline: "Check your internet connection and the link, then try again.",
  timeout: "The server may be busy. Try again in a moment.",
  "too-large": {
    sheet: "Put the values you need on a smaller tab, and connect that tab.",
    json: "Ask the endpoint for less, such as fewer items or a shorter date range.",
  },
  "invalid-url": {
    sheet: "In Google Sheets, tap Share, then Copy link, and paste it here.",
    json: "Use a full link that starts with https://.",
  },
  "missing-secret":
    "Secrets stay on the iPhone where you entered them. Edit the connection and enter it again.",
  "insecure-redirect": REDIRECT_REMEDY,
  "too-many-redirects": REDIRECT_REMEDY,
  "sheet-not-shared":
    "In Google Sheets, tap Share. Under General access, choose “Anyone with the link” as Viewer, then try again.",
  "sheet-tab-missing": "Edit the connection and pick another tab, or paste that tab's own link.",
  "sheet-deleted":
    "Check that the link is complete, or restore the file from Google Drive's trash.",
  "sheet-excel-upload":
    "Open it in Google Sheets, choose File > Save as Google Sheets, and share the new file.",
  unauthorized: "Check that the token or key is right and hasn't expired.",
  "not-found": "Check the link for typing mistakes.",
  "rate-limited": "Wait a few minutes, then try again. Widgets keep their last values meanwhile.",
  "http-error": "Check the link, or try again later.",
  "invalid-payload": {
    sheet: "Check that the link opens a Google Sheet, then try again.",
    json: "Use the address that returns JSON, not the address of a web page.",
  },
};

export function getFetchRemedy(code: FetchErrorCode, type: Connection["type"]): string {
  const remedy = REMEDIES[code];
  return typeof remedy === "string" ? remedy : remedy[type];
}
