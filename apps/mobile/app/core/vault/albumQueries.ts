import { and, desc, eq, getTableColumns, type SQL, sql, type SQLWrapper } from "drizzle-orm"

import { albums } from "./tables"
import type { VaultContext } from "../session/context"

export type Album = typeof albums.$inferSelect & { coverFileId: string | null }

export interface MediaTotals {
  albumCount: number
  /** Excludes the trash, as do `sizeBytes` and `originalCount`. */
  itemCount: number
  sizeBytes: number
  originalCount: number
  trashedCount: number
}

/** The chosen cover's thumbnail, or else the first thumbnail among the ten newest items. */
const coverFileId = sql<string | null>`coalesce(
  (SELECT thumbnail_file_id FROM items
    WHERE items.id = albums.cover_item_id AND album_id = albums.id AND deleted_at IS NULL),
  (SELECT thumbnail_file_id FROM (
    SELECT thumbnail_file_id FROM items WHERE album_id = albums.id AND deleted_at IS NULL
    ORDER BY taken_at DESC, sequence DESC LIMIT 10
  ) WHERE thumbnail_file_id IS NOT NULL)
)`

/** Newest first. */
export function listAlbums(vault: VaultContext): Promise<Album[]> {
  return selectAlbums(vault)
}

export async function getAlbum(vault: VaultContext, albumId: string): Promise<Album | null> {
  const [album] = await selectAlbums(vault, eq(albums.id, albumId))
  return album ?? null
}

export async function getMediaTotals({ database }: VaultContext): Promise<MediaTotals> {
  const [totals] = await database.queries
    .select({
      albumCount: selectTotal(sql`NOT ${albums.isDeleted}`),
      itemCount: selectTotal(albums.itemCount),
      sizeBytes: selectTotal(albums.sizeBytes),
      originalCount: selectTotal(albums.originalCount),
      trashedCount: selectTotal(albums.trashedCount),
    })
    .from(albums)
  if (!totals) throw new Error("The aggregate over albums returned no row")
  return totals
}

function selectTotal(value: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${value}), 0)`
}

function selectAlbums({ database }: VaultContext, condition?: SQL): Promise<Album[]> {
  return database.queries
    .select({ ...getTableColumns(albums), coverFileId })
    .from(albums)
    .where(and(eq(albums.isDeleted, false), condition))
    .orderBy(desc(sql`albums.rowid`))
}
