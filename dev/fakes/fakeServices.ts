/** The services of the fake device, except the photo library, which loads asynchronously. */
import { del, get, getMany, keys, set, type UseStore } from "idb-keyval";

import { createConnectionSource } from "../../src/services/createConnectionSource";
import type { Services } from "../../src/services/services";
import {
  addDeviceListener,
  emitDeviceEvent,
  getDeviceState,
  getDeviceTime,
  setDeviceState,
} from "./deviceState";
import { fakeBilling } from "./fakeBilling";
import { FAKE_STORES } from "./fakeStores";
import { fetchThroughTunnel } from "./fetchThroughTunnel";

const { storage, keychain, appGroup } = FAKE_STORES;

async function readEntry(store: UseStore, key: string): Promise<string | null> {
  return (await get<string>(key, store)) ?? null;
}

async function writeEntry(store: UseStore, key: string, value: string): Promise<void> {
  if (getDeviceState().isStorageFull) throw new Error(`No space left to write ${key}`);
  await set(key, value, store);
}

export const fakeServices: Omit<Services, "photoLibrary"> = {
  billing: fakeBilling,
  connectionSource: createConnectionSource(fetchThroughTunnel),
  device: {
    getCurrentTime: getDeviceTime,
    createId: () => crypto.randomUUID(),
    openSettings: async () => setDeviceState({ lastOpenedUrl: "app-settings:" }),
    async openUrl(url) {
      setDeviceState({ lastOpenedUrl: url });
      window.open(url, "_blank", "noopener");
    },
    addForegroundListener: (listener) => addDeviceListener(listener, "foregroundCount"),
    addTransactionListener: (listener) => addDeviceListener(listener, "transactionCount"),
    addConnectivityListener(listener) {
      const reportConnectivity = (): void => listener(!getDeviceState().isOffline);
      reportConnectivity();
      return addDeviceListener(reportConnectivity, "isOffline");
    },
  },
  keyValueStorage: {
    getAllKeys: () => keys<string>(storage),
    getItem: (key) => readEntry(storage, key),
    async multiGet(requestedKeys) {
      const values = await getMany<string>([...requestedKeys], storage);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => writeEntry(storage, key, value),
    removeItem: (key) => del(key, storage),
  },
  secretStore: {
    readSecret: (secretRef) => readEntry(keychain, secretRef),
    writeSecret: (secretRef, value) => writeEntry(keychain, secretRef, value),
    deleteSecret: (secretRef) => del(secretRef, keychain),
  },
  widgetBridge: {
    readFile: (path) => readEntry(appGroup, path),
    writeFile: (path, contents) => writeEntry(appGroup, path, contents),
    // A fake photo's URI is a data URL, so it is also the file's contents.
    copyFile: (sourceUri, path) => writeEntry(appGroup, path, sourceUri),
    deleteFile: (path) => del(path, appGroup),
    listFiles: async (directory) =>
      (await keys<string>(appGroup)).filter((path) => path.startsWith(`${directory}/`)),
    reloadWidgets: async () => emitDeviceEvent("widgetReloadCount"),
  },
};
