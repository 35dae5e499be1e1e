import type { ImageSize } from "@/services/mediaProcessor"
import type { Services } from "@/services/services"

import { throwUnreadableMedia } from "./UnreadableMediaError"
import { MAX_THUMBNAIL_BYTES } from "../chat/limits"
import { collectBytes } from "../crypto/byteStream"
import { readFileChunks } from "../storage/fileChunks"

const LARGEST_EDGE_PIXELS = 512
const SMALLEST_EDGE_PIXELS = 128
const EDGE_STEP_PIXELS = 128

interface Thumbnail {
  bytes: Uint8Array
  sourceSize: ImageSize
}

/** Returns the largest JPEG thumbnail that fits in an envelope. */
export async function renderThumbnail(
  { fileSystem, mediaProcessor }: Pick<Services, "fileSystem" | "mediaProcessor">,
  { uri, isVideo }: { uri: string; isVideo: boolean },
): Promise<Thumbnail> {
  for (let maxEdge = LARGEST_EDGE_PIXELS; ; maxEdge -= EDGE_STEP_PIXELS) {
    const rendering = isVideo
      ? mediaProcessor.renderVideoFrame(uri, maxEdge)
      : mediaProcessor.renderPhoto(uri, maxEdge)
    const image = await rendering.catch(throwUnreadableMedia)
    try {
      const bytes = await collectBytes(readFileChunks(fileSystem, image.uri))
      if (bytes.length <= MAX_THUMBNAIL_BYTES || maxEdge === SMALLEST_EDGE_PIXELS) {
        return { bytes, sourceSize: image.sourceSize }
      }
    } finally {
      await fileSystem.deleteEntry(image.uri)
    }
  }
}
