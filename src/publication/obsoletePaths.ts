/** Finds the App Group files that no record owns. */
import { INDEX_PATH } from "../core/refresh/appGroupFiles";
import { getTemplateId } from "../core/refresh/templateRefresh";
import { getIdsOfKind } from "../storage/storedData";
import type { PublicationInput } from "./publicationInput";

export function findObsoletePaths(paths: string[], input: PublicationInput): string[] {
  const { designs, connections, unreadableRecords } = input;
  const unreadableDesignIds = getIdsOfKind(unreadableRecords, "design");
  const designIds = new Set([...designs.map(({ id }) => id), ...unreadableDesignIds]);
  const connectionIds = new Set([
    ...connections.map(({ id }) => id),
    ...getIdsOfKind(unreadableRecords, "connection"),
  ]);
  const photoNames = new Set(designs.map(({ photoUri }) => photoUri));
  const templateIds = new Set(designs.map(({ templateUrl: url }) => url && getTemplateId(url)));
  // An unreadable design can refer to any photo or template.
  const hasUnknownReferences = unreadableDesignIds.length > 0;

  function hasOwner(path: string): boolean {
    const [, kind, fileName = ""] = path.split("/");
    const [fileId] = fileName.split(".");
    switch (kind) {
      case "designs":
      case "fallbacks":
      case "values":
        return designIds.has(fileId);
      case "connections":
      case "snapshots":
        return connectionIds.has(fileId);
      case "templates":
        return hasUnknownReferences || templateIds.has(fileId);
      case "photos":
        return hasUnknownReferences || photoNames.has(fileName);
      default:
        return path === INDEX_PATH || unreadableRecords.length > 0;
    }
  }

  return paths.filter((path) => !hasOwner(path));
}
