/** Writes the JSON Schema that desktop editors use to complete and check a canvas. */
import { writeFileSync } from "node:fs";

import { createCanvasJsonSchema } from "./canvas/canvasJsonSchema";

writeFileSync("docs/canvas.schema.json", `${JSON.stringify(createCanvasJsonSchema(), null, 2)}\n`);
