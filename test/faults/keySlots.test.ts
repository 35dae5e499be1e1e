import { enableBiometricUnlock } from "@/core/auth/biometricUnlock"
import { changePin, hasDecoy, removeDecoy, setDecoyPin } from "@/core/auth/pinSettings"
import { runEmergencyClear } from "@/core/session/emergencyClear"
import { DECOY_PIN, REAL_PIN } from "@dev/testPins"
import { FAULT_KINDS, forEachFault } from "@test/support/forEachFault"
import { createTestDevice, type TestDevice } from "@test/support/TestDevice"
import {
  attemptUnlock,
  createDecoyFixture,
  createOpenDecoyFixture,
  getSessionStatus,
  listAlbumNames,
  listVaultIds,
  NEW_PIN,
  readVaultSnapshot,
} from "@test/support/unlock/unlockFixtures"

/** Relaunches, and returns those of `pins` that open a vault. */
async function listAcceptedPins(device: TestDevice, pins: string[]): Promise<string[]> {
  await device.launchSession()
  const acceptedPins: string[] = []
  for (const pin of pins)
    if ((await attemptUnlock(device, pin)) === "accepted") acceptedPins.push(pin)
  return acceptedPins
}

async function expectRealVaultIntact(device: TestDevice): Promise<void> {
  expect(await listAlbumNames(await device.unlockVault(REAL_PIN))).toEqual(["Trip"])
}

describe.each(FAULT_KINDS)('a "%s" fault at any write', (kind) => {
  it("of onboarding leaves onboarding or one real vault", () =>
    forEachFault(kind, async () => {
      const device = await createTestDevice()
      return {
        device,
        runOperation: () => device.createVault(),
        async verifyState() {
          await device.launchSession()
          expect(["onboarding", "locked"]).toContain(getSessionStatus(device))
          const isComplete = getSessionStatus(device) === "locked"
          const vault = await (isComplete ? device.unlockVault() : device.createVault(NEW_PIN))
          expect(vault.slot.isDecoy).toBe(false)
          expect(await listVaultIds(device.services)).toEqual([vault.slot.vaultId])
        },
      }
    }))

  it("of changePin leaves the PIN that its result names opening everything", () =>
    forEachFault(kind, async () => {
      const { device, vault, item } = await createDecoyFixture()
      const expectedBytes = await vault.files.decryptBytes(item)
      let expectedPin = REAL_PIN
      return {
        device,
        runOperation: () => changePin(vault, NEW_PIN).then(() => (expectedPin = NEW_PIN)),
        async verifyState() {
          const acceptedPins = await listAcceptedPins(device, [REAL_PIN, NEW_PIN, DECOY_PIN])
          expect(acceptedPins).toEqual([expectedPin, DECOY_PIN])
          const { files } = await device.unlockVault(expectedPin)
          expect(await files.decryptBytes(item)).toEqual(expectedBytes)
        },
      }
    }))

  it("of changePin leaves no slot list for the old PIN after the next launch", () =>
    forEachFault(kind, async () => {
      const { device, services, vault } = await createDecoyFixture()
      return {
        device,
        runOperation: () => changePin(vault, NEW_PIN),
        async verifyState() {
          await device.launchSession()
          expect(services.secureStorage.entries.size).toBe(1)
        },
      }
    }))

  it("of replacing the decoy leaves exactly one decoy", () =>
    forEachFault(kind, async () => {
      const { device } = await createOpenDecoyFixture()
      const vault = await device.unlockVault()
      return {
        device,
        runOperation: () => setDecoyPin(vault, NEW_PIN),
        async verifyState() {
          expect(await listAcceptedPins(device, [DECOY_PIN, NEW_PIN])).toHaveLength(1)
          await expectRealVaultIntact(device)
        },
      }
    }))

  it("of removeDecoy leaves the decoy's files only while its slot exists", () =>
    forEachFault(kind, async () => {
      const { device, services, decoy } = await createOpenDecoyFixture()
      const vault = await device.unlockVault()
      return {
        device,
        runOperation: () => removeDecoy(vault),
        async verifyState() {
          const hasSlot = await hasDecoy(await device.relaunchAndUnlock())
          expect((await listVaultIds(services)).includes(decoy.slot.vaultId)).toBe(hasSlot)
          await expectRealVaultIntact(device)
        },
      }
    }))

  it("of enabling biometrics in a decoy never stores the decoy's keys", () =>
    forEachFault(kind, async () => {
      const { device, services, decoy } = await createOpenDecoyFixture()
      return {
        device,
        runOperation: () => enableBiometricUnlock(decoy, decoy.slot, "Confirm"),
        async verifyState() {
          const entry = await services.biometrics.readSecret("Confirm")
          expect(JSON.stringify(entry)).not.toContain(decoy.slot.vaultId)
        },
      }
    }))

  it("of the real vault's wipe erases everything or nothing", () =>
    forEachFault(kind, async () => {
      const { device, services } = await createOpenDecoyFixture()
      const vault = await device.unlockVault()
      return {
        device,
        runOperation: () => runEmergencyClear(device.session, vault, REAL_PIN),
        async verifyState() {
          const hasStarted = vault.signal.aborted
          await device.launchSession()
          if (!hasStarted) return expectRealVaultIntact(device)
          expect(await listVaultIds(services)).toEqual([])
          expect(services.secureStorage.entries.size).toBe(0)
          expect(services.keyValueStorage.listKeys()).toEqual([])
        },
      }
    }))

  it("of a decoy's wipe and the next onboarding leaves the real vault unchanged", () =>
    forEachFault(kind, async () => {
      const { device, services, decoy, realVaultId } = await createOpenDecoyFixture()
      const snapshot = await readVaultSnapshot(services, realVaultId)
      return {
        device,
        async runOperation() {
          await runEmergencyClear(device.session, decoy, DECOY_PIN)
          if (getSessionStatus(device) === "onboarding") await device.createVault(NEW_PIN)
        },
        async verifyState() {
          await device.launchSession()
          expect(await readVaultSnapshot(services, realVaultId)).toEqual(snapshot)
          await expectRealVaultIntact(device)
        },
      }
    }))

  it("of a decoy's wipe that has started is finished at the next launch", () =>
    forEachFault(kind, async () => {
      const { device, services, decoy } = await createOpenDecoyFixture()
      return {
        device,
        runOperation: () => runEmergencyClear(device.session, decoy, DECOY_PIN),
        async verifyState() {
          const hasStarted = decoy.signal.aborted
          await device.launchSession()
          expect(getSessionStatus(device)).toBe(hasStarted ? "onboarding" : "locked")
          expect(await listVaultIds(services)).toHaveLength(hasStarted ? 1 : 2)
        },
      }
    }))
})
