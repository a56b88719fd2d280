/** Drives the simulated Home Screen. */
import { expect, type Page } from "@playwright/test";

import type { WidgetSize } from "../../../src/core/schema/design";

/** `page` shows the dev page, with or without the app's frame. */
export function createHomeScreen(page: Page) {
  const locator = page.getByRole("region", { name: "Home Screen" });
  const widgets = locator.getByRole("figure");
  const waitForTimelines = () => expect(locator.locator("[aria-busy=true]")).toHaveCount(0);

  return {
    /** Resolves to the drawn widget; clicking it opens its design in the app. */
    async addWidget(designName: string, size: WidgetSize = "small") {
      await locator.waitFor();
      const widget = widgets.nth(await widgets.count());
      await locator.getByRole("button", { name: `Add ${size} widget` }).click();
      await widget.getByRole("combobox", { name: "Design" }).selectOption({ label: designName });
      await waitForTimelines();
      return widget.getByTestId("widget");
    },
    async refresh() {
      await locator.getByRole("button", { name: "Refresh", exact: true }).click();
      await waitForTimelines();
    },
  };
}
