import type { MediaKind } from "@/services/gallery"

import { getExtension, getMimeType } from "../storage/mimeTypes"

export function getMediaKind(mime: string | null): MediaKind | null {
  if (mime?.startsWith("image/")) return "photo"
  return mime?.startsWith("video/") ? "video" : null
}

/** Appends an extension where the name lacks one, since galleries and players read the type there. */
export function getTypedFileName({ fileName, mime }: { fileName: string; mime: string }): string {
  const needsExtension = getMediaKind(mime) && !getMediaKind(getMimeType(fileName))
  return needsExtension ? fileName + getExtension(mime) : fileName
}
