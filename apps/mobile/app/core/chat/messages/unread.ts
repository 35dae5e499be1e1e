import { and, count, eq, isNull, min } from "drizzle-orm"

import { IS_UNREAD } from "./messageRows"
import type { VaultContext } from "../../session/context"
import { runChatTransaction } from "../chatTransaction"
import { enqueueReceipts } from "../delivery/receipts"
import { attachments, messages } from "../tables"

export interface UnreadMarker {
  /** Of the first unread message. */
  sequence: number
  count: number
}

export async function getUnreadMarker(
  vault: VaultContext,
  contactId: string,
): Promise<UnreadMarker | null> {
  const [row] = await vault.database.queries
    .select({ sequence: min(messages.sequence), count: count() })
    .from(messages)
    .where(and(eq(messages.contactId, contactId), IS_UNREAD))
  return row?.sequence ? { sequence: row.sequence, count: row.count } : null
}

/** Emits no change when nothing was unread, so a screen can call it after every reload. */
export function markChatRead(vault: VaultContext, contactId: string): Promise<void> {
  return runChatTransaction(vault, async (transaction) => {
    const { queries } = transaction
    const isUnread = and(eq(messages.contactId, contactId), IS_UNREAD)
    const rows = await queries
      .select({ id: messages.id, isComplete: isNull(attachments.blobId).mapWith(Boolean) })
      .from(messages)
      .leftJoin(attachments, eq(attachments.messageSequence, messages.sequence))
      .where(isUnread)
    if (rows.length === 0) return

    await queries.update(messages).set({ isUnread: false }).where(isUnread)
    transaction.changedContactIds.add(contactId)
    // Every receipt confirms delivery, so that of an attachment waits until it is stored.
    const completeIds = rows.filter(({ isComplete }) => isComplete).map(({ id }) => id)
    await enqueueReceipts(transaction, contactId, { type: "read", ids: completeIds })
  })
}
