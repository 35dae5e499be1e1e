import { expect, type Locator, type Page, test as baseTest } from "@playwright/test"

import type { PreviewDevice } from "@dev/preview/createPreviewDevice"
import { REAL_PIN } from "@dev/testPins"

import { RELAY_PORT } from "./ports"

const LONG_PRESS_MS = 1200

/** One preview phone in a browser page. */
export class BrowserDevice {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true })
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).last().click()
  }

  async longPress(locator: Locator): Promise<void> {
    await locator.click({ delay: LONG_PRESS_MS })
  }

  async selectTab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name }).click()
  }

  async enterPin(pin: string, submitLabel = "Continue"): Promise<void> {
    await expect(this.getButton(submitLabel)).not.toHaveAttribute("aria-busy", "true")
    for (const digit of pin) await this.pressButton(digit)
    await this.pressButton(submitLabel)
  }

  async enterNewPin(pin: string): Promise<void> {
    await this.enterPin(pin)
    await expect(this.getText("Enter it again")).toBeVisible()
    await this.enterPin(pin)
  }

  /** Declines biometric unlock if it is offered. */
  async completeOnboarding(pin = REAL_PIN): Promise<void> {
    await this.pressButton("Create my vault")
    await this.enterNewPin(pin)
    await expect(this.getButton("Lock").or(this.getButton("Not now"))).toBeVisible()
    if (await this.getButton("Not now").isVisible()) await this.pressButton("Not now")
    await expect(this.getButton("Lock")).toBeVisible()
  }

  async unlockVault(pin = REAL_PIN): Promise<void> {
    await this.enterPin(pin, "Unlock")
    await expect(this.getButton("Lock")).toBeVisible()
  }

  /** Presses buttons of the stand-in for a system picker or consent dialog. */
  async answerSystemPrompt(...buttonNames: string[]): Promise<void> {
    const dialog = this.page.getByRole("dialog", { name: "System prompt" })
    for (const name of buttonNames) await dialog.getByRole("button", { name, exact: true }).click()
  }

  /** Runs `operation` inside the page, where it cannot use the test's variables. */
  async runOnDevice<Result>(operation: (device: PreviewDevice) => Result): Promise<Result> {
    const deviceHandle = await this.page.waitForFunction(
      () => window.previewDevice as PreviewDevice,
    )
    return deviceHandle.evaluate(operation)
  }
}

interface DeviceFixtures {
  /** A fresh install, at onboarding. */
  device: BrowserDevice
  /** Opens another phone. All phones of a test share the relay and the Google account. */
  openDevice: (name: string) => Promise<BrowserDevice>
}

/** Fails any test in which a page throws. */
export const test = baseTest.extend<DeviceFixtures>({
  async openDevice({ context }, provideFixture) {
    const pageErrors: Error[] = []
    await provideFixture(async (name) => {
      const page = await context.newPage()
      page.on("pageerror", (error) => pageErrors.push(error))
      await page.goto(`/?device=${name}&relayPort=${RELAY_PORT}`)
      return new BrowserDevice(page)
    })
    expect(pageErrors).toEqual([])
  },

  async device({ openDevice }, provideFixture) {
    await provideFixture(await openDevice("A"))
  },
})
