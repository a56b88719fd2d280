/** Reads the value that a reference names, and evaluates operands and conditions. */
import type { WidgetContent } from "../design/widgetContent";
import { getShare, subtractNumbers } from "../slots/arithmetic";
import { formatUpdateTime, getDaysUntil } from "../slots/dates";
import { formatCompactNumber, formatNumber, MISSING_VALUE_TEXT } from "../slots/formatNumber";
import type { NumberFormat, ResolvedSlot } from "../slots/resolvedSlot";
import { COMPARISON_OPERATORS } from "./canvasConstants";
import type { Condition } from "./canvasSchema";
import { getOperandReference, parsePercentage, parseReference } from "./references";
import type { Row } from "./repeatRows";

/** Inside `repeat`, `row` is the current one of `rows`. */
export type Scope = { content: WidgetContent; now: number; row?: Row; rows?: Row[] };

type ReferenceValue = {
  /** What a condition compares; `null` when the value is missing. */
  value: number | string | null;
  text: string;
  /** Set for a number, which must never be truncated. */
  compactText?: string;
};

const MISSING_VALUE: ReferenceValue = { value: null, text: MISSING_VALUE_TEXT };

function describeNumber(
  value: number | null,
  numberFormat: NumberFormat,
  text?: string,
): ReferenceValue {
  if (value === null) return { value, text: text ?? MISSING_VALUE_TEXT };
  const compactText = formatCompactNumber(value, numberFormat);
  return { value, text: text ?? formatNumber(value, numberFormat), compactText };
}

function readSlot(slot: ResolvedSlot, reference: string, { now, row }: Scope): ReferenceValue {
  const { key, field } = parseReference(reference);
  const item = row?.items.get(key);
  switch (slot.kind) {
    case "text":
      return { value: slot.value || null, text: slot.text };
    case "number":
      return describeNumber(slot.value, slot.numberFormat, slot.text);
    case "progress": {
      if (field === undefined) return describeNumber(slot.value, slot.numberFormat, slot.text);
      if (field === "target")
        return describeNumber(slot.target, slot.numberFormat, slot.targetText);
      const value = getShare(slot.value, slot.target);
      return { value, text: slot.percentText, compactText: slot.percentText };
    }
    case "date": {
      if (slot.value === null) return MISSING_VALUE;
      const value = getDaysUntil(slot.value, now);
      const dayCountText = value === 0 ? "Today" : String(Math.max(0, value));
      const text = field === "days" ? dayCountText : slot.text;
      return { value, text, compactText: text };
    }
    case "list": {
      const text = String(item ?? "");
      return slot.value?.length ? { value: text || null, text } : MISSING_VALUE;
    }
    case "series": {
      if (!row || typeof item !== "number") return MISSING_VALUE;
      const itemText = slot.itemTexts?.[slot.rowIndexes.indexOf(row.rowIndex)];
      return itemText ? { value: item, ...itemText } : describeNumber(item, slot.numberFormat);
    }
  }
}

export function readReference(reference: string, scope: Scope): ReferenceValue {
  const { design, resolvedSlots, updatedAt } = scope.content;
  if (reference === "title") {
    const text = design.hideTitle ? "" : design.title.trim();
    return { value: text || null, text };
  }
  if (reference === "updatedAt") {
    const text = updatedAt && formatUpdateTime(updatedAt);
    return text ? { value: text, text, compactText: text } : MISSING_VALUE;
  }
  if (reference === "rowNumber") {
    return scope.row
      ? { value: scope.row.rowNumber, text: String(scope.row.rowNumber) }
      : MISSING_VALUE;
  }
  const { key } = parseReference(reference);
  return Object.hasOwn(resolvedSlots, key)
    ? readSlot(resolvedSlots[key], reference, scope)
    : MISSING_VALUE;
}

export function readOperand(operand: number | string, scope: Scope): number | string | null {
  const reference = typeof operand === "string" ? getOperandReference(operand) : undefined;
  return reference === undefined ? operand : readReference(reference, scope).value;
}

/** Converts `"80%"` to 0.8. */
export function convertToNumber(value: number | string | null): number | null {
  return typeof value === "string" ? parsePercentage(value) : value;
}

/** Returns the sign of `left - right`, 1 for unequal text, or `null` when either is missing. */
function compareValues(left: number | string | null, right: number | string | null): number | null {
  if (typeof left === "string" && right !== null) {
    return Number(left.trim().toLowerCase() !== String(right).trim().toLowerCase());
  }
  const [leftNumber, rightNumber] = [convertToNumber(left), convertToNumber(right)];
  return leftNumber === null || rightNumber === null
    ? null
    : Math.sign(subtractNumbers(leftNumber, rightNumber));
}

const ACCEPTED_SIGNS = { gt: [1], gte: [0, 1], lt: [-1], lte: [-1, 0], eq: [0], ne: [-1, 1] };

/** Every test must pass. A missing value passes no comparison, so it never claims a state. */
export function evaluateCondition(condition: Condition, scope: Scope): boolean {
  const { value } = readReference(condition.slot, scope);
  if (condition.missing !== undefined && condition.missing !== (value === null)) return false;
  return COMPARISON_OPERATORS.every((operator) => {
    const operand = condition[operator];
    if (operand === undefined) return true;
    const sign = compareValues(value, readOperand(operand, scope));
    return sign !== null && ACCEPTED_SIGNS[operator].includes(sign);
  });
}
