/**
 * Connection secrets in the keychain. The keychain cannot list its items and outlives an install,
 * so it also holds an index of refs. A ref enters the index before its secret is written and
 * leaves after its secret is deleted; therefore every secret can be found again.
 */
import partition from "lodash/partition";

import type { SecretStore } from "../services/services";

/** Keeps an index page below the 2 KB limit that some iOS releases put on a keychain value. */
const MAX_REFS_PER_PAGE = 16;

export function createSecretRef(connectionId: string, uniqueId: string): string {
  return `secret.${connectionId}.${uniqueId}`;
}

export function getSecretConnectionId(secretRef: string): string {
  return secretRef.split(".")[1];
}

function getPageKey(pageIndex: number): string {
  return `secret-index.${pageIndex}`;
}

async function readIndexPages(secretStore: SecretStore): Promise<string[][]> {
  const pages: string[][] = [];
  for (;;) {
    const text = await secretStore.readSecret(getPageKey(pages.length));
    if (text === null) return pages;
    pages.push(JSON.parse(text));
  }
}

export async function addSecret(
  secretStore: SecretStore,
  secretRef: string,
  secret: string,
): Promise<void> {
  const pages = [...(await readIndexPages(secretStore)), []];
  const pageIndex = pages.findIndex((page) => page.length < MAX_REFS_PER_PAGE);
  await secretStore.writeSecret(
    getPageKey(pageIndex),
    JSON.stringify([...pages[pageIndex], secretRef]),
  );
  await secretStore.writeSecret(secretRef, secret);
}

/** Deletes each indexed secret whose ref satisfies `shouldDelete`. */
export async function deleteSecrets(
  secretStore: SecretStore,
  shouldDelete: (secretRef: string) => boolean,
): Promise<void> {
  const pages = await readIndexPages(secretStore);
  // Reading stops at the first absent page, so only trailing empty pages can be removed.
  let isTrailingEmptyPage = true;
  for (let pageIndex = pages.length - 1; pageIndex >= 0; pageIndex--) {
    const [deletedRefs, keptRefs] = partition(pages[pageIndex], shouldDelete);
    for (const secretRef of deletedRefs) await secretStore.deleteSecret(secretRef);
    isTrailingEmptyPage &&= keptRefs.length === 0;
    if (isTrailingEmptyPage) {
      await secretStore.deleteSecret(getPageKey(pageIndex));
    } else if (deletedRefs.length > 0) {
      await secretStore.writeSecret(getPageKey(pageIndex), JSON.stringify(keptRefs));
    }
  }
}
