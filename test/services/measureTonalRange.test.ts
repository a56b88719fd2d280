import sharp from "sharp";

import { measureTonalRange } from "../../src/services/measureTonalRange";

function encodeGrayImage(getLevel: (pixelIndex: number) => number) {
  const levels = Uint8Array.from({ length: 48 * 48 }, (_, index) => getLevel(index));
  return sharp(levels, { raw: { width: 48, height: 48, channels: 1 } })
    .jpeg({ quality: 100 })
    .toBuffer();
}

test("finds the darkest and lightest areas", async () => {
  const jpegBytes = await encodeGrayImage((index) => (index < 48 * 8 ? 0xe0 : 0x20));
  expect(measureTonalRange(jpegBytes)).toEqual({ darkest: "#202020", lightest: "#e0e0e0" });
});

test("ignores a single bright pixel", async () => {
  const jpegBytes = await encodeGrayImage((index) => (index === 500 ? 0xff : 0x24));
  expect(measureTonalRange(jpegBytes).lightest).toMatch(/^#(2\d){3}$/);
});
