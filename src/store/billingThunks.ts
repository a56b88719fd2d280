/** Plans, purchase and restore. A failure or a cancellation leaves the entitlement unchanged. */
import type { Entitlement, PlanId } from "../core/schema/entitlement";
import type { Plan, PurchaseResult } from "../services/services";
import { writeRecord } from "../storage/recordStorage";
import { entitlementChanged } from "./billingSlice";
import { runOptionalStorageTask } from "./storageTask";
import type { AsyncThunk, Failure, ThunkResult } from "./thunkTypes";

const STORE_UNAVAILABLE: Failure = {
  status: "error",
  message: "The App Store can't be reached. Check your connection and try again.",
};

function storeEntitlement(entitlement: Entitlement): AsyncThunk {
  return async (dispatch, _, { keyValueStorage, tasks }) => {
    tasks.entitlementSequence++;
    dispatch(entitlementChanged(entitlement));
    // The record only caches the App Store's response, so a failed write does not fail a purchase.
    await dispatch(
      runOptionalStorageTask(() => writeRecord(keyValueStorage, "entitlement", entitlement)),
    );
  };
}

/** Reads the entitlement again; a result superseded by a later read or purchase is discarded. */
export function refreshEntitlement(): AsyncThunk {
  return async (dispatch, _, { billing, tasks }) => {
    const sequence = ++tasks.entitlementSequence;
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement && sequence === tasks.entitlementSequence) {
      await dispatch(storeEntitlement(entitlement));
    }
  };
}

export function loadPlans(): AsyncThunk<ThunkResult<{ plans: Plan[] }>> {
  return async (_dispatch, _getState, { billing }) => {
    const plans = await billing.getPlans().catch(() => []);
    return plans.length > 0 ? { status: "ok", plans } : STORE_UNAVAILABLE;
  };
}

export function purchasePlan(
  planId: PlanId,
): AsyncThunk<{ status: PurchaseResult["status"] } | Failure> {
  return async (dispatch, _, { billing }) => {
    const result = await billing.purchase(planId).catch(() => null);
    if (!result) return { status: "error", message: "The purchase didn't go through. Try again." };
    if (result.status === "purchased") await dispatch(storeEntitlement(result.entitlement));
    return { status: result.status };
  };
}

export function restorePurchases(): AsyncThunk<ThunkResult<{ entitlement: Entitlement }>> {
  return async (dispatch, _, { billing }) => {
    const entitlement = await billing.restore().catch(() => null);
    if (!entitlement) return STORE_UNAVAILABLE;
    await dispatch(storeEntitlement(entitlement));
    return { status: "ok", entitlement };
  };
}
