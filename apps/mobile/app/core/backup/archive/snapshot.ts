import { eq, sql } from "drizzle-orm"

import { DATABASE_ENTRY_ID, type SourceEntry } from "./entries"
import { iterateInTimeSlices } from "../../async/job"
import { prepareChatSnapshot } from "../../chat/identity/snapshot"
import type { VaultContext } from "../../session/context"
import { DATABASE_FILE_NAME, getVaultDirectory, joinUri } from "../../storage/paths"
import { files } from "../../storage/tables"
import { openDatabase } from "../../storage/VaultDatabase"
import { requireFreeSpace } from "../failures"
import { backupState } from "../tables"

/** Recent commits are in the write-ahead log, which SQLite replays when the copy is opened. */
const DATABASE_FILE_NAMES = [DATABASE_FILE_NAME, `${DATABASE_FILE_NAME}-wal`]

/**
 * Writes the archive's copy of the database to `directory`, and returns it followed by the files
 * that it refers to. File deletion must be suspended until those have been read.
 */
export async function createSnapshot(
  vault: VaultContext,
  directory: string,
  signal: AbortSignal,
): Promise<SourceEntry[]> {
  const { fileSystem } = vault.services
  await copyDatabase(vault, directory)
  const fileIds = await stripDatabase(vault, directory)

  const databaseUri = joinUri(directory, DATABASE_FILE_NAME)
  const databaseBytes = await fileSystem.getFileSize(databaseUri)
  if (databaseBytes === null) throw new Error("The snapshot directory holds no database")
  const entries: SourceEntry[] = [
    { id: DATABASE_ENTRY_ID, uri: databaseUri, sizeBytes: databaseBytes },
  ]

  for await (const id of iterateInTimeSlices(fileIds, signal)) {
    const uri = vault.files.getFileUri(id)
    const sizeBytes = await fileSystem.getFileSize(uri)
    // A file that is already lost must not prevent a backup of the others.
    if (sizeBytes !== null) entries.push({ id, uri, sizeBytes })
  }
  return entries
}

async function copyDatabase(vault: VaultContext, directory: string): Promise<void> {
  const { fileSystem } = vault.services
  const vaultDirectory = getVaultDirectory(fileSystem, vault.slot.vaultId)
  await fileSystem.createDirectory(directory)
  // The transaction writes nothing. It keeps other writers out while the files are copied.
  await vault.database.runTransaction(async () => {
    for (const fileName of DATABASE_FILE_NAMES) {
      const sourceUri = joinUri(vaultDirectory, fileName)
      const sizeBytes = await fileSystem.getFileSize(sourceUri)
      if (sizeBytes === null) continue
      await requireFreeSpace(fileSystem, sizeBytes)
      await fileSystem.copyFile(sourceUri, joinUri(directory, fileName))
    }
  })
}

/** Deletes from the copy what an archive must not hold, and returns the ids of its files. */
async function stripDatabase(vault: VaultContext, directory: string): Promise<string[]> {
  const database = await openDatabase(vault.services, directory, vault.slot.masterKey)
  try {
    await database.runTransaction(async (transaction) => {
      await prepareChatSnapshot(transaction)
      await transaction.delete(backupState)
    })
    // Rebuilding the file leaves no trace of the deleted keys in its unused space.
    await database.queries.run(sql`VACUUM`)
    const rows = await database.queries
      .select({ id: files.id })
      .from(files)
      .where(eq(files.state, "retained"))
    // Closing would checkpoint too, but ignores a failure and leaves the file unstripped.
    await database.queries.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`)
    return rows.map(({ id }) => id)
  } finally {
    await database.close()
  }
}
