import { colord } from "colord";

/** Reads three or six hex digits, with an optional `#` and outer spaces, as lowercase `#rrggbb`. */
export function parseHexColor(text: string): string | null {
  const match = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim());
  return match && colord(`#${match[1]}`).toHex();
}
