import { inArray, type SQL } from "drizzle-orm"

import { purgeDeletedAlbums } from "./albumCommands"
import { commitMediaChange } from "./commitMediaChange"
import { items, type VaultItem } from "./tables"
import type { VaultContext } from "../session/context"
import { splitIntoBatches } from "../storage/batches"
import { releaseFiles } from "../storage/fileRecords"

export function moveItems(vault: VaultContext, itemIds: string[], albumId: string): Promise<void> {
  return updateItems(vault, itemIds, { albumId })
}

/** Changes all of the items or none. */
export function updateItems(
  vault: VaultContext,
  itemIds: string[],
  changes: Partial<Pick<VaultItem, "albumId" | "deletedAt" | "hasOriginal">>,
): Promise<void> {
  return commitMediaChange(vault, async (transaction) => {
    for (const batch of splitIntoBatches(itemIds)) {
      await transaction.update(items).set(changes).where(inArray(items.id, batch))
    }
  })
}

/** Deletes the matching rows for good. `FileStore.deleteReleasedFiles` then deletes their files. */
export function deleteItemRows(vault: VaultContext, condition: SQL): Promise<void> {
  return commitMediaChange(vault, async (transaction) => {
    const rows = await transaction.delete(items).where(condition).returning({
      fileId: items.fileId,
      thumbnailFileId: items.thumbnailFileId,
      previewFileId: items.previewFileId,
    })
    await releaseFiles(
      transaction,
      rows.flatMap((row) => Object.values(row)),
    )
    await purgeDeletedAlbums(transaction)
  })
}
