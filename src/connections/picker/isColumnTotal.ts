import type { ReadOptions } from "../../core/schema/connection";
import { formatCellName, formatColumnName, type CellAddress } from "../../core/slots/a1Notation";
import { aggregateNumbers } from "../../core/slots/aggregates";
import { selectCells, type Binding } from "../../core/slots/selection";
import { catchSlotError } from "../../core/slots/slotIssues";
import { getTableBody } from "../../core/slots/table";
import type { ParsedTable } from "../../core/sources/parsedTable";

/** True when the cell at `address` is in a totals row and equals the sum of its whole column. */
export function isColumnTotal(
  table: ParsedTable,
  address: CellAddress,
  readOptions: ReadOptions,
): boolean {
  const { totalsRows } = getTableBody(table, readOptions, address.columnIndex);
  const readSum = (binding: Binding): unknown =>
    catchSlotError(() => aggregateNumbers(selectCells(table, binding, readOptions), "sum").value);
  return (
    totalsRows.rowIndexes.has(address.rowIndex) &&
    readSum({ source: "cell", selector: formatCellName(address) }) ===
      readSum({ source: "column", selector: formatColumnName(address.columnIndex) })
  );
}
