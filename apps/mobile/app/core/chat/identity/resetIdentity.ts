import { emitIdentityChange } from "./identity"
import { generateKey } from "../../crypto/primitives"
import type { VaultContext } from "../../session/context"
import { runChatTransaction } from "../chatTransaction"
import { disconnectContact, listConnectedContacts, recordKeyChange } from "../contacts/contactRows"
import { startRatchet } from "../delivery/ratchetRows"
import { generateKeyPair } from "../protocol/keyAgreement"
import {
  blockedContacts,
  chatContacts,
  chatIdentity,
  invites,
  ratchets,
  redemptions,
} from "../tables"

/** Replaces the identity key and every ratchet. Each contact sees a new safety number. */
export function resetChatKeys(vault: VaultContext): Promise<void> {
  return runChatTransaction(vault, async (transaction) => {
    const { queries, sodium } = transaction
    const { publicKey, secretKey } = generateKeyPair(sodium)
    await queries
      .update(chatIdentity)
      .set({ identityPublicKey: publicKey, identitySecretKey: secretKey })
    for (const contact of await listConnectedContacts(queries)) {
      await recordKeyChange(transaction, contact.id, "ownKeyChanged")
      await startRatchet(transaction, contact)
    }
    transaction.hasDeletedContent = true
  })
}

/**
 * Gives up an identity that has moved or was revoked. Its chats stay readable, and the next invite
 * or redemption registers a new one.
 */
export async function resetChatIdentity(vault: VaultContext): Promise<void> {
  await runChatTransaction(vault, async (transaction) => {
    const { queries, sodium } = transaction
    for (const { id } of await listConnectedContacts(queries)) {
      await disconnectContact(transaction, id)
    }
    // The phone that took over still uses the shared keys, so this one must not keep them.
    await queries
      .update(chatContacts)
      .set({ sharedKey: generateKey(sodium), previousSharedKey: null, verified: false })
    for (const table of [chatIdentity, invites, redemptions, ratchets, blockedContacts]) {
      await queries.delete(table)
    }
    transaction.hasDeletedContent = true
  })
  vault.changes.emit(["invites"])
  emitIdentityChange(vault)
}
