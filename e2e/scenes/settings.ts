import type { Scene } from "../support/scene";

const path = "/settings";

export const scenes: Scene[] = [
  {
    name: "free",
    dataSet: "sample",
    path,
    open: (page) => page.getByText("8 of 10 logs").waitFor(),
  },
  {
    name: "pro",
    dataSet: "sample",
    isPro: true,
    path,
    open: (page) => page.getByText("Dabba Pro").waitFor(),
  },
  {
    name: "error",
    dataSet: "empty",
    path,
    options: { databaseReads: "failing" },
    open: (page) => page.getByText("Couldn't open your plan").waitFor(),
  },
  {
    name: "aged-days",
    dataSet: "sample",
    path,
    async open(page) {
      await page.getByRole("button", { name: /^Spices age after/ }).click();
      await page.getByRole("radio", { name: "6 months" }).waitFor();
    },
  },
  {
    name: "appearance",
    dataSet: "sample",
    path,
    async open(page) {
      await page.getByRole("button", { name: /^Appearance/ }).click();
      await page.getByRole("radio", { name: "Dark" }).waitFor();
    },
  },
];
