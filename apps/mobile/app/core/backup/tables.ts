import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import type { StoredArchive } from "@/services/backupProvider"

export interface DriveBackup extends StoredArchive {
  createdAt: number
  /** The key that this archive needs, which may no longer be the vault's current one. */
  recoveryKey: string | null
  needsEarlierPin: boolean
}

/** At most one row. It is never written to an archive. */
export const backupState = sqliteTable("backup_state", {
  id: integer().primaryKey(),
  /** Null while signed out of Google Drive. */
  refreshToken: text(),
  /** Random, and the same for every archive that this vault uploads. */
  archiveName: text(),
  /** The archive that this vault was restored from, which its first upload supersedes. */
  inheritedArchiveId: text(),
  driveBackup: text({ mode: "json" }).$type<DriveBackup>(),
  fileSavedAt: integer(),
  recoveryKey: text(),
  /** A key that was displayed but not yet typed back. */
  pendingRecoveryKey: text(),
  isRecoveryKeyOffered: integer({ mode: "boolean" }).notNull(),
  /** The creation time of the archive that this vault came from, until the user has been told. */
  restoredBackupAt: integer(),
})
