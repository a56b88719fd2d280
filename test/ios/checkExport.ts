/** Asserts on the source map of the iOS export whose directory is the first argument. */
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const bundleDirectory = path.join(process.argv[2], "_expo/static/js/ios");
const sourcePaths = readdirSync(bundleDirectory)
  .filter((name) => name.endsWith(".map"))
  .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), "utf8")).sources);

test("the bundle has the production entry point, the services and the routes", () => {
  for (const expected of [
    "/index.ts",
    "/src/services/ios/iosServices.ts",
    "/src/app/_layout.tsx",
  ]) {
    assert.ok(sourcePaths.includes(expected), `${expected} is not in the source map`);
  }
});

test("the bundle has nothing from dev/ or test/", () => {
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath)),
    [],
  );
});
