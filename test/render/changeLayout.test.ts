import { changeLayout } from "../../src/core/design/changeLayout";
import { createDesign } from "../../src/core/design/createDesign";
import { getLayoutPreviewContent } from "../../src/core/design/layoutPreview";
import { getVisibleSlots } from "../../src/core/design/slotDefinitions";
import { BUILT_IN_LAYOUT_IDS } from "../../src/core/schema/design";
import {
  createSampleDesign,
  getDrawnTexts,
  renderSample,
  resolveTypedContent,
  SAMPLE_TIME,
} from "../support/widgetSamples";

const BINDING = { source: "cell", connectionId: "sheet", selector: "B2" };

function visitLayouts(design, layoutIds) {
  return layoutIds.reduce(
    (current, layoutId) => changeLayout(current, layoutId, SAMPLE_TIME),
    design,
  );
}

test.each([{ typedValue: "42", target: 50 }, BINDING])(
  "the slot %j survives every layout",
  (value) => {
    const design = createSampleDesign({}, { value, caption: "Users" });
    const returnedDesign = visitLayouts(design, [...BUILT_IN_LAYOUT_IDS, "custom", "key-number"]);
    expect(getVisibleSlots(returnedDesign)).toEqual(getVisibleSlots(design));
  },
);

test.each(BUILT_IN_LAYOUT_IDS)("%s gets complete samples in an unbound design", (layoutId) => {
  const design = visitLayouts(createDesign(), [layoutId]);
  expect(design.slots.every(({ isSample }) => isSample)).toBe(true);
  expect(resolveTypedContent(design).slotIssues).toEqual({});
  expect(getDrawnTexts(renderSample(design)).join()).not.toMatch(/[—–]|No /);
});

test("no sample appears beside bound data, even one from an earlier layout", () => {
  const unboundDesign = visitLayouts(createDesign(), ["two-numbers", "key-number"]);
  const slots = unboundDesign.slots.map((slot) =>
    slot.key === "value" ? { ...slot, ...BINDING } : slot,
  );
  const design = visitLayouts({ ...unboundDesign, slots }, ["number-grid"]);
  expect(
    getVisibleSlots(design)
      .slice(2)
      .map(({ typedValue }) => typedValue),
  ).toEqual(Array(6).fill(null));
});

test("the user's own number gets no invented target", () => {
  const design = visitLayouts(createSampleDesign({}, { value: 42 }), ["progress-ring"]);
  expect(getVisibleSlots(design)[0]).toMatchObject({
    kind: "progress",
    typedValue: "42",
    target: null,
  });
});

test("sample labels match the number of typed values", () => {
  const design = visitLayouts(createSampleDesign({}, { values: [1, 2, 3] }), ["bar-chart"]);
  expect(resolveTypedContent(design).resolvedSlots.labels.value).toEqual(["Apr", "May", "Jun"]);
});

describe("getLayoutPreviewContent", () => {
  const content = {
    ...resolveTypedContent(createSampleDesign({}, { value: "$42" })),
    design: createSampleDesign({}, { value: BINDING }),
  };

  function getPreviewTexts(layoutId) {
    const preview = getLayoutPreviewContent(content, layoutId, SAMPLE_TIME);
    return getDrawnTexts(renderSample(preview.design, undefined, preview));
  }

  test.each(BUILT_IN_LAYOUT_IDS)("fills every slot of %s", (layoutId) => {
    expect(getPreviewTexts(layoutId).join()).not.toMatch(/[—–]|No /);
  });

  test("shows the user's bound value with a plausible target and change", () => {
    expect(getPreviewTexts("progress-ring").slice(0, 2)).toEqual(["76%", "$42"]);
    expect(getPreviewTexts("number-change").slice(0, 2)).toEqual(["$42", "+12%"]);
  });
});
