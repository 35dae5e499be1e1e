import { createVaultFixture } from "@test/support/TestDevice"
import { getSessionStatus } from "@test/support/unlock/unlockFixtures"

import { SHAKE_THRESHOLDS } from "../settings/vaultSettings"

describe("PanicShake", () => {
  it("locks at once, whatever the auto-lock delay", async () => {
    const { device, services, vault } = await createVaultFixture()
    await vault.settings.updateValue({ autoLockSec: 300 })

    services.accelerometer.playFirmShake()

    expect(getSessionStatus(device)).toBe("locked")
  })

  it("does nothing while the setting is off", async () => {
    const { device, services, vault } = await createVaultFixture()
    await vault.settings.updateValue({ panicShake: false })

    services.accelerometer.playFirmShake()

    expect(getSessionStatus(device)).toBe("unlocked")
  })

  it("works again when the setting is turned back on", async () => {
    const { device, services, vault } = await createVaultFixture()
    await vault.settings.updateValue({ panicShake: false })
    await vault.settings.updateValue({ panicShake: true })

    services.accelerometer.playFirmShake()

    expect(getSessionStatus(device)).toBe("locked")
  })

  it("applies a new sensitivity to the open vault", async () => {
    const { device, services, vault } = await createVaultFixture()
    await vault.settings.updateValue({ shakeThreshold: SHAKE_THRESHOLDS.light })

    services.accelerometer.playShake(2.2)

    expect(getSessionStatus(device)).toBe("locked")
  })

  it("stops reading the sensor when the vault locks", async () => {
    const { device, services } = await createVaultFixture()
    device.session.lockVault()

    services.accelerometer.playFirmShake()

    expect(services.appLifecycle.getState()).toBe("active")
  })

  it("reports a shake to a trial instead of locking", async () => {
    const { device, services, vault } = await createVaultFixture()
    const listener = jest.fn()
    vault.panicShake.startTrial(listener)

    services.accelerometer.playFirmShake()

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isShake: true }))
    expect(getSessionStatus(device)).toBe("unlocked")
  })
})
