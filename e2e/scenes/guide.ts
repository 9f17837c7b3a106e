import { expect, type Page } from "@playwright/test";
import type { Scene } from "../support/scene";

const CARD_TITLES = [
  "Write your blend",
  "Cook for any table",
  "Rate the result",
  "See what changed",
  "Make it better",
];

async function showCard(page: Page, cardIndex: number) {
  for (const [index, name] of CARD_TITLES.slice(0, cardIndex + 1).entries()) {
    if (index > 0) await page.getByRole("button", { name: "Next" }).click();
    await expect(page.getByRole("heading", { name })).toBeInViewport({ ratio: 1 });
  }
}

export const scenes: Scene[] = [
  ...CARD_TITLES.map(
    (_, index): Scene => ({
      name: `card-${index + 1}`,
      dataSet: "fresh-install",
      open: (page) => showCard(page, index),
    }),
  ),
  { name: "replay", dataSet: "empty", path: "/guide", open: (page) => showCard(page, 0) },
  {
    name: "hint",
    dataSet: "fresh-install",
    async open(page) {
      await showCard(page, CARD_TITLES.length - 1);
      await page.getByRole("button", { name: "Start" }).click();
      await page.getByText(/^Tip 1 of 4/).waitFor();
    },
  },
];
