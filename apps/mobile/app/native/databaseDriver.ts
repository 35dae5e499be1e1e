import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"

import type { DatabaseDriver, SqlValue } from "@/services/databaseDriver"

export const nativeDatabaseDriver: DatabaseDriver = {
  async openConnection(directory, fileName) {
    // A cached connection could outlive the lock, and stay keyed.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory)
    return {
      execute: (statement, parameters = []) => executeStatement(database, statement, parameters),
      close: () => database.closeAsync(),
    }
  },
}

async function executeStatement(
  database: SQLiteDatabase,
  text: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(text)
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters)
    return await result.getAllAsync()
  } finally {
    await statement.finalizeAsync()
  }
}
