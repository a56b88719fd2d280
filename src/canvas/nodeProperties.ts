/** The properties of each node type and their allowed values, read from the canvas schema. */
import type * as v from "valibot";

import { NAMED_SCHEMAS, NODE_SCHEMAS } from "../core/canvas/canvasSchema";

type PropertySchema = v.GenericSchema & {
  wrapped?: PropertySchema;
  options?: readonly unknown[];
  literal?: unknown;
};

const COLOR_VALUES = ["accent", "fg", "bg", "#e5484d", "#f5a524", "#30a46c"];

/** The value that a new property starts with, where the schema lists no values. */
const INITIAL_VALUES: Record<string, unknown> = {
  text: "Text",
  fontSize: 20,
  fontWeight: "bold",
  alignment: "center",
  distribution: "space-between",
  direction: "vertical",
  maxLineCount: 2,
  letterSpacing: 1,
  backgroundOpacity: 0.12,
  trackOpacity: 0.2,
  opacity: 0.8,
  width: 40,
  height: 40,
  flex: 1,
  target: 100,
  maxRowCount: 5,
  sizes: ["medium", "large"],
  children: [],
};
const INITIAL_LENGTH_PT = 8;

function listSchemaValues(schema: PropertySchema | undefined): string[] {
  const innerSchema = schema?.wrapped ?? schema;
  if (innerSchema === NAMED_SCHEMAS.color) return COLOR_VALUES;
  return [...(innerSchema?.options ?? []), innerSchema?.literal].filter(
    (value) => typeof value === "string",
  );
}

function findNodeShape(nodeType: string): Map<string, PropertySchema> {
  const schema = NODE_SCHEMAS.find(({ entries }) =>
    listSchemaValues(entries.type).includes(nodeType),
  );
  return new Map(Object.entries(schema?.entries ?? {}));
}

export function listPropertyNames(nodeType: string): string[] {
  return [...findNodeShape(nodeType).keys()];
}

export function listPropertyValues(nodeType: string, propertyName: string): string[] {
  return listSchemaValues(findNodeShape(nodeType).get(propertyName));
}

export function getInitialValue(nodeType: string, propertyName: string): unknown {
  return (
    INITIAL_VALUES[propertyName] ??
    listPropertyValues(nodeType, propertyName)[0] ??
    INITIAL_LENGTH_PT
  );
}
