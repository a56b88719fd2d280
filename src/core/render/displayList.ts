/**
 * The Display List: plain JSON with absolute coordinates in points.
 * `WidgetView` (react-native-svg) and `DisplayListView` (SwiftUI) draw it and decide nothing.
 */

export type Dimensions = { width: number; height: number };
export type Frame = Dimensions & { x: number; y: number };

/** `color` is six-digit hex; `opacity` is 0..1. */
export type Paint = { color: string; opacity: number };

export type LinearGradient = {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  stops: (Paint & { offset: number })[];
};

/** Opcodes in `PathPrimitive.commands`; each is followed by its coordinates (2, 2, 6 and 0). */
export const PATH_OPCODE = { move: 0, line: 1, cubic: 2, close: 3 } as const;

/** Has exactly one of `fill`, `gradient` and `stroke`. Fills are nonzero; joins are round. */
export type PathPrimitive = {
  type: "path";
  commands: number[];
  fill?: Paint;
  gradient?: LinearGradient;
  stroke?: Paint & { width: number; cap: "butt" | "round" };
  /** Replaces the opacity on tinted and clear Home Screens, where every color becomes white. */
  tintedOpacity?: number;
};

/** One line of text. `x` is the position of `anchor`, and `y` is the baseline. */
export type TextPrimitive = Paint & {
  type: "text";
  text: string;
  x: number;
  y: number;
  width: number;
  anchor: "start" | "middle" | "end";
  /** The PostScript name of a bundled face; the app registers each face under the same name. */
  font: string;
  fontSize: number;
  /** Points added after each character; `width` includes them. */
  letterSpacing: number;
};

/** `name` is a background id for a scene, and a file name for a photo. */
export type ImageReference = { kind: "scene" | "photo"; name: string };

export type ImagePrimitive = {
  type: "image";
  file: ImageReference;
  frame: Frame;
  /** The part of the image that fills `frame`, as fractions of the image's width and height. */
  crop: Frame;
  cornerRadius: number;
  opacity: number;
};

export type Primitive = PathPrimitive | TextPrimitive | ImagePrimitive;

export type DisplayList = Dimensions & {
  /** Removed by the system on tinted and clear Home Screens. */
  background: Primitive[];
  foreground: Primitive[];
  accessibilityLabel: string;
};
