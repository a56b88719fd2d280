/** The layout that compares a number with its previous value. */
import type { Paint } from "../render/displayList";
import type { LayoutNode } from "../render/nodes";
import { tracePolyline } from "../render/paths";
import { subtractNumbers } from "../slots/arithmetic";
import { formatPercent, isPercentFormat } from "../slots/formatNumber";
import { parseNumberWith } from "../slots/parseNumber";
import { haveSameUnit } from "../slots/readNumbers";
import { drawColumns, getZeroBasedDomain } from "./chartMarks";
import {
  COLUMN_GAP_PT,
  createCaption,
  createColumn,
  createFigure,
  createLabel,
  createRow,
  createValue,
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

const PERCENTAGE_POINT_FORMAT = { pattern: null, suffix: " pts" };

type Change = { sign: number; difference: NumberText; percent: NumberText; summary: NumberText };

/** A number with a scale or a format of its own has no known unit, so it compares with any other. */
function areComparable(numbers: NumberValue[]): boolean {
  const [first, second] = numbers.map(({ text, numberFormat }) =>
    numberFormat.unit === undefined ? null : parseNumberWith(text, "."),
  );
  return !first || !second || haveSameUnit(first, second);
}

/** A change between percentages is summarized in points, and one from zero as a difference. */
function getChange(current: NumberValue, previous: NumberValue): Change | null {
  if (current.value === null || previous.value === null) return null;
  if (!areComparable([current, previous])) return null;
  const delta = subtractNumbers(current.value, previous.value);
  const [sign, magnitude] = [Math.sign(delta), Math.abs(delta)];
  const addSign = ({ text, compactText }: NumberText): NumberText => {
    const prefix = /[1-9]/.test(text) ? (sign > 0 ? "+" : "-") : "";
    return { text: prefix + text, compactText: prefix + compactText };
  };
  const isPercent = isPercentFormat(current.numberFormat);
  const difference = addSign(
    isPercent
      ? createNumberText(magnitude * 100, PERCENTAGE_POINT_FORMAT)
      : createDifferenceText(magnitude, current.numberFormat),
  );
  const ratio = magnitude / Math.abs(previous.value);
  // Only a fall to zero reads -100%.
  const shownRatio = ratio < 1 ? Math.min(ratio, 0.999) : ratio;
  const percent = addSign(
    createFixedText(formatPercent(shownRatio, ratio < 0.01 ? 2 : ratio < 1 ? 1 : 0)),
  );
  const hasUsefulPercent = !isPercent && ratio < 100 && (ratio >= 0.0001 || sign === 0);
  return { sign, difference, percent, summary: hasUsefulPercent ? percent : difference };
}

function createArrow(sign: number, width: number, paint: Paint): LayoutNode {
  const commands = tracePolyline([
    [5, 5 - 4 * sign],
    [10, 5 + 4 * sign],
    [0, 5 + 4 * sign],
  ]);
  return { type: "icon", commands, viewBoxSize: 10, width, paint };
}

function createChangeRow(context: LayoutContext, { sign, summary }: Change): LayoutNode {
  const { accent, accentText } = context.theme;
  const fontSize = selectBySize(context, 14, 15, 16);
  return createRow(
    [
      sign !== 0 && createArrow(sign, fontSize * 0.64, accent),
      createFigure(context, summary, fontSize, { paint: accentText }),
    ],
    { gap: 4 },
  );
}

function createComparison(context: LayoutContext, numbers: NumberValue[]): LayoutNode {
  const values = numbers.map(({ value }) => value ?? 0);
  const cellFields = { flex: 1, alignment: "center" } as const;
  const fontSize = context.size === "large" ? 13 : 11;
  return createColumn(
    [
      context.size === "medium" &&
        createRow(
          numbers.map((number) => createFigure(context, number, fontSize, cellFields)),
          { gap: 4 },
        ),
      {
        type: "chart",
        flex: 1,
        draw: (frame) => drawColumns(context.theme, frame, values, getZeroBasedDomain(values)),
      },
      createRow(
        ["Previous", "Now"].map((text) => createLabel(context, text, fontSize, cellFields)),
      ),
    ],
    { flex: 2, gap: 3, accessibilityLabel: `previously ${numbers[0].text}` },
  );
}

export function buildNumberChange(context: LayoutContext): LayoutNode {
  const current = readNumber(context, "value");
  const previous = readNumber(context, "previousValue");
  const change = getChange(current, previous);
  const { alignment } = context.theme.style;
  const details = [
    change && createChangeRow(context, change),
    createCaption(context, { alignment }),
  ];
  const summary = createColumn(
    [
      createValue(context, current, context.height * selectBySize(context, 0.46, 0.5, 0.19), {
        alignment,
      }),
      ...(context.size === "large" ? [createRow(details, { gap: 8 })] : details),
    ],
    { alignment, gap: 1 },
  );
  const distribution = getAnchorDistribution(context);
  if (context.size === "small" || !change) return { ...summary, distribution };

  const comparison = createComparison(context, [previous, current]);
  if (context.size === "medium") {
    return createRow([{ ...summary, distribution, flex: 3 }, comparison], { gap: COLUMN_GAP_PT });
  }
  const statistics = createStatistics(context, [
    ["Previous", previous],
    ["Difference", change.difference],
    ["Change", change.percent],
  ]);
  return createColumn([summary, comparison, statistics], { gap: 12 });
}
