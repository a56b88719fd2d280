/** Resolves one slot of any kind against the current data, without last good values. */
import type { Connection } from "../schema/connection";
import type { Aggregate, Slot } from "../schema/slot";
import type { ParsedSnapshot } from "../sources/parseSnapshot";
import { aggregateNumbers, findCellIndex, isPositional } from "./aggregates";
import { DEFAULT_NUMBER_FORMAT, MISSING_VALUE_TEXT } from "./formatNumber";
import { resolveDate } from "./resolveDate";
import type { ResolvedSlot } from "./resolvedSlot";
import {
  getTypedTarget,
  MISSING_NUMBER,
  readTarget,
  resolveNumber,
  resolveProgress,
} from "./resolveNumber";
import { resolveList, resolveSeries, type SharedRows } from "./resolveRows";
import { resolveCellText } from "./resolveText";
import { selectCells, type Selection, selectTypedValue } from "./selection";
import { findFormatIssue } from "./slotFormat";
import { catchSlotError, limitLength, SlotError, type SlotIssue } from "./slotIssues";
import { parseTargetSelector } from "./targetSelector";

export type SlotData = {
  connection: Connection;
  /** `null` while the Snapshot is not loaded, or before the first successful fetch. */
  snapshot: { parsedSnapshot: ParsedSnapshot; fetchedAt: string } | null;
};

export type SlotResult = { resolvedSlot: ResolvedSlot; issue: SlotIssue | null };

type Reading = { resolvedSlot: ResolvedSlot; notice?: SlotIssue };

const MAX_TEXT_LENGTH = 10_000;

function createMissingSlot({ kind, source, target, targetSelector }: Slot): ResolvedSlot {
  const noRows = { value: null, rowIndexes: [], totalRowCount: 0 };
  switch (kind) {
    case "text":
      return { kind, value: null, text: source === "typed" ? "" : MISSING_VALUE_TEXT };
    case "date":
      return { kind, value: null, text: MISSING_VALUE_TEXT };
    case "number":
      return MISSING_NUMBER;
    case "progress":
      return resolveProgress(MISSING_NUMBER, targetSelector && source !== "typed" ? null : target);
    case "list":
      return { kind, ...noRows };
    case "series":
      return { kind, ...noRows, omittedPositiveSum: 0, numberFormat: DEFAULT_NUMBER_FORMAT };
  }
}

/** Only a Column source is aggregated; any other must name one value. */
function getAggregate(slot: Pick<Slot, "source" | "aggregate">, selection: Selection): Aggregate {
  if (slot.source === "column") return selection.isColumn ? (slot.aggregate ?? "last") : "last";
  if (!selection.isColumn) return "last";
  throw new SlotError(
    "not-a-value",
    `${selection.name} is a list. Choose one item, or use it as a column.`,
  );
}

function readProgress(slot: Slot, selection: Selection, data: SlotData | undefined): Reading {
  const aggregate = getAggregate(slot, selection);
  const quantity = aggregateNumbers(selection, aggregate);
  const number = resolveNumber(slot, quantity);
  const { notice } = quantity;
  const selector = slot.targetSelector;
  if (!selector || !data?.snapshot) {
    return { resolvedSlot: resolveProgress(number, getTypedTarget(slot, number)), notice };
  }
  const { parsedSnapshot } = data.snapshot;
  const binding = parseTargetSelector(selector, data.connection.type);
  const target = catchSlotError(() => {
    const targetSelection = selectCells(parsedSnapshot, binding, data.connection);
    const targetAggregate = getAggregate({ ...binding, aggregate: "sum" }, targetSelection);
    return readTarget(slot, targetSelection, targetAggregate, quantity);
  });
  if (typeof target === "number") return { resolvedSlot: resolveProgress(number, target), notice };
  const { issue } = target;
  const remedy = issue.remedy === "decimalSeparator" ? issue.remedy : "targetSelector";
  return {
    resolvedSlot: resolveProgress(number, null),
    notice: { ...issue, message: `Target: ${issue.message}`, remedy },
  };
}

function readSlot(
  slot: Slot,
  selection: Selection,
  data: SlotData | undefined,
  sharedRows?: SharedRows,
): Reading {
  if (slot.kind === "list") return { resolvedSlot: resolveList(slot, selection, sharedRows) };
  if (slot.kind === "series") return resolveSeries(slot, selection, sharedRows);
  if (slot.kind === "progress") return readProgress(slot, selection, data);
  const aggregate = getAggregate(slot, selection);
  if (slot.kind === "date") return { resolvedSlot: resolveDate(slot, selection, aggregate) };
  if (slot.kind === "text" && isPositional(aggregate)) {
    const cellText = resolveCellText(slot, selection, findCellIndex(selection, aggregate));
    const text = limitLength(cellText, MAX_TEXT_LENGTH);
    return { resolvedSlot: { kind: "text", value: text, text } };
  }
  const quantity = aggregateNumbers(selection, aggregate);
  const number = resolveNumber(slot, quantity);
  const { text } = number;
  return {
    resolvedSlot: slot.kind === "text" ? { kind: "text", value: text, text } : number,
    notice: quantity.notice,
  };
}

/** Returns `null` when there is nothing to read, which is not an issue. */
function selectSlotCells(slot: Slot, data: SlotData | undefined): Selection | null {
  if (slot.source === "typed")
    return slot.typedValue?.trim() ? selectTypedValue(slot.typedValue) : null;
  if (!data) throw new SlotError("missing-connection", "Choose a connection.");
  return data.snapshot && selectCells(data.snapshot.parsedSnapshot, slot, data.connection);
}

/** `data` is `undefined` for a typed slot, and for a bound slot whose connection does not exist. */
export function resolveSlot(
  slot: Slot,
  data: SlotData | undefined,
  sharedRows?: SharedRows,
): SlotResult {
  const result = catchSlotError((): SlotResult => {
    const selection = selectSlotCells(slot, data);
    if (!selection) return { resolvedSlot: createMissingSlot(slot), issue: null };
    const { resolvedSlot, notice } = readSlot(slot, selection, data, sharedRows);
    return { resolvedSlot, issue: notice ?? findFormatIssue(slot) ?? selection.notice ?? null };
  });
  if (!(result instanceof SlotError)) return result;
  const remedy = slot.source === "typed" ? "typedValue" : result.issue.remedy;
  return { resolvedSlot: createMissingSlot(slot), issue: { ...result.issue, remedy } };
}
