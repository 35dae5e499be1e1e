import { eq } from "drizzle-orm"

import { type FileJobOptions, runFileJob } from "./fileJob"
import { requestGalleryAccess } from "./galleryAccess"
import { deleteItemRows } from "./itemCommands"
import { findActiveItems } from "./itemQueries"
import { getTypedFileName } from "./mediaTypes"
import { checkOriginal } from "./originals/checkOriginal"
import { items, type VaultItem } from "./tables"
import { isAbortError, throwIfAborted } from "../async/abort"
import type { JobOptions } from "../async/job"
import { CorruptStreamError } from "../crypto/encryptedStream"
import type { VaultContext } from "../session/context"
import { computeMissingBytes } from "../storage/freeSpace"

export interface ItemExportResult {
  item: VaultItem
  status: "exported" | "damaged" | "noSpace" | "rejected"
}

type GalleryExportResult =
  /** After a cancel, the items that were not reached have no result. */
  { status: "finished"; results: ItemExportResult[] } | { status: "accessDenied" }

/** Moves items to the gallery. Each leaves the vault only once the gallery is seen to hold it. */
export async function exportToGallery(
  vault: VaultContext,
  itemIds: string[],
  options: FileJobOptions = {},
): Promise<GalleryExportResult> {
  if ((await requestGalleryAccess(vault)) === "denied") return { status: "accessDenied" }
  const activeItems = await findActiveItems(vault, itemIds)
  const results = await runFileJob(vault, activeItems, options, async (item, fileOptions) => {
    const status = await ensureInGallery(vault, item, fileOptions)
    if (status === "exported") {
      await deleteItemRows(vault, eq(items.id, item.id))
      await vault.files.deleteReleasedFiles()
    }
    return { item, status }
  })
  return { status: "finished", results }
}

async function ensureInGallery(
  vault: VaultContext,
  item: VaultItem,
  options: JobOptions<number>,
): Promise<ItemExportResult["status"]> {
  const { fileSystem } = vault.services
  // Writing it again would put a second copy beside an original that was never deleted.
  if (item.hasOriginal && (await checkOriginal(vault, item, options)) === "identical") {
    return "exported"
  }
  if ((await fileSystem.getFileSize(vault.files.getFileUri(item.fileId))) === null) return "damaged"
  // The temporary file and the gallery's copy exist together.
  if ((await computeMissingBytes(fileSystem, 2 * item.sizeBytes)) > 0) return "noSpace"

  try {
    return (await writeAsset(vault, item, options)) ? "exported" : "rejected"
  } catch (error) {
    throwIfAborted(vault.signal)
    if (isAbortError(error)) throw error
    return error instanceof CorruptStreamError ? "damaged" : "rejected"
  }
}

/** Returns whether the gallery lists the new asset. */
async function writeAsset(
  { files, services: { gallery } }: VaultContext,
  item: VaultItem,
  options: JobOptions<number>,
): Promise<boolean> {
  const temporaryFile = await files.decryptToTemporaryFile(item, getTypedFileName(item), options)
  try {
    const assetId = await gallery.createAsset(temporaryFile.uri)
    return (await gallery.findAsset(assetId)) !== null
  } finally {
    await Promise.allSettled([temporaryFile.deleteFile()])
  }
}
