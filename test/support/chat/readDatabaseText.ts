import { sql } from "drizzle-orm"

import type { Queries } from "@/core/storage/VaultDatabase"

/** Returns every value of every table as text, with byte columns in hexadecimal. */
export async function readDatabaseText(queries: Queries): Promise<string> {
  const tables = await queries.values<[string]>(
    sql`select name from sqlite_master where type = 'table'`,
  )
  const values: unknown[] = []
  for (const [name] of tables) {
    values.push(...(await queries.values(sql`select * from ${sql.identifier(name)}`)).flat())
  }
  return values
    .map((value) =>
      value instanceof Uint8Array ? Buffer.from(value).toString("hex") : String(value),
    )
    .join("\n")
}
