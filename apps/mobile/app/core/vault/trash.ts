import { inArray, isNotNull, lte, sql } from "drizzle-orm"

import { deleteItemRows, updateItems } from "./itemCommands"
import { items } from "./tables"
import type { VaultContext } from "../session/context"
import { splitIntoBatches } from "../storage/batches"
import { DAY_MS } from "../units"

export const TRASH_RETENTION_DAYS = 30
const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * DAY_MS

export function trashItems(vault: VaultContext, itemIds: string[]): Promise<void> {
  return updateItems(vault, itemIds, { deletedAt: vault.services.clock.getCurrentTimeMs() })
}

export function restoreItems(vault: VaultContext, itemIds: string[]): Promise<void> {
  return updateItems(vault, itemIds, { deletedAt: null })
}

/** Deletes trashed items for good. An id that is outside the trash is ignored. */
export async function purgeItems(vault: VaultContext, itemIds: string[]): Promise<void> {
  for (const batch of splitIntoBatches(itemIds)) {
    await deleteItemRows(vault, sql`${inArray(items.id, batch)} AND ${isNotNull(items.deletedAt)}`)
  }
  await vault.files.deleteReleasedFiles()
}

export async function purgeExpiredItems(vault: VaultContext): Promise<void> {
  const cutoffMs = vault.services.clock.getCurrentTimeMs() - TRASH_RETENTION_MS
  const isExpired = lte(items.deletedAt, cutoffMs)
  if ((await vault.database.queries.$count(items, isExpired)) === 0) return
  await deleteItemRows(vault, isExpired)
  await vault.files.deleteReleasedFiles()
}

/** Returns a whole number from 1 to `TRASH_RETENTION_DAYS`. */
export function computeRemainingDays(deletedAt: number, nowMs: number): number {
  const dayCount = Math.ceil((deletedAt + TRASH_RETENTION_MS - nowMs) / DAY_MS)
  return Math.min(Math.max(dayCount, 1), TRASH_RETENTION_DAYS)
}
