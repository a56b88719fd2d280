/** A Connection to a sheet or a JSON endpoint, and the Snapshot of its last good response. */
import * as v from "valibot";

import { integerSchema, recordIdSchema, timestampSchema } from "./fields";

const FETCH_ERROR_CODES = [
  "offline",
  "timeout",
  "too-large",
  "invalid-url",
  "missing-secret",
  "insecure-redirect",
  "too-many-redirects",
  "sheet-not-shared",
  "sheet-tab-missing",
  "sheet-deleted",
  "sheet-excel-upload",
  "unauthorized",
  "not-found",
  "rate-limited",
  "http-error",
  "invalid-payload",
] as const;

/** How a Snapshot is read; each `null` is inferred from the Snapshot. */
const readOptionsSchema = v.object({
  /** Zero-based; -1 means that the sheet has no header row. */
  headerRowIndex: v.nullable(integerSchema),
  hasTotalsRow: v.nullable(v.boolean()),
  decimalSeparator: v.nullable(v.picklist([".", ","])),
  dateOrder: v.nullable(v.picklist(["day-first", "month-first"])),
});

export const connectionSchema = v.object({
  id: recordIdSchema,
  name: v.string(),
  type: v.picklist(["sheet", "json"]),
  url: v.string(),
  sheetGid: v.nullable(v.string()),
  sheetTabName: v.nullable(v.string()),
  authMode: v.picklist(["none", "bearer", "headers", "query"]),
  secretRef: v.nullable(v.string()),
  queryParamName: v.nullable(v.string()),
  headerNames: v.array(v.string()),
  /** Rises when the URL, tab or auth changes; results of another revision are ignored. */
  revision: integerSchema,
  /** Start time of the latest completed request, successful or not. */
  lastFetchAt: v.nullable(timestampSchema),
  /** `fetchedAt` of the stored Snapshot, so that its age is known without loading it. */
  snapshotFetchedAt: v.nullable(timestampSchema),
  lastStatus: v.picklist(["ok", "error", "never"]),
  /** The message that the user sees; it never contains a secret. */
  lastError: v.nullable(v.string()),
  lastErrorCode: v.nullable(v.picklist(FETCH_ERROR_CODES)),
  ...readOptionsSchema.entries,
});

export const snapshotSchema = v.object({
  connectionId: recordIdSchema,
  revision: integerSchema,
  /** Start time of the request that returned `payload`. */
  fetchedAt: timestampSchema,
  payload: v.string(),
});

/** The last good response of a template URL. */
export const templateSnapshotSchema = v.object({
  url: v.string(),
  fetchedAt: timestampSchema,
  payload: v.string(),
});

export type Connection = v.InferOutput<typeof connectionSchema>;
export type ReadOptions = v.InferOutput<typeof readOptionsSchema>;
export type DecimalSeparator = NonNullable<ReadOptions["decimalSeparator"]>;
export type DateOrder = NonNullable<ReadOptions["dateOrder"]>;
export type FetchErrorCode = (typeof FETCH_ERROR_CODES)[number];
export type Snapshot = v.InferOutput<typeof snapshotSchema>;
export type TemplateSnapshot = v.InferOutput<typeof templateSnapshotSchema>;

/** Returns an unauthenticated, never fetched connection with `fields` applied. */
export function createConnection(
  fields: Pick<Connection, "id" | "type" | "url"> & Partial<Connection>,
): Connection {
  return {
    name: "",
    sheetGid: null,
    sheetTabName: null,
    authMode: "none",
    secretRef: null,
    queryParamName: null,
    headerNames: [],
    revision: 1,
    lastFetchAt: null,
    snapshotFetchedAt: null,
    lastStatus: "never",
    lastError: null,
    lastErrorCode: null,
    headerRowIndex: null,
    hasTotalsRow: null,
    decimalSeparator: null,
    dateOrder: null,
    ...fields,
  };
}
