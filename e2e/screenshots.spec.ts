import { join } from "node:path";
import type { Page } from "@playwright/test";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "./support/browser";
import { listScenes, openScene } from "./support/scene";
import { test } from "./support/test";
import { waitForRender } from "./support/wait-for-render";

const OUTPUT_DIRECTORY = join(__dirname, "../screenshots");
const MAX_CAPTURE_HEIGHT = 8_000;

async function captureScreen(page: Page, name: string) {
  await waitForRender(page);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/** Screens scroll inside the page, so Playwright's `fullPage` option captures only one viewport. */
function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll("div")]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => !element.closest('[aria-hidden="true"], [inert]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

for (const scene of listScenes()) {
  test(scene.name, async ({ page }) => {
    await openScene(page, scene);

    await captureScreen(page, `${scene.name}-light-390`);
    const contentHeight = PHONE_VIEWPORT.height + (await measureOverflowHeight(page));
    // This order changes the theme or the size between captures, never both.
    await page.emulateMedia({ colorScheme: "dark" });
    await captureScreen(page, `${scene.name}-dark-390`);
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await captureScreen(page, `${scene.name}-dark-320`);
    await page.emulateMedia({ colorScheme: "light" });
    await captureScreen(page, `${scene.name}-light-320`);
    await page.setViewportSize({
      ...PHONE_VIEWPORT,
      height: Math.min(contentHeight, MAX_CAPTURE_HEIGHT),
    });
    await captureScreen(page, `${scene.name}-tall`);
  });
}
