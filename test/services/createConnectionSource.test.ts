import { once } from "node:events";
import { createServer } from "node:http";
import { gzipSync } from "node:zlib";

import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT_MS } from "../../src/core/sources/connectionSource";
import { createConnectionSource } from "../../src/services/createConnectionSource";
import { writeUnboundedBody } from "../support/writeUnboundedBody";

let server;
let receivedRequests;

async function startServer(handleRequest) {
  receivedRequests = [];
  server = createServer((request, response) => {
    receivedRequests.push({ request, closed: once(response, "close") });
    handleRequest(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${server.address().port}`;
}

function sendRequest(url, fields = {}, fetchImplementation = fetch) {
  return createConnectionSource(fetchImplementation).sendRequest({
    url,
    headers: {},
    timeoutMs: REQUEST_TIMEOUT_MS,
    maxBytes: MAX_RESPONSE_BYTES,
    ...fields,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test("returns the status, lowercase header names and the unparsed body", async () => {
  const body = ' {"id": 12345678901234567890} ';
  const url = await startServer((response) =>
    response.writeHead(200, { "Content-Type": "application/json" }).end(body),
  );
  expect(await sendRequest(url)).toEqual({
    type: "response",
    status: 200,
    headers: expect.objectContaining({ "content-type": "application/json" }),
    body,
  });
});

test("sends the URL and the headers unchanged, without the axios defaults", async () => {
  const url = await startServer((response) => response.end());
  const headers = { Authorization: "Bearer token", "X-Api-Key": "a b=c" };
  await sendRequest(`${url}/data?key=a%26b%20c&list[]=1`, { headers });
  const [{ request }] = receivedRequests;
  expect(request.url).toBe("/data?key=a%26b%20c&list[]=1");
  expect(request.headers).toMatchObject({
    accept: "*/*",
    authorization: "Bearer token",
    "x-api-key": "a b=c",
  });
  expect(request.headers["user-agent"]).not.toContain("axios");
});

test.each(["Accept", "user-agent", "query", "link", "common", "get", "set"])(
  "sends a header named %s",
  async (name) => {
    const url = await startServer((response) => response.end());
    await sendRequest(url, { headers: { [name]: "custom" } });
    const { rawHeaders } = receivedRequests[0].request;
    expect(rawHeaders[rawHeaders.indexOf("custom") - 1]?.toLowerCase()).toBe(name.toLowerCase());
  },
);

test("removes the byte order mark and decodes a character that spans two chunks", async () => {
  const bytes = Buffer.from("\uFEFFcafé,€5");
  const url = await startServer((response) =>
    response.write(bytes.subarray(0, 7), () => setTimeout(() => response.end(bytes.subarray(7)))),
  );
  expect(await sendRequest(url)).toMatchObject({ body: "café,€5" });
});

test("returns a redirect without following it", async () => {
  const url = await startServer((response) => response.writeHead(307, { Location: "/next" }).end());
  expect(await sendRequest(url)).toMatchObject({ status: 307, headers: { location: "/next" } });
  expect(receivedRequests).toHaveLength(1);
});

test("returns an empty body for status 204", async () => {
  const url = await startServer((response) => response.writeHead(204).end());
  expect(await sendRequest(url)).toMatchObject({ status: 204, body: "" });
});

test("reports the status of an oversized error page and stops its download", async () => {
  const url = await startServer((response) =>
    writeUnboundedBody(response.writeHead(401), "x".repeat(MAX_RESPONSE_BYTES)),
  );
  expect(await sendRequest(url)).toMatchObject({ status: 401, body: "" });
  await receivedRequests[0].closed;
});

test("accepts exactly maxBytes and counts bytes, not characters", async () => {
  const url = await startServer((response) => response.end("€€"));
  expect(await sendRequest(url, { maxBytes: 6 })).toMatchObject({ body: "€€" });
  expect(await sendRequest(url, { maxBytes: 5 })).toEqual({ type: "failure", code: "too-large" });
});

test("stops an unbounded download at maxBytes", async () => {
  const url = await startServer((response) => writeUnboundedBody(response, "x".repeat(200_000)));
  expect(await sendRequest(url)).toEqual({ type: "failure", code: "too-large" });
  await receivedRequests[0].closed;
});

test("applies maxBytes to the decompressed body", async () => {
  const compressed = gzipSync("x".repeat(MAX_RESPONSE_BYTES + 1));
  const url = await startServer((response) =>
    response.writeHead(200, { "Content-Encoding": "gzip" }).end(compressed),
  );
  expect(await sendRequest(url)).toEqual({ type: "failure", code: "too-large" });
});

test.each([
  ["never responds", () => {}],
  ["sends its body slowly", (response) => writeUnboundedBody(response, "x")],
])("times out when the server %s", async (_, handleRequest) => {
  const url = await startServer(handleRequest);
  expect(await sendRequest(url, { timeoutMs: 200 })).toEqual({ type: "failure", code: "timeout" });
  await Promise.all(receivedRequests.map(({ closed }) => closed));
});

test("times out when the body stream ignores the abort signal", async () => {
  const url = await startServer((response) => response.end());
  const fetchStalledBody = async () => new Response(new ReadableStream());
  expect(await sendRequest(url, { timeoutMs: 20 }, fetchStalledBody)).toEqual({
    type: "failure",
    code: "timeout",
  });
});

test("does not return a truncated body as a response", async () => {
  const url = await startServer((response) =>
    response.writeHead(200, { "Content-Length": 10 }).write("12", () => response.destroy()),
  );
  expect(await sendRequest(url)).toEqual({ type: "failure", code: "offline" });
});

test("reports a dropped connection by its code alone", async () => {
  const url = await startServer((response) => response.destroy());
  const headers = { Authorization: "Bearer token" };
  expect(await sendRequest(`${url}?key=secret`, { headers })).toStrictEqual({
    type: "failure",
    code: "offline",
  });
});
