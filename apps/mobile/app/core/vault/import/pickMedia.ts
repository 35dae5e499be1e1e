import { deferSelection } from "./deferredSelection"
import { deleteTemporaryCopies, type MediaSource } from "./mediaSource"
import { AbortError } from "../../async/abort"
import type { VaultContext } from "../../session/context"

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

/** If the vault locks meanwhile, keeps the selection for its next unlock and throws `AbortError`. */
async function runPicker(
  vault: VaultContext,
  albumId: string | null,
  openPicker: () => Promise<MediaSource[]>,
): Promise<MediaSource[]> {
  const sources = await vault.autoLock.runWithSystemUi(openPicker)
  if (!vault.signal.aborted) return sources

  deferSelection(vault, { stage: "picking", albumId, sources })
  await deleteTemporaryCopies(vault.services.fileSystem, sources)
  throw new AbortError()
}
