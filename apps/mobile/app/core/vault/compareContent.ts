import type { VaultItem } from "./tables"
import { isAbortError } from "../async/abort"
import type { JobOptions } from "../async/job"
import type { ByteSource } from "../crypto/byteStream"
import { hashBytes } from "../crypto/primitives"
import type { VaultContext } from "../session/context"

/** `damaged` describes the vault's copy, and `unreadable` the other file. */
export type ContentComparison = "identical" | "different" | "damaged" | "unreadable"

/** Decrypts and authenticates the whole item, comparing it with the plaintext file at `uri`. */
export async function compareContent(
  vault: VaultContext,
  item: VaultItem,
  uri: string,
  options: JobOptions<number>,
): Promise<ContentComparison> {
  const reader = await vault.services.fileSystem.openReader(uri).catch(() => null)
  if (!reader) return "unreadable"
  try {
    if (reader.sizeBytes !== item.sizeBytes) return "different"
    return await compareChunks(vault, item, reader, options)
  } catch (error) {
    if (isAbortError(error)) throw error
    return "damaged"
  } finally {
    await reader.close()
  }
}

async function compareChunks(
  { files, services: { sodium } }: VaultContext,
  item: VaultItem,
  source: ByteSource,
  options: JobOptions<number>,
): Promise<ContentComparison> {
  let byteCount = 0
  for await (const chunk of files.decryptChunks(item, options)) {
    const sourceChunk = await source.read(chunk.length).catch(() => null)
    if (!sourceChunk) return "unreadable"
    // Hashing runs in native code, and is far faster than a JS loop over the chunks.
    const sourceHash = hashBytes(sodium, sourceChunk)
    const isEqual = hashBytes(sodium, chunk).every((byte, index) => byte === sourceHash[index])
    if (!isEqual) return "different"
    byteCount += chunk.length
  }
  return byteCount === item.sizeBytes ? "identical" : "damaged"
}
