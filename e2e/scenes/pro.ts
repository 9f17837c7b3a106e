import type { Page } from "@playwright/test";
import type { Scene } from "../support/scene";

const PRO_SETUP = { dataSet: "empty", path: "/pro" } as const;

async function buyPro(page: Page, expectedText: string) {
  await page.getByRole("button", { name: "Buy Pro" }).click();
  await page.getByText(expectedText).waitFor();
}

export const scenes: Scene[] = [
  {
    ...PRO_SETUP,
    name: "log-limit",
    path: "/pro?limit=logs",
    open: (page) => page.getByRole("button", { name: "Buy Pro" }).waitFor(),
  },
  {
    ...PRO_SETUP,
    name: "loading",
    options: { store: "slow" },
    open: (page) => page.getByText("Getting the price").waitFor(),
  },
  {
    ...PRO_SETUP,
    name: "offline",
    options: { network: "offline" },
    open: (page) => page.getByText("Needs a connection").waitFor(),
  },
  {
    ...PRO_SETUP,
    name: "refused",
    path: "/pro?limit=versions",
    options: { store: "error" },
    open: (page) => buyPro(page, "The store refused"),
  },
  {
    ...PRO_SETUP,
    name: "unverified",
    options: { server: "server-error" },
    open: (page) => buyPro(page, "Your purchase is safe"),
  },
  {
    ...PRO_SETUP,
    name: "restore-code",
    options: { server: "server-error" },
    async open(page) {
      await page.getByRole("button", { name: "Restore with code" }).click();
      await page.getByLabel("Restore code").fill("AB12-CD34-EF56-GH78");
      await page.getByRole("button", { name: "Restore", exact: true }).click();
      await page.getByText("Purchases aren't available").waitFor();
    },
  },
  { ...PRO_SETUP, name: "owned", open: (page) => buyPro(page, "Your restore code") },
];
