/** Combines the slices. */
import { combineSlices } from "@reduxjs/toolkit";

import { appSlice } from "./appSlice";
import { billingSlice } from "./billingSlice";
import { connectionsSlice } from "./connectionsSlice";
import { designsSlice } from "./designsSlice";
import { draftsSlice } from "./draftsSlice";
import { preferencesSlice } from "./preferencesSlice";
import { reduceSnapshots } from "./snapshotsSlice";
import { templatesSlice } from "./templatesSlice";
import { valuesSlice } from "./valuesSlice";

export const rootReducer = combineSlices(
  appSlice,
  billingSlice,
  connectionsSlice,
  designsSlice,
  draftsSlice,
  preferencesSlice,
  templatesSlice,
  valuesSlice,
  { snapshots: reduceSnapshots },
);

export type RootState = ReturnType<typeof rootReducer>;
