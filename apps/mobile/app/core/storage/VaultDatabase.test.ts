import { sql } from "drizzle-orm"

import { createTestDevice } from "@test/support/TestDevice"

import { NewerSchemaError } from "./migrateDatabase"
import { settings } from "./tables"
import { openDatabase } from "./VaultDatabase"

const MASTER_KEY = new Uint8Array(32).fill(1)

async function createDatabaseFixture() {
  const { services } = await createTestDevice()
  const directory = services.fileSystem.storageDirectory
  return { services, directory, database: await openDatabase(services, directory, MASTER_KEY) }
}

describe("openDatabase", () => {
  it("refuses a SQLite build that has no cipher", async () => {
    const { services } = await createTestDevice()
    const connection = { execute: async () => [], close: async () => undefined }
    const databaseDriver = { openConnection: async () => connection }

    await expect(openDatabase({ ...services, databaseDriver }, "", MASTER_KEY)).rejects.toThrow(
      "SQLCipher is not linked",
    )
  })

  it.each([
    ["syncs every commit", "synchronous", 2],
    ["overwrites deleted rows", "secure_delete", 1],
    ["enforces foreign keys", "foreign_keys", 1],
  ])("%s", async (_title, pragmaName, expectedValue) => {
    const { database } = await createDatabaseFixture()

    expect(await database.queries.all(sql.raw(`PRAGMA ${pragmaName}`))).toEqual([[expectedValue]])
  })

  it("refuses another master key", async () => {
    const { services, directory, database } = await createDatabaseFixture()
    await database.close()

    await expect(openDatabase(services, directory, new Uint8Array(32))).rejects.toMatchObject({
      message: expect.stringContaining("not a database"),
    })
  })

  it("refuses a schema from a later release", async () => {
    const { services, directory, database } = await createDatabaseFixture()
    await database.queries.run(sql`PRAGMA user_version = 999`)
    await database.close()

    await expect(openDatabase(services, directory, MASTER_KEY)).rejects.toThrow(NewerSchemaError)
  })
})

describe("runTransaction", () => {
  function runFailingTransaction(database) {
    return database.runTransaction(async (transaction) => {
      await transaction.insert(settings).values({ name: "inside", value: 1 })
      throw new Error("operation failed")
    })
  }

  it("rolls back when the operation throws", async () => {
    const { database } = await createDatabaseFixture()

    await expect(runFailingTransaction(database)).rejects.toThrow("operation failed")

    expect(await database.queries.select().from(settings)).toEqual([])
  })

  it("keeps a concurrent statement out of the transaction", async () => {
    const { database } = await createDatabaseFixture()

    await Promise.allSettled([
      runFailingTransaction(database),
      database.queries.insert(settings).values({ name: "outside", value: 2 }),
    ])

    expect(await database.queries.select().from(settings)).toEqual([{ name: "outside", value: 2 }])
  })
})
