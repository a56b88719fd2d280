/** Alpha compositing and WCAG contrast on six-digit hex colors. */
import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

extend([a11yPlugin]);

export const BLACK = "#000000";
export const WHITE = "#ffffff";
export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_GRAPHIC_CONTRAST = 3;
/** A color with this ratio to white has the same ratio to black. */
const MIDPOINT_CONTRAST = Math.sqrt(21);

/** Returns the color of `overlay` drawn at `opacity` over `base`. */
export function blendColors(base: string, overlay: string, opacity: number): string {
  if (opacity === 1) return overlay;
  const [from, to] = [colord(base).rgba, colord(overlay).rgba];
  return colord({
    r: from.r + (to.r - from.r) * opacity,
    g: from.g + (to.g - from.g) * opacity,
    b: from.b + (to.b - from.b) * opacity,
  }).toHex();
}

/** Returns the lowest contrast ratio of `color`, drawn at `opacity`, over any of `backdrops`. */
export function getMinContrast(color: string, backdrops: string[], opacity = 1): number {
  return Math.min(
    ...backdrops.map((backdrop) =>
      colord(backdrop).contrast(blendColors(backdrop, color, opacity)),
    ),
  );
}

export function isReadable(color: string, backdrops: string[], opacity = 1): boolean {
  return getMinContrast(color, backdrops, opacity) >= MIN_TEXT_CONTRAST;
}

/** Returns black and white, ordered by their contrast with `color`, lowest first. */
export function getExtremes(color: string): [nearest: string, farthest: string] {
  return colord(color).contrast(WHITE) > MIDPOINT_CONTRAST ? [BLACK, WHITE] : [WHITE, BLACK];
}

/** Returns the least multiple of 0.01 that satisfies the monotonic `predicate`, or 1 if none does. */
export function findLeastFraction(predicate: (fraction: number) => boolean): number {
  let [low, high] = [0, predicate(0) ? 0 : 100];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle / 100)) high = middle;
    else low = middle + 1;
  }
  return low / 100;
}

/** Lightens or darkens `color` by the least amount that reaches `minContrast` over `backdrops`. */
export function raiseContrast(color: string, backdrops: string[], minContrast: number): string {
  const [, farthest] = getExtremes(backdrops[0]);
  const amount = findLeastFraction(
    (fraction) => getMinContrast(blendColors(color, farthest, fraction), backdrops) >= minContrast,
  );
  return blendColors(color, farthest, amount);
}
