import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { TUNNEL_HEADER } from "../../dev/fixtureProtocol";
import { NAMESPACE_HEADER, startFixtureServer } from "../../dev/server/fixtureServer";
import { SAMPLE_SOURCES } from "../../dev/server/sampleSources";

const PAGE_ORIGIN = "http://localhost:8081";
const RELAYED_URL = "https://relayed.invalid/data";

const getSample = (id) => SAMPLE_SOURCES.find((source) => source.id === id);

let server;
let relayFetch;

async function startServer(options = {}) {
  relayFetch = jest.fn(async () => Response.redirect("https://relayed.invalid/next", 302));
  server = await startFixtureServer({ port: 0, pageOrigin: PAGE_ORIGIN, relayFetch, ...options });
}

function sendRequest(method, urlPath, body, headers = { origin: PAGE_ORIGIN }) {
  return fetch(`http://localhost:${server.address().port}${urlPath}`, {
    method,
    headers: { "content-type": "application/json", ...headers },
    ...(body && { body: JSON.stringify(body) }),
  });
}

/** Resolves to `null` for a network failure. */
async function tunnelRequest(url, headers = {}) {
  const response = await sendRequest("POST", "/tunnel", { url, headers });
  const responseInit = JSON.parse(response.headers.get(TUNNEL_HEADER));
  return responseInit && { ...responseInit, body: await response.text() };
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

describe("origin check", () => {
  test.each([
    {},
    { origin: "null" },
    { origin: "https://other.invalid" },
    { origin: "http://localhost:3000" },
    { origin: `${PAGE_ORIGIN}.other.invalid` },
  ])("refuses every route with the headers %j", async (headers) => {
    await startServer();
    const responses = await Promise.all([
      sendRequest("POST", "/tunnel", { url: RELAYED_URL, headers: {} }, headers),
      sendRequest("OPTIONS", "/tunnel", undefined, headers),
      sendRequest("GET", "/sources", undefined, headers),
      sendRequest("PATCH", "/sources/stats", { behavior: "deleted" }, headers),
    ]);
    for (const response of responses) {
      expect(response.status).toBe(403);
      expect(response.headers.has("access-control-allow-origin")).toBe(false);
    }
    expect(relayFetch).not.toHaveBeenCalled();
    expect((await tunnelRequest(getSample("stats").url)).status).toBe(200);
  });

  test("listens only on loopback", async () => {
    await startServer();
    expect(["127.0.0.1", "::1"]).toContain(server.address().address);
  });
});

describe("relay", () => {
  test("passes on the headers of an HTTPS request, and returns a redirect unfollowed", async () => {
    await startServer();
    const headers = { authorization: "Bearer token" };
    expect(await tunnelRequest(RELAYED_URL, headers)).toMatchObject({
      status: 302,
      headers: { location: "https://relayed.invalid/next" },
    });
    expect(relayFetch.mock.calls).toEqual([
      [RELAYED_URL, expect.objectContaining({ headers, redirect: "manual" })],
    ]);
  });

  test("never relays plain HTTP, an invalid URL or a sample URL", async () => {
    await startServer();
    await sendRequest("PATCH", "/sources/metrics", { behavior: "unreachable" });
    for (const url of ["http://relayed.invalid/", "not a URL", getSample("metrics").url]) {
      expect(await tunnelRequest(url)).toBeNull();
    }
    expect((await tunnelRequest(`${getSample("stats").url}/unknown`)).status).toBe(404);
    expect(relayFetch).not.toHaveBeenCalled();
  });

  test("reports a network failure when it is off", async () => {
    await startServer({ relayFetch: undefined });
    expect(await tunnelRequest(RELAYED_URL)).toBeNull();
  });
});

describe("sample sources", () => {
  const getExportUrl = (shareUrl, query = "") =>
    new URL(`export?format=csv${query}`, shareUrl).href;

  test("a sheet's export redirects to its CSV, and an unknown gid gives status 400", async () => {
    await startServer();
    const { url } = getSample("metrics");
    const redirect = await tunnelRequest(getExportUrl(url));
    expect(redirect.status).toBe(307);
    expect((await tunnelRequest(redirect.headers.location)).body).toContain("Customers,42");
    expect((await tunnelRequest(getExportUrl(url, "&gid=99"))).status).toBe(400);
  });

  test("an endpoint requires its credential", async () => {
    await startServer();
    const { url, auth } = getSample("status");
    expect((await tunnelRequest(url, { [auth.name]: "wrong" })).status).toBe(401);
    expect((await tunnelRequest(url, { [auth.name]: auth.secret })).status).toBe(200);
  });

  test("a change in one namespace does not affect another", async () => {
    await startServer();
    const headers = { origin: PAGE_ORIGIN, [NAMESPACE_HEADER]: "other" };
    await sendRequest("PATCH", "/sources/stats", { behavior: "deleted" }, headers);
    expect((await tunnelRequest(getSample("stats").url)).status).toBe(200);
  });

  test("serves the files of fixtureDirectory", async () => {
    const fixtureDirectory = mkdtempSync(path.join(tmpdir(), "inlay-fixtures-"));
    writeFileSync(path.join(fixtureDirectory, "my data.json"), '{"value":7}');
    await startServer({ fixtureDirectory });
    rmSync(fixtureDirectory, { recursive: true });
    const sources = await (await sendRequest("GET", "/sources")).json();
    expect((await tunnelRequest(sources.at(-1).url)).body).toBe('{"value":7}');
  });
});
