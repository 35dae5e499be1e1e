import { eq, max, sql } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"

import { findContactRow } from "./contactRows"
import type { VaultContext } from "../../session/context"
import { findIdentity } from "../identity/identity"
import { createMessagePreview } from "../messages/messagePreview"
import { IS_UNREAD } from "../messages/messageRows"
import { computeSafetyNumber } from "../protocol/safetyNumber"
import { attachments, chatContacts, messages } from "../tables"
import type { ChatContact, ChatSummary } from "../types"

const CONTACT_COLUMNS = {
  id: chatContacts.id,
  relayUserId: chatContacts.relayUserId,
  alias: chatContacts.alias,
  verified: chatContacts.verified,
  disconnected: chatContacts.disconnected,
  inviteId: chatContacts.inviteId,
  draft: chatContacts.draft,
  createdAt: chatContacts.createdAt,
}

/** Returns every chat, the most recently active first. */
export async function listChatSummaries(vault: VaultContext): Promise<ChatSummary[]> {
  const { queries } = vault.database
  const history = alias(messages, "history")
  const lastSequence = queries
    .select({ sequence: max(history.sequence) })
    .from(history)
    .where(eq(history.contactId, chatContacts.id))
  const isInChat = eq(messages.contactId, chatContacts.id)

  const rows = await queries
    .select({
      contact: CONTACT_COLUMNS,
      message: messages,
      attachment: attachments,
      unreadCount: queries.$count(messages, sql`${isInChat} and ${IS_UNREAD}`),
    })
    .from(chatContacts)
    .leftJoin(messages, eq(messages.sequence, lastSequence))
    .leftJoin(attachments, eq(attachments.messageSequence, messages.sequence))
    .orderBy(
      sql`coalesce(${messages.storedAt}, ${chatContacts.createdAt}) desc`,
      sql`${messages.sequence} desc`,
    )

  return rows.map(({ contact, message, attachment, unreadCount }) => ({
    contact,
    unreadCount,
    lastMessage: message && createMessagePreview(vault, { message, attachment }),
  }))
}

export async function getUnreadTotal(vault: VaultContext): Promise<number> {
  return await vault.database.queries.$count(messages, IS_UNREAD)
}

export async function getChatContact(
  vault: VaultContext,
  contactId: string,
): Promise<ChatContact | null> {
  const [contact] = await vault.database.queries
    .select(CONTACT_COLUMNS)
    .from(chatContacts)
    .where(eq(chatContacts.id, contactId))
  return contact ?? null
}

/** Returns 12 groups of 5 digits, or null when there is no such contact or no identity. */
export async function getSafetyNumber(
  vault: VaultContext,
  contactId: string,
): Promise<string[] | null> {
  const identity = await findIdentity(vault.database.queries)
  const contact = await findContactRow(vault.database.queries, contactId)
  if (!identity || !contact) return null
  const identityKeys = [identity.identityPublicKey, contact.peerPublicKey]
  return computeSafetyNumber(vault.services.sodium, identityKeys)
}
