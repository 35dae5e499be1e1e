import { act, screen } from "@testing-library/react-native"

import { KIBIBYTE, MINUTE_MS } from "@/core/units"
import { REAL_PIN } from "@dev/testPins"
import { createBackedUpFixture } from "@test/support/backup/backupFixtures"
import {
  enterNewPin,
  enterPin,
  pressButton,
  pressControl,
  unlockWithPin,
} from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"
import {
  findHeading,
  leaveAndReturn,
  openSettingsRow,
} from "@test/support/unlock/settingsInteractions"
import { NEW_PIN } from "@test/support/unlock/unlockFixtures"
import { seedItemRows } from "@test/support/vault/seedItemRows"

async function renderVault() {
  const fixture = await createVaultFixture()
  await renderSession(fixture.device)
  return fixture
}

async function submitPinChange(newPin: string): Promise<void> {
  await openSettingsRow("Change PIN")
  await enterPin(REAL_PIN)
  await findHeading("Choose a new PIN")
  await enterNewPin(newPin)
}

describe("Change PIN", () => {
  it("makes the new PIN unlock the vault", async () => {
    await renderVault()

    await submitPinChange(NEW_PIN)
    await screen.findByText("PIN changed")
    await pressButton("Lock")
    await unlockWithPin(NEW_PIN)

    expect(await findHeading("Vault")).toBeOnTheScreen()
  })

  it("asks for a different PIN when it is in use", async () => {
    await renderVault()

    await submitPinChange(REAL_PIN)

    expect(await screen.findByText("Choose a different PIN")).toBeOnTheScreen()
  })

  it("says that an existing backup keeps the old PIN", async () => {
    await renderSession((await createBackedUpFixture()).device)

    await submitPinChange(NEW_PIN)
    await findHeading("Your backup has the old PIN")
    await pressButton("Go to Backup")

    expect(await findHeading("Backup")).toBeOnTheScreen()
  })
})

describe("the biometric switch", () => {
  it("turns on after the PIN and the prompt, which does not trigger auto-lock", async () => {
    await renderVault()
    await pressControl("tab", "Settings")

    await pressControl("switch", "Fingerprint")
    await enterPin(REAL_PIN)

    expect(
      await screen.findByRole("switch", { name: "Fingerprint", checked: true }),
    ).toBeOnTheScreen()
  })

  it("is disabled until a fingerprint is enrolled", async () => {
    const { services } = await renderVault()
    services.biometrics.sensor = { kind: "fingerprint", isEnrolled: false }

    await pressControl("tab", "Settings")

    expect(await screen.findByRole("switch", { name: /^Fingerprint/ })).toBeDisabled()
  })
})

describe("Auto-lock", () => {
  it("keeps the vault open within the chosen delay", async () => {
    const { services } = await renderVault()
    await openSettingsRow(/^Auto-lock/)

    await pressControl("radio", "1 minute")
    await screen.findByRole("button", { name: /1 minute/ })
    await leaveAndReturn(services)

    expect(await findHeading("Settings")).toBeOnTheScreen()
  })

  it("leaves no vault content in the first render after the delay", async () => {
    const { services, vault } = await renderVault()
    await vault.settings.updateValue({ autoLockSec: 60 })
    act(() => services.appLifecycle.setState("background"))
    services.clock.advanceSuspendedTime(MINUTE_MS)

    act(() => services.appLifecycle.setState("active"))

    expect(screen.queryByText("Vault", { includeHiddenElements: true })).toBeNull()
  })
})

describe("Panic shake", () => {
  async function startTrial() {
    const fixture = await renderVault()
    await openSettingsRow(/^Panic shake/)
    await pressButton("Try it")
    return fixture
  }

  it("reports a shake during a trial instead of locking", async () => {
    const { services } = await startTrial()

    act(() => services.accelerometer.playFirmShake())

    expect(screen.getByText("That would do it")).toBeOnTheScreen()
  })

  it("applies the chosen sensitivity to the trial", async () => {
    const { services } = await startTrial()
    await pressControl("radio", /^Hard/)
    await screen.findByRole("radio", { name: /^Hard/, checked: true })

    act(() => services.accelerometer.playShake(3))

    expect(screen.getByText("Shake your phone")).toBeOnTheScreen()
  })

  it.each(["Stop", "Back"])("locks again after %s ends the trial", async (buttonName) => {
    const { services } = await startTrial()
    await pressButton(buttonName)

    act(() => services.accelerometer.playFirmShake())

    expect(await findHeading("Enter your PIN")).toBeOnTheScreen()
  })
})

describe("Appearance", () => {
  it("stores the choice for the whole device", async () => {
    const { vault } = await renderVault()
    await openSettingsRow(/^Appearance/)

    await pressControl("radio", "Light")

    expect(vault.deviceSettings.getValue().appearance).toBe("light")
  })
})

describe("Storage", () => {
  it("shows what was added since the tab was last open", async () => {
    const { vault } = await renderVault()
    await pressControl("tab", "Settings")
    await screen.findByText("0 B")
    await pressControl("tab", "Vault")

    await seedItemRows(vault, 1, 3 * KIBIBYTE)
    await pressControl("tab", "Settings")

    expect(await screen.findByRole("button", { name: /3 KB/ })).toBeOnTheScreen()
  })
})
