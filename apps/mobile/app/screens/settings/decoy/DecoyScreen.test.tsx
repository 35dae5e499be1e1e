import { screen, waitFor, within } from "@testing-library/react-native"

import { enableBiometricUnlock, isBiometricUnlockEnabled } from "@/core/auth/biometricUnlock"
import { DECOY_PIN, REAL_PIN } from "@dev/testPins"
import { enterNewPin, enterPin, pressButton, pressControl } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { createVaultFixture, type TestDevice } from "@test/support/TestDevice"
import { findHeading, openSettingsRow } from "@test/support/unlock/settingsInteractions"
import { attemptUnlock, createDecoyFixture, NEW_PIN } from "@test/support/unlock/unlockFixtures"

async function openDecoyScreen(device: TestDevice, ...buttonNames: string[]): Promise<void> {
  await renderSession(device)
  await openSettingsRow(/^Decoy PIN/)
  for (const name of buttonNames) await pressButton(name)
}

async function submitDecoyPin(pin: string): Promise<void> {
  await enterPin(REAL_PIN)
  await findHeading("New decoy PIN")
  await enterNewPin(pin)
}

async function setDecoyWithBiometricsOn() {
  const { device, vault } = await createVaultFixture()
  await vault.autoLock.runWithSystemUi(() => enableBiometricUnlock(vault, vault.slot, "Confirm"))
  await openDecoyScreen(device, "Set a decoy PIN")
  await submitDecoyPin(DECOY_PIN)
  return vault
}

describe("DecoyScreen", () => {
  it("says that setting a decoy turned notifications off", async () => {
    const { device, vault } = await createVaultFixture()
    await vault.settings.updateValue({ notificationsEnabled: true })
    await openDecoyScreen(device)
    await screen.findByText(/would give this vault away/)

    await pressButton("Set a decoy PIN")
    await submitDecoyPin(DECOY_PIN)

    expect(await screen.findByText("Decoy PIN set. Notifications are now off.")).toBeOnTheScreen()
  })

  it("offers to turn off the fingerprint, which would skip the new decoy", async () => {
    await setDecoyWithBiometricsOn()

    const sheet = within(await screen.findByLabelText("Fingerprint skips the decoy"))

    expect(sheet.getByRole("button", { name: "Turn off fingerprint" })).toBeOnTheScreen()
  })

  it("keeps offering that after it was declined", async () => {
    const vault = await setDecoyWithBiometricsOn()
    await pressButton("Keep it on")

    await pressButton("Turn off fingerprint")

    await waitFor(() => expect(isBiometricUnlockEnabled(vault)).toBe(false))
  })

  it("warns before the fingerprint is turned on beside a decoy", async () => {
    await renderSession((await createDecoyFixture()).device)
    await pressControl("tab", "Settings")

    await pressControl("switch", "Fingerprint")

    expect(await findHeading("Fingerprint skips the decoy")).toBeOnTheScreen()
  })

  it("replaces the decoy", async () => {
    const { device } = await createDecoyFixture()
    await openDecoyScreen(device, "Replace decoy", "Erase and replace")

    await submitDecoyPin(NEW_PIN)
    await screen.findByText("Decoy PIN set")

    expect(await attemptUnlock(device, DECOY_PIN)).toBe("wrongPin")
  })

  it.each([
    [REAL_PIN, "Set a decoy PIN"],
    [DECOY_PIN, "Wrong PIN. Try again."],
  ])('after a removal is confirmed with %s, shows "%s"', async (pin, expectedText) => {
    const { device } = await createDecoyFixture()
    await openDecoyScreen(device, "Remove decoy", "Erase and remove")

    await enterPin(pin)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  it("shows an error, and not Off, when the keychain cannot be read", async () => {
    const { device, services } = await createDecoyFixture()
    services.secureStorage.isReadFailing = true

    await openDecoyScreen(device)

    expect(await findHeading("This didn’t load")).toBeOnTheScreen()
  })
})
