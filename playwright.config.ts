import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS, PHONE } from "./tests/support/chromium";

export default defineConfig({
  testDir: "tests/browser",
  globalSetup: "./tests/browser/serveBuild.ts",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE,
    // Set by the global setup before the workers read this file.
    baseURL: process.env.PREVIEW_ADDRESS,
    actionTimeout: 15_000,
    launchOptions: LAUNCH_OPTIONS,
  },
});
