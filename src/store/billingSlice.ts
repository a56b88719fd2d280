/** The cached entitlement, the count of saved designs, and the gating rule. */
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type Entitlement, INACTIVE_ENTITLEMENT } from "../core/schema/entitlement";
import { selectDesigns } from "./designsSlice";
import { storedDataLoaded } from "./sharedActions";

type BillingState = { entitlement: Entitlement; storedSavedCount: number };
type GatingState = { billing: BillingState } & Parameters<typeof selectDesigns>[0];

const initialState: BillingState = { entitlement: INACTIVE_ENTITLEMENT, storedSavedCount: 0 };

export const billingSlice = createSlice({
  name: "billing",
  initialState,
  reducers: {
    entitlementChanged(state, action: PayloadAction<Entitlement>) {
      state.entitlement = action.payload;
    },
    savedCountStored(state, action: PayloadAction<number>) {
      state.storedSavedCount = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storedDataLoaded, (state, { payload }) => {
      state.entitlement = payload.entitlement ?? state.entitlement;
      state.storedSavedCount = payload.counters?.nonStarterSavedCount ?? 0;
    }),
  selectors: { selectEntitlement: (state) => state.entitlement },
});

export const { entitlementChanged, savedCountStored } = billingSlice.actions;
export const { selectEntitlement } = billingSlice.selectors;

/** A design is written before the counter, so the designs themselves cover a failed counter write. */
export function selectNonStarterSavedCount(state: GatingState): number {
  const existingCount = selectDesigns(state).filter((design) => !design.isStarter).length;
  return Math.max(state.billing.storedSavedCount, existingCount);
}

export function selectCanCreateDesign(state: GatingState): boolean {
  return selectNonStarterSavedCount(state) === 0 || state.billing.entitlement.active;
}
