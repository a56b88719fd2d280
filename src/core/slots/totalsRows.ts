/** Finds the rows that summarize other rows, so that a column selector does not count them twice. */
import type { ReadOptions } from "../schema/connection";
import type { ParsedTable } from "../sources/parseSnapshot";
import { isFilled, isFormulaError } from "./cellText";
import { createSummaryTest, type SummaryCandidate } from "./columnSums";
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
  /^\W*(?:average|avg|mean|durchschnitt|mittelwert|moyenne|promedio)\b/i;
const STATISTIC_LABEL_PATTERN =
  /^\W*(?:median|min(?:imum)?|max(?:imum)?|count|remaining|left|balance|difference|net|budget|goal|target|rest|saldo|differenz|übrig|ziel)\b/i;
const MAX_LABEL_LENGTH = 60;
const MAX_FOOTER_ROW_COUNT = 8;

function isLabel(text: string, pattern: RegExp): boolean {
  return text.length <= MAX_LABEL_LENGTH && pattern.test(text);
}

function getFirstText(row: string[]): string {
  return row[0] || row.find(isFilled) || "";
}

/** Above the footer only the first filled cell can be a label, so that a long sheet stays cheap. */
function findRowLabel(row: string[], isFooter: boolean): SummaryCandidate["label"] {
  const firstText = getFirstText(row);
  // The comparison skips dates and numbers without running the pattern.
  if (!isFooter)
    return firstText.charAt(0) >= "A" && isLabel(firstText, TOTAL_LABEL_PATTERN) ? "total" : "none";
  if (row.some((text) => isLabel(text, TOTAL_LABEL_PATTERN))) return "total";
  return isLabel(firstText, AVERAGE_LABEL_PATTERN) ? "average" : "none";
}

function isStatisticOrNote(row: string[]): boolean {
  return (
    findRowLabel(row, true) !== "none" ||
    isLabel(getFirstText(row), STATISTIC_LABEL_PATTERN) ||
    !row.some((text) => parseNumberWith(text, "."))
  );
}

export function findTotalsRows(
  table: ParsedTable,
  firstRowIndex: number,
  readOptions: ReadOptions,
): TotalsRows {
  const { rows } = table;
  const rowIndexes = new Set<number>();
  const lastRowIndex = rows.length - 1;
  let uncertainRowIndex: number | null = null;
  if (readOptions.hasTotalsRow === false || lastRowIndex < firstRowIndex) {
    return { rowIndexes, uncertainRowIndex };
  }
  const createRowTest = (startRowIndex: number): ReturnType<typeof createSummaryTest> => {
    const columnTests: ReturnType<typeof createSummaryTest>[] = [];
    return (candidate) =>
      rows[candidate.rowIndex].some((text, column) => {
        if (!isFilled(text)) return false;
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

  const summarizesRowsAbove = createRowTest(firstRowIndex);
  for (let rowIndex = firstRowIndex + 1; rowIndex <= lastRowIndex; rowIndex++) {
    const row = rows[rowIndex];
    const isFooter = lastRowIndex - rowIndex < MAX_FOOTER_ROW_COUNT;
    const label = findRowLabel(row, isFooter);
    if (label === "none" && (rowIndex < lastRowIndex || rows[rowIndex - 1].some(isFilled)))
      continue;

    const isFinal = isFooter && rows.slice(rowIndex + 1).every(isStatisticOrNote);
    const isFinalTotal = isFinal && label === "total";
    // One equal number above is a coincidence, unless the row is labeled and ends its section.
    const endsSection =
      isFinal ||
      !rows[rowIndex + 1].some(isFilled) ||
      isLabel(getFirstText(row), SUBTOTAL_LABEL_PATTERN);
    const minNumberCount = label === "total" && (endsSection || rowIndexes.size > 0) ? 1 : 2;
    const isSummary =
      (isFinalTotal && (readOptions.hasTotalsRow || row.some(isFormulaError))) ||
      summarizesRowsAbove({ rowIndex, label, endRowIndex: rowIndex, minNumberCount });
    if (isSummary) rowIndexes.add(rowIndex);
    const isUncertain = isSummary
      ? label === "none" && isFilled(row[0]) && !readOptions.hasTotalsRow
      : isFinalTotal && findRowLabel(row, false) === "total";
    if (isUncertain) uncertainRowIndex = rowIndex;
    while (isSummary && isFinal && rowIndex < lastRowIndex) rowIndexes.add(++rowIndex);
  }

  // A growing log often keeps its total directly below the header.
  const topCandidate = { rowIndex: firstRowIndex, endRowIndex: rows.length, minNumberCount: 2 };
  const label = findRowLabel(rows[firstRowIndex], false);
  if (label === "total" && createRowTest(firstRowIndex + 1)({ ...topCandidate, label })) {
    rowIndexes.add(firstRowIndex);
  } else if (readOptions.hasTotalsRow) rowIndexes.add(lastRowIndex);
  return { rowIndexes, uncertainRowIndex };
}
