/** Turns a slot's source and selector into the cells that it reads, for sheets, JSON and typed text. */
import type { ReadOptions } from "../schema/connection";
import type { Slot } from "../schema/slot";
import { getRow, type ParsedTable } from "../sources/parsedTable";
import type { JsonValue, ParsedSnapshot } from "../sources/parseSnapshot";
import { formatCellName, formatColumnName, parseCellName, parseColumnName } from "./a1Notation";
import { type CellLocale, getTableLocale, getValueLocale } from "./cellLocale";
import { type Cell, getCellText, isFilled, isFormulaError } from "./cellText";
import { ALL_ELEMENTS, isAllSegment, parseJsonPath, selectNodes } from "./jsonPath";
import { memoizeResult } from "./memoize";
import { createIssue, quoteText, SlotError, type SlotIssue } from "./slotIssues";
import { findFixedCell, getTableBody } from "./table";

/** A column, or a single value as a column of one cell. */
export type Selection = {
  origin: "sheet" | "json" | "typed";
  cellCount: number;
  /** One per source row. A totals row is `undefined`, so equal indexes mean the same row. */
  getCell: (index: number) => Cell;
  isColumn: boolean;
  locale: CellLocale;
  /** The names that messages use: `Column B`, `B7`. */
  name: string;
  getCellName: (index: number) => string;
  notice?: SlotIssue;
};

export type Binding = Pick<Slot, "source" | "selector">;

export function wrapCells(cells: readonly Cell[]): Pick<Selection, "cellCount" | "getCell"> {
  return { cellCount: cells.length, getCell: (index) => cells[index] };
}

function selectTableColumn(table: ParsedTable, selector: string, options: ReadOptions): Selection {
  const columnIndex = parseColumnName(selector);
  if (columnIndex === null) {
    throw new SlotError("invalid-selector", `${quoteText(selector)} isn't a column, such as B.`);
  }
  const { firstRowIndex, totalsRows, excludedRowIndexes } = getTableBody(
    table,
    options,
    columnIndex,
  );
  const selection: Selection = {
    origin: "sheet",
    cellCount: Math.max(0, table.rowCount - firstRowIndex),
    getCell(index) {
      const rowIndex = firstRowIndex + index;
      return excludedRowIndexes.has(rowIndex) ? undefined : table.getCell(rowIndex, columnIndex);
    },
    isColumn: true,
    locale: getTableLocale(table, columnIndex, options),
    name: `Column ${formatColumnName(columnIndex)}`,
    getCellName: (index) => formatCellName({ rowIndex: firstRowIndex + index, columnIndex }),
  };
  const { rowIndexes, uncertainRowIndex } = totalsRows;
  if (uncertainRowIndex === null) return selection;
  const message = rowIndexes.has(uncertainRowIndex)
    ? `Row ${uncertainRowIndex + 1} adds up the rows above it, so it's left out as a total.`
    : `Row ${uncertainRowIndex + 1} looks like a total but isn't the sum of the rows above it, so it counts as data.`;
  return { ...selection, notice: createIssue("possible-total", message) };
}

function selectTableCell(
  table: ParsedTable,
  selector: string,
  isFixed: boolean,
  options: ReadOptions,
): Selection {
  const address = isFixed ? findFixedCell(table, selector) : parseCellName(selector);
  if (!address) {
    throw isFixed
      ? new SlotError("missing-field", `No cell in the sheet says ${quoteText(selector)}.`)
      : new SlotError("invalid-selector", `${quoteText(selector)} isn't a cell, such as B2.`);
  }
  const name = formatCellName(address);
  return {
    origin: "sheet",
    ...wrapCells([table.getCell(address.rowIndex, address.columnIndex)]),
    isColumn: false,
    locale: getTableLocale(table, address.columnIndex, options),
    name,
    getCellName: () => name,
  };
}

/** A failed IMPORTRANGE or QUERY in A1 or A2 leaves its error there, and all its other cells empty. */
function checkImportFormula(table: ParsedTable): void {
  const [text = "", ...otherCells] = getRow(table, table.rowCount - 1);
  if (table.rowCount > 2 || !isFormulaError(text) || otherCells.some(isFilled)) return;
  throw createFormulaError(`A${table.rowCount}`, text);
}

