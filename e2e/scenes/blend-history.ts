import type { Page } from "@playwright/test";
import { buildReadScenes } from "../support/read-scenes";
import type { Scene } from "../support/scene";

const getPath = (blendId: string) => `/blends/${blendId}/history`;
const getLatestVersionRow = (page: Page) => page.getByRole("button", { name: /^v\d+,/ }).first();
const waitForVersions = (page: Page) => getLatestVersionRow(page).waitFor();

export const scenes: Scene[] = [
  { name: "filled", dataSet: "sample", path: getPath("chicken-curry"), open: waitForVersions },
  { name: "no-cooks", dataSet: "sample", path: getPath("keema"), open: waitForVersions },
  {
    name: "one-cook",
    dataSet: "sample",
    path: getPath("keema"),
    async open(page) {
      await page.getByRole("button", { name: "Cook with this" }).click();
      await page.getByRole("button", { name: "Continue" }).click();
      await page.waitForURL(/\/logs\//);
      await page.getByRole("button", { name: "Back", exact: true }).click();
      await page.getByText("One more cook to go").waitFor();
    },
  },
  { name: "no-ratings", dataSet: "edge-cases", path: getPath("piece-only"), open: waitForVersions },
  { name: "partial-ratings", dataSet: "edge-cases", path: getPath("long"), open: waitForVersions },
  { name: "many-cooks", dataSet: "500-logs", path: getPath("generated-1"), open: waitForVersions },
  {
    name: "cook-picker",
    dataSet: "500-logs",
    path: getPath("generated-1"),
    async open(page) {
      await page.getByRole("button", { name: /^Compare from/ }).click();
      await page.getByRole("radio", { name: /^Cook 249/ }).waitFor();
    },
  },
  {
    name: "version-changes",
    dataSet: "sample",
    path: getPath("chicken-curry"),
    async open(page) {
      await getLatestVersionRow(page).click();
      await page.getByText("Changes from version 2").waitFor();
    },
  },
  ...buildReadScenes({ dataSet: "empty", path: getPath("keema") }, "this blend"),
];
