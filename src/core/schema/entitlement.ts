/** The subscription state that the App Store reports. */
import * as v from "valibot";

export const PLAN_IDS = ["monthly", "yearly"] as const;

export const entitlementSchema = v.object({
  active: v.boolean(),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  inTrial: v.boolean(),
  expiresAt: v.nullable(v.string()),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type PlanId = (typeof PLAN_IDS)[number];

export const INACTIVE_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  inTrial: false,
  expiresAt: null,
};
