import { createAuthHeaders, getMediaUploadPath, MEDIA_CONTENT_TYPE } from "@alcove/protocol"
import { and, eq } from "drizzle-orm"

import type { TransferOptions } from "./TransferQueue"
import { encodeUtf8 } from "../../crypto/encoding"
import { computeEncryptedBytes } from "../../crypto/encryptedStream"
import { NetworkError } from "../../http/sendRequest"
import type { VaultContext } from "../../session/context"
import { runChatTransaction } from "../chatTransaction"
import { recordRefusal } from "../delivery/recordRefusal"
import { isPermanentRefusal } from "../relay/relayErrors"
import { assertSuccessStatus, getRelayUrl } from "../relay/relayRequest"
import { attachments, chatContacts, messages, outbox } from "../tables"

export interface Upload {
  blobId: string
  contactId: string
  recipientId: string
  messageSequence: number
  fileId: string
  sizeBytes: number
}

export async function listUploads({ database }: VaultContext): Promise<Upload[]> {
  const rows = await database.queries
    .select({
      blobId: outbox.msgId,
      contactId: outbox.contactId,
      recipientId: chatContacts.relayUserId,
      messageSequence: messages.sequence,
      fileId: attachments.fileId,
      sizeBytes: attachments.sizeBytes,
    })
    .from(outbox)
    .innerJoin(chatContacts, eq(chatContacts.id, outbox.contactId))
    .innerJoin(
      messages,
      and(eq(messages.contactId, outbox.contactId), eq(messages.id, outbox.messageId)),
    )
    .innerJoin(attachments, eq(attachments.messageSequence, messages.sequence))
    .where(eq(outbox.state, "uploading"))
    .orderBy(outbox.sequence)
  return rows.flatMap(({ fileId, ...row }) => (fileId === null ? [] : { ...row, fileId }))
}

/** Uploads the vault's encrypted file as it is, then lets the outbox send its envelope. */
export async function runUpload(
  vault: VaultContext,
  upload: Upload,
  options: TransferOptions,
): Promise<void> {
  const { contactId, blobId: msgId } = upload
  try {
    await putBlob(vault, upload, options)
  } catch (error) {
    if (isPermanentRefusal(error)) return recordRefusal(vault, { contactId, msgId }, error)
    throw error
  }
  await runChatTransaction(vault, async ({ queries, nowMs, changedContactIds }) => {
    await queries
      .update(outbox)
      .set({ state: "queued", uploadedAt: nowMs })
      .where(and(eq(outbox.msgId, msgId), eq(outbox.state, "uploading")))
    changedContactIds.add(contactId)
  })
}

async function putBlob(
  { services, files }: VaultContext,
  { blobId, recipientId, fileId, sizeBytes }: Upload,
  { device, signal, onProgress }: TransferOptions,
): Promise<void> {
  const totalBytes = computeEncryptedBytes(sizeBytes)
  onProgress({ completedBytes: 0, totalBytes })
  const { status, body } = await services.network
    .uploadFile({
      url: getRelayUrl(services, getMediaUploadPath(blobId, recipientId)),
      fileUri: files.getFileUri(fileId),
      headers: { ...createAuthHeaders(device), "content-type": MEDIA_CONTENT_TYPE },
      signal,
      onProgress: (completedBytes) => onProgress({ completedBytes, totalBytes }),
    })
    .catch((cause: unknown) => {
      throw new NetworkError("The blob upload failed", { cause })
    })
  assertSuccessStatus(status, encodeUtf8(body))
}
