import { expect, type Locator } from "@playwright/test";
import { openApp } from "../support/app";
import { test } from "../support/test";

/** Holds each tap long enough for the first one to change the screen. */
function doubleTap(control: Locator) {
  return control.dblclick({ delay: 60 });
}

test("a double tap on a sheet's button does not press Save beneath it", async ({ page }) => {
  await openApp(page, { dataSet: "sample", path: "/editor?blendId=keema&versionId=keema-v1" });
  await page
    .getByRole("button", { name: /^Cumin seeds/ })
    .first()
    .click();

  await doubleTap(page.getByRole("button", { name: "Remove" }));
  await page.getByRole("button", { name: "Close" }).click();

  await expect(page.getByText("Leave without saving?")).toBeVisible();
});

test("a double tap on a stock switch changes one spice", async ({ page }) => {
  await openApp(page, { dataSet: "sample", path: "/stock" });

  await doubleTap(page.getByRole("switch", { name: /Coriander/ }));

  await expect(page.getByText("3 need attention")).toBeVisible();
});
