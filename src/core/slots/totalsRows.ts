/** Finds the rows that summarize other rows, so that a column selector does not count them twice. */
import type { ReadOptions } from "../schema/connection";
import { getFirstText, getRow, isRowFilled, type ParsedTable } from "../sources/parsedTable";
import { isFilled, isFormulaError } from "./cellText";
import { createSummaryTest, type SummaryCandidate } from "./columnSums";
import { isDateText } from "./parseDate";
import { parseNumberWith } from "./parseNumber";

export type TotalsRows = {
  /** Totals, subtotals, and the statistics and notes below the final total. */
  rowIndexes: Set<number>;
  /** A final row whose label says that it is a total while its numbers do not, or the reverse. */
  uncertainRowIndex: number | null;
};

const TOTAL_LABEL_PATTERN =
  /\b(?:(?:sub)?tota(?:ls?|le|al|ux)|sum(?:m[ae]|a)?|som(?:a|m[ae])|overall|ytd|(?:ins)?gesamt[a-z]*|(?:zwischen|end)summe|razem|celkem|toplam)\b|итого|всего|合計|合计|总计|합계/i;
const SUBTOTAL_LABEL_PATTERN = /sub-?total|zwischensumme/i;
const AVERAGE_LABEL_PATTERN =
  /^\W*(?:average|avg|mean(?!\s+\w)|durchschnitt|mittelwert|moyenne|promedio)\b/i;
const STATISTIC_LABEL_PATTERN =
  /^\W*(?:median|min(?:imum)?|max(?:imum)?|count|remaining|left|balance|difference|net|budget|goal|target|rest|saldo|differenz|übrig|ziel)\b/i;
const MAX_LABEL_LENGTH = 60;
const MAX_FOOTER_ROW_COUNT = 8;

function isLabel(text: string, pattern: RegExp): boolean {
  return text.length <= MAX_LABEL_LENGTH && pattern.test(text);
}

/** True for `Total:` and `Grand total`, and false for a name such as `Total Wine`. */
function isBareLabel(text: string): boolean {
  return (
    isLabel(text, TOTAL_LABEL_PATTERN) &&
    /^\W*(?:grand)?\W*$/i.test(text.replace(TOTAL_LABEL_PATTERN, ""))
  );
}

function hasLeadingTotalLabel(table: ParsedTable, rowIndex: number): boolean {
  const firstText = getFirstText(table, rowIndex);
  // The comparison skips dates and numbers without running the pattern.
  return firstText.charAt(0) >= "A" && isLabel(firstText, TOTAL_LABEL_PATTERN);
}

/** After the first cell, a phrase such as `Total body` is a label only in a final row without a date. */
function findFooterLabel(row: string[], isFinal: boolean): SummaryCandidate["label"] {
  const firstText = row.find(isFilled) ?? "";
  if (isLabel(firstText, TOTAL_LABEL_PATTERN) || row.some(isBareLabel)) return "total";
  const hasPhrase = isFinal && row.some((text) => isLabel(text, TOTAL_LABEL_PATTERN));
  if (hasPhrase && !row.some(isDateText)) return "total";
  return isLabel(firstText, AVERAGE_LABEL_PATTERN) ? "average" : "none";
}

function isStatisticOrNote(row: string[]): boolean {
  return (
    findFooterLabel(row, true) !== "none" ||
    isLabel(row.find(isFilled) ?? "", STATISTIC_LABEL_PATTERN) ||
    !row.some((text) => parseNumberWith(text, "."))
  );
}

