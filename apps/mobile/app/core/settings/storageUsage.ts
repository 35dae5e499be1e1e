import { type SQL, sql } from "drizzle-orm"

import type { VaultContext } from "../session/context"
import { getStoredBytes } from "../storage/fileRecords"
import { items } from "../vault/tables"

/** `other` is chat media, thumbnails and previews. */
export type StorageCategory = "photos" | "videos" | "trash" | "other"

export interface StorageUsage {
  totalBytes: number
  categoryBytes: Record<StorageCategory, number>
  availableBytes: number
}

/** Counts the open vault alone: the size of the storage directory would expose the other vaults. */
export async function getStorageUsage({ database, services }: VaultContext): Promise<StorageUsage> {
  const totalBytes = await getStoredBytes(database.queries)
  const [itemBytes = { photos: 0, videos: 0, trash: 0 }] = await database.queries
    .select({
      photos: sumItemBytes(sql`${items.deletedAt} is null and ${items.kind} = 'photo'`),
      videos: sumItemBytes(sql`${items.deletedAt} is null and ${items.kind} = 'video'`),
      trash: sumItemBytes(sql`${items.deletedAt} is not null`),
    })
    .from(items)
  const other = Math.max(0, totalBytes - itemBytes.photos - itemBytes.videos - itemBytes.trash)
  return {
    totalBytes,
    categoryBytes: { ...itemBytes, other },
    availableBytes: await services.fileSystem.getAvailableBytes(),
  }
}

function sumItemBytes(condition: SQL): SQL<number> {
  return sql`total(${items.sizeBytes}) filter (where ${condition})`.mapWith(Number)
}
