import type { Page } from "@playwright/test";

const STABLE_FRAME_COUNT = 4;

/** Waits until images have loaded and the DOM has stopped changing. */
export async function waitForRender(page: Page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === "lazy"),
  );

  await page.evaluate(async (stableFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => {
      frameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    // A continuous animation never stops changing the DOM.
    const deadline = performance.now() + 2_000;
    while (frameCount++ < stableFrameCount && performance.now() < deadline) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
