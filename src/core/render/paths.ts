/** Builds path commands and path primitives. */
import { type Frame, type Paint, PATH_OPCODE, type PathPrimitive } from "./displayList";

const { move, line, cubic, close } = PATH_OPCODE;

export const FULL_TURN = 2 * Math.PI;
const QUARTER_TURN = FULL_TURN / 4;
/** A panel above this opacity would hide its text on a tinted Home Screen. */
const MAX_TINTED_PANEL_OPACITY = 0.22;

export type Point = [x: number, y: number];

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

/** Angles are in radians, clockwise from 12 o'clock. `startOpcode` reaches the first point. */
export function traceArc(
  [centerX, centerY]: Point,
  radius: number,
  startAngle: number,
  sweepAngle: number,
  startOpcode: number = move,
): number[] {
  const segmentCount = Math.max(1, Math.ceil(sweepAngle / QUARTER_TURN));
  const segmentAngle = sweepAngle / segmentCount;
  const handleLength = (4 / 3) * Math.tan(segmentAngle / 4);
  const getPoint = (angle: number, tangentOffset: number): Point => [
    centerX + radius * (Math.sin(angle) + tangentOffset * Math.cos(angle)),
    centerY - radius * (Math.cos(angle) - tangentOffset * Math.sin(angle)),
  ];
  const commands = [startOpcode, ...getPoint(startAngle, 0)];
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
  return [...traceArc(center, radius, 0, FULL_TURN), close];
}

/** `cornerRadius` is limited to half of the shorter side. */
export function traceRectangle({ x, y, width, height }: Frame, cornerRadius = 0): number[] {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const [left, top] = [x + radius, y + radius];
  const [right, bottom] = [x + width - radius, y + height - radius];
  if (radius <= 0) return [move, x, y, line, right, y, line, right, bottom, line, x, bottom, close];
  return [
    ...traceArc([right, top], radius, 0, QUARTER_TURN),
    ...traceArc([right, bottom], radius, QUARTER_TURN, QUARTER_TURN, line),
    ...traceArc([left, bottom], radius, 2 * QUARTER_TURN, QUARTER_TURN, line),
    ...traceArc([left, top], radius, 3 * QUARTER_TURN, QUARTER_TURN, line),
    close,
  ];
}

/** Applies `mapX` and `mapY` to the coordinates of `commands`. */
export function mapCoordinates(
  commands: readonly number[],
  mapX: (x: number) => number,
  mapY: (y: number) => number,
): number[] {
  const mapped: number[] = [];
  forEachSegment(commands, (opcode, coordinates) => {
    mapped.push(opcode, ...coordinates.map((value, index) => (index % 2 ? mapY : mapX)(value)));
  });
  return mapped;
}

const COORDINATE_COUNTS = [2, 2, 6, 0];

export function forEachSegment(
  commands: readonly number[],
  visitSegment: (opcode: number, coordinates: number[]) => void,
): void {
  for (let index = 0; index < commands.length; ) {
    const endIndex = index + 1 + COORDINATE_COUNTS[commands[index]];
    visitSegment(commands[index], commands.slice(index + 1, endIndex));
    index = endIndex;
  }
}

export function fillPath(commands: number[], fill: Paint): PathPrimitive {
  return { type: "path", commands: commands.map(roundLength), fill };
}

export function strokePath(
  commands: number[],
  paint: Paint,
  width: number,
  cap: "butt" | "round" = "butt",
): PathPrimitive {
  return { type: "path", commands: commands.map(roundLength), stroke: { ...paint, width, cap } };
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
  return { type: "path", commands: commands.map(roundLength), gradient: { x1, y1, x2, y2, stops } };
}
