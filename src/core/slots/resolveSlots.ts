/** Resolves a design's slots: pairs their rows, and falls back to last good values. */
import type { Slot } from "../schema/slot";
import { hashText } from "./hashText";
import type { LastGoodValues } from "./lastGoodValues";
import type { ResolvedSlots } from "./resolvedSlot";
import type { SharedRows } from "./resolveRows";
import { resolveSlot, type SlotData, type SlotResult } from "./resolveSlot";
import { isBadResponse, type SlotIssue } from "./slotIssues";

export type { SlotData };

export type SlotResolution = {
  resolvedSlots: ResolvedSlots;
  slotIssues: Record<string, SlotIssue>;
  /** To store and pass to the next call; it has entries only for the bound slots of this one. */
  lastGoodValues: LastGoodValues;
  /** True when a connection's latest fetch failed or its response lacks a bound value. */
  isStale: boolean;
  /** Fetch time of the oldest bound value shown. */
  updatedAt: string | null;
};

type Member = { slot: Slot; data: SlotData | undefined };
type Outcome = SlotResult & { isStale: boolean; lastGoodValue?: LastGoodValues[string] };

const DEFAULT_ROW_GROUPS = [["values", "labels"]];

/** Partitions `members`; the one that chooses a group's rows, a series if there is one, comes first. */
function groupMembers(members: Member[], rowGroups: string[][]): Member[][] {
  let groups = members.map((member) => [member]);
  for (const keys of rowGroups) {
    const pairedGroups = keys.flatMap((key) =>
      groups.filter((group) =>
        group.some(
          ({ slot }) => slot.key === key && (slot.kind === "list" || slot.kind === "series"),
        ),
      ),
    );
    const paired = [...new Set(pairedGroups)].flat();
    groups = groups.filter((group) => !pairedGroups.includes(group));
    groups.push(
      ["series", "list"].flatMap((kind) => paired.filter(({ slot }) => slot.kind === kind)),
    );
  }
  return groups;
}

function hashBindings(group: Member[]): string {
  const bindings = group.map(({ slot, data }) => {
    const { kind, source, format, target, aggregate, rowWindow, scaleFactor } = slot;
    const options = [kind, source, format, target, aggregate, rowWindow, scaleFactor];
    if (!data) return [options, slot.typedValue];
    const { id, revision, headerRowIndex, hasTotalsRow, decimalSeparator, dateOrder } =
      data.connection;
    const readOptions = [headerRowIndex, hasTotalsRow, decimalSeparator, dateOrder];
    return [options, slot.selector, slot.targetSelector, id, revision, readOptions];
  });
  return hashText(JSON.stringify(bindings));
}

function resolveCurrentValues(group: Member[]): SlotResult[] {
  let sharedRows: SharedRows | undefined;
  return group.map(({ slot, data }) => {
    const result = resolveSlot(slot, data, sharedRows);
    const { resolvedSlot } = result;
    if ("rowIndexes" in resolvedSlot && resolvedSlot.value) sharedRows ??= resolvedSlot;
    return result;
  });
}

/** The slots of a group fall back together, so that no label is shown beside another row's value. */
function resolveGroup(group: Member[], lastGoodValues: LastGoodValues): Outcome[] {
  const results = resolveCurrentValues(group);
  const boundData = group.flatMap(({ data }) => data ?? []);
  if (boundData.length === 0) return results.map((result) => ({ ...result, isStale: false }));

  const bindingHash = hashBindings(group);
  const fetchTimes = boundData.flatMap(({ snapshot }) => snapshot?.fetchedAt ?? []).sort();
  const hasBadResponse = results.some(({ issue }) => isBadResponse(issue));
  if (!hasBadResponse && fetchTimes.length === boundData.length) {
    const fields = { bindingHash, fetchedAt: fetchTimes[0], isStale: false };
    return results.map((result) => ({
      ...result,
      isStale: false,
      lastGoodValue: { ...fields, resolvedSlot: result.resolvedSlot },
    }));
  }

  const entries = group.map(({ slot }) => lastGoodValues[slot.key]);
  const canFallBack = entries.every((entry) => entry?.bindingHash === bindingHash);
  return results.map((result, index) => {
    if (!canFallBack) return { ...result, isStale: hasBadResponse };
    const { resolvedSlot } = entries[index];
    const isStale = hasBadResponse || entries[index].isStale;
    let { issue } = result;
    if (issue && isBadResponse(issue) && resolvedSlot.value !== null) {
      issue = { ...issue, message: `${issue.message} Showing the last good value.` };
    }
    return { resolvedSlot, issue, isStale, lastGoodValue: { ...entries[index], isStale } };
  });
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
  const members = slots.map((slot) => ({
    slot,
    data: slot.source !== "typed" && slot.connectionId ? getSlotData(slot.connectionId) : undefined,
  }));
  const outcomes = groupMembers(members, rowGroups).flatMap((group) =>
    resolveGroup(group, lastGoodValues).map((outcome, index) => ({
      key: group[index].slot.key,
      outcome,
    })),
  );
  const collect = <Value>(
    getValue: (outcome: Outcome) => Value | null | undefined,
  ): Record<string, Value> =>
    Object.fromEntries(
      outcomes.flatMap(({ key, outcome }) => {
        const value = getValue(outcome);
        return value ? [[key, value]] : [];
      }),
    );
  return {
    resolvedSlots: collect((outcome) => outcome.resolvedSlot),
    slotIssues: collect((outcome) => outcome.issue),
    lastGoodValues: collect((outcome) => outcome.lastGoodValue),
    isStale:
      outcomes.some(({ outcome }) => outcome.isStale) ||
      members.some(({ data }) => data?.connection.lastStatus === "error"),
    updatedAt:
      outcomes.flatMap(({ outcome }) => outcome.lastGoodValue?.fetchedAt ?? []).sort()[0] ?? null,
  };
}
