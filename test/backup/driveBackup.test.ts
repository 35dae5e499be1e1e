import { randomBytes } from "node:crypto"
import fs from "node:fs"

import { isAbortError } from "@/core/async/abort"
import { waitForDelay } from "@/core/async/delay"
import { getBackupState, hasBackup, recordPinChange } from "@/core/backup/backupState"
import { connectDrive, disconnectDrive, resumeDriveSignIn } from "@/core/backup/driveAccount"
import { backUpToDrive, deleteDriveBackup, findMissingArchiveId } from "@/core/backup/driveBackup"
import { BackupError } from "@/core/backup/failures"
import { MEBIBYTE, MINUTE_MS } from "@/core/units"
import { purgeItems, trashItems } from "@/core/vault/trash"
import { REAL_PIN } from "@dev/testPins"
import {
  createBackedUpFixture,
  createConnectedFixture,
  createSecondDevice,
  getOpenVault,
  readVaultContent,
  restoreBackup,
  uploadBackup,
} from "@test/support/backup/backupFixtures"
import { inspectArchive } from "@test/support/backup/editArchive"
import type { TestServices } from "@test/support/createTestServices"
import { FAKE_REFRESH_TOKEN } from "@test/support/FakeBackupProvider"
import { createVaultFixture } from "@test/support/TestDevice"
import { listEncryptedFiles, listTemporaryFiles } from "@test/support/vault/mediaFixtures"

/** Runs `operation` once the snapshot exists, before any file has been read. */
function runBeforeUpload({ backupProvider }: TestServices, operation: () => unknown): void {
  const uploadArchive = backupProvider.uploadArchive.bind(backupProvider)
  backupProvider.uploadArchive = async (...args) => {
    await operation()
    return uploadArchive(...args)
  }
}

