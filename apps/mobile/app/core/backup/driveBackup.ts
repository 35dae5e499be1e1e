import type { BackupStore, StoredArchive } from "@/services/backupProvider"

import { type ArchiveStream, streamArchive } from "./archive/streamArchive"
import { type BackupState, getBackupState, updateBackupState } from "./backupState"
import { runWithDriveStore } from "./driveAccount"
import { BackupError, type BackupFailure } from "./failures"
import type { JobOptions } from "../async/job"
import { generateId } from "../crypto/primitives"
import type { VaultContext } from "../session/context"

type DriveBackupResult = { status: "uploaded"; isPreviousDeleted: boolean } | BackupFailure

/**
 * Uploads an archive encrypted under `pin`, which the caller has confirmed. The vault's previous
 * archive is deleted only after the new one is confirmed and recorded.
 */
export function backUpToDrive(
  vault: VaultContext,
  pin: string,
  { signal, onProgress }: JobOptions = {},
): Promise<DriveBackupResult> {
  return runWithDriveStore(vault, async (store) => {
    const state = await getBackupState(vault)
    const { recoveryKey } = state
    const archiveName = state.archiveName ?? generateId(vault.services.sodium)
    // Stored first, so that an upload which outlives a killed process is still known as this vault's.
    await updateBackupState(vault, { archiveName })
    const previousArchives = await listOwnArchives(store, state, signal)

    const archive = await streamArchive(vault, { pin, recoveryKey, signal }, (stream) =>
      uploadStream(store, archiveName, stream, onProgress),
    )
    await updateBackupState(vault, {
      driveBackup: { ...archive, recoveryKey, needsEarlierPin: false },
    })

    // The backup has succeeded, so neither a failure nor a cancel from here on may deny that.
    const [deletion] = await Promise.allSettled([deleteArchives(store, previousArchives, signal)])
    return { status: "uploaded", isPreviousDeleted: deletion.status === "fulfilled" }
  })
}

/** Deletes this vault's archives, and no others. */
export function deleteDriveBackup(
  vault: VaultContext,
): Promise<{ status: "deleted" } | BackupFailure> {
  return runWithDriveStore(vault, async (store) => {
    const archives = await listOwnArchives(store, await getBackupState(vault), vault.signal)
    // The backup may be in another Google account, so it must not be reported as deleted.
    if (archives.length === 0) return { status: "archiveMissing" }
    await deleteArchives(store, archives, vault.signal)
    await updateBackupState(vault, { driveBackup: null })
    return { status: "deleted" }
  })
}

/** Returns the id of the recorded backup if the account is reachable and does not hold it. */
export async function findMissingArchiveId(vault: VaultContext): Promise<string | null> {
  const state = await getBackupState(vault)
  const { driveBackup } = state
  if (!driveBackup) return null
  const isPresent = await runWithDriveStore(vault, async (store) => {
    const archive = await store.getLatestArchive(driveBackup.name, vault.signal)
    return archive !== null && isOwnArchive(state, archive)
  })
  return isPresent === false ? driveBackup.id : null
}

async function uploadStream(
  store: BackupStore,
  name: string,
  { chunks, createdAt, sizeBytes, signal }: ArchiveStream,
  onProgress: JobOptions["onProgress"],
): Promise<StoredArchive & { createdAt: number }> {
  const reportProgress = (completedBytes: number): void =>
    onProgress?.({ completedBytes, totalBytes: sizeBytes })
  reportProgress(0)
  const upload = { name, sizeBytes, chunks, onProgress: reportProgress }
  const archive = await store.uploadArchive(upload, signal)
  if (archive.sizeBytes !== sizeBytes) {
    await store.deleteArchive(archive.id, signal)
    throw new BackupError({ status: "unavailable" })
  }
  return { ...archive, createdAt }
}

function isOwnArchive(state: BackupState, { id, name }: StoredArchive): boolean {
  return name === state.archiveName || id === state.inheritedArchiveId
}

async function listOwnArchives(
  store: BackupStore,
  state: BackupState,
  signal: AbortSignal | undefined,
): Promise<StoredArchive[]> {
  const archives = await store.listArchives(signal)
  return archives.filter((archive) => isOwnArchive(state, archive))
}

async function deleteArchives(
  store: BackupStore,
  archives: StoredArchive[],
  signal: AbortSignal | undefined,
): Promise<void> {
  for (const { id } of archives) await store.deleteArchive(id, signal)
}
