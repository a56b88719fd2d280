/** Locators and gestures of the Library and the Editor. */
import type { Locator } from "@playwright/test";

import { type App, getTile } from "./designFlows";

export function getPreview(app: App) {
  return app.getByTestId("editor-preview").filter({ visible: true });
}

/** Returns the content, paint and bounds of each shape that a widget draws. */
export function readDrawing(widget: Locator) {
  return widget.locator("svg :is(path, image, text):not(defs *)").evaluateAll((elements) =>
    elements.map((element) => {
      const { x, y, width, height } = (element as SVGGraphicsElement).getBBox();
      const { fill, fillOpacity } = getComputedStyle(element);
      const content = element.getAttribute("href") ?? element.textContent;
      return { content, fill, fillOpacity, bounds: [x, y, width, height].map(Math.round) };
    }),
  );
}

/** Drags between two points, given as fractions of `target`'s width and height. */
export async function dragWithin(target: Locator, from: number[], to: number[]) {
  await target.hover();
  const { mouse } = target.page();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.move(x + from[0] * width, y + from[1] * height);
  await mouse.down();
  await mouse.move(x + to[0] * width, y + to[1] * height, { steps: 6 });
  await mouse.up();
}

export async function chooseDesignAction(app: App, designName: string, action: string) {
  const tile = getTile(app, designName);
  const menu = app.getByRole("dialog", { name: designName, exact: true });
  await tile.hover();
  await tile.page().mouse.down();
  await menu.waitFor();
  await tile.page().mouse.up();
  await menu.getByRole("button", { name: action }).click();
  await menu.waitFor({ state: "hidden" });
}

export async function deleteDesign(app: App, designName: string) {
  await chooseDesignAction(app, designName, "Delete");
  await app.getByRole("button", { name: "Delete design" }).click();
  await app.getByRole("dialog").waitFor({ state: "hidden" });
}
