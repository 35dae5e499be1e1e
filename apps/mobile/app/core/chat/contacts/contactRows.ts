import type { RelayEnvelope } from "@alcove/protocol"
import { eq } from "drizzle-orm"

import type { Sodium } from "@/services/sodium"

import { generateId } from "../../crypto/primitives"
import type { Queries } from "../../storage/VaultDatabase"
import type { ChatTransaction } from "../chatTransaction"
import { failOutboxRows } from "../delivery/outboxRows"
import { decryptEnvelope } from "../protocol/outerLayer"
import { chatContacts, type ContactRow, messages, outbox } from "../tables"
import type { SystemEvent } from "../types"

export function findContactRow(queries: Queries, id: string): Promise<ContactRow | undefined> {
  return queries.select().from(chatContacts).where(eq(chatContacts.id, id)).get()
}

export function listConnectedContacts(queries: Queries): Promise<ContactRow[]> {
  return queries.select().from(chatContacts).where(eq(chatContacts.disconnected, false))
}

export async function updateContactRow(
  { queries, changedContactIds }: ChatTransaction,
  contactId: string,
  changes: Partial<ContactRow>,
): Promise<void> {
  await queries.update(chatContacts).set(changes).where(eq(chatContacts.id, contactId))
  changedContactIds.add(contactId)
}

/** Finds the contact whose key opens the outer layer. The relay's `from` alone proves nothing. */
export async function authenticateSender(
  { queries, sodium }: { queries: Queries; sodium: Sodium },
  envelope: RelayEnvelope,
): Promise<{ contact: ContactRow; sharedKey: Uint8Array; plaintext: Uint8Array } | null> {
  const contacts = await queries
    .select()
    .from(chatContacts)
    .where(eq(chatContacts.relayUserId, envelope.from))

  for (const contact of contacts) {
    for (const sharedKey of [contact.sharedKey, contact.previousSharedKey]) {
      const plaintext = sharedKey && decryptEnvelope(sodium, sharedKey, envelope)
      if (sharedKey && plaintext) return { contact, sharedKey, plaintext }
    }
  }
  return null
}

/** The safety number has changed: clears `verified`, and says so in the chat. */
export async function recordKeyChange(
  transaction: ChatTransaction,
  contactId: string,
  systemEvent: SystemEvent,
): Promise<void> {
  const { queries, sodium, nowMs } = transaction
  await updateContactRow(transaction, contactId, { verified: false })
  await queries.insert(messages).values({
    contactId,
    id: generateId(sodium),
    direction: "in",
    type: "system",
    systemEvent,
    state: "delivered",
    storedAt: nowMs,
    sentAt: nowMs,
    authoredAt: nowMs,
  })
}

export async function disconnectContact(
  transaction: ChatTransaction,
  contactId: string,
): Promise<void> {
  await updateContactRow(transaction, contactId, { disconnected: true })
  await failOutboxRows(transaction, eq(outbox.contactId, contactId))
}
