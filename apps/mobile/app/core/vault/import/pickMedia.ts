import { z } from "zod"

import { deleteTemporaryCopies, isDocumentUri, type MediaSource } from "./mediaSource"
import { AbortError } from "../../async/abort"
import type { VaultContext } from "../../session/context"

const deferredSelectionSchema = z.object({
  /** Null when Add was pressed outside any album. */
  albumId: z.string().nullable(),
  sources: z.array(z.custom<MediaSource>()),
  /** Counts the picked files that existed only as temporary copies, which a lock deletes. */
  discardedCount: z.number(),
})

export type DeferredSelection = z.output<typeof deferredSelectionSchema>

export function pickGalleryMedia(
  vault: VaultContext,
  albumId: string | null,
): Promise<MediaSource[]> {
  return runPicker(vault, albumId, async () => {
    const files = await vault.services.gallery.openPicker({ kinds: ["photo", "video"] })
    return files.map((file) => ({ type: "pickerCopy", file }))
  })
}

export function pickMediaFiles(
  vault: VaultContext,
  albumId: string | null,
): Promise<MediaSource[]> {
  return runPicker(vault, albumId, async () => {
    const mimeTypes = ["image/*", "video/*"]
    const files = await vault.services.documentPicker.pickFiles({ mimeTypes, isMultiple: true })
    return files.map((file) => ({ type: "file", file }))
  })
}

/** Returns, once, what a picker delivered after this vault had locked. */
export function takeDeferredSelection(vault: VaultContext): DeferredSelection | null {
  return vault.deferredResults.takeResult(
    vault.slot.vaultId,
    "pickedMedia",
    deferredSelectionSchema,
  )
}

/** If the vault locks meanwhile, keeps the selection for its next unlock and throws `AbortError`. */
async function runPicker(
  vault: VaultContext,
  albumId: string | null,
  openPicker: () => Promise<MediaSource[]>,
): Promise<MediaSource[]> {
  const pickedSources = await vault.autoLock.runWithSystemUi(openPicker)
  if (!vault.signal.aborted) return pickedSources

  const sources = pickedSources.map(convertToReference).filter((source) => source !== null)
  const discardedCount = pickedSources.length - sources.length
  const selection: DeferredSelection = { albumId, sources, discardedCount }
  vault.deferredResults.putResult(vault.slot.vaultId, "pickedMedia", selection)
  await deleteTemporaryCopies(vault.services.fileSystem, pickedSources)
  throw new AbortError()
}

/** Returns a source that needs no temporary copy, or null when there is none. */
function convertToReference(source: MediaSource): MediaSource | null {
  switch (source.type) {
    case "asset":
      return source
    case "file":
      return isDocumentUri(source.file.uri) ? source : null
    case "pickerCopy": {
      const { assetId, fileName } = source.file
      return assetId === null ? null : { type: "asset", assetId, fileName }
    }
  }
}
