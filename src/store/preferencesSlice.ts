/** Small settings that the app remembers for the user. */
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Preferences } from "../storage/records";
import { storedDataLoaded } from "./sharedActions";

const initialState: Preferences = { hasSeenAddWidgetSheet: false, recentColors: [] };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(storedDataLoaded, (_, { payload }) => payload.preferences ?? initialState),
  selectors: {
    selectHasSeenAddWidgetSheet: (state) => state.hasSeenAddWidgetSheet,
    selectRecentColors: (state) => state.recentColors,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectHasSeenAddWidgetSheet, selectRecentColors } = preferencesSlice.selectors;
