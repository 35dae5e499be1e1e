import type { Sodium } from "@/services/sodium"

import { KIBIBYTE } from "../units"
import type { ByteSource } from "./byteStream"
import { type AeadParams, decryptAead, encryptAead, NONCE_BYTES, TAG_BYTES } from "./primitives"

export const CHUNK_BYTES = 256 * KIBIBYTE

const FORMAT_VERSION = 1
const NONCE_PREFIX_BYTES = 20
const HEADER_BYTES = 1 + NONCE_PREFIX_BYTES

export interface StreamSecret {
  key: Uint8Array
  /** Authenticated in every chunk, so that two streams under one key cannot be swapped. */
  streamId: string
}

/** The stream was altered or truncated, or belongs to another key or id. */
export class CorruptStreamError extends Error {
  override name = "CorruptStreamError"
}

/**
 * Yields the header, then one ciphertext per chunk. The final chunk is the first one that is
 * shorter than `CHUNK_BYTES`, and may be empty.
 */
export async function* encryptStream(
  sodium: Sodium,
  source: ByteSource,
  secret: StreamSecret,
): AsyncGenerator<Uint8Array> {
  const header = Uint8Array.of(FORMAT_VERSION, ...sodium.randombytes_buf(NONCE_PREFIX_BYTES))
  yield header

  for (let chunkIndex = 0; ; chunkIndex++) {
    const plaintext = await source.read(CHUNK_BYTES)
    const isFinal = plaintext.length < CHUNK_BYTES
    yield encryptAead(sodium, plaintext, getChunkParams(secret, header, chunkIndex, isFinal))
    if (isFinal) return
  }
}

/** Yields authenticated plaintext. The stream is known to be whole only once iteration ends. */
export async function* decryptStream(
  sodium: Sodium,
  source: ByteSource,
  secret: StreamSecret,
): AsyncGenerator<Uint8Array> {
  const header = await source.read(HEADER_BYTES)
  if (header.length < HEADER_BYTES || header[0] !== FORMAT_VERSION) {
    throw new CorruptStreamError(`Invalid header: length=${header.length}, version=${header[0]}`)
  }

  for (let chunkIndex = 0; ; chunkIndex++) {
    const ciphertext = await source.read(CHUNK_BYTES + TAG_BYTES)
    const isFinal = ciphertext.length < CHUNK_BYTES + TAG_BYTES
    const params = getChunkParams(secret, header, chunkIndex, isFinal)
    const plaintext = decryptAead(sodium, ciphertext, params)
    if (!plaintext)
      throw new CorruptStreamError(`Authentication failed at chunkIndex=${chunkIndex}`)
    yield plaintext
    if (isFinal) return
  }
}

export function computeEncryptedBytes(plaintextBytes: number): number {
  const chunkCount = Math.floor(plaintextBytes / CHUNK_BYTES) + 1
  return HEADER_BYTES + plaintextBytes + chunkCount * TAG_BYTES
}

function getChunkParams(
  { key, streamId }: StreamSecret,
  header: Uint8Array,
  chunkIndex: number,
  isFinal: boolean,
): AeadParams {
  const nonce = new Uint8Array(NONCE_BYTES)
  nonce.set(header.subarray(1))
  new DataView(nonce.buffer).setUint32(NONCE_PREFIX_BYTES, chunkIndex)
  const associatedData = `alcove/stream/${FORMAT_VERSION}/${streamId}/${chunkIndex}/${isFinal}`
  return { key, nonce, associatedData }
}
