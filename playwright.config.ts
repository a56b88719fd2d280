/**
 * The end-to-end tests run against the production web export of dev/, which they build first.
 * `E2E_BASE_URL=http://localhost:8081` uses a running `npm run dev` instead.
 */
import { defineConfig } from "@playwright/test";
import which from "which";

const EXPORT_ORIGIN = "http://localhost:8091";
const { CHROMIUM_PATH, CI, E2E_BASE_URL } = process.env;

function findChromium(): string {
  const executablePath = ["chromium", "chromium-browser", "google-chrome"]
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH: install it or set CHROMIUM_PATH");
  return executablePath;
}

// Workers inherit this variable, and concurrent runs do not delete each other's results.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: "test/e2e",
  tsconfig: "test/e2e/tsconfig.json",
  outputDir: `test-results/${E2E_BASE_URL ? process.env.E2E_RUN_ID : "export"}`,
  fullyParallel: true,
  forbidOnly: Boolean(CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    baseURL: E2E_BASE_URL ?? EXPORT_ORIGIN,
    viewport: { width: 393, height: 852 },
    locale: "en-US",
    timezoneId: "America/New_York",
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: CHROMIUM_PATH ?? findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-gpu",
        "--disable-quic",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost",
      ],
    },
  },
  webServer: E2E_BASE_URL
    ? undefined
    : {
        command: `tsx dev/server/serveWebExport.ts ${EXPORT_ORIGIN}`,
        url: EXPORT_ORIGIN,
        timeout: 900_000,
      },
});
