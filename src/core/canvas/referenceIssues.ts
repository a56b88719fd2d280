/** Checks that every slot that a node refers to is declared, and is of a kind that fits its use. */
import type { JSONPath } from "jsonc-parser/lib/esm/main.js";

import { isJsonObject, type JsonObject } from "../schema/fields";
import { SLOT_KINDS, type SlotKind } from "../schema/slot";
import { COMPARISON_OPERATORS, ORDERING_OPERATORS } from "./canvasConstants";
import { joinAlternatives, type PathIssue, quoteText, suggestName } from "./canvasErrors";
import { type NodeEntry } from "./listNodes";
import {
  BUILT_IN_NAMES,
  FIELDS_BY_KIND,
  getOperandReference,
  listReferences,
  parsePercentage,
  parseReference,
  ROW_KINDS,
} from "./references";

const NUMERIC_KINDS: SlotKind[] = ["number", "progress", "date", "series"];

type Scope = { declarations: JsonObject; isInRepeat: boolean };

/** One use of a reference. `property` names the use in a message. */
type Usage = {
  property: string;
  kinds: readonly SlotKind[];
  /** True when the use takes a whole slot, and so no field or built-in name. */
  isKeyOnly?: boolean;
};

function getDeclaredKind({ declarations }: Scope, key: string): SlotKind | undefined {
  const declaration = declarations[key];
  return SLOT_KINDS.find((kind) => isJsonObject(declaration) && declaration.kind === kind);
}

function findReferenceProblem(reference: string, usage: Usage, scope: Scope): string | undefined {
  const { key, field } = parseReference(reference);
  const builtInNames = usage.isKeyOnly ? [] : BUILT_IN_NAMES;
  const name = quoteText(key);
  let kind = getDeclaredKind(scope, key);
  if (builtInNames.includes(key)) {
    kind = key === "rowNumber" ? "number" : "text";
    if (key === "rowNumber" && !scope.isInRepeat) return `${name} works only inside "repeat".`;
  } else if (!Object.hasOwn(scope.declarations, key)) {
    const advice = suggestName(key, [...Object.keys(scope.declarations), ...builtInNames]);
    return `The slot ${name} isn't declared.${advice || ' Add it to "slots".'}`;
  }
  // The schema reports a declaration without a valid kind.
  if (!kind) return undefined;
  if (!usage.kinds.includes(kind)) {
    return `${name} is a ${kind} slot, but "${usage.property}" needs a ${joinAlternatives(usage.kinds)} slot.`;
  }
  const fields = usage.isKeyOnly ? [] : FIELDS_BY_KIND[kind];
  if (field !== undefined && !fields.includes(field)) {
    const references = [key, ...fields.map((allowedField) => `${key}.${allowedField}`)];
    return `${quoteText(reference)} isn't available here. For this ${kind} slot, use ${joinAlternatives(references.map(quoteText))}.`;
  }
  if (ROW_KINDS.includes(kind) && !scope.isInRepeat) {
    return `${name} is a ${kind} slot. Add "repeat": ${name} to this node or a stack around it.`;
  }
  return undefined;
}

export function findReferenceIssues(entry: NodeEntry, declarations: JsonObject): PathIssue[] {
  const { node, repeatedNode } = entry;
  const scope = { declarations, isInRepeat: repeatedNode !== undefined };
  const issues: PathIssue[] = [];

  function addIssue(path: JSONPath, message: string | undefined): void {
    if (message) issues.push({ path: [...entry.path, ...path], message });
  }

  function checkReference(reference: unknown, path: JSONPath, usage: Usage): void {
    if (typeof reference === "string")
      addIssue(path, findReferenceProblem(reference, usage, scope));
  }

  function checkOperand(operand: unknown, path: JSONPath, isNumeric: boolean): void {
    if (typeof operand !== "string") return;
    const property = String(path[path.length - 1]);
    const reference = getOperandReference(operand);
    checkReference(reference, path, { property, kinds: isNumeric ? NUMERIC_KINDS : SLOT_KINDS });
    if (isNumeric && reference === undefined && parsePercentage(operand) === null) {
      addIssue(
        path,
        `"${property}" must be a number without quotes, a percentage such as "80%", or a {{placeholder}}.`,
      );
    }
  }

  function checkCondition(condition: unknown, path: JSONPath): void {
    if (!isJsonObject(condition)) return;
    const orderingOperator = ORDERING_OPERATORS.find((operator) => operator in condition);
    checkReference(condition.slot, [...path, "slot"], {
      property: orderingOperator ?? "slot",
      kinds: orderingOperator ? NUMERIC_KINDS : SLOT_KINDS,
    });
    if (typeof condition.slot !== "string") return;
    const kind = getDeclaredKind(scope, parseReference(condition.slot).key) ?? "text";
    const isNumeric = orderingOperator !== undefined || NUMERIC_KINDS.includes(kind);
    for (const operator of COMPARISON_OPERATORS) {
      checkOperand(condition[operator], [...path, operator], isNumeric);
      if (condition.slot.endsWith(".percent") && typeof condition[operator] === "number") {
        addIssue([...path, operator], `"${operator}" must be a percentage here, such as "80%".`);
      }
    }
    if (Object.keys(condition).every((key) => key === "slot" || key === "color")) {
      addIssue(path, `Add a test: ${joinAlternatives([...COMPARISON_OPERATORS, "missing"])}.`);
    }
  }

  checkCondition(node.when, ["when"]);
  for (const property of ["color", "background", "trackColor"]) {
    const rules = node[property];
    if (Array.isArray(rules))
      rules.forEach((rule, index) => checkCondition(rule, [property, index]));
  }

  checkReference(node.repeat, ["repeat"], {
    property: "repeat",
    kinds: ROW_KINDS,
    isKeyOnly: true,
  });
  if (node.repeat !== undefined && repeatedNode !== node) {
    addIssue(["repeat"], `"repeat" can't be used inside another "repeat".`);
  }
  if (node.repeat === undefined && node.maxRowCount !== undefined) {
    addIssue(["maxRowCount"], '"maxRowCount" works only on a node with "repeat".');
  }

  if (typeof node.text === "string") {
    for (const reference of listReferences(node.text)) {
      checkReference(reference, ["text"], { property: "text", kinds: SLOT_KINDS });
    }
    if (/\{\{(?!\{|[^{}]*\}\})/.test(node.text)) {
      addIssue(["text"], 'A placeholder is missing its closing "}}".');
    }
  }

  if (node.type === "bar" || node.type === "ring") {
    const kinds: SlotKind[] = ["progress", "series"];
    if (node.target !== undefined) kinds.push("number");
    checkReference(node.slot, ["slot"], { property: node.type, kinds, isKeyOnly: true });
    checkOperand(node.target, ["target"], true);
  }
  return issues;
}
