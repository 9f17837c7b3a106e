import { setDeveloperOption } from "../support/app";
import { sendFeedback } from "../support/feedback";
import type { Scene } from "../support/scene";

const FEEDBACK_SETUP = { dataSet: "empty", path: "/feedback" } as const;

export const scenes: Scene[] = [
  {
    ...FEEDBACK_SETUP,
    name: "empty",
    open: (page) => page.getByText("What you send appears").waitFor(),
  },
  {
    ...FEEDBACK_SETUP,
    name: "reports",
    async open(page) {
      await sendFeedback(page, "I would love a tag for blends that my children like.", "Sent");
      await setDeveloperOption(page, "server", "client-error");
      await page.getByRole("radio", { name: "Bug report" }).click();
      await sendFeedback(page, "The timer kept running after I finished the cook.", "Failed");
      await setDeveloperOption(page, "network", "offline");
      await sendFeedback(page, "Please add stone flower to the spice list.", "Queued");
      await page.getByRole("button", { name: "Edit and send again" }).click();
      await page.getByText("Editing a failed report").waitFor();
      await page.getByText("Thank you.").waitFor({ state: "hidden" });
    },
  },
  {
    ...FEEDBACK_SETUP,
    name: "too-short",
    async open(page) {
      await page.getByLabel("Message").fill("Hello");
      await page.getByRole("button", { name: "Send", exact: true }).click();
      await page.getByText("Write at least 10 characters").waitFor();
    },
  },
  {
    ...FEEDBACK_SETUP,
    name: "discard",
    async open(page) {
      await page.getByLabel("Message").fill("Please add");
      await page.getByRole("button", { name: "Back", exact: true }).click();
      await page.getByText("Discard your message?").waitFor();
    },
  },
];
