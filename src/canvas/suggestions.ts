/** The keyboard toolbar's suggestions for the cursor position, and the text edit of each. */
import type { CanvasNode } from "../core/canvas/canvasSchema";
import { FIELDS_BY_KIND, ROW_KINDS } from "../core/canvas/references";
import { SLOT_KINDS, type SlotKind } from "../core/schema/slot";
import { findCanvasNode, findProperty, getCursorContext, getPropertyName } from "./cursorContext";
import { createTextState, type EditorState, replaceSelection, type TextState } from "./editorState";
import { getInitialValue, listPropertyNames, listPropertyValues } from "./nodeProperties";
import { declareSlot, findTargetArray, insertNode, insertProperty } from "./structuralEdits";

export type SuggestionKind = "value" | "node" | "property" | "placeholder";
export type SuggestionGroup = { kind: SuggestionKind; names: string[] };

const NODE_SNIPPETS: CanvasNode[] = [
  { type: "text", text: "Text" },
  { type: "hstack", gap: 8, children: [] },
  { type: "vstack", gap: 4, children: [] },
  { type: "bar", slot: "" },
  { type: "ring", slot: "", children: [] },
  { type: "spacer" },
  { type: "image", width: 20, source: "icon:star" },
];

function listSlotKeys({ lastValidDocument }: EditorState, kinds: readonly SlotKind[]): string[] {
  return Object.entries(lastValidDocument?.slots ?? {})
    .filter(([, { kind }]) => kinds.includes(kind))
    .map(([key]) => key);
}

function listPlaceholders({ lastValidDocument }: EditorState): string[] {
  const references = Object.entries(lastValidDocument?.slots ?? {}).flatMap(([key, { kind }]) => [
    key,
    ...FIELDS_BY_KIND[kind].map((field) => `${key}.${field}`),
  ]);
  return [...references, "title", "updatedAt"].map((reference) => `{{${reference}}}`);
}

/** A complete value is offered its alternatives, and a partly typed one its completions. */
function filterValues(values: string[], currentValue: string): string[] {
  const completions = values.filter((value) => value.includes(currentValue));
  return completions.length === 0 || completions.includes(currentValue)
    ? values.filter((value) => value !== currentValue)
    : completions;
}

/** The group that fits the cursor best comes first. */
export function listSuggestions(state: EditorState): SuggestionGroup[] {
  const { canvasNode, stringValue } = getCursorContext(state);
  const nodeType = String(findProperty(canvasNode, "type")?.value);
  const propertyName = getPropertyName(stringValue) ?? "";
  const values =
    propertyName === "slot" || propertyName === "repeat"
      ? listSlotKeys(state, propertyName === "slot" ? SLOT_KINDS : ROW_KINDS)
      : listPropertyValues(nodeType, propertyName);
  const groups: SuggestionGroup[] = [
    { kind: "value", names: filterValues(values, stringValue?.value ?? "") },
    { kind: "node", names: NODE_SNIPPETS.map(({ type }) => type) },
    {
      kind: "property",
      names: listPropertyNames(nodeType).filter((name) => !findProperty(canvasNode, name)),
    },
  ];
  const placeholders: SuggestionGroup = { kind: "placeholder", names: listPlaceholders(state) };
  groups.splice(propertyName === "text" ? 0 : groups.length, 0, placeholders);
  return groups.filter(({ names }) => names.length > 0);
}

/** A bar or a ring needs a progress slot, so the first one also declares it. */
function insertSnippet(state: EditorState, snippet: CanvasNode): TextState {
  if (!("slot" in snippet)) return insertNode(state, snippet);
  const [progressKey] = listSlotKeys(state, ["progress"]);
  if (progressKey) return insertNode(state, { ...snippet, slot: progressKey });
  const slotKeys = listSlotKeys(state, SLOT_KINDS);
  const slot = slotKeys.includes("progress") ? `progress${slotKeys.length + 1}` : "progress";
  const declaredState = declareSlot(state, slot, { kind: "progress", default: 60, target: 100 });
  return insertNode(declaredState, { ...snippet, slot });
}

/** Inside a string it inserts the placeholder; elsewhere it adds a text node that shows it. */
function insertPlaceholder(state: EditorState, placeholder: string): TextState {
  const { tree, stringValue } = getCursorContext(state);
  const { start, end } = state.selection;
  const isInString =
    stringValue && start > stringValue.offset && end < stringValue.offset + stringValue.length;
  if (isInString || !tree) return replaceSelection(state, placeholder);
  let repeatedNode = findCanvasNode(findTargetArray(state));
  while (repeatedNode && !findProperty(repeatedNode, "repeat")) {
    repeatedNode = findCanvasNode(repeatedNode.parent);
  }
  const rowKey = listSlotKeys(state, ROW_KINDS).find((key) => placeholder === `{{${key}}}`);
  return insertNode(state, {
    type: "text",
    repeat: repeatedNode ? undefined : rowKey,
    text: placeholder,
  });
}

export function applySuggestion(state: EditorState, kind: SuggestionKind, name: string): TextState {
  const { canvasNode, stringValue } = getCursorContext(state);
  const snippet = NODE_SNIPPETS.find(({ type }) => type === name);
  if (kind === "node" && snippet) return insertSnippet(state, snippet);
  if (kind === "value" && stringValue) {
    const { offset, length } = stringValue;
    return replaceSelection(createTextState(state.text, offset + 1, offset + length - 1), name);
  }
  if (kind === "property" && canvasNode) {
    let value = getInitialValue(String(findProperty(canvasNode, "type")?.value), name);
    if (name === "slot") value = listSlotKeys(state, ["progress"])[0] ?? "";
    if (name === "repeat") value = listSlotKeys(state, ROW_KINDS)[0] ?? "";
    if (name === "when")
      value = { slot: listSlotKeys(state, ["number", "progress"])[0] ?? "", gt: 0 };
    return insertProperty(state.text, canvasNode, name, value);
  }
  return insertPlaceholder(state, name);
}
