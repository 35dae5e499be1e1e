import { DECOY_PIN, REAL_PIN } from "@dev/testPins"
import { readStoredContent } from "@test/support/storedContent"
import type { TestDevice } from "@test/support/TestDevice"
import {
  attemptUnlock,
  createDecoyFixture,
  createOpenDecoyFixture,
  createRealVaultFixture,
  listAlbumNames,
  listVaultIds,
  NEW_PIN,
  readVaultSnapshot,
} from "@test/support/unlock/unlockFixtures"
import { addAlbumWithItems } from "@test/support/vault/mediaFixtures"

import { enableBiometricUnlock } from "./biometricUnlock"
import { changePin, hasDecoy, removeDecoy, setDecoyPin } from "./pinSettings"
import { requireSlotList } from "./slotStorage"
import type { UnlockedVault } from "../session/unlockedVault"

describe("changePin", () => {
  it("opens the same vault with the new PIN", async () => {
    const { device, vault } = await createRealVaultFixture()

    await changePin(vault, NEW_PIN)

    expect(await listAlbumNames(await device.relaunchAndUnlock(NEW_PIN))).toEqual(["Trip"])
  })

  it("stops accepting the old PIN", async () => {
    const { device, vault } = await createRealVaultFixture()

    await changePin(vault, NEW_PIN)

    expect(await attemptUnlock(device, REAL_PIN)).toBe("wrongPin")
  })

  it("keeps the decoy", async () => {
    const { device, vault } = await createDecoyFixture()

    await changePin(vault, NEW_PIN)

    expect(await hasDecoy(await device.unlockVault(NEW_PIN))).toBe(true)
    expect(await attemptUnlock(device, DECOY_PIN)).toBe("accepted")
  })

  it.each([REAL_PIN, DECOY_PIN])("refuses %s, which already opens a vault", async (pin) => {
    const { vault } = await createDecoyFixture()

    expect(await changePin(vault, pin)).toEqual({ status: "pinInUse" })
  })

  it("keeps the old PIN when the vault locks during key derivation", async () => {
    const { device, services, vault } = await createRealVaultFixture()
    jest.spyOn(services.sodium, "crypto_pwhash").mockImplementationOnce((...args) => {
      device.session.lockVault()
      return services.sodium.crypto_pwhash(...args)
    })

    await expect(changePin(vault, NEW_PIN)).rejects.toThrow("aborted")

    expect(await listAlbumNames(await device.unlockVault(REAL_PIN))).toEqual(["Trip"])
  })

  it("keeps the old PIN when the keychain silently drops the write", async () => {
    const { device, services, vault } = await createRealVaultFixture()
    jest.spyOn(services.secureStorage, "setItem").mockResolvedValue()

    await expect(changePin(vault, NEW_PIN)).rejects.toThrow("did not read back")

    expect(await attemptUnlock(device, REAL_PIN)).toBe("accepted")
  })

  it("does not overwrite a decoy that is set at the same time", async () => {
    const { device, vault } = await createRealVaultFixture()

    await Promise.all([setDecoyPin(vault, DECOY_PIN), changePin(vault, NEW_PIN)])

    expect(await attemptUnlock(device, DECOY_PIN)).toBe("accepted")
    expect(await attemptUnlock(device, NEW_PIN)).toBe("accepted")
  })
})

