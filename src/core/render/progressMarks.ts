/** Draws progress bars and rings as strokes, in each mark shape. */
import clamp from "lodash/clamp";

import { type Frame, PATH_OPCODE, type Primitive } from "./displayList";
import type { BarNode, RingNode } from "./nodes";
import { FULL_TURN_RADIANS, getCenter, strokePath, traceArc } from "./paths";

const SEGMENT_PITCH_PT = 7;
const SEGMENT_GAP_PT = 2;
/** Renderers disagree on whether a stroke of zero length has caps. */
const MIN_STROKE_LENGTH_PT = 0.3;

/** Returns the center line of the part of a mark between two fractions of its length. */
type TraceRange = (start: number, end: number) => number[];

/** Draws the track and then the progress. */
function strokeProgress(
  node: BarNode | RingNode,
  { length, thickness, isClosed }: { length: number; thickness: number; isClosed: boolean },
  traceRange: TraceRange,
): Primitive[] {
  const { shape = "round" } = node;
  const ratio = node.ratio ?? 0;
  let track = traceRange(0, 1);
  let progress = ratio > 0 ? traceRange(0, ratio) : [];
  if (shape === "segmented" && length >= 2 * SEGMENT_PITCH_PT) {
    const count = Math.round(length / SEGMENT_PITCH_PT);
    const gap = SEGMENT_GAP_PT / length;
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
    track = segments.slice(filledCount).flat();
    progress = segments.slice(0, filledCount).flat();
  }
  const cap = shape === "round" ? "round" : "butt";
  const primitives = track.length > 0 ? [strokePath(track, node.trackPaint, thickness, cap)] : [];
  if (progress.length > 0) primitives.push(strokePath(progress, node.paint, thickness, cap));
  return primitives;
}

export function drawBar(node: BarNode, frame: Frame): Primitive[] {
  const { isVertical, shape = "round" } = node;
  const { move, line } = PATH_OPCODE;
  const outerLength = isVertical ? frame.height : frame.width;
  const thickness = Math.min(frame.width, frame.height);
  const capLength = shape === "round" ? thickness / 2 : 0;
  const [centerX, centerY] = getCenter(frame);
  const bottom = frame.y + frame.height;
  return strokeProgress(node, { length: outerLength, thickness, isClosed: false }, (start, end) => {
    const from = start * outerLength + capLength;
    const to = Math.max(from + MIN_STROKE_LENGTH_PT, end * outerLength - capLength);
    return isVertical
      ? [move, centerX, bottom - from, line, centerX, bottom - to]
      : [move, frame.x + from, centerY, line, frame.x + to, centerY];
  });
}

/** `frame` is square. */
export function drawRing(node: RingNode, frame: Frame, thickness: number): Primitive[] {
  const { sweepAngle = FULL_TURN_RADIANS } = node;
  const isClosed = sweepAngle === FULL_TURN_RADIANS;
  const startAngle = isClosed ? 0 : -sweepAngle / 2;
  const radius = (frame.width - thickness) / 2;
  const length = radius * sweepAngle;
  const traceRange: TraceRange = (start, end) =>
    traceArc(getCenter(frame), radius, startAngle + start * sweepAngle, (end - start) * sweepAngle);
  if (!node.slices) return strokeProgress(node, { length, thickness, isClosed }, traceRange);

  let end = 0;
  return node.slices.map(({ ratio, paint }) => {
    const inset = ratio === 1 ? 0 : Math.min(SEGMENT_GAP_PT / length, ratio / 2) / 2;
    end += ratio;
    return strokePath(traceRange(end - ratio + inset, end - inset), paint, thickness);
  });
}
