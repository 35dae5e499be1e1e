import { type AttachmentDraft, type DraftRefusal, refuseUnreadableMedia } from "./drafts"
import { estimateCompressedBytes, prepareVideo } from "./prepareVideo"
import { runWithLinkedSignals } from "../async/abort"
import type { JobOptions } from "../async/job"
import { sendAttachment, type SendAttachmentResult } from "../chat/messages/sendMessage"
import type { PreparedAttachment } from "../chat/types"
import type { VaultContext } from "../session/context"
import { computeMissingBytes } from "../storage/freeSpace"

/** The part of a video's progress that compression takes; encryption takes the rest. */
const COMPRESSION_SHARE = 0.9
/** The compressor's output and its copy without metadata exist at the same time. */
const VIDEO_COPY_COUNT = 2

export interface SendDraftOptions
  extends Pick<PreparedAttachment, "caption" | "viewOnce" | "replyToId">, JobOptions<number> {
  contactId: string
}

export type SendDraftResult = SendAttachmentResult | DraftRefusal

/**
 * Queues a draft and deletes its file. After a refusal or a cancel the draft can be sent again.
 * `onProgress` receives a fraction from 0 to 1.
 */
export async function sendDraft(
  vault: VaultContext,
  draft: AttachmentDraft,
  options: SendDraftOptions,
): Promise<SendDraftResult> {
  const result =
    draft.type === "video"
      ? await sendVideo(vault, draft, options).catch(refuseUnreadableMedia)
      : await sendPreparedFile(vault, draft, options)
  if (result.status === "queued") await draft.deleteFile()
  return result
}

async function sendVideo(
  vault: VaultContext,
  draft: AttachmentDraft,
  options: SendDraftOptions,
): Promise<SendDraftResult> {
  const { fileSystem } = vault.services
  const sizeBytes = (await fileSystem.getFileSize(draft.uri)) ?? 0
  const compressedBytes = estimateCompressedBytes(sizeBytes, draft.durationSec ?? 0)
  const missingBytes = await computeMissingBytes(fileSystem, VIDEO_COPY_COUNT * compressedBytes)
  if (missingBytes > 0) return { status: "noSpace", missingBytes }

  const file = await runWithLinkedSignals([options.signal, vault.signal], ({ signal }) =>
    prepareVideo(vault.services, draft.uri, {
      signal,
      onProgress: (fraction) => options.onProgress?.(fraction * COMPRESSION_SHARE),
    }),
  )
  const onProgress = (fraction: number): void =>
    options.onProgress?.(COMPRESSION_SHARE + fraction * (1 - COMPRESSION_SHARE))
  try {
    return await sendPreparedFile(vault, { ...draft, ...file }, { ...options, onProgress })
  } finally {
    await file.deleteFile()
  }
}

async function sendPreparedFile(
  vault: VaultContext,
  draft: AttachmentDraft,
  { contactId, signal, onProgress, ...messageFields }: SendDraftOptions,
): Promise<SendAttachmentResult> {
  const sizeBytes = (await vault.services.fileSystem.getFileSize(draft.uri)) ?? 0
  const attachment = { ...draft, ...messageFields, sizeBytes }
  return sendAttachment(vault, contactId, attachment, {
    signal,
    onProgress: ({ completedBytes, totalBytes }) => onProgress?.(completedBytes / totalBytes),
  })
}
