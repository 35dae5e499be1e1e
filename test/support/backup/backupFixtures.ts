import { createHash } from "node:crypto"
import fs from "node:fs"
import { fileURLToPath } from "node:url"

import type { JobOptions } from "@/core/async/job"
import { confirmPin } from "@/core/auth/pinChecks"
import { connectDrive } from "@/core/backup/driveAccount"
import { backUpToDrive } from "@/core/backup/driveBackup"
import { backUpToFile } from "@/core/backup/fileBackup"
import { proposeRecoveryKey, setRecoveryKey } from "@/core/backup/recoveryKeySettings"
import { chooseDriveSources, chooseFileSource } from "@/core/backup/restore/chooseSources"
import { type ReplacedVault, restoreVault } from "@/core/backup/restore/restoreVault"
import { unlockArchives } from "@/core/backup/restore/unlockArchives"
import type { VaultContext } from "@/core/session/context"
import type { UnlockedVault } from "@/core/session/unlockedVault"
import { listAlbums } from "@/core/vault/albumQueries"
import { REAL_PIN } from "@dev/testPins"

import type { TestServices } from "../createTestServices"
import {
  createTestDevice,
  createVaultFixture,
  getAcceptedValue,
  type TestDevice,
} from "../TestDevice"
import { addAlbumWithItems, listAlbumItems } from "../vault/mediaFixtures"

interface RestoreOptions extends JobOptions {
  pin?: string
  recoveryKey?: string
  /** The PIN of the open vault that is replaced. */
  vaultPin?: string
  /** Restores these bytes through the document picker, not from Drive. */
  file?: Uint8Array
}

/** Creates a phone whose vault has the album Trip, and is signed in to Drive. */
export async function createConnectedFixture(assets: Parameters<typeof addAlbumWithItems>[2] = 1) {
  const fixture = await createVaultFixture()
  const album = await addAlbumWithItems(fixture, "Trip", assets)
  await connectDrive(fixture.vault)
  const { archives } = fixture.services.backupProvider
  return { ...fixture, ...album, archives, content: await readVaultContent(fixture.vault) }
}

export async function createBackedUpFixture(...args: Parameters<typeof createConnectedFixture>) {
  const fixture = await createConnectedFixture(...args)
  await uploadBackup(fixture.vault)
  const [archiveId = ""] = fixture.archives.keys()
  return {
    ...fixture,
    archiveId,
    archiveBytes: fixture.archives.get(archiveId) ?? new Uint8Array(),
  }
}

/** Creates a fresh install with the Google account and relay of `device`. */
export function createSecondDevice({ services }: TestDevice): Promise<TestDevice> {
  const relayUrl = services.config.relayUrl ?? undefined
  return createTestDevice({ driveArchives: services.backupProvider.archives, relayUrl })
}

export async function uploadBackup(vault: VaultContext, pin = REAL_PIN): Promise<void> {
  await connectDrive(vault)
  const { status } = await backUpToDrive(vault, pin)
  if (status !== "uploaded") throw new Error(`backUpToDrive returned status=${status}`)
}

/** Resolves to the next file that is handed to the share sheet, as its recipient would read it. */
function receiveSharedFile({ prompts, sharing }: TestServices): Promise<Uint8Array> {
  return new Promise((resolve) =>
    prompts.answerNextPrompt("shareSheet", () => {
      resolve(new Uint8Array(fs.readFileSync(fileURLToPath(sharing.sharedFileUris.at(-1) ?? ""))))
      return ["send"]
    }),
  )
}

export async function saveBackupFile(device: TestDevice): Promise<Uint8Array> {
  const sharedFile = receiveSharedFile(device.services)
  const { status } = await backUpToFile(getOpenVault(device), REAL_PIN)
  if (status !== "shared") throw new Error(`backUpToFile returned status=${status}`)
  return sharedFile
}

export async function enableRecoveryKey(vault: VaultContext): Promise<string> {
  const recoveryKey = await proposeRecoveryKey(vault)
  await setRecoveryKey(vault, recoveryKey)
  return recoveryKey
}

export function getOpenVault({ session }: TestDevice): UnlockedVault {
  const { status, vault } = session.store.getState()
  if (!vault) throw new Error(`Expected status=unlocked, received ${status}`)
  return vault
}

/** Returns the archives that the credentials open, or the result of the step that refused. */
export async function findArchives(device: TestDevice, options: RestoreOptions = {}) {
  const { pin = REAL_PIN, recoveryKey = null, file } = options
  const { device: context, store } = device.session
  if (file) device.services.prompts.externalFiles = [{ fileName: "backup.alcove", bytes: file }]
  const chooseSources = file ? chooseFileSource : chooseDriveSources
  const chosen = await chooseSources(context.services, store.getState().vault)
  return "sources" in chosen
    ? unlockArchives(context, chosen.sources, { pin, recoveryKey })
    : chosen
}

/** Takes the steps of the Restore screen, and returns the result of the last one that ran. */
export async function restoreBackup(device: TestDevice, options: RestoreOptions = {}) {
  const found = await findArchives(device, options)
  if (found.status !== "accepted" || !found.value[0]) return found
  const replaced = await confirmOpenVault(device, options.vaultPin ?? REAL_PIN)
  const { signal, onProgress } = options
  return restoreVault(device.session, found.value[0], replaced, { signal, onProgress })
}

/** Returns each album's name with the name and SHA-256 of each of its decrypted items. */
export async function readVaultContent(vault: VaultContext): Promise<Record<string, string[]>> {
  const content: Record<string, string[]> = {}
  for (const album of await listAlbums(vault)) {
    const items = await listAlbumItems(vault, album.id)
    content[album.name] = await Promise.all(
      items.map(
        async (item) => `${item.fileName} ${hashContent(await vault.files.decryptBytes(item))}`,
      ),
    )
  }
  return content
}

export function hashContent(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex")
}

async function confirmOpenVault(device: TestDevice, pin: string): Promise<ReplacedVault | null> {
  const { vault } = device.session.store.getState()
  return vault && { vault, pin, pinKey: getAcceptedValue(await confirmPin(vault, pin)) }
}
