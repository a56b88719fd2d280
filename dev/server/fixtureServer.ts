/** The loopback server that holds the editable sample sources and tunnels the app's requests. */
import { once } from "node:events";
import type { Server } from "node:http";
import { Writable } from "node:stream";

import express from "express";
import memoize from "lodash/memoize";

import { type SampleSource, TUNNEL_HEADER, type TunneledRequest } from "../fixtureProtocol";
import { createSampleResponse } from "./sampleResponses";
import { readFileSources, SAMPLE_SOURCES } from "./sampleSources";

/** Each distinct value of this request header gets its own copy of the sources. */
export const NAMESPACE_HEADER = "x-fixture-namespace";

type FixtureServerOptions = {
  port: number;
  /** The only `Origin` that is accepted, so that no other web page can use the relay. */
  pageOrigin: string;
  fixtureDirectory?: string;
  /** Sends requests for HTTPS URLs that are not sample URLs; without it they are unreachable. */
  relayFetch?: typeof fetch;
};

export async function startFixtureServer({
  port,
  pageOrigin,
  fixtureDirectory,
  relayFetch,
}: FixtureServerOptions): Promise<Server> {
  const fileSources = fixtureDirectory ? readFileSources(fixtureDirectory) : [];
  const getSources = memoize(
    (_request: express.Request): SampleSource[] =>
      structuredClone([...SAMPLE_SOURCES, ...fileSources]),
    (request) => request.get(NAMESPACE_HEADER),
  );

  async function fetchResponse(request: express.Request, signal: AbortSignal): Promise<Response> {
    const { url, headers }: TunneledRequest = request.body;
    const response = await createSampleResponse(getSources(request), { url, headers }, signal);
    if (response) return response;
    if (!relayFetch || new URL(url).protocol !== "https:") throw new Error("url is not relayed");
    return relayFetch(url, { headers, signal, redirect: "manual" });
  }

  const app = express();

  app.use((request, response, next) => {
    if (request.get("origin") !== pageOrigin) {
      response.status(403).send(`The Origin header must be ${pageOrigin}`);
      return;
    }
    response.set({
      "access-control-allow-origin": pageOrigin,
      "access-control-allow-headers": "*",
      "access-control-allow-methods": "*",
      "access-control-expose-headers": TUNNEL_HEADER,
    });
    next();
  });
  app.use(express.json({ limit: "8mb" }));

  app.get("/sources", (request, response) => {
    response.json(getSources(request));
  });

  app.patch("/sources/:id", (request, response) => {
    const sources = getSources(request);
    const source = sources.find(({ id }) => id === request.params.id);
    if (source) Object.assign(source, request.body);
    else sources.push(request.body);
    response.sendStatus(204);
  });

  app.post("/tunnel", async (request, response) => {
    const controller = new AbortController();
    response.on("close", () => controller.abort());
    try {
      const { status, headers, body } = await fetchResponse(request, controller.signal);
      const responseInit = { status, headers: Object.fromEntries(headers) };
      response.set(TUNNEL_HEADER, JSON.stringify(responseInit));
      await body?.pipeTo(Writable.toWeb(response));
    } catch {
      // The client reads a missing TUNNEL_HEADER or a destroyed stream as a network failure.
      // The error is not logged, because it can contain the request's secrets.
    }
    response.end();
  });

  const server = app.listen(port, "localhost");
  await once(server, "listening");
  return server;
}
