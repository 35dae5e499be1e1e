import { randomBytes } from "node:crypto"

import { enableBiometricUnlock, isBiometricUnlockEnabled } from "@/core/auth/biometricUnlock"
import { changePin, hasDecoy, setDecoyPin } from "@/core/auth/pinSettings"
import { hasBackup } from "@/core/backup/backupState"
import { backUpToFile } from "@/core/backup/fileBackup"
import { openFileSource } from "@/core/backup/restore/archiveSources"
import { CHUNK_BYTES } from "@/core/crypto/encryptedStream"
import { writeFileChunks } from "@/core/storage/fileChunks"
import { MEBIBYTE } from "@/core/units"
import { DECOY_PIN, REAL_PIN } from "@dev/testPins"
import {
  createBackedUpFixture,
  createConnectedFixture,
  createSecondDevice,
  getOpenVault,
  readVaultContent,
  restoreBackup,
  saveBackupFile,
  uploadBackup,
} from "@test/support/backup/backupFixtures"
import { createDriveFixture } from "@test/support/backup/createDriveFixture"
import { corruptFile } from "@test/support/storedContent"
import { createTestDevice } from "@test/support/TestDevice"
import { listVaultIds } from "@test/support/unlock/unlockFixtures"
import {
  addAlbumWithItems,
  listEncryptedFiles,
  listTemporaryFiles,
} from "@test/support/vault/mediaFixtures"

function createAssets(...sizes: number[]) {
  return sizes.map((sizeBytes) => ({ bytes: new Uint8Array(randomBytes(sizeBytes)) }))
}

describe("a restore on a fresh install", () => {
  it("returns every item byte for byte, whatever its size", async () => {
    const assets = createAssets(1, CHUNK_BYTES - 1, CHUNK_BYTES, 3 * CHUNK_BYTES + 7)
    const { device, content } = await createBackedUpFixture(assets)
    const secondDevice = await createSecondDevice(device)

    expect(await restoreBackup(secondDevice)).toEqual({ status: "restored" })
    expect(content.Trip).toHaveLength(4)
    expect(await readVaultContent(await secondDevice.relaunchAndUnlock())).toEqual(content)
  })

  it("works through the Drive client over several parts and ranges", async () => {
    const { store } = await createDriveFixture()
    const { device, vault, content } = await createConnectedFixture(createAssets(9 * MEBIBYTE))
    const secondDevice = await createTestDevice()
    for (const { services } of [device, secondDevice])
      services.backupProvider.openStore = () => store

    await uploadBackup(vault)
    await restoreBackup(secondDevice)

    expect(await readVaultContent(getOpenVault(secondDevice))).toEqual(content)
  })

  it("needs the PIN that was in use at the backup", async () => {
    const { device, vault } = await createBackedUpFixture()
    await changePin(vault, "7777")
    const secondDevice = await createSecondDevice(device)

    expect(await restoreBackup(secondDevice, { pin: "7777" })).toMatchObject({ status: "wrongPin" })
    expect(await restoreBackup(secondDevice)).toEqual({ status: "restored" })
  })

  it("keeps the vault's settings, except for notifications", async () => {
    const { device, vault } = await createConnectedFixture()
    await vault.settings.updateValue({ sendTyping: false, notificationsEnabled: true })
    await uploadBackup(vault)
    const secondDevice = await createSecondDevice(device)

    await restoreBackup(secondDevice)

    expect(getOpenVault(secondDevice).settings.getValue()).toMatchObject({
      sendTyping: false,
      notificationsEnabled: false,
    })
  })

  it.each(["damaged", "missing"])(
    "is not stopped by an item that was already %s",
    async (state) => {
      const { device, vault, services, items } = await createConnectedFixture(2)
      const [brokenItem, intactItem] = items
      const uri = vault.files.getFileUri(brokenItem!.fileId)
      await (state === "damaged" ? corruptFile(uri) : services.fileSystem.deleteEntry(uri))
      await uploadBackup(vault)
      const secondDevice = await createSecondDevice(device)

      await restoreBackup(secondDevice)

      await expect(
        getOpenVault(secondDevice).files.verifyFile(intactItem!),
      ).resolves.toBeUndefined()
    },
  )

  it("syncs the database and every file before it writes the key slot", async () => {
    const { device, vault } = await createBackedUpFixture()
    const secondDevice = await createSecondDevice(device)
    const syncFile = jest.spyOn(secondDevice.services.fileSystem, "syncFile")
    const setItem = jest.spyOn(secondDevice.services.secureStorage, "setItem")

    await restoreBackup(secondDevice)

    expect(syncFile).toHaveBeenCalledTimes(listEncryptedFiles(vault).length + 1)
    expect(Math.max(...syncFile.mock.invocationCallOrder)).toBeLessThan(
      Math.min(...setItem.mock.invocationCallOrder),
    )
  })

  it("ends locked when the app was left meanwhile", async () => {
    const secondDevice = await createSecondDevice((await createBackedUpFixture()).device)
    const { appLifecycle } = secondDevice.services
    const onProgress = () =>
      (["background", "active"] as const).forEach((state) => appLifecycle.setState(state))

    await restoreBackup(secondDevice, { onProgress })

    expect(secondDevice.session.store.getState().status).toBe("locked")
  })

  it("leaves nothing behind when it is cancelled", async () => {
    const secondDevice = await createSecondDevice((await createBackedUpFixture()).device)
    const controller = new AbortController()

    const restore = restoreBackup(secondDevice, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })

    await expect(restore).rejects.toMatchObject({ name: "AbortError" })
    expect(await listVaultIds(secondDevice.services)).toEqual([])
  })
})

