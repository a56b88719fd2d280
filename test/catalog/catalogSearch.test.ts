import { searchBackgrounds, searchTemplates } from "../../src/catalog/catalogSearch";
import { TEMPLATES } from "../../src/catalog/templates";
import { BACKGROUNDS } from "../../src/core/appearance/backgrounds";

const getNames = (items) => items.map(({ name }) => name);

test("a blank query finds everything, with the plain color first", () => {
  expect(searchTemplates("  ")).toEqual(TEMPLATES);
  expect(getNames(searchBackgrounds(""))).toEqual(["Plain color", ...getNames(BACKGROUNDS)]);
});

test("every template and background is found by its own name", () => {
  for (const template of TEMPLATES) expect(searchTemplates(template.name)).toContain(template);
  for (const scene of BACKGROUNDS) expect(searchBackgrounds(scene.name)).toContain(scene);
});

test("each mood finds exactly the backgrounds that are tagged with it", () => {
  for (const mood of new Set(BACKGROUNDS.flatMap(({ moods }) => moods))) {
    const expectedBackgrounds = BACKGROUNDS.filter(({ moods }) => moods.includes(mood));
    expect(searchBackgrounds(` ${mood.toUpperCase()} `)).toEqual(expectedBackgrounds);
  }
});

test.each([
  ["terraz", ["Terrazzo"]],
  ["ridges misty", ["Misty Ridges"]],
  ["cozy, light", ["Linen"]],
  ["Auróra", ["Aurora"]],
  ["plain", ["Plain color"]],
  ["constructor", []],
])("the background query %j finds %j", (query, expectedNames) => {
  expect(getNames(searchBackgrounds(query))).toEqual(expectedNames);
});

test.each([
  [" REVEN ", ["Monthly revenue", "Revenue growth"]],
  ["money gauges", ["Grocery budget"]],
  ["donut (", ["Monthly spending"]],
  ["no such template", []],
])("the template query %j finds %j", (query, expectedNames) => {
  expect(getNames(searchTemplates(query))).toEqual(expectedNames);
});
