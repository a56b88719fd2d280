/** Layouts that count the days until a date. */
import clamp from "lodash/clamp";
import range from "lodash/range";

import type { Paint } from "../render/displayList";
import type { Alignment, LayoutNode, StackNode } from "../render/nodes";
import { formatDate, getDaysUntil } from "../slots/dates";
import { DEFAULT_NUMBER_FORMAT, formatPercent, MISSING_VALUE_TEXT } from "../slots/formatNumber";
import { drawCellGrid } from "./chartMarks";
import {
  COLUMN_GAP_PT,
  createBar,
  createCaption,
  createColumn,
  createFigure,
  createLabel,
  createRow,
  createValue,
  getPanelFields,
  SPACER,
} from "./elements";
import {
  createFixedText,
  createNumberText,
  type LayoutContext,
  type NumberText,
  selectBySize,
} from "./layoutContext";
import { getAnchorDistribution } from "./numberLayouts";
import { createStatistics } from "./statistics";

const MAX_DOT_COUNT = 126;
const MIN_COUNTDOWN_DOT_COUNT = 54;
/** A shorter span is drawn as a bar. */
const MIN_SPAN_DOT_COUNT = 21;

type SlotDate = NumberText & { time: number; daysUntil: number };

function readDate({ resolvedSlots, now }: LayoutContext, key: string): SlotDate | null {
  const slot = resolvedSlots[key];
  if (slot?.kind !== "date" || slot.value === null) return null;
  const time = new Date(`${slot.value}T12:00:00`).getTime();
  const daysUntil = getDaysUntil(slot.value, now);
  return { text: slot.text, compactText: formatDate(time, "mmm d"), time, daysUntil };
}

/** The day count with its unit, above the caption. */
function createSummary(context: LayoutContext, date: SlotDate | null, fontSize: number): StackNode {
  const { alignment } = context.theme.style;
  const dayCount = date && Math.max(0, date.daysUntil);
  const isToday = date?.daysUntil === 0;
  const count = isToday
    ? createFixedText("Today")
    : createNumberText(dayCount, DEFAULT_NUMBER_FORMAT);
  const unit = createLabel(context, dayCount === 1 ? "day" : "days", 8 + fontSize * 0.15, {
    fontWeight: "medium",
    paint: context.theme.accentText,
  });
  return createColumn(
    [
      createRow([createValue(context, count, fontSize), date && !isToday && unit], {
        gap: fontSize * 0.13,
        alignment: "baseline",
      }),
      createCaption(context, { alignment, paint: context.theme.primary }),
    ],
    { alignment },
  );
}

function createDateLabel(context: LayoutContext, date: SlotDate, alignment: Alignment): LayoutNode {
  const { text, compactText } = date;
  return createLabel(context, text, 12, { compactText, alignment, minScale: 0.95 });
}

function createDateTile(context: LayoutContext, { time, text }: SlotDate): LayoutNode {
  const createLine = (pattern: string, fontSize: number, paint: Paint): LayoutNode =>
    createFigure(context, createFixedText(formatDate(time, pattern)), fontSize, {
      paint,
      alignment: "center",
    });
  const { accentText, primary, secondary } = context.theme;
  return createColumn(
    [
      createLine("dddd", 12, accentText),
      createLine("mmm d", 24, primary),
      createLine("yyyy", 12, secondary),
    ],
    {
      ...getPanelFields(context, 14),
      width: 104,
      height: 96,
      padding: 9,
      gap: 2,
      distribution: "center",
      accessibilityLabel: text,
    },
  );
}

