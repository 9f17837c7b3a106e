import type { Page } from "@playwright/test";
import { setDeveloperOption } from "../support/app";
import { getVisibleText } from "../support/get-visible-text";
import { buildReadScenes } from "../support/read-scenes";
import type { Scene } from "../support/scene";

const FINISHED_LOG = { dataSet: "sample", path: "/logs/chicken-curry-log-6" } as const;
const COOKING_LOG = { dataSet: "sample", path: "/logs/tadka-dal-log-2" } as const;

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole("button", { name, exact: true }).click();
}

/** Returns an `open` function that presses `buttonNames` in order and then waits for `text`. */
function createOpener(text: string, ...buttonNames: string[]): Scene["open"] {
  return async (page) => {
    await pressButtons(page, ...buttonNames);
    await getVisibleText(page, text).last().waitFor();
  };
}

async function openRecipe(page: Page, visibleText: string) {
  await page.getByRole("tab", { name: "Recipe" }).click();
  await getVisibleText(page, visibleText).last().scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: "result", ...FINISHED_LOG, open: createOpener("How did it taste?") },
  {
    name: "result-long",
    dataSet: "edge-cases",
    path: "/logs/long-log-6",
    open: createOpener("6 of 6"),
  },
  {
    name: "result-unrated",
    ...COOKING_LOG,
    async open(page) {
      await page.getByRole("tab", { name: "Result" }).click();
      await page.getByText("How did it taste?").waitFor();
    },
  },
  {
    name: "recipe-adjusted",
    dataSet: "sample",
    path: "/logs/chicken-curry-log-3",
    open: (page) => openRecipe(page, "Add spice"),
  },
  {
    name: "recipe-long",
    dataSet: "edge-cases",
    path: "/logs/long-log-6",
    open: (page) => openRecipe(page, "Stone-ground roasted"),
  },
  {
    name: "cooking",
    ...COOKING_LOG,
    async open(page) {
      await page.getByRole("checkbox").first().click();
      await pressButtons(page, "Change Asafoetida ¼ tsp", "Leave out");
      await pressButtons(page, "Start timer", "Next step", "Start timer", "Pause timer");
      await page.getByText("Paused").waitFor();
    },
  },
  {
    name: "cooking-long",
    dataSet: "edge-cases",
    path: "/logs/long-log-2",
    open: createOpener("Add spice"),
  },
  {
    name: "notifications-denied",
    ...COOKING_LOG,
    options: { notifications: "denied" },
    open: createOpener("Allow notifications", "Start timer"),
  },
  {
    name: "exact-alarm-denied",
    ...COOKING_LOG,
    options: { exactAlarm: "denied" },
    open: createOpener("Timer alerts may come late", "Start timer"),
  },
  { name: "spice-sheet", ...COOKING_LOG, open: createOpener("Leave out", "Change Turmeric ½ tsp") },
  {
    name: "salt-sheet",
    ...COOKING_LOG,
    open: createOpener("What really went in", "Change Salt 7.9 g"),
  },
  { name: "menu", ...FINISHED_LOG, open: createOpener("Open blend", "More actions") },
  {
    name: "cook-date",
    ...FINISHED_LOG,
    open: createOpener("Save date", "More actions", "Change cook date"),
  },
  {
    name: "delete",
    ...FINISHED_LOG,
    open: createOpener("Delete this log?", "More actions", "Delete log"),
  },
  { name: "photo-viewer", ...FINISHED_LOG, open: createOpener("Photo 2 of 2", "View photo 2") },
  {
    name: "camera-denied",
    ...FINISHED_LOG,
    options: { camera: "denied" },
    open: createOpener("Open settings", "Add photo", "Take a photo"),
  },
  {
    name: "note-unsaved",
    ...FINISHED_LOG,
    async open(page) {
      await setDeveloperOption(page, "databaseWrites", "failing");
      await page.getByRole("textbox", { name: "Note" }).fill("Less chilli next time.");
      await page.getByText("This note isn't saved yet.").scrollIntoViewIfNeeded();
    },
  },
  ...buildReadScenes(FINISHED_LOG, "this log"),
  {
    name: "not-found",
    dataSet: "empty",
    path: "/logs/unknown",
    open: createOpener("Couldn't find this log"),
  },
];
