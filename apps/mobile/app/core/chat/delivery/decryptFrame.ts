import { equalBytes } from "@noble/curves/utils.js"

import { requeueUnconfirmedRows } from "./outboxRows"
import {
  matchRatchetKey,
  pruneRatchets,
  type RatchetKey,
  startRatchet,
  storeCurrentRatchet,
} from "./ratchetRows"
import { parseJson } from "../../crypto/encoding"
import type { ChatTransaction } from "../chatTransaction"
import { findContactRow, recordKeyChange, updateContactRow } from "../contacts/contactRows"
import { getIdentityKeys, requireIdentity } from "../identity/identity"
import type { Frame } from "../protocol/frame"
import { decryptWithRatchet, type RatchetState, ratchetStateSchema } from "../protocol/ratchet"
import { createAcceptedRatchet } from "../protocol/ratchetStart"
import { type ContactRow, ratchets } from "../tables"

/** A contact, and which of its shared keys opened the outer layer. */
interface Sender {
  contact: ContactRow
  sharedKey: Uint8Array
}

/** Advances the frame's ratchet and returns the plaintext, or starts a recovery and returns null. */
export async function decryptFrame(
  transaction: ChatTransaction,
  sender: Sender,
  frame: Frame,
): Promise<Uint8Array | null> {
  const { queries, sodium } = transaction
  const key = { contactId: sender.contact.id, id: frame.ratchetId }
  const row = await queries.select().from(ratchets).where(matchRatchetKey(key)).get()
  const state = row
    ? row.state && parseJson(ratchetStateSchema, row.state)
    : await acceptRatchetStart(transaction, sender, frame)

  const result = state && decryptWithRatchet(sodium, state, frame, frame.ratchetId)
  if (!result) {
    // Once per ratchet id: a restore leaves many such envelopes, and each start causes a resend.
    if (!row?.hasFailed) await startRecovery(transaction, key)
    return null
  }
  await storeCurrentRatchet(queries, key, result.state, null)
  if (!row) await pruneRatchets(queries, key.contactId)
  return result.plaintext
}

/**
 * Records a changed identity key before decryption. When both sides reset their keys at once,
 * neither start can be decrypted, and the recovery needs the peer's new key.
 */
async function acceptRatchetStart(
  transaction: ChatTransaction,
  { contact, sharedKey }: Sender,
  { ratchetId, starterKey }: Frame,
): Promise<RatchetState | null> {
  if (!starterKey) return null
  const state = createAcceptedRatchet(transaction.sodium, {
    ratchetId,
    sharedKey,
    identityKeys: getIdentityKeys(await requireIdentity(transaction.queries)),
    peerIdentityKey: starterKey,
  })
  if (!state) return null

  if (!equalBytes(starterKey, contact.peerPublicKey)) {
    await updateContactRow(transaction, contact.id, { peerPublicKey: starterKey })
    await recordKeyChange(transaction, contact.id, "peerKeyChanged")
  }
  await requeueUnconfirmedRows(transaction, contact.id)
  return state
}

async function startRecovery(transaction: ChatTransaction, failedKey: RatchetKey): Promise<void> {
  const { queries } = transaction
  await queries
    .insert(ratchets)
    .values({ ...failedKey, hasFailed: true })
    .onConflictDoUpdate({ target: [ratchets.contactId, ratchets.id], set: { hasFailed: true } })
  // Read again, because the failed start may have brought a new identity key.
  const contact = await findContactRow(queries, failedKey.contactId)
  if (contact) await startRatchet(transaction, contact)
}
