/** The memory goal depends on these modules staying unevaluated; `npm run bench:runtime` measures it. */
import { createSlot } from "../../src/core/schema/slot";
import { createCsvResponse } from "../support/fakeConnectionSource";
import { createMemoryServices } from "../support/memoryServices";
import { launchApp, SHEET_URL } from "../support/testApp";
import { getDrawnTexts } from "../support/widgetSamples";

jest.useFakeTimers();

const LAZY_MODULES = [
  "fastest-levenshtein",
  "jsonc-parser/lib/esm/main.js",
  "lodash/get",
  "numfmt",
  "unicode-segmenter/grapheme",
  "../../src/core/canvas/canvasSchema",
];

test("a timeline of a dated sheet evaluates no lazy module", async () => {
  const app = await launchApp();
  const { device } = app;
  const csv = 'Date,Sales\r\n2027-03-01,"1.200,50 €"\r\n2027-03-02,"80,00 €"';
  device.network.setResponse(SHEET_URL, createCsvResponse(csv));
  const connectionId = await app.saveConnection({ type: "sheet", url: SHEET_URL });
  const binding = { source: "column", connectionId };
  const slots = [
    createSlot({ key: "values", kind: "series", selector: "B", ...binding }),
    createSlot({ key: "labels", kind: "list", selector: "A", format: "mmm d", ...binding }),
  ];
  const designId = await app.addDesign({ layoutId: "value-list", title: "Café – Süd", slots });

  jest.resetModules();
  for (const name of LAZY_MODULES) {
    jest.doMock(name, () => {
      throw new Error(`Module ${name} was evaluated.`);
    });
  }
  const { buildTimeline } = require("../../src/core/timeline/buildTimeline");
  const services = createMemoryServices(device);
  const { entries } = await buildTimeline(
    { ...services.widgetBridge, ...services.device, ...device.network },
    { designId, size: "medium", width: 338, height: 158, refreshPolicy: "always" },
  );
  expect(getDrawnTexts(entries[0].displayList)).toEqual(
    expect.arrayContaining(["Mar 1", "1.200,50 €"]),
  );
  expect(entries[0].displayList.accessibilityLabel).not.toMatch(/out of date/);
});
