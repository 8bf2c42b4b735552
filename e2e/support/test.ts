import { test as baseTest, expect } from "@playwright/test";
import { App } from "./app";
import { launchChromium } from "./chromium";

export { expect };

/** Each test starts from a fresh install, and fails on any console error or warning. */
export const test = baseTest.extend<{ app: App }>({
  app: async ({ baseURL, deviceScaleFactor }, runTest) => {
    const context = await launchChromium(baseURL, deviceScaleFactor);
    const page = context.pages()[0];
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(String(error)));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(new App(page));
    await context.close();
    expect(problems).toEqual([]);
  },
});
