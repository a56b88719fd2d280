/** Publishes one saved design: its photo, its Design with the RenderedWidget, and its fallback. */
import mapValues from "lodash/mapValues";
import once from "lodash/once";

import { getFilePath, getPhotoPath } from "../core/refresh/appGroupFiles";
import { getWidgetDimensions } from "../core/render/widgetDimensions";
import type { Design } from "../core/schema/design";
import { renderFallback } from "../core/timeline/fallback";
import type { Services } from "../services/services";
import type { FileWriter } from "./fileWriter";
import type { PreparedDesign } from "./publicationInput";

export async function publishDesign(
  design: Design,
  prepared: PreparedDesign,
  writer: FileWriter,
  { device, photoLibrary }: Services,
): Promise<void> {
  const now = device.getCurrentTime();
  const getContent = once(prepared.resolveContent);
  const { id, photoUri, size } = design;

  if (photoUri) await writer.copyFile(photoLibrary.getPhotoUri(photoUri), getPhotoPath(photoUri));

  await writer.writeJson(getFilePath("published", "designs", id), prepared.contentHash, () => {
    const { resolvedSlots, lastGoodValues, isStale } = getContent();
    const renderedWidget = {
      designId: id,
      resolvedSlots: mapValues(resolvedSlots, (slot) => slot.value),
      renderedAt: new Date(now).toISOString(),
      stale: isStale,
    };
    return { design, renderedWidget, lastGoodValues };
  });

  const hasDateSlot = design.slots.some((slot) => slot.kind === "date");
  const fallbackFingerprint =
    prepared.contentHash + (hasDateSlot ? new Date(now).toDateString() : "");
  await writer.writeJson(getFilePath("published", "fallbacks", id), fallbackFingerprint, () =>
    renderFallback(getContent(), { size, dimensions: getWidgetDimensions(size), now }),
  );
}
