/** The interfaces to everything that touches the device. Each entry point supplies implementations. */
import type { PhotoProperties } from "../core/schema/design";
import type { Entitlement, PlanId } from "../core/schema/entitlement";
import type { ConnectionSource } from "../core/sources/connectionSource";

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. Only single-key writes are atomic. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** The keychain. Keys match `/^[\w.-]+$/`, and items cannot be listed. */
export type SecretStore = {
  readSecret: (secretRef: string) => Promise<string | null>;
  writeSecret: (secretRef: string, value: string) => Promise<void>;
  deleteSecret: (secretRef: string) => Promise<void>;
};

/** The App Group container and WidgetKit. Paths are relative to the container. */
export type WidgetBridge = {
  /** Resolves to `null` when the file does not exist. */
  readFile: (path: string) => Promise<string | null>;
  /** Replaces the file atomically and creates its parent directories. */
  writeFile: (path: string, contents: string) => Promise<void>;
  /** Copies the file at `sourceUri`, from `PhotoLibrary.getPhotoUri`, to `path` atomically. */
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  /** Lists the paths of all files under `directory`, recursively, relative to the container. */
  listFiles: (directory: string) => Promise<string[]>;
  reloadWidgets: () => Promise<void>;
};

export type PhotoImportResult =
  | ({ status: "imported"; fileName: string } & PhotoProperties)
  | { status: "denied" | "cancelled" | "unreadable" };

/** The system photo picker and the app's directory of imported photos. */
export type PhotoLibrary = {
  /** Asks for permission, opens the picker, and stores an upright, downscaled JPEG under a new name. */
  importPhoto: () => Promise<PhotoImportResult>;
  getPhotoUri: (fileName: string) => string;
  listPhotos: () => Promise<string[]>;
  deletePhoto: (fileName: string) => Promise<void>;
};

export type Plan = {
  id: PlanId;
  /** The billed price, localized by the store. */
  displayPrice: string;
  /** `null` when the plan has no free trial or the user is not eligible. */
  trial: { unit: "day" | "week" | "month" | "year"; unitCount: number } | null;
};

export type PurchaseResult =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "pending" | "cancelled" };

/** The App Store. Each method rejects when the store fails or is unreachable. */
export type Billing = {
  getPlans: () => Promise<Plan[]>;
  purchase: (plan: PlanId) => Promise<PurchaseResult>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
};

export type Device = {
  /** Milliseconds since the Unix epoch. */
  getCurrentTime: () => number;
  /** Returns a random UUID. */
  createId: () => string;
  openSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  addForegroundListener: (listener: () => void) => Unsubscribe;
  /** Calls `listener` with the current state, then on every change. */
  addConnectivityListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /** Fires for a store transaction made outside `purchase`: an approval, a renewal or a refund. */
  addTransactionListener: (listener: () => void) => Unsubscribe;
};

export type Services = {
  billing: Billing;
  connectionSource: ConnectionSource;
  device: Device;
  keyValueStorage: KeyValueStorage;
  photoLibrary: PhotoLibrary;
  secretStore: SecretStore;
  widgetBridge: WidgetBridge;
};
