/** The keychain, in the access group that targets/widget/Keychain.swift reads. */
import * as SecureStore from "expo-secure-store";

import type { SecretStore } from "../services";
import identifiers from "./identifiers.json";

const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  accessGroup: identifiers.appGroup,
  keychainService: identifiers.keychainService,
  // Widgets refresh while the phone is locked, and a secret must not migrate to another device.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secretStore: SecretStore = {
  readSecret: (secretRef) => SecureStore.getItemAsync(secretRef, KEYCHAIN_OPTIONS),
  writeSecret: (secretRef, value) => SecureStore.setItemAsync(secretRef, value, KEYCHAIN_OPTIONS),
  deleteSecret: (secretRef) => SecureStore.deleteItemAsync(secretRef, KEYCHAIN_OPTIONS),
};
