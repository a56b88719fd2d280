/** Runs `swift test` with freshly generated fixtures and a loopback server. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import path from "node:path";

import { startTestServer } from "./startTestServer";
import { writeFixtures } from "./writeFixtures";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
/** Inside the project, which is the only directory that .ci/swift mounts into its chroot. */
const FIXTURE_DIRECTORY = path.join(PROJECT_DIRECTORY, "node_modules/.cache/swift-fixtures");

async function runSwiftTests() {
  // The tests expect midnight in UTC.
  process.env.TZ = "UTC";
  rmSync(FIXTURE_DIRECTORY, { recursive: true, force: true });
  await writeFixtures(FIXTURE_DIRECTORY);
  process.env.SWIFT_FIXTURE_DIRECTORY = FIXTURE_DIRECTORY;
  process.env.SWIFT_SERVER_URL = await startTestServer();
  const swiftProcess = spawn(
    path.join(PROJECT_DIRECTORY, ".ci/swift"),
    [
      "swift",
      "test",
      "--disable-swift-testing",
      "--package-path",
      "test/swift",
      "--scratch-path",
      "/tmp/inlay-swift-build",
    ],
    { stdio: "inherit" },
  );
  const [exitCode] = await once(swiftProcess, "exit");
  process.exit(exitCode ?? 1);
}

void runSwiftTests();
