import fc from "fast-check";

import { createConnection } from "../../src/core/schema/connection";
import { type Credential, encodeSecret, getAuthFields } from "../../src/core/sources/credentials";
import { fetchSnapshot } from "../../src/core/sources/fetchSnapshot";
import {
  createFakeConnectionSource,
  createHtmlResponse,
  createJsonResponse,
  createRedirect,
  createResponse,
} from "../support/fakeConnectionSource";

const ENDPOINT_URL = "https://api.example.com/v1/stats?range=7d";
const SECRET = "s3cr/t+Marker=";
const ENCODED_SECRET = encodeURIComponent(SECRET);
const BEARER: Credential = { authMode: "bearer", token: SECRET };
const HEADERS: Credential = { authMode: "headers", headers: [{ name: "X-Key", value: SECRET }] };
const QUERY: Credential = { authMode: "query", name: "api key", value: SECRET };

/** Answers with each of `responses` in turn, repeating the last; each takes `latencyMs`. */
async function fetchEndpoint(
  credential: Credential,
  responses,
  { secret = encodeSecret(credential), url = ENDPOINT_URL, latencyMs = 0 } = {},
) {
  const source = createFakeConnectionSource();
  const { requests } = source;
  source.setResponse("", () => responses[requests.length - 1] ?? responses.at(-1));
  const connection = createConnection({
    id: "api",
    type: "json",
    url,
    ...getAuthFields(credential),
  });
  return {
    result: await fetchSnapshot(connection, secret, source, () => requests.length * latencyMs),
    requests,
  };
}

async function redact(credential: Credential, body: string) {
  return (await fetchEndpoint(credential, [createResponse(200, body)])).result.payload;
}

const OK = createJsonResponse({ value: 42 });

describe("auth", () => {
  test.each([
    [{ authMode: "none" }, ENDPOINT_URL, {}],
    [BEARER, ENDPOINT_URL, { Authorization: `Bearer ${SECRET}` }],
    [
      { authMode: "bearer", token: ` Bearer ${SECRET}\n` },
      ENDPOINT_URL,
      { Authorization: `Bearer ${SECRET}` },
    ],
    [HEADERS, ENDPOINT_URL, { "X-Key": SECRET }],
    [QUERY, `${ENDPOINT_URL}&api%20key=${ENCODED_SECRET}`, {}],
  ])("%j is sent within the limits", async (credential, url, headers) => {
    const { result, requests } = await fetchEndpoint(credential, [OK]);
    expect(requests).toEqual([{ url, headers, timeoutMs: 15_000, maxBytes: 524_288 }]);
    expect(result).toMatchObject({ ok: true, parsedSnapshot: { root: { value: 42 } } });
  });

  test.each([
    [BEARER, null],
    [QUERY, ""],
    [HEADERS, null],
    [HEADERS, "{}"],
    [HEADERS, "not JSON"],
    [HEADERS, '{"hOsT":"example.org"}'],
    [HEADERS, '{"X-Key":"a\\r\\nX-Other: b"}'],
    [BEARER, "a\nb"],
    [QUERY, "\ud800"],
  ])("%j with the stored secret %j sends nothing", async (credential, secret) => {
    expect(await fetchEndpoint(credential, [OK], { secret })).toMatchObject({
      result: { code: "missing-secret" },
      requests: [],
    });
  });

  test.each([
    "http://api.example.com/",
    "https://user:pass@api.example.com/",
    "ftp://example.com",
    "https://",
  ])("%s is not requested", async (url) => {
    expect(await fetchEndpoint(BEARER, [OK], { url })).toMatchObject({
      result: { code: "invalid-url" },
      requests: [],
    });
  });

  test.each([
    [createResponse(401, SECRET), "unauthorized"],
    [createResponse(403, SECRET), "unauthorized"],
    [createResponse(404), "not-found"],
    [createResponse(429), "rate-limited"],
    [createJsonResponse({ key: SECRET }, 500), "http-error"],
    [createResponse(302), "http-error"],
    [createResponse(204), "invalid-payload"],
    [createHtmlResponse(SECRET), "invalid-payload"],
    [createResponse(200, `{"${SECRET}":`), "invalid-payload"],
  ])("%j fails as %s without quoting the response", async (response, code) => {
    const { result } = await fetchEndpoint(BEARER, [response]);
    expect(result).toEqual({ ok: false, code, message: expect.not.stringContaining("Marker") });
  });
});

