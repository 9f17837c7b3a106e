import { expect } from "@playwright/test";
import { loadDataSet, openApp, setDeveloperOption } from "../support/app";
import { test } from "../support/test";

test("keeps an option across a reload until it is changed", async ({ page }) => {
  await openApp(page, { dataSet: "sample", options: { databaseReads: "stalled" } });
  await page.reload();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();

  await setDeveloperOption(page, "databaseReads", "normal");

  await expect(page.getByText("3 blends · 8 cooks")).toBeVisible();
});

test("replaces the stored data with the selected data set", async ({ page }) => {
  await openApp(page, { dataSet: "sample", path: "/blends/keema" });

  await loadDataSet(page, "500-logs");

  await expect(page.getByText("20 blends · 500 cooks")).toBeVisible();
});

test("opens from the URL hash without adding a history entry", async ({ page }) => {
  await openApp(page, { dataSet: "sample", path: "/blends/keema" });

  await page.evaluate(() => location.assign("#developer"));
  await page.getByRole("button", { name: "Close", exact: true }).click();
  await page.goBack();

  await expect(page).toHaveURL("/");
});

test("keeps a sheet inside the phone column of a wide window", async ({ page }) => {
  await openApp(page, { dataSet: "empty" });
  await page.setViewportSize({ width: 1100, height: 800 });
  await page.getByRole("complementary", { name: "Developer panel" }).waitFor();

  await page.getByRole("button", { name: "Start from a classic" }).click();

  const scrimBox = await page.getByRole("button", { name: "Close sheet" }).boundingBox();
  expect(scrimBox).toEqual({ x: 100, y: 0, width: 390, height: 800 });
});
