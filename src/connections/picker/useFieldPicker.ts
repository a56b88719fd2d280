/** The Field Picker's selection, and the design that results from using it. */
import { useState } from "react";

import type { BindingRequest } from "../../components/bindingRoutes";
import { replaceSlots } from "../../components/slotBindings";
import type { Design } from "../../core/schema/design";
import type { Aggregate } from "../../core/schema/slot";
import { getAggregates } from "../../core/slots/formatPresets";
import { formatTargetSelector, parseTargetSelector } from "../../core/slots/targetSelector";
import type { SnapshotLocation } from "../snapshot/snapshotLocation";
import { bindSlot, type BindingContext } from "./bindSlot";
import { proposeAggregate } from "./fieldProposals";
import {
  findFieldLocation,
  isCountOnly,
  parseTypedField,
  selectField,
  selectLocation,
  type Field,
  type FieldChoice,
  type FieldSelection,
} from "./fieldSelection";

export type FieldPickerState = {
  selection: FieldSelection | null;
  markedLocation: SnapshotLocation | null;
  scrollTarget: SnapshotLocation | null;
  /** The aggregates that apply to the selection. */
  aggregates: Aggregate[];
  aggregate: Aggregate;
  /** The draft with the selection applied. */
  candidate: Design;
  pickLocation: (location: SnapshotLocation) => void;
  pickChoice: (choice: FieldChoice) => void;
  pickAggregate: (aggregate: Aggregate) => void;
  revealSelection: () => void;
  /** Returns false when `text` names nothing in the data. */
  pickTypedField: (text: string) => boolean;
};

function getCurrentField(
  { slot, data }: BindingContext,
  mode: BindingRequest["mode"],
): Field | null {
  const selector = mode === "target" ? slot.targetSelector : slot.selector;
  if (slot.source === "typed" || slot.connectionId !== data.connection.id || !selector) return null;
  return mode === "target"
    ? parseTargetSelector(selector, data.connection.type)
    : { source: slot.source, selector };
}

export function useFieldPicker(
  context: BindingContext,
  mode: BindingRequest["mode"],
): FieldPickerState {
  const { draft, slot } = context;
  const { connection, parsedSnapshot } = context.data;
  const pickerContext = { parsedSnapshot, readOptions: connection, kind: slot.kind, mode };
  const [selection, setSelection] = useState(() => {
    const field = getCurrentField(context, mode);
    const current = field && selectField(pickerContext, field);
    if (!current || current.choice.source === mode) return current;
    return {
      ...current,
      choice: current.choices.find(({ source }) => source === mode) ?? current.choice,
    };
  });
  const [scrollTarget, setScrollTarget] = useState(selection?.location ?? null);
  const [pickedAggregate, pickAggregate] = useState(
    selection && slot.source === "column" ? (slot.aggregate ?? "last") : null,
  );

  const choice = selection?.choice ?? null;
  const isCounted = selection !== null && isCountOnly(parsedSnapshot, selection);
  const proposedAggregate = choice && proposeAggregate(context.data, choice, slot.kind);
  const aggregate = isCounted ? "count" : (pickedAggregate ?? proposedAggregate);

  function createCandidate(): Design {
    if (!choice) return draft;
    if (mode !== "target") return bindSlot(context, { ...choice, aggregate });
    return replaceSlots(draft, [
      { ...slot, target: null, targetSelector: formatTargetSelector(choice) },
    ]);
  }

  function pickLocation(location: SnapshotLocation): void {
    const nextSelection = selectLocation(pickerContext, location);
    if (!nextSelection) return;
    setSelection(nextSelection);
    if (nextSelection.choice.aggregate) pickAggregate(nextSelection.choice.aggregate);
  }

  function pickTypedField(text: string): boolean {
    const field = parseTypedField(pickerContext, text);
    if (!field) return false;
    const nextSelection = selectField(pickerContext, field);
    setSelection(nextSelection);
    setScrollTarget(nextSelection.location);
    return true;
  }

  return {
    selection,
    // In a tree the tapped node stays marked, since the last item can be collapsed or far away.
    markedLocation:
      choice && parsedSnapshot.type === "table"
        ? findFieldLocation(parsedSnapshot, choice)
        : (selection?.location ?? null),
    scrollTarget,
    aggregates:
      choice?.source === "column" && mode !== "target" && !isCounted
        ? getAggregates(slot.kind)
        : [],
    aggregate: aggregate ?? "last",
    candidate: createCandidate(),
    pickLocation,
    pickChoice: (nextChoice) => setSelection(selection && { ...selection, choice: nextChoice }),
    pickAggregate,
    revealSelection: () => setScrollTarget(selection?.location ?? null),
    pickTypedField,
  };
}
