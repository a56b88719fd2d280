import { collectGraphemes } from "unicode-segmenter/grapheme";

import { getFontFace } from "../../src/core/appearance/fonts";
import { measureGraphemes, sanitizeText } from "../../src/core/render/graphemes";

test("text that bypasses the segmenter is split as the segmenter splits it", () => {
  const face = getFontFace("geist", "regular");
  const texts = Array.from({ length: 0x2200 }, (_, code) => `a${String.fromCharCode(code, code)}a`);
  const mismatches = texts.filter(
    (text) =>
      measureGraphemes(text, face, 0).length !== collectGraphemes(sanitizeText(text)).length,
  );
  expect(mismatches).toEqual([]);
});
