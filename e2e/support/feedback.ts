import type { Page } from "@playwright/test";

/** Submits the feedback form and waits until a report has `expectedStatus`. */
export async function sendFeedback(page: Page, text: string, expectedStatus: string) {
  await page.getByLabel("Message").fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await page.getByText(expectedStatus, { exact: true }).waitFor();
}
