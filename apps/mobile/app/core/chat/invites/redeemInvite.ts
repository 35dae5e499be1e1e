import {
  REDEEM_INVITE_PATH,
  type RedeemInviteRequest,
  type RedeemInviteResponse,
  redeemInviteResponseSchema,
  type RelayErrorCode,
} from "@alcove/protocol"
import { eq } from "drizzle-orm"

import { parseInviteCode } from "./inviteCode"
import { storePairing } from "./pairingRows"
import { generateId } from "../../crypto/primitives"
import type { VaultContext } from "../../session/context"
import { runChatTransaction } from "../chatTransaction"
import { enqueuePairing, requeueUnconfirmedRows } from "../delivery/outboxRows"
import { startRatchet } from "../delivery/ratchetRows"
import { getIdentityKeys, getRegistration, storeCredentials } from "../identity/identity"
import { prepareIdentity } from "../identity/prepareIdentity"
import { answerOffer, deriveInviteSecrets } from "../protocol/pairing"
import { getRefusalCode, getRelayFailure } from "../relay/relayErrors"
import { postRelayJson } from "../relay/relayRequest"
import { type IdentityRow, redemptions } from "../tables"
import type { RelayFailure } from "../types"

/** `malformed`: the text holds no code. `invalid`: no authentic invite has this code. */
export type RedeemResult =
  | { status: "paired"; contactId: string }
  | { status: "malformed" | "invalid" | "expired" | "used" | "ownCode" }
  | RelayFailure

const REFUSAL_RESULTS = new Map<RelayErrorCode | null, RedeemResult>([
  ["inviteInvalid", { status: "invalid" }],
  ["inviteExpired", { status: "expired" }],
  ["inviteUsed", { status: "used" }],
  ["inviteOwn", { status: "ownCode" }],
])

/** `text` is whatever the user typed or pasted. `displayName` is the user's own. */
export async function redeemInvite(
  vault: VaultContext,
  text: string,
  displayName: string | null = null,
): Promise<RedeemResult> {
  const code = parseInviteCode(text)
  if (code === null) return { status: "malformed" }
  try {
    return await redeemCode(vault, await prepareIdentity(vault, displayName), code)
  } catch (error) {
    return REFUSAL_RESULTS.get(getRefusalCode(error)) ?? getRelayFailure(error)
  }
}

async function redeemCode(
  vault: VaultContext,
  identity: IdentityRow,
  code: string,
): Promise<RedeemResult> {
  const { sodium, config } = vault.services
  const { inviteId, inviteKey } = deriveInviteSecrets(sodium, code, config.kdf.invite)
  const { credentials, inviterId, payload } = await postRedemption(vault, identity, inviteId)
  await storeCredentials(vault, identity, credentials)

  const { displayName } = identity
  const redeemer = { inviteKey, identityKeys: getIdentityKeys(identity), displayName }
  const handshake = answerOffer(sodium, redeemer, payload)
  if (!handshake) return { status: "invalid" }

  return runChatTransaction(vault, async (transaction) => {
    const origin = { relayUserId: inviterId, inviteId }
    const contact = await storePairing(transaction, origin, handshake.pairing)
    await enqueuePairing(transaction, contact.id, inviteKey, handshake.answer)
    await startRatchet(transaction, contact)
    await requeueUnconfirmedRows(transaction, contact.id)
    await transaction.queries.delete(redemptions).where(eq(redemptions.inviteId, inviteId))
    return { status: "paired", contactId: contact.id }
  })
}

async function postRedemption(
  vault: VaultContext,
  identity: IdentityRow,
  inviteId: string,
): Promise<RedeemInviteResponse> {
  // An earlier attempt's id is kept, because only that id repeats a success whose response was lost.
  const { redemptionId } = await vault.database.queries
    .insert(redemptions)
    .values({ inviteId, redemptionId: generateId(vault.services.sodium) })
    .onConflictDoUpdate({ target: redemptions.inviteId, set: { inviteId } })
    .returning()
    .get()
  const registration = getRegistration(identity)
  const json: RedeemInviteRequest = { registration, inviteId, redemptionId }
  return postRelayJson(vault, { path: REDEEM_INVITE_PATH, json }, redeemInviteResponseSchema)
}
