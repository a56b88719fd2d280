/** Fetches a sheet's CSV export and classifies Google's refusals. */
import type { Connection, FetchErrorCode } from "../schema/connection";
import type { ConnectionSource, HttpResponse } from "./connectionSource";
import { createFetchFailure, findStatusFailure } from "./fetchErrors";
import type { TextResult } from "./fetchText";
import { followRedirects, REDIRECT_STATUSES } from "./followRedirects";
import type { HttpUrl } from "./httpUrl";
import { isHtmlDocument } from "./parseSnapshot";
import { buildExportUrl, parseSheetLink, type SheetLink } from "./sheetLink";

/** The sign-in page is never requested: it can exceed the size limit, which would hide the cause. */
export function isSheetContentUrl({ host, path }: HttpUrl): boolean {
  return host !== "accounts.google.com" && !path.endsWith("/ServiceLogin");
}

function findSheetErrorCode(response: HttpResponse, link: SheetLink): FetchErrorCode | null {
  const { status, headers, body } = response;
  if ([401, 403, ...REDIRECT_STATUSES].includes(status)) return "sheet-not-shared";
  if (status === 404 || status === 410) return "sheet-deleted";
  if (status === 400) {
    return link.isExcelUpload || link.gid === null ? "sheet-excel-upload" : "sheet-tab-missing";
  }
  const isHtml = /^text\/html/i.test(headers["content-type"] ?? "") || isHtmlDocument(body);
  return status === 200 && isHtml ? "sheet-not-shared" : null;
}

export async function fetchSheet(
  { url, sheetGid }: Connection,
  source: ConnectionSource,
  getCurrentTime: () => number,
): Promise<TextResult> {
  const pastedLink = parseSheetLink(url);
  if (!pastedLink) return createFetchFailure("invalid-url");
  const link = { ...pastedLink, gid: sheetGid || pastedLink.gid };
  const request = { url: buildExportUrl(link), shouldFollow: isSheetContentUrl };
  const result = await followRedirects(request, source, getCurrentTime);
  if (!result.ok) return result;
  const errorCode = findSheetErrorCode(result.response, link);
  if (errorCode) return createFetchFailure(errorCode);
  return findStatusFailure(result.response.status) ?? { ok: true, text: result.response.body };
}
