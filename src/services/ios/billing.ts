/** `Billing` on the store-billing module: validates StoreKit's values and maps products to plans. */
import maxBy from "lodash/maxBy";
import * as v from "valibot";

import { storeBilling } from "../../../modules/store-billing/storeBilling";
import {
  type Entitlement,
  INACTIVE_ENTITLEMENT,
  PLAN_IDS,
  type PlanId,
} from "../../core/schema/entitlement";
import { integerSchema, numberSchema } from "../../core/schema/fields";
import type { Billing } from "../services";
import identifiers from "./identifiers.json";

const { productIds } = identifiers;

const productSchema = v.object({
  productId: v.string(),
  displayPrice: v.string(),
  trial: v.optional(
    v.object({ unit: v.picklist(["day", "week", "month", "year"]), unitCount: integerSchema }),
  ),
});

const subscriptionSchema = v.object({
  productId: v.string(),
  isIntroductoryOffer: v.boolean(),
  expiresAtMs: v.optional(numberSchema),
});

const purchaseResultSchema = v.union([
  v.object({ status: v.literal("purchased"), subscription: subscriptionSchema }),
  v.object({ status: v.picklist(["pending", "cancelled"]) }),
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
function createEntitlement(subscriptions: v.InferOutput<typeof subscriptionSchema>[]): Entitlement {
  const latest = maxBy(matchPlans(subscriptions), ({ expiresAtMs }) => expiresAtMs ?? Infinity);
  if (!latest) return INACTIVE_ENTITLEMENT;
  const { plan, isIntroductoryOffer, expiresAtMs } = latest;
  const expiresAt = expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
  return { active: true, plan, inTrial: isIntroductoryOffer, expiresAt };
}

async function getEntitlement(): Promise<Entitlement> {
  return createEntitlement(
    v.parse(v.array(subscriptionSchema), await storeBilling.getSubscriptions()),
  );
}

export const billing: Billing = {
  async getPlans() {
    const products = await storeBilling.getProducts(Object.values(productIds));
    return matchPlans(v.parse(v.array(productSchema), products)).map(
      ({ plan, displayPrice, trial = null }) => ({ id: plan, displayPrice, trial }),
    );
  },
  async purchase(plan) {
    const result = v.parse(purchaseResultSchema, await storeBilling.purchase(productIds[plan]));
    if (result.status !== "purchased") return result;
    return { status: "purchased", entitlement: createEntitlement([result.subscription]) };
  },
  async restore() {
    await storeBilling.syncTransactions();
    return getEntitlement();
  },
  getEntitlement,
};
