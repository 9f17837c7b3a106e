import type { FileChooser, Page } from "@playwright/test";

/** Picks `file` on the first step of the restore screen. */
export async function chooseBackup(page: Page, file: Parameters<FileChooser["setFiles"]>[0]) {
  const chooserPromise = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a backup file" }).click();
  await (await chooserPromise).setFiles(file);
}
