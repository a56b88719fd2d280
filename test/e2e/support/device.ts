/** Prepares a page as an iPhone, and controls, seeds and inspects its fake device. */
import path from "node:path";

import type { Page } from "@playwright/test";
import { buildSync } from "esbuild";

import type { Connection, Snapshot } from "../../../src/core/schema/connection";
import type { Design } from "../../../src/core/schema/design";
import {
  encodeRecord,
  getRecordId,
  getRecordKey,
  type RecordData,
  type RecordKind,
} from "../../../src/storage/records";
import type { DeviceCommands } from "./pageScript";

const PAGE_SCRIPT = buildSync({
  entryPoints: [path.join(__dirname, "pageScript.ts")],
  bundle: true,
  write: false,
}).outputFiles[0].text;

type SeedRecords = {
  designs?: Design[];
  connections?: Connection[];
  snapshots?: Snapshot[];
  /** Any value also marks the first launch as done, so the app creates no starter designs. */
  nonStarterSavedCount?: number;
};

function createRecordEntry<Kind extends RecordKind>(kind: Kind, data: RecordData[Kind]) {
  return [getRecordKey(kind, getRecordId(kind, data)), encodeRecord(kind, data)];
}

async function emulateSafeArea(page: Page) {
  const { width, height } = page.viewportSize()!;
  if (width > height) return;
  const hasHomeButton = height < 2 * width;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: hasHomeButton ? { top: 20 } : { top: 59, bottom: 34 },
  });
}

export async function createDevice(page: Page) {
  await page.context().addInitScript(PAGE_SCRIPT);
  // Metro's sockets would reload the page whenever a source file changes.
  await page.context().routeWebSocket(/\/(hot|message)/, () => {});
  await emulateSafeArea(page);

  /** Browser storage belongs to an origin, so commands before the app opens need an empty page there. */
  async function openOrigin() {
    if (page.url() !== "about:blank") return;
    const emptyPage = { contentType: "text/html", body: '<link rel="icon" href="data:,">' };
    await page.route("/empty", (route) => route.fulfill(emptyPage), { times: 1 });
    await page.goto("/empty");
  }

  function bindCommand<Name extends keyof DeviceCommands>(name: Name) {
    return async (...parameters: Parameters<DeviceCommands[Name]>) => {
      await openOrigin();
      return page.evaluate<Awaited<ReturnType<DeviceCommands[Name]>>>(
        `deviceCommands.${name}(...${JSON.stringify(parameters)})`,
      );
    };
  }

  const writeStore = bindCommand("writeStore");

  async function seed({
    designs = [],
    connections = [],
    snapshots = [],
    nonStarterSavedCount,
  }: SeedRecords) {
    const entries = [
      ...designs.map((design) => createRecordEntry("design", design)),
      ...connections.map((connection) => createRecordEntry("connection", connection)),
      ...snapshots.map((snapshot) => createRecordEntry("snapshot", snapshot)),
    ];
    if (nonStarterSavedCount !== undefined) {
      entries.push(createRecordEntry("counters", { nonStarterSavedCount }));
    }
    await writeStore("storage", Object.fromEntries(entries));
  }

  return {
    getState: bindCommand("getState"),
    setState: bindCommand("setState"),
    advanceClock: bindCommand("advanceClock"),
    enterForeground: bindCommand("enterForeground"),
    subscribe: bindCommand("subscribe"),
    approvePurchase: bindCommand("approvePurchase"),
    expireSubscription: bindCommand("expireSubscription"),
    readStore: bindCommand("readStore"),
    writeStore,
    seed,
  };
}