describe("backUpToDrive", () => {
  it("records the time and size of the archive", async () => {
    const { vault, services, archiveBytes } = await createBackedUpFixture()

    expect((await getBackupState(vault)).driveBackup).toMatchObject({
      createdAt: services.clock.getCurrentTimeMs(),
      sizeBytes: archiveBytes.length,
    })
  })

  it("replaces the vault's previous archive", async () => {
    const { vault, archives, archiveId } = await createBackedUpFixture()

    await uploadBackup(vault)

    expect(archives.size).toBe(1)
    expect(archives.has(archiveId)).toBe(false)
  })

  it("keeps no second copy of the media on disk", async () => {
    const { vault, services } = await createConnectedFixture([
      { bytes: new Uint8Array(randomBytes(3 * MEBIBYTE)) },
    ])
    const temporarySizes: number[] = []
    const onProgress = () =>
      temporarySizes.push(
        listTemporaryFiles(services).reduce((total, path) => total + fs.statSync(path).size, 0),
      )

    await backUpToDrive(vault, REAL_PIN, { onProgress })

    expect(temporarySizes.length).toBeGreaterThan(10)
    expect(Math.max(...temporarySizes)).toBeLessThan(MEBIBYTE)
    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("leaves the Drive token out of the archive", async () => {
    const { archiveBytes } = await createBackedUpFixture()

    const { databaseText } = await inspectArchive(archiveBytes)

    expect(databaseText).toContain("Trip")
    expect(databaseText).not.toContain(FAKE_REFRESH_TOKEN)
  })

  it("delays the deletion of a file until it has been archived", async () => {
    const { device, vault, services, itemIds, content } = await createConnectedFixture()
    runBeforeUpload(services, () =>
      trashItems(vault, itemIds).then(() => purgeItems(vault, itemIds)),
    )
    const secondDevice = await createSecondDevice(device)

    await uploadBackup(vault)
    await restoreBackup(secondDevice)

    expect(await readVaultContent(getOpenVault(secondDevice))).toEqual(content)
    expect(listEncryptedFiles(vault)).toEqual([])
  })

  it.each(["offline", "unavailable", "quotaExceeded", "signedOut"] as const)(
    "keeps the previous archive when the upload fails as %s",
    async (status) => {
      const { vault, services, archives, archiveId } = await createBackedUpFixture()
      runBeforeUpload(services, () => (services.backupProvider.failure = { status }))

      expect(await backUpToDrive(vault, REAL_PIN)).toEqual({ status })
      expect([...archives.keys()]).toEqual([archiveId])
      expect((await getBackupState(vault)).driveBackup?.id).toBe(archiveId)
    },
  )

  it("keeps the previous archive when the stored size is wrong", async () => {
    const { vault, services, archives, archiveId } = await createBackedUpFixture()
    const shortArchive = { id: "short", name: "short", sizeBytes: 1 }
    jest.spyOn(services.backupProvider, "uploadArchive").mockResolvedValue(shortArchive)

    expect(await backUpToDrive(vault, REAL_PIN)).toEqual({ status: "unavailable" })
    expect([...archives.keys()]).toEqual([archiveId])
  })

  it.each(["cancel", "lock"])("keeps the previous archive after a %s", async (interruption) => {
    const { device, vault, services, archives, archiveId } = await createBackedUpFixture()
    const controller = new AbortController()
    const onProgress = () =>
      interruption === "lock" ? device.session.lockVault() : controller.abort()

    const backup = backUpToDrive(vault, REAL_PIN, { signal: controller.signal, onProgress })

    expect(await backup.catch(isAbortError)).toBe(true)
    expect([...archives.keys()]).toEqual([archiveId])
    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("succeeds when it is cancelled while deleting the previous archive", async () => {
    const { vault, services } = await createBackedUpFixture()
    const controller = new AbortController()
    services.backupProvider.deleteArchive = (_id, signal) => {
      controller.abort()
      return waitForDelay(services.clock, MINUTE_MS, signal)
    }

    const result = await backUpToDrive(vault, REAL_PIN, { signal: controller.signal })

    expect(result).toEqual({ status: "uploaded", isPreviousDeleted: false })
  })

  it("deletes, at the next backup, a previous archive that it could not delete", async () => {
    const { vault, services, archives } = await createBackedUpFixture()
    jest
      .spyOn(services.backupProvider, "deleteArchive")
      .mockRejectedValueOnce(new BackupError({ status: "offline" }))

    const result = await backUpToDrive(vault, REAL_PIN)
    await uploadBackup(vault)

    expect(result).toEqual({ status: "uploaded", isPreviousDeleted: false })
    expect(archives.size).toBe(1)
  })
})

describe("recordPinChange", () => {
  it("marks the last backup as needing the earlier PIN", async () => {
    const { vault } = await createBackedUpFixture()

    await recordPinChange(vault)

    expect((await getBackupState(vault)).driveBackup?.needsEarlierPin).toBe(true)
  })

  it("has no effect after the next backup", async () => {
    const { vault } = await createBackedUpFixture()
    await recordPinChange(vault)

    await uploadBackup(vault, "7777")

    expect((await getBackupState(vault)).driveBackup?.needsEarlierPin).toBe(false)
  })
})

describe("deleteDriveBackup", () => {
  it("leaves no backup", async () => {
    const { vault, archives } = await createBackedUpFixture()

    expect(await deleteDriveBackup(vault)).toEqual({ status: "deleted" })
    expect(archives.size).toBe(0)
    expect(await hasBackup(vault)).toBe(false)
  })

  it("does not claim to have deleted a backup that is in another account", async () => {
    const { vault, archives } = await createBackedUpFixture()
    archives.clear()

    expect(await deleteDriveBackup(vault)).toEqual({ status: "archiveMissing" })
    expect(await hasBackup(vault)).toBe(true)
  })
})

describe("findMissingArchiveId", () => {
  it("finds an archive that was deleted in Drive's own settings", async () => {
    const { vault, archives, archiveId } = await createBackedUpFixture()
    archives.clear()

    expect(await findMissingArchiveId(vault)).toBe(archiveId)
  })

  it("finds a restored archive that the previous phone has since replaced", async () => {
    const { device, vault, archiveId } = await createBackedUpFixture()
    const secondDevice = await createSecondDevice(device)
    await restoreBackup(secondDevice)

    await uploadBackup(vault)

    expect(await findMissingArchiveId(getOpenVault(secondDevice))).toBe(archiveId)
  })

  it("does not take an unreachable Drive for a missing archive", async () => {
    const { vault, services } = await createBackedUpFixture()
    services.backupProvider.failure = { status: "offline" }

    expect(await findMissingArchiveId(vault)).toBeNull()
  })
})

describe("the Drive account", () => {
  it("stays signed out when the sign-in page is dismissed", async () => {
    const { vault, services } = await createVaultFixture()
    services.prompts.dismissNextPrompt("driveSignIn")

    expect(await connectDrive(vault)).toEqual({ status: "cancelled" })
    expect(await backUpToDrive(vault, REAL_PIN)).toEqual({ status: "signedOut" })
  })

  it("is connected at the next unlock when the vault locked during sign-in", async () => {
    const { device, vault, services } = await createVaultFixture()
    services.prompts.answerNextPrompt("driveSignIn", () => {
      services.clock.advanceTime(2 * MINUTE_MS)
      return ["allow"]
    })
    await expect(connectDrive(vault)).rejects.toMatchObject({ name: "AbortError" })

    await resumeDriveSignIn(await device.unlockVault())

    expect((await getBackupState(getOpenVault(device))).refreshToken).toBe(FAKE_REFRESH_TOKEN)
  })

  it("is signed out once Google refuses its token", async () => {
    const { vault, services } = await createConnectedFixture()
    services.backupProvider.failure = { status: "signedOut" }

    await backUpToDrive(vault, REAL_PIN)

    expect((await getBackupState(vault)).refreshToken).toBeNull()
  })

  it("keeps its backup after signing out", async () => {
    const { vault, archives } = await createBackedUpFixture()

    await disconnectDrive(vault)

    expect(archives.size).toBe(1)
    expect(await hasBackup(vault)).toBe(true)
  })
})
