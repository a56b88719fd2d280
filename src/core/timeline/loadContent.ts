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
import { compareRequests } from "../refresh/requestOrder";
import type { Connection } from "../schema/connection";
import type { Design } from "../schema/design";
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

/** Rows can pair with another connection's, which needs both Snapshots at once. */
function canPairRows(design: Design, connectionId: string): boolean {
  return getVisibleSlots(design).some(
    (slot) =>
      slot.connectionId === connectionId && (slot.kind === "list" || slot.kind === "series"),
  );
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

  async function resolveConnection(connection: Connection): Promise<void> {
    const data = await loadSlotData(host, budget, connection);
    slotData.set(connection.id, data);
    content = resolveContent(design, getSlotData, content.lastGoodValues);
    // To bound memory, a resolved Snapshot is released and lives on as last good values.
    if (data && !canPairRows(design, connection.id)) {
      slotData.set(connection.id, { ...data, snapshot: null });
    }
  }
  for (const connection of connections) await resolveConnection(connection);

  return { ...content, isStale: content.isStale || budget.isExhausted() };
}
