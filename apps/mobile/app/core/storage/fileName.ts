import { encodeUtf8 } from "../crypto/encoding"

/** File systems allow 255 bytes; the rest is room for a suffix that makes a name unique. */
const MAX_NAME_BYTES = 200
const FORBIDDEN_CHARACTERS = /[\p{Cc}/\\:*?"<>|]/gu
const EDGE_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g
const WINDOWS_DEVICE_NAME = /^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))/i
const EXTENSION = /\.[a-z0-9]{1,10}$/i

/** Returns `name` as one path segment that is valid on every common file system. */
export function sanitizeFileName(name: string): string {
  const safeName = name
    .trim()
    .replace(FORBIDDEN_CHARACTERS, "_")
    .replace(EDGE_DOTS_AND_SPACES, "_")
    .replace(WINDOWS_DEVICE_NAME, "_")
  const { stem, extension } = splitFileName(safeName)
  return (truncateUtf8(stem, MAX_NAME_BYTES - extension.length) || "_") + extension
}

/** `extension` includes its dot, and is empty when the name has none. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const stem = name.replace(EXTENSION, "")
  return { stem, extension: name.slice(stem.length) }
}

function truncateUtf8(text: string, maxBytes: number): string {
  const codePoints = Array.from(text).slice(0, maxBytes)
  while (encodeUtf8(codePoints.join("")).length > maxBytes) codePoints.pop()
  return codePoints.join("")
}
