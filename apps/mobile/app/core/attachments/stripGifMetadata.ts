export const GIF_SIGNATURE = "GIF8"

const HEADER_BYTES = 13
const HEADER_FLAGS_OFFSET = 10
const IMAGE_DESCRIPTOR_BYTES = 10
const EXTENSION_HEADER_BYTES = 2

const IMAGE_SEPARATOR = 0x2c
const EXTENSION_INTRODUCER = 0x21
const TRAILER = 0x3b
const GRAPHIC_CONTROL_LABEL = 0xf9
const APPLICATION_LABEL = 0xff
const LOOP_APPLICATION_ID = "NETSCAPE2.0"

export function hasGifSignature(bytes: Uint8Array): boolean {
  return hasText(bytes, 0, GIF_SIGNATURE)
}

/**
 * Yields a GIF's frames, timing and loop count as they are. Comments, application data such as XMP,
 * which can hold a location, and whatever follows the last block are left out.
 */
export function* stripGifMetadata(bytes: Uint8Array): Generator<Uint8Array> {
  let offset = HEADER_BYTES + getColorTableBytes(bytes[HEADER_FLAGS_OFFSET])
  yield bytes.subarray(0, offset)

  while (bytes[offset] === IMAGE_SEPARATOR || bytes[offset] === EXTENSION_INTRODUCER) {
    const block = bytes.subarray(offset, findBlockEnd(bytes, offset))
    if (isAnimationBlock(block)) yield block
    offset += block.length
  }
  yield Uint8Array.of(TRAILER)
}

function isAnimationBlock(block: Uint8Array): boolean {
  const [introducer, label] = block
  if (introducer === IMAGE_SEPARATOR || label === GRAPHIC_CONTROL_LABEL) return true
  return (
    label === APPLICATION_LABEL && hasText(block, EXTENSION_HEADER_BYTES + 1, LOOP_APPLICATION_ID)
  )
}

/** Every block ends with length-prefixed sub-blocks, of which the last is empty. */
function findBlockEnd(bytes: Uint8Array, blockOffset: number): number {
  let offset = blockOffset + getBlockHeaderBytes(bytes, blockOffset)
  for (let length = bytes[offset]; length; length = bytes[offset]) offset += 1 + length
  return offset + 1
}

/** An image's header is its descriptor, its color table and one byte for the LZW code size. */
function getBlockHeaderBytes(bytes: Uint8Array, blockOffset: number): number {
  if (bytes[blockOffset] === EXTENSION_INTRODUCER) return EXTENSION_HEADER_BYTES
  const flags = bytes[blockOffset + IMAGE_DESCRIPTOR_BYTES - 1]
  return IMAGE_DESCRIPTOR_BYTES + getColorTableBytes(flags) + 1
}

/** The top bit of `flags` says that a table follows, and the low three give its RGB entry count. */
function getColorTableBytes(flags = 0): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0
}

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text
}
