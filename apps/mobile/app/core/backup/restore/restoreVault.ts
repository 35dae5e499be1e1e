import type { Services } from "@/services/services"

import { extractArchive } from "./extractArchive"
import type { UnlockedArchive } from "./unlockArchives"
import { runWithLinkedSignals } from "../../async/abort"
import type { JobOptions } from "../../async/job"
import type { VaultKeys } from "../../auth/keySlots"
import { readSlotList } from "../../auth/slotStorage"
import { deleteStagedVault, stageVault } from "../../auth/vaultDirectories"
import type { Session } from "../../session/Session"
import type { UnlockedVault } from "../../session/unlockedVault"
import { ARCHIVE_VERSION } from "../archive/header"
import { type BackupState, getBackupState, INITIAL_BACKUP_STATE } from "../backupState"
import { BackupError, type BackupFailure, catchBackupFailure, requireFreeSpace } from "../failures"

export type RestoreResult = { status: "restored" } | { status: "lockedOut" } | BackupFailure

/** The open vault that a restore replaces, with the result of confirming its own PIN. */
export interface ReplacedVault {
  vault: UnlockedVault
  pin: string
  pinKey: Uint8Array
}

/**
 * Extracts `archive` into a new directory, and writes its key slot last, so a failure leaves the
 * phone as it was. With no `replaced` vault this completes onboarding under the archive's PIN.
 */
export function restoreVault(
  session: Session,
  archive: UnlockedArchive,
  replaced: ReplacedVault | null,
  options: JobOptions = {},
): Promise<RestoreResult> {
  const { services } = session.device
  return catchBackupFailure(async () => {
    try {
      if (!replaced) return await restoreAsNewVault(session, archive, options)
      const vaultKeys = await stageArchive(services, archive, replaced, options)
      await session.replaceVault(replaced.vault, vaultKeys, replaced.pinKey)
      return { status: "restored" }
    } finally {
      await deleteStagedVault(services, await readSlotList(services.secureStorage))
    }
  })
}

/** Returns what the header alone shows to be wrong with `archive`. */
export function findArchiveFailure({ source, manifest }: UnlockedArchive): BackupFailure | null {
  if (source.header.version > ARCHIVE_VERSION) return { status: "newerVersion" }
  if (source.sizeBytes < manifest.sizeBytes) return { status: "truncated" }
  return source.sizeBytes > manifest.sizeBytes ? { status: "damaged" } : null
}

async function restoreAsNewVault(
  session: Session,
  archive: UnlockedArchive,
  options: JobOptions,
): Promise<RestoreResult> {
  const { services, throttle } = session.device
  // `createVault` is throttled too, and its refusal should not follow a whole download.
  if (throttle.getLockout()) return { status: "lockedOut" }

  let hasLeftForeground = false
  const unsubscribe = services.appLifecycle.subscribe((state) => {
    if (state === "background") hasLeftForeground = true
  })
  const vaultKeys = await stageArchive(services, archive, null, options).finally(unsubscribe)
  const { status } = await session.createVault(archive.credentials.pin, vaultKeys)
  // Whoever returned to the app may not be the person who entered the PIN.
  if (hasLeftForeground) session.lockVault()
  return status === "accepted" ? { status: "restored" } : { status: "lockedOut" }
}

async function stageArchive(
  services: Services,
  archive: UnlockedArchive,
  replaced: ReplacedVault | null,
  options: JobOptions,
): Promise<VaultKeys> {
  const failure = findArchiveFailure(archive)
  if (failure) throw new BackupError(failure)
  await requireFreeSpace(services.fileSystem, archive.manifest.sizeBytes)
  const backupState = await createRestoredState(archive, replaced)

  return runWithLinkedSignals([options.signal, replaced?.vault.signal], ({ signal }) =>
    stageVault(services, async (vaultId) => {
      await extractArchive(services, { ...options, archive, vaultId, backupState, signal })
      // The vault zeroes its key when it locks.
      return archive.manifest.masterKey.slice()
    }),
  )
}

/**
 * A restored vault takes the archive over, to supersede it at its next backup, only if it has the
 * archive's PIN and no backup yet. A decoy that restores the real vault's archive therefore never
 * replaces it.
 */
async function createRestoredState(
  { source, credentials, manifest }: UnlockedArchive,
  replaced: ReplacedVault | null,
): Promise<BackupState> {
  const { drive } = source
  const { createdAt } = manifest
  const { pin, recoveryKey } = credentials
  const currentState = replaced ? await getBackupState(replaced.vault) : INITIAL_BACKUP_STATE
  const state = {
    ...currentState,
    refreshToken: currentState.refreshToken ?? drive?.refreshToken ?? null,
    recoveryKey: currentState.isRecoveryKeyOffered ? currentState.recoveryKey : recoveryKey,
    isRecoveryKeyOffered: currentState.isRecoveryKeyOffered || recoveryKey !== null,
    restoredBackupAt: createdAt,
  }

  const hasArchivePin = replaced === null || replaced.pin === pin
  if (!drive || !hasArchivePin || currentState.driveBackup) return state
  return {
    ...state,
    inheritedArchiveId: drive.archive.id,
    driveBackup: { ...drive.archive, createdAt, recoveryKey, needsEarlierPin: false },
  }
}
