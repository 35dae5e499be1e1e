import { DAY_MS, KIBIBYTE, MEBIBYTE, MINUTE_MS } from "../units"

/** Of a text or caption, in UTF-16 code units, as `TextInput`'s `maxLength` counts them. */
export const MAX_TEXT_LENGTH = 8000
export const MAX_NAME_LENGTH = 40
/** A thumbnail travels inside the envelope, together with the caption. */
export const MAX_THUMBNAIL_BYTES = 40 * KIBIBYTE
/** Opening one holds it in memory as base64. The photos that this app encodes are far smaller. */
export const MAX_VIEW_ONCE_PHOTO_BYTES = 16 * MEBIBYTE
export const MAX_WAVEFORM_LENGTH = 128

export const EDIT_WINDOW_MS = 15 * MINUTE_MS
export const DELETE_WINDOW_MS = DAY_MS
