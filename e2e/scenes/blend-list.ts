import { getVisibleText } from "../support/get-visible-text";
import { buildReadScenes } from "../support/read-scenes";
import type { Scene } from "../support/scene";

export const scenes: Scene[] = [
  {
    name: "filled",
    dataSet: "sample",
    open: (page) => page.getByRole("button", { name: "Cooking now" }).waitFor(),
  },
  { name: "empty", dataSet: "empty", open: (page) => page.getByText("No blends yet").waitFor() },
  ...buildReadScenes({ dataSet: "empty" }, "your blends"),
  {
    name: "archived",
    dataSet: "edge-cases",
    async open(page) {
      await page.getByRole("button", { name: /^Archived/ }).click();
      await getVisibleText(page, "Student curry").waitFor();
    },
  },
  {
    name: "templates",
    dataSet: "empty",
    async open(page) {
      await page.getByRole("button", { name: "Start from a classic" }).click();
      await page.getByRole("button", { name: "Tadka dal" }).waitFor();
    },
  },
];
