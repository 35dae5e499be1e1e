import { MAX_NAME_LENGTH } from "../limits"

/** Control characters, and the bidirectional controls that would reorder the text beside a name. */
const SPACING_AND_CONTROLS = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu

/** Returns `name` as one line of bounded length, or null when nothing is left of it. */
export function normalizeName(name: string | null): string | null {
  const singleLine = (name ?? "").replace(SPACING_AND_CONTROLS, " ").trim()
  return Array.from(singleLine).slice(0, MAX_NAME_LENGTH).join("").trim() || null
}
