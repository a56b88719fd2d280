/**
 * `npm run dev`: starts the fixture server and Metro on loopback. Optional variables:
 * `DEV_PORT` (the page's port), `FIXTURE_DIRECTORY` (CSV and JSON files to serve) and
 * `FIXTURE_RELAY=off` (answer only for the sample sources).
 */
import { getFixtureServerUrl } from "../fixtureProtocol";
import { startFixtureServer } from "./fixtureServer";
import { spawnExpo } from "./spawnExpo";

async function startDevServers(): Promise<void> {
  const { DEV_PORT = "8081", FIXTURE_DIRECTORY, FIXTURE_RELAY } = process.env;
  const pageOrigin = `http://localhost:${DEV_PORT}`;
  await startFixtureServer({
    port: Number(getFixtureServerUrl(pageOrigin).port),
    pageOrigin,
    fixtureDirectory: FIXTURE_DIRECTORY,
    relayFetch: FIXTURE_RELAY === "off" ? undefined : fetch,
  });
  spawnExpo("start", ["--web", "--localhost", "--port", DEV_PORT]).on("exit", (exitCode) =>
    process.exit(exitCode ?? 1),
  );
  console.log(`\nInlay, a simulated Home Screen and sample sources: ${pageOrigin}\n`);
}

startDevServers().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message, error.code === "EADDRINUSE" ? "(set DEV_PORT to a free port)" : "");
  process.exit(1);
});
