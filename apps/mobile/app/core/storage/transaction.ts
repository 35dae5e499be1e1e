import type { DatabaseConnection } from "@/services/databaseDriver"

/** Commits what `operation` does on `connection`, or rolls it back. The caller excludes other users. */
export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("BEGIN IMMEDIATE")
  try {
    const result = await operation()
    await connection.execute("COMMIT")
    return result
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
    await Promise.allSettled([connection.execute("ROLLBACK")])
    throw error
  }
}
