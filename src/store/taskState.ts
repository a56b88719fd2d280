/** The per-store state of asynchronous work: queues, shared requests, and what Redux must not hold. */
import pLimit, { type Limit } from "p-limit";

import type { ParsedResponse } from "../core/refresh/connectionRefresh";
import type { Connection } from "../core/schema/connection";
import { createPublicationCache, type PublicationCache } from "../publication/fileWriter";

export type TaskState = {
  enqueueStorageTask: Limit;
  enqueuePublication: Limit;
  /** Promises that concurrent callers share, by key. */
  sharedTasks: Map<string, Promise<unknown>>;
  publicationCache: PublicationCache;
  /** The latest successful Test, for Save to reuse. `requestKey` contains the secret. */
  testedRequest: { requestKey: string; attempt: Connection; response: ParsedResponse } | null;
  /** A file being imported exists before a draft refers to it. */
  photoImportCount: number;
  entitlementSequence: number;
  hasDeviceListeners: boolean;
};

export function createTaskState(): TaskState {
  return {
    enqueueStorageTask: pLimit(1),
    enqueuePublication: pLimit(1),
    sharedTasks: new Map(),
    publicationCache: createPublicationCache(),
    testedRequest: null,
    photoImportCount: 0,
    entitlementSequence: 0,
    hasDeviceListeners: false,
  };
}

/** Starts `task` unless one with the same `key` is in progress, and returns the shared result. */
export function shareTask<Result>(
  { sharedTasks }: TaskState,
  key: string,
  task: () => Promise<Result>,
): Promise<Result> {
  if (!sharedTasks.has(key)) {
    sharedTasks.set(
      key,
      task().finally(() => sharedTasks.delete(key)),
    );
  }
  return sharedTasks.get(key) as Promise<Result>;
}
