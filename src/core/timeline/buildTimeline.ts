/** Builds what one placed widget shows until its next reload, from the App Group alone. */
import { renderDesign } from "../design/renderDesign";
import { renderNotice } from "../design/renderNotice";
import type { WidgetContent } from "../design/widgetContent";
import { getFilePath, readDesignFile, readDesignIndex } from "../refresh/appGroupFiles";
import type { DisplayList } from "../render/displayList";
import { renderFallback } from "./fallback";
import { loadContent } from "./loadContent";
import { createSampleContent, NOTICES } from "./placeholders";
import { createRequestBudget } from "./requestBudget";
import { writeJsonFile } from "./sourceRefresh";
import type { Timeline, TimelineHost, TimelineInput } from "./timelineTypes";

const RELOAD_INTERVAL_MS = 30 * 60_000;
/** Keeps a countdown right when the system postpones reloads. WidgetKit archives every entry. */
const MIDNIGHT_ENTRY_COUNT = 3;

function getEntryDates(content: WidgetContent, now: number): number[] {
  if (!Object.values(content.resolvedSlots).some((slot) => slot.kind === "date")) return [now];
  const today = new Date(now);
  const midnights = Array.from({ length: MIDNIGHT_ENTRY_COUNT }, (_, index) =>
    new Date(today.getFullYear(), today.getMonth(), today.getDate() + index + 1).getTime(),
  );
  return [now, ...midnights];
}

function createStaticTimeline(displayList: DisplayList, now: number): Timeline {
  return {
    designId: null,
    entries: [{ date: now, displayList }],
    reloadAt: now + RELOAD_INTERVAL_MS,
  };
}

/** Rejects when the design is listed but its file is unreadable; the caller draws the fallback. */
export async function buildTimeline(host: TimelineHost, input: TimelineInput): Promise<Timeline> {
  const { size, width, height, isPreview = false, refreshPolicy = "if-due" } = input;
  const dimensions = { width, height };
  const index = await readDesignIndex(host);
  const indexEntry = isPreview
    ? (index.find((entry) => entry.size === size) ?? index.at(0))
    : index.find((entry) => entry.id === input.designId);

  if (!indexEntry) {
    const now = host.getCurrentTime();
    const unchosenNotice = index.length > 0 ? NOTICES.noDesignChosen : NOTICES.noDesigns;
    const displayList = isPreview
      ? renderDesign(createSampleContent(), { size, dimensions, now })
      : renderNotice(input.designId ? NOTICES.designDeleted : unchosenNotice, dimensions);
    return createStaticTimeline(displayList, now);
  }

  const designId = indexEntry.id;
  const file = await readDesignFile(host, designId);
  if (!file) throw new Error(`The published file of design ${designId} is unreadable.`);
  const policy = isPreview ? "never" : refreshPolicy;
  const budget = createRequestBudget(host, policy, input.requestedAt ?? host.getCurrentTime());
  const content = await loadContent(host, file, budget);
  const now = host.getCurrentTime();
  const entries = getEntryDates(content, now).map((date) => ({
    date,
    displayList: renderDesign(content, { size, dimensions, now: date }),
  }));

  // The app can save or delete the design during the requests.
  if (
    policy !== "never" &&
    (await readDesignFile(host, designId))?.design.savedAt === file.design.savedAt
  ) {
    const fallback = renderFallback(content, { size, dimensions, now });
    await writeJsonFile(host, getFilePath("refreshed", "values", designId), content.lastGoodValues);
    await writeJsonFile(
      host,
      getFilePath("refreshed", "fallbacks", `${designId}.${size}`),
      fallback,
    );
  }
  return { designId, entries, reloadAt: now + RELOAD_INTERVAL_MS };
}
