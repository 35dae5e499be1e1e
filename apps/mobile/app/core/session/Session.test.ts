import { DECOY_PIN, REAL_PIN } from "@dev/testPins"
import { createTestDevice, createVaultFixture, getAcceptedValue } from "@test/support/TestDevice"
import {
  attemptUnlock,
  createDecoyFixture,
  createRealVaultFixture,
  getSessionStatus,
  listVaultIds,
  NEW_PIN,
} from "@test/support/unlock/unlockFixtures"
import { listTemporaryFiles } from "@test/support/vault/mediaFixtures"
import { waitUntil } from "@test/support/waitUntil"

import { completeOnboarding } from "../auth/onboarding"
import { checkUnlockPin, confirmPin } from "../auth/pinChecks"
import { hasDecoy } from "../auth/pinSettings"
import { stageVault } from "../auth/vaultDirectories"
import { generateKey } from "../crypto/primitives"
import { SECOND_MS } from "../units"

describe("createVault", () => {
  it("creates one vault when it is called twice at once", async () => {
    const device = await createTestDevice()

    const [vault] = await Promise.all([device.createVault(), device.createVault()])

    expect((await device.relaunchAndUnlock()).slot.vaultId).toBe(vault.slot.vaultId)
  })

  it("rejects another PIN once onboarding is complete", async () => {
    const { device } = await createVaultFixture()

    await expect(device.createVault(NEW_PIN)).rejects.toThrow("already complete")
  })

  it("leads to Lock when the PIN is stored but its vault fails to open", async () => {
    const device = await createTestDevice()
    const { databaseDriver } = device.services
    jest.spyOn(databaseDriver, "openConnection").mockRejectedValue(new Error("SQLITE_FULL"))

    await expect(device.createVault()).rejects.toThrow("SQLITE_FULL")

    expect(getSessionStatus(device)).toBe("locked")
  })
})

describe("unlockWithSlot", () => {
  async function createBackgroundFixture() {
    const fixture = await createVaultFixture()
    fixture.services.appLifecycle.setState("background")
    const slot = getAcceptedValue(await checkUnlockPin(fixture.device.session.device, REAL_PIN))
    return { ...fixture, slot }
  }

  it("blocks screen capture before the vault is shown", async () => {
    const device = await createTestDevice()
    const captureStates: boolean[] = []
    device.session.store.subscribe(() =>
      captureStates.push(device.services.display.isCaptureBlocked),
    )

    await device.createVault()

    expect(captureStates).toEqual([true])
  })

  it("opens the vault when screen capture cannot be blocked", async () => {
    const { device, services } = await createVaultFixture()
    jest.spyOn(services.display, "setCaptureBlocked").mockRejectedValue(new Error("No window"))

    expect(await attemptUnlock(device, REAL_PIN)).toBe("accepted")
  })

  it("locks again if the app left the foreground during key derivation", async () => {
    const { device, slot } = await createBackgroundFixture()

    await device.session.unlockWithSlot(slot)

    expect(getSessionStatus(device)).toBe("locked")
  })

  it.each([
    [1, "unlocked"],
    [3, "locked"],
  ])("after a system prompt, a return %i s later finds it %s", async (delaySec, expectedStatus) => {
    const { device, services, slot } = await createBackgroundFixture()
    await device.session.unlockWithSlot(slot, { isAfterSystemUi: true })

    services.clock.advanceSuspendedTime(delaySec * SECOND_MS)
    services.appLifecycle.setState("active")

    expect(getSessionStatus(device)).toBe(expectedStatus)
  })

  it("does not create a database under the erased key of a discarded slot", async () => {
    const device = await createTestDevice()
    const slot = getAcceptedValue(await completeOnboarding(device.session.device, REAL_PIN))
    await device.session.discardSlot(slot)

    await expect(device.session.unlockWithSlot(slot)).rejects.toThrow("aborted")

    expect(await attemptUnlock(device, REAL_PIN)).toBe("accepted")
  })
})

describe("lockVault", () => {
  it("zeroes the keys synchronously", async () => {
    const { device, vault } = await createVaultFixture()

    device.session.lockVault()

    expect(new Set([...vault.slot.masterKey, ...vault.slot.slotSeed])).toEqual(new Set([0]))
  })

  it("stops the vault's files from being decrypted", async () => {
    const { device, vault, item } = await createRealVaultFixture()

    device.session.lockVault()

    await expect(vault.files.decryptBytes(item)).rejects.toThrow("aborted")
  })

  it("releases everything that holds plaintext", async () => {
    const { device, services, vault, item } = await createRealVaultFixture()
    await vault.files.decryptToTemporaryFile(item, item.fileName)

    device.session.lockVault()

    await waitUntil(() => {
      expect(listTemporaryFiles(services)).toEqual([])
      expect(services.databaseDriver.openDatabases.size).toBe(0)
      expect(services.display.cacheClearCount).toBe(1)
    })
  })
})

describe("replaceVault", () => {
  async function replaceVaultOfPin(pin: string) {
    const { device, services } = await createDecoyFixture()
    const vault = await device.unlockVault(pin)
    const pinKey = getAcceptedValue(await confirmPin(vault, pin))
    const stagedKeys = await stageVault(vault.services, async () => generateKey(services.sodium))
    await device.session.replaceVault(vault, stagedKeys, pinKey)
    return { services, stagedKeys, newVault: await device.relaunchAndUnlock(pin) }
  }

  it("leaves only the staged vault under the same PIN", async () => {
    const { services, stagedKeys, newVault } = await replaceVaultOfPin(REAL_PIN)

    expect(newVault.slot.vaultId).toBe(stagedKeys.vaultId)
    expect(await listVaultIds(services)).toEqual([stagedKeys.vaultId])
  })

  it("keeps the vault's decoy", async () => {
    const { newVault } = await replaceVaultOfPin(REAL_PIN)

    expect(await hasDecoy(newVault)).toBe(true)
  })

  it("keeps a decoy a decoy", async () => {
    const { newVault } = await replaceVaultOfPin(DECOY_PIN)

    expect(newVault.slot.isDecoy).toBe(true)
  })
})
