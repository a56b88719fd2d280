/** Layouts that show one value against its target: ring, gauge and bar. */
import type { LayoutNode, RingNode, TextNode } from "../render/nodes";
import { FULL_TURN_RADIANS } from "../render/paths";
import { subtractNumbers } from "../slots/arithmetic";
import { MISSING_TARGET_TEXT } from "../slots/formatNumber";
import {
  COLUMN_GAP_PT,
  createBar,
  createCaption,
  createColumn,
  createFigure,
  createRow,
  createValue,
  SPACER,
} from "./elements";
import {
  createDifferenceText,
  createFixedText,
  createNumberText,
  type LayoutContext,
  type NumberText,
  type NumberValue,
  readNumber,
  selectBySize,
} from "./layoutContext";
import { getAnchorDistribution } from "./numberLayouts";
import { createStatistics } from "./statistics";

const GAUGE_SWEEP_RADIANS = FULL_TURN_RADIANS * 0.68;
/** The longest text such as `17 of 24` that is legible inside a small ring. */
const MAX_FRACTION_LENGTH = 9;

type Progress = NumberValue & {
  ratio: number | null;
  target: number | null;
  targetText: NumberText;
  percent: NumberText;
};

export function readProgress(context: LayoutContext, key = "value"): Progress {
  const number = readNumber(context, key);
  const slot = context.resolvedSlots[key];
  const progress = slot?.kind === "progress" ? slot : null;
  const target = progress?.target || null;
  const targetText = createNumberText(target, number.numberFormat);
  const text = progress?.percentText ?? MISSING_TARGET_TEXT;
  const compactText =
    target && number.value
      ? createNumberText(number.value / target, { pattern: "#,##0%" }).compactText
      : text;
  return {
    ...number,
    ratio: progress?.ratio ?? null,
    target,
    targetText: progress && target ? { ...targetText, text: progress.targetText } : targetText,
    percent: { text, compactText },
  };
}

/** `thickness` is for the default style; each style scales it. */
export function createRing(
  context: LayoutContext,
  ratio: number | null,
  thickness: number,
  fields?: Partial<RingNode>,
): RingNode {
  return { ...createBar(context, ratio, thickness), type: "ring", ...fields };
}

export function createTargetLabel(
  context: LayoutContext,
  { target, targetText }: Progress,
  fields?: Partial<TextNode>,
): TextNode {
  return createCaption(context, {
    text: target === null ? "No target" : `of ${targetText.text}`,
    compactText: target === null ? undefined : `of ${targetText.compactText}`,
    ...fields,
  });
}

function createProgressStatistics(context: LayoutContext, progress: Progress): LayoutNode {
  const { value, target, numberFormat } = progress;
  const remainder =
    value === null || target === null ? null : Math.abs(subtractNumbers(target, value));
  return createStatistics(context, [
    ["Current", progress],
    [
      progress.ratio === 1 && remainder ? "Over by" : "To go",
      createDifferenceText(remainder, numberFormat),
    ],
    ["Target", progress.targetText],
  ]);
}

/** A ring holds its percentage; a gauge holds its value, except beside a column that shows it. */
function buildDial(context: LayoutContext, sweepAngle: number): LayoutNode {
  const { size, height, theme } = context;
  const progress = readProgress(context);
  const isValueInside = sweepAngle < FULL_TURN_RADIANS && size !== "medium";
  const fraction = `${progress.text} of ${progress.targetText.text}`;
  const hasFraction =
    size === "small" && progress.target !== null && fraction.length <= MAX_FRACTION_LENGTH;
  const [mainText, detailText] = isValueInside
    ? [progress, progress.percent]
    : [progress.percent, hasFraction ? createFixedText(fraction) : progress];
  const centered = { alignment: "center" } as const;
  const child = createColumn([
    createValue(context, mainText, height * selectBySize(context, 0.2, 0.24, 0.18), {
      ...centered,
      isTrimmed: size !== "medium",
    }),
    size !== "medium" &&
      progress.value !== null &&
      createFigure(context, detailText, size === "large" ? 16 : 10, {
        ...centered,
        paint: theme.secondary,
      }),
  ]);
  const thickness = height * selectBySize(context, 0.085, 0.105, 0.072);
  const ring = createRing(context, progress.ratio, thickness, { sweepAngle, child });
  if (size === "medium") {
    const details = createColumn(
      [
        createValue(context, progress, height * 0.42),
        createTargetLabel(context, progress, { paint: theme.primary }),
        createCaption(context),
      ],
      { flex: 1, gap: 1 },
    );
    return createRow([ring, details], { gap: COLUMN_GAP_PT + 4 });
  }
  return createColumn(
    [
      { ...ring, flex: 1 },
      createCaption(context, centered),
      size === "large" && createProgressStatistics(context, progress),
    ],
    { gap: size === "large" ? 12 : 4 },
  );
}

export function buildProgressRing(context: LayoutContext): LayoutNode {
  return buildDial(context, FULL_TURN_RADIANS);
}

export function buildGauge(context: LayoutContext): LayoutNode {
  return buildDial(context, GAUGE_SWEEP_RADIANS);
}

export function buildProgressBar(context: LayoutContext): LayoutNode {
  const { size, theme } = context;
  const { alignment } = theme.style;
  const progress = readProgress(context);
  const bar = createBar(context, progress.ratio, selectBySize(context, 9, 12, 28));
  if (size === "large") {
    const summary = createColumn(
      [
        createValue(context, progress.percent, 96, { alignment }),
        createCaption(context, { alignment, fontSize: 18, maxLineCount: 2 }),
      ],
      { flex: 1, distribution: "center" },
    );
    return createColumn([summary, bar, createProgressStatistics(context, progress)], { gap: 20 });
  }

  const percent = createFigure(context, progress.percent, size === "small" ? 12 : 15, {
    paint: theme.accentText,
  });
  const [summary, footerItems] =
    size === "small"
      ? [
          createColumn([
            createValue(context, progress, 34, { alignment }),
            createCaption(context, { alignment }),
          ]),
          [percent, SPACER, createTargetLabel(context, progress, { fontSize: 12 })],
        ]
      : [
          createRow(
            [
              createValue(context, progress, context.height * 0.44),
              createTargetLabel(context, progress),
            ],
            {
              gap: 8,
              alignment: "baseline",
            },
          ),
          [createCaption(context), SPACER, percent],
        ];
  return createColumn([summary, bar, createRow(footerItems, { gap: 3 })], {
    gap: 6,
    distribution: getAnchorDistribution(context),
  });
}
