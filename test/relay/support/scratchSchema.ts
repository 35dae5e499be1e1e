import { randomBytes } from "node:crypto"
import { Client } from "pg"

export interface ScratchSchema {
  /** A database URL whose `search_path` is the new, empty schema. */
  url: string
  drop: () => Promise<void>
}

export async function executeSql(connectionString: string, statement: string): Promise<unknown[]> {
  const client = new Client({ connectionString })
  await client.connect()
  try {
    return (await client.query(statement)).rows
  } finally {
    await client.end()
  }
}

export async function createScratchSchema(databaseUrl: string): Promise<ScratchSchema> {
  const schemaName = `scratch_${randomBytes(8).toString("hex")}`
  await executeSql(databaseUrl, `create schema ${schemaName}`)
  const url = new URL(databaseUrl)
  url.searchParams.set("options", `--search_path=${schemaName}`)
  return {
    url: url.href,
    async drop() {
      await executeSql(databaseUrl, `drop schema ${schemaName} cascade`)
    },
  }
}
