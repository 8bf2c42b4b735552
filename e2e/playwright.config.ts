import path from "node:path";
import { defineConfig } from "@playwright/test";

const PORT = 8099;

export default defineConfig({
  outputDir: "../test-results",
  reporter: "list",
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 10_000 },
  use: { baseURL: `http://localhost:${PORT}`, actionTimeout: 15_000 },
  projects: [
    { name: "checks", testDir: "checks" },
    { name: "screenshots", testDir: "screenshots", timeout: 600_000 },
    { name: "benchmark", testDir: "benchmark", timeout: 900_000 },
  ],
  webServer: {
    // The benchmark times an optimised bundle. The checks need React's development warnings.
    command: `npx tsx dev/start.ts --port ${PORT} ${process.argv.includes("benchmark") ? "--no-dev --minify" : ""}`,
    cwd: path.resolve(__dirname, ".."),
    url: `http://localhost:${PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
