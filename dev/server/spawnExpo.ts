/** Runs the Expo CLI on the dev/ project, configured so that it needs no network. */
import { type ChildProcess, spawn } from "node:child_process";
import path from "node:path";

export const DEV_DIRECTORY = path.dirname(__dirname);

/** The child process ends with this one. */
export function spawnExpo(command: "start" | "export", options: string[]): ChildProcess {
  const expo = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), command, DEV_DIRECTORY, ...options],
    {
      env: {
        ...process.env,
        BROWSER: "none",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_OFFLINE: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
      stdio: ["ignore", "inherit", "inherit"],
    },
  );
  process.on("exit", () => expo.kill());
  process.on("SIGTERM", () => process.exit());
  return expo;
}
