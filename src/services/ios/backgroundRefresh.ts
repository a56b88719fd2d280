/** Schedules the best-effort refresh that iOS runs while the app is in the background. */
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import noop from "lodash/noop";

const TASK_NAME = "refresh-sources";
const MINIMUM_INTERVAL_MINUTES = 30;

/** Must be called at module scope, because iOS can launch the app only to run the task. */
export function registerBackgroundRefresh(
  runRefresh: () => Promise<{ status: "ok" | "error" }>,
): void {
  defineTask(TASK_NAME, async () => {
    const { status } = await runRefresh();
    return status === "ok" ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  // If iOS refuses the task, the widget extension still refreshes by itself.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(noop);
}
