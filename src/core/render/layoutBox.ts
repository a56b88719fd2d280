/** The result of measuring a node: its dimensions, and a function that draws it in a frame. */
import type { Dimensions, Frame, Primitive } from "./displayList";
import type { LayoutNode } from "./nodes";

/** Collects primitives in drawing order and VoiceOver phrases in reading order. */
export type DrawOutput = { primitives: Primitive[]; phrases: string[] };

export type LayoutBox = Dimensions & {
  /** Distance from the top edge to the first baseline; absent without text. */
  baseline?: number;
  /** `frame` is at least as large as the box. */
  draw: (frame: Frame, output: DrawOutput) => void;
};

/** Returns a new box that does not exceed `available`. */
export type MeasureNode = (node: LayoutNode, available: Dimensions) => LayoutBox;

/** The fraction of the free space that precedes aligned content. */
export const ALIGNMENT_FRACTIONS = { start: 0, center: 0.5, end: 1 };

export const EMPTY_BOX: LayoutBox = { width: 0, height: 0, baseline: undefined, draw: () => {} };
