/**
 * Binds a slot to a field. The format, scale, target, title, name and labels that described the
 * previous content are replaced by what the data says, unless the user wrote them.
 */
import pick from "lodash/pick";

import { TEMPLATES } from "../../catalog/templates";
import { getTargetUnit, isSameField, replaceSlots } from "../../components/slotBindings";
import type { Design } from "../../core/schema/design";
import { createSlot, type Slot } from "../../core/schema/slot";
import { proposeLabels } from "../../core/slots/labelProposal";
import { proposeNames, proposeTarget, type LoadedConnection } from "./fieldProposals";
import type { Field } from "./fieldSelection";

export type BindingContext = {
  draft: Design;
  /** The visible slots, with a linked template applied. */
  slots: Slot[];
  slot: Slot;
  data: LoadedConnection;
  /** The data that `slot` is bound to now, if any. */
  previousData: LoadedConnection | null;
};

type Binding = Field & Pick<Slot, "aggregate">;

/** What a binding implies for the rest of the design; `slotFields` is indexed by slot key. */
type Proposal = { title: string | null; names: string[]; slotFields: Map<string, Partial<Slot>> };

/** The keys of the slots that a widget is about. The digit pairs `value2` with `caption2`. */
const SUBJECT_KEY_PATTERN = /^(?:value(\d)?|values|date|text)$/;

function createProposal(
  { draft, slots, slot }: BindingContext,
  data: LoadedConnection,
  binding: Binding,
): Proposal {
  const { connection, parsedSnapshot } = data;
  const { source, selector } = binding;
  const column = source === "column" ? { source, selector, connectionId: connection.id } : null;
  const slotFields = new Map<string, Partial<Slot>>();
  if (slot.key === "value") {
    const isLatest = (binding.aggregate ?? "last") === "last";
    slotFields.set("previousValue", column && isLatest ? { ...column, aggregate: "previous" } : {});
    slotFields.set("values", column && binding.aggregate !== "count" ? column : {});
  } else if (slot.key === "values") {
    const labels = column && proposeLabels(parsedSnapshot, connection, selector);
    slotFields.set("labels", labels ? { ...column, ...labels } : {});
    slotFields.set("value", column ?? {});
  }
  const names = proposeNames(data, binding);
  const isSubject = SUBJECT_KEY_PATTERN.test(slot.key) || slots.length === 1;
  const hasSeveralSubjects =
    draft.layoutId === "custom" || slots.some(({ key }) => key === "value2");
  return {
    title: isSubject ? (hasSeveralSubjects ? connection.name : names[0]) : null,
    names,
    slotFields,
  };
}

function isSampleTitle({ draft, slot }: BindingContext): boolean {
  return TEMPLATES.some(
    ({ name, title = name, layoutId }) =>
      title === draft.title &&
      (name === draft.name || (slot.isSample && layoutId === draft.layoutId)),
  );
}

function createBoundSlot({ slot, data, previousData }: BindingContext, binding: Binding): Slot {
  const { source, selector } = binding;
  const boundSlot = createSlot({
    ...pick(slot, "key", "kind"),
    source,
    selector,
    connectionId: data.connection.id,
    aggregate: source === "column" ? binding.aggregate : null,
    // The user's own text returns when the slot is switched back to Typed.
    typedValue: slot.isSample ? null : slot.typedValue,
    rowWindow: slot.rowWindow,
  });
  if (
    isSameField(slot, boundSlot) &&
    (slot.aggregate === "count") === (boundSlot.aggregate === "count")
  ) {
    return { ...slot, aggregate: boundSlot.aggregate };
  }
  if (slot.kind !== "progress") return boundSlot;
  const isTargetKept =
    slot.target !== null &&
    !slot.isSample &&
    getTargetUnit(slot, previousData) === getTargetUnit(boundSlot, data);
  return isTargetKept
    ? { ...boundSlot, target: slot.target }
    : { ...boundSlot, targetSelector: proposeTarget(data, binding) };
}

export function bindSlot(context: BindingContext, binding: Binding): Design {
  const { draft, slots, slot, data, previousData } = context;
  const proposal = createProposal(context, data, binding);
  const { source, selector, aggregate } = slot;
  const previousProposal =
    previousData && source !== "typed" && selector !== null
      ? createProposal(context, previousData, { source, selector, aggregate })
      : null;
  const isTitleReplaced =
    source === "typed" ? isSampleTitle(context) : draft.title === previousProposal?.title;
  const title = (isTitleReplaced && proposal.title) || draft.title;
  // A saved design keeps the name by which the user picks it on the Home Screen.
  const isNameReplaced =
    draft.savedAt === null &&
    title !== draft.title &&
    (draft.name === draft.title || TEMPLATES.some(({ name }) => name === draft.name));
  const boundSlot = createBoundSlot(context, binding);
  const subjectMatch = SUBJECT_KEY_PATTERN.exec(slot.key);

  function updateCaption(caption: Slot): Slot[] {
    const text = caption.typedValue ?? "";
    const previousText =
      previousProposal && (previousProposal.names.find((name) => name !== draft.title) ?? "");
    if (!caption.isSample && text !== previousText && !previousProposal?.names.includes(text))
      return [];
    const typedValue = proposal.names.find((name) => draft.hideTitle || name !== title) ?? null;
    return [createSlot({ key: caption.key, kind: caption.kind, typedValue })];
  }

  function updateCompanion(companion: Slot): Slot[] {
    const { key, kind } = companion;
    const isTyped = companion.source === "typed";
    if (subjectMatch && isTyped && key === `caption${subjectMatch[1] ?? ""}`)
      return updateCaption(companion);
    if (!proposal.slotFields.has(key)) return [];
    const isReplaced = isTyped
      ? companion.isSample || !companion.typedValue
      : isSameField(companion, createSlot({ key, kind, ...previousProposal?.slotFields.get(key) }));
    const proposedSlot = createSlot({ key, kind, ...proposal.slotFields.get(key) });
    if (!isReplaced || (!isTyped && isSameField(companion, proposedSlot))) return [];
    return [
      {
        ...proposedSlot,
        ...(isSameField(proposedSlot, boundSlot) && pick(boundSlot, "format", "scaleFactor")),
      },
    ];
  }

  return replaceSlots({ ...draft, title, name: isNameReplaced ? title : draft.name }, [
    boundSlot,
    ...slots.flatMap(updateCompanion),
  ]);
}
