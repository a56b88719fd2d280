/** Serializes changes to storage and turns their errors into messages. */
import noop from "lodash/noop";

import { NewerVersionError } from "../storage/recordStorage";
import type { AsyncThunk, Failure } from "./thunkTypes";

export const OK = { status: "ok" } as const;

/** `summary` says what failed, in the user's words. The error's own text is never shown. */
export function createStorageFailure(summary: string, error?: unknown): Failure {
  const remedy =
    error instanceof NewerVersionError
      ? "Update Inlay and try again."
      : "Check that your iPhone has free storage and try again.";
  return { status: "error", message: `${summary} ${remedy}` };
}

/**
 * Runs `task` after all earlier storage tasks, so the saved state that it reads holds until it
 * ends. A task must not await another storage task or a publication, which would deadlock.
 */
export function runStorageTask<Result>(
  failureSummary: string,
  task: AsyncThunk<Result>,
): AsyncThunk<Result | Failure> {
  return (dispatch, _, { tasks }) =>
    tasks
      .enqueueStorageTask(() => dispatch(task))
      .catch((error: unknown) => createStorageFailure(failureSummary, error));
}

/** Like `runStorageTask`, for a cache write or a cleanup whose failure loses none of the user's work. */
export function runOptionalStorageTask(task: AsyncThunk<unknown>): AsyncThunk {
  return (dispatch, _, { tasks }) =>
    tasks.enqueueStorageTask(() => dispatch(task)).then(noop, noop);
}
