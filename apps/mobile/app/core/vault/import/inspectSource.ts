import type { PickedFile } from "@/services/documentPicker"
import type { GalleryAsset, MediaKind } from "@/services/gallery"
import type { Services } from "@/services/services"

import { isDocumentUri, type MediaSource } from "./mediaSource"
import { getMimeType } from "../../storage/mimeTypes"
import { GIBIBYTE } from "../../units"
import { getMediaKind } from "../mediaTypes"

const MAX_ITEM_BYTES = 2 * GIBIBYTE
const UNKNOWN_MIME_TYPE = "application/octet-stream"

/** A source that passed every check that needs no write. */
export interface ImportCandidate {
  status: "accepted"
  source: MediaSource
  uri: string
  kind: MediaKind
  fileName: string
  mime: string
  sizeBytes: number
  takenAt: number | null
  /** The original as it was before its bytes were read; null when it cannot be identified. */
  asset: GalleryAsset | null
}

export interface RejectedSource {
  status: "tooLarge" | "unreadable" | "unsupported"
  fileName: string
}

export async function inspectSource(
  services: Services,
  source: MediaSource,
): Promise<ImportCandidate | RejectedSource> {
  const { fileName } = source.type === "asset" ? source : source.file
  const asset = await findSourceAsset(services, source).catch(() => null)
  const file = await locateSourceFile(services, source).catch(() => null)
  if (!file?.sizeBytes) return { status: "unreadable", fileName }
  const { uri, sizeBytes } = file
  if (sizeBytes > MAX_ITEM_BYTES) return { status: "tooLarge", fileName }

  // Document providers often report a generic type for a file whose extension is exact.
  const mime = [file.mime, getMimeType(fileName)].find(getMediaKind) ?? UNKNOWN_MIME_TYPE
  const kind = asset?.kind ?? getMediaKind(mime)
  if (!kind) return { status: "unsupported", fileName }

  const takenAt = asset?.takenAt ?? asset?.modifiedAt ?? file.modifiedAt ?? null
  return { status: "accepted", source, uri, kind, fileName, mime, sizeBytes, takenAt, asset }
}

async function findSourceAsset(
  { gallery }: Services,
  source: MediaSource,
): Promise<GalleryAsset | null> {
  if (source.type === "file") return null
  const { assetId } = source.type === "asset" ? source : source.file
  return assetId === null ? null : gallery.findAsset(assetId)
}

async function locateSourceFile(
  { fileSystem, gallery }: Services,
  source: MediaSource,
): Promise<Omit<PickedFile, "fileName">> {
  if (source.type === "asset") {
    const uri = await gallery.getAssetUri(source.assetId)
    return { uri, mime: null, sizeBytes: await fileSystem.getFileSize(uri) }
  }
  const { file } = source
  if (isDocumentUri(file.uri) && file.sizeBytes !== null) return file
  return { ...file, sizeBytes: await fileSystem.getFileSize(file.uri) }
}
