import { expect, type Locator, type Page, test } from "@playwright/test";
import { openApp } from "../support/app";

/** Scrolls by one screen at a time until `cards` have shown `cardCount` different texts. */
async function scrollThroughCards(page: Page, cards: Locator, cardCount: number) {
  const seenTexts = new Set<string>();
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    for (const text of await cards.allTextContents()) seenTexts.add(text);
    expect(seenTexts.size).toBeGreaterThanOrEqual(cardCount);
  }).toPass({ intervals: [100], timeout: 60_000 });
}

const getLogCards = (page: Page) => page.getByRole("button", { name: /· v\d/ });

test("Blend List scrolls to the last of 20 blends", async ({ page }) => {
  await openApp(page, { dataSet: "500-logs" });
  await scrollThroughCards(page, page.getByRole("button", { name: /\d spices/ }), 20);
});

test("Log List mounts at most 40 cards after 100 have scrolled past", async ({ page }) => {
  await openApp(page, { dataSet: "500-logs", path: "/logs" });
  await scrollThroughCards(page, getLogCards(page), 100);
  await expect.poll(() => getLogCards(page).count()).toBeLessThanOrEqual(40);
});

test("Log List keeps its scroll position while a log is open", async ({ page }) => {
  await openApp(page, { dataSet: "500-logs", path: "/logs" });
  await scrollThroughCards(page, getLogCards(page), 60);
  const cardText = await getLogCards(page).last().textContent();
  const card = getLogCards(page).filter({ hasText: cardText ?? "" });
  // React Native Web reports the offset again 100 ms after a scroll, which must precede the release.
  await card.click({ delay: 300 });

  await page.getByRole("button", { name: "Back" }).click();

  await expect(card).toBeInViewport();
});

test("Log List shows the results of a search from their top", async ({ page }) => {
  await openApp(page, { dataSet: "500-logs", path: "/logs" });
  await scrollThroughCards(page, getLogCards(page), 60);

  await page.getByRole("searchbox", { name: "Search notes" }).fill("a");

  await expect(getLogCards(page).first()).toBeInViewport();
});
