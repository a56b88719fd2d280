/** Builds path commands and path primitives. */
import { type Frame, type Paint, PATH_OPCODE, type PathPrimitive } from "./displayList";

const { move, line, cubic, close } = PATH_OPCODE;

export const FULL_TURN_RADIANS = 2 * Math.PI;
const QUARTER_TURN_RADIANS = FULL_TURN_RADIANS / 4;
/** Distance from a corner to the control points of its quarter circle, as a fraction of the radius. */
const CORNER_HANDLE_INSET = 0.4477;
/** The number of coordinates that follow each opcode. */
export const COORDINATE_COUNTS = [2, 2, 6, 0];
/** A panel above this opacity would hide its text on a tinted Home Screen. */
const MAX_TINTED_PANEL_OPACITY = 0.22;

export type Point = [x: number, y: number];
export type MarkPaint = Paint & Pick<PathPrimitive, "tintedOpacity">;

/** A hundredth of a point is invisible, and shorter numbers keep a serialized list small. */
export function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}

export function getCenter({ x, y, width, height }: Frame): Point {
  return [x + width / 2, y + height / 2];
}

export function centerFrame(container: Frame, width: number, height: number): Frame {
  const [centerX, centerY] = getCenter(container);
  return { x: centerX - width / 2, y: centerY - height / 2, width, height };
}

export function tracePolyline(points: Point[]): number[] {
  return points.flatMap((point, index) => [index === 0 ? move : line, ...point]);
}

/** Angles are in radians, clockwise from 12 o'clock. */
export function traceArc(
  [centerX, centerY]: Point,
  radius: number,
  startAngle: number,
  sweepAngle: number,
): number[] {
  const segmentCount = Math.max(1, Math.ceil(sweepAngle / QUARTER_TURN_RADIANS));
  const segmentAngle = sweepAngle / segmentCount;
  const handleLength = (4 / 3) * Math.tan(segmentAngle / 4);
  const getPoint = (angle: number, tangentOffset: number): Point => [
    centerX + radius * (Math.sin(angle) + tangentOffset * Math.cos(angle)),
    centerY - radius * (Math.cos(angle) - tangentOffset * Math.sin(angle)),
  ];
  const commands = [move, ...getPoint(startAngle, 0)];
  for (let index = 0; index < segmentCount; index += 1) {
    const from = startAngle + index * segmentAngle;
    const to = from + segmentAngle;
    commands.push(
      cubic,
      ...getPoint(from, handleLength),
      ...getPoint(to, -handleLength),
      ...getPoint(to, 0),
    );
  }
  return commands;
}

export function traceCircle(center: Point, radius: number): number[] {
  return [...traceArc(center, radius, 0, FULL_TURN_RADIANS), close];
}

/** `cornerRadius` is limited to half of the shorter side. */
export function traceRectangle({ x, y, width, height }: Frame, cornerRadius = 0): number[] {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const right = x + width;
  const bottom = y + height;
  if (radius <= 0) return [move, x, y, line, right, y, line, right, bottom, line, x, bottom, close];
  const inset = radius * CORNER_HANDLE_INSET;
  // prettier-ignore
  return [
    move, right - radius, y,
    cubic, right - inset, y, right, y + inset, right, y + radius,
    line, right, bottom - radius,
    cubic, right, bottom - inset, right - inset, bottom, right - radius, bottom,
    line, x + radius, bottom,
    cubic, x + inset, bottom, x, bottom - inset, x, bottom - radius,
    line, x, y + radius,
    cubic, x, y + inset, x + inset, y, x + radius, y,
    close,
  ];
}

/** Applies `mapX` and `mapY` to the coordinates of `commands`. */
export function mapCoordinates(
  commands: readonly number[],
  mapX: (x: number) => number,
  mapY: (y: number) => number,
): number[] {
  const mapped = [...commands];
  for (let index = 0; index < mapped.length; index += 1 + COORDINATE_COUNTS[mapped[index]]) {
    for (let offset = 1; offset < COORDINATE_COUNTS[mapped[index]]; offset += 2) {
      mapped[index + offset] = mapX(mapped[index + offset]);
      mapped[index + offset + 1] = mapY(mapped[index + offset + 1]);
    }
  }
  return mapped;
}

/** Rounds `commands` in place. */
function roundCommands(commands: number[]): number[] {
  for (let index = 0; index < commands.length; index += 1) {
    commands[index] = roundLength(commands[index]);
  }
  return commands;
}

function createPath(commands: number[], { tintedOpacity }: MarkPaint): PathPrimitive {
  const path: PathPrimitive = { type: "path", commands: roundCommands(commands) };
  if (tintedOpacity !== undefined) path.tintedOpacity = tintedOpacity;
  return path;
}

export function fillPath(commands: number[], paint: MarkPaint): PathPrimitive {
  const path = createPath(commands, paint);
  path.fill = { color: paint.color, opacity: paint.opacity };
  return path;
}

export function strokePath(
  commands: number[],
  paint: MarkPaint,
  width: number,
  cap: "butt" | "round" = "butt",
): PathPrimitive {
  const path = createPath(commands, paint);
  path.stroke = { color: paint.color, opacity: paint.opacity, width, cap };
  return path;
}

/** Fills a rectangle that lies behind text. */
export function fillPanel(frame: Frame, paint: Paint, cornerRadius?: number): PathPrimitive {
  const panel = fillPath(traceRectangle(frame, cornerRadius), paint);
  if (paint.opacity > MAX_TINTED_PANEL_OPACITY) panel.tintedOpacity = MAX_TINTED_PANEL_OPACITY;
  return panel;
}

/** Fills a path with a gradient from `paint` at `start` to the same color, transparent, at `end`. */
export function fillFade(
  commands: number[],
  paint: Paint,
  [x1, y1]: Point,
  [x2, y2]: Point,
): PathPrimitive {
  const stops = [
    { ...paint, offset: 0 },
    { color: paint.color, opacity: 0, offset: 1 },
  ];
  return { type: "path", commands: roundCommands(commands), gradient: { x1, y1, x2, y2, stops } };
}