describe("setDecoyPin", () => {
  it("refuses the vault's own PIN", async () => {
    const { vault } = await createRealVaultFixture()

    expect(await setDecoyPin(vault, REAL_PIN)).toEqual({ status: "pinInUse" })
  })

  it("keeps the current decoy when the new PIN is refused", async () => {
    const { device, vault } = await createDecoyFixture()

    await setDecoyPin(vault, REAL_PIN)

    expect(await attemptUnlock(device, DECOY_PIN)).toBe("accepted")
  })

  it("erases the decoy that it replaces", async () => {
    const { device, services, decoy } = await createOpenDecoyFixture()

    await setDecoyPin(await device.unlockVault(), NEW_PIN)

    expect(await attemptUnlock(device, DECOY_PIN)).toBe("wrongPin")
    expect(await listVaultIds(services)).not.toContain(decoy.slot.vaultId)
  })

  it("turns notifications off", async () => {
    const { vault } = await createRealVaultFixture()
    await vault.settings.updateValue({ notificationsEnabled: true })

    await setDecoyPin(vault, DECOY_PIN)

    expect(vault.settings.getValue().notificationsEnabled).toBe(false)
  })

  it("stores a slot of the same size as the real one", async () => {
    const { services } = await createDecoyFixture()

    const [first, second] = (await requireSlotList(services.secureStorage)).slots

    expect(first!.box).toHaveLength(second!.box.length)
  })

  it("stores nothing that names a decoy", async () => {
    const { services } = await createOpenDecoyFixture()

    expect(readStoredContent(services).toString("latin1")).not.toMatch(/[dD]ecoy/)
  })
})

describe("removeDecoy", () => {
  it("erases the decoy's own decoy too", async () => {
    const { device, services, decoy, realVaultId } = await createOpenDecoyFixture()
    await setDecoyPin(decoy, NEW_PIN)
    await device.unlockVault(NEW_PIN)

    await removeDecoy(await device.unlockVault())

    expect((await requireSlotList(services.secureStorage)).slots).toHaveLength(1)
    expect(await listVaultIds(services)).toEqual([realVaultId])
  })
})

describe("a decoy", () => {
  type DecoyOperation = (decoy: UnlockedVault, device: TestDevice) => Promise<unknown>

  const operations: [string, DecoyOperation][] = [
    ["importing", (vault, { services }) => addAlbumWithItems({ vault, services }, "Trip", 2)],
    ["changing its PIN", (decoy) => changePin(decoy, NEW_PIN)],
    ["proposing the real PIN", (decoy) => changePin(decoy, REAL_PIN)],
    ["proposing the real PIN for a decoy", (decoy) => setDecoyPin(decoy, REAL_PIN)],
    ["setting its own decoy", (decoy) => setDecoyPin(decoy, NEW_PIN)],
    ["removing its own decoy", (decoy) => removeDecoy(decoy)],
    ["enabling biometrics", (decoy) => enableBiometricUnlock(decoy, decoy.slot, "Confirm")],
    ["a wipe", (_decoy, device) => device.session.wipeVault()],
    [
      "a wipe, onboarding and another wipe",
      async (_decoy, device) => {
        await device.session.wipeVault()
        await device.launchSession()
        await device.createVault(NEW_PIN)
        await device.session.wipeVault()
      },
    ],
  ]

  it.each(operations)("leaves the real vault's bytes unchanged by %s", async (_name, operation) => {
    const { device, services, decoy, realVaultId } = await createOpenDecoyFixture()
    const snapshot = await readVaultSnapshot(services, realVaultId)

    await operation(decoy, device)
    await device.launchSession()

    expect(await readVaultSnapshot(services, realVaultId)).toEqual(snapshot)
  })

  it.each(operations)("opens nothing of the real vault during %s", async (_name, operation) => {
    const { device, services, decoy, realVaultId } = await createOpenDecoyFixture()
    const spies = [
      jest.spyOn(services.fileSystem, "openReader"),
      jest.spyOn(services.fileSystem, "listDirectory"),
      jest.spyOn(services.databaseDriver, "openConnection"),
    ]

    await operation(decoy, device)

    expect(JSON.stringify(spies.map((spy) => spy.mock.calls))).not.toContain(realVaultId)
  })

  it("reports no decoy of its own", async () => {
    const { decoy } = await createOpenDecoyFixture()

    expect(await hasDecoy(decoy)).toBe(false)
  })

  it("has its own settings", async () => {
    const { device, vault } = await createDecoyFixture()
    await vault.settings.updateValue({ autoLockSec: 300 })

    const decoy = await device.unlockVault(DECOY_PIN)

    expect(decoy.settings.getValue().autoLockSec).toBe(0)
  })
})
