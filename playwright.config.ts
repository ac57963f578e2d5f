import { defineConfig } from "@playwright/test";

// Its own port, so that tests neither need nor disturb a running preview.
process.env.PORT = process.env.TEST_PORT ?? "8091";

export default defineConfig({
  testDir: "e2e",
  testIgnore: process.env.CATALOGUE ? [] : ["*catalogue.spec.ts"],
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  globalSetup: "./e2e/findBrowser.ts",
  reporter: "list",
  webServer: { command: "npm run preview", url: `http://127.0.0.1:${process.env.PORT}` },
});
