import { type Credentials, type Registration, REGISTRATION_SECRET_BYTES } from "@alcove/protocol"
import { eq } from "drizzle-orm"

import { generateId } from "../../crypto/primitives"
import type { VaultContext } from "../../session/context"
import type { Queries } from "../../storage/VaultDatabase"
import type { ChatTransaction } from "../chatTransaction"
import { generateKeyPair, type KeyPair } from "../protocol/keyAgreement"
import { encodeBase64Url } from "../protocol/wireEncoding"
import type { RelayDevice } from "../relay/relayRequest"
import { chatIdentity, type IdentityRow } from "../tables"

/** Returns the display name of the latest invite or redemption. */
export async function getDisplayName(vault: VaultContext): Promise<string | null> {
  return (await findIdentity(vault.database.queries))?.displayName ?? null
}

/** Returns the token that can only ask the relay whether messages are waiting. */
export async function getPollToken(vault: VaultContext): Promise<string | null> {
  const identity = await findIdentity(vault.database.queries)
  return identity?.state === "active" ? (identity.credentials?.pollToken ?? null) : null
}

export function findIdentity(queries: Queries): Promise<IdentityRow | undefined> {
  return queries.select().from(chatIdentity).get()
}

export async function requireIdentity(queries: Queries): Promise<IdentityRow> {
  const identity = await findIdentity(queries)
  if (!identity) throw new Error("chat_identity has no row")
  return identity
}

export async function createIdentityIfMissing({ queries, sodium }: ChatTransaction): Promise<void> {
  if (await findIdentity(queries)) return
  const { publicKey, secretKey } = generateKeyPair(sodium)
  await queries.insert(chatIdentity).values({
    deviceId: generateId(sodium),
    registrationSecret: encodeBase64Url(sodium.randombytes_buf(REGISTRATION_SECRET_BYTES)),
    identityPublicKey: publicKey,
    identitySecretKey: secretKey,
    state: "active",
  })
}

export async function storeCredentials(
  vault: VaultContext,
  { deviceId }: IdentityRow,
  credentials: Credentials,
): Promise<void> {
  await vault.database.queries
    .update(chatIdentity)
    .set({ credentials, state: "active" })
    .where(eq(chatIdentity.deviceId, deviceId))
  emitIdentityChange(vault)
}

/** Makes `ChatClient` reconnect, and notifications read the poll token again. */
export function emitIdentityChange(vault: VaultContext): void {
  vault.changes.emit(["chats", "identity"])
}

export function getIdentityKeys(identity: IdentityRow): KeyPair {
  return { publicKey: identity.identityPublicKey, secretKey: identity.identitySecretKey }
}

export function getRegistration({ deviceId, registrationSecret }: IdentityRow): Registration {
  return { deviceId, registrationSecret }
}

/** Returns null until the relay has registered the identity. */
export function getRelayDevice(identity: IdentityRow | undefined): RelayDevice | null {
  if (!identity?.credentials) return null
  const { relayUserId, token } = identity.credentials
  return { relayUserId, token, deviceId: identity.deviceId }
}
