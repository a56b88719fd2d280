/** Runs in every test page before the app: matches Hermes, and exposes the fake device. */
import { del, entries, set } from "idb-keyval";

import {
  advanceClock,
  emitDeviceEvent,
  getDeviceState,
  setDeviceState,
} from "../../../dev/fakes/deviceState";
import { approvePurchase, expireSubscription } from "../../../dev/fakes/fakeBilling";
import { FAKE_STORES } from "../../../dev/fakes/fakeStores";

type StoreName = keyof typeof FAKE_STORES;

const deviceCommands = {
  getState: getDeviceState,
  setState: setDeviceState,
  advanceClock,
  enterForeground: () => emitDeviceEvent("foregroundCount"),
  subscribe: approvePurchase,
  approvePurchase,
  expireSubscription,
  readStore: async (name: StoreName) =>
    Object.fromEntries(await entries<string, string>(FAKE_STORES[name])),
  /** A `null` value deletes its key. */
  async writeStore(name: StoreName, values: Record<string, string | null>) {
    for (const [key, value] of Object.entries(values)) {
      await (value === null ? del(key, FAKE_STORES[name]) : set(key, value, FAKE_STORES[name]));
    }
  },
};

export type DeviceCommands = typeof deviceCommands;

Reflect.deleteProperty(Array.prototype, "toSorted");
Reflect.deleteProperty(Intl, "Segmenter");
// Tests read `lastOpenedUrl` instead of opening an external page.
Object.assign(window, { deviceCommands, open: () => null });
