/** Stands in for the widget extension: it reads only the fake App Group and the fake keychain. */
import { Asset } from "expo-asset";
import uniqueId from "lodash/uniqueId";

import { SCENE_ASSETS } from "../../src/catalog/sceneAssets.generated";
import { getPhotoPath } from "../../src/core/refresh/appGroupFiles";
import type { DisplayList, ImageReference } from "../../src/core/render/displayList";
import { renderSvg } from "../../src/core/render/renderSvg";
import { getWidgetDimensions } from "../../src/core/render/widgetDimensions";
import { buildTimeline } from "../../src/core/timeline/buildTimeline";
import type { RefreshPolicy, Timeline, TimelineHost } from "../../src/core/timeline/timelineTypes";
import { getDeviceTime, type PlacedWidget } from "../fakes/deviceState";
import { fakeServices } from "../fakes/fakeServices";

export type DrawnTimeline = Omit<Timeline, "entries"> & {
  entries: { date: number; svg: string }[];
};

export const timelineHost: TimelineHost = {
  ...fakeServices.widgetBridge,
  ...fakeServices.secretStore,
  ...fakeServices.connectionSource,
  getCurrentTime: getDeviceTime,
};

async function drawDisplayList(displayList: DisplayList): Promise<string> {
  const photoUrls = new Map<string, string | null>();
  for (const primitive of [...displayList.background, ...displayList.foreground]) {
    if (primitive.type !== "image" || primitive.file.kind !== "photo") continue;
    photoUrls.set(
      primitive.file.name,
      await timelineHost.readFile(getPhotoPath(primitive.file.name)),
    );
  }
  const getImageHref = ({ kind, name }: ImageReference): string =>
    kind === "scene" ? Asset.fromModule(SCENE_ASSETS[name].full).uri : (photoUrls.get(name) ?? "");
  return renderSvg(displayList, getImageHref, uniqueId("widget"));
}

export async function loadTimeline(
  { designId, size }: PlacedWidget,
  refreshPolicy: RefreshPolicy,
): Promise<DrawnTimeline> {
  const input = { designId, size, refreshPolicy, ...getWidgetDimensions(size) };
  const timeline = await buildTimeline(timelineHost, input);
  const entries = await Promise.all(
    timeline.entries.map(async ({ date, displayList }) => ({
      date,
      svg: await drawDisplayList(displayList),
    })),
  );
  return { ...timeline, entries };
}
