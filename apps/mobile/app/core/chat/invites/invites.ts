import {
  type CreateInviteRequest,
  createInviteResponseSchema,
  INVITE_TTL_MS,
  INVITES_PATH,
  MAX_OPEN_INVITES,
} from "@alcove/protocol"
import { desc, eq, gt, sql } from "drizzle-orm"

import { generateInviteCode } from "./inviteCode"
import type { VaultContext } from "../../session/context"
import {
  findIdentity,
  getIdentityKeys,
  getRegistration,
  getRelayDevice,
  storeCredentials,
} from "../identity/identity"
import { prepareIdentity } from "../identity/prepareIdentity"
import { createOffer, deriveInviteSecrets } from "../protocol/pairing"
import { getRefusalCode, getRelayFailure } from "../relay/relayErrors"
import { postRelayJson, sendRelayRequest } from "../relay/relayRequest"
import { invites } from "../tables"
import type { Invite, RelayFailure } from "../types"

export type CreateInviteResult =
  { status: "created"; invite: Invite } | { status: "limitReached" } | RelayFailure

/** `used` means that someone redeemed the code first, so its chat is about to appear. */
export type RevokeInviteResult = { status: "deleted" | "used" } | RelayFailure

/** Returns the codes that can still be redeemed, newest first. */
export function listOpenInvites({ database, services }: VaultContext): Promise<Invite[]> {
  const { id, code, createdAt, expiresAt } = invites
  return database.queries
    .select({ id, code, createdAt, expiresAt })
    .from(invites)
    .where(gt(expiresAt, services.clock.getCurrentTimeMs()))
    .orderBy(desc(sql`rowid`))
    .all()
}

export async function createInvite(
  vault: VaultContext,
  displayName: string | null = null,
): Promise<CreateInviteResult> {
  if ((await listOpenInvites(vault)).length >= MAX_OPEN_INVITES) return { status: "limitReached" }
  try {
    return { status: "created", invite: await postInvite(vault, displayName) }
  } catch (error) {
    const isAtLimit = getRefusalCode(error) === "inviteLimitReached"
    return isAtLimit ? { status: "limitReached" } : getRelayFailure(error)
  }
}

/** The code stays open, and listed, unless the relay confirms. */
export async function revokeInvite(
  vault: VaultContext,
  inviteId: string,
): Promise<RevokeInviteResult> {
  const { queries } = vault.database
  const device = getRelayDevice(await findIdentity(queries))
  const path = `${INVITES_PATH}/${inviteId}`
  try {
    if (device) await sendRelayRequest(vault, { method: "DELETE", path, device })
    await queries.delete(invites).where(eq(invites.id, inviteId))
    return { status: "deleted" }
  } catch (error) {
    if (getRefusalCode(error) !== "inviteUsed") return getRelayFailure(error)
    await queries.update(invites).set({ expiresAt: 0 }).where(eq(invites.id, inviteId))
    return { status: "used" }
  } finally {
    vault.changes.emit(["invites"])
  }
}

/** The code is returned only once its secrets are stored, so no one can redeem it before that. */
async function postInvite(vault: VaultContext, displayName: string | null): Promise<Invite> {
  const { sodium, clock, config } = vault.services
  const identity = await prepareIdentity(vault, displayName)
  const code = generateInviteCode(sodium)
  const { inviteId, inviteKey } = deriveInviteSecrets(sodium, code, config.kdf.invite)
  const { offer, kemSecretKey } = createOffer(sodium, {
    inviteKey,
    identityKeys: getIdentityKeys(identity),
    displayName: identity.displayName,
  })

  const createdAt = clock.getCurrentTimeMs()
  const registration = getRegistration(identity)
  const json: CreateInviteRequest = { registration, inviteId, payload: offer }
  const request = { path: INVITES_PATH, json }
  const { credentials } = await postRelayJson(vault, request, createInviteResponseSchema)
  await storeCredentials(vault, identity, credentials)

  const invite = { id: inviteId, code, createdAt, expiresAt: createdAt + INVITE_TTL_MS }
  await vault.database.queries
    .insert(invites)
    .values({ ...invite, inviteKey, kemSecretKey, identitySecretKey: identity.identitySecretKey })
  vault.changes.emit(["invites"])
  return invite
}
