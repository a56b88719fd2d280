/** Re-encodes a picked photo as an upright, downscaled JPEG, which also drops its metadata. */
import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

/** 1600 x 1200 covers the largest widget at 3x and decodes to 8 MB in the widget extension. */
const MAX_PIXEL_COUNT = 1600 * 1200;
const JPEG_QUALITY = 0.85;

/** Writes a temporary file. Rejects when `sourceUri` is not a decodable image. */
export async function normalizePhoto(sourceUri: string): Promise<ImageResult> {
  // `manipulate` applies the EXIF orientation, so `source` has the upright dimensions.
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const source = await context.renderAsync();
    const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (source.width * source.height)));
    context.resize({
      width: Math.max(1, Math.round(source.width * scale)),
      height: Math.max(1, Math.round(source.height * scale)),
    });
    source.release();
    const resized = await context.renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    resized.release();
    return result;
  } finally {
    context.release();
  }
}
