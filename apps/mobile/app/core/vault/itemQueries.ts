import { and, desc, eq, inArray, isNotNull, isNull, type SQL, sql } from "drizzle-orm"

import { getAlbum, getMediaTotals } from "./albumQueries"
import { items, type SortOrder, type VaultItem } from "./tables"
import type { VaultContext } from "../session/context"
import { splitIntoBatches } from "../storage/batches"

const PAGE_SIZE = 120
const WINDOW_STEP = 60
const WINDOW_SIZE = 3 * WINDOW_STEP

export type ItemCollection = { albumId: string; sortOrder: SortOrder } | "trash"

/** The sort key of a page's last item. */
export interface ItemCursor {
  date: number | null
  sequence: number
}

interface ItemPage {
  items: VaultItem[]
  nextCursor: ItemCursor | null
}

/** Newest first. A page is one index seek, however deep it lies. */
export async function listItems(
  { database }: VaultContext,
  collection: ItemCollection,
  cursor: ItemCursor | null = null,
): Promise<ItemPage> {
  const dateField = collection === "trash" ? "deletedAt" : collection.sortOrder
  // Without COLLATE, SQLite seeks by date alone and scans the items that share that date.
  const isAfterCursor = cursor
    ? sql`(${items[dateField]}, ${items.sequence}) < (${cursor.date}, ${cursor.sequence} COLLATE BINARY)`
    : undefined
  const rows = await database.queries
    .select()
    .from(items)
    .where(and(matchCollection(collection), isAfterCursor))
    .orderBy(desc(items[dateField]), desc(items.sequence))
    .limit(PAGE_SIZE)
  const lastRow = rows[PAGE_SIZE - 1]
  return {
    items: rows,
    nextCursor: lastRow ? { date: lastRow[dateField], sequence: lastRow.sequence } : null,
  }
}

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
  const dateColumn = collection === "trash" ? items.deletedAt : items[collection.sortOrder]
  const rows = await vault.database.queries
    .select()
    .from(items)
    .where(matchCollection(collection))
    .orderBy(desc(dateColumn), desc(items.sequence))
    .limit(WINDOW_SIZE)
    .offset(offset)
  return { offset, items: rows }
}

/** Yields an album's items outside the trash, holding one page in memory. */
export async function* iterateAlbumItems(
  vault: VaultContext,
  albumId: string,
): AsyncGenerator<VaultItem> {
  let cursor: ItemCursor | null = null
  do {
    const page: ItemPage = await listItems(vault, { albumId, sortOrder: "takenAt" }, cursor)
    yield* page.items
    cursor = page.nextCursor
  } while (cursor)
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

async function countItems(vault: VaultContext, collection: ItemCollection): Promise<number> {
  if (collection === "trash") return (await getMediaTotals(vault)).trashedCount
  return (await getAlbum(vault, collection.albumId))?.itemCount ?? 0
}

function matchCollection(collection: ItemCollection): SQL | undefined {
  if (collection === "trash") return isNotNull(items.deletedAt)
  return and(eq(items.albumId, collection.albumId), isNull(items.deletedAt))
}
