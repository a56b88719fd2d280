/** Recognizes the forms of a Google Sheets link and builds the URLs that Inlay requests. */
import { findQueryValue, parseHttpUrl } from "./httpUrl";

export type SheetLink = {
  id: string;
  /** A "Publish to web" link, whose id differs from the file's. */
  isPublished: boolean;
  /** `null` means the first tab, whose gid is not necessarily 0. */
  gid: string | null;
  resourceKey: string | null;
  isExcelUpload: boolean;
};

const SHEET_PATH_PATTERN =
  /^(?:\/a\/[^/]+)?(?:\/u\/\d+)?\/spreadsheets(?:\/u\/\d+)?\/d\/(e\/)?([\w-]{2,})(?:\/|$)/;
const DRIVE_PATH_PATTERN =
  /^(?:\/a\/[^/]+)?(?:\/u\/\d+)?\/(?:open$|file(?:\/u\/\d+)?\/d\/([\w-]+))/;

export function parseSheetLink(text: string): SheetLink | null {
  const url = parseHttpUrl(text);
  if (!url) return null;
  // The fragment comes first: it follows the open tab, while the query keeps the initial one.
  const pairs = [...url.fragment.split("&"), ...url.queryPairs];
  const sheetMatch = url.host === "docs.google.com" ? SHEET_PATH_PATTERN.exec(url.path) : null;
  const driveMatch = url.host === "drive.google.com" ? DRIVE_PATH_PATTERN.exec(url.path) : null;
  const id = driveMatch ? (driveMatch[1] ?? findQueryValue(pairs, "id")) : sheetMatch?.[2];
  if (!id || !/^[\w-]+$/.test(id)) return null;
  return {
    id,
    isPublished: Boolean(sheetMatch?.[1]),
    gid: findQueryValue(pairs, "gid")?.match(/^\d+/)?.[0] ?? null,
    resourceKey: findQueryValue(pairs, "resourcekey"),
    isExcelUpload: findQueryValue(pairs, "rtpof") === "true" || Boolean(driveMatch?.[1]),
  };
}

function buildSheetUrl(
  link: SheetLink,
  action: string,
  parameters: Record<string, string | null> = {},
): string {
  const query = Object.entries({ ...parameters, resourcekey: link.resourceKey })
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join("&");
  const path = `${link.isPublished ? "e/" : ""}${link.id}/${action}`;
  return `https://docs.google.com/spreadsheets/d/${path}${query && `?${query}`}`;
}

export function buildExportUrl(link: SheetLink): string {
  const { gid } = link;
  return link.isPublished
    ? buildSheetUrl(link, "pub", { gid, single: gid && "true", output: "csv" })
    : buildSheetUrl(link, "export", { format: "csv", gid });
}

export function buildTabListUrl(link: SheetLink): string {
  return buildSheetUrl(link, link.isPublished ? "pubhtml" : "htmlview");
}
