/** Everything that a widget shows, before a size and a time are chosen. */
import type { Design } from "../schema/design";
import type { ResolvedSlots } from "../slots/resolvedSlot";

export type WidgetContent = {
  /** The design with its linked template applied, and without a photo whose file is missing. */
  design: Design;
  resolvedSlots: ResolvedSlots;
  /** True when the latest fetch failed or a slot shows its last good value. */
  isStale: boolean;
  /** Fetch time of the oldest bound value shown; `null` when every slot is typed. */
  updatedAt: string | null;
};
