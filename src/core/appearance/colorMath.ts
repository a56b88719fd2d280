/** Alpha compositing and WCAG contrast on six-digit hex colors. */
import { type Colord, colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

extend([a11yPlugin]);

export const BLACK = "#000000";
export const WHITE = "#ffffff";
export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_GRAPHIC_CONTRAST = 3;
/** A color with this ratio to white has the same ratio to black. */
const MIDPOINT_CONTRAST = Math.sqrt(21);

function blendChannels(base: Colord, overlay: Colord, opacity: number): Colord {
  const [from, to] = [base.rgba, overlay.rgba];
  return colord({
    r: Math.round(from.r + (to.r - from.r) * opacity),
    g: Math.round(from.g + (to.g - from.g) * opacity),
    b: Math.round(from.b + (to.b - from.b) * opacity),
  });
}

/** Returns the color of `overlay` drawn at `opacity` over `base`. */
export function blendColors(base: string, overlay: string, opacity: number): string {
  return blendChannels(colord(base), colord(overlay), opacity).toHex();
}

/** Returns the lowest contrast ratio of `color`, drawn at `opacity`, over any of `backdrops`. */
export function getMinContrast(color: string, backdrops: string[], opacity = 1): number {
  const overlay = colord(color);
  return backdrops.reduce((minContrast, backdrop) => {
    const base = colord(backdrop);
    return Math.min(minContrast, base.contrast(blendChannels(base, overlay, opacity)));
  }, Infinity);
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
