import { MEBIBYTE, MINUTE_MS, SECOND_MS } from "../units"

export const MAX_SELECTION_COUNT = 10
export const MAX_VOICE_NOTE_MS = 5 * MINUTE_MS
/** A shorter recording is an accidental touch. */
export const MIN_VOICE_NOTE_MS = 0.7 * SECOND_MS
/** A bubble holds its image in memory, so above this size it shows only the thumbnail. */
export const MAX_INLINE_IMAGE_BYTES = 8 * MEBIBYTE
