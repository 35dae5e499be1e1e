import { DECOY_PIN, REAL_PIN } from "@dev/testPins"
import {
  attemptUnlock,
  createDecoyFixture,
  createOpenDecoyFixture,
  getSessionStatus,
  listAlbumNames,
  listVaultIds,
  NEW_PIN,
} from "@test/support/unlock/unlockFixtures"

import { runEmergencyClear } from "./emergencyClear"
import { hasDecoy } from "../auth/pinSettings"
import { updateBackupState } from "../backup/backupState"

async function createWipedDecoyFixture() {
  const fixture = await createOpenDecoyFixture()
  await runEmergencyClear(fixture.device.session, fixture.decoy, DECOY_PIN)
  await fixture.device.launchSession()
  return fixture
}

describe("runEmergencyClear in the real vault", () => {
  it("leaves nothing stored, the decoy included", async () => {
    const { device, services } = await createOpenDecoyFixture()
    const vault = await device.unlockVault()
    vault.deviceSettings.updateValue({ disguise: "calculator" })

    await runEmergencyClear(device.session, vault, REAL_PIN)

    expect(await listVaultIds(services)).toEqual([])
    expect(services.secureStorage.entries.size).toBe(0)
    expect(services.keyValueStorage.listKeys()).toEqual([])
  })

  it("deletes the keys before the files", async () => {
    const { device, services, vault, realVaultId } = await createDecoyFixture()
    const keychainSizes: number[] = []
    jest.spyOn(services.fileSystem, "deleteEntry").mockImplementation(async (uri) => {
      if (uri.includes(realVaultId)) keychainSizes.push(services.secureStorage.entries.size)
    })

    await runEmergencyClear(device.session, vault, REAL_PIN)

    expect(keychainSizes).toEqual([0])
  })

  it("refuses the decoy PIN", async () => {
    const { device, vault } = await createDecoyFixture()

    const result = await runEmergencyClear(device.session, vault, DECOY_PIN)

    expect(result.status).toBe("wrongPin")
    expect(await listAlbumNames(vault)).toEqual(["Trip"])
  })

  it("works when the database cannot be read", async () => {
    const { device, services, vault } = await createDecoyFixture()
    services.databaseDriver.closeAllConnections()

    await runEmergencyClear(device.session, vault, REAL_PIN)

    expect(await listVaultIds(services)).toEqual([])
  })

  it.each([
    { fileSavedAt: null, keepRegistration: false },
    { fileSavedAt: 1, keepRegistration: true },
  ])("passes keepRegistration=$keepRegistration for a backup at $fileSavedAt", async (example) => {
    const { device, vault } = await createDecoyFixture()
    await updateBackupState(vault, { fileSavedAt: example.fileSavedAt })
    const requestRelayWipe = jest.spyOn(vault.chat, "requestRelayWipe")

    await runEmergencyClear(device.session, vault, REAL_PIN)

    expect(requestRelayWipe).toHaveBeenCalledWith({ keepRegistration: example.keepRegistration })
  })
})

describe("runEmergencyClear in a decoy", () => {
  it("erases the decoy alone", async () => {
    const { services, realVaultId } = await createWipedDecoyFixture()

    expect(await listVaultIds(services)).toEqual([realVaultId])
  })

  it("shows onboarding across a relaunch", async () => {
    const { device } = await createWipedDecoyFixture()

    expect(getSessionStatus(device)).toBe("onboarding")
  })

  it("resets the device-wide settings, as a sole vault's wipe does", async () => {
    const { device, decoy } = await createOpenDecoyFixture()
    decoy.deviceSettings.updateValue({ appearance: "light" })

    await runEmergencyClear(device.session, decoy, DECOY_PIN)

    expect(decoy.deviceSettings.getValue().appearance).toBe("system")
  })

  it("lets onboarding with the real PIN open the real vault", async () => {
    const { device } = await createWipedDecoyFixture()

    expect(await listAlbumNames(await device.createVault(REAL_PIN))).toEqual(["Trip"])
  })

  it("lets onboarding with another PIN create the real vault's new decoy", async () => {
    const { device } = await createWipedDecoyFixture()

    const vault = await device.createVault(NEW_PIN)

    expect(vault.slot.isDecoy).toBe(true)
    expect(await hasDecoy(await device.relaunchAndUnlock(REAL_PIN))).toBe(true)
  })

  it("spares the real vault when the decoy locks during the PIN check", async () => {
    const { device, services, decoy } = await createOpenDecoyFixture()
    jest.spyOn(services.sodium, "crypto_pwhash").mockImplementationOnce((...args) => {
      device.session.lockVault()
      return services.sodium.crypto_pwhash(...args)
    })

    await expect(runEmergencyClear(device.session, decoy, DECOY_PIN)).rejects.toThrow("aborted")

    expect(await attemptUnlock(device, REAL_PIN)).toBe("accepted")
  })
})
