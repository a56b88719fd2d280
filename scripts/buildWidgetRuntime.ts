/** Bundles src/core/timeline into the script that the widget extension runs in JavaScriptCore. */
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { minifySync } from "@swc/core";
import { buildSync } from "esbuild";

const MAX_RUNTIME_BYTES = 350_000;
const PROJECT_DIRECTORY = path.join(__dirname, "..");
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "targets/widget/assets/runtime.js");

const { text: bundle } = buildSync({
  entryPoints: [path.join(PROJECT_DIRECTORY, "src/core/timeline/runtime.ts")],
  bundle: true,
  minify: true,
  charset: "utf8",
  format: "iife",
  globalName: "InlayRuntime",
  target: "safari17",
  write: false,
}).outputFiles[0];
// A second pass through SWC removes code that esbuild keeps, about 5 KB.
// Inlining is off, because it turns functions into closures that every call allocates.
const compress = { inline: 0, reduce_funcs: false, reduce_vars: false } as const;
const contents = Buffer.from(minifySync(bundle, { module: false, compress }).code);

if (contents.length > MAX_RUNTIME_BYTES) {
  console.error(`runtime.js is ${contents.length} bytes; the limit is ${MAX_RUNTIME_BYTES}.`);
  process.exit(1);
}
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, contents);
console.error(`Wrote ${path.relative(PROJECT_DIRECTORY, OUTPUT_PATH)} (${contents.length} bytes).`);
