/**
 * The node tree that layouts and the Custom canvas produce and `buildDisplayList` consumes.
 * Lengths are in points, and colors and text are already resolved.
 */
import type { PhotoPlacement } from "../schema/design";
import type { Dimensions, Frame, ImageReference, Paint, Primitive } from "./displayList";

export type FontWeight = "regular" | "medium" | "bold";
export type Alignment = "start" | "center" | "end";
export type Insets = { top: number; right: number; bottom: number; left: number };

/** The outline of bars, rings and chart marks. */
export type MarkShape = "round" | "square" | "segmented";

type BaseNode = {
  /** A fixed length; it is reduced when the parent has less space. */
  width?: number;
  height?: number;
  /** The node's weight when its stack divides the remaining space on the main axis. */
  flex?: number;
  /** Multiplies the opacity of the node and its descendants. */
  opacity?: number;
  /** The stack omits the node, last first, before it shrinks any child. */
  isOptional?: boolean;
  /** Replaces the text of the node and its descendants for VoiceOver; empty hides it. */
  accessibilityLabel?: string;
};

/** Fits its content; with a flexible child or a `distribution`, it fills its main axis. */
export type StackNode = BaseNode & {
  type: "hstack" | "vstack";
  children: LayoutNode[];
  gap?: number;
  padding?: number | Partial<Insets>;
  /** Cross axis. The default is `stretch` in a vstack and `center` in an hstack. */
  alignment?: Alignment | "stretch" | "baseline";
  /** Main axis. */
  distribution?: Alignment | "space-between" | "space-evenly";
  /** Omits optional children first to last, so that a list of the latest rows loses its oldest. */
  omitsFromStart?: boolean;
  /** Optional children shrink to this fraction of their length before one is omitted. */
  minOptionalScale?: number;
  background?: Paint;
  cornerRadius?: number;
};

/** Text that does not fit wraps, then shrinks to `minScale`, then is truncated. */
export type TextNode = BaseNode & {
  type: "text";
  text: string;
  /** Set for text with a number, which is never truncated: this replaces `text` below `minScale`. */
  compactText?: string;
  fontId: string;
  fontWeight: FontWeight;
  /** Normalized by cap height, so equal sizes look equal in every typeface. */
  fontSize: number;
  paint: Paint;
  alignment?: Alignment;
  /** The default is 1. */
  maxLineCount?: number;
  /** The default is 0.8, or 0.6 with `compactText`. */
  minScale?: number;
  /** A fraction of the font size. */
  letterSpacing?: number;
  /** Removes the leading above the first line, so that capitals align with the top edge. */
  isTrimmed?: boolean;
};

type ProgressFields = {
  /** 0..1; `null` draws only the track. */
  ratio: number | null;
  paint: Paint;
  trackPaint: Paint;
  /** The default is 8 for a bar, and proportional to the diameter for a ring. */
  thickness?: number;
  shape?: MarkShape;
};

/** Fills the available width, or the available height when it is vertical. */
export type BarNode = BaseNode & ProgressFields & { type: "bar"; isVertical?: boolean };

/** The largest circle that fits; `child` is centered inside it. */
export type RingNode = BaseNode &
  ProgressFields & {
    type: "ring";
    child?: LayoutNode;
    /** In radians; less than a full turn leaves an opening at the bottom, as in a gauge. */
    sweepAngle?: number;
    /** Consecutive shares of a donut chart; they replace the track and the progress. */
    slices?: { ratio: number; paint: Paint }[];
  };

/** Has `flex: 1` unless it has a length on its stack's main axis. */
type SpacerNode = BaseNode & { type: "spacer" };

/** With one length, the other follows `aspectRatio`; with none, it fills the available space. */
export type ImageNode = BaseNode & {
  type: "image";
  file: ImageReference;
  /** Width divided by height of the file. */
  aspectRatio: number;
  fit: "cover" | "contain";
  /** Applies to `cover`; the default is centered. */
  placement?: Pick<PhotoPlacement, "focusX" | "focusY" | "zoom">;
  cornerRadius?: number;
};

/** A filled square path, centered in its frame. With no length, it is 24 points wide. */
export type IconNode = BaseNode & {
  type: "icon";
  /** `PATH_OPCODE` commands with coordinates in 0..`viewBoxSize`; y points down. */
  commands: readonly number[];
  viewBoxSize: number;
  paint: Paint;
};

/** Fills the available space with the primitives that `draw` returns. Built-in layouts only. */
type ChartNode = BaseNode & { type: "chart"; draw: (frame: Frame) => Primitive[] };

/** Fills the available space with a tree built for its final size. Built-in layouts only. */
type ResponsiveNode = BaseNode & {
  type: "responsive";
  build: (dimensions: Dimensions) => LayoutNode;
};

export type LayoutNode =
  | StackNode
  | TextNode
  | BarNode
  | RingNode
  | SpacerNode
  | ImageNode
  | IconNode
  | ChartNode
  | ResponsiveNode;
