/** The entry point of runtime.js: adapts the `host` object that Swift passes to `buildTimeline`. */
import { buildTimeline as buildTypedTimeline } from "./buildTimeline";
import type { Timeline, TimelineHost } from "./timelineTypes";

/** JavaScriptCore bridges a Swift `nil` as `undefined` or `null`. */
type NativeHost = {
  readFile: (path: string) => string | null | undefined;
  writeFile: (path: string, contents: string) => void;
  readSecret: (secretRef: string) => string | null | undefined;
  /** The body crosses outside the JSON, which saves two copies of up to 512 KB. */
  sendRequest: (requestJson: string, callback: (resultJson: string, body: string) => void) => void;
  getCurrentTime: () => number;
  completeTimeline: (timelineJson: string) => void;
};

function adaptHost(host: NativeHost): TimelineHost {
  return {
    readFile: async (path) => host.readFile(path) ?? null,
    writeFile: async (path, contents) => host.writeFile(path, contents),
    readSecret: async (secretRef) => host.readSecret(secretRef) ?? null,
    async sendRequest(request) {
      const [resultJson, body] = await new Promise<[string, string]>((resolve) =>
        host.sendRequest(JSON.stringify(request), (...result) => resolve(result)),
      );
      return { body, ...JSON.parse(resultJson) };
    },
    getCurrentTime: () => Math.floor(host.getCurrentTime()),
  };
}

/** A rejection raises nothing in Swift, so a failure completes with `null` and Swift falls back. */
export async function buildTimeline(host: NativeHost, inputJson: string): Promise<void> {
  let timeline: Timeline | null;
  try {
    timeline = await buildTypedTimeline(adaptHost(host), JSON.parse(inputJson));
  } catch {
    timeline = null;
  }
  host.completeTimeline(JSON.stringify(timeline));
}
