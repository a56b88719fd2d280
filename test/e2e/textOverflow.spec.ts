/** Checks the generated font metrics against the glyph bounds that Chromium measures. */
import { readFileSync } from "node:fs";

import { expect, type Page, test } from "@playwright/test";

import { FONT_FAMILIES } from "../../src/core/appearance/fonts";
import { renderSvg } from "../../src/core/render/renderSvg";
import { getWidgetDimensions } from "../../src/core/render/widgetDimensions";
import { BUILT_IN_LAYOUT_IDS, STYLE_IDS, WIDGET_SIZES } from "../../src/core/schema/design";
import {
  createSampleDesign,
  getTextPrimitives,
  renderSample,
  SAMPLE_VALUES,
  SCREEN_DIMENSIONS,
} from "../support/widgetSamples";

const SPECIAL_SAMPLE_NAMES = ["ordinary", "unbroken", "accented", "ideographic", "rightToLeft"];

/** Returns one message for each text that is near an edge of its widget or overlaps another. */
async function findTextFaults(page: Page, faceNames: string[], svgByName: Record<string, string>) {
  const fontFaces = faceNames.map((name) => {
    const data = readFileSync(`assets/fonts/${name}.ttf`, "base64");
    return `@font-face { font-family: "${name}"; src: url(data:font/ttf;base64,${data}) }`;
  });
  const figures = Object.entries(svgByName).map(([name, svg]) => `<p title="${name}">${svg}</p>`);
  await page.setContent(`<style>${fontFaces.join("")}</style>${figures.join("")}`);

  return page.evaluate(async () => {
    const MIN_EDGE_DISTANCE = 4;
    await Promise.all(Array.from(document.fonts, (fontFace) => fontFace.load()));
    const context = document.createElement("canvas").getContext("2d")!;
    return Array.from(document.querySelectorAll("svg")).flatMap((svg) => {
      const { width, height } = svg.viewBox.baseVal;
      // The SVG box spans the font's whole line height, so the canvas supplies the vertical ink.
      const boxes = Array.from(svg.querySelectorAll("text"), (element) => {
        const text = element.textContent;
        context.font = `100px ${element.getAttribute("font-family")}`;
        const scale = Number(element.getAttribute("font-size")) / 100;
        const baseline = Number(element.getAttribute("y"));
        const ink = context.measureText(text);
        const box = element.getBBox();
        return {
          text,
          left: box.x,
          right: box.x + box.width,
          top: baseline - ink.actualBoundingBoxAscent * scale,
          bottom: baseline + ink.actualBoundingBoxDescent * scale,
        };
      });
      const faults = boxes.flatMap((box, index) => {
        const edgeDistance = Math.min(box.left, box.top, width - box.right, height - box.bottom);
        if (edgeDistance < MIN_EDGE_DISTANCE) return `"${box.text}" leaves the widget`;
        return boxes
          .slice(index + 1)
          .filter((other) => other.left < box.right && box.left < other.right)
          .filter((other) => other.top < box.bottom && box.top < other.bottom)
          .map((other) => `"${box.text}" overlaps "${other.text}"`);
      });
      return faults.map((fault) => `${svg.parentElement!.title}: ${fault}`);
    });
  });
}

FONT_FAMILIES.forEach(({ id: fontId, name, faces }, fontIndex) => {
  test(`${name} stays inside every layout and size without overlapping`, async ({ page }) => {
    const svgByName: Record<string, string> = {};
    let variantIndex = fontIndex;
    for (const layoutId of BUILT_IN_LAYOUT_IDS) {
      for (const size of WIDGET_SIZES) {
        // The special samples, styles and screens rotate, so that the suite stays quick.
        const specialName = SPECIAL_SAMPLE_NAMES[variantIndex % SPECIAL_SAMPLE_NAMES.length];
        variantIndex += 1;
        for (const [index, sampleName] of ["short", "long", specialName].entries()) {
          const caseIndex = variantIndex + index + Math.floor(variantIndex / STYLE_IDS.length);
          const values = SAMPLE_VALUES[sampleName];
          const styleId = STYLE_IDS[caseIndex % STYLE_IDS.length];
          const screen = SCREEN_DIMENSIONS[caseIndex % SCREEN_DIMENSIONS.length];
          const design = createSampleDesign({ layoutId, size, styleId, fontId }, values);
          const displayList = renderSample(design, getWidgetDimensions(size, screen));
          const caseName = [layoutId, size, styleId, screen.width, sampleName].join("-");
          svgByName[caseName] = renderSvg(displayList, () => null, caseName);
        }
      }
    }
    expect(await findTextFaults(page, Object.values(faces), svgByName)).toEqual([]);
  });
});

test("the measurement detects text that overflows or overlaps", async ({ page }) => {
  const displayList = renderSample(createSampleDesign({}, { value: 42 }));
  const [text] = getTextPrimitives(displayList);
  const foreground = [text, { ...text, text: "7" }, { ...text, text: "99", x: 140 }];
  const svg = renderSvg({ ...displayList, foreground }, () => null);
  expect(await findTextFaults(page, [text.font], { faulty: svg })).toEqual([
    'faulty: "42" overlaps "7"',
    'faulty: "99" leaves the widget',
  ]);
});
