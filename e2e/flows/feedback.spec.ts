import { expect } from "@playwright/test";
import { openApp, setDeveloperOption } from "../support/app";
import { sendFeedback } from "../support/feedback";
import { test } from "../support/test";

const FEEDBACK_URL = "http://localhost:4100/feedback";

test.use({ expectedErrorPattern: /ERR_INTERNET_DISCONNECTED/ });

test("feedback queued without a network reaches the server at the next launch", async ({
  context,
  page,
}) => {
  await page.route(FEEDBACK_URL, (route) => route.abort("internetdisconnected"));
  await openApp(page, { dataSet: "empty", path: "/feedback" });
  await sendFeedback(page, "Please add a shopping list", "Queued");
  await page.close();

  const relaunchedPage = await context.newPage();
  const response = relaunchedPage.waitForResponse(FEEDBACK_URL, { timeout: 0 });
  await relaunchedPage.goto("/feedback");

  expect((await response).status()).toBe(201);
  await expect(relaunchedPage.getByText("Sent", { exact: true })).toBeVisible();
});

test("feedback queued offline reaches the server on reconnect", async ({ page }) => {
  await openApp(page, { dataSet: "empty", path: "/feedback", options: { network: "offline" } });
  await sendFeedback(page, "Please add a shopping list", "Queued");

  await setDeveloperOption(page, "network", "online");

  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
});
