import { and, eq, inArray } from "drizzle-orm"

import { enqueuePayload } from "./outboxRows"
import { splitIntoBatches } from "../../storage/batches"
import type { ChatTransaction } from "../chatTransaction"
import { removeViewOnceContent, updateMessage } from "../messages/messageRows"
import { MAX_RECEIPT_IDS, type ReceiptPayload } from "../protocol/payload"
import { type MessageRow, messages, outbox } from "../tables"

/** Queues nothing that the read receipts switch hides. */
export async function enqueueReceipts(
  transaction: ChatTransaction,
  contactId: string,
  { type, ids }: ReceiptPayload,
): Promise<void> {
  if (type !== "delivered" && !transaction.sendReadReceipts) return
  for (const batch of splitIntoBatches(ids, MAX_RECEIPT_IDS)) {
    await enqueuePayload(transaction, contactId, { type, ids: batch })
  }
}

/** Every receipt confirms delivery. With read receipts off, that is all that it does. */
export async function applyReceipt(
  transaction: ChatTransaction,
  contactId: string,
  receipt: ReceiptPayload,
): Promise<void> {
  await deleteConfirmedRows(transaction, contactId, receipt.ids)
  const type = transaction.sendReadReceipts ? receipt.type : "delivered"
  const namedMessages = await transaction.queries
    .select()
    .from(messages)
    .where(and(eq(messages.contactId, contactId), inArray(messages.id, receipt.ids)))
  for (const message of namedMessages) {
    if (message.direction === "out") await confirmMessage(transaction, message, type)
  }
}

async function deleteConfirmedRows(
  { queries }: ChatTransaction,
  contactId: string,
  payloadIds: string[],
): Promise<void> {
  const isForContact = eq(outbox.contactId, contactId)
  const confirmedRows = await queries
    .delete(outbox)
    .where(and(isForContact, inArray(outbox.payloadId, payloadIds)))
    .returning({ type: outbox.type })
  // An inviter can confirm a ratchet start only after it has accepted the pairing.
  if (confirmedRows.some(({ type }) => type === "start")) {
    await queries.delete(outbox).where(and(isForContact, eq(outbox.type, "pairing")))
  }
}

async function confirmMessage(
  transaction: ChatTransaction,
  message: MessageRow,
  type: ReceiptPayload["type"],
): Promise<void> {
  const isOpened = type === "viewed" && message.viewOnce
  await updateMessage(transaction, message, {
    state: type === "delivered" && message.state !== "read" ? "delivered" : "read",
    viewedAt: message.viewedAt ?? (isOpened ? transaction.nowMs : null),
  })
  if (message.viewOnce) {
    await removeViewOnceContent(transaction.queries, message.sequence)
    transaction.hasDeletedContent = true
  }
}
