/** Refreshes a published design's template and connections, and resolves its slots. */
import { applyTemplate } from "../design/applyTemplate";
import {
  getUsedConnectionIds,
  resolveContent,
  type ResolvedContent,
} from "../design/resolveContent";
import { getVisibleSlots } from "../design/slotDefinitions";
import { type DesignFile, readRefreshedValues } from "../refresh/appGroupFiles";
import { mergeLastGoodValues } from "../refresh/mergeLastGoodValues";
import { compareRequests, isLaterRequest } from "../refresh/requestOrder";
import type { Connection } from "../schema/connection";
import type { Design } from "../schema/design";
import type { Slot } from "../schema/slot";
import type { SlotData } from "../slots/resolveSlots";
import type { RequestBudget } from "./requestBudget";
import { loadSlotData, loadTemplateSnapshot, readConnectionState } from "./sourceRefresh";
import type { TimelineHost } from "./timelineTypes";

/** Least recently attempted first, so that a slow source cannot starve the others. */
async function readUsedConnections(host: TimelineHost, design: Design): Promise<Connection[]> {
  const states = await Promise.all(
    getUsedConnectionIds(design).map((connectionId) => readConnectionState(host, connectionId)),
  );
  const now = host.getCurrentTime();
  return states
    .flatMap((state) => state?.connection ?? [])
    .sort((first, second) => compareRequests(first.lastFetchAt, second.lastFetchAt, now));
}

/** Lists the connections whose rows can pair with each other's, which needs their Snapshots at once. */
function getPairedConnectionIds(boundSlots: Slot[]): Set<Slot["connectionId"]> {
  const rowSlots = boundSlots.filter(({ kind }) => kind === "list" || kind === "series");
  const connectionIds = new Set(rowSlots.map((slot) => slot.connectionId));
  return connectionIds.size > 1 ? connectionIds : new Set();
}

export async function loadContent(
  host: TimelineHost,
  file: DesignFile,
  budget: RequestBudget,
): Promise<ResolvedContent> {
  const { id, templateUrl } = file.design;
  const template = templateUrl ? await loadTemplateSnapshot(host, budget, templateUrl) : null;
  const design = applyTemplate(file.design, template);

  const connections = await readUsedConnections(host, design);
  const slotData = new Map<string, SlotData | undefined>(
    connections.map((connection) => [connection.id, { connection, snapshot: null }]),
  );
  const getSlotData = (connectionId: string): SlotData | undefined => slotData.get(connectionId);
  const values = mergeLastGoodValues(
    // Resolving drops the values of bindings that a template update has changed.
    resolveContent(design, getSlotData, file.lastGoodValues).lastGoodValues,
    await readRefreshedValues(host, id),
    host.getCurrentTime(),
  );
  let content = resolveContent(design, getSlotData, values);

  const boundSlots = getVisibleSlots(design).filter((slot) => slot.source !== "typed");
  const pairedIds = getPairedConnectionIds(boundSlots);

  // To bound memory, a Snapshot is parsed only for values that it has not yet given, and is
  // released before the next one; its results live on as last good values.
  async function resolveConnection(connection: Connection): Promise<void> {
    const { id } = connection;
    const needsSnapshot = (fetchedAt: string | null): boolean =>
      pairedIds.has(id) ||
      boundSlots.some(
        ({ key, connectionId }) =>
          connectionId === id &&
          isLaterRequest(
            fetchedAt,
            content.lastGoodValues[key]?.fetchedAt ?? null,
            host.getCurrentTime(),
          ),
      );
    const data = await loadSlotData(host, budget, connection, needsSnapshot);
    slotData.set(id, data);
    content = resolveContent(design, getSlotData, content.lastGoodValues);
    if (data && !pairedIds.has(id)) slotData.set(id, { ...data, snapshot: null });
  }
  for (const connection of connections) await resolveConnection(connection);

  return { ...content, isStale: content.isStale || budget.isExhausted() };
}
