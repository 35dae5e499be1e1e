import { and, eq, inArray } from "drizzle-orm"

import { getMessageActions, type MessageAction } from "./messageActions"
import { createMessagePreview } from "./messagePreview"
import {
  eraseMessageContent,
  findStoredMessage,
  matchMessageKey,
  updateMessage,
} from "./messageRows"
import { generateId } from "../../crypto/primitives"
import type { VaultContext } from "../../session/context"
import { type ChatTransaction, runChatTransaction } from "../chatTransaction"
import { findContactRow } from "../contacts/contactRows"
import { enqueuePayload } from "../delivery/outboxRows"
import { MAX_TEXT_LENGTH } from "../limits"
import { type MessageRow, messages, messageTombstones, outbox, type OutboxRow } from "../tables"
import type { MessageKey } from "../types"

/** `notAllowed` means that `getMessageActions` no longer lists the action. */
export interface ChangeResult {
  status: "done" | "notAllowed"
}

export type EditResult = ChangeResult | { status: "empty" | "textTooLong" }

type Control = { sentAt: number } & (
  { type: "edit"; body: string } | { type: "react"; emoji: string | null } | { type: "delete" }
)

export async function editMessage(
  vault: VaultContext,
  key: MessageKey,
  text: string,
): Promise<EditResult> {
  const body = text.trim()
  if (body === "") return { status: "empty" }
  if (body.length > MAX_TEXT_LENGTH) return { status: "textTooLong" }
  return runIfAllowed(vault, key, "edit", async (transaction, message) => {
    if (body === message.body) return
    const editedAt = getLaterTime(transaction, message.editedAt ?? 0)
    await updateMessage(transaction, key, { body, editedAt })
    await enqueueControl(transaction, key, { type: "edit", body, sentAt: editedAt })
    transaction.hasDeletedContent = true
  })
}

/** Sets or replaces the user's one reaction; a null `emoji` removes it. */
export function reactToMessage(
  vault: VaultContext,
  key: MessageKey,
  emoji: string | null,
): Promise<ChangeResult> {
  return runIfAllowed(vault, key, "react", async (transaction, message) => {
    const ownReactedAt = getLaterTime(transaction, message.ownReactedAt)
    await updateMessage(transaction, key, { ownReaction: emoji, ownReactedAt })
    await enqueueControl(transaction, key, { type: "react", emoji, sentAt: ownReactedAt })
  })
}

/** A message that never left this phone is cancelled instead, and leaves no placeholder. */
export function deleteForEveryone(vault: VaultContext, key: MessageKey): Promise<ChangeResult> {
  return runIfAllowed(vault, key, "deleteForEveryone", async (transaction, message) => {
    const { wasCancelled } = await stopDelivery(transaction, key)
    if (wasCancelled) return deleteMessageRow(transaction, message)
    await deleteOutboxRows(transaction, key, ["edit", "react"])
    await eraseMessageContent(transaction, message)
    await enqueueControl(transaction, key, { type: "delete", sentAt: transaction.nowMs })
  })
}

/** Also cancels the message's upload or download, and its delivery if it is still queued. */
export function deleteForMe(vault: VaultContext, key: MessageKey): Promise<void> {
  return runChatTransaction(vault, async (transaction) => {
    const stored = await findStoredMessage(transaction.queries, key)
    if (!stored) return
    await stopDelivery(transaction, key)
    await deleteMessageRow(transaction, stored.message)
  })
}

function runIfAllowed(
  vault: VaultContext,
  key: MessageKey,
  action: MessageAction,
  operation: (transaction: ChatTransaction, message: MessageRow) => Promise<void>,
): Promise<ChangeResult> {
  return runChatTransaction(vault, async (transaction) => {
    const { queries, nowMs } = transaction
    const contact = await findContactRow(queries, key.contactId)
    const stored = await findStoredMessage(queries, key)
    if (!contact || !stored) return { status: "notAllowed" }
    const actions = getMessageActions(createMessagePreview(vault, stored), contact, nowMs)
    if (!actions.includes(action)) return { status: "notAllowed" }
    await operation(transaction, stored.message)
    return { status: "done" }
  })
}

/** The peer keeps the change with the latest time, so times increase even if the clock does not. */
function getLaterTime({ nowMs }: ChatTransaction, previousTimeMs: number): number {
  return Math.max(nowMs, previousTimeMs + 1)
}

/** Replaces an unconfirmed control of the same type, which this one supersedes. */
async function enqueueControl(
  transaction: ChatTransaction,
  key: MessageKey,
  control: Control,
): Promise<void> {
  await deleteOutboxRows(transaction, key, [control.type])
  const id = generateId(transaction.sodium)
  await enqueuePayload(transaction, key.contactId, { ...control, id, messageId: key.id })
}

/** `wasCancelled` means that the peer cannot have received the message. */
async function stopDelivery(
  transaction: ChatTransaction,
  key: MessageKey,
): Promise<{ wasCancelled: boolean }> {
  const [row] = await deleteOutboxRows(transaction, key, ["message"])
  const wasCancelled = row?.wasTransmitted === false
  if (wasCancelled) await deleteOutboxRows(transaction, key, ["edit", "react"])
  return { wasCancelled }
}

function deleteOutboxRows(
  { queries }: ChatTransaction,
  { contactId, id }: MessageKey,
  types: OutboxRow["type"][],
): Promise<OutboxRow[]> {
  const isAboutMessage = and(eq(outbox.contactId, contactId), eq(outbox.messageId, id))
  return queries
    .delete(outbox)
    .where(and(isAboutMessage, inArray(outbox.type, types)))
    .returning()
}

async function deleteMessageRow(transaction: ChatTransaction, message: MessageRow): Promise<void> {
  const { contactId, id: messageId } = message
  await eraseMessageContent(transaction, message)
  await transaction.queries.delete(messages).where(matchMessageKey(message))
  await transaction.queries.insert(messageTombstones).values({ contactId, messageId })
}
