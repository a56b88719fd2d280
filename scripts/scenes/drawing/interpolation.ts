/** Interpolation of numbers and colors. A list of colors is one space-separated string. */
import { colord, extend } from "colord";
import mixPlugin from "colord/plugins/mix";
import clamp from "lodash/clamp";

extend([mixPlugin]);

/** Calls `getItem` `count` times, with `progress` rising evenly from 0 to 1. */
export function mapSteps<Item>(
  count: number,
  getItem: (progress: number, index: number) => Item,
): Item[] {
  const length = Math.round(count);
  return Array.from({ length }, (_, index) => getItem(index / Math.max(1, length - 1), index));
}

export function mixNumbers(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}

/** The color at `progress` (clamped to 0..1) along the evenly spaced `colors`. */
export function mixColors(colors: string, progress: number): string {
  const stops = colors.split(" ");
  const position = clamp(progress, 0, 1) * (stops.length - 1);
  const index = Math.min(Math.floor(position), stops.length - 2);
  return colord(stops[index])
    .mix(stops[index + 1], position - index)
    .toHex();
}

export function setAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toHex();
}

/** A Gaussian: 1 where `distance` is 0, and 1/e where it equals `radius`. */
export function getFalloff(distance: number, radius: number): number {
  return Math.exp(-((distance / radius) ** 2));
}
