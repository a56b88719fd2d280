/** Resolves a design's slots: pairs their rows, and falls back to last good values. */
import type { Connection } from "../schema/connection";
import type { Slot } from "../schema/slot";
import { hashText } from "./hashText";
import type { LastGoodValues } from "./lastGoodValues";
import type { ResolvedSlots } from "./resolvedSlot";
import type { SharedRows } from "./resolveRows";
import { resolveSlot, type SlotData, type SlotResult } from "./resolveSlot";
import { isBadResponse, type SlotIssue } from "./slotIssues";

export type { SlotData };

type SlotResolution = {
  resolvedSlots: ResolvedSlots;
  slotIssues: Record<string, SlotIssue>;
  /** To store and pass to the next call; it has entries only for the bound slots of this one. */
  lastGoodValues: LastGoodValues;
  /** True when a connection's latest fetch failed or its response lacks a bound value. */
  isStale: boolean;
  /** Fetch time of the oldest bound value shown. */
  updatedAt: string | null;
};

type Outcome = SlotResult & { key: string; isStale?: boolean; entry?: LastGoodValues[string] };

const DEFAULT_ROW_GROUPS = [["values", "labels"]];

/** Partitions `slots`. The slot that chooses a group's rows, a series if there is one, comes first. */
function groupSlots(slots: readonly Slot[], rowGroups: string[][]): Slot[][] {
  let groups = slots.map((slot) => [slot]);
  for (const keys of rowGroups) {
    const pairedGroups = keys.flatMap((key) =>
      groups.filter((group) =>
        group.some((slot) => slot.key === key && (slot.kind === "list" || slot.kind === "series")),
      ),
    );
    const pairedSlots = [...new Set(pairedGroups)].flat();
    groups = groups.filter((group) => !pairedGroups.includes(group));
    groups.push(
      ["series", "list"].flatMap((kind) => pairedSlots.filter((slot) => slot.kind === kind)),
    );
  }
  return groups;
}

function getConnectionId({ source, connectionId }: Slot): string | null {
  return source === "typed" ? null : connectionId;
}

function findSharedRows(outcomes: Outcome[]): SharedRows | undefined {
  for (const { resolvedSlot } of outcomes) {
    if ("rowIndexes" in resolvedSlot && resolvedSlot.value) return resolvedSlot;
  }
  return undefined;
}

function hashBindings(slots: Slot[], connection: Connection, sharedRows?: SharedRows): string {
  const { id, revision, headerRowIndex, hasTotalsRow, decimalSeparator, dateOrder } = connection;
  const bindings = slots.map((slot) => [
    [slot.kind, slot.source, slot.selector, slot.aggregate, slot.rowWindow],
    [slot.format, slot.scaleFactor, slot.target, slot.targetSelector],
  ]);
  const readOptions = [headerRowIndex, hasTotalsRow, decimalSeparator, dateOrder];
  return hashText(JSON.stringify([id, revision, readOptions, bindings, sharedRows?.rowIndexes]));
}

/** Resolves the paired slots of one connection. They fall back together or not at all. */
function resolveTogether(
  slots: Slot[],
  data: SlotData | undefined,
  lastGoodValues: LastGoodValues,
  sharedRows?: SharedRows,
): Outcome[] {
  const outcomes: Outcome[] = [];
  for (const slot of slots) {
    outcomes.push({
      key: slot.key,
      ...resolveSlot(slot, data, sharedRows ?? findSharedRows(outcomes)),
    });
  }
  if (!data) return outcomes;

  const bindingHash = hashBindings(slots, data.connection, sharedRows);
  const hasFailed = data.connection.lastStatus === "error";
  const hasBadResponse = outcomes.some(({ issue }) => isBadResponse(issue));
  const canFallBack = slots.every(({ key }) => lastGoodValues[key]?.bindingHash === bindingHash);
  if (data.snapshot && !(hasBadResponse && canFallBack)) {
    const { fetchedAt } = data.snapshot;
    return outcomes.map(({ key, resolvedSlot, issue }) => ({
      key,
      resolvedSlot,
      issue,
      isStale: hasFailed || hasBadResponse,
      entry: { bindingHash, fetchedAt, isStale: hasBadResponse, resolvedSlot },
    }));
  }
  if (!canFallBack) return outcomes.map((outcome) => ({ ...outcome, isStale: hasFailed }));
  return outcomes.map(({ key, issue }) => {
    const entry = {
      ...lastGoodValues[key],
      isStale: lastGoodValues[key].isStale || hasBadResponse,
    };
    const isReplaced = isBadResponse(issue) && entry.resolvedSlot.value !== null;
    const note = isReplaced ? " Showing the last good value." : "";
    return {
      key,
      resolvedSlot: entry.resolvedSlot,
      issue: issue && { ...issue, message: issue.message + note },
      isStale: hasFailed || entry.isStale,
      entry,
    };
  });
}

function indexByKey<Value>(
  outcomes: Outcome[],
  getValue: (outcome: Outcome) => Value | null | undefined,
): Record<string, Value> {
  const entries = outcomes.map((outcome) => [outcome.key, getValue(outcome)]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/**
 * `getSlotData` returns `undefined` for a connection that does not exist. Each of `rowGroups` lists
 * the keys of list and series slots that are drawn in the same row, and so pair by source row.
 */
export function resolveSlots(
  slots: readonly Slot[],
  getSlotData: (connectionId: string) => SlotData | undefined,
  lastGoodValues: LastGoodValues,
  rowGroups: string[][] = DEFAULT_ROW_GROUPS,
): SlotResolution {
  const outcomes = groupSlots(slots, rowGroups).flatMap((group) => {
    const groupOutcomes: Outcome[] = [];
    for (const connectionId of new Set(group.map(getConnectionId))) {
      const members = group.filter((slot) => getConnectionId(slot) === connectionId);
      const data = connectionId ? getSlotData(connectionId) : undefined;
      groupOutcomes.push(
        ...resolveTogether(members, data, lastGoodValues, findSharedRows(groupOutcomes)),
      );
    }
    return groupOutcomes;
  });
  return {
    resolvedSlots: indexByKey(outcomes, (outcome) => outcome.resolvedSlot),
    slotIssues: indexByKey(outcomes, (outcome) => outcome.issue),
    lastGoodValues: indexByKey(outcomes, (outcome) => outcome.entry),
    isStale: outcomes.some((outcome) => outcome.isStale),
    updatedAt: outcomes.flatMap(({ entry }) => entry?.fetchedAt ?? []).sort()[0] ?? null,
  };
}
