/**
 * The parsed Snapshots loaded so far. The reducer is written by hand because Immer would freeze
 * every cell, and slot resolution memoizes by the identity of each ParsedSnapshot.
 */
import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import omit from "lodash/omit";

import { type ParsedResponse, toSlotSnapshot } from "../core/refresh/connectionRefresh";
import type { Connection } from "../core/schema/connection";
import type { SlotData } from "../core/slots/resolveSlots";
import { findById } from "./findById";
import { allDataDeleted, connectionDeleted } from "./sharedActions";

/** `snapshot` is `null` when storage has none for this revision. */
type SnapshotEntry = { revision: number; snapshot: SlotData["snapshot"] };
type SnapshotsState = Record<string, SnapshotEntry>;

export const snapshotLoaded = createAction(
  "snapshots/snapshotLoaded",
  ({ id, revision }: Connection, response: ParsedResponse | null) => ({
    payload: { [id]: { revision, snapshot: response && toSlotSnapshot(response) } },
  }),
);

export function reduceSnapshots(state: SnapshotsState = {}, action: UnknownAction): SnapshotsState {
  if (snapshotLoaded.match(action)) return { ...state, ...action.payload };
  if (connectionDeleted.match(action)) return omit(state, action.payload);
  return allDataDeleted.match(action) ? {} : state;
}

/** Returns `undefined` until the Snapshot of the connection's current revision has been looked up. */
export function findSnapshotEntry(
  state: SnapshotsState,
  connection: Connection,
): SnapshotEntry | undefined {
  const entry = findById(state, connection.id);
  return entry?.revision === connection.revision ? entry : undefined;
}
