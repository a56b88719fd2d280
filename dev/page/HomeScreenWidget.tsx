/** One placed widget: its current timeline entry, its design picker and its Remove button. */
import Feather from "@expo/vector-icons/Feather";
import type { ReactNode } from "react";

import type { IndexEntry } from "../../src/core/refresh/appGroupFiles";
import {
  getWidgetDimensions,
  WIDGET_CORNER_RADIUS_PT,
} from "../../src/core/render/widgetDimensions";
import { type PlacedWidget, setDeviceState } from "../fakes/deviceState";
import type { DrawnTimeline } from "./loadTimeline";

type HomeScreenWidgetProps = {
  widget: PlacedWidget;
  timeline: DrawnTimeline | undefined;
  designs: IndexEntry[];
  now: number;
  onSelectDesign: (designId: string) => void;
  onRemove: () => void;
};

function openApp(designId: string | null | undefined): void {
  setDeviceState({
    deepLink: { path: designId ? `/design/${designId}` : "/", openedAt: Date.now() },
  });
}

export function HomeScreenWidget({
  widget,
  timeline,
  designs,
  now,
  onSelectDesign,
  onRemove,
}: HomeScreenWidgetProps): ReactNode {
  const entry = timeline?.entries.findLast(({ date }, index) => date <= now || index === 0);
  return (
    <figure>
      <button
        className="widget"
        data-testid="widget"
        title="Open in Inlay"
        style={{ ...getWidgetDimensions(widget.size), borderRadius: WIDGET_CORNER_RADIUS_PT }}
        onClick={() => openApp(timeline?.designId)}
        dangerouslySetInnerHTML={{ __html: entry?.svg ?? "" }}
      />
      <select
        aria-label="Design"
        value={widget.designId ?? ""}
        onChange={(event) => onSelectDesign(event.target.value)}
      >
        <option value="" hidden>
          Choose a design
        </option>
        {designs.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
      <button className="remove-button" aria-label="Remove widget" onClick={onRemove}>
        <Feather name="minus" size={14} />
      </button>
    </figure>
  );
}
