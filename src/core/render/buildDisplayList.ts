/** Lays out node trees over a whole widget and flattens them to a Display List. */
import type { Dimensions, DisplayList } from "./displayList";
import { sanitizeText } from "./graphemes";
import type { DrawOutput } from "./layoutBox";
import { measureNode } from "./measureNode";
import type { LayoutNode } from "./nodes";

/** Each layer covers the widget, and later layers are drawn over earlier ones. */
type WidgetLayers = { background: LayoutNode[]; foreground: LayoutNode[] };

function drawLayers(layers: LayoutNode[], { width, height }: Dimensions): DrawOutput {
  const output: DrawOutput = { primitives: [], phrases: [] };
  const frame = { x: 0, y: 0, width, height };
  for (const layer of layers) measureNode(layer, frame).draw(frame, output);
  return output;
}

export function buildDisplayList(layers: WidgetLayers, dimensions: Dimensions): DisplayList {
  const { primitives, phrases } = drawLayers(layers.foreground, dimensions);
  return {
    width: dimensions.width,
    height: dimensions.height,
    background: drawLayers(layers.background, dimensions).primitives,
    foreground: primitives,
    accessibilityLabel: phrases.map(sanitizeText).filter(Boolean).join(", "),
  };
}
