/** Reads a sheet's tab names from the script of its HTML view. */
import type { ConnectionSource } from "./connectionSource";
import { isSheetContentUrl } from "./fetchSheet";
import { followRedirects } from "./followRedirects";
import { buildTabListUrl, parseSheetLink } from "./sheetLink";

export type SheetTab = { name: string; gid: string };

const TAB_PATTERN =
  /items\.push\(\{name: ?"((?:[^"\\]|\\.){0,600})",[^{}]{0,2000}?\bgid: ?"(\d+)"/g;

/** Decodes the escapes of a JavaScript string literal; `JSON.parse` rejects `\x26`. */
function decodeStringLiteral(text: string): string {
  return text.replace(/\\(x[\da-fA-F]{2}|u[\da-fA-F]{4}|.)/g, (_, escape: string) =>
    escape.length > 1 ? String.fromCharCode(parseInt(escape.slice(1), 16)) : escape,
  );
}

/** Resolves to an empty array when the page is unavailable, oversized or has no tab list. */
export async function fetchSheetTabs(
  url: string,
  source: ConnectionSource,
  getCurrentTime: () => number,
): Promise<SheetTab[]> {
  const link = parseSheetLink(url);
  if (!link) return [];
  const request = { url: buildTabListUrl(link), shouldFollow: isSheetContentUrl };
  const result = await followRedirects(request, source, getCurrentTime);
  if (!result.ok || result.response.status !== 200) return [];
  return Array.from(result.response.body.matchAll(TAB_PATTERN), ([, name, gid]) => ({
    name: decodeStringLiteral(name),
    gid,
  }));
}
