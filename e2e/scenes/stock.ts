import type { Page } from "@playwright/test";
import { buildReadScenes } from "../support/read-scenes";
import type { Scene } from "../support/scene";

const path = "/stock";

const waitForList = (page: Page) => page.getByRole("switch").first().waitFor();

async function openEditSheet(page: Page) {
  await page.getByRole("button", { name: /^Turmeric/ }).click();
  await page.getByRole("heading", { name: "Edit spice" }).waitFor();
}

async function openAddSheet(page: Page, name: string) {
  await page.getByRole("button", { name: "Add spice" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
}

export const scenes: Scene[] = [
  { name: "filled", dataSet: "sample", path, open: waitForList },
  { name: "edge-cases", dataSet: "edge-cases", path, open: waitForList },
  {
    name: "empty",
    dataSet: "empty",
    path,
    open: (page) => page.getByText("No spices yet").waitFor(),
  },
  ...buildReadScenes({ dataSet: "empty", path }, "your stock"),
  { name: "add", dataSet: "sample", path, open: (page) => openAddSheet(page, "c") },
  {
    name: "duplicate",
    dataSet: "sample",
    path,
    async open(page) {
      await openAddSheet(page, "cumin");
      await page.getByRole("button", { name: "Done" }).click();
      await page.getByText("This spice is already in your stock").waitFor();
    },
  },
  { name: "edit", dataSet: "sample", path, open: openEditSheet },
  {
    name: "delete",
    dataSet: "sample",
    path,
    async open(page) {
      await openEditSheet(page);
      await page.getByRole("button", { name: "Delete" }).click();
      await page.getByText("Delete Turmeric?").waitFor();
    },
  },
  {
    name: "restocked",
    dataSet: "sample",
    path,
    async open(page) {
      await page.getByRole("switch", { name: "Cumin in stock" }).click();
      await page.getByText("Cumin is back in stock").waitFor();
    },
  },
];
