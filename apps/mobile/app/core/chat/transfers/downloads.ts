import { getMediaDownloadPath } from "@alcove/protocol"
import { and, eq } from "drizzle-orm"

import { listPendingBlobs, type PendingBlob } from "./pendingBlobs"
import type { TransferOptions } from "./TransferQueue"
import { computeEncryptedBytes, CorruptStreamError } from "../../crypto/encryptedStream"
import { NetworkError } from "../../http/sendRequest"
import type { VaultContext } from "../../session/context"
import { releaseFiles, retainFiles, type StoredFile } from "../../storage/fileRecords"
import { computeMissingBytes } from "../../storage/freeSpace"
import { MEBIBYTE, MINUTE_MS } from "../../units"
import { type ChatTransaction, runChatTransaction } from "../chatTransaction"
import { enqueueReceipts } from "../delivery/receipts"
import { isPermanentRefusal } from "../relay/relayErrors"
import { sendRelayRequest } from "../relay/relayRequest"
import { type AttachmentRow, attachments, messages } from "../tables"

/** The most that is held in memory, and the most that a dropped connection wastes. */
const RANGE_BYTES = MEBIBYTE
const RANGE_TIMEOUT_MS = 3 * MINUTE_MS

type DownloadFile = StoredFile & { key: Uint8Array }

export async function listDownloads({ database }: VaultContext): Promise<PendingBlob[]> {
  return (await listPendingBlobs(database.queries)).filter(({ state }) => state === "downloading")
}

/** Fetches what is missing of the blob, and stores it only if all of it authenticates. */
export async function runDownload(
  vault: VaultContext,
  blob: PendingBlob,
  options: TransferOptions,
): Promise<void> {
  const file = await prepareFile(vault, blob)
  if (!file) return
  const state = await downloadFile(vault, blob, file, options)

  await runChatTransaction(vault, async (transaction) => {
    if (state === "stored") return recordCompletion(transaction, blob, file)
    const fileId = state === "failed" ? null : file.fileId
    const isCurrent = await updateDownload(transaction, blob, { state, fileId })
    if (!isCurrent || state !== "failed") return
    await releaseFiles(transaction.queries, [file.fileId])
    transaction.hasDeletedContent = true
  })
}

/** The partial file is retained, so that it survives a lock. Returns null if it is not needed. */
async function prepareFile(vault: VaultContext, blob: PendingBlob): Promise<DownloadFile | null> {
  const [attachment] = await vault.database.queries
    .select()
    .from(attachments)
    .where(eq(attachments.messageSequence, blob.messageSequence))
  if (!attachment?.fileKey) return null

  const { fileKey: key, sizeBytes } = attachment
  if (attachment.fileId) return { fileId: attachment.fileId, key, sizeBytes }
  const fileId = await vault.files.reserveFile()
  return runChatTransaction(vault, async (transaction) => {
    if (!(await updateDownload(transaction, blob, { fileId }))) return null
    await retainFiles(transaction.queries, [{ fileId, sizeBytes: 0 }])
    return { fileId, key, sizeBytes }
  })
}

async function downloadFile(
  vault: VaultContext,
  { blobId }: PendingBlob,
  file: DownloadFile,
  options: TransferOptions,
): Promise<"stored" | "noSpace" | "failed"> {
  const { fileSystem } = vault.services
  const uri = vault.files.getFileUri(file.fileId)
  const totalBytes = computeEncryptedBytes(file.sizeBytes)
  const storedBytes = (await fileSystem.getFileSize(uri)) ?? 0
  if ((await computeMissingBytes(fileSystem, totalBytes - storedBytes)) > 0) return "noSpace"

  try {
    await appendRanges(vault, { blobId, uri, storedBytes, totalBytes }, options)
    await fileSystem.syncFile(uri)
    await vault.files.verifyFile(file, { signal: options.signal })
    return "stored"
  } catch (error) {
    if (error instanceof CorruptStreamError || isPermanentRefusal(error)) return "failed"
    throw error
  }
}

async function appendRanges(
  { services }: VaultContext,
  target: { blobId: string; uri: string; storedBytes: number; totalBytes: number },
  { device, signal, onProgress }: TransferOptions,
): Promise<void> {
  const { blobId, uri, storedBytes, totalBytes } = target
  const writer = await services.fileSystem.openWriter(uri, "append")
  try {
    onProgress({ completedBytes: storedBytes, totalBytes })
    for (let start = storedBytes; start < totalBytes; start += RANGE_BYTES) {
      const end = Math.min(start + RANGE_BYTES, totalBytes)
      const bytes = await sendRelayRequest(
        { services, signal },
        {
          method: "GET",
          path: getMediaDownloadPath(blobId),
          headers: { range: `bytes=${start}-${end - 1}` },
          device,
          timeoutMs: RANGE_TIMEOUT_MS,
        },
      )
      if (bytes.length !== end - start) {
        throw new NetworkError(`Expected a range of ${end - start} bytes, received ${bytes.length}`)
      }
      await writer.write(bytes)
      onProgress({ completedBytes: end, totalBytes })
    }
  } finally {
    await writer.close()
  }
}

/** Clearing `blobId` makes the inbox send the delivery receipt and the `ack`. */
async function recordCompletion(
  transaction: ChatTransaction,
  blob: PendingBlob,
  file: StoredFile,
): Promise<void> {
  const { queries } = transaction
  if (!(await updateDownload(transaction, blob, { state: "stored", blobId: null }))) return
  await retainFiles(queries, [file])

  const wasRead = and(eq(messages.sequence, blob.messageSequence), eq(messages.isUnread, false))
  const readMessages = await queries.select({ id: messages.id }).from(messages).where(wasRead)
  const ids = readMessages.map(({ id }) => id)
  await enqueueReceipts(transaction, blob.contactId, { type: "read", ids })
}

/** Returns false when the message was deleted, or retransmitted with another blob, meanwhile. */
async function updateDownload(
  { queries, changedContactIds }: ChatTransaction,
  { contactId, messageSequence, blobId }: PendingBlob,
  changes: Partial<AttachmentRow>,
): Promise<boolean> {
  const updatedRows = await queries
    .update(attachments)
    .set(changes)
    .where(and(eq(attachments.messageSequence, messageSequence), eq(attachments.blobId, blobId)))
    .returning({ state: attachments.state })
  changedContactIds.add(contactId)
  return updatedRows.length > 0
}
