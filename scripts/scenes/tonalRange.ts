/** Measures text contrast on packed 8-bit sRGB pixels, and limits their luminance. */
import { colord } from "colord";

import type { DesignColors } from "../../src/core/schema/design";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ACCENT_CONTRAST = 3;
/** The lowest opacity at which a layout draws text on a scene. */
const MIN_TEXT_OPACITY = 0.8;

const LINEAR_CHANNELS = Float64Array.from({ length: 256 }, (_, channel) =>
  channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
);

function encodeChannel(linear: number): number {
  return Math.round(
    255 * (linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055),
  );
}

function getLuminance(red: number, green: number, blue: number): number {
  return (
    0.2126 * LINEAR_CHANNELS[red] + 0.7152 * LINEAR_CHANNELS[green] + 0.0722 * LINEAR_CHANNELS[blue]
  );
}

function getContrast(luminance: number, otherLuminance: number): number {
  const ratio = (luminance + 0.05) / (otherLuminance + 0.05);
  return ratio < 1 ? 1 / ratio : ratio;
}

/** The indexes of the pixels on which `fg` or `accent` is below its WCAG ratio plus `margin`. */
export function findUnreadablePixels(
  pixels: Uint8Array,
  { fg, accent }: DesignColors,
  margin = 0,
): number[] {
  const [text, graphic] = [colord(fg).toRgb(), colord(accent).toRgb()];
  const accentLuminance = getLuminance(graphic.r, graphic.g, graphic.b);
  const [textReds, textGreens, textBlues] = [text.r, text.g, text.b].map((channel) =>
    Uint8ClampedArray.from(
      { length: 256 },
      (_, backdrop) => channel * MIN_TEXT_OPACITY + backdrop * (1 - MIN_TEXT_OPACITY),
    ),
  );
  const pixelIndexes: number[] = [];
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const red = pixels[offset];
    const green = pixels[offset + 1];
    const blue = pixels[offset + 2];
    const luminance = getLuminance(red, green, blue);
    const textLuminance = getLuminance(textReds[red], textGreens[green], textBlues[blue]);
    if (
      getContrast(textLuminance, luminance) < MIN_TEXT_CONTRAST + margin ||
      getContrast(accentLuminance, luminance) < MIN_ACCENT_CONTRAST + margin
    ) {
      pixelIndexes.push(offset / 3);
    }
  }
  return pixelIndexes;
}

/**
 * A soft-knee limiter: luminance beyond `knee` approaches `limit` and never passes it.
 * `limit` is a maximum when it is above `knee`, and a minimum otherwise. Hue is preserved.
 */
export function limitLuminance(pixels: Uint8Array, knee: number, limit: number): Uint8ClampedArray {
  const output = new Uint8ClampedArray(pixels);
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const luminance = getLuminance(pixels[offset], pixels[offset + 1], pixels[offset + 2]) + 1e-9;
    const excess = (luminance - knee) / (limit - knee);
    if (excess <= 0) continue;
    const target = knee + (limit - knee) * Math.tanh(excess);
    const channels = [0, 1, 2].map((index) => LINEAR_CHANNELS[pixels[offset + index]]);
    const gain = Math.min(target / luminance, 1 / Math.max(...channels, 0.01));
    // White supplies the luminance that `gain` cannot reach inside the gamut.
    const whiteShare = (target - luminance * gain) / (1 - luminance * gain);
    output.set(
      channels.map((channel) => encodeChannel(channel * gain * (1 - whiteShare) + whiteShare)),
      offset,
    );
  }
  return output;
}
