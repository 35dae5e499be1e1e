import type { ImageSize, MediaProcessor, RenderedImage } from "@/services/mediaProcessor"

import type { ImportCandidate } from "./inspectSource"
import { MEBIBYTE } from "../../units"

/** The viewer holds a photo in memory as base64, so it never loads a larger file. */
export const MAX_DISPLAYED_BYTES = 48 * MEBIBYTE

const THUMBNAIL_EDGE = 512
const MAX_BYTES_WITHOUT_PREVIEW = 12 * MEBIBYTE
const MAX_PIXELS_WITHOUT_PREVIEW = 17_000_000
/** A pixel count and not an edge length, so that panoramas and long screenshots stay legible. */
const PREVIEW_PIXEL_COUNT = 8_000_000
const ANIMATED_MIME_TYPES = ["image/gif", "image/webp"]

/** Each field is null when it is not needed, or when the phone cannot decode the file. */
interface Renditions {
  thumbnail: RenderedImage | null
  preview: RenderedImage | null
  durationSec: number | null
}

/** Never rejects. The caller deletes the rendered files. */
export async function createRenditions(
  mediaProcessor: MediaProcessor,
  candidate: ImportCandidate,
): Promise<Renditions> {
  const { uri, kind, asset } = candidate
  if (kind === "video") {
    const thumbnail = await mediaProcessor.renderVideoFrame(uri, THUMBNAIL_EDGE).catch(() => null)
    const durationSec =
      asset?.durationSec ?? (await mediaProcessor.getVideoDurationSec(uri).catch(() => null))
    return { thumbnail, preview: null, durationSec }
  }

  const thumbnail = await mediaProcessor.renderPhoto(uri, THUMBNAIL_EDGE).catch(() => null)
  if (!thumbnail || !needsPreview(candidate, thumbnail.sourceSize)) {
    return { thumbnail, preview: null, durationSec: null }
  }
  const previewEdge = computePreviewEdge(thumbnail.sourceSize)
  const preview = await mediaProcessor.renderPhoto(uri, previewEdge).catch(() => null)
  return { thumbnail, preview, durationSec: null }
}

function needsPreview({ mime, sizeBytes }: ImportCandidate, { width, height }: ImageSize): boolean {
  // A preview is a still picture, so an animation gets one only as a last resort.
  const isAnimated = ANIMATED_MIME_TYPES.includes(mime)
  const maxBytes = isAnimated ? MAX_DISPLAYED_BYTES : MAX_BYTES_WITHOUT_PREVIEW
  return sizeBytes > maxBytes || width * height > MAX_PIXELS_WITHOUT_PREVIEW
}

function computePreviewEdge({ width, height }: ImageSize): number {
  return Math.round(Math.max(width, height) * Math.sqrt(PREVIEW_PIXEL_COUNT / (width * height)))
}
