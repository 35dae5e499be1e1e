import type { PickedFile } from "@/services/documentPicker"
import type { FileSystem } from "@/services/fileSystem"
import type { GalleryAsset, PickedMedia } from "@/services/gallery"

export type MediaSource =
  /** A gallery asset, read where it is. */
  | { type: "asset"; assetId: string; fileName: string }
  /** The system picker's copy of a gallery asset. */
  | { type: "pickerCopy"; file: PickedMedia }
  /** A file that has no original in the gallery. */
  | { type: "file"; file: PickedFile }

export function createAssetSource({ id, fileName }: GalleryAsset): MediaSource {
  return { type: "asset", assetId: id, fileName }
}

/** A `content://` URI is the user's own document. Any other picked file is a temporary copy. */
export function isDocumentUri(uri: string): boolean {
  return uri.startsWith("content://")
}

/** Never rejects: the next lock or launch deletes a copy that remains. */
export async function deleteTemporaryCopies(
  fileSystem: FileSystem,
  sources: MediaSource[],
): Promise<void> {
  const uris = sources.flatMap((source) => (source.type === "asset" ? [] : [source.file.uri]))
  await Promise.allSettled(
    uris.filter((uri) => !isDocumentUri(uri)).map((uri) => fileSystem.deleteEntry(uri)),
  )
}
