import type { DatabaseConnection } from "@/services/databaseDriver"

import { storageMigration } from "./migrations/001-storage"
import { mediaMigration } from "./migrations/002-media"
import { chatMigration } from "./migrations/003-chat"
import { contactsMigration } from "./migrations/004-contacts"
import { backupMigration } from "./migrations/005-backup"
import { runInTransaction } from "./transaction"

/** Append only: `user_version` counts the entries that a stored database has already applied. */
const MIGRATIONS = [
  storageMigration,
  mediaMigration,
  chatMigration,
  contactsMigration,
  backupMigration,
]

/** The database was written by a later release. */
export class NewerSchemaError extends Error {
  override name = "NewerSchemaError"
}

/** Applies the missing migrations in one transaction. */
export async function migrateDatabase(connection: DatabaseConnection): Promise<void> {
  const [row] = await connection.execute("PRAGMA user_version")
  const version = Number(row?.[0])
  if (version === MIGRATIONS.length) return
  if (version > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `user_version=${version} is above the supported ${MIGRATIONS.length}`,
    )
  }

  await runInTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await connection.execute(statement)
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`)
  })
}
