/** The read options that are in effect for a Snapshot, for display on its connection. */
import type { ReadOptions } from "../schema/connection";
import type { ParsedSnapshot } from "../sources/parseSnapshot";
import { getTableLocale, getValueLocale } from "./cellLocale";
import { getHeaderRowIndex, getTableBodies } from "./table";

/** `decimalSeparator` and `dateOrder` stay `null` when the Snapshot does not decide them. */
export function inferReadOptions(
  snapshot: ParsedSnapshot,
  readOptions: ReadOptions,
): ReadOptions & { headerRowIndex: number; hasTotalsRow: boolean } {
  const isTable = snapshot.type === "table";
  const locale = isTable
    ? getTableLocale(snapshot, null, readOptions)
    : getValueLocale(() => [], readOptions);
  return {
    headerRowIndex: isTable ? getHeaderRowIndex(snapshot, readOptions) : -1,
    hasTotalsRow:
      isTable &&
      getTableBodies(snapshot, readOptions).some(
        ({ totalsRows }) => totalsRows.rowIndexes.size > 0,
      ),
    decimalSeparator: locale.getDecimalSeparator(),
    dateOrder: locale.getDateOrder(),
  };
}
