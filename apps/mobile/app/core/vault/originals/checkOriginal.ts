import type { JobOptions } from "../../async/job"
import type { VaultContext } from "../../session/context"
import { isFileIntact } from "../../storage/isFileIntact"
import { compareContent, type ContentComparison } from "../compareContent"
import type { VaultItem } from "../tables"

/** `missing` means deleted, or outside limited access. `unidentified` means that it has no id. */
export type OriginalState = ContentComparison | "missing" | "unidentified"

/** `identical` proves that the vault's copy authenticates and that the asset has not changed. */
export async function checkOriginal(
  vault: VaultContext,
  item: VaultItem,
  options: JobOptions<number>,
): Promise<OriginalState> {
  const state = await checkOriginalMetadata(vault, item)
  if (state !== "identical" || item.assetId === null) return state
  // Only iOS yields such copies, and no app can edit an asset there without changing its date.
  if (item.isPickerCopy && item.assetModifiedAt !== null) {
    return (await isFileIntact(vault, item, options.signal)) ? "identical" : "damaged"
  }

  // An Android app can rewrite a file and keep its date, so the bytes decide.
  const uri = await vault.services.gallery.getAssetUri(item.assetId).catch(() => null)
  return uri === null ? "unreadable" : compareContent(vault, item, uri, options)
}

/** The part of `checkOriginal` that reads no file. */
export async function checkOriginalMetadata(
  { services }: VaultContext,
  { assetId, assetModifiedAt }: VaultItem,
): Promise<OriginalState> {
  if (assetId === null) return "unidentified"
  try {
    const asset = await services.gallery.findAsset(assetId)
    if (!asset) return "missing"
    return asset.modifiedAt === assetModifiedAt ? "identical" : "different"
  } catch {
    return "unreadable"
  }
}
