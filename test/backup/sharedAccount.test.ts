import { hasDecoy, setDecoyPin } from "@/core/auth/pinSettings"
import { getBackupState, INITIAL_BACKUP_STATE } from "@/core/backup/backupState"
import { deleteDriveBackup } from "@/core/backup/driveBackup"
import { HOUR_MS } from "@/core/units"
import { DECOY_PIN, WRONG_PIN } from "@dev/testPins"
import {
  createBackedUpFixture,
  createSecondDevice,
  findArchives,
  getOpenVault,
  restoreBackup,
  uploadBackup,
} from "@test/support/backup/backupFixtures"
import { createTestDevice } from "@test/support/TestDevice"

/** The real vault is backed up, and its decoy is open. */
async function createDecoyFixture() {
  const fixture = await createBackedUpFixture()
  await setDecoyPin(fixture.vault, DECOY_PIN)
  return { ...fixture, decoyVault: await fixture.device.unlockVault(DECOY_PIN) }
}

describe("a decoy on the real vault's Google account", () => {
  it("starts signed out, with no record of a backup", async () => {
    const { decoyVault } = await createDecoyFixture()

    expect(await getBackupState(decoyVault)).toEqual(INITIAL_BACKUP_STATE)
  })

  it("replaces only its own archive", async () => {
    const { decoyVault, archives, archiveId } = await createDecoyFixture()

    await uploadBackup(decoyVault, DECOY_PIN)
    await uploadBackup(decoyVault, DECOY_PIN)

    expect([...archives.keys()]).toEqual([archiveId, expect.any(String)])
  })

  it("deletes only its own archive", async () => {
    const { decoyVault, archives, archiveId } = await createDecoyFixture()
    await uploadBackup(decoyVault, DECOY_PIN)

    await deleteDriveBackup(decoyVault)

    expect([...archives.keys()]).toEqual([archiveId])
  })

  it("is offered only its own archive", async () => {
    const { device, decoyVault } = await createDecoyFixture()
    await uploadBackup(decoyVault, DECOY_PIN)
    const id = (await getBackupState(decoyVault)).driveBackup?.id

    expect(await findArchives(device, { pin: DECOY_PIN })).toMatchObject({
      value: [{ source: { drive: { archive: { id } } } }],
    })
  })

  it("does not replace the real vault's archive after restoring it", async () => {
    const { device, archives, archiveId } = await createDecoyFixture()
    await restoreBackup(device, { vaultPin: DECOY_PIN })

    await uploadBackup(getOpenVault(device), DECOY_PIN)

    expect([...archives.keys()]).toEqual([archiveId, expect.any(String)])
  })

  it("stays a decoy after a restore", async () => {
    const { device } = await createDecoyFixture()

    await restoreBackup(device, { vaultPin: DECOY_PIN })

    expect(getOpenVault(device).slot.isDecoy).toBe(true)
  })

  it("leaves no record in the real vault's archive", async () => {
    const { device } = await createDecoyFixture()
    await uploadBackup(await device.unlockVault())
    const secondDevice = await createSecondDevice(device)

    await restoreBackup(secondDevice)

    expect(await hasDecoy(getOpenVault(secondDevice))).toBe(false)
  })
})

describe("a fresh install on the same Google account", () => {
  it("does not replace the archive, even under the same PIN", async () => {
    const { device, archives, archiveId } = await createBackedUpFixture()

    await uploadBackup(await (await createSecondDevice(device)).createVault())

    expect([...archives.keys()]).toEqual([archiveId, expect.any(String)])
  })

  it("is offered every archive that the PIN opens, newest first", async () => {
    const { device, archiveId } = await createBackedUpFixture()
    const secondDevice = await createSecondDevice(device)
    secondDevice.services.clock.shiftWallClock(-HOUR_MS)
    await uploadBackup(await secondDevice.createVault())

    expect(await findArchives(await createSecondDevice(device))).toMatchObject({
      value: [{ source: { drive: { archive: { id: archiveId } } } }, {}],
    })
  })

  it("answers a wrong PIN as an empty account does", async () => {
    const { device } = await createBackedUpFixture()

    const result = await findArchives(await createSecondDevice(device), { pin: WRONG_PIN })

    expect(result).toEqual(await findArchives(await createTestDevice(), { pin: WRONG_PIN }))
  })

  it("derives a key even when the account is empty, so that the delay reveals nothing", async () => {
    const device = await createTestDevice()
    const derivePasswordHash = jest.spyOn(device.services.sodium, "crypto_pwhash")

    await findArchives(device)

    expect(derivePasswordHash).toHaveBeenCalledTimes(1)
  })

  it("supersedes the archive that it was restored from", async () => {
    const { device, archives, archiveId } = await createBackedUpFixture()
    const secondDevice = await createSecondDevice(device)
    await restoreBackup(secondDevice)

    await uploadBackup(getOpenVault(secondDevice))

    expect(archives.size).toBe(1)
    expect(archives.has(archiveId)).toBe(false)
  })

  it("keeps its new archive when the previous phone backs up again", async () => {
    const { device, vault, archives } = await createBackedUpFixture()
    const secondDevice = await createSecondDevice(device)
    await restoreBackup(secondDevice)
    await uploadBackup(getOpenVault(secondDevice))

    await uploadBackup(vault)

    expect(archives.size).toBe(2)
  })
})
