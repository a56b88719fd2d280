/** Validates the fields of a connection. Each function returns the user's message, or `null`. */
import type { Connection } from "../schema/connection";
import {
  HEADER_NAME_PATTERN,
  HEADER_VALUE_PATTERN,
  RESERVED_HEADER_NAME_PATTERN,
} from "./credentials";
import { decodeQueryPair, parseHttpUrl } from "./httpUrl";
import { findSecretPairs, isWordPair } from "./pastedUrl";
import { parseSheetLink } from "./sheetLink";

const MAX_URL_LENGTH = 4096;

export function validateUrl(text: string, type: Connection["type"] | "template"): string | null {
  if (text.trim() === "") return "Paste a link.";
  if (text.length > MAX_URL_LENGTH) return "This link is too long.";
  if (/[\r\n]/.test(text.trim())) return "A link can't contain a line break.";
  const url = parseHttpUrl(text);
  if (url?.userInfo) return "Take the user name and password out of the link.";
  if (type === "sheet") {
    return parseSheetLink(text)
      ? null
      : "This isn't a Google Sheets link. In your sheet, tap Share, then Copy link.";
  }
  if (!url) return "Enter a full link that starts with https://.";
  if (!url.isHttps) return "The link must start with https://.";
  // A template URL is stored in its design, and has no keychain item to move a secret to.
  const secretPair = findSecretPairs(url).find((pair) => type === "template" || !isWordPair(pair));
  return secretPair
    ? `Take “${decodeQueryPair(secretPair).name}” out of the link. Links aren't stored as secrets.`
    : null;
}

export function validateHeaderName(text: string): string | null {
  const name = text.trim();
  if (name === "") return "Enter the header's name.";
  if (RESERVED_HEADER_NAME_PATTERN.test(name)) return "Host and Content-Length can't be set.";
  return HEADER_NAME_PATTERN.test(name) ? null : "Use only letters, digits and hyphens.";
}

export function validateHeaderValue(text: string): string | null {
  const value = text.trim();
  if (value === "") return "Enter the secret.";
  if (/[\r\n]/.test(value)) return "This can't contain a line break.";
  return HEADER_VALUE_PATTERN.test(value)
    ? null
    : "This has a character that can't be sent, such as an accent or a curly quote.";
}

export function validateQueryParamName(text: string): string | null {
  const name = text.trim();
  if (name === "") return "Enter the key's name, such as api_key.";
  return /[\s=&?#]/.test(name) ? "Enter only the name, such as api_key." : null;
}
