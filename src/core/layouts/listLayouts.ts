/** Layouts of rows: a list of items, and a list of labels with values. */
import chunk from "lodash/chunk";
import clamp from "lodash/clamp";
import range from "lodash/range";

import type { LayoutNode, StackNode, TextNode } from "../render/nodes";
import { DEFAULT_NUMBER_FORMAT, formatCompactNumber, formatNumber } from "../slots/formatNumber";
import { isDrawnFromEnd } from "../slots/rowWindow";
import { NO_VALUES_MESSAGE } from "./chartLayouts";
import {
  createBar,
  createColumn,
  createEmptyState,
  createFigure,
  createLabel,
  createRow,
  createSwatch,
  getNaturalWidth,
  MIN_FIGURE_SCALE,
} from "./elements";
import {
  createFixedText,
  type LayoutContext,
  readLabels,
  readListedSeries,
  selectBySize,
} from "./layoutContext";
import { createRowList } from "./rowList";

const FOOTER_HEIGHT_PT = 15;

type RowPlan = {
  /** Indexes of the drawn rows among the slot's values. */
  indexes: number[];
  columnCount: number;
  hiddenRowCount: number;
  pitch: number;
  fontSize: number;
};

/** Chooses the rows that fit, from the end of the column that the slot's row window names. */
function planRows(context: LayoutContext, key: string, rowCount: number, columnCount = 1): RowPlan {
  const resolvedSlot = context.resolvedSlots[key];
  const sourceRowCount =
    resolvedSlot && "totalRowCount" in resolvedSlot ? resolvedSlot.totalRowCount : 0;
  const totalRowCount = Math.max(rowCount, sourceRowCount);
  const getCapacity = (height: number): number =>
    columnCount * Math.max(1, Math.floor(height / selectBySize(context, 18, 18, 27)));
  const hasFooter = totalRowCount > Math.min(rowCount, getCapacity(context.height));
  const height = context.height - (hasFooter ? FOOTER_HEIGHT_PT : 0);
  const count = Math.min(rowCount, getCapacity(height));
  const pitch = Math.min(
    height / Math.ceil(count / columnCount),
    selectBySize(context, 36, 46, 74),
  );

  return {
    indexes: isDrawnFromEnd(context, key) ? range(rowCount - count, rowCount) : range(count),
    columnCount,
    hiddenRowCount: totalRowCount - count,
    pitch,
    fontSize: clamp(8 + pitch * 0.23, 12.5, selectBySize(context, 14, 16, 18)),
  };
}

function arrangeRows(context: LayoutContext, plan: RowPlan, rows: StackNode[]): LayoutNode {
  const columns = chunk(rows, Math.ceil(rows.length / plan.columnCount)).map((columnRows) => ({
    flex: 1,
    ...createRowList(context, columnRows, plan.pitch),
  }));
  const footerText = `+${formatNumber(plan.hiddenRowCount, DEFAULT_NUMBER_FORMAT)} more`;
  return createColumn(
    [
      createRow(columns, { gap: 10, alignment: "start" }),
      plan.hiddenRowCount > 0 && createLabel(context, footerText, 11, { isTrimmed: true }),
    ],
    { distribution: "space-between" },
  );
}

function createMarker(context: LayoutContext, position: number, fontSize: number): LayoutNode {
  const { style, accent, accentText } = context.theme;
  if (style.listMarker === "bullet") return createSwatch(context, accent, fontSize * 0.42);
  const isNumbered = style.listMarker === "number";
  const text = isNumbered ? String(position + 1) : ">";
  return createLabel(context, text, fontSize, {
    compactText: text,
    paint: accentText,
    width: fontSize * (isNumbered ? selectBySize(context, 0.7, 1, 1.1) : 0.7),
    accessibilityLabel: "",
  });
}

export function buildList(context: LayoutContext): LayoutNode {
  const { size, width, theme } = context;
  const items = readLabels(context);
  if (items.length === 0) return createEmptyState(context, "No items yet");
  const createItems = ({ indexes, fontSize, pitch }: RowPlan): TextNode[] =>
    indexes.map((index) =>
      createLabel(context, items[index], fontSize, {
        flex: 1,
        paint: theme.primary,
        maxLineCount: pitch > 32 ? 2 : 1,
        minScale: pitch > 32 ? 0.85 : 1,
      }),
    );

  let plan = planRows(context, "labels", items.length);
  if (size === "medium" && items.length > 3) {
    const twoColumnPlan = planRows(context, "labels", items.length, 2);
    if (getNaturalWidth(createItems(twoColumnPlan)) <= width / 2 - 36) plan = twoColumnPlan;
  }
  const rows = createItems(plan).map((item, position) =>
    createRow([createMarker(context, position, plan.fontSize), item], { gap: plan.fontSize / 2 }),
  );
  return arrangeRows(context, plan, rows);
}

export function buildValueList(context: LayoutContext): LayoutNode {
  const { size, width, theme } = context;
  const { values, numberFormat, itemTexts, hasUnitConflict } = readListedSeries(context);
  const labels = readLabels(context);
  const rowCount = values.length || labels.length;
  if (rowCount === 0) return createEmptyState(context, NO_VALUES_MESSAGE);

  const plan = planRows(context, "values", rowCount);
  const { indexes, fontSize } = plan;
  // Labels without values keep their rows; NaN is formatted as the missing-value dash.
  const amounts = indexes.map((index) => values[index] ?? NaN);
  const namePaint = size === "small" ? theme.secondary : theme.primary;
  const names = indexes.map((index) =>
    createLabel(context, labels[index] || " ", fontSize, { paint: namePaint }),
  );
  const figures = amounts.map((amount, position) =>
    createFigure(
      context,
      createFixedText(itemTexts?.[indexes[position]].text ?? formatNumber(amount, numberFormat)),
      fontSize,
      {
        alignment: "end",
      },
    ),
  );
  const maxFigureWidth = width * 0.55;
  let figureWidth = getNaturalWidth(figures);
  if (figureWidth * MIN_FIGURE_SCALE > maxFigureWidth) {
    // The whole column turns compact, so that its rows stay comparable.
    figures.forEach((figure, position) => {
      figure.accessibilityLabel = figure.text;
      figure.text =
        itemTexts?.[indexes[position]].compactText ??
        formatCompactNumber(amounts[position], numberFormat);
    });
    figureWidth = getNaturalWidth(figures);
  }
  figureWidth = Math.min(figureWidth, maxFigureWidth);
  const nameWidth = getNaturalWidth(names);
  const maxValue = Math.max(...values);
  // A bar from zero cannot show a negative value, and it must not cause a label's truncation.
  const hasBars =
    size !== "small" &&
    !hasUnitConflict &&
    maxValue > 0 &&
    Math.min(...values) >= 0 &&
    nameWidth + figureWidth < width * 0.72;
  const rows = amounts.map((amount, position) => {
    const figure = { width: figureWidth, ...figures[position] };
    if (!hasBars) return createRow([{ flex: 1, ...names[position] }, figure], { gap: 6 });
    const bar = createBar(context, amount / maxValue, fontSize * 0.42, { flex: 1 });
    return createRow([{ width: nameWidth, ...names[position] }, bar, figure], { gap: 12 });
  });
  return arrangeRows(context, plan, rows);
}
