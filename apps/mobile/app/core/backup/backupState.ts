import { backupState } from "./tables"
import type { VaultContext } from "../session/context"
import type { Queries } from "../storage/VaultDatabase"

export type BackupState = typeof backupState.$inferSelect

export const INITIAL_BACKUP_STATE: BackupState = {
  id: 1,
  refreshToken: null,
  archiveName: null,
  inheritedArchiveId: null,
  driveBackup: null,
  fileSavedAt: null,
  recoveryKey: null,
  pendingRecoveryKey: null,
  isRecoveryKeyOffered: false,
  restoredBackupAt: null,
}

export async function getBackupState({ database }: VaultContext): Promise<BackupState> {
  const [state] = await database.queries.select().from(backupState)
  return state ?? INITIAL_BACKUP_STATE
}

export async function updateBackupState(
  vault: VaultContext,
  changes: Partial<BackupState>,
): Promise<void> {
  await upsertBackupState(vault.database.queries, changes)
  vault.changes.emit(["backup"])
}

export async function upsertBackupState(
  queries: Queries,
  changes: Partial<BackupState>,
): Promise<void> {
  await queries
    .insert(backupState)
    .values({ ...INITIAL_BACKUP_STATE, ...changes })
    .onConflictDoUpdate({ target: backupState.id, set: changes })
}

/** Returns whether this vault may still be restored, from Google Drive or from a saved file. */
export async function hasBackup(vault: VaultContext): Promise<boolean> {
  const { driveBackup, fileSavedAt } = await getBackupState(vault)
  return driveBackup !== null || fileSavedAt !== null
}

/** Call after the vault's PIN has changed. An archive keeps the PIN that it was made with. */
export async function recordPinChange(vault: VaultContext): Promise<void> {
  const { driveBackup } = await getBackupState(vault)
  if (!driveBackup) return
  await updateBackupState(vault, { driveBackup: { ...driveBackup, needsEarlierPin: true } })
}

/** Returns, once after a restore, when the restored archive was made. */
export async function takeRestoredBackupTime(vault: VaultContext): Promise<number | null> {
  const { restoredBackupAt } = await getBackupState(vault)
  if (restoredBackupAt !== null) await updateBackupState(vault, { restoredBackupAt: null })
  return restoredBackupAt
}
