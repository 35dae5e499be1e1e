import { defineConfig } from "@playwright/test"
import { existsSync } from "node:fs"
import path from "node:path"

import { PREVIEW_PORT, RELAY_PORT } from "./test/browser/support/ports"

const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"]

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter)
  const candidates = directories.flatMap((directory) =>
    BROWSER_NAMES.map((name) => path.join(directory, name)),
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH")
  return executablePath
}

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    colorScheme: "dark",
    locale: "en-GB",
    // Phones do not hint fonts, and hinting changes the width of text.
    launchOptions: { executablePath: findChromium(), args: ["--font-render-hinting=none"] },
  },
  projects: [
    { name: "flows", testDir: "test/browser", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      testMatch: "*.spec.ts",
      use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: "reduce" } },
    },
  ],
  webServer: [
    {
      command: `expo export --platform web && expo serve --port ${PREVIEW_PORT}`,
      cwd: "dev",
      env: { EXPO_OFFLINE: "1" },
      port: PREVIEW_PORT,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: "tsx dev/relay/main.ts",
      env: { PORT: String(RELAY_PORT) },
      port: RELAY_PORT,
      reuseExistingServer: !process.env.CI,
    },
  ],
})
