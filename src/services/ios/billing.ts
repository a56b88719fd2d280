/** `Billing` on the store-billing module: validates StoreKit's values and maps products to plans. */
import maxBy from "lodash/maxBy";
import * as z from "zod/mini";

import { storeBilling } from "../../../modules/store-billing/storeBilling";
import {
  type Entitlement,
  INACTIVE_ENTITLEMENT,
  PLAN_IDS,
  type PlanId,
} from "../../core/schema/entitlement";
import type { Billing } from "../services";
import identifiers from "./identifiers.json";

const { productIds } = identifiers;

const productSchema = z.object({
  productId: z.string(),
  displayPrice: z.string(),
  trial: z.optional(
    z.object({ unit: z.enum(["day", "week", "month", "year"]), unitCount: z.int() }),
  ),
});

const subscriptionSchema = z.object({
  productId: z.string(),
  isIntroductoryOffer: z.boolean(),
  expiresAtMs: z.optional(z.number()),
});

const purchaseResultSchema = z.union([
  z.object({ status: z.literal("purchased"), subscription: subscriptionSchema }),
  z.object({ status: z.enum(["pending", "cancelled"]) }),
]);

/** Pairs each item with its plan, in `PLAN_IDS` order, and drops the items of unknown products. */
function matchPlans<Item extends { productId: string }>(
  items: Item[],
): (Item & { plan: PlanId })[] {
  return PLAN_IDS.flatMap((plan) =>
    items.filter((item) => item.productId === productIds[plan]).map((item) => ({ ...item, plan })),
  );
}

/** A past `expiresAtMs` is still active: StoreKit lists a subscription during its grace period. */
function createEntitlement(subscriptions: z.infer<typeof subscriptionSchema>[]): Entitlement {
  const latest = maxBy(matchPlans(subscriptions), ({ expiresAtMs }) => expiresAtMs ?? Infinity);
  if (!latest) return INACTIVE_ENTITLEMENT;
  const { plan, isIntroductoryOffer, expiresAtMs } = latest;
  const expiresAt = expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
  return { active: true, plan, inTrial: isIntroductoryOffer, expiresAt };
}

async function getEntitlement(): Promise<Entitlement> {
  return createEntitlement(
    z.array(subscriptionSchema).parse(await storeBilling.getSubscriptions()),
  );
}

export const billing: Billing = {
  async getPlans() {
    const products = await storeBilling.getProducts(Object.values(productIds));
    return matchPlans(z.array(productSchema).parse(products)).map(
      ({ plan, displayPrice, trial = null }) => ({ id: plan, displayPrice, trial }),
    );
  },
  async purchase(plan) {
    const result = purchaseResultSchema.parse(await storeBilling.purchase(productIds[plan]));
    if (result.status !== "purchased") return result;
    return { status: "purchased", entitlement: createEntitlement([result.subscription]) };
  },
  async restore() {
    await storeBilling.syncTransactions();
    return getEntitlement();
  },
  getEntitlement,
};
