import { type ClaimRequest, credentialsSchema, DEVICE_CLAIM_PATH } from "@alcove/protocol"

import { findIdentity, getRelayDevice, storeCredentials } from "./identity"
import { generateId } from "../../crypto/primitives"
import type { VaultContext } from "../../session/context"
import { type ChatTransaction, runChatTransaction } from "../chatTransaction"
import { listConnectedContacts } from "../contacts/contactRows"
import { requeueUnconfirmedRows } from "../delivery/outboxRows"
import { startRatchet } from "../delivery/ratchetRows"
import { postRelayJson } from "../relay/relayRequest"
import { chatIdentity, type IdentityRow, invites } from "../tables"

/** Moves a restored identity to this phone. Does nothing for any other, and can be repeated. */
export async function claimRestoredIdentity(vault: VaultContext): Promise<void> {
  const identity = await runChatTransaction(vault, prepareClaim)
  const device = getRelayDevice(identity)
  if (identity?.state !== "claiming" || !device) return

  const { queries } = vault.database
  const json: ClaimRequest = {
    peerIds: (await listConnectedContacts(queries)).map(({ relayUserId }) => relayUserId),
    inviteIds: (await queries.select({ id: invites.id }).from(invites)).map(({ id }) => id),
  }
  const request = { path: DEVICE_CLAIM_PATH, device, json }
  await storeCredentials(vault, identity, await postRelayJson(vault, request, credentialsSchema))
}

async function prepareClaim(transaction: ChatTransaction): Promise<IdentityRow | undefined> {
  const { queries, sodium } = transaction
  const identity = await findIdentity(queries)
  if (identity?.state !== "restored") return identity

  await queries.update(chatIdentity).set({ deviceId: generateId(sodium), state: "claiming" })
  for (const contact of await listConnectedContacts(queries)) {
    await startRatchet(transaction, contact)
    await requeueUnconfirmedRows(transaction, contact.id)
  }
  return findIdentity(queries)
}
