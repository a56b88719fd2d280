/** Checks a value against a canvas schema, and words zod's issues for the author. */
import type { JSONPath } from "jsonc-parser/lib/esm/main.js";
import * as z from "zod/mini";

import { joinAlternatives, type PathIssue, quoteText, suggestName } from "./canvasErrors";

const TYPE_DESCRIPTIONS: Record<string, string> = {
  string: "text in double quotes",
  number: "a number",
  boolean: "true or false",
  array: "a list in [ ]",
};

function getAllowedValues(issue: object): string[] {
  const { values, options } = issue as { values?: unknown[]; options?: unknown[] };
  return (values ?? options ?? []).map(String);
}

/** The zod error map. Each message states what the schema expects, as the custom errors do. */
function describeExpectation(issue: z.core.$ZodRawIssue): string {
  if (issue.code === "unrecognized_keys") {
    return Object.keys((issue.inst as z.ZodMiniObject).shape).join(", ");
  }
  if (issue.code === "invalid_type") return TYPE_DESCRIPTIONS[issue.expected] ?? "an object in { }";
  return joinAlternatives(getAllowedValues(issue));
}

function describeIssue(issue: z.core.$ZodIssue, parentPath: JSONPath): PathIssue[] {
  const path = [...parentPath, ...(issue.path as JSONPath)];
  const key = path.filter((segment) => typeof segment === "string").pop();
  const prefix = typeof path[path.length - 1] === "number" ? "Each item of " : "";
  const subject = key === undefined ? "The canvas" : prefix + quoteText(key);

  if (issue.code === "unrecognized_keys") {
    return issue.keys.map((unknownKey) => {
      const advice = suggestName(unknownKey, issue.message.split(", "));
      return {
        path: [...path, unknownKey],
        message: `Unknown property ${quoteText(unknownKey)}.${advice || ` Allowed here: ${issue.message}.`}`,
        isKey: true,
      };
    });
  }
  if (issue.code === "invalid_key") {
    const message = `${subject} can't be a slot name. Start with a letter, and use up to 40 of A–Z, a–z, 0–9, "_" and "-".`;
    return [{ path, message, isKey: true }];
  }

  let input = issue.input;
  if (issue.code === "invalid_union") {
    // The branch that accepts the value's JSON type has the specific problem.
    const branch = issue.errors.find(
      ([first]) => first.code !== "invalid_type" || first.path.length > 0,
    );
    if (branch) return branch.flatMap((branchIssue) => describeIssue(branchIssue, path));
    if (issue.discriminator) input = (input as Record<string, unknown>)[issue.discriminator];
  }
  if (input === undefined) {
    return [{ path, message: `${subject} is missing. It must be ${issue.message}.` }];
  }
  const allowedValues = getAllowedValues(issue);
  if (typeof input !== "string" || allowedValues.length < 2) {
    return [{ path, message: `${subject} must be ${issue.message}.` }];
  }
  const advice = suggestName(input, allowedValues) || ` Use ${issue.message}.`;
  return [{ path, message: `Unknown ${key} ${quoteText(input)}.${advice}` }];
}

/** `path` is the location of `value` in its document. */
export function findSchemaIssues(
  schema: z.ZodMiniType,
  value: unknown,
  path: JSONPath = [],
): PathIssue[] {
  const { error } = z.safeParse(schema, value, { error: describeExpectation, reportInput: true });
  return error?.issues.flatMap((issue) => describeIssue(issue, path)) ?? [];
}
