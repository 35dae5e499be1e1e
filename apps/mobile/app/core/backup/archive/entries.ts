import { concatBytes } from "@noble/hashes/utils.js"
import { NIL as NIL_UUID, validate as isUuid } from "uuid"

import type { FileSystem } from "@/services/fileSystem"

import { decodeUint64, encodeUint64, UINT64_BYTES } from "./uint64"
import type { ByteSource } from "../../crypto/byteStream"
import { decodeUtf8, encodeUtf8 } from "../../crypto/encoding"
import { CHUNK_BYTES, CorruptStreamError } from "../../crypto/encryptedStream"

/** The id of the first entry. Every other entry has the id of an encrypted file. */
export const DATABASE_ENTRY_ID = NIL_UUID

const ID_BYTES = NIL_UUID.length
const PREFIX_BYTES = ID_BYTES + UINT64_BYTES

export interface SourceEntry {
  id: string
  uri: string
  sizeBytes: number
}

interface DecodedEntry {
  /** Always a UUID, so it is safe as a file name. */
  id: string
  /** Must be consumed before the next entry is requested. */
  chunks: AsyncIterable<Uint8Array>
}

export function computeEncodedBytes(entries: SourceEntry[]): number {
  return entries.reduce((total, { sizeBytes }) => total + PREFIX_BYTES + sizeBytes, 0)
}

/** Yields each entry's id, size and content. */
export async function* encodeEntries(
  fileSystem: FileSystem,
  entries: SourceEntry[],
): AsyncGenerator<Uint8Array, void> {
  let offset = 0
  for (const { id, uri, sizeBytes } of entries) {
    yield concatBytes(encodeUtf8(id), encodeUint64(sizeBytes))
    const reader = await fileSystem.openReader(uri)
    try {
      yield* readContent(reader, offset + PREFIX_BYTES, sizeBytes)
    } finally {
      await reader.close()
    }
    offset += PREFIX_BYTES + sizeBytes
  }
}

export async function* decodeEntries(source: ByteSource): AsyncGenerator<DecodedEntry> {
  for (let offset = 0; ;) {
    const prefix = await source.read(PREFIX_BYTES)
    if (prefix.length === 0) return
    const id = decodeUtf8(prefix.subarray(0, ID_BYTES))
    if (prefix.length < PREFIX_BYTES || !isUuid(id)) {
      throw new CorruptStreamError(`Invalid entry prefix at offset=${offset}`)
    }
    const sizeBytes = decodeUint64(prefix, ID_BYTES)
    yield { id, chunks: readContent(source, offset + PREFIX_BYTES, sizeBytes) }
    offset += PREFIX_BYTES + sizeBytes
  }
}

/**
 * Reads content that begins at `startOffset` of the body. No read crosses a boundary between the
 * body's encrypted chunks, so the inside of a large file is never copied to fill one.
 */
async function* readContent(
  source: ByteSource,
  startOffset: number,
  sizeBytes: number,
): AsyncGenerator<Uint8Array> {
  const endOffset = startOffset + sizeBytes
  for (let offset = startOffset; offset < endOffset;) {
    const byteCount = Math.min(CHUNK_BYTES - (offset % CHUNK_BYTES), endOffset - offset)
    const bytes = await source.read(byteCount)
    if (bytes.length < byteCount) {
      throw new CorruptStreamError(`Entry content is shorter than sizeBytes=${sizeBytes}`)
    }
    yield bytes
    offset += byteCount
  }
}
