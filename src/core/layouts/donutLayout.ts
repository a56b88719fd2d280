/** The donut chart. Rows that do not fit are grouped, so every share is of the whole column. */
import { getSeriesPaint } from "../appearance/seriesColors";
import type { Paint } from "../render/displayList";
import type { LayoutNode } from "../render/nodes";
import { formatPercent } from "../slots/formatNumber";
import { NO_VALUES_MESSAGE } from "./chartLayouts";
import {
  COLUMN_GAP_PT,
  createCaption,
  createColumn,
  createEmptyState,
  createFigure,
  createLabel,
  createRow,
  createSwatch,
  createValue,
} from "./elements";
import {
  createFixedText,
  createNumberText,
  type LayoutContext,
  type NumberText,
  readLabels,
  readSeries,
  selectBySize,
} from "./layoutContext";
import { createRing } from "./progressLayouts";

type Slice = { label: string; value: number; ratio: number; paint: Paint };

function sumValues(rows: { value: number }[]): number {
  return rows.reduce((sum, { value }) => sum + value, 0);
}

/** Returns the largest positive rows, then one slice for all other positive rows. */
function getSlices(context: LayoutContext, maxCount: number): Slice[] {
  const { values, omittedPositiveSum } = readSeries(context);
  if (omittedPositiveSum === null) return [];
  const labels = readLabels(context);
  const rows = values
    .map((value, index) => ({ value, label: labels[index] || `Item ${index + 1}` }))
    .filter(({ value }) => value > 0)
    .sort((first, second) => second.value - first.value);
  const hasGroup = rows.length > maxCount || omittedPositiveSum > 0;
  const slices = rows
    .slice(0, hasGroup ? maxCount - 1 : maxCount)
    .map((row, index) => ({ ...row, paint: getSeriesPaint(context.theme, index) }));
  if (hasGroup) {
    const value = sumValues(rows.slice(slices.length)) + omittedPositiveSum;
    slices.push({ label: "Other", value, paint: { ...context.theme.primary, opacity: 0.3 } });
  }
  const total = sumValues(slices);
  return Number.isFinite(total)
    ? slices.map((slice) => ({ ...slice, ratio: slice.value / total }))
    : [];
}

function formatShare({ ratio }: Slice): NumberText {
  if (ratio >= 0.995 && ratio < 1) return createFixedText(">99%");
  return createFixedText(ratio < 0.005 ? "<1%" : formatPercent(ratio));
}

/** The total is shown only when the slices are known to add up to the column's sum. */
function createCenter(context: LayoutContext, slices: Slice[]): LayoutNode {
  const { size, height } = context;
  const { values, totalRowCount, numberFormat } = readSeries(context);
  const hasTotal = size !== "small" && totalRowCount <= values.length && Math.min(...values) >= 0;
  const [figure, label] = hasTotal
    ? [createNumberText(sumValues(slices), numberFormat), "Total"]
    : [formatShare(slices[0]), slices[0].label];
  return createColumn([
    createValue(context, figure, height * selectBySize(context, 0.19, 0.18, 0.1), {
      alignment: "center",
      isTrimmed: size !== "small",
    }),
    size !== "small" &&
      createLabel(context, label, size === "large" ? 12 : 10, { alignment: "center" }),
  ]);
}

function createLegendRow(context: LayoutContext, slice: Slice): LayoutNode {
  const { size, theme } = context;
  const fontSize = size === "large" ? 14 : 13;
  const amount = createNumberText(slice.value, readSeries(context).numberFormat);
  return createRow(
    [
      createSwatch(context, slice.paint, 8),
      createLabel(context, slice.label, fontSize, { flex: 1, paint: theme.primary }),
      size === "large" &&
        createFigure(context, amount, fontSize, {
          paint: theme.secondary,
          fontWeight: theme.style.labelWeight,
          alignment: "end",
        }),
      createFigure(context, formatShare(slice), fontSize, { width: 38, alignment: "end" }),
    ],
    { gap: 7 },
  );
}

export function buildDonutChart(context: LayoutContext): LayoutNode {
  const { size, height } = context;
  const { values } = readSeries(context);
  const negativeCount = values.filter((value) => value < 0).length;
  const slices = getSlices(context, selectBySize(context, 5, 5, 6) - Math.min(1, negativeCount));
  if (slices.length === 0) {
    return createEmptyState(context, values.length > 0 ? "No shares to show" : NO_VALUES_MESSAGE);
  }
  const thickness = height * selectBySize(context, 0.115, 0.125, 0.068);
  const donut = createRing(context, null, thickness, {
    slices,
    child: createCenter(context, slices),
  });
  if (size === "small") {
    const legend = createRow(
      [
        createSwatch(context, slices[0].paint, 7),
        createCaption(context, { text: slices[0].label }),
      ],
      { gap: 5, distribution: "center" },
    );
    return createColumn([{ ...donut, flex: 1 }, legend], { gap: 4 });
  }
  const rows = [
    ...slices.map((slice) => createLegendRow(context, slice)),
    negativeCount > 0 &&
      createLabel(context, `${negativeCount} below zero left out`, 11, { minScale: 0.8 }),
  ];
  if (size === "large") {
    return createColumn([{ ...donut, flex: 1 }, createColumn(rows, { gap: 6 })], { gap: 14 });
  }
  const legend = createColumn(rows, { flex: 1, distribution: "space-evenly" });
  return createRow([donut, legend], { gap: COLUMN_GAP_PT + 4 });
}
