import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import { PNG, type PNGWithMetadata } from "pngjs";
import { openApp } from "../support/app";
import { SMALL_PHONE_VIEWPORT } from "../support/browser";
import { test } from "../support/test";

/** The light theme's tokens. */
const COLORS = {
  card: "ffffff",
  background: "f4f6f1",
  foreground: "1e2b20",
  primary: "386641",
  border: "e3e9de",
};
const RIGHT_COLUMN_X = 640;

async function saveImage(page: Page): Promise<PNGWithMetadata> {
  const downloadEvent = page.waitForEvent("download", { timeout: 60_000 });
  await page.getByRole("button", { name: "Save to photos" }).click();
  const imagePath = test.info().outputPath("card.png");
  await (await downloadEvent).saveAs(imagePath);
  return PNG.sync.read(await readFile(imagePath));
}

function getPixelColor(image: PNGWithMetadata, x: number, y: number): string {
  const offset = (y * image.width + x) * 4;
  return image.data.toString("hex", offset, offset + 3);
}

/** Reads the pixel rows of `image` that correspond to `element` in the preview. */
async function readRegion(image: PNGWithMetadata, element: Locator) {
  const measureBounds = (locator: Locator) =>
    locator.evaluate((node): DOMRect => node.getBoundingClientRect().toJSON());
  const origin = await measureBounds(element.page().getByRole("group", { name: "Recipe" }));
  const { right } = await measureBounds(element.page().getByRole("group", { name: "Summary" }));
  const toPixels = (length: number) => Math.round((length * image.width) / (right - origin.x));

  const bounds = await measureBounds(element);
  const left = toPixels(bounds.x - origin.x);
  const top = toPixels(bounds.y - origin.y);
  const rows = Array.from({ length: toPixels(bounds.height) }, (_row, y) =>
    Array.from({ length: toPixels(bounds.width) }, (_pixel, x) =>
      getPixelColor(image, left + x, top + y),
    ),
  );
  return { left, rows, colors: new Set(rows.flat()) };
}

async function countLevels(image: PNGWithMetadata, ratingRow: Locator) {
  const { left, rows } = await readRegion(image, ratingRow);
  expect(left).toBeGreaterThan(RIGHT_COLUMN_X);
  const row = rows[Math.floor(rows.length / 2)] ?? [];
  const countRuns = (color: string) =>
    row.join().match(new RegExp(`(${color},){10,}`, "g"))?.length ?? 0;
  return { filled: countRuns(COLORS.primary), empty: countRuns(COLORS.border) };
}

const DEVICES = {
  "a light phone at pixel ratio 3": { deviceScaleFactor: 3 },
  "a small dark phone at pixel ratio 1.5": {
    deviceScaleFactor: 1.5,
    colorScheme: "dark",
    viewport: SMALL_PHONE_VIEWPORT,
  },
} as const;

for (const [deviceName, deviceOptions] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use(deviceOptions);

    test("saves a log as two light columns with steps, photo and ratings", async ({ page }) => {
      await openApp(page, { dataSet: "sample", path: "/share-card?logId=chicken-curry-log-6" });

      const image = await saveImage(page);

      expect(image.width).toBe(1080);
      expect(getPixelColor(image, RIGHT_COLUMN_X - 2, 10)).toBe(COLORS.card);
      expect(getPixelColor(image, RIGHT_COLUMN_X + 2, 10)).toBe(COLORS.background);
      const step = await readRegion(image, page.getByText(/^Add the chicken/));
      expect(step.left).toBeLessThan(RIGHT_COLUMN_X);
      expect(step.colors).toContain(COLORS.foreground);
      const photo = await readRegion(image, page.getByRole("img", { name: "Photo of the dish" }));
      expect(photo.colors.size).toBeGreaterThan(100);
      expect(await countLevels(image, page.getByRole("img", { name: /^Heat/ }))).toEqual({
        filled: 4,
        empty: 1,
      });
      expect(await countLevels(image, page.getByRole("img", { name: /^Aroma/ }))).toEqual({
        filled: 5,
        empty: 0,
      });
    });
  });
}

test("grows to fit 20 spices, 12 steps and a 2,000-character note", async ({ page }) => {
  await openApp(page, { dataSet: "edge-cases", path: "/share-card?logId=long-log-6" });

  const image = await saveImage(page);

  expect(image.width).toBe(1080);
  expect(image.height).toBeGreaterThan(3000);
  const lastStepNumber = await readRegion(image, page.getByText("12", { exact: true }).last());
  expect(lastStepNumber.colors).toContain(COLORS.primary);
  const footer = await readRegion(image, page.getByText("Dabba", { exact: true }).last());
  expect(footer.colors).toContain(COLORS.foreground);
});
