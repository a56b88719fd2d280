/** Derives what a design shows from the store. A design need not be saved or be an open draft. */
import { createSelector } from "@reduxjs/toolkit";

import { applyLookChange } from "../core/appearance/lookChange";
import { applyTemplate } from "../core/design/applyTemplate";
import { getUsedConnectionIds, resolveContent } from "../core/design/resolveContent";
import type { Connection } from "../core/schema/connection";
import type { Design } from "../core/schema/design";
import { findById } from "./findById";
import type { RootState } from "./rootReducer";
import { findSnapshotEntry } from "./snapshotsSlice";
import { selectTemplate } from "./templatesSlice";
import { selectDesignValues } from "./valuesSlice";

export function omitMissingPhoto(design: Design, missingPhotos: string[]): Design {
  const isMissing = design.photoUri !== null && missingPhotos.includes(design.photoUri);
  return isMissing ? applyLookChange(design, { type: "remove-photo" }) : design;
}

const selectDisplayedDesign = createSelector(
  [
    (_: RootState, design: Design) => design,
    (state: RootState, design: Design) => selectTemplate(state, design.templateUrl)?.snapshot,
    (state: RootState) => state.app.missingPhotos,
  ],
  (design, templateSnapshot, missingPhotos) =>
    applyTemplate(omitMissingPhoto(design, missingPhotos), templateSnapshot ?? null),
);

/** The connections that the design's visible slots use. */
export const selectUsedConnections = createSelector(
  [selectDisplayedDesign, (state: RootState) => state.connections.entities],
  (design, connections) =>
    getUsedConnectionIds(design).flatMap((id) => findById(connections, id) ?? []),
);

/** Uses the Snapshots that are loaded, and the saved design's last good values for the others. */
export const selectContent = createSelector(
  [
    selectDisplayedDesign,
    (state: RootState) => state.connections.entities,
    (state: RootState) => state.snapshots,
    (state: RootState, design: Design) => selectDesignValues(state, design.id)?.lastGoodValues,
  ],
  (design, connections, snapshots, lastGoodValues) =>
    resolveContent(
      design,
      (connectionId) => {
        const connection = findById(connections, connectionId);
        if (!connection) return undefined;
        return { connection, snapshot: findSnapshotEntry(snapshots, connection)?.snapshot ?? null };
      },
      lastGoodValues ?? {},
    ),
);

/** `typed` means that the design shows no connection's data. */
export function selectDesignStatus(
  state: RootState,
  design: Design,
): Connection["lastStatus"] | "typed" {
  const content = selectContent(state, design);
  if (getUsedConnectionIds(content.design).length === 0) return "typed";
  const hasError = Object.values(content.slotIssues).some((issue) => issue.severity === "error");
  if (content.isStale || hasError) return "error";
  const connections = selectUsedConnections(state, design);
  return connections.some(({ lastStatus }) => lastStatus === "never") ? "never" : "ok";
}
