/** Answers a request for a sample source as Google Sheets or a JSON API would. */
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

import { MAX_RESPONSE_BYTES } from "../../src/core/sources/connectionSource";
import type { Behavior, SampleSource, TunneledRequest } from "../fixtureProtocol";
import { ECHO_SOURCE_ID, SAMPLE_API_ORIGIN } from "./sampleSources";

const SLOW_RESPONSE_DELAY_MS = 3000;
const LOGIN_URL = "https://accounts.google.com/ServiceLogin";
const EXPORT_ORIGIN = "https://doc-0s-4c-sheets.googleusercontent.com";
const STATUS_BY_BEHAVIOR: Partial<Record<Behavior, number>> = {
  excel: 400,
  unauthorized: 401,
  deleted: 410,
  "rate-limited": 429,
  "server-error": 500,
};

function createResponse(contentType: string, body: string, status = 200): Response {
  return new Response(body, { status, headers: { "content-type": contentType } });
}

function createHtmlResponse(content: string, status = 200): Response {
  return createResponse("text/html", `<!DOCTYPE html><html><body>${content}</body></html>`, status);
}

function matchesSource(source: SampleSource, url: URL): boolean {
  const sourceUrl = new URL(source.url);
  if (source.type === "json") return url.origin + url.pathname === source.url;
  return (
    [sourceUrl.origin, EXPORT_ORIGIN].includes(url.origin) &&
    url.pathname.startsWith(new URL(".", sourceUrl).pathname)
  );
}

function isTabListUrl(url: URL): boolean {
  return url.pathname.endsWith("/htmlview");
}

function getBody(source: SampleSource, body: string): string {
  return source.behavior === "oversized" ? body.padEnd(4 * MAX_RESPONSE_BYTES, body) : body;
}

function createSheetResponse(source: SampleSource, url: URL): Response {
  if (isTabListUrl(url)) {
    const statements = source.tabs.map(
      ({ name, gid }) => `items.push({name: "${name}", pageUrl: "${url}", gid: "${gid}"});`,
    );
    return createHtmlResponse(
      `<title>${source.name} - Google Drive</title><script>${statements.join("")}</script>`,
    );
  }
  const gid = url.searchParams.get("gid") ?? source.tabs[0].gid;
  const tab = source.tabs.find((candidate) => candidate.gid === gid);
  if (!tab || url.searchParams.get("format") !== "csv") {
    return createHtmlResponse("Sorry, unable to open the file at this time.", 400);
  }
  return url.origin === EXPORT_ORIGIN
    ? createResponse("text/csv", getBody(source, tab.body))
    : Response.redirect(EXPORT_ORIGIN + url.pathname + url.search, 307);
}

function isAuthorized({ auth }: SampleSource, { url, headers }: TunneledRequest): boolean {
  if (!auth) return true;
  const fields = auth.mode === "query" ? new URL(url).searchParams : new Headers(headers);
  return fields.get(auth.name) === (auth.mode === "bearer" ? `Bearer ${auth.secret}` : auth.secret);
}

function createEndpointResponse(source: SampleSource, request: TunneledRequest): Response {
  if (!isAuthorized(source, request)) {
    return Response.json({ error: "Invalid credentials" }, { status: 401 });
  }
  const { body } = source.tabs[0];
  const content =
    source.id === ECHO_SOURCE_ID ? JSON.stringify({ ...JSON.parse(body), ...request }) : body;
  return createResponse("application/json", getBody(source, content));
}

/** Resolves to `null` when `request.url` is not a sample URL; rejects when its source is unreachable. */
export async function createSampleResponse(
  sources: SampleSource[],
  request: TunneledRequest,
  signal: AbortSignal,
): Promise<Response | null> {
  const url = new URL(request.url);
  if (url.href === LOGIN_URL) return createHtmlResponse("Sign in to continue");
  const source = sources.find((candidate) => matchesSource(candidate, url));
  if (!source)
    return url.origin === SAMPLE_API_ORIGIN ? createHtmlResponse("Not found", 404) : null;

  if (url.origin !== EXPORT_ORIGIN && !isTabListUrl(url)) {
    source.requests.push(request);
    if (source.behavior === "slow") await setTimeout(SLOW_RESPONSE_DELAY_MS);
    if (source.behavior === "timeout") await once(signal, "abort");
  }
  if (source.behavior === "unreachable") throw new Error(`Source ${source.id} is unreachable`);
  if (source.behavior === "login-page") return Response.redirect(LOGIN_URL, 302);
  const status = STATUS_BY_BEHAVIOR[source.behavior];
  if (status) return createHtmlResponse(`Error ${status}`, status);
  return source.type === "sheet"
    ? createSheetResponse(source, url)
    : createEndpointResponse(source, request);
}
