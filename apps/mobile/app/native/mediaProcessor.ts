import { File } from "expo-file-system"
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator"
import { createVideoPlayer } from "expo-video"
import { getThumbnailAsync } from "expo-video-thumbnails"

import type { MediaProcessor, RenderedImage } from "@/services/mediaProcessor"

const JPEG_QUALITY = 0.82
const METADATA_TIMEOUT_MS = 10_000

export const nativeMediaProcessor: MediaProcessor = {
  renderPhoto,
  renderVideoFrame,
  getVideoDurationSec,
}

async function renderPhoto(sourceUri: string, maxEdge: number): Promise<RenderedImage> {
  const context = ImageManipulator.manipulate(sourceUri)
  let source: ImageRef | undefined
  let output: ImageRef | undefined
  try {
    source = await context.renderAsync()
    const sourceSize = { width: source.width, height: source.height }
    if (Math.max(source.width, source.height) > maxEdge) {
      context.resize(source.width >= source.height ? { width: maxEdge } : { height: maxEdge })
    }
    output = await context.renderAsync()
    const { uri, width, height } = await output.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
    return { uri, width, height, sourceSize }
  } finally {
    // A decoded photo holds tens of megabytes, and garbage collection would free it too late.
    for (const sharedObject of [output, source, context]) sharedObject?.release()
  }
}

async function renderVideoFrame(uri: string, maxEdge: number): Promise<RenderedImage> {
  const frame = await getThumbnailAsync(uri, { time: 0 })
  try {
    return await renderPhoto(frame.uri, maxEdge)
  } finally {
    const frameFile = new File(frame.uri)
    if (frameFile.exists) frameFile.delete()
  }
}

function getVideoDurationSec(uri: string): Promise<number> {
  const player = createVideoPlayer(null)
  let timeoutId: ReturnType<typeof setTimeout>
  return new Promise<number>((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`No sourceLoad event within ${METADATA_TIMEOUT_MS} ms`)),
      METADATA_TIMEOUT_MS,
    )
    player.addListener("sourceLoad", ({ videoSource, duration }) => {
      if (videoSource) resolve(duration)
    })
    player.addListener("statusChange", ({ status }) => {
      if (status === "error") reject(new Error("The player reported status=error"))
    })
    player.replaceAsync(uri).catch(reject)
  }).finally(() => {
    clearTimeout(timeoutId)
    player.release()
  })
}
