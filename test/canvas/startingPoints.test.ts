import { readFileSync } from "node:fs";

import { createCanvasJsonSchema } from "../../scripts/canvas/canvasJsonSchema";
import { createCanvasExamples } from "../../src/canvas/examples/canvasExamples";
import { listPropertyNames } from "../../src/canvas/nodeProperties";
import { getInitialText } from "../../src/canvas/starterCanvas";
import { BACKGROUNDS } from "../../src/core/appearance/backgrounds";
import { FONT_IDS } from "../../src/core/appearance/fonts";
import { ICON_NAMES } from "../../src/core/appearance/icons";
import { listNodes } from "../../src/core/canvas/listNodes";
import { parseTemplate } from "../../src/core/canvas/parseCanvas";
import { linkDesignToTemplate } from "../../src/core/design/applyTemplate";
import { changeLayout } from "../../src/core/design/changeLayout";
import { createDesign } from "../../src/core/design/createDesign";
import { getSlotDefinitions } from "../../src/core/design/slotDefinitions";
import { BUILT_IN_LAYOUT_IDS, type Design, WIDGET_SIZES } from "../../src/core/schema/design";
import { getDrawnTexts, resolveTypedContent, SAMPLE_TIME } from "../support/widgetSamples";
import { applyText, renderWithData } from "./canvasSamples";

const NODE_TYPES = ["text", "hstack", "vstack", "bar", "ring", "spacer", "image"];
const EXAMPLES = createCanvasExamples(SAMPLE_TIME);
const REFERENCE = readFileSync("docs/canvas.md", "utf8");

function expectCompleteRenders(design: Design) {
  expect(resolveTypedContent(design).slotIssues).toEqual({});
  for (const size of WIDGET_SIZES) {
    const displayList = renderWithData({ ...design, size, title: "Title" });
    expect(displayList.foreground.length).toBeGreaterThan(2);
    expect(getDrawnTexts(displayList).join()).not.toMatch(/[—…]/);
  }
}

test.each(BUILT_IN_LAYOUT_IDS)(
  "Custom opens on a working canvas with the slots of %s",
  (layoutId) => {
    const design = changeLayout(createDesign(), layoutId, SAMPLE_TIME);
    const customDesign = applyText(getInitialText(design), design);
    expect(getSlotDefinitions(customDesign)).toEqual(getSlotDefinitions(design));
    expect(resolveTypedContent(customDesign).resolvedSlots).toEqual(
      resolveTypedContent(design).resolvedSlots,
    );
    expectCompleteRenders(customDesign);
  },
);

test.each(EXAMPLES)("the example $name is complete in every size", ({ document }) => {
  expectCompleteRenders(applyText(JSON.stringify(document)));
});

test("six examples use every node type", () => {
  const types = EXAMPLES.flatMap(({ document }) =>
    listNodes(document).map(({ node }) => node.type),
  );
  expect(EXAMPLES).toHaveLength(6);
  expect(new Set(types)).toEqual(new Set(NODE_TYPES));
});

describe("docs/canvas.md", () => {
  test.each([...REFERENCE.matchAll(/```json\n(.*?)```/gs)].map((match) => match[1]))(
    "example %# is valid and complete",
    (payload) => {
      expect(parseTemplate(payload).errors).toEqual([]);
      expectCompleteRenders(
        linkDesignToTemplate(createDesign(), { url: "", fetchedAt: "", payload }),
      );
    },
  );

  test("lists every property, typeface, icon and background", () => {
    const names = [
      ...NODE_TYPES.flatMap(listPropertyNames),
      ...FONT_IDS,
      ...ICON_NAMES,
      ...BACKGROUNDS.map(({ id }) => id),
    ];
    expect(names.filter((name) => !REFERENCE.includes(`\`${name}\``))).toEqual([]);
  });
});

test("docs/canvas.schema.json is current; `npm run generate:canvas-schema` updates it", () => {
  expect(JSON.parse(readFileSync("docs/canvas.schema.json", "utf8"))).toEqual(
    createCanvasJsonSchema(),
  );
});
