/** Three concentric progress rings with a legend. */
import range from "lodash/range";

import { getSeriesPaint } from "../appearance/seriesColors";
import type { LayoutNode, StackNode } from "../render/nodes";
import { centerFrame } from "../render/paths";
import { drawRing } from "../render/progressMarks";
import {
  COLUMN_GAP_PT,
  createColumn,
  createFigure,
  createLabel,
  createRow,
  createSwatch,
} from "./elements";
import { type LayoutContext, readText, selectBySize } from "./layoutContext";
import { getIndexedKey } from "./layouts";
import { createRing, createTargetLabel, readProgress } from "./progressLayouts";
import { createRowList } from "./rowList";

const RING_INDEXES = range(3);
/** The radial distance between neighboring rings, as a fraction of the outer diameter. */
const RING_PITCH_FRACTION = 0.125;

function createRings(context: LayoutContext, diameter: number): LayoutNode {
  const { theme } = context;
  const pitch = diameter * RING_PITCH_FRACTION;
  const thickness = pitch * Math.min(0.9, 0.84 * theme.style.thicknessScale);
  return {
    type: "chart",
    width: diameter,
    height: diameter,
    draw: (frame) =>
      RING_INDEXES.flatMap((index) => {
        const { ratio } = readProgress(context, getIndexedKey("value", index));
        const paint = getSeriesPaint(theme, index);
        const trackPaint = { ...theme.track, color: paint.color };
        const side = diameter - 2 * index * pitch;
        const ring = createRing(context, ratio, thickness, { paint, trackPaint });
        return drawRing(ring, centerFrame(frame, side, side), thickness);
      }),
  };
}

function createLegendEntry(context: LayoutContext, index: number): StackNode {
  const { size, theme } = context;
  const progress = readProgress(context, getIndexedKey("value", index));
  const caption = readText(context, getIndexedKey("caption", index));
  const fontSize = selectBySize(context, 13, 15, 17);
  const percent = createFigure(context, progress.percent, fontSize, { alignment: "end" });
  const swatch = createSwatch(context, getSeriesPaint(theme, index), size === "small" ? 5 : 8);
  if (size === "small") {
    const label = createLabel(context, caption, 10, { minScale: 0.9 });
    return createColumn([label, createRow([swatch, percent], { gap: 3 })]);
  }
  const detailFields = { fontSize: fontSize - 4, fontWeight: theme.style.labelWeight };
  const amounts = createRow(
    [
      createFigure(context, progress, fontSize, { ...detailFields, paint: theme.secondary }),
      progress.target !== null && createTargetLabel(context, progress, detailFields),
    ],
    { gap: 4, alignment: "baseline" },
  );
  const label = createLabel(context, caption, fontSize - 2, { paint: theme.primary });
  return createRow([swatch, createColumn([label, amounts], { flex: 1 }), percent], { gap: 8 });
}

export function buildTripleRing(context: LayoutContext): LayoutNode {
  const { size, width, height } = context;
  const entries = RING_INDEXES.map((index) => createLegendEntry(context, index));
  if (size === "large") {
    const legendHeight = 132;
    return createColumn(
      [
        createRings(context, height - legendHeight - 8),
        createRowList(context, entries, legendHeight / 3),
      ],
      { alignment: "center", distribution: "space-between" },
    );
  }
  const diameter = size === "small" ? width * 0.56 : height;
  const legend = createColumn(entries, { flex: 1, distribution: "space-evenly" });
  return createRow([createRings(context, diameter), legend], {
    gap: size === "small" ? 8 : COLUMN_GAP_PT + 4,
  });
}
