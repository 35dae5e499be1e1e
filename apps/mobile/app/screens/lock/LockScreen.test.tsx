import { screen } from "@testing-library/react-native"

import { enableBiometricUnlock } from "@/core/auth/biometricUnlock"
import { REAL_PIN } from "@dev/testPins"
import { enterPin, pressButton } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"
import { leaveAndReturn } from "@test/support/unlock/settingsInteractions"
import { corruptDatabase, createRealVaultFixture } from "@test/support/unlock/unlockFixtures"

async function launchWithBiometrics() {
  const { device, services, vault } = await createVaultFixture()
  await enableBiometricUnlock(vault, vault.slot, "Confirm")
  services.display.isCaptureBlocked = false
  await launchApp(device)
  return services
}

describe("LockScreen", () => {
  it("takes at most eight digits", async () => {
    await launchWithBiometrics()

    for (const digit of "123456789") await pressButton(digit)

    expect(screen.getByLabelText("8 digits entered")).toBeOnTheScreen()
  })

  it("discards typed digits when the app is left", async () => {
    const services = await launchWithBiometrics()
    await pressButton("4")

    await leaveAndReturn(services)

    expect(screen.getByLabelText("0 digits entered")).toBeOnTheScreen()
  })

  it("does not blame the PIN when the vault fails to open", async () => {
    const { databaseDriver } = await launchWithBiometrics()
    jest.spyOn(databaseDriver, "openConnection").mockRejectedValue(new Error("SQLITE_FULL"))

    await enterPin(REAL_PIN, "Unlock")

    expect(await screen.findByText(/but not your PIN/)).toBeOnTheScreen()
  })

  it("blocks screen capture", async () => {
    const { display } = await launchWithBiometrics()

    expect(display.isCaptureBlocked).toBe(true)
  })

  it("names the sensor as the phone does, even with biometric unlock off", async () => {
    const { device, services } = await createVaultFixture()
    services.biometrics.sensor = { kind: "faceId", isEnrolled: true }

    await launchApp(device)

    expect(await screen.findByRole("button", { name: "Unlock with Face ID" })).toBeOnTheScreen()
  })

  it.each([
    [1, "Not recognized. Try again, or use your PIN."],
    [3, "Your PIN is needed before you can use fingerprint again."],
  ])("explains failed prompt number %i", async (promptCount, expectedMessage) => {
    const { prompts } = await launchWithBiometrics()

    for (let index = 0; index < promptCount; index++) {
      prompts.answerNextPrompt("biometrics", () => ["mismatch"])
      await pressButton("Unlock with fingerprint")
      await screen.findByText(/^Not recognized|^Your PIN is needed/)
    }

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  it("asks for the PIN after a new fingerprint was enrolled", async () => {
    const { biometrics } = await launchWithBiometrics()
    biometrics.changeEnrollment()

    await pressButton("Unlock with fingerprint")

    expect(await screen.findByText(/^Use your PIN this time/)).toBeOnTheScreen()
  })
})

describe("a corrupt database", () => {
  async function unlockCorruptVault() {
    const { device, services, realVaultId } = await createRealVaultFixture()
    await corruptDatabase(device, realVaultId)
    await launchApp(device)
    await enterPin(REAL_PIN, "Unlock")
    await screen.findByText("This vault is damaged")
    return services
  }

  it("is replaced by an empty vault under the same PIN", async () => {
    await unlockCorruptVault()

    await pressButton("Erase this vault")
    await screen.findByText(/^Erased/)
    await enterPin(REAL_PIN, "Unlock")

    expect(await screen.findByText("Nothing hidden yet")).toBeOnTheScreen()
  })

  it("stays when the erasure is declined", async () => {
    await unlockCorruptVault()

    await pressButton("Not now")
    await enterPin(REAL_PIN, "Unlock")

    expect(await screen.findByText("This vault is damaged")).toBeOnTheScreen()
  })

  it("cannot be erased by whoever opens the app next", async () => {
    const services = await unlockCorruptVault()

    await leaveAndReturn(services)

    expect(screen.queryByRole("button", { name: "Erase this vault" })).toBeNull()
  })
})
