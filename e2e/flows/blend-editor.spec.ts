import { expect, type Locator, type Page } from "@playwright/test";
import { openApp } from "../support/app";
import { test } from "../support/test";

/** The distance from a row's button to the centre of the handle that follows it. */
const HANDLE_OFFSET = 20;

async function getBox(row: Locator) {
  const box = await row.boundingBox();
  if (!box) throw new Error(`Row is not visible: ${row}`);
  return box;
}

async function dragRowBelow(page: Page, row: Locator, targetRow: Locator) {
  // Sortable rows replace the first render's plain ones. Gesture Handler then styles their handles.
  await row.locator("..").locator('[style*="touch-action"]').first().waitFor({ state: "attached" });
  await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await row.hover();
  const box = await getBox(row);
  const targetBox = await getBox(targetRow);
  const handleX = box.x + box.width + HANDLE_OFFSET;

  await page.mouse.move(handleX, box.y + box.height / 2);
  await page.mouse.down();
  // A row is scaled up once its drag is active.
  await expect.poll(async () => (await getBox(row)).width).toBeGreaterThan(box.width);
  await page.mouse.move(handleX, targetBox.y + targetBox.height * 0.7, { steps: 12 });
  await expect.poll(async () => (await getBox(targetRow)).y).toBeLessThan(targetBox.y);
  await page.mouse.up();
}

test.beforeEach(({ page }) =>
  openApp(page, { dataSet: "sample", isPro: true, path: "/editor?blendId=chicken-curry" }),
);

test("saves the order of a dragged spice", async ({ page }) => {
  await dragRowBelow(
    page,
    page.getByRole("button", { name: "Cumin seeds 1 tsp" }),
    page.getByRole("button", { name: "Green cardamom 4 piece" }),
  );
  await page.getByRole("button", { name: "Save as version 4" }).click();

  await expect(page.getByRole("group", { name: /seeds|cardamom|Bay leaf/ })).toContainText([
    "Mustard seeds",
    "Green cardamom",
    "Cumin seeds",
    "Bay leaf",
  ]);
});

test("renumbers the steps after each drag", async ({ page }) => {
  const draggedRow = page.getByRole("button", { name: "Heat the oil" });

  await dragRowBelow(page, draggedRow, page.getByRole("button", { name: "Add the onion" }));
  await expect(draggedRow).toHaveAccessibleName(/^Step 2:/);

  await dragRowBelow(page, draggedRow, page.getByRole("button", { name: "Stir in the tomato" }));
  await expect(draggedRow).toHaveAccessibleName(/^Step 3:/);
});

test("scrolls the first error into view", async ({ page }) => {
  await page.getByRole("textbox", { name: "Name" }).clear();
  await page.getByRole("button", { name: "Add step" }).scrollIntoViewIfNeeded();

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Enter a name")).toBeInViewport();
});
