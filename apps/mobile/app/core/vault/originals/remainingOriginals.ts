import { and, desc, eq, isNotNull, isNull, lt } from "drizzle-orm"

import { checkOriginalMetadata } from "./checkOriginal"
import { iterateInTimeSlices } from "../../async/job"
import type { VaultContext } from "../../session/context"
import { updateItems } from "../itemCommands"
import { findActiveItems } from "../itemQueries"
import { items, type VaultItem } from "../tables"

const REFRESH_PAGE_SIZE = 100

const hasRemainingOriginal = and(eq(items.hasOriginal, true), isNull(items.deletedAt))

export type OriginalsScope = "all" | { albumId: string } | { itemIds: string[] }

export interface OriginalsSummary {
  itemIds: string[]
  /** In the order of `itemIds`. */
  thumbnailFileIds: (string | null)[]
  extraContentCount: number
}

/** Describes the items in `scope` whose original is still in the gallery. */
export async function summarizeOriginals(
  vault: VaultContext,
  scope: OriginalsScope,
): Promise<OriginalsSummary> {
  const rows = await selectSummaryRows(vault, scope)
  return {
    itemIds: rows.map(({ id }) => id),
    thumbnailFileIds: rows.map(({ thumbnailFileId }) => thumbnailFileId),
    extraContentCount: rows.filter(({ hasExtraContent }) => hasExtraContent).length,
  }
}

export async function findItemsWithOriginal(
  vault: VaultContext,
  itemIds: string[],
): Promise<VaultItem[]> {
  return (await findActiveItems(vault, itemIds)).filter(({ hasOriginal }) => hasOriginal)
}

/** Stops counting these items' originals as remaining. */
export async function untrackOriginals(vault: VaultContext, itemIds: string[]): Promise<void> {
  if (itemIds.length > 0) await updateItems(vault, itemIds, { hasOriginal: false })
}

/**
 * Untracks originals that were deleted outside the app. It works from the newest item and stops at
 * the first page that has none, so an unlock never queries the gallery for every item.
 */
export async function untrackMissingOriginals(vault: VaultContext): Promise<void> {
  let page = await listRefreshPage(vault)
  // Without full access, an asset that still exists can look deleted.
  if (page.length === 0 || (await vault.services.gallery.getAccess()) !== "full") return

  for (;;) {
    const missingIds: string[] = []
    for await (const item of iterateInTimeSlices(page, vault.signal)) {
      if ((await checkOriginalMetadata(vault, item)) === "missing") missingIds.push(item.id)
    }
    if (missingIds.length === 0) return
    await untrackOriginals(vault, missingIds)
    page = await listRefreshPage(vault, page.at(-1))
  }
}

function selectSummaryRows(
  vault: VaultContext,
  scope: OriginalsScope,
): Promise<Pick<VaultItem, "id" | "thumbnailFileId" | "hasExtraContent">[]> {
  if (scope !== "all" && "itemIds" in scope) return findItemsWithOriginal(vault, scope.itemIds)
  const { id, thumbnailFileId, hasExtraContent } = items
  const isInScope = scope === "all" ? undefined : eq(items.albumId, scope.albumId)
  return vault.database.queries
    .select({ id, thumbnailFileId, hasExtraContent })
    .from(items)
    .where(and(hasRemainingOriginal, isInScope))
}

function listRefreshPage({ database }: VaultContext, lastItem?: VaultItem): Promise<VaultItem[]> {
  const isAfterLastItem = lastItem && lt(items.sequence, lastItem.sequence)
  return database.queries
    .select()
    .from(items)
    .where(and(hasRemainingOriginal, isNotNull(items.assetId), isAfterLastItem))
    .orderBy(desc(items.sequence))
    .limit(REFRESH_PAGE_SIZE)
}
