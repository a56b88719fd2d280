import { storeBilling } from "../../modules/store-billing/storeBilling";
import { INACTIVE_ENTITLEMENT } from "../../src/core/schema/entitlement";
import { billing } from "../../src/services/ios/billing";
import identifiers from "../../src/services/ios/identifiers.json";

jest.mock("../../modules/store-billing/storeBilling", () => ({
  storeBilling: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getSubscriptions: jest.fn(),
    syncTransactions: jest.fn(),
  },
}));

const { monthly, yearly } = identifiers.productIds;

function createSubscription(productId, expiresAt, isIntroductoryOffer = false) {
  return { productId, isIntroductoryOffer, expiresAtMs: Date.parse(expiresAt) };
}

afterEach(() => jest.resetAllMocks());

test("maps the store's products to plans in a fixed order", async () => {
  const trial = { unit: "week", unitCount: 1 };
  storeBilling.getProducts.mockResolvedValue([
    { productId: yearly, displayPrice: "19,99 €", trial },
    { productId: monthly, displayPrice: "2,99 €" },
  ]);
  expect(await billing.getPlans()).toEqual([
    { id: "monthly", displayPrice: "2,99 €", trial: null },
    { id: "yearly", displayPrice: "19,99 €", trial },
  ]);
  expect(storeBilling.getProducts).toHaveBeenCalledWith([monthly, yearly]);
});

test("a purchase grants the purchased plan", async () => {
  const expiresAt = "2026-03-08T12:00:00.000Z";
  storeBilling.purchase.mockImplementation(async (productId) => ({
    status: "purchased",
    subscription: createSubscription(productId, expiresAt, true),
  }));
  expect(await billing.purchase("yearly")).toEqual({
    status: "purchased",
    entitlement: { active: true, plan: "yearly", inTrial: true, expiresAt },
  });
});

test.each(["pending", "cancelled"])("a %s purchase carries no entitlement", async (status) => {
  storeBilling.purchase.mockResolvedValue({ status });
  expect(await billing.purchase("monthly")).toEqual({ status });
});

test("the entitlement is the subscription that expires last, also in its grace period", async () => {
  storeBilling.getSubscriptions.mockResolvedValue([
    createSubscription(yearly, "2001-02-01"),
    createSubscription(monthly, "2001-01-01"),
  ]);
  expect(await billing.getEntitlement()).toMatchObject({ active: true, plan: "yearly" });
  expect(storeBilling.syncTransactions).not.toHaveBeenCalled();
});

test("an unknown product grants nothing", async () => {
  storeBilling.getSubscriptions.mockResolvedValue([createSubscription("other", "2999-01-01")]);
  expect(await billing.getEntitlement()).toEqual(INACTIVE_ENTITLEMENT);
});

test("a malformed native value rejects instead of reading as inactive", async () => {
  storeBilling.getSubscriptions.mockResolvedValue([{ productID: monthly }]);
  await expect(billing.getEntitlement()).rejects.toThrow("productId");
});

test("restore reads the subscriptions after the synchronization", async () => {
  storeBilling.getSubscriptions.mockResolvedValue([]);
  storeBilling.syncTransactions.mockImplementation(async () => {
    await Promise.resolve();
    storeBilling.getSubscriptions.mockResolvedValue([createSubscription(monthly, "2999-01-01")]);
  });
  expect(await billing.restore()).toMatchObject({ active: true, plan: "monthly" });
});
