import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core"

/** Triggers keep the four totals, so reading them costs the same for any number of items. */
export const albums = sqliteTable("albums", {
  id: text().primaryKey(),
  name: text().notNull(),
  createdAt: integer().notNull(),
  /** Ignored while that item is in the trash or in another album. */
  coverItemId: text(),
  sortOrder: text({ enum: ["takenAt", "addedAt"] })
    .notNull()
    .default("takenAt"),
  /** A deleted album lasts as long as its trashed items. A trigger undeletes it when one returns. */
  isDeleted: integer({ mode: "boolean" }).notNull().default(false),
  itemCount: integer().notNull().default(0),
  sizeBytes: integer().notNull().default(0),
  originalCount: integer().notNull().default(0),
  trashedCount: integer().notNull().default(0),
})

export const items = sqliteTable("items", {
  /** Insertion order, which breaks ties between equal dates. */
  sequence: integer().primaryKey(),
  id: text().notNull(),
  albumId: text().notNull(),
  kind: text({ enum: ["photo", "video"] }).notNull(),
  fileName: text().notNull(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
  durationSec: real(),
  /** The upright size; null when the phone could not decode the file. */
  width: integer(),
  height: integer(),
  fileId: text().notNull(),
  thumbnailFileId: text(),
  /** A smaller JPEG that the viewer shows in place of a very large photo. */
  previewFileId: text(),
  takenAt: integer().notNull(),
  addedAt: integer().notNull(),
  /** Set while the item is in the trash. */
  deletedAt: integer(),

  /** True while the gallery is known to hold the original. */
  hasOriginal: integer({ mode: "boolean" }).notNull().default(false),
  assetId: text(),
  /** The asset's modification time just before it was read. */
  assetModifiedAt: integer(),
  /** The original holds more than this file, such as a Live Photo's motion. */
  hasExtraContent: integer({ mode: "boolean" }).notNull().default(false),
  /** The bytes are the system picker's rendition, which can differ from the asset's own file. */
  isPickerCopy: integer({ mode: "boolean" }).notNull().default(false),
})

export type VaultItem = typeof items.$inferSelect
export type SortOrder = (typeof albums.$inferSelect)["sortOrder"]
