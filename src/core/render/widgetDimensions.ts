/** Widget dimensions for previews; the extension passes the size that WidgetKit reports. */
import type { WidgetSize } from "../schema/design";
import type { Dimensions } from "./displayList";

export const WIDGET_CORNER_RADIUS_PT = 22;

/** In points: screen width and height, the small widget's side, medium width and large height. */
const DEVICE_METRICS = [
  [393, 852, 158, 338, 354],
  [440, 956, 170, 364, 382],
  [430, 932, 170, 364, 382],
  [414, 896, 169, 360, 379],
  [402, 874, 162, 344, 366],
  [375, 812, 155, 329, 345],
  [375, 667, 148, 321, 324],
  [320, 568, 141, 292, 311],
];

/** Uses the iPhone nearest to `screenDimensions`, which defaults to a 6.1-inch screen. */
export function getWidgetDimensions(
  size: WidgetSize,
  screenDimensions: Dimensions = { width: 393, height: 852 },
): Dimensions {
  // The width has more weight because a browser's bars reduce the height.
  const distances = DEVICE_METRICS.map(([width, height]) =>
    Math.hypot(20 * (width - screenDimensions.width), height - screenDimensions.height),
  );
  const nearestIndex = distances.indexOf(Math.min(...distances));
  const [, , smallSide, mediumWidth, largeHeight] = DEVICE_METRICS[nearestIndex];
  return {
    width: size === "small" ? smallSide : mediumWidth,
    height: size === "large" ? largeHeight : smallSide,
  };
}
