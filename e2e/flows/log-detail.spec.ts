import { expect } from "@playwright/test";
import { openApp } from "../support/app";
import { getVisibleText } from "../support/get-visible-text";
import { test } from "../support/test";
import { waitForRender } from "../support/wait-for-render";

const PHOTO_PATH = require.resolve("@dabba/dev/sample-data/photos/curry.jpg");

test("an added photo still loads after a reload", async ({ page }) => {
  await openApp(page, { dataSet: "sample", path: "/logs/tadka-dal-log-1" });

  await page.getByRole("button", { name: "Add photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByText("2 of 6").waitFor();
  await page.reload();

  const image = page.getByRole("button", { name: "View photo 2" }).locator("img");
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});

test("the viewer opens on the pressed photo and scrolls to the others", async ({ page }) => {
  await openApp(page, { dataSet: "edge-cases", path: "/logs/long-log-6" });

  await page.getByRole("button", { name: "View photo 3" }).click();
  await expect(page.getByText("Photo 3 of 6")).toBeVisible();
  await page.getByRole("group", { name: "Photos" }).hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByText("Photo 4 of 6")).toBeVisible();
});

for (const scrollOffset of [0, 400]) {
  test(`a rating that adds a change row does not move at scroll offset ${scrollOffset}`, async ({
    page,
  }) => {
    await openApp(page, { dataSet: "sample", path: "/logs/chicken-curry-log-6" });
    const level = page.getByRole("radio", { name: "Sweetness 5" });
    await level.hover();
    const getLevelTop = async () => (await level.boundingBox())?.y ?? Number.NaN;
    const expectedTop = (await getLevelTop()) - scrollOffset;
    await page.mouse.wheel(0, scrollOffset);
    await expect.poll(getLevelTop).toBe(expectedTop);

    await level.click();
    await getVisibleText(page, "Sweetness 3 → 5").waitFor();
    await waitForRender(page);

    await expect.poll(getLevelTop).toBe(expectedTop);
  });
}
