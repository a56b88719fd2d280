/** Resolves a canvas color, or a list of color rules, to a paint. */
import { colord } from "colord";

import type { Paint } from "../render/displayList";
import type { DesignColors } from "../schema/design";
import type { CanvasColor } from "./canvasSchema";
import { evaluateCondition, type Scope } from "./referenceValues";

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
