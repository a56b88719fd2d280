/** Renders a design with a data file and prints its resolved slots and Display List as JSON. */
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { parseISO } from "date-fns/parseISO";
import mapValues from "lodash/mapValues";

import { renderDesign } from "../src/core/design/renderDesign";
import { resolveContent } from "../src/core/design/resolveContent";
import type { ImageReference } from "../src/core/render/displayList";
import { renderSvg } from "../src/core/render/renderSvg";
import { getWidgetDimensions } from "../src/core/render/widgetDimensions";
import { resolveSlots } from "../src/core/slots/resolveSlots";
import { InputError } from "./render/inputError";
import { readDesign } from "./render/readDesign";
import { CONNECTION_ID, readSlotData } from "./render/readSlotData";

const USAGE =
  "Usage: npm run -s render -- DESIGN.json [--data FILE.csv|FILE.json] [--now ISO] [--svg OUTPUT.svg]";
const SCENE_DIRECTORY = path.join(__dirname, "../assets/scenes");

/** npm runs scripts in the project's root, and records where it was called in INIT_CWD. */
function resolveUserPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", filePath);
}

function readText(filePath: string): string {
  return new TextDecoder().decode(readFileSync(resolveUserPath(filePath)));
}

/** Embeds scenes so that the SVG stands alone; a photo exists only on the device. */
function getImageHref({ kind, name }: ImageReference): string | null {
  const scenePath = path.join(SCENE_DIRECTORY, `${path.basename(name)}.jpg`);
  if (kind !== "scene" || !existsSync(scenePath)) return null;
  return `data:image/jpeg;base64,${readFileSync(scenePath, "base64")}`;
}

function runRender(): void {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { data: { type: "string" }, now: { type: "string" }, svg: { type: "string" } },
  });
  if (positionals.length !== 1) throw new Error("Expected exactly one design file.");
  const now = options.now === undefined ? Date.now() : parseISO(options.now).getTime();
  if (Number.isNaN(now)) throw new Error(`--now is not an ISO 8601 time: ${options.now}`);

  const design = readDesign(readText(positionals[0]));
  const slots = design.slots.map((slot) => ({ ...slot, connectionId: CONNECTION_ID }));
  const data = options.data ? readSlotData(options.data, readText(options.data), now) : undefined;
  const content = resolveContent({ ...design, slots }, () => data, {});
  const { size } = design;
  const displayList = renderDesign(content, { size, dimensions: getWidgetDimensions(size), now });
  if (options.svg)
    writeFileSync(resolveUserPath(options.svg), renderSvg(displayList, getImageHref));

  // Slots that the layout does not show are printed too, so that one run can try many selectors.
  const hiddenSlots = slots.filter(({ key }) => !Object.hasOwn(content.resolvedSlots, key));
  const hidden = resolveSlots(hiddenSlots, () => data, {});
  const resolvedSlots = { ...content.resolvedSlots, ...hidden.resolvedSlots };
  const output = {
    resolvedSlots: mapValues(resolvedSlots, "value"),
    slotText: mapValues(resolvedSlots, (slot) => ("text" in slot ? slot.text : undefined)),
    slotErrors: mapValues({ ...content.slotIssues, ...hidden.slotIssues }, "message"),
    displayList,
  };
  console.log(JSON.stringify(output));
}

try {
  runRender();
} catch (error) {
  console.error(error instanceof InputError ? error.message : `${error}\n${USAGE}`);
  process.exitCode = 1;
}
