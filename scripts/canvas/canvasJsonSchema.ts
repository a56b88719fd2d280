/** Converts the zod schemas of a canvas and of a layout template to one JSON Schema. */
import * as z from "zod/mini";

import {
  canvasSchema,
  layoutTemplateSchema,
  NAMED_SCHEMAS,
} from "../../src/core/canvas/canvasSchema";

export function createCanvasJsonSchema(): object {
  const metadata = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) metadata.add(schema, { id });
  return {
    title: "Inlay canvas",
    description: "A Custom layout or a template for Inlay. See canvas.md.",
    ...z.toJSONSchema(z.union([canvasSchema, layoutTemplateSchema]), {
      target: "draft-07",
      metadata,
    }),
  };
}
