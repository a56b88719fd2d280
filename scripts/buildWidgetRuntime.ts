/** Bundles src/core/timeline into the script that the widget extension runs in JavaScriptCore. */
import { isAscii } from "node:buffer";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { transformSync } from "@swc/core";
import { buildSync } from "esbuild";

const MAX_RUNTIME_BYTES = 350_000;
const PROJECT_DIRECTORY = path.join(__dirname, "..");
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "targets/widget/assets/runtime.js");

const { text: bundle } = buildSync({
  entryPoints: [path.join(PROJECT_DIRECTORY, "src/core/timeline/runtime.ts")],
  bundle: true,
  minify: true,
  format: "iife",
  globalName: "InlayRuntime",
  target: "safari17",
  write: false,
}).outputFiles[0];
// A second pass through SWC removes code that esbuild keeps, about 5 KB.
const { code } = transformSync(bundle, {
  isModule: false,
  minify: true,
  // JavaScriptCore stores the enclosing `let` and `const` names with each function, unlike `var`.
  env: { targets: { safari: "17" }, include: ["transform-block-scoping"] },
  jsc: {
    minify: {
      // Inlining turns functions into closures that every call allocates.
      compress: { inline: 0, reduce_funcs: false, reduce_vars: false },
      mangle: true,
      format: { asciiOnly: true },
    },
  },
});
const contents = Buffer.from(code);

// One other character makes JavaScriptCore hold the whole source as UTF-16.
if (!isAscii(contents)) {
  console.error(`runtime.js must be ASCII; escape ${code.match(/\P{ASCII}+/gu)?.join(" ")}.`);
  process.exit(1);
}
if (contents.length > MAX_RUNTIME_BYTES) {
  console.error(`runtime.js is ${contents.length} bytes; the limit is ${MAX_RUNTIME_BYTES}.`);
  process.exit(1);
}
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, contents);
console.error(`Wrote ${path.relative(PROJECT_DIRECTORY, OUTPUT_PATH)} (${contents.length} bytes).`);
