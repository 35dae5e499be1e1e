import { Zip, ZipPassThrough } from "fflate"

import type { ByteChunks } from "../crypto/byteStream"

/** Info-ZIP reads non-ASCII names correctly only from entries that claim to come from Unix. */
const UNIX_HOST = 3
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16
/** fflate throws for a local date outside these years. */
const MIN_TIME_MS = new Date(1980, 0, 2).getTime()
const MAX_TIME_MS = new Date(2099, 11, 30).getTime()

export interface ZipEntry {
  path: string
  modifiedAt: number
  chunks: ByteChunks
}

/** Holds one chunk in memory at a time. Entries are stored, since media is compressed already. */
export async function* streamZip(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = []
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    if (chunk.length > 0) output.push(chunk)
  })

  for await (const { path, modifiedAt, chunks } of entries) {
    const file = new ZipPassThrough(path)
    file.os = UNIX_HOST
    file.attrs = REGULAR_FILE_ATTRIBUTES
    file.mtime = Math.min(Math.max(modifiedAt, MIN_TIME_MS), MAX_TIME_MS)
    zip.add(file)
    for await (const chunk of chunks) {
      file.push(chunk)
      yield* output.splice(0)
    }
    file.push(new Uint8Array(), true)
  }
  zip.end()
  yield* output
}
