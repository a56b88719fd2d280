/** The loopback server for HTTPClientTests.swift. */
import { once } from "node:events";

import express from "express";

import { writeUnboundedBody } from "../support/writeUnboundedBody";

export async function startTestServer() {
  const requestUrls = [];
  const server = express()
    .use((request, _, next) => {
      requestUrls.push(request.url);
      next();
    })
    .get("/log", (_, response) => response.end(requestUrls.join("\n")))
    .get("/echo", (request, response) => response.json({ url: request.url, ...request.headers }))
    .get("/csv", (_, response) =>
      response
        .writeHead(200, { "Content-Type": "text/csv", "Set-Cookie": "session=1" })
        .end("\uFEFFcafé,€5"),
    )
    .get("/redirect", (_, response) => response.redirect(307, "/csv?redirected"))
    .get("/unbounded", (request, response) =>
      writeUnboundedBody(response.status(Number(request.query.status)), "x".repeat(200_000)),
    )
    .get("/slow-body", (_, response) => writeUnboundedBody(response, "x"))
    .get("/unresponsive", () => {})
    .get("/truncated", (_, response) =>
      response.writeHead(200, { "Content-Length": 10 }).write("12", () => response.destroy()),
    )
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  return `http://127.0.0.1:${server.address().port}`;
}
