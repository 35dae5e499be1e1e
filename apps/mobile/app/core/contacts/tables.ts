import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import type { ContactFields } from "@/services/addressBook"

export const hiddenContacts = sqliteTable("hidden_contacts", {
  id: text().primaryKey(),
  /** Derived from `fields`, as are `sortKey` and `searchText`. */
  displayName: text().notNull(),
  sortKey: text().notNull(),
  searchText: text().notNull(),
  /** The bytes that the system gave, in whichever image format it used. */
  photoFileId: text(),
  thumbnailFileId: text(),
  /** Set while the phone's address book is believed to hold this contact too. */
  systemId: text(),
  addedAt: integer().notNull(),
  fields: text({ mode: "json" }).$type<ContactFields>().notNull(),
  /** An edit that has been neither saved nor discarded, so that a lock does not lose it. */
  draft: text({ mode: "json" }).$type<ContactFields>(),
})

export type HiddenContact = typeof hiddenContacts.$inferSelect
