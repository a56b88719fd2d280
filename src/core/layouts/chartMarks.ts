/** Draws the lines, columns and cell grids of charts in the design's style. */
import range from "lodash/range";

import { blendColors } from "../appearance/colorMath";
import type { Theme } from "../appearance/theme";
import {
  type Frame,
  type Paint,
  PATH_OPCODE,
  type PathPrimitive,
  type Primitive,
} from "../render/displayList";
import {
  centerFrame,
  fillFade,
  fillPath,
  type MarkPaint,
  type Point,
  strokePath,
  traceCircle,
  traceRectangle,
} from "../render/paths";

const { move, line, cubic, close } = PATH_OPCODE;

const COLUMN_SEGMENT_PITCH_PT = 6;
const MAX_SEGMENTED_COLUMN_COUNT = 16;
const MIN_COLUMN_HEIGHT_PT = 1.5;
/** Fewer cells leave part of the grid empty instead of growing. */
const MIN_GRID_CELL_COUNT = 5;

export type Domain = [min: number, max: number];

export function getDomain(values: number[]): Domain {
  return [Math.min(...values), Math.max(...values)];
}

/** Columns start at zero; a series of zeros lies on the bottom edge. */
export function getZeroBasedDomain(values: number[]): Domain {
  return values.some(Boolean) ? getDomain([0, ...values]) : [0, 1];
}

/** Maps `value` to 0..1. Halving keeps the differences of extreme values finite. */
export function normalizeValue(value: number, [min, max]: Domain): number {
  const halfRange = max / 2 - min / 2;
  return halfRange > 0 ? (value / 2 - min / 2) / halfRange : 0.5;
}

function getY(frame: Frame, value: number, domain: Domain): number {
  return frame.y + frame.height * (1 - normalizeValue(value, domain));
}

