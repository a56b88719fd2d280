import fc from "fast-check";

import { FONT_IDS } from "../../src/core/appearance/fonts";
import { buildDisplayList } from "../../src/core/render/buildDisplayList";
import { renderSvg } from "../../src/core/render/renderSvg";
import { getDrawnTexts, getPathBounds, getTextPrimitives } from "../support/widgetSamples";

const PAINT = { color: "#000000", opacity: 1 };

function createText(text, fields = {}) {
  return {
    type: "text",
    text,
    fontId: "geist",
    fontWeight: "regular",
    fontSize: 20,
    paint: PAINT,
    ...fields,
  };
}

function createBlock(fields) {
  return { type: "vstack", children: [], background: PAINT, ...fields };
}

function renderNode(node, width = 100, height = 100) {
  return buildDisplayList({ background: [], foreground: [node] }, { width, height });
}

function getLines(text, fields, width) {
  return getDrawnTexts(renderNode(createText(text, fields), width));
}

describe("text", () => {
  test("a number shrinks, then turns compact, and is never truncated", () => {
    const node = createText("$1,234,567", { compactText: "$1.2M" });
    const [full, shrunk, compact, tiny] = [200, 80, 60, 20].map(
      (width) => renderNode(node, width).foreground[0],
    );
    expect([full.text, shrunk.text, compact.text, tiny.text]).toEqual([
      "$1,234,567",
      "$1,234,567",
      "$1.2M",
      "$1.2M",
    ]);
    expect(shrunk.fontSize).toBeLessThan(full.fontSize);
    expect(renderNode(node, 20).accessibilityLabel).toBe("$1,234,567");
  });

  test.each([
    ["one two three", ["one two", "three"]],
    ["a\r\n\r\nb", ["a", "b"]],
    ["well-known", ["well-", "known"]],
    ["only 141 818", ["only", "141 818"]],
    ["月間の売上高", ["月間の売", "上高"]],
  ])("%j wraps as %j", (text, expectedLines) => {
    expect(getLines(text, { maxLineCount: 3 })).toEqual(expectedLines);
  });

  test("truncation never separates a number from its magnitude", () => {
    const lines = Array.from({ length: 16 }).flatMap((_, index) =>
      getLines(`${"i".repeat(index + 1)} 1.2M sold today`, { minScale: 1 }),
    );
    expect(new Set(lines.map((line) => line.replace(/^i+ ?|(?<=M).*|…/g, "")))).toEqual(
      new Set(["1.2M", ""]),
    );
  });

  test("truncation drops a number instead of cutting it", () => {
    expect(getLines("Owed 1,234,567", { minScale: 1 })).toEqual(["Owed…"]);
  });

  test.each(["👨‍👩‍👧‍👦", "🇯🇵", "👍🏽", "नि", "q̃"])("truncation keeps %s whole", (grapheme) => {
    expect(getLines(grapheme.repeat(2000))[0]).toMatch(new RegExp(`^(?:${grapheme})+…$`));
  });

  test("control characters, direction overrides and lone surrogates are not drawn", () => {
    expect(getLines("a\u0000\u001b\u202eb\ud800\tc\u2028d")).toEqual(["ab c d"]);
  });

  test("a megabyte of text gives a bounded Display List", () => {
    const displayList = renderNode(createText("word ".repeat(200_000), { maxLineCount: 99 }));
    expect(JSON.stringify(displayList).length).toBeLessThan(3000);
  });

  test("any text fits its box", () => {
    const length = fc.integer({ min: 0, max: 200 });
    const fields = fc.record({
      fontId: fc.constantFrom(...FONT_IDS),
      maxLineCount: fc.integer({ min: 1, max: 5 }),
    });
    const text = fc.oneof(
      fc.string({ size: "medium" }),
      fc.string({ unit: "binary", size: "medium" }),
    );
    fc.assert(
      fc.property(text, fields, length, length, (value, nodeFields, width, height) => {
        for (const line of getTextPrimitives(
          renderNode(createText(value, nodeFields), width, height),
        )) {
          expect(line.width).toBeLessThanOrEqual(width);
          expect(line.y).toBeLessThanOrEqual(height);
        }
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

describe("stacks", () => {
  function getRowExtents(children, fields) {
    const { foreground } = renderNode({
      type: "hstack",
      alignment: "stretch",
      children,
      ...fields,
    });
    return foreground.map(getPathBounds).map(({ left, right }) => `${left}-${right}`);
  }

  test("flexible children divide what padding, gaps and fixed children leave", () => {
    const children = [{ width: 20 }, { flex: 1 }, { flex: 4 }].map(createBlock);
    expect(getRowExtents(children, { padding: 10, gap: 5 })).toEqual(["10-30", "35-45", "50-90"]);
  });

  test.each([
    ["center", ["30-50", "50-70"]],
    ["end", ["60-80", "80-100"]],
    ["space-between", ["0-20", "80-100"]],
    ["space-evenly", ["20-40", "60-80"]],
  ])("distribution %s", (distribution, expectedExtents) => {
    expect(
      getRowExtents([{ width: 20 }, { width: 20 }].map(createBlock), { distribution }),
    ).toEqual(expectedExtents);
  });

  test("on overflow the longest children shrink first", () => {
    expect(getRowExtents([{ width: 90 }, { width: 20 }, { width: 60 }].map(createBlock))).toEqual([
      "0-40",
      "40-60",
      "60-100",
    ]);
  });

  test.each([
    [{}, "abcd"],
    [{ omitsFromStart: true }, "cdef"],
    [{ minOptionalScale: 0.75 }, "abcde"],
  ])("optional rows with %j leave %s", (fields, expectedText) => {
    const children = [..."abcdef"].map((text) => createText(text, { isOptional: true }));
    expect(getDrawnTexts(renderNode({ type: "vstack", children, ...fields })).join("")).toBe(
      expectedText,
    );
  });

  test("baseline alignment shares one baseline", () => {
    const children = [createText("8", { fontSize: 50 }), createText("km")];
    const [value, unit] = renderNode({
      type: "hstack",
      alignment: "baseline",
      children,
    }).foreground;
    expect(unit.y).toBe(value.y);
  });

  test("opacity multiplies down the tree, and an opaque panel is translucent when tinted", () => {
    const node = createBlock({ opacity: 0.5, children: [createText("a", { opacity: 0.5 })] });
    expect(renderNode(node).foreground).toMatchObject([
      { fill: { opacity: 0.5 }, tintedOpacity: 0.11 },
      { opacity: 0.25 },
    ]);
  });
});

describe("renderSvg", () => {
  test("escapes the user's text", () => {
    const svg = renderSvg(renderNode(createText('<a b="&">')), () => null);
    expect(svg).toContain(">&lt;a b=&quot;&amp;&quot;&gt;</text>");
    expect(svg).not.toContain("<a ");
  });

  test("scales an image so that its crop fills the frame, and omits a missing one", () => {
    const displayList = renderNode({
      type: "image",
      file: { kind: "photo", name: "a.jpg" },
      aspectRatio: 2,
      fit: "cover",
    });
    expect(renderSvg(displayList, ({ name }) => name)).toContain(
      '<image href="a.jpg" x="-50" y="0" width="200" height="100"',
    );
    expect(renderSvg(displayList, () => null)).not.toContain("<image");
  });
});
