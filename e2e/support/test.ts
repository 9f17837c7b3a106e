import { test as baseTest, expect } from "@playwright/test";

interface TestOptions {
  /** Console errors that a test causes on purpose, such as Chromium's report of a 404 response. */
  expectedErrorPattern: RegExp | null;
}

/** Playwright's `test`, failing on any uncaught exception or console error. */
export const test = baseTest.extend<TestOptions>({
  expectedErrorPattern: [null, { option: true }],

  context: async ({ context, expectedErrorPattern }, use) => {
    const errors: string[] = [];
    context.on("weberror", (webError) => errors.push(String(webError.error().stack)));
    context.on("console", (message) => {
      const text = message.text();
      if (message.type() === "error" && !expectedErrorPattern?.test(text)) errors.push(text);
    });
    // Leaves Metro's sockets unconnected, so that a source edit does not reload the page.
    if (process.env.PREVIEW_URL) await context.routeWebSocket(/\/(hot|message)\b/, () => {});

    await use(context);

    expect(errors, "page errors and console errors").toEqual([]);
  },
});
