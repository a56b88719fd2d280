/** In-memory Services whose contents a test can inspect, and whose writes it can make fail. */
import { INACTIVE_ENTITLEMENT } from "../../src/core/schema/entitlement";
import type { Services } from "../../src/services/services";
import { createFakeConnectionSource } from "./fakeConnectionSource";
import { FULL_TONAL_RANGE } from "./photos";

export const ACTIVE_ENTITLEMENT = {
  active: true,
  plan: "yearly",
  inTrial: false,
  expiresAt: null,
} as const;

/** The state that outlives a process: storage, keychain, App Group, photos, network and clock. */
export function createMemoryDevice() {
  return {
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
    appGroup: new Map<string, string>(),
    photos: new Map<string, string>(),
    network: createFakeConnectionSource(),
    entitlement: INACTIVE_ENTITLEMENT,
    now: new Date(2027, 2, 10, 12).getTime(),
    idCount: 0,
    /** Each attempted write, as `<method> <key>`. */
    writeLog: [] as string[],
    shouldFailWrite: (_operation: string) => false,
    listeners: { foreground() {}, transaction() {}, connectivity(_isOnline: boolean) {} },
  };
}

export type MemoryDevice = ReturnType<typeof createMemoryDevice>;

export function createMemoryServices(device: MemoryDevice): Services {
  const { storage, keychain, appGroup, photos, listeners } = device;
  const createId = () => `id-${++device.idCount}`;

  async function applyWrite(operation: string, write: () => unknown) {
    device.writeLog.push(operation);
    if (device.shouldFailWrite(operation)) throw new Error(`Injected failure: ${operation}`);
    write();
  }
  const createSubscriber = (eventName: keyof typeof listeners) => (listener) => {
    listeners[eventName] = listener;
    return () => {};
  };

  return {
    connectionSource: device.network,
    keyValueStorage: {
      getAllKeys: async () => [...storage.keys()],
      getItem: async (key) => storage.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, storage.get(key) ?? null]),
      setItem: (key, value) => applyWrite(`setItem ${key}`, () => storage.set(key, value)),
      removeItem: (key) => applyWrite(`removeItem ${key}`, () => storage.delete(key)),
    },
    secretStore: {
      readSecret: async (ref) => keychain.get(ref) ?? null,
      writeSecret: (ref, value) => applyWrite(`writeSecret ${ref}`, () => keychain.set(ref, value)),
      deleteSecret: (ref) => applyWrite(`deleteSecret ${ref}`, () => keychain.delete(ref)),
    },
    widgetBridge: {
      readFile: async (path) => appGroup.get(path) ?? null,
      writeFile: (path, text) => applyWrite(`writeFile ${path}`, () => appGroup.set(path, text)),
      copyFile: (sourceUri, path) =>
        applyWrite(`copyFile ${path}`, () => {
          if (!photos.has(sourceUri)) throw new Error(`No file at sourceUri ${sourceUri}.`);
          appGroup.set(path, photos.get(sourceUri));
        }),
      deleteFile: (path) => applyWrite(`deleteFile ${path}`, () => appGroup.delete(path)),
      listFiles: async (directory) =>
        [...appGroup.keys()].filter((path) => path.startsWith(`${directory}/`)),
      reloadWidgets: () => applyWrite("reloadWidgets", () => {}),
    },
    photoLibrary: {
      async importPhoto() {
        const fileName = `${createId()}.jpg`;
        await applyWrite(`importPhoto ${fileName}`, () => photos.set(fileName, "JPEG data"));
        return { status: "imported", fileName, aspectRatio: 1.5, tonalRange: FULL_TONAL_RANGE };
      },
      getPhotoUri: (fileName) => fileName,
      listPhotos: async () => [...photos.keys()],
      deletePhoto: (name) => applyWrite(`deletePhoto ${name}`, () => photos.delete(name)),
    },
    billing: {
      getPlans: async () => [{ id: "yearly", displayPrice: "$19.99", trial: null }],
      async purchase() {
        device.entitlement = ACTIVE_ENTITLEMENT;
        return { status: "purchased", entitlement: device.entitlement };
      },
      restore: async () => device.entitlement,
      getEntitlement: async () => device.entitlement,
    },
    device: {
      getCurrentTime: () => device.now,
      createId,
      openSettings: async () => {},
      openUrl: async () => {},
      addForegroundListener: createSubscriber("foreground"),
      addConnectivityListener: createSubscriber("connectivity"),
      addTransactionListener: createSubscriber("transaction"),
    },
  };
}
