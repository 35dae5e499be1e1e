import { and, desc, eq, inArray, isNotNull, isNull, type SQL } from "drizzle-orm"

import { getAlbum, getMediaTotals } from "./albumQueries"
import { items, type SortOrder, type VaultItem } from "./tables"
import type { VaultContext } from "../session/context"
import { splitIntoBatches } from "../storage/batches"

const WINDOW_STEP = 60
const WINDOW_SIZE = 3 * WINDOW_STEP

export type ItemCollection = { albumId: string; sortOrder: SortOrder } | "trash"

/** Returns the offset of a window that extends at least `WINDOW_STEP` to each side of `index`. */
export function computeWindowOffset(index: number): number {
  return Math.max(0, Math.floor(index / WINDOW_STEP) - 1) * WINDOW_STEP
}

/** Consecutive items, newest first. A window that would pass the collection's end moves back. */
export async function getItemWindow(
  vault: VaultContext,
  collection: ItemCollection,
  requestedOffset = 0,
): Promise<{ offset: number; items: VaultItem[] }> {
  const maxOffset = Math.max(0, (await countItems(vault, collection)) - WINDOW_SIZE)
  const offset = Math.min(requestedOffset, maxOffset)
  return { offset, items: await listItems(vault, collection, offset) }
}

/** Yields an album's items outside the trash, holding one window in memory. */
export async function* iterateAlbumItems(
  vault: VaultContext,
  albumId: string,
): AsyncGenerator<VaultItem> {
  for (let offset = 0; ; offset += WINDOW_SIZE) {
    const rows = await listItems(vault, { albumId, sortOrder: "takenAt" }, offset)
    yield* rows
    if (rows.length < WINDOW_SIZE) return
  }
}

export async function listItemIds(
  { database }: VaultContext,
  collection: ItemCollection,
): Promise<string[]> {
  const rows = await database.queries
    .select({ id: items.id })
    .from(items)
    .where(matchCollection(collection))
  return rows.map(({ id }) => id)
}

/** Returns those of the items that exist outside the trash, in the order of `itemIds`. */
export async function findActiveItems(
  { database }: VaultContext,
  itemIds: string[],
): Promise<VaultItem[]> {
  const activeItems: VaultItem[] = []
  for (const batch of splitIntoBatches([...new Set(itemIds)])) {
    const rows = await database.queries.select().from(items).where(inArray(items.id, batch))
    const rowsById = new Map(rows.map((row) => [row.id, row]))
    for (const itemId of batch) {
      const row = rowsById.get(itemId)
      if (row?.deletedAt === null) activeItems.push(row)
    }
  }
  return activeItems
}

/** SQLite skips `offset` entries of the date index without reading their rows. */
function listItems(
  { database }: VaultContext,
  collection: ItemCollection,
  offset: number,
): Promise<VaultItem[]> {
  const dateColumn = collection === "trash" ? items.deletedAt : items[collection.sortOrder]
  return database.queries
    .select()
    .from(items)
    .where(matchCollection(collection))
    .orderBy(desc(dateColumn), desc(items.sequence))
    .limit(WINDOW_SIZE)
    .offset(offset)
}

async function countItems(vault: VaultContext, collection: ItemCollection): Promise<number> {
  if (collection === "trash") return (await getMediaTotals(vault)).trashedCount
  return (await getAlbum(vault, collection.albumId))?.itemCount ?? 0
}

function matchCollection(collection: ItemCollection): SQL | undefined {
  if (collection === "trash") return isNotNull(items.deletedAt)
  return and(eq(items.albumId, collection.albumId), isNull(items.deletedAt))
}
