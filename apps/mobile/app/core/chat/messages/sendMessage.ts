import { MAX_MEDIA_PLAINTEXT_BYTES } from "@alcove/protocol"
import { and, eq } from "drizzle-orm"

import { insertMessage, updateMessage } from "./messageRows"
import type { JobOptions } from "../../async/job"
import { computeEncryptedBytes } from "../../crypto/encryptedStream"
import { generateId, generateKey } from "../../crypto/primitives"
import type { VaultContext } from "../../session/context"
import { retainFiles, type StoredFile } from "../../storage/fileRecords"
import { computeMissingBytes } from "../../storage/freeSpace"
import { type ChatTransaction, runChatTransaction } from "../chatTransaction"
import { findContactRow, updateContactRow } from "../contacts/contactRows"
import { enqueueMessage, matchPayloadId } from "../delivery/outboxRows"
import { MAX_TEXT_LENGTH, MAX_THUMBNAIL_BYTES } from "../limits"
import { type AttachmentPayload, attachmentSchema, type MessagePayload } from "../protocol/payload"
import { outbox } from "../tables"
import type { MessageKey, PreparedAttachment } from "../types"

export type SendResult =
  { status: "queued"; message: MessageKey } | { status: "empty" | "textTooLong" | "disconnected" }

export type SendAttachmentResult =
  SendResult | { status: "tooLarge" } | { status: "noSpace"; missingBytes: number }

type MessageContent = Pick<MessagePayload, "body" | "replyToId" | "attachment">

/** Stores the message for delivery, and clears the chat's draft. It needs no network. */
export async function sendText(
  vault: VaultContext,
  contactId: string,
  text: string,
  replyToId: string | null = null,
): Promise<SendResult> {
  const body = text.trim()
  if (body === "") return { status: "empty" }
  if (body.length > MAX_TEXT_LENGTH) return { status: "textTooLong" }
  return runChatTransaction(vault, async (transaction) => {
    const result = await queueMessage(transaction, contactId, { body, replyToId, attachment: null })
    if (result.status === "queued") await updateContactRow(transaction, contactId, { draft: "" })
    return result
  })
}

/** Encrypts the file into the vault and queues it. `options` apply to that, not to the upload. */
export async function sendAttachment(
  vault: VaultContext,
  contactId: string,
  prepared: PreparedAttachment,
  { signal, onProgress }: JobOptions = {},
): Promise<SendAttachmentResult> {
  const { fileSystem, sodium } = vault.services
  const body = prepared.caption?.trim() || null
  if (body && body.length > MAX_TEXT_LENGTH) return { status: "textTooLong" }
  const totalBytes = (await fileSystem.getFileSize(prepared.uri)) ?? prepared.sizeBytes
  if (totalBytes > MAX_MEDIA_PLAINTEXT_BYTES) return { status: "tooLarge" }
  const missingBytes = await computeMissingBytes(fileSystem, computeEncryptedBytes(totalBytes))
  if (missingBytes > 0) return { status: "noSpace", missingBytes }

  const key = generateKey(sodium)
  const file = await vault.files.encryptFile(prepared.uri, {
    key,
    signal,
    onProgress: (writtenBytes) =>
      onProgress?.({ completedBytes: Math.min(writtenBytes, totalBytes), totalBytes }),
  })
  const attachment = createAttachmentPayload({ ...prepared, sizeBytes: file.sizeBytes }, key)
  const content = { body, replyToId: prepared.replyToId ?? null, attachment }
  const result = await runChatTransaction(vault, (transaction) =>
    queueMessage(transaction, contactId, content, file),
  )
  if (result.status !== "queued") await vault.files.discardFiles([file.fileId])
  return result
}

/** Queues a `failed` message again. */
export function retryMessage(vault: VaultContext, key: MessageKey): Promise<void> {
  return runChatTransaction(vault, async (transaction) => {
    if (!(await isConnected(transaction, key.contactId))) return
    const [failedRow] = await transaction.queries
      .delete(outbox)
      .where(and(matchPayloadId(key.contactId, key.id), eq(outbox.state, "failed")))
      .returning({ hasBlob: outbox.hasBlob, wasTransmitted: outbox.wasTransmitted })
    if (!failedRow) return
    await enqueueMessage(transaction, key, failedRow)
    await updateMessage(transaction, key, { state: "queued" })
  })
}

async function queueMessage(
  transaction: ChatTransaction,
  contactId: string,
  content: MessageContent,
  file?: StoredFile,
): Promise<SendResult> {
  if (!(await isConnected(transaction, contactId))) return { status: "disconnected" }
  const id = generateId(transaction.sodium)
  const payload: MessagePayload = { type: "message", id, sentAt: transaction.nowMs, ...content }
  const fileId = file?.fileId ?? null
  await insertMessage(transaction, contactId, payload, { direction: "out", fileId })
  await enqueueMessage(transaction, { contactId, id }, { hasBlob: fileId !== null })
  if (file) await retainFiles(transaction.queries, [file])
  return { status: "queued", message: { contactId, id } }
}

async function isConnected({ queries }: ChatTransaction, contactId: string): Promise<boolean> {
  return (await findContactRow(queries, contactId))?.disconnected === false
}

/** Throws for metadata that the recipient would reject, before it can block the outbox. */
function createAttachmentPayload(
  { type, mime, sizeBytes, thumbnail, ...optional }: PreparedAttachment,
  fileKey: Uint8Array,
): AttachmentPayload {
  const attachment = {
    type,
    mime,
    sizeBytes,
    fileKey,
    viewOnce: optional.viewOnce ?? false,
    // Pickers report an unknown dimension as 0.
    width: optional.width || null,
    height: optional.height || null,
    durationSec: optional.durationSec ?? null,
    waveform: optional.waveform ?? null,
    thumbnail: thumbnail && thumbnail.length <= MAX_THUMBNAIL_BYTES ? thumbnail : null,
  }
  attachmentSchema.encode(attachment)
  return attachment
}
