import type { Page } from "@playwright/test";
import { buildReadScenes } from "../support/read-scenes";
import type { Scene } from "../support/scene";

const LOG_PATH = "/share-card?logId=chicken-curry-log-6";

const getSaveButton = (page: Page) => page.getByRole("button", { name: "Save to photos" });
const waitForCard = (page: Page) => getSaveButton(page).waitFor();

export const scenes: Scene[] = [
  { name: "log", dataSet: "sample", path: LOG_PATH, open: waitForCard },
  {
    name: "blend",
    dataSet: "sample",
    path: "/share-card?versionId=keema-v1&servings=6",
    open: waitForCard,
  },
  { name: "long", dataSet: "edge-cases", path: "/share-card?logId=long-log-6", open: waitForCard },
  {
    name: "permission-denied",
    dataSet: "sample",
    path: LOG_PATH,
    options: { photoLibrary: "denied" },
    async open(page) {
      await getSaveButton(page).click();
      await page.getByRole("button", { name: "Open settings" }).waitFor();
    },
  },
  ...buildReadScenes({ dataSet: "empty", path: LOG_PATH }, "this log"),
];
