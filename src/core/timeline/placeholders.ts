/** What a widget shows when it has no design. */
import { createDesign } from "../design/createDesign";
import { resolveContent } from "../design/resolveContent";
import type { WidgetContent } from "../design/widgetContent";
import { createSlot } from "../schema/slot";

export const NOTICES = {
  noDesigns: { title: "No designs yet", message: "Open Inlay to make your first widget." },
  noDesignChosen: { title: "Choose a design", message: "Touch and hold, then tap Edit Widget." },
  designDeleted: { title: "Design deleted", message: "Touch and hold to choose another." },
};

/** The preview in the system's widget gallery while no design is saved. */
export function createSampleContent(): WidgetContent {
  const design = createDesign({
    title: "Monthly goal",
    layoutId: "progress-ring",
    slots: [createSlot({ key: "value", kind: "progress", typedValue: "7200", target: 10_000 })],
  });
  return resolveContent(design, () => undefined, {});
}
