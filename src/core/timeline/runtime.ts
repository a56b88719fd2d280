/** The entry point of runtime.js: adapts the `host` object that Swift passes to `buildTimeline`. */
import { buildTimeline as buildTypedTimeline } from "./buildTimeline";
import type { Timeline, TimelineHost } from "./timelineTypes";

/** JavaScriptCore bridges a Swift `nil` as `undefined` or `null`. */
type NativeHost = {
  readFile: (path: string) => string | null | undefined;
  writeFile: (path: string, contents: string) => void;
  readSecret: (secretRef: string) => string | null | undefined;
  sendRequest: (requestJson: string, callback: (resultJson: string) => void) => void;
  getCurrentTime: () => number;
  completeTimeline: (timelineJson: string) => void;
};

function adaptHost(host: NativeHost): TimelineHost {
  return {
    readFile: async (path) => host.readFile(path) ?? null,
    writeFile: async (path, contents) => host.writeFile(path, contents),
    readSecret: async (secretRef) => host.readSecret(secretRef) ?? null,
    sendRequest: (request) =>
      new Promise<string>((resolve) => host.sendRequest(JSON.stringify(request), resolve)).then(
        JSON.parse,
      ),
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
