/** Combines a design with its connections' data into what a widget shows. */
import { getCanvasDocument } from "../canvas/canvasDocument";
import { getCanvasRowGroups } from "../canvas/canvasSlots";
import type { Design } from "../schema/design";
import type { LastGoodValues } from "../slots/lastGoodValues";
import { resolveSlots, type SlotData } from "../slots/resolveSlots";
import { getVisibleSlots } from "./slotDefinitions";
import type { WidgetContent } from "./widgetContent";

export type ResolvedContent = WidgetContent & ReturnType<typeof resolveSlots>;

/** Lists the connections that visible slots use. `design` must have its template applied. */
export function getUsedConnectionIds(design: Design): string[] {
  const connectionIds = getVisibleSlots(design).flatMap((slot) =>
    slot.source === "typed" ? [] : (slot.connectionId ?? []),
  );
  return [...new Set(connectionIds)];
}

/** `design` must have its template applied. */
export function resolveContent(
  design: Design,
  getSlotData: (connectionId: string) => SlotData | undefined,
  lastGoodValues: LastGoodValues,
): ResolvedContent {
  const document = design.layoutId === "custom" ? getCanvasDocument(design) : null;
  const rowGroups = document ? getCanvasRowGroups(document) : undefined;
  return {
    design,
    ...resolveSlots(getVisibleSlots(design), getSlotData, lastGoodValues, rowGroups),
  };
}
