/** Resolves a canvas color, or a list of color rules, to a paint. */
import { colord } from "colord";

import {
  blendColors,
  getExtremes,
  getMinContrast,
  isReadable,
  MIN_GRAPHIC_CONTRAST,
} from "../appearance/colorMath";
import type { Paint } from "../render/displayList";
import type { DesignColors } from "../schema/design";
import type { CanvasColor, CanvasStack } from "./canvasSchema";
import { evaluateCondition, type Scope } from "./referenceValues";

/** A fainter background is a tint, on which the colors around it stay readable. */
const MIN_SOLID_OPACITY = 0.5;

/** Returns `undefined` when `color` is absent or none of its rules matches. */
export function resolveColor(color: CanvasColor, scope: Scope, opacity = 1): Paint | undefined {
  const value = Array.isArray(color)
    ? color.find((rule) => evaluateCondition(rule, scope))?.color
    : color;
  if (value === undefined) return undefined;
  if (!value.startsWith("#")) {
    return { color: scope.content.design.colors[value as keyof DesignColors], opacity };
  }
  const parsedColor = colord(value);
  return { color: parsedColor.alpha(1).toHex(), opacity: opacity * parsedColor.alpha() };
}

/**
 * Returns the paint that the children of `stack` inherit: its `color`, or else `inheritedPaint`,
 * replaced when the stack's background would make that or the design's colors unreadable.
 */
export function resolveContentPaint(
  stack: CanvasStack,
  scope: Scope,
  inheritedPaint?: Paint,
): Paint | undefined {
  const paint = resolveColor(stack.color, scope);
  const fill = resolveColor(stack.background, scope, stack.backgroundOpacity);
  if (paint || !fill || fill.opacity < MIN_SOLID_OPACITY) return paint ?? inheritedPaint;
  const { fg, bg, accent } = scope.content.design.colors;
  const backdrop = blendColors(bg, fill.color, fill.opacity);
  if (!isReadable(inheritedPaint?.color ?? fg, [backdrop]))
    return { color: getExtremes(backdrop)[1], opacity: 1 };
  const isAccentVisible = getMinContrast(accent, [backdrop]) >= MIN_GRAPHIC_CONTRAST;
  return inheritedPaint ?? (isAccentVisible ? undefined : { color: fg, opacity: 1 });
}
