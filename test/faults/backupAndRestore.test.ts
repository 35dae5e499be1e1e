import { backUpToDrive } from "@/core/backup/driveBackup"
import { backUpToFile } from "@/core/backup/fileBackup"
import { REAL_PIN } from "@dev/testPins"
import {
  createBackedUpFixture,
  createConnectedFixture,
  getOpenVault,
  readVaultContent,
  restoreBackup,
  uploadBackup,
} from "@test/support/backup/backupFixtures"
import { FAULT_KINDS, forEachFault } from "@test/support/forEachFault"
import { createTestDevice, createVaultFixture } from "@test/support/TestDevice"
import { listVaultIds } from "@test/support/unlock/unlockFixtures"
import { addAlbumWithItems, listTemporaryFiles } from "@test/support/vault/mediaFixtures"

async function readArchiveContent(file: Uint8Array) {
  const device = await createTestDevice()
  await restoreBackup(device, { file })
  return readVaultContent(getOpenVault(device))
}

describe.each(FAULT_KINDS)("a %s fault at each write", (kind) => {
  it("of a Drive backup leaves the vault and a whole archive", () =>
    forEachFault(kind, async () => {
      const { device, vault, archives, content } = await createBackedUpFixture()
      return {
        device,
        runOperation: () => backUpToDrive(vault, REAL_PIN),
        async verifyState() {
          expect(await readVaultContent(await device.relaunchAndUnlock())).toEqual(content)
          expect(archives.size).toBeGreaterThan(0)
          for (const file of archives.values())
            expect(await readArchiveContent(file)).toEqual(content)
        },
      }
    }))

  it("of the first Drive backup leaves no archive that the next one misses", () =>
    forEachFault(kind, async () => {
      const { device, vault, archives } = await createConnectedFixture()
      return {
        device,
        runOperation: () => backUpToDrive(vault, REAL_PIN),
        async verifyState() {
          await uploadBackup(await device.relaunchAndUnlock())
          expect(archives.size).toBe(1)
        },
      }
    }))

  it("of a file backup leaves the vault and no temporary file", () =>
    forEachFault(kind, async () => {
      const { device, vault, services, content } = await createConnectedFixture()
      return {
        device,
        runOperation: () => backUpToFile(vault, REAL_PIN),
        async verifyState() {
          expect(await readVaultContent(await device.relaunchAndUnlock())).toEqual(content)
          expect(listTemporaryFiles(services)).toEqual([])
        },
      }
    }))

  it("of a restore on a fresh install leaves nothing or the whole vault", async () => {
    const { archives, content } = await createBackedUpFixture()

    await forEachFault(kind, async () => {
      const device = await createTestDevice({ driveArchives: archives })
      return {
        device,
        runOperation: () => restoreBackup(device),
        async verifyState() {
          const { status } = (await device.launchSession()).store.getState()
          if (status === "onboarding") expect(await listVaultIds(device.services)).toEqual([])
          else expect(await readVaultContent(await device.unlockVault())).toEqual(content)
        },
      }
    })
  })

  it("of a restore in an open vault leaves exactly one whole vault", async () => {
    const { archives, content: archivedContent } = await createBackedUpFixture()

    await forEachFault(kind, async () => {
      const fixture = await createVaultFixture({ driveArchives: archives })
      const { device, vault } = fixture
      await addAlbumWithItems(fixture, "Current", 1)
      const expectedContents = [await readVaultContent(vault), archivedContent]
      return {
        device,
        runOperation: () => restoreBackup(device),
        async verifyState() {
          expect(expectedContents).toContainEqual(
            await readVaultContent(await device.relaunchAndUnlock()),
          )
          expect(await listVaultIds(device.services)).toHaveLength(1)
        },
      }
    })
  })
})
