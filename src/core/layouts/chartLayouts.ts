/** Layouts that plot a series: sparkline, line chart, bar chart and heatmap. */
import { measureText } from "../render/measureText";
import type { LayoutNode, TextNode } from "../render/nodes";
import { createPlot, type PlotType } from "./chartAxes";
import { drawCellGrid, getDomain, getMutedPaint, normalizeValue } from "./chartMarks";
import {
  COLUMN_GAP_PT,
  createCaption,
  createColumn,
  createEmptyState,
  createFigure,
  createRow,
  createValue,
  SPACER,
} from "./elements";
import {
  createNumberText,
  type LayoutContext,
  readLabels,
  readNumber,
  readSeries,
  selectBySize,
} from "./layoutContext";
import { getAnchorDistribution } from "./numberLayouts";
import { createSeriesStatistics } from "./statistics";

export const NO_VALUES_MESSAGE = "No values yet";

const HEATMAP_INTENSITIES = [0.42, 0.61, 0.8];

/** Stacks a summary above a plot; a large widget adds the statistics of the series. */
function createChartColumn(context: LayoutContext, children: LayoutNode[]): LayoutNode {
  const isLarge = context.size === "large";
  return createColumn(
    [...children, isLarge && createSeriesStatistics(context, readSeries(context))],
    { gap: isLarge ? 10 : 3 },
  );
}

export function buildNumberSparkline(context: LayoutContext): LayoutNode {
  const { alignment } = context.theme.style;
  const series = readSeries(context);
  const summaryWidth = context.size === "medium" ? context.width * 0.46 : undefined;
  const plotWidth = summaryWidth ? context.width - summaryWidth - COLUMN_GAP_PT : context.width;
  const plot =
    series.values.length > 0
      ? createPlot(context, "line", series, [], plotWidth)
      : createEmptyState(context, "No trend yet");
  const summary = createColumn([
    createValue(context, readNumber(context, "value"), selectBySize(context, 30, 46, 52), {
      alignment,
    }),
    createCaption(context, { alignment, maxLineCount: summaryWidth ? 2 : 1 }),
  ]);
  if (!summaryWidth) return createChartColumn(context, [summary, plot]);
  const distribution = getAnchorDistribution(context);
  return createRow([{ ...summary, width: summaryWidth, distribution }, plot], {
    gap: COLUMN_GAP_PT,
  });
}

/** The dominant value is the last one, named by its label and emphasized in the plot. */
function buildLabeledChart(context: LayoutContext, plotType: PlotType): LayoutNode {
  const series = readSeries(context);
  const lastIndex = series.values.length - 1;
  if (lastIndex < 0) return createEmptyState(context, NO_VALUES_MESSAGE);
  const slotLabels = readLabels(context);
  const labels = series.values.map((_, index) => slotLabels[index] ?? "");
  const lastValue =
    series.itemTexts?.[lastIndex] ??
    createNumberText(series.values[lastIndex], series.numberFormat);
  const value = createValue(context, lastValue, selectBySize(context, 24, 25, 42));
  const maxValueWidth = context.width * (labels[lastIndex] ? 0.66 : 1);
  const summary = createRow(
    [
      { ...value, width: measureText(value, { width: maxValueWidth, height: Infinity }).width },
      createCaption(context, { text: labels[lastIndex], flex: 1 }),
    ],
    { gap: 6, alignment: "baseline" },
  );
  return createChartColumn(context, [
    summary,
    createPlot(context, plotType, series, labels, context.width),
  ]);
}

export function buildLineChart(context: LayoutContext): LayoutNode {
  return buildLabeledChart(context, "line");
}

export function buildBarChart(context: LayoutContext): LayoutNode {
  return buildLabeledChart(context, "column");
}

export function buildHeatmap(context: LayoutContext): LayoutNode {
  const { theme, size } = context;
  const { values, numberFormat } = readSeries(context);
  if (values.length === 0) return createEmptyState(context, NO_VALUES_MESSAGE);
  const domain = getDomain(values);
  const levels = [
    { ...theme.track, opacity: 0.12 },
    ...HEATMAP_INTENSITIES.map((intensity) => getMutedPaint(theme, intensity)),
    theme.accent,
  ];
  const maxLevel = values.some(Boolean) ? levels.length - 1 : 0;
  const paints = values.map((value) => levels[Math.ceil(normalizeValue(value, domain) * maxLevel)]);
  const [minLabel, maxLabel] = domain.map(
    (value): TextNode =>
      createFigure(context, createNumberText(value, numberFormat), 11, { paint: theme.secondary }),
  );
  const grid: LayoutNode = {
    type: "chart",
    flex: 1,
    accessibilityLabel: `Heatmap from ${minLabel.text} to ${maxLabel.text}`,
    draw: (frame) => drawCellGrid(theme, frame, paints, "tile"),
  };
  const swatches: LayoutNode = {
    type: "chart",
    width: 52,
    height: 9,
    draw: (frame) => drawCellGrid(theme, frame, levels, "tile"),
  };
  const legend = createRow([minLabel, swatches, maxLabel], { gap: 5, accessibilityLabel: "" });
  const footer = createRow(
    size === "small" ? [createCaption(context)] : [createCaption(context), SPACER, legend],
    { gap: 4, padding: { top: 3 } },
  );
  return createChartColumn(context, [grid, footer]);
}
