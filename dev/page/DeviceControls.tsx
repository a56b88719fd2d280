/** Controls for the fake device: its clock, network, storage, photo permission and App Store. */
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { format } from "date-fns/format";
import { clear } from "idb-keyval";
import type { ReactNode } from "react";

import {
  advanceClock,
  type BillingOutcome,
  emitDeviceEvent,
  setDeviceState,
} from "../fakes/deviceState";
import { approvePurchase, expireSubscription } from "../fakes/fakeBilling";
import { FAKE_STORES } from "../fakes/fakeStores";
import { SelectRow } from "./SelectRow";
import { useDeviceState } from "./useDeviceState";

const SWITCHES = [
  { field: "isOffline", label: "Offline" },
  { field: "isPhotoAccessDenied", label: "Photos denied" },
  { field: "isStorageFull", label: "Storage full" },
] as const;

const BILLING_OUTCOME_LABELS: Record<BillingOutcome, string> = {
  grant: "Succeeds",
  deny: "Is declined",
  cancel: "Is cancelled",
  defer: "Awaits approval",
  unavailable: "Store unavailable",
};

async function eraseDevice(): Promise<void> {
  if (!confirm("Erase all designs, connections and purchases on the simulated iPhone?")) return;
  await Promise.all(Object.values(FAKE_STORES).map(clear));
  localStorage.clear();
  location.reload();
}

export function DeviceControls(): ReactNode {
  const state = useDeviceState();
  const { entitlement, pendingPlan } = state;
  return (
    <section aria-label="Device">
      <h2>Device</h2>
      <div className="card">
        <div className="row">
          <span>{format(state.now, "EEE, MMM d, h:mm a")}</span>
          <button onClick={() => advanceClock(millisecondsInHour)}>+1 hour</button>
          <button onClick={() => advanceClock(millisecondsInDay)}>+1 day</button>
          <button
            disabled={state.clockOffsetMs === 0}
            onClick={() => setDeviceState({ clockOffsetMs: 0 })}
          >
            Now
          </button>
        </div>
        <div className="row">
          {SWITCHES.map(({ field, label }) => (
            <label key={field}>
              <input
                type="checkbox"
                checked={state[field]}
                onChange={(event) => setDeviceState({ [field]: event.target.checked })}
              />
              {label}
            </label>
          ))}
        </div>
        <SelectRow
          label="Next purchase"
          optionLabels={BILLING_OUTCOME_LABELS}
          value={state.billingOutcome}
          onChange={(billingOutcome) => setDeviceState({ billingOutcome })}
        />
        <div className="row">
          <span>Subscription: {entitlement.plan ?? (pendingPlan ? "pending" : "none")}</span>
          <button disabled={entitlement.active} onClick={approvePurchase}>
            {pendingPlan ? "Approve" : "Grant"}
          </button>
          <button
            title="Subscribe on another iPhone, so that only Restore finds it"
            disabled={entitlement.active || state.restorablePlan !== null}
            onClick={() => setDeviceState({ restorablePlan: "yearly" })}
          >
            Restorable
          </button>
          <button disabled={!entitlement.active} onClick={expireSubscription}>
            Expire
          </button>
        </div>
        <div className="row">
          <button onClick={() => emitDeviceEvent("foregroundCount")}>
            Bring app to foreground
          </button>
          <button onClick={eraseDevice}>Erase device</button>
        </div>
      </div>
    </section>
  );
}
