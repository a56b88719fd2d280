/** Resolves slots against an inline payload. */
import { type Connection, createConnection } from "../../src/core/schema/connection";
import { createSlot, type Slot } from "../../src/core/schema/slot";
import { resolveSlots, type SlotData } from "../../src/core/slots/resolveSlots";
import { parseSnapshot } from "../../src/core/sources/parseSnapshot";

export const FETCHED_AT = "2027-06-01T08:00:00.000Z";
export const PROPERTY_OPTIONS = { seed: 20270601, numRuns: 400 };

function createData(
  type: Connection["type"],
  payload: string,
  fields: Partial<Connection>,
): SlotData {
  return {
    connection: createConnection({ id: "data", type, url: "", ...fields }),
    snapshot: {
      parsedSnapshot: parseSnapshot(type, payload)!,
      fetchedAt: fields.snapshotFetchedAt ?? FETCHED_AT,
    },
  };
}

/** `|` separates the rows of `csv`. */
export function createSheet(csv: string, fields: Partial<Connection> = {}) {
  return createData("sheet", csv.replaceAll("|", "\r\n"), fields);
}

/** A sheet whose column A has a header and then `cells`. */
export function createColumn(cells: string[], fields: Partial<Connection> = {}) {
  const rows = cells.map((cell) => `"${cell.replaceAll('"', '""')}"`);
  return createSheet(["Value", ...rows].join("|"), fields);
}

/** A string is the payload itself. */
export function createJson(value: unknown, fields: Partial<Connection> = {}) {
  return createData("json", typeof value === "string" ? value : JSON.stringify(value), fields);
}

export function bindSlot(selector: string, fields: Partial<Slot> = {}) {
  const isColumn = fields.aggregate || fields.kind === "list" || fields.kind === "series";
  const source = isColumn ? "column" : "cell";
  return createSlot({
    key: "value",
    kind: "number",
    connectionId: "data",
    source,
    selector,
    ...fields,
  });
}

export function readSlot(data: SlotData | undefined, selector: string, fields: Partial<Slot> = {}) {
  const { resolvedSlots, slotIssues, isStale } = resolveSlots(
    [bindSlot(selector, fields)],
    () => data,
    {},
  );
  return { ...resolvedSlots.value, issue: slotIssues.value, code: slotIssues.value?.code, isStale };
}

export function readTyped(typedValue: string | null, fields: Partial<Slot> = {}) {
  return readSlot(undefined, "", { source: "typed", typedValue, ...fields });
}

export function readCell(text: string, fields: Partial<Slot> = {}) {
  return readSlot(createColumn([text]), "A2", fields);
}
