/** The conditions of the fake device, which the dev page's controls and the tests change. */
import type { WidgetSize } from "../../src/core/schema/design";
import {
  type Entitlement,
  INACTIVE_ENTITLEMENT,
  type PlanId,
} from "../../src/core/schema/entitlement";
import type { Unsubscribe } from "../../src/services/services";

export type BillingOutcome = "grant" | "deny" | "cancel" | "defer" | "unavailable";

export type PlacedWidget = { id: string; size: WidgetSize; designId: string | null };

export type DeviceState = {
  isOffline: boolean;
  isStorageFull: boolean;
  isPhotoAccessDenied: boolean;
  clockOffsetMs: number;
  billingOutcome: BillingOutcome;
  entitlement: Entitlement;
  isTrialEligible: boolean;
  /** A deferred purchase that awaits approval. */
  pendingPlan: PlanId | null;
  /** A subscription bought on another device; only Restore finds it. */
  restorablePlan: PlanId | null;
  lastOpenedUrl: string | null;
  placedWidgets: PlacedWidget[];
  /** The route that the latest widget tap opened. */
  deepLink: { path: string; openedAt: number };
  /** Each increment is one system event. */
  foregroundCount: number;
  transactionCount: number;
  widgetReloadCount: number;
};

const INITIAL_STATE: DeviceState = {
  isOffline: false,
  isStorageFull: false,
  isPhotoAccessDenied: false,
  clockOffsetMs: 0,
  billingOutcome: "grant",
  entitlement: INACTIVE_ENTITLEMENT,
  isTrialEligible: true,
  pendingPlan: null,
  restorablePlan: null,
  lastOpenedUrl: null,
  placedWidgets: [],
  deepLink: { path: "/", openedAt: 0 },
  foregroundCount: 0,
  transactionCount: 0,
  widgetReloadCount: 0,
};

/** Each field has its own key, so that two frames never overwrite each other's changes. */
function getStorageKey(field: string): string {
  return `inlay-device/${field}`;
}

export function getDeviceState(): DeviceState {
  const fields = Object.entries(INITIAL_STATE).map(([field, initialValue]) => {
    const json = localStorage.getItem(getStorageKey(field));
    return [field, json === null ? initialValue : JSON.parse(json)];
  });
  return Object.fromEntries(fields);
}

export function setDeviceState(change: Partial<DeviceState>): void {
  for (const [field, value] of Object.entries(change)) {
    const key = getStorageKey(field);
    localStorage.setItem(key, JSON.stringify(value));
    // The browser dispatches this event only in the origin's other frames and tabs.
    dispatchEvent(new StorageEvent("storage", { key }));
  }
}

export function emitDeviceEvent(field: Extract<keyof DeviceState, `${string}Count`>): void {
  setDeviceState({ [field]: getDeviceState()[field] + 1 });
}

/** Calls `listener` when `field` changes in any frame or tab; without `field`, on every change. */
export function addDeviceListener(listener: () => void, field?: keyof DeviceState): Unsubscribe {
  function handleStorage({ key }: StorageEvent): void {
    if (!field || key === getStorageKey(field)) listener();
  }
  addEventListener("storage", handleStorage);
  return () => removeEventListener("storage", handleStorage);
}

export function getDeviceTime(): number {
  return Date.now() + getDeviceState().clockOffsetMs;
}

export function advanceClock(durationMs: number): void {
  setDeviceState({ clockOffsetMs: getDeviceState().clockOffsetMs + durationMs });
}
