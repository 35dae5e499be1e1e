import { expect } from "@playwright/test"

import { REAL_PIN } from "@dev/testPins"

import { test } from "./support/BrowserDevice"

test.use({ viewport: { width: 1440, height: 900 } })

test("the preview's panel installs a sample vault", async ({ device: { page } }) => {
  const phone = page.frameLocator("iframe")

  await page.getByRole("button", { name: /sample vault/ }).click()
  for (const name of [...REAL_PIN, "Unlock"]) {
    await phone.getByRole("button", { name, exact: true }).click({ timeout: 120_000 })
  }

  await expect(phone.getByRole("button", { name: "Alps trip, 5 items" })).toBeVisible()
})
