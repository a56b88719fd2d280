/** The paths and formats of the files that the app and the widget extension share. */
import * as v from "valibot";

import {
  type Connection,
  connectionSchema,
  type Snapshot,
  snapshotSchema,
} from "../schema/connection";
import { designSchema } from "../schema/design";
import { type LastGoodValues, lastGoodValuesSchema } from "../slots/lastGoodValues";
import { parseJson } from "./parseJson";
import { getTemplateId, type TemplateLink, templateLinkSchema } from "./templateRefresh";

/** Only the app writes `published/`, and only the extension writes `refreshed/`. */
export const DIRECTORIES = ["published", "refreshed"] as const;
export const INDEX_PATH = "published/index.json";

type Directory = (typeof DIRECTORIES)[number];
type FileKind = "designs" | "fallbacks" | "values" | "connections" | "snapshots" | "templates";
export type FileReader = { readFile: (path: string) => Promise<string | null> };

const { id, name, size } = designSchema.entries;
const indexEntrySchema = v.object({ id, name, size });
const indexSchema = v.object({ designs: v.array(indexEntrySchema) });
const designFileSchema = v.object({ design: designSchema, lastGoodValues: lastGoodValuesSchema });

export type IndexEntry = v.InferOutput<typeof indexEntrySchema>;
export type DesignFile = v.InferOutput<typeof designFileSchema>;

export function getFilePath(directory: Directory, kind: FileKind, fileId: string): string {
  return `${directory}/${kind}/${fileId}.json`;
}

export function getPhotoPath(fileName: string): string {
  return `published/photos/${fileName}`;
}

/** Lists the saved designs, newest first. */
export async function readDesignIndex(reader: FileReader): Promise<IndexEntry[]> {
  return parseJson(await reader.readFile(INDEX_PATH), indexSchema)?.designs ?? [];
}

export async function readDesignFile(
  reader: FileReader,
  designId: string,
): Promise<DesignFile | null> {
  const text = await reader.readFile(getFilePath("published", "designs", designId));
  return parseJson(text, designFileSchema);
}

export async function readRefreshedValues(
  reader: FileReader,
  designId: string,
): Promise<LastGoodValues> {
  const text = await reader.readFile(getFilePath("refreshed", "values", designId));
  return parseJson(text, lastGoodValuesSchema) ?? {};
}

export async function readConnectionFile(
  reader: FileReader,
  directory: Directory,
  connectionId: string,
): Promise<Connection | null> {
  const text = await reader.readFile(getFilePath(directory, "connections", connectionId));
  return parseJson(text, connectionSchema);
}

/** Resolves to `null` for a Snapshot of another revision. */
export async function readSnapshotFile(
  reader: FileReader,
  directory: Directory,
  connection: Connection,
): Promise<Snapshot | null> {
  const text = await reader.readFile(getFilePath(directory, "snapshots", connection.id));
  const snapshot = parseJson(text, snapshotSchema);
  return snapshot?.revision === connection.revision ? snapshot : null;
}

export async function readTemplateFile(
  reader: FileReader,
  directory: Directory,
  url: string,
): Promise<TemplateLink | null> {
  const text = await reader.readFile(getFilePath(directory, "templates", getTemplateId(url)));
  const template = parseJson(text, templateLinkSchema);
  return template?.url === url ? template : null;
}
