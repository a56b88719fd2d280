/** Finds a photo's darkest and lightest colors, which decide how much scrim its text needs. */
import { colord } from "colord";
import { decode } from "jpeg-js";
import chunk from "lodash/chunk";
import sortBy from "lodash/sortBy";

import { BLACK, getMinContrast } from "../core/appearance/colorMath";
import type { TonalRange } from "../core/schema/design";

/** Highlights and shadows that cover less of the photo than this do not obscure text. */
const OUTLIER_FRACTION = 0.002;

export function measureTonalRange(jpegBytes: Uint8Array): TonalRange {
  const pixels = chunk(decode(jpegBytes, { useTArray: true }).data, 4);
  const colors = sortBy(
    pixels.map(([r, g, b]) => colord({ r, g, b }).toHex()),
    (color) => getMinContrast(color, [BLACK]),
  );
  const outlierCount = Math.floor(colors.length * OUTLIER_FRACTION);
  return { darkest: colors[outlierCount], lightest: colors[colors.length - 1 - outlierCount] };
}
