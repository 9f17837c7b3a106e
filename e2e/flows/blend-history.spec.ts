import { expect } from "@playwright/test";
import { openApp } from "../support/app";
import { test } from "../support/test";

test("scrolls the picker to the first of 250 cooks and reopens at the selection", async ({
  page,
}) => {
  await openApp(page, { dataSet: "500-logs", path: "/blends/generated-1/history" });
  await page.getByRole("button", { name: /^Compare from cook 249/ }).click();
  const firstCookRow = page.getByRole("radio", { name: /^Cook 1 / });

  await page.getByRole("radio", { name: "Cook 249" }).hover();
  await page.mouse.wheel(0, 50_000);
  await firstCookRow.click();
  await page.getByRole("button", { name: /^Compare from cook 1,/ }).click();

  await expect(firstCookRow).toBeChecked();
  await expect(firstCookRow).toBeInViewport();
});
