/** Hooks that give components a design's content or a connection's data. */
import { useEffect } from "react";

import type { ResolvedContent } from "../core/design/resolveContent";
import type { Connection } from "../core/schema/connection";
import type { Design } from "../core/schema/design";
import type { ParsedSnapshot } from "../core/sources/parseSnapshot";
import { selectConnection, selectIsConnectionRefreshing } from "./connectionsSlice";
import { selectContent, selectUsedConnections } from "./contentSelectors";
import { useAppDispatch, useAppSelector } from "./hooks";
import { findSnapshotEntry } from "./snapshotsSlice";
import { loadSnapshots } from "./valueThunks";

type ConnectionData = {
  connection: Connection | undefined;
  parsedSnapshot: ParsedSnapshot | null;
  fetchedAt: string | null;
  /** True while there is no data yet and storage is being read or a request is in progress. */
  isLoading: boolean;
};

/** Loads no Snapshot, so a list of designs costs no parse. */
export function useThumbnailContent(design: Design): ResolvedContent {
  return useAppSelector((state) => selectContent(state, design));
}

/** Loads the Snapshots that `design` uses, so that a changed binding resolves at once. */
export function useWidgetContent(design: Design): ResolvedContent {
  const dispatch = useAppDispatch();
  const connections = useAppSelector((state) => selectUsedConnections(state, design));
  useEffect(() => {
    void dispatch(loadSnapshots(connections));
  }, [connections, dispatch]);
  return useThumbnailContent(design);
}

export function useConnectionData(connectionId: string | null): ConnectionData {
  const dispatch = useAppDispatch();
  const connection = useAppSelector((state) => selectConnection(state, connectionId));
  const isRefreshing = useAppSelector((state) => selectIsConnectionRefreshing(state, connectionId));
  const entry = useAppSelector(
    (state) => connection && findSnapshotEntry(state.snapshots, connection),
  );
  useEffect(() => {
    if (connection) void dispatch(loadSnapshots([connection]));
  }, [connection, dispatch]);
  return {
    connection,
    parsedSnapshot: entry?.snapshot?.parsedSnapshot ?? null,
    fetchedAt: entry?.snapshot?.fetchedAt ?? null,
    isLoading: connection !== undefined && !entry?.snapshot && (!entry || isRefreshing),
  };
}
