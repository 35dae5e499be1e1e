import { is } from "drizzle-orm"
import { SQLiteTable } from "drizzle-orm/sqlite-core"

import { createTestDevice, createVaultFixture } from "@test/support/TestDevice"

import { migrateDatabase } from "./migrateDatabase"
import * as storageTables from "./tables"
import * as backupTables from "../backup/tables"
import * as chatTables from "../chat/tables"
import * as contactTables from "../contacts/tables"
import * as mediaTables from "../vault/tables"

describe("migrateDatabase", () => {
  it.each([
    ["001-storage", storageTables],
    ["002-media", mediaTables],
    ["003-chat", chatTables],
    ["004-contacts", contactTables],
    ["005-backup", backupTables],
  ])("creates in %s every column that the queries use", async (_name, tableModule) => {
    const { vault } = await createVaultFixture()
    const tables = Object.values(tableModule).filter((value) => is(value, SQLiteTable))

    const results = await Promise.all(
      tables.map((table) => vault.database.queries.select().from(table)),
    )

    expect(new Set(results.map((rows) => rows.length))).toEqual(new Set([0]))
  })

  it("applies no migration when a later one fails", async () => {
    const { databaseDriver, fileSystem } = (await createTestDevice()).services
    const connection = await databaseDriver.openConnection(fileSystem.cacheDirectory, "test.db")
    await connection.execute("CREATE TABLE messages (id TEXT)")

    await expect(migrateDatabase(connection)).rejects.toBeDefined()

    expect(await connection.execute("SELECT name FROM sqlite_schema")).toEqual([["messages"]])
  })
})
