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

/** A series chooses its own rows when it is the first series of every row group that has it. */
function findLeadingSlots(slots: readonly Slot[], rowGroups: string[][]): Slot[] {
  const series = slots.filter(({ kind }) => kind === "series");
  const followerKeys = rowGroups.flatMap((keys) =>
    keys.filter((key) => series.some((slot) => slot.key === key)).slice(1),
  );
  return series.filter(({ key }) => !followerKeys.includes(key));
}

/** Partitions `slots`. In each group, `leadingSlots` come first, then other series, then lists. */
function groupSlots(slots: readonly Slot[], rowGroups: string[][], leadingSlots: Slot[]): Slot[][] {
  const getRank = (slot: Slot): number =>
    leadingSlots.includes(slot) ? 0 : slot.kind === "series" ? 1 : 2;
  let groups = slots.map((slot) => [slot]);
  for (const keys of rowGroups) {
    const pairedGroups = keys.flatMap((key) =>
      groups.filter((group) =>
        group.some((slot) => slot.key === key && (slot.kind === "list" || slot.kind === "series")),
      ),
    );
    const pairedSlots = [...new Set(pairedGroups)].flat();
    groups = groups.filter((group) => !pairedGroups.includes(group));
    groups.push(pairedSlots.sort((first, second) => getRank(first) - getRank(second)));
  }
  return groups;
}

function getConnectionId({ source, connectionId }: Slot): string | null {
  return source === "typed" ? null : connectionId;
}

/** Returns the union of the rows that `outcomes` have. */
function findSharedRows(outcomes: Outcome[]): SharedRows | undefined {
  const rowSlots = outcomes.flatMap(({ resolvedSlot }) =>
    "rowIndexes" in resolvedSlot && resolvedSlot.value ? resolvedSlot : [],
  );
  if (rowSlots.length < 2) return rowSlots[0];
  const rowIndexes = [...new Set(rowSlots.flatMap((slot) => slot.rowIndexes))];
  return { ...rowSlots[0], rowIndexes: rowIndexes.sort((first, second) => first - second) };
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
  pairedOutcomes: Outcome[],
  leadingSlots: Slot[],
): Outcome[] {
  const outcomes: Outcome[] = [];
  for (const slot of slots) {
    const sharedRows = leadingSlots.includes(slot)
      ? undefined
      : findSharedRows([...pairedOutcomes, ...outcomes]);
    outcomes.push({ key: slot.key, ...resolveSlot(slot, data, sharedRows) });
  }
  if (!data) return outcomes;

  const bindingHash = hashBindings(slots, data.connection, findSharedRows(pairedOutcomes));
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
  const leadingSlots = findLeadingSlots(slots, rowGroups);
  const outcomes = groupSlots(slots, rowGroups, leadingSlots).flatMap((group) => {
    const groupOutcomes: Outcome[] = [];
    for (const connectionId of new Set(group.map(getConnectionId))) {
      const members = group.filter((slot) => getConnectionId(slot) === connectionId);
      const data = connectionId ? getSlotData(connectionId) : undefined;
      groupOutcomes.push(
        ...resolveTogether(members, data, lastGoodValues, groupOutcomes, leadingSlots),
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
