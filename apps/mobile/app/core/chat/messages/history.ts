import { and, asc, eq, gt, inArray, lt } from "drizzle-orm"

import { createMessagePreview } from "./messagePreview"
import { findStoredMessage, listStoredMessages, type StoredMessage } from "./messageRows"
import type { VaultContext } from "../../session/context"
import { type MessageRow, messages } from "../tables"
import type { Message, MessageKey, MessagePreview, Reaction } from "../types"

const DEFAULT_PAGE_SIZE = 50

/** Each value is a `Message.sequence`, which the page excludes. */
export type HistoryCursor = { before: number } | { after: number }

export interface HistoryPage {
  /** Oldest first. */
  messages: Message[]
  olderCursor: HistoryCursor | null
  newerCursor: HistoryCursor | null
}

/** Returns the page at `cursor`, or the latest one. Its cost does not depend on the chat's length. */
export async function listMessages(
  vault: VaultContext,
  contactId: string,
  cursor: HistoryCursor | null = null,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<HistoryPage> {
  const { queries } = vault.database
  const { boundary, olderCount, newerCount } = getPageBounds(cursor, pageSize)
  const isInChat = eq(messages.contactId, contactId)
  // One extra row on each side shows whether another page exists there.
  const olderRows = await listStoredMessages(
    queries,
    and(isInChat, lt(messages.sequence, boundary)),
    { limit: olderCount + 1 },
  )
  const newerRows = await listStoredMessages(
    queries,
    and(isInChat, gt(messages.sequence, boundary - 1)),
    { limit: newerCount + 1, order: asc(messages.sequence) },
  )

  const rows = [...olderRows.slice(0, olderCount).reverse(), ...newerRows.slice(0, newerCount)]
  const nextOlder = olderRows[olderCount]?.message
  const nextNewer = newerRows[newerCount]?.message
  return {
    messages: await resolveMessages(vault, contactId, rows),
    olderCursor: nextOlder ? { before: nextOlder.sequence + 1 } : null,
    newerCursor: nextNewer ? { after: nextNewer.sequence - 1 } : null,
  }
}

export async function getMessage(vault: VaultContext, key: MessageKey): Promise<Message | null> {
  const stored = await findStoredMessage(vault.database.queries, key)
  const [message] = await resolveMessages(vault, key.contactId, stored ? [stored] : [])
  return message ?? null
}

/** A page is `olderCount` messages below the sequence `boundary`, and `newerCount` from it on. */
function getPageBounds(
  cursor: HistoryCursor | null,
  pageSize: number,
): { boundary: number; olderCount: number; newerCount: number } {
  if (cursor === null || "before" in cursor) {
    const boundary = cursor?.before ?? Number.MAX_SAFE_INTEGER
    return { boundary, olderCount: pageSize, newerCount: 0 }
  }
  return { boundary: cursor.after + 1, olderCount: 0, newerCount: pageSize }
}

async function resolveMessages(
  vault: VaultContext,
  contactId: string,
  rows: StoredMessage[],
): Promise<Message[]> {
  const quotedIds = rows.flatMap(({ message }) => message.replyToId ?? [])
  const quotes = await listQuotes(vault, contactId, quotedIds)
  return rows.map((row) => ({
    ...createMessagePreview(vault, row),
    replyToId: row.message.replyToId,
    quote: quotes.find(({ id }) => id === row.message.replyToId) ?? null,
    reactions: listReactions(row.message),
  }))
}

async function listQuotes(
  vault: VaultContext,
  contactId: string,
  quotedIds: string[],
): Promise<MessagePreview[]> {
  if (quotedIds.length === 0) return []
  const { queries } = vault.database
  // As a subquery, the lookup uses the index on ids instead of scanning the chat in order.
  const quotedSequences = queries
    .select({ sequence: messages.sequence })
    .from(messages)
    .where(and(eq(messages.contactId, contactId), inArray(messages.id, quotedIds)))
  const isQuoted = inArray(messages.sequence, quotedSequences)
  const rows = await listStoredMessages(queries, isQuoted, { limit: quotedIds.length })
  return rows.map((row) => createMessagePreview(vault, row))
}

function listReactions({ ownReaction, peerReaction }: MessageRow): Reaction[] {
  const reactions: Reaction[] = []
  if (peerReaction) reactions.push({ by: "peer", emoji: peerReaction })
  if (ownReaction) reactions.push({ by: "self", emoji: ownReaction })
  return reactions
}
