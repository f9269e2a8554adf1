import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/chromium.js";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  // Each worker has a server of its own, whose embedded database takes most of a gigabyte.
  workers: 2,
  // A test that passes only when repeated is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    // An English phone in Germany, which starts in mg/dL.
    locale: "en-DE",
    timezoneId: "Europe/Berlin",
    actionTimeout: 15_000,
    // Requests that pass through a service worker cannot be intercepted. The offline test allows it again.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
