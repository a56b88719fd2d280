/** Encodes a scene as a JPEG of a target size on which its default colors are readable. */
import { colord } from "colord";
import sharp from "sharp";

import type { DesignColors } from "../../src/core/schema/design";
import { findUnreadablePixels, limitLuminance } from "./tonalRange";

export type ImageFormat = { sizePx: number; maxQuality: number; targetBytes: number };

const DARK_SCENE = { knee: 0.08, limit: 0.106, correctionStep: -1 };
const LIGHT_SCENE = { knee: 0.39, limit: 0.33, correctionStep: 1 };
/** Covers the rounding differences between JPEG decoders. */
const CONTRAST_MARGIN = 0.04;
const MIN_QUALITY = 56;
const MAX_CORRECTION_COUNT = 60;
/** mozjpeg's flat table, which rings the least at edges. */
const FLAT_QUANTIZATION_TABLE = 1;

function encodeJpeg(pixels: Uint8ClampedArray, sizePx: number, quality: number): Promise<Buffer> {
  return sharp(pixels, { raw: { width: sizePx, height: sizePx, channels: 3 } })
    .jpeg({
      quality,
      // A progressive decoder buffers every coefficient, and the widget extension has only 30 MB.
      progressive: false,
      trellisQuantisation: true,
      chromaSubsampling: "4:4:4",
      quantizationTable: FLAT_QUANTIZATION_TABLE,
    })
    .toBuffer();
}

export async function encodeScene(
  png: Buffer,
  colors: DesignColors,
  { sizePx, maxQuality, targetBytes }: ImageFormat,
): Promise<Buffer> {
  const { knee, limit, correctionStep } = colord(colors.fg).isLight() ? DARK_SCENE : LIGHT_SCENE;
  const source = await sharp(png).resize(sizePx).removeAlpha().raw().toBuffer();
  const pixels = limitLuminance(source, knee, limit);
  let quality = maxQuality;
  while (quality > MIN_QUALITY && (await encodeJpeg(pixels, sizePx, quality)).length > targetBytes)
    quality -= 2;

  // Ringing overshoots the limit, so each failing pixel and its neighbors are corrected in a loop.
  const neighborOffsets = [0, 0, 0, -1, 1, -sizePx, sizePx];
  for (let correctionCount = 0; correctionCount < MAX_CORRECTION_COUNT; correctionCount++) {
    const jpeg = await encodeJpeg(pixels, sizePx, quality);
    const pixelIndexes = findUnreadablePixels(
      await sharp(jpeg).raw().toBuffer(),
      colors,
      CONTRAST_MARGIN,
    );

    if (pixelIndexes.length === 0) return jpeg;
    for (const index of pixelIndexes.flatMap((center) =>
      neighborOffsets.map((offset) => center + offset),
    )) {
      for (const channel of [0, 1, 2]) pixels[index * 3 + channel] += correctionStep;
    }
  }
  throw new Error(
    `fg ${colors.fg} or accent ${colors.accent} is unreadable after ${MAX_CORRECTION_COUNT} corrections.`,
  );
}
