/** The stored format: one versioned JSON record per key, `inlay/<kind>/<id>`. */
import * as v from "valibot";

import { parseJson } from "../core/refresh/parseJson";
import { getTemplateId, templateLinkSchema } from "../core/refresh/templateRefresh";
import { connectionSchema, snapshotSchema } from "../core/schema/connection";
import { designSchema } from "../core/schema/design";
import { entitlementSchema } from "../core/schema/entitlement";
import { hexColorSchema, integerSchema, recordIdSchema } from "../core/schema/fields";
import { lastGoodValuesSchema } from "../core/slots/lastGoodValues";

const FORMAT_VERSION = 1;
const KEY_PREFIX = "inlay";
const SINGLETON_ID = "current";

const envelopeSchema = v.object({ version: integerSchema, data: v.optional(v.unknown()) });

const RECORD_SCHEMAS = {
  design: designSchema,
  connection: connectionSchema,
  snapshot: snapshotSchema,
  template: templateLinkSchema,
  values: v.object({
    designId: recordIdSchema,
    /** A hash of the bindings and Snapshots that the values were resolved from. */
    inputHash: v.string(),
    lastGoodValues: lastGoodValuesSchema,
  }),
  counters: v.object({ nonStarterSavedCount: integerSchema }),
  entitlement: entitlementSchema,
  preferences: v.object({
    hasSeenAddWidgetSheet: v.boolean(),
    recentColors: v.array(hexColorSchema),
  }),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordData = { [Kind in RecordKind]: v.InferOutput<(typeof RECORD_SCHEMAS)[Kind]> };
export type DesignValues = RecordData["values"];
export type Preferences = RecordData["preferences"];
export type RecordAddress = { kind: RecordKind; id: string };
export type UnreadableRecord = RecordAddress & { reason: "corrupt" | "newer-version" };
export type DecodedRecord<Kind extends RecordKind> =
  | { data: RecordData[Kind] }
  | Pick<UnreadableRecord, "reason">;

const ID_GETTERS: { [Kind in RecordKind]?: (data: RecordData[Kind]) => string } = {
  design: (design) => design.id,
  connection: (connection) => connection.id,
  snapshot: (snapshot) => snapshot.connectionId,
  template: (template) => getTemplateId(template.url),
  values: (values) => values.designId,
};

export function getRecordId<Kind extends RecordKind>(kind: Kind, data: RecordData[Kind]): string {
  return ID_GETTERS[kind]?.(data) ?? SINGLETON_ID;
}

export function getRecordKey(kind: RecordKind, id: string): string {
  return `${KEY_PREFIX}/${kind}/${id}`;
}

/** The key that keeps the text of a corrupt record when a new record takes its key. */
export function getBackupKey(kind: RecordKind, id: string): string {
  return `${KEY_PREFIX}/corrupt-${kind}/${id}`;
}

export function isAppKey(key: string): boolean {
  return key.startsWith(`${KEY_PREFIX}/`);
}

/** Returns `null` for a backup, for a kind that a newer version added, and for a foreign key. */
export function parseRecordKey(key: string): RecordAddress | null {
  const [, kind, id] = key.split("/");
  return isAppKey(key) && Object.hasOwn(RECORD_SCHEMAS, kind)
    ? { kind: kind as RecordKind, id }
    : null;
}

/** Throws for invalid `data`, so that a record that could not be read back is never written. */
export function encodeRecord<Kind extends RecordKind>(kind: Kind, data: RecordData[Kind]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: v.parse(RECORD_SCHEMAS[kind], data) });
}

export function decodeRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  text: string,
): DecodedRecord<Kind> {
  const envelope = parseJson(text, envelopeSchema);
  if (envelope && envelope.version > FORMAT_VERSION) return { reason: "newer-version" };
  const { success, output } = v.safeParse(RECORD_SCHEMAS[kind], envelope?.data);
  const data = output as RecordData[Kind];
  return success && getRecordId(kind, data) === id ? { data } : { reason: "corrupt" };
}
