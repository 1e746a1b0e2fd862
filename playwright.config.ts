import { defineConfig } from "@playwright/test"
import { LOCAL, LOOPBACK, TEMPORARY_STACK_PORT } from "./dev/addresses"
import { chromiumOptions } from "./scripts/chromium"

export default defineConfig<{ mode: "hosted" | "self" }>({
  testDir: "test/journeys",
  testMatch: "*.test.ts",
  reporter: "list",
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  // Now and then a hosted journey stalls for about 30 seconds, and then goes on.
  expect: { timeout: 45_000 },
  use: {
    baseURL: LOCAL.app,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 45_000,
    // The own server's certificate is the dev stack's own.
    ignoreHTTPSErrors: true,
    screenshot: "only-on-failure",
    launchOptions: chromiumOptions(),
  },
  projects: [
    // First, since it would delete the other journeys' accounts.
    { name: "reset", testMatch: "reset.test.ts" },
    { name: "hosted", dependencies: ["reset"], testIgnore: "reset.test.ts" },
    {
      name: "own server",
      dependencies: ["reset"],
      use: { mode: "self" },
      testDir: "test/journeys/bothModes",
    },
  ],
  webServer: {
    command: "exec node --import tsx dev/run.ts --built --temporary",
    url: `http://${LOOPBACK}:${TEMPORARY_STACK_PORT}`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: "SIGTERM", timeout: 60_000 },
  },
})
