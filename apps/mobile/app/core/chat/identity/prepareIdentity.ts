import { claimRestoredIdentity } from "./claimIdentity"
import { createIdentityIfMissing, requireIdentity } from "./identity"
import type { VaultContext } from "../../session/context"
import { runChatTransaction } from "../chatTransaction"
import { normalizeName } from "../contacts/normalizeName"
import { sendRemovals } from "../contacts/sendRemovals"
import { chatIdentity, type IdentityRow } from "../tables"

/** Returns the identity for an invite or redemption. It is stored before the relay learns of it. */
export async function prepareIdentity(
  vault: VaultContext,
  displayName: string | null,
): Promise<IdentityRow> {
  await claimRestoredIdentity(vault)
  // A removal that reached the relay later would end a new pairing with the same peer.
  await sendRemovals(vault)
  return runChatTransaction(vault, async (transaction) => {
    await createIdentityIfMissing(transaction)
    await transaction.queries.update(chatIdentity).set({ displayName: normalizeName(displayName) })
    return requireIdentity(transaction.queries)
  })
}
