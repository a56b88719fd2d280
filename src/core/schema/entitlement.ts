/** The subscription state that the App Store reports. */
import * as z from "zod/mini";

export const PLAN_IDS = ["monthly", "yearly"] as const;

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.nullable(z.enum(PLAN_IDS)),
  inTrial: z.boolean(),
  expiresAt: z.nullable(z.string()),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type PlanId = (typeof PLAN_IDS)[number];

export const INACTIVE_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  inTrial: false,
  expiresAt: null,
};
