import type { PickedFile } from "@/services/documentPicker"
import type { GalleryAsset } from "@/services/gallery"

import { MAX_SELECTION_COUNT } from "./limits"
import { throwIfAborted } from "../async/abort"
import type { VaultContext } from "../session/context"
import { getMimeType } from "../storage/mimeTypes"
import type { TemporaryFile } from "../storage/temporaryFiles"
import { ensureLocalCopy } from "../vault/import/localCopy"

const SCAN_PAGE_SIZE = 500

/** A chosen file. `deleteFile` deletes a temporary copy, and never the user's original. */
export interface DraftSource extends TemporaryFile {
  isVideo: boolean
}

interface GifPage {
  assets: GalleryAsset[]
  nextOffset: number | null
}

/** The system picker needs no permission. Pass its result to `createDrafts`, even after a lock. */
export async function pickGallerySources(vault: VaultContext): Promise<DraftSource[]> {
  const files = await vault.autoLock.runWithSystemUi(() =>
    vault.services.gallery.openPicker({ kinds: ["photo", "video"], maxCount: MAX_SELECTION_COUNT }),
  )
  return Promise.all(files.map((file) => createPickedSource(vault, file)))
}

export async function pickGifFileSources(vault: VaultContext): Promise<DraftSource[]> {
  const files = await vault.autoLock.runWithSystemUi(() =>
    vault.services.documentPicker.pickFiles({ mimeTypes: ["image/gif"], isMultiple: false }),
  )
  return Promise.all(files.map((file) => createPickedSource(vault, file)))
}

export async function getAssetSource(
  { services }: VaultContext,
  asset: GalleryAsset,
): Promise<DraftSource> {
  const uri = await services.gallery.getAssetUri(asset.id)
  return { uri, isVideo: asset.kind === "video", deleteFile: () => Promise.resolve() }
}

/** The gallery cannot filter by format, so this scans from `offset` until it has found a GIF. */
export async function listGalleryGifs(
  { services }: VaultContext,
  offset: number,
  signal?: AbortSignal,
): Promise<GifPage> {
  for (let pageOffset = offset; ; pageOffset += SCAN_PAGE_SIZE) {
    throwIfAborted(signal)
    const page = await services.gallery.listAssets(pageOffset, SCAN_PAGE_SIZE)
    const assets = page.filter(({ fileName }) => getMimeType(fileName) === "image/gif")
    if (page.length < SCAN_PAGE_SIZE) return { assets, nextOffset: null }
    if (assets.length > 0) return { assets, nextOffset: pageOffset + SCAN_PAGE_SIZE }
  }
}

async function createPickedSource(
  { services }: VaultContext,
  file: PickedFile,
): Promise<DraftSource> {
  const isVideo = (file.mime ?? getMimeType(file.fileName))?.startsWith("video/") ?? false
  return { ...(await ensureLocalCopy(services, file)), isVideo }
}
