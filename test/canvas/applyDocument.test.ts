import * as v from "valibot";

import { getInitialText } from "../../src/canvas/starterCanvas";
import { applyTemplate, linkDesignToTemplate } from "../../src/core/design/applyTemplate";
import { changeLayout } from "../../src/core/design/changeLayout";
import { createDesign } from "../../src/core/design/createDesign";
import { getSlotDefinitions, getVisibleSlots } from "../../src/core/design/slotDefinitions";
import { designSchema } from "../../src/core/schema/design";
import { bindSlot, FETCHED_AT } from "../slots/readSlots";
import { getDrawnTexts, SAMPLE_TIME } from "../support/widgetSamples";
import { applyText, createText, renderWithData, SAMPLE_SLOTS, writeCanvas } from "./canvasSamples";

function writeSlots(slots: object) {
  return writeCanvas(createText("a"), slots);
}

describe("applyCanvas", () => {
  test("declared slots become the design's slots, with their defaults as samples", () => {
    const design = applyText(
      writeSlots({
        monthlyRevenue: SAMPLE_SLOTS.revenue,
        names: { ...SAMPLE_SLOTS.names, label: "Areas" },
      }),
    );
    expect(getSlotDefinitions(design).map(({ label }) => label)).toEqual([
      "Monthly revenue",
      "Areas",
    ]);
    expect(v.parse(designSchema, design).slots).toMatchObject([
      { source: "typed", typedValue: "$8,200", target: 10000, isSample: true },
      { source: "typed", typedValue: "North\nSouth\nEast", isSample: true },
    ]);
  });

  test("an existing slot keeps its binding, and a chart's series keeps its latest rows", () => {
    const slots = [bindSlot("B2"), bindSlot("C", { key: "values", kind: "series" })];
    const text = writeSlots({ value: SAMPLE_SLOTS.count, values: SAMPLE_SLOTS.sales });
    expect(applyText(text, createDesign({ slots })).slots).toEqual(slots);
  });

  test("a field follows its declaration until the user changes it", () => {
    const design = applyText(writeSlots({ goal: { kind: "progress", default: 1, target: 10 } }));
    const text = writeSlots({ goal: { kind: "progress", default: 2, target: 20 } });
    expect(applyText(text, design).slots).toMatchObject([
      { typedValue: "2", target: 20, isSample: true },
    ]);
    const editedDesign = {
      ...design,
      slots: [{ ...design.slots[0], typedValue: "7", isSample: false }],
    };
    expect(applyText(text, editedDesign).slots).toMatchObject([
      { typedValue: "7", target: 20, isSample: false },
    ]);
  });

  test("a built-in layout keeps the canvas with the author's formatting", () => {
    const text = '{"version":1,\n\n\t"root":   {"type":"spacer"}}\n';
    expect(getInitialText(changeLayout(applyText(text), "gauge", SAMPLE_TIME))).toBe(text);
  });

  test("an invalid stored canvas draws a notice", () => {
    const design = createDesign({
      layoutId: "custom",
      canvas: { version: 1, root: createText("{{a}}") },
    });
    expect(getDrawnTexts(renderWithData(design))).toContain("No canvas yet");
  });
});

describe("a linked template", () => {
  const createSnapshot = (payload: string) => ({
    url: "https://example.com/a.json",
    fetchedAt: FETCHED_AT,
    payload,
  });
  const firstSnapshot = createSnapshot(
    writeCanvas(createText("{{count}}"), { count: SAMPLE_SLOTS.count }),
  );
  const updatedSnapshot = createSnapshot(
    writeCanvas(
      createText("{{count}} {{state}} {{revenue}} {{launch.days}} {{names}} {{sales}}", {
        repeat: "names",
      }),
    ),
  );
  const linkedDesign = linkDesignToTemplate(createDesign({ size: "large" }), firstSnapshot);
  const renderTexts = (design, snapshot) =>
    getDrawnTexts(renderWithData(applyTemplate(design, snapshot)));

  test("shows its defaults when linked, and no sample data for the slots of an update", () => {
    expect(renderTexts(linkedDesign, firstSnapshot)).toEqual(["42"]);
    expect(renderTexts(linkedDesign, updatedSnapshot)).toEqual(["42 OK — — — —"]);
  });

  test("a slot that the user fills is kept while hidden, and returns", () => {
    const addedSlot = getVisibleSlots(applyTemplate(linkedDesign, updatedSnapshot)).find(
      ({ key }) => key === "revenue",
    );
    const design = {
      ...linkedDesign,
      slots: [...linkedDesign.slots, { ...addedSlot, typedValue: "5" }],
    };
    expect(addedSlot.target).toBeNull();
    expect(getVisibleSlots(applyTemplate(design, firstSnapshot))).toMatchObject([{ key: "count" }]);
    expect(renderTexts(design, updatedSnapshot)).toEqual(["42 OK 5 — — —"]);
  });

  test("an update cannot reveal the sample of an earlier layout", () => {
    const design = linkDesignToTemplate(
      changeLayout(createDesign(), "gauge", SAMPLE_TIME),
      firstSnapshot,
    );
    expect(
      renderTexts(design, createSnapshot('{ "version": 1, "layoutId": "key-number" }')),
    ).toEqual(["—"]);
  });

  test("never changes a binding", () => {
    const slots = [bindSlot("B2", { key: "count" })];
    const design = linkDesignToTemplate(createDesign({ slots }), firstSnapshot);
    const snapshot = createSnapshot(
      writeSlots({ count: { kind: "text", default: "a", format: "0%" } }),
    );
    expect(applyTemplate(design, snapshot).slots).toEqual(slots);
  });

  test.each([null, createSnapshot("{"), { ...updatedSnapshot, url: "https://example.com/b.json" }])(
    "keeps the layout without a usable snapshot (%#)",
    (snapshot) => {
      expect(applyTemplate(linkedDesign, snapshot)).toBe(linkedDesign);
    },
  );
});
