/** The row of labeled figures at the bottom of large widgets. */
import type { LayoutNode } from "../render/nodes";
import { computeStatistics } from "../slots/arithmetic";
import {
  createColumn,
  createFigure,
  createLabel,
  createRow,
  createRule,
  equalizeFontSizes,
  getPanelFields,
} from "./elements";
import {
  createNumberText,
  type LayoutContext,
  type NumberText,
  type Series,
} from "./layoutContext";

const CELL_GAP_PT = 6;
const PANEL_PADDING_PT = { top: 7, bottom: 7, left: 9, right: 9 };

export function createStatistics(
  context: LayoutContext,
  statistics: [label: string, figure: NumberText][],
): LayoutNode {
  const { separator, alignment } = context.theme.style;
  const hasPanels = separator === "panel";
  const cellWidth = (context.width + CELL_GAP_PT) / statistics.length - CELL_GAP_PT;
  const figures = equalizeFontSizes(
    statistics.map(([, figure]) => createFigure(context, figure, 17, { alignment })),
    cellWidth - (hasPanels ? PANEL_PADDING_PT.left + PANEL_PADDING_PT.right : CELL_GAP_PT),
  );
  const cells = statistics.map(([label], index) =>
    createColumn(
      [createLabel(context, label, 11.5, { alignment, minScale: 0.8 }), figures[index]],
      {
        flex: 1,
        gap: 1,
        ...(hasPanels && { ...getPanelFields(context, 12), padding: PANEL_PADDING_PT }),
      },
    ),
  );
  const row = createRow(cells, { gap: CELL_GAP_PT, alignment: "stretch" });
  return hasPanels ? row : createColumn([createRule(context), row], { gap: 10 });
}

/** The labels give the row count when the series is only a window of its column. */
export function createSeriesStatistics(
  context: LayoutContext,
  { values, totalRowCount, numberFormat }: Series,
): LayoutNode | null {
  if (values.length < 2) return null;
  const suffix = totalRowCount > values.length ? ` of ${values.length}` : "";
  const { sum, min, max } = computeStatistics(values);
  return createStatistics(context, [
    [`Lowest${suffix}`, createNumberText(min, numberFormat)],
    [`Average${suffix}`, createNumberText(sum / values.length, numberFormat)],
    [`Highest${suffix}`, createNumberText(max, numberFormat)],
  ]);
}
