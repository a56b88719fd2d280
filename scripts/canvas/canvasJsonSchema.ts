/** Converts the valibot schemas of a canvas and of a layout template to one JSON Schema. */
import { type ConversionConfig, toJsonSchema } from "@valibot/to-json-schema";
import omit from "lodash/omit";
import * as v from "valibot";

import {
  canvasSchema,
  layoutTemplateSchema,
  NAMED_SCHEMAS,
} from "../../src/core/canvas/canvasSchema";

const CONFIG: ConversionConfig = {
  target: "draft-07",
  definitions: NAMED_SCHEMAS,
  // The last schema of a pipe describes the value; JSON Schema's types imply the ones before it.
  typeMode: "output",
  ignoreActions: ["finite", "transform"],
  overrideSchema({ valibotSchema }) {
    if (valibotSchema.type !== "map") return undefined;
    // `createRecordSchema` validates an object as a Map.
    const { key, value } = valibotSchema as v.MapSchema<
      v.GenericSchema<string>,
      v.GenericSchema,
      undefined
    >;
    return omit(toJsonSchema(v.record(key, value), CONFIG), "$schema", "$defs", "definitions");
  },
};

export function createCanvasJsonSchema(): object {
  return {
    title: "Inlay canvas",
    description: "A Custom layout or a template for Inlay. See canvas.md.",
    ...toJsonSchema(v.union([canvasSchema, layoutTemplateSchema]), CONFIG),
  };
}
