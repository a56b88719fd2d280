import { createSampleDesigns } from "../../src/catalog/templates";
import { bindSlot } from "../../src/connections/picker/bindSlot";
import { proposeAggregate, proposeNames } from "../../src/connections/picker/fieldProposals";
import { getVisibleSlots } from "../../src/core/design/slotDefinitions";
import { changeSlot } from "../../src/editor/content/slotEdits";
import { createConnectionData } from "./connectionData";

const data = createConnectionData("Day,Km,Goal,Done,Cents\nMon,5,6,45%,100\nTue,8,9,80%,250");

function createDraft(templateId) {
  return createSampleDesigns([templateId], Date.UTC(2027, 0, 1))[0];
}

function getSlot(design, key) {
  return design.slots.find((slot) => slot.key === key);
}

function editSlot(design, key, change) {
  return changeSlot(design, getSlot(design, key), change);
}

function bindField(draft, key, selector, aggregate = null) {
  const slot = getSlot(draft, key);
  const previousData = slot.source === "typed" ? null : data;
  const source = /\d/.test(selector) ? "cell" : "column";
  return bindSlot(
    { draft, slots: getVisibleSlots(draft), slot, data, previousData },
    { source, selector, aggregate },
  );
}

describe("bindSlot", () => {
  test("replaces the sample title, caption and format, and follows a later binding", () => {
    const design = bindField(createDraft("monthly-revenue"), "value", "B2");
    expect(getSlot(design, "value")).toMatchObject({
      format: null,
      typedValue: null,
      isSample: false,
    });
    expect([design.title, getSlot(design, "caption").typedValue]).toEqual(["Mon", "Km"]);

    const reboundDesign = bindField(design, "value", "E");
    expect([reboundDesign.title, getSlot(reboundDesign, "caption").typedValue]).toEqual([
      "Cents",
      null,
    ]);
  });

  test("keeps the user's title, and names the field in a sample caption instead", () => {
    const design = bindField({ ...createDraft("monthly-revenue"), title: "Steps" }, "value", "B");
    expect([design.title, getSlot(design, "caption").typedValue]).toEqual(["Steps", "Km"]);
  });

  test("keeps the user's caption and labels", () => {
    const captioned = editSlot(createDraft("monthly-revenue"), "caption", { typedValue: "mine" });
    expect(getSlot(bindField(captioned, "value", "B"), "caption").typedValue).toBe("mine");
    const labeled = editSlot(createDraft("running-week"), "labels", { typedValue: "a\nb" });
    expect(getSlot(bindField(labeled, "values", "B"), "labels").source).toBe("typed");
  });

  test("never compares a bound value with a sample", () => {
    const latest = bindField(createDraft("new-signups"), "value", "B");
    expect(getSlot(latest, "previousValue")).toMatchObject({
      selector: "B",
      aggregate: "previous",
    });
    expect(getSlot(bindField(latest, "value", "E"), "previousValue").selector).toBe("E");
    for (const design of [
      bindField(latest, "value", "B", "sum"),
      editSlot(latest, "value", { aggregate: "sum" }),
      bindField(createDraft("new-signups"), "value", "B2"),
    ]) {
      expect(getSlot(design, "previousValue")).toMatchObject({ source: "typed", typedValue: null });
    }
  });

  test("keeps the format and scale only for the same field, and not for its count", () => {
    const formatting = { format: "$0.00", scaleFactor: 0.01 };
    const design = editSlot(
      bindField(createDraft("monthly-revenue"), "value", "E"),
      "value",
      formatting,
    );
    expect(getSlot(bindField(design, "value", "E", "sum"), "value")).toMatchObject(formatting);
    for (const changedDesign of [
      bindField(design, "value", "B"),
      bindField(design, "value", "E", "count"),
      editSlot(design, "value", { aggregate: "count" }),
      editSlot(design, "value", { source: "typed" }),
    ]) {
      expect(getSlot(changedDesign, "value")).toMatchObject({ format: null, scaleFactor: null });
    }
  });

  test("renames a new design that has its template's name, and keeps the user's name", () => {
    const draft = { ...createDraft("monthly-revenue"), savedAt: null };
    const savedDraft = { ...draft, savedAt: draft.createdAt };
    expect(bindField(savedDraft, "value", "B").name).toBe("Monthly revenue");
    const design = bindField(draft, "value", "B");
    expect(design.name).toBe("Km");
    expect(bindField(design, "value", "E").name).toBe("Cents");
    expect(bindField({ ...draft, name: "Training" }, "value", "B").name).toBe("Training");
  });

  test("replaces a sample target, and keeps the user's while the unit is the same", () => {
    const draft = createDraft("daily-steps");
    expect(getSlot(bindField(draft, "value", "B3"), "value")).toMatchObject({
      target: null,
      targetSelector: "C3",
    });
    expect(getSlot(bindField(draft, "value", "B"), "value")).toMatchObject({
      target: null,
      targetSelector: null,
    });

    const targeted = editSlot(draft, "value", { target: 20 });
    expect(getSlot(bindField(targeted, "value", "B3"), "value")).toMatchObject({
      target: 20,
      targetSelector: null,
    });
    expect(getSlot(bindField(targeted, "value", "D3"), "value")).toMatchObject({
      target: null,
      targetSelector: null,
    });
  });
});

describe("changeSlot", () => {
  test("applies a scale to every slot that reads the same field", () => {
    const design = editSlot(bindField(createDraft("new-signups"), "value", "E"), "value", {
      scaleFactor: 0.01,
    });
    expect(getSlot(design, "previousValue").scaleFactor).toBe(0.01);
  });

  test.each([
    ["1200", "$#,##0"],
    ["plenty", "$#,##0"],
    ["€30", null],
    ["45%", null],
  ])("typing %s over a dollar sample leaves the format %s", (typedValue, format) => {
    const design = editSlot(createDraft("monthly-revenue"), "value", { typedValue });
    expect(getSlot(design, "value")).toMatchObject({ format, isSample: false });
  });

  test("keeps a percent target while the value is retyped", () => {
    let design = editSlot(createDraft("daily-steps"), "value", { typedValue: "45%" });
    expect(getSlot(design, "value").target).toBeNull();
    design = editSlot(design, "value", { target: 0.8 });
    for (const typedValue of [null, "5", "50", "50%"])
      design = editSlot(design, "value", { typedValue });
    expect(getSlot(design, "value").target).toBe(0.8);
  });
});

describe("proposeNames", () => {
  const endpoint = createConnectionData({
    coins: [{ name: "Bitcoin", current_price: 9 }],
    value: 1,
  });

  test.each([
    ["coins[0].current_price", ["Bitcoin", "Current price"]],
    ["coins[-1].current_price", ["Current price"]],
    ["value", ["My data"]],
  ])("%s", (selector, expectedNames) => {
    expect(proposeNames(endpoint, { source: "cell", selector })).toEqual(expectedNames);
  });
});

test.each([
  ["B", "number", "sum"],
  ["C", "number", null],
  ["B", "text", null],
])("proposeAggregate for column %s of a budget in a %s slot is %s", (selector, kind, expected) => {
  const budget = createConnectionData("Item,Cost,Balance\nRent,900,100\nFood,30,70\nTotal,930,");
  expect(proposeAggregate(budget, { source: "column", selector }, kind)).toBe(expected);
});
