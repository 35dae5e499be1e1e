import type { FileSystem } from "@/services/fileSystem"

import { iterateInTimeSlices, type JobOptions } from "../async/job"
import type { ByteChunks } from "../crypto/byteStream"
import { CHUNK_BYTES } from "../crypto/encryptedStream"

export async function* readFileChunks(
  fileSystem: FileSystem,
  uri: string,
): AsyncGenerator<Uint8Array> {
  const reader = await fileSystem.openReader(uri)
  try {
    let chunk = await reader.read(CHUNK_BYTES)
    while (chunk.length > 0) {
      yield chunk
      chunk = await reader.read(CHUNK_BYTES)
    }
  } finally {
    await reader.close()
  }
}

/**
 * Writes `chunks` to a new file, and deletes the partial file on failure or abort. `onProgress`
 * receives the number of bytes written so far.
 */
export async function writeFileChunks(
  fileSystem: FileSystem,
  uri: string,
  chunks: ByteChunks,
  { signal, onProgress }: JobOptions<number> = {},
): Promise<void> {
  try {
    const writer = await fileSystem.openWriter(uri, "truncate")
    try {
      let writtenBytes = 0
      for await (const chunk of iterateInTimeSlices(chunks, signal)) {
        await writer.write(chunk)
        writtenBytes += chunk.length
        onProgress?.(writtenBytes)
      }
    } finally {
      await writer.close()
    }
  } catch (error) {
    await fileSystem.deleteEntry(uri)
    throw error
  }
}
