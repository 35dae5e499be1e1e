import { format } from "date-fns/format"

import { throwIfAborted } from "../async/abort"
import type { JobOptions } from "../async/job"
import { getMessage } from "../chat/messages/history"
import type { MessageKey } from "../chat/types"
import type { VaultContext } from "../session/context"
import { computeMissingBytes } from "../storage/freeSpace"
import { getExtension } from "../storage/mimeTypes"
import { importMedia } from "../vault/import/importMedia"

/** The decrypted copy and the album's encrypted one exist at the same time. */
const COPY_COUNT = 2
/** Of the three passes over the file: decryption, encryption and verification. */
const DECRYPTION_SHARE = 1 / 3

export type SaveToAlbumResult =
  { status: "saved" | "unavailable" | "failed" } | { status: "noSpace"; missingBytes: number }

/**
 * Copies an attachment into an album, where it outlives its message. A view-once item is always
 * `unavailable`. `onProgress` receives a fraction from 0 to 1.
 */
export async function saveToAlbum(
  vault: VaultContext,
  key: MessageKey,
  albumId: string,
  { signal, onProgress }: JobOptions<number> = {},
): Promise<SaveToAlbumResult> {
  const message = await getMessage(vault, key)
  if (!message?.attachment?.file) return { status: "unavailable" }
  const { file, mime, sizeBytes } = message.attachment
  const missingBytes = await computeMissingBytes(vault.services.fileSystem, COPY_COUNT * sizeBytes)
  if (missingBytes > 0) return { status: "noSpace", missingBytes }

  const fileName = format(message.sentAt, "yyyyMMdd_HHmmss") + getExtension(mime)
  const { uri, deleteFile } = await vault.files.decryptToTemporaryFile(file, fileName, {
    signal,
    onProgress: (byteCount) => onProgress?.((DECRYPTION_SHARE * byteCount) / sizeBytes),
  })
  const plaintext = { uri, fileName, mime, sizeBytes, modifiedAt: message.sentAt }
  const result = await importMedia(vault, albumId, [{ type: "file", file: plaintext }], {
    signal,
    onProgress: ({ fraction }) =>
      onProgress?.(DECRYPTION_SHARE + (1 - DECRYPTION_SHARE) * fraction),
  }).finally(deleteFile)

  if (result.status === "noSpace") return result
  if (result.results[0]?.status === "imported") return { status: "saved" }
  throwIfAborted(signal)
  return { status: "failed" }
}
