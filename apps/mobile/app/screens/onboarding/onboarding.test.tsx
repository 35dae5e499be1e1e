import { screen } from "@testing-library/react-native"

import { REAL_PIN, WRONG_PIN } from "@dev/testPins"
import { enterNewPin, enterPin, pressButton, unlockWithPin } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"
import { createTestDevice } from "@test/support/TestDevice"
import { findHeading, leaveAndReturn } from "@test/support/unlock/settingsInteractions"

async function launchToBiometricOffer() {
  const device = await createTestDevice()
  await launchApp(device)
  await pressButton("Create my vault")
  await enterNewPin(REAL_PIN)
  await findHeading("Unlock with fingerprint?")
  return device
}

describe("onboarding", () => {
  it("starts over when the two PINs differ", async () => {
    await launchApp(await createTestDevice())
    await pressButton("Create my vault")

    await enterPin(REAL_PIN)
    await findHeading("Enter it again")
    await enterPin(WRONG_PIN)

    expect(await screen.findByText("Those PINs didn’t match. Start again.")).toBeOnTheScreen()
    expect(await findHeading("Choose a PIN")).toBeOnTheScreen()
  })

  it.each([
    ["no sensor", null],
    ["nothing enrolled", { kind: "fingerprint", isEnrolled: false }],
  ] as const)("skips the biometric offer on a phone with %s", async (_name, sensor) => {
    const device = await createTestDevice()
    device.services.biometrics.sensor = sensor
    await launchApp(device)

    await pressButton("Create my vault")
    await enterNewPin(REAL_PIN)

    expect(await findHeading("Vault")).toBeOnTheScreen()
  })
})

describe("the biometric offer", () => {
  it("opens the vault with no prompt when it is declined", async () => {
    const { services } = await launchToBiometricOffer()

    await pressButton("Not now")

    expect(await findHeading("Vault")).toBeOnTheScreen()
    expect(services.prompts.shownPrompts).toEqual([])
  })

  it("enables the key on Lock when it is accepted", async () => {
    await launchToBiometricOffer()

    await pressButton("Use fingerprint")
    await pressButton("Lock")
    await pressButton("Unlock with fingerprint")

    expect(await findHeading("Vault")).toBeOnTheScreen()
  })

  it("says so when the prompt fails", async () => {
    const { services } = await launchToBiometricOffer()
    services.prompts.answerNextPrompt("biometrics", () => ["mismatch"])

    await pressButton("Use fingerprint")

    expect(await screen.findByText(/fingerprint is still off/)).toBeOnTheScreen()
  })

  it("gives way to Lock when the app is left", async () => {
    const { services } = await launchToBiometricOffer()

    await leaveAndReturn(services)
    await unlockWithPin()

    expect(await findHeading("Vault")).toBeOnTheScreen()
  })
})