describe("a restore after the keys were lost", () => {
  it("replaces the unreadable vault", async () => {
    const { device, services, content } = await createBackedUpFixture()
    services.secureStorage.entries.clear()
    expect((await device.launchSession()).store.getState().status).toBe("keysMissing")

    await restoreBackup(device)

    expect(await readVaultContent(await device.relaunchAndUnlock())).toEqual(content)
    expect(await listVaultIds(device.services)).toHaveLength(1)
  })
})

describe("a restore in an open vault", () => {
  it("replaces the content", async () => {
    const fixture = await createBackedUpFixture()
    await addAlbumWithItems(fixture, "Later", 1)

    await restoreBackup(fixture.device)

    expect(await readVaultContent(getOpenVault(fixture.device))).toEqual(fixture.content)
    expect(await listVaultIds(fixture.services)).toHaveLength(1)
  })

  it("keeps the current PIN", async () => {
    const { device, vault, content } = await createBackedUpFixture()
    await changePin(vault, "7777")

    await restoreBackup(device, { vaultPin: "7777" })

    expect(await readVaultContent(await device.relaunchAndUnlock("7777"))).toEqual(content)
  })

  it("keeps the decoy", async () => {
    const { device, vault } = await createBackedUpFixture()
    await setDecoyPin(vault, DECOY_PIN)

    await restoreBackup(device)

    expect(await hasDecoy(getOpenVault(device))).toBe(true)
    expect(await readVaultContent(await device.unlockVault(DECOY_PIN))).toEqual({})
  })

  it("turns biometric unlock off", async () => {
    const { device, vault } = await createConnectedFixture()
    await vault.autoLock.runWithSystemUi(() => enableBiometricUnlock(vault, vault.slot, "Unlock"))
    await uploadBackup(vault)
    expect(isBiometricUnlockEnabled(vault)).toBe(true)

    await restoreBackup(device)

    expect(isBiometricUnlockEnabled(getOpenVault(device))).toBe(false)
  })

  it("keeps the current vault when it locks meanwhile", async () => {
    const fixture = await createBackedUpFixture()
    const { device } = fixture
    await addAlbumWithItems(fixture, "Later", 1)

    const restore = restoreBackup(device, { onProgress: () => device.session.lockVault() })

    await expect(restore).rejects.toMatchObject({ name: "AbortError" })
    expect(await readVaultContent(await device.unlockVault())).toHaveProperty("Later")
  })
})

describe("a backup file", () => {
  it("restores on a phone with no Google account", async () => {
    const { device, content } = await createConnectedFixture()
    const secondDevice = await createTestDevice()

    await restoreBackup(secondDevice, { file: await saveBackupFile(device) })

    expect(await readVaultContent(getOpenVault(secondDevice))).toEqual(content)
  })

  it("counts as a remaining backup", async () => {
    const { device, vault } = await createConnectedFixture()

    await saveBackupFile(device)

    expect(await hasBackup(vault)).toBe(true)
  })

  it("is refused when the phone has no room for it", async () => {
    const { vault, services } = await createConnectedFixture(createAssets(3 * MEBIBYTE))
    services.fileSystem.availableBytes = 202 * MEBIBYTE

    expect(await backUpToFile(vault, REAL_PIN)).toMatchObject({ status: "noSpace" })
    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("is never deleted when the picker returns the user's own document", async () => {
    const { services, archiveBytes } = await createBackedUpFixture()
    const { fileSystem } = services
    const file = { uri: "content://documents/1", fileName: "b.alcove", mime: null, sizeBytes: null }
    fileSystem.copyFile = (_sourceUri, targetUri) =>
      writeFileChunks(fileSystem, targetUri, [archiveBytes])
    const deleteEntry = jest.spyOn(fileSystem, "deleteEntry")

    await (await openFileSource(services, file)).deleteCopy()

    expect(deleteEntry).not.toHaveBeenCalledWith(file.uri)
    expect(listTemporaryFiles(services)).toEqual([])
  })

  it("leaves no partial copy of a document whose provider fails", async () => {
    const { services, archiveBytes } = await createBackedUpFixture()
    const { fileSystem } = services
    const file = { uri: "content://documents/1", fileName: "b.alcove", mime: null, sizeBytes: null }
    fileSystem.copyFile = async (_sourceUri, targetUri) => {
      await writeFileChunks(fileSystem, targetUri, [archiveBytes.subarray(0, 100)])
      throw new Error("The provider closed the stream")
    }

    await expect(openFileSource(services, file)).rejects.toThrow("closed the stream")

    expect(listTemporaryFiles(services)).toEqual([])
  })
})
