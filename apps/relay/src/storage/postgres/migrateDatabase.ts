import { Client } from "pg"

import { CONNECT_TIMEOUT_MS } from "./createPool"
import { MIGRATIONS } from "./migrations"

/** Applies pending migrations in one transaction. Nodes that start together wait on its lock. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS })
  await client.connect()
  try {
    await client.query("begin")
    await client.query("select pg_advisory_xact_lock(hashtext('migrations:' || current_schema()))")
    await client.query("create table if not exists migrations (version integer primary key)")
    const { rows: appliedRows } = await client.query("select version from migrations")
    for (const [index, statements] of MIGRATIONS.entries()) {
      if (index < appliedRows.length) continue
      await client.query(statements)
      await client.query("insert into migrations values ($1)", [index + 1])
    }
    await client.query("commit")
  } finally {
    // Ending the session rolls back a transaction that did not commit.
    await client.end()
  }
}
