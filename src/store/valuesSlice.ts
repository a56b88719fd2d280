/** The last good values of each saved design, from which it draws without a Snapshot. */
import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { DesignValues } from "../storage/records";
import { findById } from "./findById";
import { designDeleted, storedDataLoaded } from "./sharedActions";

const adapter = createEntityAdapter({ selectId: (values: DesignValues) => values.designId });

export const valuesSlice = createSlice({
  name: "values",
  initialState: adapter.getInitialState(),
  reducers: {
    valuesResolved: (state, action: PayloadAction<DesignValues>) =>
      adapter.setOne(state, action.payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(storedDataLoaded, (state, { payload }) => adapter.setAll(state, payload.values))
      .addCase(designDeleted, (state, { payload }) => adapter.removeOne(state, payload)),
  selectors: {
    selectDesignValues: (state, designId: string) => findById(state.entities, designId),
  },
});

export const { valuesResolved } = valuesSlice.actions;
export const { selectDesignValues } = valuesSlice.selectors;