function createFormulaError(cellName: string, text: string): SlotError {
  return new SlotError("formula-error", `${cellName} shows ${text} instead of a value.`);
}

function selectJson(
  root: JsonValue,
  source: Binding["source"],
  selector: string,
  options: ReadOptions,
): Selection {
  const name = quoteText(selector);
  const segments = source === "fixed" ? [selector] : parseJsonPath(selector);
  if (!segments) {
    throw new SlotError("invalid-selector", `${name} isn't a path, such as data.items[0].value.`);
  }
  const nodes = selectNodes(root, segments);
  if (nodes.length > 0 && nodes.every((node) => node === undefined)) {
    throw new SlotError("missing-field", `The latest data has no ${name}.`);
  }
  const hasWildcard = segments.some(isAllSegment);
  const elements = hasWildcard ? nodes : Array.isArray(nodes[0]) ? nodes[0] : null;
  if (source === "column" && !elements && nodes[0] !== null) {
    throw new SlotError("missing-field", `${name} isn't a list in the latest data.`);
  }
  // The same field of the sibling elements shows the date order, as a sheet's column does.
  const columnSegments = segments.map((part) => (typeof part === "string" ? part : ALL_ELEMENTS));
  return {
    origin: "json",
    ...wrapCells(elements ?? nodes),
    isColumn: elements !== null,
    locale: getValueLocale(() => elements ?? selectNodes(root, columnSegments), options),
    name,
    getCellName: (index) => (elements ? `Item ${index + 1} of ${name}` : name),
  };
}

/** Throws a SlotError when the selector is invalid or the Snapshot lacks what it names. */
export function selectCells(
  snapshot: ParsedSnapshot,
  { source, selector }: Binding,
  options: ReadOptions,
): Selection {
  if (!selector) throw new SlotError("invalid-selector", "Choose the value to show.");
  const { headerRowIndex, hasTotalsRow, decimalSeparator, dateOrder } = options;
  const key = `${source} ${headerRowIndex} ${hasTotalsRow} ${decimalSeparator} ${dateOrder} ${selector}`;
  return memoizeResult(snapshot, key, () => {
    if (snapshot.type === "json") return selectJson(snapshot.root, source, selector, options);
    const selection =
      source === "column"
        ? selectTableColumn(snapshot, selector, options)
        : selectTableCell(snapshot, selector, source === "fixed", options);
    if (findEndIndexes(selection, "first", 1).length === 0) checkImportFormula(snapshot);
    return selection;
  });
}

export function selectTypedValue(typedValue: string): Selection {
  return {
    origin: "typed",
    ...wrapCells([typedValue]),
    isColumn: false,
    locale: getValueLocale(() => []),
    name: "This",
    getCellName: () => "This",
  };
}

/** Returns the indexes of up to `maxCount` cells that pass `isIncluded`, from one end, ascending. */
export function findEndIndexes(
  { cellCount, getCell }: Selection,
  end: "first" | "last",
  maxCount: number,
  isIncluded = isFilled,
): number[] {
  const indexes: number[] = [];
  for (let offset = 0; offset < cellCount && indexes.length < maxCount; offset++) {
    const index = end === "first" ? offset : cellCount - 1 - offset;
    if (isIncluded(getCell(index))) indexes.push(index);
  }
  return end === "first" ? indexes : indexes.reverse();
}

export function countCells(selection: Selection, isCounted: (index: number) => boolean): number {
  let count = 0;
  for (let index = 0; index < selection.cellCount; index++) {
    if (isCounted(index)) count++;
  }
  return count;
}

/** Returns the trimmed text of a cell; throws a SlotError when it is a formula error. */
export function readCellText({ getCell, origin, getCellName }: Selection, index: number): string {
  const text = getCellText(getCell(index));
  if (origin === "typed" || !isFormulaError(text)) return text;
  throw createFormulaError(getCellName(index), text);
}

/** Returns the start of a message about one cell: `B7 is “rest”`. */
export function describeCell({ getCell, getCellName }: Selection, index: number): string {
  return `${getCellName(index)} is ${quoteText(getCellText(getCell(index)))}`;
}
