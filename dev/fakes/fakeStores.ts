/** The fake device's persistent stores: IndexedDB, since localStorage cannot hold 20 Snapshots. */
import { createStore } from "idb-keyval";

/** Keys and values are strings; a binary file is stored as a data URL. */
export const FAKE_STORES = {
  storage: createStore("inlay-storage", "entries"),
  keychain: createStore("inlay-keychain", "entries"),
  appGroup: createStore("inlay-app-group", "entries"),
  photos: createStore("inlay-photos", "entries"),
};
