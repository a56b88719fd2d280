/** The connections, which hold no secrets, and their requests in progress. */
import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Connection } from "../core/schema/connection";
import { findById } from "./findById";
import { connectionDeleted, storedDataLoaded } from "./sharedActions";

const adapter = createEntityAdapter<Connection>({
  sortComparer: (first, second) => first.name.localeCompare(second.name),
});

export const connectionsSlice = createSlice({
  name: "connections",
  // An id repeats while requests for two revisions of one connection overlap.
  initialState: adapter.getInitialState<{ refreshingIds: string[] }>({ refreshingIds: [] }),
  reducers: {
    connectionSaved(state, action: PayloadAction<Connection>) {
      adapter.setOne(state, action.payload);
    },
    refreshStarted(state, action: PayloadAction<string>) {
      state.refreshingIds.push(action.payload);
    },
    refreshEnded(state, action: PayloadAction<string>) {
      state.refreshingIds.splice(state.refreshingIds.indexOf(action.payload), 1);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storedDataLoaded, (state, { payload }) => adapter.setAll(state, payload.connections))
      .addCase(connectionDeleted, (state, { payload }) => adapter.removeOne(state, payload)),
  selectors: {
    selectConnections: adapter.getSelectors().selectAll,
    selectConnection: (state, connectionId: string | null) =>
      findById(state.entities, connectionId),
    selectIsConnectionRefreshing: (state, connectionId: string | null) =>
      state.refreshingIds.some((id) => id === connectionId),
  },
});

export const { connectionSaved, refreshStarted, refreshEnded } = connectionsSlice.actions;
export const { selectConnections, selectConnection, selectIsConnectionRefreshing } =
  connectionsSlice.selectors;
