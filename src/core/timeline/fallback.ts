/** The Display List that Swift draws when the script fails. */
import { renderDesign } from "../design/renderDesign";
import type { WidgetContent } from "../design/widgetContent";
import type { DisplayList } from "../render/displayList";

type Fallback = { savedAt: string; renderedAt: string; displayList: DisplayList };

/** The stale dot is drawn here, because a fallback is shown only after a failure. */
export function renderFallback(
  content: WidgetContent,
  options: Parameters<typeof renderDesign>[1],
): Fallback {
  return {
    savedAt: content.design.savedAt ?? content.design.createdAt,
    renderedAt: new Date(options.now).toISOString(),
    displayList: renderDesign({ ...content, isStale: true }, options),
  };
}
