/** Re-encodes a picked photo as an upright, downscaled JPEG, which also drops its metadata. */
import { toByteArray } from "base64-js";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
} from "expo-image-manipulator";

import type { PhotoProperties } from "../core/schema/design";
import { measureTonalRange } from "./measureTonalRange";

/** 1600 x 1200 covers the largest widget at 3x and decodes to 8 MB in the widget extension. */
const MAX_PIXEL_COUNT = 1600 * 1200;
const JPEG_QUALITY = 0.85;
const SAMPLE_SIDE_PX = 48;

/** `uri` and `sampleUri` are temporary files, which the caller moves or deletes. */
type NormalizedPhoto = { uri: string; sampleUri: string; properties: PhotoProperties };

async function saveJpeg(
  context: ImageManipulatorContext,
  options?: { base64: true },
): Promise<ImageResult> {
  const image = await context.renderAsync();
  const result = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    ...options,
  });
  image.release();
  return result;
}

/** Rejects when `sourceUri` is not a decodable image. */
export async function normalizePhoto(sourceUri: string): Promise<NormalizedPhoto> {
  // `manipulate` applies the EXIF orientation, so `source` has the upright dimensions.
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const source = await context.renderAsync();
    const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (source.width * source.height)));
    const width = Math.max(1, Math.round(source.width * scale));
    const height = Math.max(1, Math.round(source.height * scale));
    source.release();

    const { uri } = await saveJpeg(context.resize({ width, height }));
    const sample = await saveJpeg(
      context.resize({ width: SAMPLE_SIDE_PX, height: SAMPLE_SIDE_PX }),
      { base64: true },
    );
    const tonalRange = measureTonalRange(toByteArray(sample.base64 ?? ""));
    return { uri, sampleUri: sample.uri, properties: { aspectRatio: width / height, tonalRange } };
  } finally {
    context.release();
  }
}
