import type { Page } from "@playwright/test";
import { buildReadScenes } from "../support/read-scenes";
import type { Scene } from "../support/scene";

const SAMPLE_BLEND = { dataSet: "sample", path: "/blends/chicken-curry" } as const;

const waitForBlend = (page: Page) => page.getByText("Simplest ratio").waitFor();

export const scenes: Scene[] = [
  { name: "filled", ...SAMPLE_BLEND, open: waitForBlend },
  { name: "long", dataSet: "edge-cases", path: "/blends/long", open: waitForBlend },
  { name: "piece-only", dataSet: "edge-cases", path: "/blends/piece-only", open: waitForBlend },
  {
    name: "versions",
    ...SAMPLE_BLEND,
    async open(page) {
      await page.getByRole("button", { name: "Version 3" }).click();
      await page.getByRole("radio", { name: "Version 1" }).waitFor();
    },
  },
  {
    name: "menu",
    ...SAMPLE_BLEND,
    async open(page) {
      await page.getByRole("button", { name: "More actions" }).click();
      await page.getByRole("button", { name: "Duplicate" }).waitFor();
    },
  },
  {
    name: "delete",
    ...SAMPLE_BLEND,
    async open(page) {
      await page.getByRole("button", { name: "More actions" }).click();
      await page.getByRole("button", { name: "Delete blend" }).click();
      await page.getByText("and its 6 logs").waitFor();
    },
  },
  ...buildReadScenes(SAMPLE_BLEND, "this blend"),
  {
    name: "not-found",
    dataSet: "empty",
    path: "/blends/unknown",
    open: (page) => page.getByText("Couldn't find this blend").waitFor(),
  },
];
