import type { QueuedEnvelope } from "@alcove/protocol"
import { equalBytes } from "@noble/curves/utils.js"
import { eq } from "drizzle-orm"

import { generateId } from "../../crypto/primitives"
import type { ChatTransaction } from "../chatTransaction"
import { disconnectContact, updateContactRow } from "../contacts/contactRows"
import { normalizeName } from "../contacts/normalizeName"
import { deriveKeyPair } from "../protocol/keyAgreement"
import { decryptEnvelope } from "../protocol/outerLayer"
import { acceptAnswer, type Pairing } from "../protocol/pairing"
import { blockedContacts, chatContacts, type ContactRow, invites } from "../tables"

/** Pairs with the sender if `envelope` answers one of this phone's invites. Returns whether it did. */
export async function acceptPairingEnvelope(
  transaction: ChatTransaction,
  envelope: QueuedEnvelope,
): Promise<boolean> {
  const { queries, sodium } = transaction
  const isSender = eq(blockedContacts.relayUserId, envelope.from)
  if (await queries.select().from(blockedContacts).where(isSender).get()) return false

  for (const invite of await queries.select().from(invites)) {
    const answer = decryptEnvelope(sodium, invite.inviteKey, envelope)
    if (!answer) continue
    const identityKeys = deriveKeyPair(invite.identitySecretKey)
    const pairing = acceptAnswer(sodium, { ...invite, identityKeys }, answer)
    if (!pairing) return false

    await storePairing(transaction, { relayUserId: envelope.from, inviteId: invite.id }, pairing)
    await queries.delete(invites).where(eq(invites.id, invite.id))
    transaction.hasDeletedContent = true
    return true
  }
  return false
}

/**
 * Creates the contact, or continues the chat with the same identity key. The relay asserts
 * `relayUserId`, so a match on it alone never hands an existing chat to another key.
 */
export async function storePairing(
  transaction: ChatTransaction,
  origin: Pick<ContactRow, "relayUserId" | "inviteId">,
  { sharedKey, peerPublicKey, peerName }: Pairing,
): Promise<ContactRow> {
  const { queries, sodium, nowMs } = transaction
  const earlierContacts = await queries
    .select()
    .from(chatContacts)
    .where(eq(chatContacts.relayUserId, origin.relayUserId))
  const samePeer = earlierContacts.find((row) => equalBytes(row.peerPublicKey, peerPublicKey))
  for (const contact of earlierContacts) {
    if (contact !== samePeer) await disconnectContact(transaction, contact.id)
  }

  const values = { ...origin, sharedKey, alias: samePeer?.alias ?? normalizeName(peerName) }
  if (samePeer) {
    const changes = { ...values, previousSharedKey: samePeer.sharedKey, disconnected: false }
    await updateContactRow(transaction, samePeer.id, changes)
    return { ...samePeer, ...changes }
  }

  const id = generateId(sodium)
  transaction.changedContactIds.add(id)
  return queries
    .insert(chatContacts)
    .values({ ...values, id, peerPublicKey, createdAt: nowMs })
    .returning()
    .get()
}
