/** Checks that the built runtime.js gives the same timeline in JavaScriptCore as in Node. */
import assert from "node:assert/strict";
import { test } from "node:test";

import { createTemplateDesign, TEMPLATES } from "../../src/catalog/templates";
import { createSlot } from "../../src/core/schema/slot";
import {
  createCsvResponse,
  createJsonResponse,
  createRedirect,
  createResponse,
} from "../support/fakeConnectionSource";
import { ENDPOINT_URL, SHEET_URL } from "../support/testApp";
import { runInJsc, runInNode, runScenario, type Scenario } from "./scenario";

// Scenarios run on March 10, 2027. The offset's half hour exposes any use of UTC days.
process.env.TZ = "America/St_Johns";

const REDIRECT_URL = "https://cdn.example.org/export";
const NUMBER_SCENARIO: Scenario = {
  connection: { authMode: "bearer", secret: "first-token" },
  design: {
    title: "Café 東京 👩‍👩‍👧",
    slots: [
      createSlot({ key: "value", kind: "number", source: "cell", selector: "value" }),
      createSlot({ key: "caption", kind: "text", source: "cell", selector: "caption" }),
    ],
  },
  appResponse: createJsonResponse({ value: 42, caption: "Users" }),
};

async function runInBothEngines(scenario: Scenario) {
  const { timeline, requests } = await runScenario(scenario, runInJsc);
  const expected = await runScenario(scenario, runInNode);
  assert.deepEqual(timeline, expected.timeline);
  assert.deepEqual(requests, expected.requests);
  const labels = timeline?.entries.map((entry) => entry.displayList.accessibilityLabel);
  return { timeline, requests, labels };
}

test("a good fetch", async () => {
  const responses = {
    [ENDPOINT_URL]: createJsonResponse({ value: 1234.5, caption: "first-token" }),
  };
  const { labels, requests } = await runInBothEngines({ ...NUMBER_SCENARIO, responses });
  assert.match(labels[0], /1,234\.5/);
  assert.doesNotMatch(labels[0], /out of date|first-token/);
  assert.equal(requests[0].headers.Authorization, "Bearer first-token");
});

test("a failed fetch", async () => {
  const responses = { [ENDPOINT_URL]: createResponse(503) };
  const { labels } = await runInBothEngines({ ...NUMBER_SCENARIO, responses });
  assert.match(labels[0], /42.*out of date/);
});

test("a sheet behind a redirect", async () => {
  const slots = [
    createSlot({ key: "value", kind: "number", source: "column", selector: "B", aggregate: "sum" }),
  ];
  const { labels } = await runInBothEngines({
    connection: { type: "sheet", url: SHEET_URL },
    design: { slots },
    responses: {
      [`${SHEET_URL}export`]: createRedirect(REDIRECT_URL),
      [REDIRECT_URL]: createCsvResponse('Posten,Betrag\r\nMiete,"1.200,50 €"\r\nStrom,"80,00 €"'),
    },
  });
  assert.match(labels[0], /1\.280,50 €/);
});

test("a template URL", async () => {
  const root = { type: "text", text: "Total {{value}}" };
  const template = { version: 1, slots: { value: { kind: "number" } }, root };
  const { labels } = await runInBothEngines({
    ...NUMBER_SCENARIO,
    design: { ...NUMBER_SCENARIO.design, templateUrl: REDIRECT_URL },
    responses: { [REDIRECT_URL]: createJsonResponse(template) },
  });
  assert.match(labels[0], /Total 42/);
});

test("a midnight", async () => {
  const slots = [createSlot({ key: "date", kind: "date", typedValue: "2027-04-25" })];
  const { timeline, labels } = await runInBothEngines({ design: { layoutId: "countdown", slots } });
  assert.equal(timeline.entries[1].date, Date.parse("2027-03-11T00:00-03:30"));
  assert.match(labels[0], /\b46\b/);
  assert.match(labels[1], /\b45\b/);
});

test("a script failure still completes", async () => {
  const { timeline } = await runInBothEngines({
    ...NUMBER_SCENARIO,
    editAppGroup: (files, designId) => files.set(`published/designs/${designId}.json`, "{"),
  });
  assert.equal(timeline, null);
});

test("every bundled template", async () => {
  for (const template of TEMPLATES) {
    const design = createTemplateDesign(template, "medium", Date.parse("2027-03-10T12:00Z"));
    assert.notEqual((await runInBothEngines({ design })).timeline, null, template.id);
  }
});
