/** Writes what the TypeScript code produces today, for the Swift tests to decode. */
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { BACKGROUNDS } from "../../src/core/appearance/backgrounds";
import { applyLookChange } from "../../src/core/appearance/lookChange";
import { STYLES } from "../../src/core/appearance/styles";
import { LAYOUTS } from "../../src/core/layouts/layouts";
import { WIDGET_SIZES } from "../../src/core/schema/design";
import { saveDraft } from "../../src/store/designThunks";
import { startApp } from "../../src/store/lifecycleThunks";
import { createMemoryDevice } from "../support/memoryServices";
import { FULL_TONAL_RANGE } from "../support/photos";
import { createApp, loadWidget } from "../support/testApp";
import { createSampleDesign, renderSample, SAMPLE_VALUES } from "../support/widgetSamples";

const NOW = Date.parse("2026-03-01T12:00:00Z");
const backgroundId = BACKGROUNDS[0].id;

/** Every layout in every size and style, over a scene and over a photo. */
function* generateDisplayLists() {
  for (const layoutId of Object.keys(LAYOUTS)) {
    for (const size of WIDGET_SIZES) {
      for (const styleId of Object.keys(STYLES)) {
        const fields = { layoutId, size, styleId, backgroundId };
        const scene = createSampleDesign(fields, SAMPLE_VALUES.ordinary);
        const photo = applyLookChange(scene, {
          type: "photo",
          fileName: "a.jpg",
          aspectRatio: 1.5,
          tonalRange: FULL_TONAL_RANGE,
        });
        for (const [name, design] of Object.entries({ scene, photo })) {
          const filePath = `display-lists/${layoutId}.${size}.${styleId}.${name}.json`;
          yield [filePath, JSON.stringify(renderSample(design))];
        }
      }
    }
  }
}

/** Saves a medium countdown through the store, then builds its timeline as a small widget. */
async function createPublicationFiles() {
  const app = createApp({ ...createMemoryDevice(), now: NOW });
  await app.dispatch(startApp());
  app.services.device.createId = () => "launch";
  const fields = { name: "Launch 🚀", size: "medium", layoutId: "countdown", backgroundId };
  const designId = app.openNewDraft(createSampleDesign(fields, { date: "2026-03-11" }));
  await app.dispatch(saveDraft(designId));
  const input = {
    designId,
    size: "small",
    width: 170,
    height: 170,
    isPreview: false,
    refreshPolicy: "if-due",
    requestedAt: NOW,
  };
  const { timeline } = await loadWidget(app.device, designId, input);
  return [
    ["timeline-input.json", JSON.stringify(input)],
    ["timeline.json", JSON.stringify(timeline)],
    ...[...app.device.appGroup].map(([filePath, contents]) => [`app-group/${filePath}`, contents]),
  ];
}

export async function writeFixtures(outputDirectory) {
  const files = [...generateDisplayLists(), ...(await createPublicationFiles())];
  for (const [filePath, contents] of files) {
    const outputPath = path.join(outputDirectory, filePath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, contents);
  }
}
