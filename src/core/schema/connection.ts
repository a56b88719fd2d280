/** A Connection to a sheet or a JSON endpoint, and the Snapshot of its last good response. */
import * as z from "zod/mini";

import { recordIdSchema, timestampSchema } from "./fields";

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
const readOptionsSchema = z.object({
  /** Zero-based; -1 means that the sheet has no header row. */
  headerRowIndex: z.nullable(z.int()),
  hasTotalsRow: z.nullable(z.boolean()),
  decimalSeparator: z.nullable(z.enum([".", ","])),
  dateOrder: z.nullable(z.enum(["day-first", "month-first"])),
});

export const connectionSchema = z.object({
  id: recordIdSchema,
  name: z.string(),
  type: z.enum(["sheet", "json"]),
  url: z.string(),
  sheetGid: z.nullable(z.string()),
  sheetTabName: z.nullable(z.string()),
  authMode: z.enum(["none", "bearer", "headers", "query"]),
  secretRef: z.nullable(z.string()),
  queryParamName: z.nullable(z.string()),
  headerNames: z.array(z.string()),
  /** Rises when the URL, tab or auth changes; results of another revision are ignored. */
  revision: z.int(),
  /** Start time of the latest completed request, successful or not. */
  lastFetchAt: z.nullable(timestampSchema),
  /** `fetchedAt` of the stored Snapshot, so that its age is known without loading it. */
  snapshotFetchedAt: z.nullable(timestampSchema),
  lastStatus: z.enum(["ok", "error", "never"]),
  /** The message that the user sees; it never contains a secret. */
  lastError: z.nullable(z.string()),
  lastErrorCode: z.nullable(z.enum(FETCH_ERROR_CODES)),
  ...readOptionsSchema.shape,
});

export const snapshotSchema = z.object({
  connectionId: recordIdSchema,
  revision: z.int(),
  /** Start time of the request that returned `payload`. */
  fetchedAt: timestampSchema,
  payload: z.string(),
});

/** The last good response of a template URL. */
export const templateSnapshotSchema = z.object({
  url: z.string(),
  fetchedAt: timestampSchema,
  payload: z.string(),
});

export type Connection = z.infer<typeof connectionSchema>;
export type ReadOptions = z.infer<typeof readOptionsSchema>;
export type DecimalSeparator = NonNullable<ReadOptions["decimalSeparator"]>;
export type DateOrder = NonNullable<ReadOptions["dateOrder"]>;
export type FetchErrorCode = (typeof FETCH_ERROR_CODES)[number];
export type Snapshot = z.infer<typeof snapshotSchema>;
export type TemplateSnapshot = z.infer<typeof templateSnapshotSchema>;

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
