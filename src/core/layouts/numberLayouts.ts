/** Layouts of plain numbers with captions, and the message layout. */
import chunk from "lodash/chunk";
import clamp from "lodash/clamp";
import range from "lodash/range";

import type { Alignment, LayoutNode } from "../render/nodes";
import { formatUpdateTime } from "../slots/dates";
import {
  createCaption,
  createColumn,
  createEmptyState,
  createLabel,
  createRow,
  createRule,
  createValue,
  equalizeFontSizes,
  getPanelFields,
  joinNodes,
} from "./elements";
import {
  hasVisibleTitle,
  type LayoutContext,
  readNumber,
  readText,
  selectBySize,
} from "./layoutContext";
import { getIndexedKey } from "./layouts";

/** Content sits at the bottom, opposite a title, except in a centered style or a large widget. */
export function getAnchorDistribution({ design, theme, size }: LayoutContext): Alignment {
  const hasHeader = hasVisibleTitle(design);
  return hasHeader && theme.style.alignment === "start" && size !== "large" ? "end" : "center";
}

export function buildKeyNumber(context: LayoutContext): LayoutNode {
  const { size, updatedAt } = context;
  const alignment = size === "large" ? "center" : context.theme.style.alignment;
  const fontSize = context.height * selectBySize(context, 0.54, 0.64, 0.48);
  const figure = createColumn(
    [
      createValue(context, readNumber(context, "value"), fontSize, { alignment }),
      createCaption(context, {
        alignment,
        fontSize: selectBySize(context, 13, 15, 22),
        maxLineCount: selectBySize(context, 2, 1, 4),
      }),
    ],
    { flex: 1, distribution: getAnchorDistribution(context) },
  );
  if (size !== "large" || updatedAt === null) return figure;
  const footer = `Updated ${formatUpdateTime(updatedAt)}`;
  return createColumn(
    [figure, createRule(context), createLabel(context, footer, 12, { alignment })],
    { gap: 10 },
  );
}

/** Divides the area into equal cells, one for each number that the user filled or bound. */
function buildNumberCells(context: LayoutContext, maxCount: number): LayoutNode {
  const { separator, alignment } = context.theme.style;
  const metrics = range(maxCount)
    .map((index) => ({
      key: getIndexedKey("value", index),
      number: readNumber(context, getIndexedKey("value", index)),
      caption: readText(context, getIndexedKey("caption", index)),
    }))
    .filter(({ key, number, caption }, index) => {
      const slot = context.design.slots.find((candidate) => candidate.key === key);
      return index < 2 || number.value !== null || caption || slot?.typedValue || slot?.selector;
    });
  const columnCount = metrics.length === 4 ? 2 : selectBySize(context, 1, metrics.length, 1);
  const rowCount = metrics.length / columnCount;
  const isSpacious = context.height / rowCount > 80;
  const hasPanels = separator === "panel" && isSpacious;
  const hasRowRules = !hasPanels && (isSpacious || (separator === "rule" && metrics.length === 2));
  const padding = hasPanels ? 12 : 0;
  const hasColumnRules = !hasPanels && context.size !== "small";
  const columnGap = hasColumnRules ? 14 : 8;
  const gutter = hasColumnRules ? 2 * columnGap + 1 : columnGap;
  const cellHeight = context.height / rowCount;
  const values = equalizeFontSizes(
    metrics.map(({ number }) => createValue(context, number, cellHeight * 0.47, { alignment })),
    (context.width + gutter) / columnCount - gutter - 2 * padding,
  );
  const captionFields = { alignment, minScale: 0.9, maxLineCount: isSpacious ? 2 : 1 };
  const cells = metrics.map(({ caption }, index) =>
    createColumn(
      [
        values[index],
        createLabel(context, caption, clamp(cellHeight * 0.13, 11, 16), captionFields),
      ],
      {
        flex: 1,
        padding,
        distribution: rowCount === 1 ? getAnchorDistribution(context) : "center",
        ...(hasPanels && getPanelFields(context, 14)),
      },
    ),
  );
  const rows = chunk(cells, columnCount).map((rowCells) =>
    createRow(joinNodes(rowCells, hasColumnRules && createRule(context, "width")), {
      flex: 1,
      gap: columnGap,
      alignment: "stretch",
    }),
  );
  return createColumn(joinNodes(rows, hasRowRules && createRule(context)), {
    gap: isSpacious ? 8 : 4,
  });
}

export function buildTwoNumbers(context: LayoutContext): LayoutNode {
  return buildNumberCells(context, 2);
}

export function buildNumberGrid(context: LayoutContext): LayoutNode {
  return buildNumberCells(context, 4);
}

export function buildMessage(context: LayoutContext): LayoutNode {
  const { style, primary } = context.theme;
  const text = readText(context, "text");
  if (!text && !readText(context, "caption")) return createEmptyState(context, "No message yet");
  const fontSize = context.height * selectBySize(context, 0.3, 0.36, 0.2) * style.valueScale;
  const message = createLabel(context, text, fontSize, {
    fontWeight: style.valueWeight,
    paint: primary,
    alignment: style.alignment,
    letterSpacing: -0.01,
    maxLineCount: 18,
    minScale: selectBySize(context, 12, 13, 15) / fontSize,
    isTrimmed: true,
  });
  return createColumn([message, createCaption(context, { alignment: style.alignment })], {
    gap: selectBySize(context, 4, 5, 12),
    distribution: getAnchorDistribution(context),
  });
}
