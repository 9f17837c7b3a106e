import type { Locator, Page } from "@playwright/test";

/** For text that can also be in a hidden tab or a covered screen, both of which stay in the DOM. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}
