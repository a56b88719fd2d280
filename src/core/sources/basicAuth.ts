/** Encodes and decodes the token of an `Authorization: Basic` header. */
import { fromByteArray, toByteArray } from "base64-js";

import { decodeUrlComponent } from "./httpUrl";

/** `userInfo` is the percent-encoded `user:password` of a URL, so each escape is one byte. */
export function encodeBasicToken(userInfo: string): string {
  const asciiText = userInfo.replace(/[^ -~\p{Cs}]/gu, encodeURIComponent);
  const units = (asciiText.includes(":") ? asciiText : `${asciiText}:`).match(/%..|./g) ?? [];
  return fromByteArray(
    Uint8Array.from(units, (unit) =>
      unit.length > 1 ? parseInt(unit.slice(1), 16) : unit.charCodeAt(0),
    ),
  );
}

/** Returns `user:password`, or `null` when `token` is not the Base64 form of such a pair. */
export function decodeBasicToken(token: string): string | null {
  if (token.length % 4 !== 0) return null;
  const escapes = Array.from(
    toByteArray(token),
    (byte) => `%${byte.toString(16).padStart(2, "0")}`,
  );
  const userInfo = decodeUrlComponent(escapes.join(""));
  return userInfo.includes(":") ? userInfo : null;
}
