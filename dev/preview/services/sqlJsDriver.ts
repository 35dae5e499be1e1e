import initSqlJs, { type Database } from "sql.js"
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm"

import { joinUri } from "@/core/storage/paths"
import type { DatabaseConnection, DatabaseDriver, SqlValue } from "@/services/databaseDriver"

import type { BrowserFileSystem } from "./BrowserFileSystem"

/** Real SQLite with no cipher, so the preview's databases are not encrypted. */
export async function createSqlJsDriver(fileSystem: BrowserFileSystem): Promise<DatabaseDriver> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl })
  return {
    async openConnection(directory, fileName) {
      const uri = joinUri(directory, fileName)
      const isStored = (await fileSystem.getFileSize(uri)) !== null
      const database = new sqlJs.Database(isStored ? fileSystem.readFile(uri).slice() : null)
      return new SqlJsConnection(database, (bytes) => fileSystem.writeFile(uri, bytes))
    },
  }
}

class SqlJsConnection implements DatabaseConnection {
  private isInTransaction = false

  constructor(
    private readonly database: Database,
    private readonly saveFile: (bytes: Uint8Array) => Promise<void>,
  ) {}

  async execute(statement: string, parameters: SqlValue[] = []): Promise<SqlValue[][]> {
    if (statement === "PRAGMA cipher_version") return [["none"]]
    if (statement.startsWith("PRAGMA journal_mode")) return []

    const rows = this.database.exec(statement, parameters)[0]?.values ?? []
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(statement))
      this.isInTransaction = statement.startsWith("BEGIN")
    if (!this.isInTransaction && !/^\s*(select|pragma)/i.test(statement)) await this.saveDatabase()
    return rows
  }

  async close(): Promise<void> {
    this.database.close()
  }

  private saveDatabase(): Promise<void> {
    const bytes = this.database.export()
    // Exporting reopens the database, which resets its pragmas.
    this.database.run("PRAGMA foreign_keys = ON")
    return this.saveFile(bytes)
  }
}
