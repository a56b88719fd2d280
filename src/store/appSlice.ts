/** The state of the app as a whole: hydration, connectivity, and problems to report. */
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import isMatch from "lodash/isMatch";

import type { RecordAddress, UnreadableRecord } from "../storage/records";
import { storedDataLoaded } from "./sharedActions";

type AppState = {
  status: "loading" | "ready" | "failed";
  isOnline: boolean;
  unreadableRecords: UnreadableRecord[];
  /** File names that saved designs refer to and the photo directory lacks. */
  missingPhotos: string[];
  publicationError: string | null;
};

const initialState: AppState = {
  status: "loading",
  isOnline: true,
  unreadableRecords: [],
  missingPhotos: [],
  publicationError: null,
};

function describeUnreadableRecords(records: UnreadableRecord[]): string | null {
  if (records.length === 0) return null;
  if (records.some((record) => record.reason === "newer-version")) {
    return "Some of your data was saved by a newer version of Inlay. Update the app to open it.";
  }
  const counts = ["design", "connection"].flatMap((kind) => {
    const count = records.filter((record) => record.kind === kind).length;
    return count === 0 ? [] : [`${count} ${kind}${count === 1 ? "" : "s"}`];
  });
  return `${counts.join(" and ") || "Some saved data"} couldn't be opened. Nothing was deleted.`;
}

export const appSlice = createSlice({
  name: "app",
  initialState,
  reducers: {
    appStatusChanged(state, action: PayloadAction<AppState["status"]>) {
      state.status = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    unreadableRecordFound(state, action: PayloadAction<UnreadableRecord>) {
      state.unreadableRecords.push(action.payload);
    },
    unreadableRecordCleared(state, { payload }: PayloadAction<RecordAddress>) {
      state.unreadableRecords = state.unreadableRecords.filter(
        (record) => !isMatch(record, payload),
      );
    },
    missingPhotosChanged(state, action: PayloadAction<string[]>) {
      state.missingPhotos = action.payload;
    },
    publicationErrorChanged(state, action: PayloadAction<string | null>) {
      state.publicationError = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storedDataLoaded, (state, { payload }) => {
      state.status = "ready";
      state.unreadableRecords = payload.unreadableRecords;
    }),
  selectors: {
    selectAppStatus: (state) => state.status,
    selectIsOffline: (state) => !state.isOnline,
    selectStorageWarning: (state) => describeUnreadableRecords(state.unreadableRecords),
    selectPublicationError: (state) => state.publicationError,
  },
});

export const {
  appStatusChanged,
  connectivityChanged,
  unreadableRecordFound,
  unreadableRecordCleared,
  missingPhotosChanged,
  publicationErrorChanged,
} = appSlice.actions;
export const { selectAppStatus, selectIsOffline, selectStorageWarning, selectPublicationError } =
  appSlice.selectors;
