/** The Playwright fixtures that every end-to-end test uses. */
import { test as baseTest, expect, type Locator } from "@playwright/test";

import { getNewButton } from "./designFlows";
import { createDevice } from "./device";
import { createHomeScreen } from "./homeScreen";
import { createSources } from "./sources";

type Fixtures = {
  consoleErrorCheck: void;
  device: Awaited<ReturnType<typeof createDevice>>;
  sources: Awaited<ReturnType<typeof createSources>>;
  /** The app, opened at the Library. To seed first, use `device` and `page.goto` instead. */
  app: Locator;
  /** The simulated Home Screen, in a second tab. */
  homeScreen: ReturnType<typeof createHomeScreen>;
};

export { expect };

export const test = baseTest.extend<Fixtures>({
  consoleErrorCheck: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on("weberror", (webError) => errors.push(String(webError.error())));
      context.on("console", (message) => {
        if (message.type() === "error") errors.push(message.text());
      });
      await provide();
      expect(errors, "console errors").toEqual([]);
    },
    { auto: true },
  ],
  device: [async ({ page }, provide) => provide(await createDevice(page)), { auto: true }],
  sources: [
    async ({ context, baseURL }, provide) => provide(await createSources(context, baseURL!)),
    { auto: true },
  ],
  async app({ page }, provide) {
    await page.goto("/");
    await getNewButton(page).waitFor();
    await provide(page.locator("body"));
  },
  async homeScreen({ context, page }, provide) {
    const panelsPage = await context.newPage();
    await panelsPage.setViewportSize({ width: 1400, height: 960 });
    await panelsPage.goto("/?panels");
    await page.bringToFront();
    await provide(createHomeScreen(panelsPage));
  },
});
