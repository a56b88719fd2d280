/** A `Billing` that grants, denies, cancels, defers and expires as the device state dictates. */
import { add } from "date-fns/add";

import {
  type Entitlement,
  INACTIVE_ENTITLEMENT,
  type PlanId,
} from "../../src/core/schema/entitlement";
import type { Billing } from "../../src/services/services";
import {
  type DeviceState,
  emitDeviceEvent,
  getDeviceState,
  getDeviceTime,
  setDeviceState,
} from "./deviceState";

const PLAN_DURATIONS = { monthly: { months: 1 }, yearly: { years: 1 } };

function grantEntitlement(plan: PlanId): Entitlement {
  const inTrial = getDeviceState().isTrialEligible;
  const expiry = add(getDeviceTime(), inTrial ? { weeks: 1 } : PLAN_DURATIONS[plan]);
  const entitlement = { active: true, plan, inTrial, expiresAt: expiry.toISOString() };
  setDeviceState({ entitlement, isTrialEligible: false, pendingPlan: null, restorablePlan: null });
  return entitlement;
}

/** Grants the pending plan, or else the yearly plan, as a transaction made outside the app. */
export function approvePurchase(): void {
  grantEntitlement(getDeviceState().pendingPlan ?? "yearly");
  emitDeviceEvent("transactionCount");
}

export function expireSubscription(): void {
  setDeviceState({ entitlement: INACTIVE_ENTITLEMENT });
  emitDeviceEvent("transactionCount");
}

function connectToStore(): DeviceState {
  const state = getDeviceState();
  if (state.isOffline || state.billingOutcome === "unavailable") {
    throw new Error("The fake store is unreachable");
  }
  return state;
}

export const fakeBilling: Billing = {
  async getPlans() {
    const trial = connectToStore().isTrialEligible
      ? ({ unit: "week", unitCount: 1 } as const)
      : null;
    return [
      { id: "monthly", displayPrice: "$2.99", trial },
      { id: "yearly", displayPrice: "$19.99", trial },
    ];
  },
  async purchase(plan) {
    switch (connectToStore().billingOutcome) {
      case "grant":
        return { status: "purchased", entitlement: grantEntitlement(plan) };
      case "defer":
        setDeviceState({ pendingPlan: plan });
        return { status: "pending" };
      case "cancel":
        return { status: "cancelled" };
      default:
        throw new Error(`The fake store denied the purchase of plan ${plan}`);
    }
  },
  async restore() {
    const { restorablePlan, entitlement } = connectToStore();
    return restorablePlan ? grantEntitlement(restorablePlan) : entitlement;
  },
  // StoreKit answers from its cache, so this succeeds offline.
  getEntitlement: async () => getDeviceState().entitlement,
};
