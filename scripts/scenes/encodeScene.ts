/** Encodes a scene as a JPEG that fits a byte limit and keeps its default colors readable. */
import { colord } from "colord";
import sharp from "sharp";

import type { DesignColors } from "../../src/core/schema/design";
import {
  limitLuminance,
  measureMinContrast,
  MIN_ACCENT_CONTRAST,
  MIN_TEXT_CONTRAST,
  MIN_TEXT_OPACITY,
} from "./tonalRange";

export type ImageFormat = { sizePx: number; maxBytes: number };

/** Covers the rounding differences between JPEG decoders. */
const CONTRAST_MARGIN = 0.03;
const JPEG_QUALITIES = [96, 93, 90, 86, 82, 77, 72, 66, 60, 52, 44];
const MAX_ATTEMPT_COUNT = 16;

async function encodeJpeg(pixels: Uint8Array, { sizePx, maxBytes }: ImageFormat): Promise<Buffer> {
  const image = sharp(pixels, { raw: { width: sizePx, height: sizePx, channels: 3 } });
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await image
      .jpeg({ quality, mozjpeg: true, chromaSubsampling: "4:4:4" })
      .toBuffer();
    if (jpeg.length <= maxBytes) return jpeg;
  }
  throw new Error(`The ${sizePx} px image exceeds maxBytes (${maxBytes}) at every JPEG quality.`);
}

/** JPEG ringing overshoots at edges, so the limit tightens until the decoded pixels pass. */
export async function encodeScene(
  png: Buffer,
  { fg, accent }: DesignColors,
  format: ImageFormat,
): Promise<Buffer> {
  const pixels = await sharp(png).resize(format.sizePx).removeAlpha().raw().toBuffer();
  const isDarkScene = colord(fg).isLight();
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const limit = isDarkScene ? 0.118 - attemptIndex * 0.005 : 0.31 + attemptIndex * 0.015;
    const knee = limit * (isDarkScene ? 0.7 : 1.2);
    const jpeg = await encodeJpeg(limitLuminance(pixels, knee, limit), format);
    const decoded = await sharp(jpeg).raw().toBuffer();
    if (
      measureMinContrast(decoded, fg, MIN_TEXT_OPACITY) >= MIN_TEXT_CONTRAST + CONTRAST_MARGIN &&
      measureMinContrast(decoded, accent, 1) >= MIN_ACCENT_CONTRAST + CONTRAST_MARGIN
    ) {
      return jpeg;
    }
  }
  throw new Error(`No luminance limit gives enough contrast for fg ${fg} and accent ${accent}.`);
}
