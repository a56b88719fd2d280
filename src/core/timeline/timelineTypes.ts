/** What the widget extension, or the simulated Home Screen, exchanges with `buildTimeline`. */
import type { FileReader } from "../refresh/appGroupFiles";
import type { RefreshHost } from "../refresh/connectionRefresh";
import type { Dimensions, DisplayList } from "../render/displayList";
import type { WidgetSize } from "../schema/design";

export type TimelineHost = FileReader &
  RefreshHost & { writeFile: (path: string, contents: string) => Promise<void> };

/** `if-due` reuses a recent attempt, `always` does not, and `never` sends no request. */
export type RefreshPolicy = "if-due" | "always" | "never";

/** `size`, `width` and `height` describe the placed widget, whatever size the design was made for. */
export type TimelineInput = Dimensions & {
  designId?: string | null;
  size: WidgetSize;
  /** True in the system's widget gallery. */
  isPreview?: boolean;
  refreshPolicy?: RefreshPolicy;
  /** When the system asked, in epoch milliseconds; time spent queued counts against the requests. */
  requestedAt?: number;
};

/** Dates are milliseconds since the Unix epoch. */
export type Timeline = {
  /** The design that a tap opens. */
  designId: string | null;
  entries: { date: number; displayList: DisplayList }[];
  reloadAt: number;
};
