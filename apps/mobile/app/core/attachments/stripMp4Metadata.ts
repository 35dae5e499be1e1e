import { UnreadableMediaError } from "./UnreadableMediaError"
import type { ByteSource } from "../crypto/byteStream"
import { encodeUtf8 } from "../crypto/encoding"
import { CHUNK_BYTES } from "../crypto/encryptedStream"

const HEADER_BYTES = 8
const TYPE_OFFSET = 4
const LARGE_SIZE_BYTES = 8
/** Values of the size field with a special meaning. */
const SIZE_TO_END = 0
const SIZE_IS_LARGE = 1

/**
 * The children that playback needs, by parent box. Cameras store a location in `udta`, `meta`,
 * `uuid` and boxes of their own, so every box that is not listed is erased.
 */
const PLAYBACK_BOX_TYPES = new Map([
  ["root", ["ftyp", "moov", "mdat", "moof", "sidx", "mfra"]],
  ["moov", ["mvhd", "iods", "trak", "mvex"]],
  ["trak", ["tkhd", "tref", "tapt", "edts", "mdia"]],
  ["mdia", ["mdhd", "hdlr", "minf"]],
])

interface BoxHeader {
  type: string
  bytes: Uint8Array
  bodyBytes: number
}

/**
 * Streams an MP4 file without its metadata. Each erased box becomes a zeroed `free` box of the same
 * size, because the sample tables hold absolute file offsets.
 */
export function stripMp4Metadata(
  source: ByteSource,
  sizeBytes: number,
): AsyncGenerator<Uint8Array> {
  return stripChildBoxes(source, "root", sizeBytes)
}

async function* stripChildBoxes(
  source: ByteSource,
  parentType: string,
  sizeBytes: number,
): AsyncGenerator<Uint8Array> {
  let remainingBytes = sizeBytes
  while (remainingBytes >= HEADER_BYTES) {
    const { type, bytes, bodyBytes } = await readBoxHeader(source, remainingBytes)
    const isPlaybackBox = PLAYBACK_BOX_TYPES.get(parentType)?.includes(type)
    if (!isPlaybackBox) bytes.set(encodeUtf8("free"), TYPE_OFFSET)
    yield bytes

    if (!isPlaybackBox) yield* eraseBytes(source, bodyBytes)
    else if (PLAYBACK_BOX_TYPES.has(type)) yield* stripChildBoxes(source, type, bodyBytes)
    else yield* copyBytes(source, bodyBytes)
    remainingBytes -= bytes.length + bodyBytes
  }
  // QuickTime may end a list of boxes with four zero bytes.
  yield* eraseBytes(source, remainingBytes)
}

async function readBoxHeader(source: ByteSource, remainingBytes: number): Promise<BoxHeader> {
  const header = new Uint8Array(HEADER_BYTES + LARGE_SIZE_BYTES)
  const view = new DataView(header.buffer)
  header.set(await source.read(HEADER_BYTES))

  let headerBytes = HEADER_BYTES
  let boxBytes = view.getUint32(0)
  if (boxBytes === SIZE_IS_LARGE) {
    header.set(await source.read(LARGE_SIZE_BYTES), HEADER_BYTES)
    headerBytes += LARGE_SIZE_BYTES
    boxBytes = Number(view.getBigUint64(HEADER_BYTES))
  } else if (boxBytes === SIZE_TO_END) {
    boxBytes = remainingBytes
  }
  if (boxBytes < headerBytes || boxBytes > remainingBytes) {
    throw new UnreadableMediaError(
      `An MP4 box must hold ${headerBytes} to ${remainingBytes} bytes, received ${boxBytes}`,
    )
  }
  return {
    type: String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES)),
    bytes: header.slice(0, headerBytes),
    bodyBytes: boxBytes - headerBytes,
  }
}

async function* copyBytes(source: ByteSource, byteCount: number): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    yield await source.read(Math.min(CHUNK_BYTES, byteCount - offset))
  }
}

async function* eraseBytes(source: ByteSource, byteCount: number): AsyncGenerator<Uint8Array> {
  for await (const chunk of copyBytes(source, byteCount)) yield new Uint8Array(chunk.length)
}
