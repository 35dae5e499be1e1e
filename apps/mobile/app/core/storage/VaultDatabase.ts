import { hex } from "@scure/base"
import { Mutex } from "async-mutex"
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy"

import type { DatabaseConnection, SqlValue } from "@/services/databaseDriver"
import type { Services } from "@/services/services"

import { migrateDatabase } from "./migrateDatabase"
import { DATABASE_FILE_NAME } from "./paths"
import { runInTransaction } from "./transaction"
import { AbortError } from "../async/abort"
import { deriveSubkey } from "../crypto/primitives"

/** A gallery original is deleted after a commit, so every commit must survive a power cut. */
const CONNECTION_PRAGMAS = [
  "PRAGMA journal_mode = WAL",
  "PRAGMA synchronous = FULL",
  "PRAGMA fullfsync = ON",
  "PRAGMA foreign_keys = ON",
  "PRAGMA secure_delete = ON",
]

/** drizzle's query builder: either `VaultDatabase.queries` or the one that a transaction receives. */
export type Queries = Omit<SqliteRemoteDatabase, "transaction" | "batch">

/** One SQLCipher connection, used by one statement or transaction at a time. */
export class VaultDatabase {
  /** Runs each statement on its own. Using it inside `runTransaction` would deadlock. */
  readonly queries: Queries
  private readonly transactionQueries: Queries
  private readonly mutex = new Mutex()
  private isClosed = false

  constructor(private readonly connection: DatabaseConnection) {
    this.transactionQueries = createQueries((...args) => connection.execute(...args))
    this.queries = createQueries((...args) => this.runExclusive(() => connection.execute(...args)))
  }

  runTransaction<Result>(operation: (transaction: Queries) => Promise<Result>): Promise<Result> {
    return this.runExclusive(() =>
      runInTransaction(this.connection, () => operation(this.transactionQueries)),
    )
  }

  /** Lets the running statement or transaction finish. Waiting ones reject with `AbortError`. */
  async close(): Promise<void> {
    this.isClosed = true
    await this.mutex.runExclusive(() => this.connection.close())
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new AbortError()
      return operation()
    })
  }
}

/** Opens or creates the database in `directory`, and brings its schema up to date. */
export async function openDatabase(
  { databaseDriver, sodium }: Pick<Services, "databaseDriver" | "sodium">,
  directory: string,
  masterKey: Uint8Array,
): Promise<VaultDatabase> {
  const connection = await databaseDriver.openConnection(directory, DATABASE_FILE_NAME)
  const key = deriveSubkey(sodium, masterKey, "database")
  try {
    await connection.execute(`PRAGMA key = "x'${hex.encode(key)}'"`)
    await assertCipherPresent(connection)
    for (const pragma of CONNECTION_PRAGMAS) await connection.execute(pragma)
    await migrateDatabase(connection)
    return new VaultDatabase(connection)
  } catch (error) {
    await connection.close()
    throw error
  } finally {
    key.fill(0)
  }
}

/** Plain SQLite ignores `PRAGMA key`, and would store the vault's rows in plaintext. */
async function assertCipherPresent(connection: DatabaseConnection): Promise<void> {
  const rows = await connection.execute("PRAGMA cipher_version")
  if (rows.length === 0) throw new Error("PRAGMA cipher_version is empty: SQLCipher is not linked")
}

function createQueries(execute: DatabaseConnection["execute"]): Queries {
  return drizzle(
    async (statement, parameters: SqlValue[], method) => {
      const rows = await execute(statement, parameters)
      // For `get`, drizzle expects the row itself, or undefined despite its declared type.
      return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows }
    },
    undefined,
    { casing: "snake_case" },
  )
}
