/** Checks a value against a canvas schema, and formats valibot's issues for the author. */
import type { JSONPath } from "jsonc-parser/lib/esm/main.js";
import * as v from "valibot";

import { nonArraySchema } from "../schema/fields";
import { joinAlternatives, type PathIssue, quoteText, suggestName } from "./canvasErrors";

const TYPE_DESCRIPTIONS: Record<string, string> = {
  string: "text in double quotes",
  number: "a number",
  finite: "a number",
  boolean: "true or false",
  array: "a list in [ ]",
};

/** valibot lists the allowed strings in `expected`, as in `("start" | "end")`. */
function getAllowedValues({ expected }: v.GenericIssue): string[] {
  return (expected ?? "").split('"').filter((_, index) => index % 2 === 1);
}

/** The default message. It states what the schema expects, as the custom messages do. */
function describeExpectation(issue: v.GenericIssue): string {
  if (issue.kind === "validation" && issue.expected)
    return `a value that matches ${issue.expected}`;
  return (
    TYPE_DESCRIPTIONS[issue.type] ??
    (joinAlternatives(getAllowedValues(issue)) || "an object in { }")
  );
}

function listIssues(schema: v.GenericSchema, value: unknown): v.GenericIssue[] {
  return (
    v.safeParse(schema, value, { message: describeExpectation, abortPipeEarly: true }).issues ?? []
  );
}

/** Its message lists the properties for an unknown one, and the expectation for a missing one. */
export function createStrictSchema<const Entries extends v.ObjectEntries>(
  entries: Entries,
): v.StrictObjectSchema<Entries, v.ErrorMessage<v.StrictObjectIssue>> {
  return v.strictObject(entries, (issue) => {
    if (!issue.path) return describeExpectation(issue);
    if (issue.expected === "never") return Object.keys(entries).join(", ");
    return listIssues(entries[String(issue.path[0].key)], undefined)[0].message;
  });
}

/** A strict schema that also rejects an array. */
export function createObjectSchema<const Entries extends v.ObjectEntries>(
  entries: Entries,
): v.GenericSchema<unknown, v.InferOutput<v.StrictObjectSchema<Entries, undefined>>> {
  return v.pipe(nonArraySchema, createStrictSchema(entries));
}

/** valibot reports only the first unknown property of `object`. */
function describeUnknownKeys(object: object, keyList: string, path: JSONPath): PathIssue[] {
  const allowedKeys = keyList.split(", ");
  return Object.keys(object)
    .filter((key) => !allowedKeys.includes(key))
    .map((key) => ({
      path: [...path, key],
      message: `Unknown property ${quoteText(key)}.${suggestName(key, allowedKeys) || ` Allowed here: ${keyList}.`}`,
      isKey: true,
    }));
}

function describeIssue(issue: v.GenericIssue, parentPath: JSONPath): PathIssue[] {
  const path = [...parentPath, ...((issue.path?.map(({ key }) => key) ?? []) as JSONPath)];
  const key = path.filter((segment) => typeof segment === "string").pop();
  const prefix = typeof path[path.length - 1] === "number" ? "Each item of " : "";
  const subject = key === undefined ? "The canvas" : prefix + quoteText(key);
  const { input, message: expectation } = issue;

  // In a union, the branch that accepts the value's JSON type has the specific problem.
  const branchIssues = issue.issues?.filter((branchIssue) => branchIssue.path) ?? [];
  if (branchIssues.length > 0)
    return branchIssues.flatMap((branchIssue) => describeIssue(branchIssue, path));
  if (input === undefined) {
    return [{ path, message: `${subject} is missing. It must be ${expectation}.` }];
  }
  const pathItem = issue.path?.at(-1);
  if (pathItem?.origin === "key") {
    if (pathItem.type === "object")
      return describeUnknownKeys(pathItem.input, expectation, path.slice(0, -1));
    const message = `${subject} can't be a slot name. Start with a letter, and use up to 40 of A–Z, a–z, 0–9, "_" and "-".`;
    return [{ path, message, isKey: true }];
  }
  const allowedValues = getAllowedValues(issue);
  if (typeof input !== "string" || allowedValues.length < 2) {
    return [{ path, message: `${subject} must be ${expectation}.` }];
  }
  const advice = suggestName(input, allowedValues) || ` Use ${expectation}.`;
  return [{ path, message: `Unknown ${key} ${quoteText(input)}.${advice}` }];
}

/** `path` is the location of `value` in its document. */
export function findSchemaIssues(
  schema: v.GenericSchema,
  value: unknown,
  path: JSONPath = [],
): PathIssue[] {
  return listIssues(schema, value).flatMap((issue) => describeIssue(issue, path));
}
