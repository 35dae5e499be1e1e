export const MEDIA_PATH = "/media"
export const MEDIA_CONTENT_TYPE = "application/octet-stream"

/**
 * `PUT` (204) the encrypted file with `MEDIA_CONTENT_TYPE` and a `Content-Length`, then send the
 * envelope with the same `msgId`. Upload again if the envelope is not accepted within
 * `ORPHANED_BLOB_TTL_MS`, or is resent under a new `msgId`. A repeated upload replaces the blob.
 * Refusals: `tooLarge`, `notPaired`, `mediaConflict`, `mediaQuotaExceeded`.
 */
export function getMediaUploadPath(msgId: string, recipientId: string): string {
  return `${MEDIA_PATH}/${msgId}?to=${recipientId}`
}

/**
 * `GET` returns the blob (200), or one `Range` of it (206), to its recipient alone, until the
 * envelope is acknowledged. Refusals: `mediaNotFound`, `rangeNotSatisfiable`.
 */
export function getMediaDownloadPath(msgId: string): string {
  return `${MEDIA_PATH}/${msgId}`
}
