export type ByteChunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>

export interface ByteSource {
  /** Returns the next `byteCount` bytes, or fewer only at the end of the stream. */
  read(byteCount: number): Promise<Uint8Array>
}

/** Adapts chunks of any size to reads of an exact size. A read within one chunk is not copied. */
export function createByteSource(chunks: ByteChunks): ByteSource {
  const iterator = iterateChunks(chunks)
  let remainder: Uint8Array = new Uint8Array()

  return {
    async read(byteCount) {
      const parts: Uint8Array[] = []
      let missingCount = byteCount
      while (missingCount > 0) {
        if (remainder.length === 0) {
          const next = await iterator.next()
          if (next.done) break
          remainder = next.value
        }
        const part = remainder.subarray(0, missingCount)
        remainder = remainder.subarray(part.length)
        missingCount -= part.length
        parts.push(part)
      }
      return joinChunks(parts)
    },
  }
}

/** Holds the whole stream in memory. */
export async function collectBytes(chunks: ByteChunks): Promise<Uint8Array> {
  const parts: Uint8Array[] = []
  for await (const chunk of chunks) parts.push(chunk)
  return joinChunks(parts)
}

async function* iterateChunks(chunks: ByteChunks): AsyncGenerator<Uint8Array, void> {
  yield* chunks
}

function joinChunks(parts: Uint8Array[]): Uint8Array {
  if (parts.length === 1 && parts[0]) return parts[0]
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0))
  let offset = 0
  for (const part of parts) {
    bytes.set(part, offset)
    offset += part.length
  }
  return bytes
}
