import type { Services } from "@/services/services"
import type { CompressionOptions } from "@/services/videoCompressor"

import { stripMp4Metadata } from "./stripMp4Metadata"
import { throwUnreadableMedia } from "./UnreadableMediaError"
import { throwIfAborted } from "../async/abort"
import { writeFileChunks } from "../storage/fileChunks"
import { createTemporaryFile, type TemporaryFile } from "../storage/temporaryFiles"

/** The compressor encodes camera footage at 1.67 Mbit/s, and at best halves a leaner input. */
const COMPRESSED_BYTES_PER_SECOND = 1_669_000 / 8
const MIN_COMPRESSION_RATIO = 0.5

/** A low estimate, so that a video that cannot fit is refused before minutes of compression. */
export function estimateCompressedBytes(sizeBytes: number, durationSec: number): number {
  return Math.min(sizeBytes * MIN_COMPRESSION_RATIO, durationSec * COMPRESSED_BYTES_PER_SECOND)
}

/** Returns a compressed copy with no location metadata, which the caller deletes. */
export async function prepareVideo(
  services: Services,
  sourceUri: string,
  options: CompressionOptions,
): Promise<TemporaryFile> {
  throwIfAborted(options.signal)
  const compressedUri = await services.videoCompressor
    .compressVideo(sourceUri, options)
    .catch((cause: unknown) => {
      throwIfAborted(options.signal)
      return throwUnreadableMedia(cause)
    })
  try {
    return await copyWithoutMetadata(services, compressedUri, options.signal)
  } finally {
    await services.fileSystem.deleteEntry(compressedUri)
  }
}

async function copyWithoutMetadata(
  services: Services,
  uri: string,
  signal: AbortSignal,
): Promise<TemporaryFile> {
  const file = await createTemporaryFile(services, "video.mp4")
  const reader = await services.fileSystem.openReader(uri)
  try {
    const chunks = stripMp4Metadata(reader, reader.sizeBytes)
    await writeFileChunks(services.fileSystem, file.uri, chunks, { signal })
    return file
  } finally {
    await reader.close()
  }
}