/** Returns the rise per point at `index`, limited so that a curve never overshoots a value. */
function getTangent(points: Point[], index: number): number {
  const y = points[index][1];
  const before = index > 0 ? y - points[index - 1][1] : points[1][1] - y;
  const after = index < points.length - 1 ? points[index + 1][1] - y : before;
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

/** Joins equally spaced `points` with a curve, straight lines or steps. */
function traceCurve({ style: { markShape } }: Theme, points: Point[]): number[] {
  return points.flatMap(([x, y], index) => {
    if (index === 0) return [move, x, y];
    if (markShape === "square") return [line, x, y];
    const [previousX, previousY] = points[index - 1];
    const middleX = (previousX + x) / 2;
    if (markShape === "segmented") return [line, middleX, previousY, line, middleX, y, line, x, y];
    const handleWidth = (x - previousX) / 3;
    const firstHandle = [previousX + handleWidth, previousY + getTangent(points, index - 1) / 3];
    return [cubic, ...firstHandle, x - handleWidth, y - getTangent(points, index) / 3, x, y];
  });
}

/**
 * Returns an opaque blend, so that a scene's detail does not show through a mark. Over a photo the
 * paint is translucent instead, because part of the photo could have the color of any blend.
 */
export function getMutedPaint(
  { backdrop, colors, tintColor }: Theme,
  intensity: number,
): MarkPaint {
  if (backdrop.image?.file.kind === "photo") return { color: tintColor, opacity: intensity };
  const color = blendColors(colors.bg, tintColor, intensity);
  return { color, opacity: 1, tintedOpacity: intensity };
}

export function drawGridLine({ rule }: Theme, frame: Frame, y: number): PathPrimitive {
  return fillPath(traceRectangle({ ...frame, y: y - 0.3, height: 0.6 }), rule);
}

/** Draws at least one value; the last has a dot. */
export function drawLine(
  theme: Theme,
  frame: Frame,
  values: number[],
  domain: Domain,
): Primitive[] {
  const strokeWidth =
    1 + Math.min(1.4 * theme.style.thicknessScale, frame.width / values.length / 4);
  const dotRadius = strokeWidth + 1.4;
  const left = frame.x + strokeWidth / 2;
  const right = frame.x + frame.width - dotRadius;
  const bottom = frame.y + frame.height;
  const points = values.map(
    (value, index): Point => [
      left + (right - left) * normalizeValue(index, [0, values.length - 1]),
      getY(frame, value, domain),
    ],
  );
  const dot = fillPath(traceCircle(points[points.length - 1], dotRadius), theme.accent);
  if (points.length === 1) return [drawGridLine(theme, frame, points[0][1]), dot];
  const curve = traceCurve(theme, points);
  const area = [...curve, line, right, bottom, line, left, bottom, close];
  return [
    fillFade(area, { color: theme.tintColor, opacity: 0.28 }, [left, frame.y], [left, bottom]),
    strokePath(curve, theme.accent, strokeWidth, "round"),
    dot,
  ];
}

function traceSegments(column: Frame): number[] {
  const count = Math.max(1, Math.round(column.height / COLUMN_SEGMENT_PITCH_PT));
  const pitch = (column.height + MIN_COLUMN_HEIGHT_PT) / count;
  return range(count).flatMap((index) =>
    traceRectangle({
      ...column,
      y: column.y + index * pitch,
      height: pitch - MIN_COLUMN_HEIGHT_PT,
    }),
  );
}

/** Centers each column in an equal share of the width and emphasizes the last. */
export function drawColumns(
  theme: Theme,
  frame: Frame,
  values: number[],
  domain: Domain,
): Primitive[] {
  const { style, accent } = theme;
  const pitch = frame.width / values.length;
  const width = Math.min(pitch, frame.width / 2) * (0.3 + 0.37 * style.thicknessScale);
  const zeroY = getY(frame, 0, domain);
  const isSegmented =
    style.markShape === "segmented" && values.length <= MAX_SEGMENTED_COLUMN_COUNT;
  const cornerRadius = style.markShape === "round" ? Math.min(7, width / 3) : 0;
  const columns = values.map((value, index) => {
    if (value === 0) return [];
    const height = Math.max(MIN_COLUMN_HEIGHT_PT, Math.abs(getY(frame, value, domain) - zeroY));
    const x = frame.x + pitch * (index + 0.5) - width / 2;
    const column = { x, y: value > 0 ? zeroY - height : zeroY, width, height };
    return isSegmented ? traceSegments(column) : traceRectangle(column, cornerRadius);
  });
  const hasZeroLine = values.some((value) => value <= 0);
  return [
    ...(hasZeroLine ? [drawGridLine(theme, frame, zeroY)] : []),
    fillPath(columns.slice(0, -1).flat(), getMutedPaint(theme, 0.58)),
    fillPath(columns[columns.length - 1], accent),
  ].filter(({ commands }) => commands.length > 0);
}

/**
 * Fills `frame` row by row with one nearly square cell for each of `paints`.
 * Cells of `paddingPaint` complete the last row.
 */
export function drawCellGrid(
  { style }: Theme,
  frame: Frame,
  paints: Paint[],
  cellType: "tile" | "dot",
  paddingPaint?: Paint,
): Primitive[] {
  const cellCount = Math.max(MIN_GRID_CELL_COUNT, paints.length);
  const getRowCount = (count: number): number => Math.ceil(cellCount / count);
  const scores = range(1, cellCount + 1).map((count) => {
    const occupancy = cellCount / (count * getRowCount(count));
    return Math.min(frame.width / count, frame.height / getRowCount(count)) * occupancy ** 2;
  });
  const columnCount = 1 + scores.indexOf(Math.max(...scores));
  const rowCount = getRowCount(columnCount);
  const shortPitch = Math.min(frame.width / columnCount, frame.height / rowCount);
  const gap = Math.min(cellType === "dot" ? 10 : 5, shortPitch * (cellType === "dot" ? 0.3 : 0.16));
  const width = (frame.width + gap) / columnCount - gap;
  const height = (frame.height + gap) / rowCount - gap;
  const side = Math.min(width, height);
  const roundRadius = cellType === "dot" ? side : Math.min(8, side / 4);

  const cellPaints = paddingPaint
    ? range(columnCount * rowCount).map((index) => paints[index] ?? paddingPaint)
    : paints;
  const commandsByPaint = new Map<Paint, number[]>(cellPaints.map((paint) => [paint, []]));
  cellPaints.forEach((paint, index) => {
    const x = frame.x + (index % columnCount) * (width + gap);
    const y = frame.y + Math.floor(index / columnCount) * (height + gap);
    const tile = { x, y, width, height };
    const cell = cellType === "dot" ? centerFrame(tile, side, side) : tile;
    const commands = traceRectangle(cell, style.markShape === "round" ? roundRadius : 0);
    commandsByPaint.get(paint)?.push(...commands);
  });
  return Array.from(commandsByPaint, ([paint, commands]) => fillPath(commands, paint));
}
