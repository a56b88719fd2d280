import { INACTIVE_ENTITLEMENT } from "../../src/core/schema/entitlement";
import { selectEntitlement } from "../../src/store/billingSlice";
import {
  loadPlans,
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
} from "../../src/store/billingThunks";
import { startApp } from "../../src/store/lifecycleThunks";
import { ACTIVE_ENTITLEMENT } from "../support/memoryServices";
import { createApp, launchApp, launchBoundApp, waitUntilIdle } from "../support/testApp";

jest.useFakeTimers();

const rejectRequest = () => Promise.reject(new Error("The store is unreachable."));

test.each(["pending", "cancelled"])("a %s purchase grants nothing", async (status) => {
  const app = await launchApp();
  app.services.billing.purchase = async () => ({ status });
  expect(await app.dispatch(purchasePlan("monthly"))).toEqual({ status });
  expect(selectEntitlement(app.getState()).active).toBe(false);
});

test("an unreachable store leaves the cached entitlement, across a restart", async () => {
  const app = createApp((await launchBoundApp()).device);
  for (const method of Object.keys(app.services.billing))
    app.services.billing[method] = rejectRequest;
  await Promise.all([app.dispatch(startApp()), waitUntilIdle()]);

  for (const thunk of [loadPlans(), purchasePlan("monthly"), restorePurchases()]) {
    expect(await app.dispatch(thunk)).toEqual({ status: "error", message: expect.any(String) });
  }
  expect(selectEntitlement(app.getState())).toEqual(ACTIVE_ENTITLEMENT);
});

test("an empty product list is an error", async () => {
  const app = await launchApp();
  app.services.billing.getPlans = async () => [];
  expect(await app.dispatch(loadPlans())).toMatchObject({ status: "error" });
});

test("Restore adopts the store's entitlement", async () => {
  const app = await launchApp();
  app.device.entitlement = ACTIVE_ENTITLEMENT;
  await app.dispatch(restorePurchases());
  expect(selectEntitlement(app.getState())).toEqual(ACTIVE_ENTITLEMENT);
});

test.each(["foreground", "transaction"])(
  "a %s event reads the entitlement again",
  async (event) => {
    const { app, device } = await launchBoundApp();
    device.entitlement = INACTIVE_ENTITLEMENT;
    device.listeners[event]();
    await waitUntilIdle();
    expect(selectEntitlement(app.getState()).active).toBe(false);
  },
);

test("a slow read from before a purchase does not undo it", async () => {
  const app = await launchApp();
  let resolveRead;
  app.services.billing.getEntitlement = () => new Promise((resolve) => (resolveRead = resolve));
  const reading = app.dispatch(refreshEntitlement());
  await app.dispatch(purchasePlan("yearly"));
  resolveRead(INACTIVE_ENTITLEMENT);
  await reading;
  expect(selectEntitlement(app.getState()).active).toBe(true);
});