/** Draws `filledDayCount` of `totalDayCount` days, with several days to a dot in a long span. */
function createDayGrid(
  context: LayoutContext,
  filledDayCount: number,
  totalDayCount: number | null,
): LayoutNode {
  const { theme } = context;
  const dayCount = totalDayCount ?? filledDayCount;
  const weeksPerDot = dayCount > MAX_DOT_COUNT ? Math.ceil(dayCount / 7 / MAX_DOT_COUNT) : 0;
  const daysPerDot = weeksPerDot * 7 || 1;
  const spanDotCount = Math.ceil(dayCount / daysPerDot);
  const filledCount = spanDotCount - Math.ceil((dayCount - filledDayCount) / daysPerDot);
  const dotCount = totalDayCount ? spanDotCount : Math.max(MIN_COUNTDOWN_DOT_COUNT, spanDotCount);
  const paddingPaint = totalDayCount ? undefined : theme.track;
  const paints = range(dotCount).map((index) => (index < filledCount ? theme.accent : theme.track));
  const unit = ["day", "week"][weeksPerDot] ?? `${weeksPerDot} weeks`;
  return createColumn(
    [
      {
        type: "chart",
        flex: 1,
        draw: (frame) => drawCellGrid(theme, frame, paints, "dot", paddingPaint),
      },
      createLabel(context, `One mark per ${unit}`, 11, { alignment: theme.style.alignment }),
    ],
    { flex: 1, gap: 8, accessibilityLabel: "" },
  );
}

export function buildCountdown(context: LayoutContext): LayoutNode {
  const { size, theme } = context;
  const date = readDate(context, "date");
  const summary = createSummary(
    context,
    date,
    context.height * selectBySize(context, 0.52, 0.66, 0.26),
  );
  const distribution = getAnchorDistribution(context);
  if (size === "small" || !date) {
    const dateLabel = date && createDateLabel(context, date, theme.style.alignment);
    return createColumn([summary, dateLabel], { gap: 1, distribution });
  }
  const header = createRow([{ ...summary, flex: 1 }, createDateTile(context, date)], {
    gap: COLUMN_GAP_PT,
    alignment: distribution === "end" ? "end" : "center",
  });
  const hasGrid = size === "large" && date.daysUntil > 0;
  return createColumn([header, hasGrid && createDayGrid(context, date.daysUntil, null)], {
    gap: 18,
    distribution,
  });
}

export function buildCountdownProgress(context: LayoutContext): LayoutNode {
  const { size, theme } = context;
  const [date, startDate] = [readDate(context, "date"), readDate(context, "startDate")];
  const totalDayCount = date && startDate ? Math.max(0, date.daysUntil - startDate.daysUntil) : 0;
  const elapsedDayCount = clamp(-(startDate?.daysUntil ?? 0), 0, totalDayCount);
  const ratio = totalDayCount > 0 ? elapsedDayCount / totalDayCount : null;
  // Rounding down keeps 100% for the day itself.
  const percent = createFixedText(
    formatPercent(Math.floor((100 * elapsedDayCount) / totalDayCount) / 100),
  );
  const bar = createBar(context, ratio, selectBySize(context, 9, 11, 12));
  const summary = createSummary(
    context,
    date,
    context.height * selectBySize(context, 0.42, 0.55, 0.21),
  );
  if (size === "large") {
    const missingDate = createFixedText(MISSING_VALUE_TEXT);
    const statistics = createStatistics(context, [
      ["Start", startDate ?? missingDate],
      ["Elapsed", percent],
      ["End", date ?? missingDate],
    ]);
    const progress =
      totalDayCount >= MIN_SPAN_DOT_COUNT
        ? [summary, createDayGrid(context, elapsedDayCount, totalDayCount)]
        : [
            createColumn([createSummary(context, date, 104)], { flex: 1, distribution: "center" }),
            bar,
          ];
    return createColumn([...progress, statistics], { gap: 14 });
  }
  const percentLabel = createFigure(context, percent, 12, { paint: theme.accentText });
  const footer = createRow(
    [
      ...(size === "medium" && startDate
        ? [createDateLabel(context, startDate, "start"), SPACER]
        : []),
      percentLabel,
      SPACER,
      date && createDateLabel(context, date, "end"),
    ],
    { gap: 3 },
  );
  const header =
    size === "medium"
      ? createRow(summary.children, {
          gap: COLUMN_GAP_PT,
          alignment: "baseline",
          distribution: "space-between",
        })
      : summary;
  return createColumn([header, bar, footer], {
    gap: 6,
    distribution: getAnchorDistribution(context),
  });
}
