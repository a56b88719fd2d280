/** Lists every problem of a parsed canvas or template: schema, limits and references. */
import type * as v from "valibot";

import { createLoader } from "../libraries/createLoader";
import { isJsonObject, type JsonObject } from "../schema/fields";
import { memoizeResult } from "../slots/memoize";
import { MAX_LEVEL_COUNT, MAX_NODE_COUNT, MAX_SLOT_COUNT } from "./canvasConstants";
import type { PathIssue } from "./canvasErrors";
import { listNodes, type NodeEntry } from "./listNodes";
import { findReferenceIssues } from "./referenceIssues";
import { BUILT_IN_NAMES } from "./references";
import { findSchemaIssues } from "./schemaIssues";

/** Built on first use, so that a widget with a built-in layout does not allocate the schemas. */
const loadSchemas = createLoader((): typeof import("./canvasSchema") => require("./canvasSchema"));

function findLimitIssues(entries: NodeEntry[]): PathIssue[] {
  const issues = entries
    .filter(({ level }) => level === MAX_LEVEL_COUNT + 1)
    .map(({ path, level }) => ({
      path,
      message: `This node is at level ${level}. A canvas can have at most ${MAX_LEVEL_COUNT} levels.`,
    }));
  if (entries.length > MAX_NODE_COUNT) {
    issues.push({
      path: entries[MAX_NODE_COUNT].path,
      message: `This canvas has ${entries.length} nodes. It can have at most ${MAX_NODE_COUNT} nodes.`,
    });
  }
  return issues;
}

function findDeclarationIssues(declarations: JsonObject): PathIssue[] {
  return Object.keys(declarations).flatMap((key, index) => {
    const location = { path: ["slots", key], isKey: true };
    if (BUILT_IN_NAMES.includes(key)) {
      return { ...location, message: `"${key}" is a built-in name. Give this slot another name.` };
    }
    return index === MAX_SLOT_COUNT
      ? { ...location, message: `A canvas can have at most ${MAX_SLOT_COUNT} slots.` }
      : [];
  });
}

function findDocumentIssues(schema: v.GenericSchema, document: unknown): PathIssue[] {
  const entries = listNodes(document);
  const declarations = isJsonObject(document) && isJsonObject(document.slots) ? document.slots : {};
  const issues = findSchemaIssues(schema, document);
  for (const entry of entries.slice(0, MAX_NODE_COUNT)) {
    // valibot does not descend into a node of unknown type, whose children can have problems too.
    const typePath = issues.length > 0 && [...entry.path, "type"].join();
    if (entry.node.children && issues.some(({ path }) => path.join() === typePath)) {
      const childrenPath = [...entry.path, "children"];
      issues.push(
        ...findSchemaIssues(loadSchemas().childrenSchema, entry.node.children, childrenPath),
      );
    }
    issues.push(...findReferenceIssues(entry, declarations));
  }
  return [...findLimitIssues(entries), ...findDeclarationIssues(declarations), ...issues];
}

/** Memoized by identity, so a canvas is validated once between its parse and its renders. */
export function findCanvasIssues(document: unknown): PathIssue[] {
  const findIssues = (): PathIssue[] => findDocumentIssues(loadSchemas().canvasSchema, document);
  return isJsonObject(document)
    ? memoizeResult(document, "canvasIssues", findIssues)
    : findIssues();
}

/** A template is a canvas, or a document with `layoutId` in place of `root`. */
export function findTemplateIssues(document: unknown): PathIssue[] {
  return isJsonObject(document) && "layoutId" in document
    ? findDocumentIssues(loadSchemas().layoutTemplateSchema, document)
    : findCanvasIssues(document);
}
