import { listFilePaths } from "@test/support/storedContent"
import { createVaultFixture } from "@test/support/TestDevice"

import { releaseFiles, retainFiles } from "./fileRecords"
import { getFilesDirectory } from "./paths"
import { CHUNK_BYTES, CorruptStreamError } from "../crypto/encryptedStream"

const CONTENT = Uint8Array.of(1, 2, 3)
const LARGE_CONTENT = new Uint8Array(3 * CHUNK_BYTES)

function countStoredFiles(vault) {
  return listFilePaths(getFilesDirectory(vault.services.fileSystem, vault.slot.vaultId)).length
}

async function storeRetainedFile(vault, content = CONTENT) {
  const file = await vault.files.encryptBytes(content)
  await retainFiles(vault.database.queries, [file])
  return file
}

describe("FileStore", () => {
  it("keeps a retained file across a relaunch", async () => {
    const { device, vault } = await createVaultFixture()
    const file = await storeRetainedFile(vault)

    const reopenedVault = await device.relaunchAndUnlock()
    await reopenedVault.files.deleteReleasedFiles()

    expect(await reopenedVault.files.decryptBytes(file)).toEqual(CONTENT)
  })

  it("deletes a file that was never retained after the next unlock", async () => {
    const { device, vault } = await createVaultFixture()
    await vault.files.encryptBytes(CONTENT)

    const reopenedVault = await device.relaunchAndUnlock()
    await reopenedVault.files.deleteReleasedFiles()

    expect(countStoredFiles(reopenedVault)).toBe(0)
  })

  it("deletes the partial file of a cancelled write", async () => {
    const { vault } = await createVaultFixture()
    const controller = new AbortController()
    const options = { signal: controller.signal, onProgress: () => controller.abort() }

    await expect(vault.files.encryptBytes(LARGE_CONTENT, options)).rejects.toThrow("aborted")

    expect(countStoredFiles(vault)).toBe(0)
  })

  it("writes no chunk after the vault locks", async () => {
    const { device, vault } = await createVaultFixture()
    const onProgress = jest.fn(() => device.session.lockVault())

    await expect(vault.files.encryptBytes(LARGE_CONTENT, { onProgress })).rejects.toThrow()

    expect(onProgress).toHaveBeenCalledTimes(1)
  })

  it("leaves no plaintext when the vault locks during decryption", async () => {
    const { device, services, vault } = await createVaultFixture()
    const file = await storeRetainedFile(vault, LARGE_CONTENT)
    const options = { onProgress: () => device.session.lockVault() }

    await expect(vault.files.decryptToTemporaryFile(file, "a.mp4", options)).rejects.toThrow(
      "aborted",
    )

    expect(listFilePaths(services.fileSystem.cacheDirectory)).toEqual([])
  })

  it("fails verification when the byte count differs from the source", async () => {
    const { vault } = await createVaultFixture()
    const file = await vault.files.encryptBytes(CONTENT)

    await expect(vault.files.verifyFile({ ...file, sizeBytes: 4 })).rejects.toThrow(
      CorruptStreamError,
    )
  })

  it("cannot decrypt a file that has its own key with the vault's key", async () => {
    const { vault } = await createVaultFixture()
    const file = await vault.files.encryptBytes(CONTENT, { key: new Uint8Array(32).fill(1) })

    await expect(vault.files.decryptBytes(file)).rejects.toThrow(CorruptStreamError)
  })

  it("defers the deletion of a released file until the suspension ends", async () => {
    const { vault } = await createVaultFixture()
    const { fileId } = await storeRetainedFile(vault)

    const countWhileSuspended = await vault.files.runWithDeletionSuspended(async () => {
      await releaseFiles(vault.database.queries, [fileId])
      await vault.files.deleteReleasedFiles()
      return countStoredFiles(vault)
    })

    expect([countWhileSuspended, countStoredFiles(vault)]).toEqual([1, 0])
  })
})
