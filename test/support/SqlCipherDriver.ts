import { Database } from "@signalapp/sqlcipher"
import path from "node:path"
import { fileURLToPath } from "node:url"

import type { DatabaseConnection, DatabaseDriver, SqlValue } from "@/services/databaseDriver"

type BoundValue = Exclude<SqlValue, Uint8Array> | Uint8Array<ArrayBuffer>

/** Real SQLCipher on real files. */
export class SqlCipherDriver implements DatabaseDriver {
  readonly openDatabases = new Set<Database>()

  async openConnection(directory: string, fileName: string): Promise<DatabaseConnection> {
    const database = new Database(path.join(fileURLToPath(directory), fileName))
    this.openDatabases.add(database)
    return {
      execute: async (statement, parameters = []) =>
        executeStatement(database, statement, parameters),
      close: async () => this.closeDatabase(database),
    }
  }

  /** Drops every connection and its open transaction, as the end of a process does. */
  closeAllConnections(): void {
    for (const database of this.openDatabases) this.closeDatabase(database)
  }

  private closeDatabase(database: Database): void {
    if (this.openDatabases.delete(database)) database.close()
  }
}

function executeStatement(database: Database, text: string, parameters: SqlValue[]): SqlValue[][] {
  // This binding returns objects, and a subquery gives duplicate column names distinct keys.
  const statement = database.prepare(/^\s*select/i.test(text) ? `select * from (${text})` : text)
  try {
    const rows = statement.all(parameters as BoundValue[])
    return rows.map((row) => Object.values(row).map(convertBuffer))
  } finally {
    statement.close()
  }
}

function convertBuffer(value: SqlValue): SqlValue {
  return ArrayBuffer.isView(value) ? new Uint8Array(value) : value
}
