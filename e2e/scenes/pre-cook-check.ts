import type { Page } from "@playwright/test";
import { getVisibleText } from "../support/get-visible-text";
import type { Scene } from "../support/scene";

const requestCook = (page: Page) => page.getByRole("button", { name: "Cook with this" }).click();

export const scenes: Scene[] = [
  {
    name: "warnings",
    dataSet: "sample",
    path: "/blends/chicken-curry",
    async open(page) {
      await requestCook(page);
      await getVisibleText(page, "Out of stock").waitFor();
    },
  },
  {
    name: "no-warnings",
    dataSet: "edge-cases",
    isPro: true,
    path: "/blends/piece-only",
    async open(page) {
      await requestCook(page);
      await page.getByRole("button", { name: /to my stock$/ }).click();
      await page.getByText("Every spice is in stock and fresh").waitFor();
    },
  },
  {
    name: "unfinished-cook",
    dataSet: "sample",
    path: "/blends/tadka-dal",
    async open(page) {
      await requestCook(page);
      await page.getByText("Still cooking this?").waitFor();
    },
  },
];
