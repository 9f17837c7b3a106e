import { expect, type Page } from "@playwright/test";
import { openApp, runInPanel } from "../support/app";
import { test } from "../support/test";

test.use({ expectedErrorPattern: /status of 404/ });

async function submitCode(page: Page, code: string) {
  await page.getByRole("button", { name: "Restore with code" }).click();
  await page.getByLabel("Restore code").fill(code);
  await page.getByRole("button", { name: "Restore", exact: true }).click();
}

test("Pro bought at the log limit is restored by its code on a fresh install", async ({
  browser,
  page,
}) => {
  test.slow(true, "Launches the app three times");
  await openApp(page, { dataSet: "edge-cases", path: "/blends/piece-only" });
  await page.getByRole("button", { name: "Cook with this" }).click();
  await expect(page.getByText("You have used all 10 free logs.")).toBeVisible();
  await page.getByRole("button", { name: "Buy Pro · $4.99" }).click();
  await expect(page.getByRole("button", { name: "Continue" })).toBeVisible();
  await page.goto("/pro");
  const code = await page.getByText(/^(\w{4}-){3}\w{4}$/).innerText();

  // A page from `browser` has its own storage and store account.
  const freshPage = await browser.newPage();
  await openApp(freshPage, { dataSet: "empty", path: "/pro" });
  await submitCode(freshPage, code.toLowerCase().replaceAll("-", " "));

  await expect(freshPage.getByRole("heading", { name: "You have Dabba Pro" })).toBeVisible();
  await expect(freshPage.getByText(code, { exact: true })).toBeVisible();
  await freshPage.close();
});

test("the server rejects an unknown code", async ({ page }) => {
  await openApp(page, { dataSet: "empty", path: "/pro" });

  await submitCode(page, "AB12-CD34-EF56-GH78");

  await expect(page.getByText("That code doesn't match a purchase")).toBeVisible();
});

test("a refund turns Pro off", async ({ page }) => {
  await openApp(page, { dataSet: "empty", path: "/pro" });
  await page.getByRole("button", { name: "Buy Pro" }).click();
  await expect(page.getByRole("heading", { name: "You have Dabba Pro" })).toBeVisible();

  await runInPanel(page, (panel) => panel.getByRole("button", { name: "Refund purchase" }).click());

  await expect(page.getByRole("button", { name: "Buy Pro" })).toBeVisible();
});