describe("redirects", () => {
  test.each([BEARER, HEADERS, QUERY])(
    "$authMode auth follows a redirect within the origin, once",
    async (credential) => {
      const location = `//API.example.com:443/v1/../v1/stats?range=7d${credential === QUERY ? `&api%20key=${ENCODED_SECRET}` : ""}`;
      const { requests } = await fetchEndpoint(credential, [createRedirect(location), OK]);
      expect(requests).toEqual([requests[0], requests[0]]);
    },
  );

  describe.each([BEARER, HEADERS, QUERY])("with $authMode auth", (credential) => {
    test.each([
      "https://cdn.example.com",
      "https://api.example.com:8443",
      "https://api.example.com.example.org",
    ])("%s gets no secret, even an echoed one", async (origin) => {
      const location = `${origin}/data?a=1&key=${ENCODED_SECRET}&raw=${SECRET}&next=${encodeURIComponent(`/x?key=${ENCODED_SECRET}`)}`;
      const { requests } = await fetchEndpoint(credential, [createRedirect(location), OK]);
      expect([requests[1].url, requests[1].headers]).toEqual([`${origin}/data?a=1`, {}]);
    });
  });

  test.each([
    "http://api.example.com/v1",
    "inlay://design/1",
    `https://cdn.example.com/${ENCODED_SECRET}`,
  ])("%s is refused", async (location) => {
    expect(await fetchEndpoint(QUERY, [createRedirect(location)])).toMatchObject({
      result: { code: "insecure-redirect" },
      requests: { length: 1 },
    });
  });

  test("a key that is echoed unescaped across two parameters is not forwarded", async () => {
    const credential: Credential = { authMode: "query", name: "key", value: "first&second" };
    const { requests } = await fetchEndpoint(credential, [
      createRedirect("https://cdn.example.com/?key=first&second"),
    ]);
    expect(requests).toHaveLength(1);
  });

  test("five are followed and a sixth is not", async () => {
    const redirects = Array(5).fill(createRedirect("next"));
    expect((await fetchEndpoint(BEARER, [...redirects, OK])).result.ok).toBe(true);
    expect(await fetchEndpoint(BEARER, redirects)).toMatchObject({
      result: { code: "too-many-redirects" },
      requests: { length: 6 },
    });
  });

  test("they share one timeout", async () => {
    const { result, requests } = await fetchEndpoint(BEARER, [createRedirect("next")], {
      latencyMs: 6000,
    });
    expect(requests.map(({ timeoutMs }) => timeoutMs)).toEqual([15_000, 9000, 3000]);
    expect(result).toMatchObject({ code: "timeout" });
  });
});

describe("redaction", () => {
  test.each([
    SECRET,
    ENCODED_SECRET,
    "s3cr/t%2bMarker%3d",
    encodeURIComponent(ENCODED_SECRET),
    String.raw`s3cr\/t\u002BMarker=`,
    String.raw`\u00733cr/t+Marker=`,
    String.raw`s3cr\\/t+Marker\\u003d`,
  ])("the echo %s is removed from values and keys", async (echo) => {
    expect(await redact(BEARER, `{"auth": "Bearer ${echo}", "${echo}": 1.50}`)).toBe(
      '{"auth": "Bearer [redacted]", "[redacted]": 1.50}',
    );
  });

  test("a Basic token is removed, and so is its password", async () => {
    const token = Buffer.from("ana:hunter2").toString("base64");
    const credential: Credential = {
      authMode: "headers",
      headers: [{ name: "Authorization", value: `Basic ${token}` }],
    };
    expect(await redact(credential, `["${token}","hunter2","ana"]`)).toBe(
      '["[redacted]","[redacted]","ana"]',
    );
  });

  test("a numeric secret never changes another number", async () => {
    const others = '9912345678,12345678.5,0.12345678,"9912345678","0.12345678"';
    const credential: Credential = { authMode: "query", name: "key", value: "12345678" };
    expect(await redact(credential, `[${others},12345678,"?key=12345678"]`)).toBe(
      `[${others},"[redacted]","?key=[redacted]"]`,
    );
  });

  test("header values that are ordinary data are kept", async () => {
    const headers = Object.entries({
      "Api-Version": "2027-06-28",
      "X-Page": "2",
      "X-Team": "1234",
      "X-Mode": "demo",
    }).map(([name, value]) => ({ name, value }));
    const body = '["2027-06-28","2",1234,"1234.5","democracy"]';
    expect(await redact({ authMode: "headers", headers }, body)).toBe(body);
  });

  test("any secret is removed from an echo of the request, and the data survives", async () => {
    const secrets = fc.string({ minLength: 8, unit: "grapheme" }).map((text) => `k${text}k`);
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          secrets,
          fc.string({ minLength: 8 }).map((text) => `k${text}k`),
        ),
        fc.integer(),
        async (value, count) => {
          const body = JSON.stringify({
            key: value,
            url: `/?key=${encodeURIComponent(value)}`,
            nested: JSON.stringify([value]),
            count,
          });
          expect(JSON.parse(await redact({ authMode: "query", name: "key", value }, body))).toEqual(
            {
              key: "[redacted]",
              url: "/?key=[redacted]",
              nested: '["[redacted]"]',
              count,
            },
          );
        },
      ),
      { seed: 20270601, numRuns: 200 },
    );
  });
});
