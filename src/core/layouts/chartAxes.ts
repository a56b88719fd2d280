/** Builds a plot with its value axis, and the labels under it. */
import range from "lodash/range";

import type { LayoutNode } from "../render/nodes";
import { DAY_SECONDS } from "../slots/arithmetic";
import { isDurationFormat } from "../slots/formatNumber";
import {
  drawColumns,
  drawGridLine,
  drawLine,
  getDomain,
  getZeroBasedDomain,
  type Domain,
} from "./chartMarks";
import { createColumn, createLabel, createRow, getNaturalWidth } from "./elements";
import { createNumberText, type LayoutContext, type Series } from "./layoutContext";

const AXIS_FONT_SIZE_PT = 10;
const AXIS_LABEL_HEIGHT_PT = 12;
const AXIS_GAP_PT = 6;
const MAX_AXIS_WIDTH_PT = 72;
/** A narrower label would be truncated to too few letters. */
const MIN_TRUNCATED_LABEL_WIDTH_PT = 36;

const CALENDAR_NAME_PATTERN =
  /^((mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|(jan|febr?)(uary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|(sept?|oct|nov|dec)(ember|ober)?)$/i;

export type PlotType = "line" | "column";
type Tick = { value: number; text: string };

/** Returns an hour, a minute or a second, in days, so that ticks `stepDays` apart are round times. */
function getDurationUnit(stepDays: number): number {
  return [1 / 24, 1 / 1440].find((unit) => stepDays > unit / 3) ?? 1 / DAY_SECONDS;
}

/** Returns round values that enclose `domain`, or none when their labels would not be distinct. */
function getTicks([min, max]: Domain, { values, numberFormat }: Series): Tick[] {
  const unit = isDurationFormat(numberFormat) ? getDurationUnit((max - min) / 4) : 1;
  const hasWholeUnits = unit < 1 || values.every(Number.isInteger);
  const minStep = Math.max((max - min) / 4, hasWholeUnits ? unit : 0);
  const magnitude = unit * 10 ** Math.floor(Math.log10(minStep / unit));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const [firstIndex, lastIndex] = [Math.floor(min / step), Math.ceil(max / step)];
  if (!Number.isFinite(lastIndex * step - firstIndex * step) || firstIndex === lastIndex) return [];
  for (const form of ["compactText", "text"] as const) {
    // One more tick at each end exposes a rounded label: 1,050 and 1,100 are both `1.1K`.
    const ticks = range(-1, lastIndex - firstIndex + 2).map((index) => {
      const value = (firstIndex + index) * step;
      return { value, text: createNumberText(value, numberFormat)[form] };
    });
    if (new Set(ticks.map(({ text }) => text)).size === ticks.length) return ticks.slice(1, -1);
  }
  return [];
}

/** Labels every column where that fits, abbreviated if necessary; otherwise labels both ends. */
function createCategoryLabels(
  context: LayoutContext,
  plotType: PlotType,
  labels: string[],
  plotWidth: number,
): LayoutNode | null {
  if (!labels.some(Boolean)) return null;
  const pitch = plotWidth / labels.length;
  const abbreviateLabels = (length: number): string[] =>
    labels.map((label) => label.slice(0, length));
  const abbreviations = abbreviateLabels(3);
  const distinctCount = new Set(abbreviations.filter((text) => /^[a-z]+$/i.test(text))).size;
  const candidates = labels.every((label) => CALENDAR_NAME_PATTERN.test(label))
    ? [abbreviations, abbreviateLabels(1)]
    : [labels, ...(distinctCount === labels.length ? [abbreviations] : [])];
  for (const texts of plotType === "column" || labels.length === 1 ? candidates : []) {
    const nodes = texts.map((text) =>
      createLabel(context, text, AXIS_FONT_SIZE_PT, { alignment: "center" }),
    );
    if (pitch >= MIN_TRUNCATED_LABEL_WIDTH_PT || getNaturalWidth(nodes) <= pitch - 2) {
      const padding = { left: 1, right: 1 };
      const cells = nodes.map((node) => createColumn([node], { flex: 1, padding }));
      return createRow(cells, { width: plotWidth });
    }
  }
  const endLabels = [labels[0], labels[labels.length - 1]].map((text) =>
    createColumn([createLabel(context, text, AXIS_FONT_SIZE_PT)]),
  );
  return createRow(endLabels, { width: plotWidth, gap: 8, distribution: "space-between" });
}

/** `series` has at least one value, and `labels` is empty or has one label for each. */
export function createPlot(
  context: LayoutContext,
  plotType: PlotType,
  series: Series,
  labels: string[],
  width: number,
): LayoutNode {
  const { theme, size } = context;
  const { values } = series;
  const dataDomain = plotType === "line" ? getDomain(values) : getZeroBasedDomain(values);
  const ticks = size === "large" ? getTicks(dataDomain, series) : [];
  const domain = getDomain([...dataDomain, ...ticks.map(({ value }) => value)]);
  const tickLabels = ticks
    .map(({ text }) =>
      createLabel(context, text, AXIS_FONT_SIZE_PT, { compactText: text, alignment: "end" }),
    )
    .reverse();
  const axisWidth = Math.min(MAX_AXIS_WIDTH_PT, getNaturalWidth(tickLabels));
  const plotWidth = ticks.length > 0 ? width - axisWidth - AXIS_GAP_PT : width;

  const marks: LayoutNode = {
    type: "chart",
    draw: (frame) => [
      ...ticks.map((_, index) =>
        drawGridLine(theme, frame, frame.y + (frame.height * index) / (ticks.length - 1)),
      ),
      ...(plotType === "line" ? drawLine : drawColumns)(theme, frame, values, domain),
    ],
  };
  // The inset centers the outer grid lines on their labels and keeps the line's dot inside.
  const inset = ticks.length > 0 || plotType === "line" ? AXIS_LABEL_HEIGHT_PT / 2 : 0;
  const plot = createRow(
    [
      createColumn([marks], { width: plotWidth, padding: { top: inset, bottom: inset } }),
      ticks.length > 0 && createColumn(tickLabels, { flex: 1, distribution: "space-between" }),
    ],
    { flex: 1, gap: AXIS_GAP_PT },
  );
  const [minText, maxText] = getDomain(values).map(
    (value) => createNumberText(value, series.numberFormat).text,
  );
  return createColumn([plot, createCategoryLabels(context, plotType, labels, plotWidth)], {
    flex: 1,
    gap: inset > 0 ? 0 : 3,
    accessibilityLabel:
      values.length > 1 ? `Chart of ${values.length} values from ${minText} to ${maxText}` : "",
  });
}
