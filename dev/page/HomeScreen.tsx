/** The simulated Home Screen: places widgets, and reloads their timelines when WidgetKit would. */
import Feather from "@expo/vector-icons/Feather";
import { Asset } from "expo-asset";
import capitalize from "lodash/capitalize";
import pLimit from "p-limit";
import { type ReactNode, useEffect, useEffectEvent, useState, useTransition } from "react";

import { type IndexEntry, readDesignIndex } from "../../src/core/refresh/appGroupFiles";
import { WIDGET_SIZES } from "../../src/core/schema/design";
import type { RefreshPolicy } from "../../src/core/timeline/timelineTypes";
import { type PlacedWidget, setDeviceState } from "../fakes/deviceState";
import { HomeScreenWidget } from "./HomeScreenWidget";
import { type DrawnTimeline, loadTimeline, timelineHost } from "./loadTimeline";
import { useDeviceState } from "./useDeviceState";

const WALLPAPER_URI = Asset.fromModule(require("../../assets/brand/wallpaper.jpg")).uri;

/** Like the widget extension, this builds one timeline at a time. */
const runSerially = pLimit(1);

export function HomeScreen(): ReactNode {
  const { placedWidgets, widgetReloadCount, now } = useDeviceState();
  const [designs, setDesigns] = useState<IndexEntry[]>([]);
  const [timelines, setTimelines] = useState<Record<string, DrawnTimeline | undefined>>({});
  const [isReloading, startTransition] = useTransition();

  function reloadWidgets(widgets: PlacedWidget[], refreshPolicy: RefreshPolicy = "if-due"): void {
    startTransition(() =>
      runSerially(async () => {
        setDesigns(await readDesignIndex(timelineHost));
        for (const widget of widgets) {
          const timeline = await loadTimeline(widget, refreshPolicy);
          setTimelines((current) => ({ ...current, [widget.id]: timeline }));
        }
      }),
    );
  }

  const reloadAllWidgets = useEffectEvent(() => reloadWidgets(placedWidgets));
  const reloadExpiredWidgets = useEffectEvent(() => {
    const expiredWidgets = placedWidgets.filter(({ id }) => {
      const timeline = timelines[id];
      return timeline && (now >= timeline.reloadAt || now < timeline.entries[0].date);
    });
    if (expiredWidgets.length > 0) reloadWidgets(expiredWidgets);
  });

  useEffect(() => reloadAllWidgets(), [widgetReloadCount]);
  useEffect(() => reloadExpiredWidgets(), [now]);

  function setWidget(index: number, widget: PlacedWidget): void {
    setDeviceState({ placedWidgets: placedWidgets.toSpliced(index, 1, widget) });
    reloadWidgets([widget]);
  }

  return (
    <div
      className="home-screen"
      aria-busy={isReloading}
      style={{ backgroundImage: `url("${WALLPAPER_URI}")` }}
    >
      <div className="widget-grid">
        {placedWidgets.length === 0 && (
          <p className="empty-message">
            Add a widget from the dock, then choose a saved design under it.
          </p>
        )}
        {placedWidgets.map((widget, index) => (
          <HomeScreenWidget
            key={widget.id}
            widget={widget}
            timeline={timelines[widget.id]}
            designs={designs}
            now={now}
            onSelectDesign={(designId) => setWidget(index, { ...widget, designId })}
            onRemove={() => setDeviceState({ placedWidgets: placedWidgets.toSpliced(index, 1) })}
          />
        ))}
      </div>
      <div className="dock">
        {WIDGET_SIZES.map((size) => (
          <button
            key={size}
            aria-label={`Add ${size} widget`}
            onClick={() =>
              setWidget(placedWidgets.length, { id: crypto.randomUUID(), size, designId: null })
            }
          >
            <Feather name="plus" size={20} color="currentColor" />
            {capitalize(size)}
          </button>
        ))}
        <button aria-label="Refresh" onClick={() => reloadWidgets(placedWidgets, "always")}>
          <Feather name={isReloading ? "loader" : "refresh-cw"} size={20} color="currentColor" />
          Refresh
        </button>
      </div>
    </div>
  );
}
