import { and, desc, eq, type SQL, sql } from "drizzle-orm"

import { releaseFiles } from "../../storage/fileRecords"
import type { Queries } from "../../storage/VaultDatabase"
import type { ChatTransaction } from "../chatTransaction"
import type { MessagePayload } from "../protocol/payload"
import { type AttachmentRow, attachments, type MessageRow, messages } from "../tables"
import type { MessageKey } from "../types"

/** A literal, because SQLite does not match a bound parameter to a partial index. */
export const IS_UNREAD = sql`${messages.isUnread} = 1`

export interface StoredMessage {
  message: MessageRow
  attachment: AttachmentRow | null
}

/** An outgoing attachment is already in a file; an incoming one is still a blob on the relay. */
type MessageOrigin =
  { direction: "out"; fileId: string | null } | { direction: "in"; blobId: string }

export function matchMessageKey({ contactId, id }: MessageKey): SQL | undefined {
  return and(eq(messages.contactId, contactId), eq(messages.id, id))
}

export function listStoredMessages(
  queries: Queries,
  condition: SQL | undefined,
  { order = desc(messages.sequence), limit }: { order?: SQL; limit: number },
): Promise<StoredMessage[]> {
  return queries
    .select({ message: messages, attachment: attachments })
    .from(messages)
    .leftJoin(attachments, eq(attachments.messageSequence, messages.sequence))
    .where(condition)
    .orderBy(order)
    .limit(limit)
}

export async function findStoredMessage(
  queries: Queries,
  key: MessageKey,
): Promise<StoredMessage | undefined> {
  return (await listStoredMessages(queries, matchMessageKey(key), { limit: 1 }))[0]
}

export async function insertMessage(
  transaction: ChatTransaction,
  contactId: string,
  { id, body, replyToId, attachment, sentAt }: MessagePayload,
  { direction, ...location }: MessageOrigin,
): Promise<void> {
  const { queries, nowMs } = transaction
  const isOutgoing = direction === "out"
  const { sequence } = await queries
    .insert(messages)
    .values({
      contactId,
      id,
      direction,
      type: attachment?.type ?? "text",
      body,
      replyToId,
      viewOnce: attachment?.viewOnce ?? false,
      state: isOutgoing ? "queued" : "delivered",
      isUnread: !isOutgoing,
      storedAt: nowMs,
      sentAt: isOutgoing ? sentAt : await clampPeerTime(transaction, contactId, sentAt),
      authoredAt: sentAt,
    })
    .returning({ sequence: messages.sequence })
    .get()
  transaction.changedContactIds.add(contactId)
  if (!attachment) return

  await queries.insert(attachments).values({
    ...attachment,
    ...location,
    messageSequence: sequence,
    state: isOutgoing ? "stored" : "downloading",
    thumbnail: attachment.viewOnce ? null : attachment.thumbnail,
  })
}

export async function updateMessage(
  { queries, changedContactIds }: ChatTransaction,
  key: MessageKey,
  changes: Partial<MessageRow>,
): Promise<void> {
  await queries.update(messages).set(changes).where(matchMessageKey(key))
  changedContactIds.add(key.contactId)
}

/** Leaves only the "Message deleted" placeholder. */
export async function eraseMessageContent(
  transaction: ChatTransaction,
  message: MessageRow,
): Promise<void> {
  const { queries } = transaction
  await releaseAttachmentFiles(queries, eq(messages.sequence, message.sequence))
  await queries.delete(attachments).where(eq(attachments.messageSequence, message.sequence))
  await updateMessage(transaction, message, {
    deletedForAll: true,
    body: null,
    replyToId: null,
    editedAt: null,
    ownReaction: null,
    peerReaction: null,
    isUnread: false,
  })
  transaction.hasDeletedContent = true
}

/** Deletes a view-once item's key and caption, and releases its file. */
export async function removeViewOnceContent(queries: Queries, sequence: number): Promise<void> {
  await releaseAttachmentFiles(queries, eq(messages.sequence, sequence))
  await queries.update(messages).set({ body: null }).where(eq(messages.sequence, sequence))
  await queries
    .update(attachments)
    .set({ state: "removed", fileId: null, fileKey: null, blobId: null })
    .where(eq(attachments.messageSequence, sequence))
}

export async function releaseAttachmentFiles(
  queries: Queries,
  messageCondition: SQL,
): Promise<void> {
  const rows = await queries
    .select({ fileId: attachments.fileId })
    .from(attachments)
    .innerJoin(messages, eq(messages.sequence, attachments.messageSequence))
    .where(messageCondition)
  await releaseFiles(
    queries,
    rows.map(({ fileId }) => fileId),
  )
}

/** Keeps displayed times in order and out of the future, however wrong the peer's clock is. */
async function clampPeerTime(
  { queries, nowMs }: ChatTransaction,
  contactId: string,
  peerTimeMs: number,
): Promise<number> {
  const [previous] = await queries
    .select({ sentAt: messages.sentAt })
    .from(messages)
    .where(eq(messages.contactId, contactId))
    .orderBy(desc(messages.sequence))
    .limit(1)
  return Math.min(Math.max(peerTimeMs, previous?.sentAt ?? 0), nowMs)
}
