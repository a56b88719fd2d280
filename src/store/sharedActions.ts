/** Actions that several slices handle. Each is dispatched after its storage operation succeeds. */
import { createAction } from "@reduxjs/toolkit";

import type { StoredData } from "../storage/storedData";

export const storedDataLoaded = createAction<StoredData>("storedDataLoaded");
export const designDeleted = createAction<string>("designDeleted");
export const connectionDeleted = createAction<string>("connectionDeleted");
/** Clears the state that `storedDataLoaded` does not replace. */
export const allDataDeleted = createAction("allDataDeleted");
