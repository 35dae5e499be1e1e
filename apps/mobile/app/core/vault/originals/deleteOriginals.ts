import { type GalleryAccess, MAX_DELETION_COUNT } from "@/services/gallery"

import { checkOriginal, checkOriginalMetadata, type OriginalState } from "./checkOriginal"
import { findItemsWithOriginal, untrackOriginals } from "./remainingOriginals"
import { throwIfAborted } from "../../async/abort"
import type { VaultContext } from "../../session/context"
import { splitIntoBatches } from "../../storage/batches"
import { type FileJobOptions, runFileJob } from "../fileJob"
import { requestGalleryAccess } from "../galleryAccess"
import type { VaultItem } from "../tables"

export interface OriginalResult {
  item: VaultItem
  /** `refused` is the user's answer to the system. `ignored` means that it deleted nothing. */
  status: "deleted" | "refused" | "ignored" | Exclude<OriginalState, "identical">
}

type DeleteOriginalsResult =
  { status: "finished"; results: OriginalResult[] } | { status: "accessDenied" }

/**
 * Deletes the items' gallery originals, by asset id. An original is deleted only if, at this moment,
 * its item is outside the trash, its copy authenticates and the asset is as it was when it was read.
 * Cancelling throws `AbortError`.
 */
export async function deleteOriginals(
  vault: VaultContext,
  itemIds: string[],
  options: FileJobOptions = {},
): Promise<DeleteOriginalsResult> {
  const access = await requestGalleryAccess(vault)
  if (access === "denied") return { status: "accessDenied" }

  const results: OriginalResult[] = []
  const verifiedIds: string[] = []
  const candidates = await findItemsWithOriginal(vault, itemIds)
  await runFileJob(vault, candidates, options, async (item, fileOptions) => {
    const state = await checkOriginal(vault, item, fileOptions)
    if (state === "identical") verifiedIds.push(item.id)
    else results.push({ item, status: interpretState(state, access) })
  })
  await untrackDeletedOriginals(vault, results)

  let isRefused = false
  for (const batchIds of splitIntoBatches(verifiedIds, MAX_DELETION_COUNT)) {
    // Reading every file can take minutes, so the cheap conditions are checked once more.
    const batch: VaultItem[] = []
    for (const item of await findItemsWithOriginal(vault, batchIds)) {
      const state = await checkOriginalMetadata(vault, item)
      if (state === "identical") batch.push(item)
      else results.push({ item, status: interpretState(state, access) })
    }
    throwIfAborted(options.signal)
    isRefused ||= (await requestDeletion(vault, batch)) === "refused"
    results.push(...(await confirmDeletion(vault, batch, isRefused ? "refused" : "ignored")))
  }
  throwIfAborted(options.signal)
  return { status: "finished", results }
}

/** Only full access shows that a missing asset is gone, and not merely out of the app's view. */
function interpretState(
  state: Exclude<OriginalState, "identical">,
  access: GalleryAccess,
): OriginalResult["status"] {
  return state === "missing" && access === "full" ? "deleted" : state
}

async function requestDeletion(
  { autoLock, services, signal }: VaultContext,
  batch: VaultItem[],
): Promise<"requested" | "refused"> {
  const assetIds = batch.flatMap(({ assetId }) => assetId ?? [])
  if (assetIds.length === 0) return "requested"
  throwIfAborted(signal)
  try {
    return await autoLock.runWithSystemUi(() => services.gallery.deleteAssets(assetIds))
  } catch (error) {
    // Part of the batch may be gone, which the next query shows.
    services.crashReporter.reportError(error)
    return "requested"
  }
}

async function confirmDeletion(
  vault: VaultContext,
  batch: VaultItem[],
  remainingStatus: "refused" | "ignored",
): Promise<OriginalResult[]> {
  const results: OriginalResult[] = []
  for (const item of batch) {
    const isDeleted = (await checkOriginalMetadata(vault, item)) === "missing"
    results.push({ item, status: isDeleted ? "deleted" : remainingStatus })
  }
  await untrackDeletedOriginals(vault, results)
  return results
}

function untrackDeletedOriginals(vault: VaultContext, results: OriginalResult[]): Promise<void> {
  const deletedIds = results.flatMap(({ item, status }) => (status === "deleted" ? item.id : []))
  return untrackOriginals(vault, deletedIds)
}
