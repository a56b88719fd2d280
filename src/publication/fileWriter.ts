/** Writes App Group files only when their inputs have changed. */
import * as v from "valibot";

import { DIRECTORIES } from "../core/refresh/appGroupFiles";
import { parseJson } from "../core/refresh/parseJson";
import type { WidgetBridge } from "../services/services";

const fingerprintedFileSchema = v.object({ fingerprint: v.string() });

/** What a process remembers between reconciliations. */
export type PublicationCache = {
  /** By path. Each file also holds its own fingerprint, which is read once per launch. */
  fingerprints: Map<string, string | undefined>;
  isReloadPending: boolean;
};

export type FileWriter = {
  existingPaths: ReadonlySet<string>;
  /** Calls `buildContents` only when `fingerprint` is new; a `null` result writes nothing. */
  writeJson: (
    path: string,
    fingerprint: string,
    buildContents: () => object | Promise<object | null>,
  ) => Promise<void>;
  /** Copies an immutable file unless `path` exists. */
  copyFile: (sourceUri: string, path: string) => Promise<void>;
};

export function createPublicationCache(): PublicationCache {
  // The previous process may have ended between a write and its reload request.
  return { fingerprints: new Map(), isReloadPending: true };
}

export async function listAppGroupFiles(bridge: WidgetBridge): Promise<string[]> {
  return (await Promise.all(DIRECTORIES.map((directory) => bridge.listFiles(directory)))).flat();
}

export async function createFileWriter(
  bridge: WidgetBridge,
  cache: PublicationCache,
): Promise<FileWriter> {
  const existingPaths = new Set(await listAppGroupFiles(bridge));

  async function readFingerprint(path: string): Promise<string | undefined> {
    if (!cache.fingerprints.has(path)) {
      const text = await bridge.readFile(path).catch(() => null);
      cache.fingerprints.set(path, parseJson(text, fingerprintedFileSchema)?.fingerprint);
    }
    return cache.fingerprints.get(path);
  }

  return {
    existingPaths,
    async writeJson(path, fingerprint, buildContents) {
      if (existingPaths.has(path) && (await readFingerprint(path)) === fingerprint) return;
      const contents = await buildContents();
      if (contents === null) return;
      cache.fingerprints.delete(path);
      cache.isReloadPending = true;
      await bridge.writeFile(path, JSON.stringify({ fingerprint, ...contents }));
      cache.fingerprints.set(path, fingerprint);
      existingPaths.add(path);
    },
    async copyFile(sourceUri, path) {
      if (existingPaths.has(path)) return;
      cache.isReloadPending = true;
      await bridge.copyFile(sourceUri, path);
      existingPaths.add(path);
    },
  };
}
