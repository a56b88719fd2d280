/** Draws progress bars and rings in each mark shape. */
import clamp from "lodash/clamp";

import type { Frame, Paint, Primitive } from "./displayList";
import type { BarNode, RingNode } from "./nodes";
import { fillPath, FULL_TURN, getCenter, strokePath, traceArc, traceRectangle } from "./paths";

const SEGMENT_PITCH = 7;
const SEGMENT_GAP = 2;

/** Returns the path of the part of a mark between two fractions of its length. */
type TraceRange = (start: number, end: number) => number[];

/** Returns the track and then the progress, each with its paint; empty paths are omitted. */
function traceProgress(
  { ratio: optionalRatio, shape, paint, trackPaint }: BarNode | RingNode,
  length: number,
  isClosed: boolean,
  traceRange: TraceRange,
): [commands: number[], paint: Paint][] {
  const ratio = optionalRatio ?? 0;
  let [track, progress] = [traceRange(0, 1), ratio > 0 ? traceRange(0, ratio) : []];
  if (shape === "segmented" && length >= 2 * SEGMENT_PITCH) {
    const count = Math.round(length / SEGMENT_PITCH);
    const gap = SEGMENT_GAP / length;
    const pitch = (isClosed ? 1 : 1 + gap) / count;
    const segments = Array.from({ length: count }, (_, index) =>
      traceRange(index * pitch, (index + 1) * pitch - gap),
    );
    // Only a ratio of exactly 0 or 1 looks empty or complete.
    const filledCount = clamp(
      Math.round(ratio * count),
      Math.ceil(ratio),
      count - 1 + Math.floor(ratio),
    );
    [track, progress] = [segments.slice(filledCount).flat(), segments.slice(0, filledCount).flat()];
  }
  const layers: [number[], Paint][] = [
    [track, trackPaint],
    [progress, paint],
  ];
  return layers.filter(([commands]) => commands.length > 0);
}

export function drawBar(node: BarNode, frame: Frame): Primitive[] {
  const { isVertical, shape = "round" } = node;
  const [length, thickness] = isVertical
    ? [frame.height, frame.width]
    : [frame.width, frame.height];
  const minLength = Math.min(length, shape === "round" ? thickness : 1);
  const layers = traceProgress(node, length, false, (start, end) => {
    const partLength = Math.max(minLength, (end - start) * length);
    const part = isVertical
      ? { y: frame.y + (1 - start) * length - partLength, height: partLength }
      : { x: frame.x + start * length, width: partLength };
    return traceRectangle({ ...frame, ...part }, shape === "round" ? thickness : 0);
  });
  return layers.map(([commands, paint]) => fillPath(commands, paint));
}

/** `frame` is square. */
export function drawRing(node: RingNode, frame: Frame, thickness: number): Primitive[] {
  const { sweepAngle = FULL_TURN, shape = "round" } = node;
  const isClosed = sweepAngle === FULL_TURN;
  const startAngle = isClosed ? 0 : -sweepAngle / 2;
  const radius = (frame.width - thickness) / 2;
  const length = radius * sweepAngle;
  const traceRange: TraceRange = (start, end) =>
    traceArc(getCenter(frame), radius, startAngle + start * sweepAngle, (end - start) * sweepAngle);
  if (node.slices) {
    let end = 0;
    return node.slices.map(({ ratio, paint }) => {
      const inset = ratio === 1 ? 0 : Math.min(SEGMENT_GAP / length, ratio / 2) / 2;
      end += ratio;
      return strokePath(traceRange(end - ratio + inset, end - inset), paint, thickness);
    });
  }
  const cap = shape === "round" ? "round" : "butt";
  return traceProgress(node, length, isClosed, traceRange).map(([commands, paint]) =>
    strokePath(commands, paint, thickness, cap),
  );
}
