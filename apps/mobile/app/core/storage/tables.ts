import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

export const settings = sqliteTable("settings", {
  name: text().primaryKey(),
  value: text({ mode: "json" }),
})

/**
 * Every encrypted file in the vault's directory. A row is `pending` while its file is written,
 * `retained` while another row refers to it, and `released` until its file is deleted.
 */
export const files = sqliteTable("files", {
  id: text().primaryKey(),
  state: text({ enum: ["pending", "retained", "released"] }).notNull(),
  /** Size of the plaintext. */
  sizeBytes: integer().notNull(),
})
