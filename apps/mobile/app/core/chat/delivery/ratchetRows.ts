import { and, desc, eq, isNotNull, type SQL, sql } from "drizzle-orm"

import { enqueuePayload } from "./outboxRows"
import { serializeJson } from "../../crypto/encoding"
import { generateId } from "../../crypto/primitives"
import type { Queries } from "../../storage/VaultDatabase"
import type { ChatTransaction } from "../chatTransaction"
import { getIdentityKeys, requireIdentity } from "../identity/identity"
import { type RatchetState, ratchetStateSchema } from "../protocol/ratchet"
import { createStartedRatchet } from "../protocol/ratchetStart"
import { type ContactRow, outbox, ratchets } from "../tables"

const RETAINED_RATCHET_COUNT = 5

export interface RatchetKey {
  contactId: string
  id: string
}

export function matchRatchetKey({ contactId, id }: RatchetKey): SQL | undefined {
  return and(eq(ratchets.contactId, contactId), eq(ratchets.id, id))
}

/** Starts a ratchet, stops sending on the earlier ones, and queues the announcement. */
export async function startRatchet(
  transaction: ChatTransaction,
  contact: ContactRow,
): Promise<void> {
  const { queries, sodium } = transaction
  const key = { contactId: contact.id, id: generateId(sodium) }
  const identityKeys = getIdentityKeys(await requireIdentity(queries))
  const state = createStartedRatchet(sodium, {
    ratchetId: key.id,
    sharedKey: contact.sharedKey,
    identityKeys,
    peerIdentityKey: contact.peerPublicKey,
  })
  if (!state) throw new Error("contact.peerPublicKey is a low-order point")

  await queries.update(ratchets).set({ isRetired: true }).where(eq(ratchets.contactId, contact.id))
  await storeCurrentRatchet(queries, key, state, identityKeys.publicKey)
  await pruneRatchets(queries, contact.id)
  await queries
    .delete(outbox)
    .where(and(eq(outbox.contactId, contact.id), eq(outbox.type, "start")))
  await enqueuePayload(transaction, contact.id, { type: "start", id: key.id })
}

/** Stores a ratchet that was just started or decrypted with, as the most recent one. */
export async function storeCurrentRatchet(
  queries: Queries,
  key: RatchetKey,
  state: RatchetState,
  starterKey: Uint8Array | null,
): Promise<void> {
  const values = {
    state: serializeJson(ratchetStateSchema, state),
    starterKey,
    recency: sql`(select coalesce(max(recency), 0) + 1 from ${ratchets}
      where contact_id = ${key.contactId})`,
  }
  await queries
    .insert(ratchets)
    .values({ ...key, ...values })
    .onConflictDoUpdate({ target: [ratchets.contactId, ratchets.id], set: values })
}

/** Returns the ratchets that still have their state, with the one to send on first. */
export function listUsableRatchets(
  queries: Queries,
  contactId: string,
): Promise<(typeof ratchets.$inferSelect)[]> {
  return queries
    .select()
    .from(ratchets)
    .where(and(eq(ratchets.contactId, contactId), isNotNull(ratchets.state)))
    .orderBy(ratchets.isRetired, desc(ratchets.recency))
}

/** Deletes the state of all but the most recent ratchets. Ids stay, so none is accepted twice. */
export async function pruneRatchets(queries: Queries, contactId: string): Promise<void> {
  const usableRatchets = await listUsableRatchets(queries, contactId)
  for (const ratchet of usableRatchets.slice(RETAINED_RATCHET_COUNT)) {
    await queries.update(ratchets).set({ state: null }).where(matchRatchetKey(ratchet))
  }
}
