/**
 * Builds the production web export of dev/, then serves it and the fixture server, with no relay.
 * Usage: `tsx dev/server/serveWebExport.ts http://localhost:PORT`
 */
import { once } from "node:events";
import path from "node:path";

import express from "express";

import { getFixtureServerUrl } from "../fixtureProtocol";
import { startFixtureServer } from "./fixtureServer";
import { DEV_DIRECTORY, spawnExpo } from "./spawnExpo";

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

async function serveWebExport(pageOrigin: string): Promise<void> {
  const [exitCode] = await once(spawnExpo("export", ["--platform", "web"]), "exit");
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}`);
  await startFixtureServer({ port: Number(getFixtureServerUrl(pageOrigin).port), pageOrigin });
  express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: OUTPUT_DIRECTORY }))
    .listen(Number(new URL(pageOrigin).port), "localhost");
}

void serveWebExport(process.argv[2]);