export function findTotalsRows(
  table: ParsedTable,
  firstRowIndex: number,
  readOptions: ReadOptions,
): TotalsRows {
  const rowIndexes = new Set<number>();
  const lastRowIndex = table.rowCount - 1;
  let uncertainRowIndex: number | null = null;
  if (readOptions.hasTotalsRow === false || lastRowIndex < firstRowIndex) {
    return { rowIndexes, uncertainRowIndex };
  }
  const createRowTest = (startRowIndex: number): ReturnType<typeof createSummaryTest> => {
    const columnTests: ReturnType<typeof createSummaryTest>[] = [];
    return (candidate) => {
      const row = getRow(table, candidate.rowIndex);
      // Every cell of a column of zeros is the sum of the cells above it.
      const acceptsZero = row.some(isBareLabel);
      return row.some((text, column) => {
        const number = parseNumberWith(text, ".");
        if (!number || (number.value === 0 && !acceptsZero)) return false;
        columnTests[column] ??= createSummaryTest(
          table,
          column,
          startRowIndex,
          rowIndexes,
          readOptions,
        );
        return columnTests[column](candidate);
      });
    };
  };

  // A final row has only statistics and notes below it.
  const firstFooterRowIndex = Math.max(0, table.rowCount - MAX_FOOTER_ROW_COUNT);
  let firstFinalRowIndex = lastRowIndex;
  while (
    firstFinalRowIndex >= firstFooterRowIndex &&
    isStatisticOrNote(getRow(table, firstFinalRowIndex))
  )
    firstFinalRowIndex--;
  const summarizesRowsAbove = createRowTest(firstRowIndex);
  for (let rowIndex = firstRowIndex + 1; rowIndex <= lastRowIndex; rowIndex++) {
    const isFooter = rowIndex >= firstFooterRowIndex;
    // Above the footer only the first filled cell can be a label, which avoids scanning every cell.
    if (!isFooter && !hasLeadingTotalLabel(table, rowIndex)) continue;
    const row = getRow(table, rowIndex);
    const isFinal = isFooter && rowIndex >= firstFinalRowIndex;
    const label = isFooter ? findFooterLabel(row, isFinal) : "total";
    if (label === "none" && (rowIndex < lastRowIndex || isRowFilled(table, rowIndex - 1))) continue;

    const isFinalTotal = isFinal && label === "total";
    const endsSection =
      isFinal ||
      !isRowFilled(table, rowIndex + 1) ||
      isLabel(getFirstText(table, rowIndex), SUBTOTAL_LABEL_PATTERN);
    if (label === "average" && !endsSection) continue;
    // One equal number above is a coincidence, unless the row is labeled and ends its section.
    const minNumberCount = label === "total" && (endsSection || rowIndexes.size > 0) ? 1 : 2;
    // A formula error hides the sum, so only the label can identify such a row.
    const isFailedTotal =
      isFinalTotal &&
      row.some(isFormulaError) &&
      (hasLeadingTotalLabel(table, rowIndex) || row.some(isBareLabel));
    const isSummary =
      isFailedTotal ||
      (isFinalTotal && readOptions.hasTotalsRow) ||
      summarizesRowsAbove({ rowIndex, label, endRowIndex: rowIndex, minNumberCount });
    if (isSummary) rowIndexes.add(rowIndex);
    const isUncertain = isSummary
      ? label === "none" && isFilled(row[0]) && !readOptions.hasTotalsRow
      : isFinalTotal && hasLeadingTotalLabel(table, rowIndex);
    if (isUncertain) uncertainRowIndex = rowIndex;
    while (isSummary && isFinal && rowIndex < lastRowIndex) rowIndexes.add(++rowIndex);
  }

  // A growing log often keeps its total directly below the header.
  const topCandidate = {
    rowIndex: firstRowIndex,
    label: "total",
    endRowIndex: table.rowCount,
    minNumberCount: 2,
  } as const;
  if (
    hasLeadingTotalLabel(table, firstRowIndex) &&
    createRowTest(firstRowIndex + 1)(topCandidate)
  ) {
    rowIndexes.add(firstRowIndex);
  } else if (readOptions.hasTotalsRow) rowIndexes.add(lastRowIndex);
  return { rowIndexes, uncertainRowIndex };
}
