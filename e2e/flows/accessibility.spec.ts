import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { SMALL_PHONE_VIEWPORT } from "../support/browser";
import { listScenes, openScene } from "../support/scene";
import { test } from "../support/test";
import { waitForRender } from "../support/wait-for-render";

const MIN_TARGET_SIZE = 44;
const TARGET_ROLES = ["button", "link", "checkbox", "radio", "switch", "tab", "menuitem", "slider"];
const TARGET_SELECTOR = [
  "a[href], button, input, textarea, select",
  ...TARGET_ROLES.map((role) => `[role="${role}"]`),
].join();

async function listSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  // Legacy mode runs in the page itself. The default opens a second page, which only iframes need.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements.flatMap((element) => {
          if (element.closest('[aria-hidden="true"], [inert]')) return [];
          const { width, height } = element.getBoundingClientRect();
          if (Math.round(Math.min(width, height)) >= minSize) return [];
          return [`${element.ariaLabel ?? element.textContent}: ${width} × ${height}`];
        }),
      MIN_TARGET_SIZE,
    );
}

for (const scene of listScenes()) {
  test(`${scene.name} is accessible`, async ({ page }) => {
    await openScene(page, scene);
    await waitForRender(page);
    expect.soft(await listSeriousViolations(new AxeBuilder({ page })), "light theme").toEqual([]);
    expect.soft(await listSmallTargets(page), "small touch targets at 390 pt").toEqual([]);

    await page.emulateMedia({ colorScheme: "dark" });
    await waitForRender(page);
    // The themes differ only in colour.
    const colorRules = new AxeBuilder({ page }).withRules(["color-contrast", "link-in-text-block"]);
    expect.soft(await listSeriousViolations(colorRules), "dark theme").toEqual([]);

    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await waitForRender(page);
    expect.soft(await listSmallTargets(page), "small touch targets at 320 pt").toEqual([]);
  });
}
