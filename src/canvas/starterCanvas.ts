/** The text that the editor opens on: the design's canvas, or a new one that shows its slots. */
import capitalize from "lodash/capitalize";

import type { CanvasDocument, CanvasNode, CanvasText } from "../core/canvas/canvasSchema";
import { getSlotDefinitions } from "../core/design/slotDefinitions";
import type { Design } from "../core/schema/design";
import type { SlotDefinition } from "../core/schema/slot";
import { normalizeLineEndings } from "./editorState";
import { formatJson } from "./formatJson";

function createText(reference: string, fields?: Partial<CanvasText>): CanvasNode {
  return { type: "text", text: `{{${reference}}}`, ...fields };
}

function createRows(list: SlotDefinition, series: SlotDefinition | undefined): CanvasNode {
  if (!series) return createText(list.key, { repeat: list.key });
  const children = [
    createText(list.key, { fontSize: 13, flex: 1 }),
    createText(series.key, { fontSize: 13, fontWeight: "bold" }),
  ];
  return { type: "hstack", repeat: list.key, gap: 8, children };
}

function createSlotNodes({ key, kind }: SlotDefinition, index: number): CanvasNode[] {
  if (kind === "series") {
    const bar: CanvasNode = { type: "bar", repeat: key, slot: key, direction: "vertical" };
    return [{ type: "hstack", flex: 1, gap: 3, children: [bar] }];
  }
  if (index > 0) return [createText(key, { fontSize: 13, opacity: 0.8 })];
  const fields: Partial<CanvasText> =
    kind === "text" ? { fontSize: 17, maxLineCount: 3 } : { fontSize: 34, fontWeight: "bold" };
  const nodes: CanvasNode[] = [
    { type: "spacer" },
    createText(kind === "date" ? `${key}.days` : key, fields),
  ];
  return kind === "progress" ? [...nodes, { type: "bar", slot: key }] : nodes;
}

function createChildren(definitions: SlotDefinition[]): CanvasNode[] {
  const list = definitions.find(({ kind }) => kind === "list");
  if (list)
    return [
      createRows(
        list,
        definitions.find(({ kind }) => kind === "series"),
      ),
    ];
  const captions = definitions.filter(({ key }) => key.startsWith("caption"));
  if (captions.length < 2) return definitions.flatMap(createSlotNodes);
  return captions.map(({ key }) => ({
    type: "hstack",
    flex: 1,
    gap: 8,
    children: [
      createText(key, { fontSize: 13, opacity: 0.8, flex: 1 }),
      createText(key.replace("caption", "value"), { fontWeight: "bold" }),
    ],
  }));
}

function createStarterCanvas(design: Design): CanvasDocument {
  const definitions = getSlotDefinitions(design);
  const isRanking = design.layoutId === "value-list" || design.layoutId === "donut-chart";
  const declarations = definitions.map(({ key, kind, label }) => [
    key,
    {
      kind,
      label: label === capitalize(key) ? undefined : label,
      rowWindow: kind === "series" && !isRanking ? "last" : undefined,
    },
  ]);
  return {
    version: 1,
    slots: Object.fromEntries(declarations),
    root: { type: "vstack", gap: 4, children: createChildren(definitions) },
  };
}

export function getInitialText(design: Design): string {
  return design.canvasText === null
    ? formatJson(JSON.stringify(design.canvas ?? createStarterCanvas(design)))
    : normalizeLineEndings(design.canvasText);
}
