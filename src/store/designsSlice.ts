/** The saved designs. */
import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

import type { Design } from "../core/schema/design";
import { isBoundTo, unbindSlots } from "../storage/slotBindings";
import { findById } from "./findById";
import { connectionDeleted, designDeleted, storedDataLoaded } from "./sharedActions";

const adapter = createEntityAdapter<Design>({
  sortComparer: (first, second) =>
    Date.parse(second.savedAt ?? second.createdAt) - Date.parse(first.savedAt ?? first.createdAt),
});
const { selectAll } = adapter.getSelectors();

export const designsSlice = createSlice({
  name: "designs",
  initialState: adapter.getInitialState(),
  reducers: {
    designSaved: (state, action: PayloadAction<Design>) => adapter.setOne(state, action.payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(storedDataLoaded, (state, { payload }) => adapter.setAll(state, payload.designs))
      .addCase(designDeleted, (state, { payload }) => adapter.removeOne(state, payload))
      .addCase(connectionDeleted, (state, { payload }) => {
        for (const design of selectAll(state)) {
          state.entities[design.id] = unbindSlots(design, (id) => id === payload);
        }
      }),
  selectors: {
    selectDesigns: selectAll,
    selectDesign: (state, designId: string) => findById(state.entities, designId),
  },
});

export const { designSaved } = designsSlice.actions;
export const { selectDesigns, selectDesign } = designsSlice.selectors;

/** Includes a design whose only binding is in a hidden slot, because deletion clears that too. */
export const selectDesignsByConnection = createSelector(
  [selectDesigns, (_: unknown, connectionId: string) => connectionId],
  (designs, connectionId) =>
    designs.filter((design) => design.slots.some((slot) => isBoundTo(slot, connectionId))),
);
