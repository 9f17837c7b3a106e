import { expect } from "@playwright/test";
import { loadDataSet, openApp } from "../support/app";
import { chooseBackup } from "../support/choose-backup";
import { getVisibleText } from "../support/get-visible-text";
import { test } from "../support/test";

test("a backup restores the notebook and its photos on a fresh install", async ({ page }) => {
  await openApp(page, { dataSet: "sample", path: "/settings" });
  await page.getByRole("button", { name: "Back up, Not yet" }).click();
  const downloadPromise = page.waitForEvent("download");
  await page.getByRole("button", { name: "Back up now" }).click();
  const backupPath = await (await downloadPromise).path();
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("button", { name: /^Back up, Last on/ })).toBeVisible();

  await loadDataSet(page, "fresh-install");
  await page.getByRole("button", { name: "Skip" }).click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Restore from a backup" }).click();
  await chooseBackup(page, backupPath);
  await expect(page.getByLabel("Photos, 5, 5 new")).toBeVisible();
  await page.getByRole("button", { name: "Add to my notebook" }).click();
  await page.getByRole("button", { name: "Go to my blends" }).click();
  await expect(getVisibleText(page, "Sunday keema")).toBeVisible();

  await page.getByRole("tab", { name: "Logs" }).click();
  const photo = page.getByRole("img", { name: "Photo of the dish" }).first();
  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
});
