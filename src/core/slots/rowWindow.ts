/** Chooses the end of a list or series that is drawn when only some of its rows fit. */
import type { WidgetContent } from "../design/widgetContent";

/** Without a `rowWindow`, rows are drawn from the start unless a long series has dropped its start. */
export function isDrawnFromEnd({ design, resolvedSlots }: WidgetContent, key: string): boolean {
  const rowWindow = design.slots.find((slot) => slot.key === key)?.rowWindow;
  if (rowWindow) return rowWindow === "last";
  const slot = resolvedSlots[key];
  return slot?.kind === "series" && slot.totalRowCount > slot.rowIndexes.length;
}
