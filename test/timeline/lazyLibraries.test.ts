/** The memory goal depends on these modules staying unevaluated; `npm run bench:runtime` measures it. */
import { BUILT_IN_LAYOUT_IDS, WIDGET_SIZES } from "../../src/core/schema/design";
import { createSlot } from "../../src/core/schema/slot";
import { DATE_FORMAT_PRESETS, NUMBER_FORMAT_PRESETS } from "../../src/core/slots/formatPresets";
import { createCsvResponse } from "../support/fakeConnectionSource";
import { createMemoryServices } from "../support/memoryServices";
import { launchApp, SHEET_URL } from "../support/testApp";
import { createSampleDesign, getDrawnTexts, SAMPLE_VALUES } from "../support/widgetSamples";

jest.useFakeTimers();

const LAZY_MODULES = [
  "fastest-levenshtein",
  "jsonc-parser/lib/esm/main.js",
  "lodash/get",
  "numfmt",
  "unicode-segmenter/grapheme",
  "../../src/core/canvas/canvasSchema",
];

/** Applies to the modules that are required after this call. */
function forbidLazyModules() {
  jest.resetModules();
  for (const name of LAZY_MODULES) {
    jest.doMock(name, () => {
      throw new Error(`Module ${name} was evaluated.`);
    });
  }
}

afterEach(() => {
  for (const name of LAZY_MODULES) jest.dontMock(name);
});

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

  forbidLazyModules();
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

test.each(BUILT_IN_LAYOUT_IDS)("layout %s evaluates no lazy module", (layoutId) => {
  forbidLazyModules();
  const { renderSample } = require("../support/widgetSamples");
  for (const size of WIDGET_SIZES) {
    const design = createSampleDesign({ layoutId, size }, SAMPLE_VALUES.ordinary);
    expect(renderSample(design).accessibilityLabel).toMatch(/^Monthly revenue, [^—]+$/);
  }
});

test.each([
  ["key-number", "value", "-1234.5", NUMBER_FORMAT_PRESETS],
  ["countdown", "date", "2027-07-22", DATE_FORMAT_PRESETS],
])(
  "the format presets of layout %s evaluate no lazy module",
  (layoutId, key, typedValue, presets) => {
    forbidLazyModules();
    const { resolveTypedContent } = require("../support/widgetSamples");
    for (const { format } of presets) {
      const design = createSampleDesign({ layoutId }, { [key]: { typedValue, format } });
      expect(String(resolveTypedContent(design).resolvedSlots[key].value)).toBe(typedValue);
    }
  },
);
