import type { QueuedEnvelope } from "@alcove/protocol"
import { and, eq } from "drizzle-orm"

import { decryptFrame } from "./decryptFrame"
import { applyReceipt, enqueueReceipts } from "./receipts"
import type { ChatTransaction } from "../chatTransaction"
import { authenticateSender } from "../contacts/contactRows"
import { acceptPairingEnvelope } from "../invites/pairingRows"
import { receiveControl, receiveMessage } from "../messages/receiveMessage"
import { decodeFrame } from "../protocol/frame"
import { type Payload, payloadSchema } from "../protocol/payload"
import { decodeJsonBytes } from "../protocol/wireEncoding"
import { receivedEnvelopes } from "../tables"
import { listPendingBlobs } from "../transfers/pendingBlobs"

type Outcome =
  | { status: "dropped" | "paired" }
  | { status: "received"; contactId: string; payloadId: string | null }

/**
 * Applies `envelopes` in order, and queues one delivery receipt per contact. It throws only when
 * storage fails: whatever a relay or peer sends is either applied or dropped.
 */
export async function receiveEnvelopes(
  transaction: ChatTransaction,
  envelopes: QueuedEnvelope[],
): Promise<{ pendingBlobIds: Set<string>; hasPaired: boolean }> {
  const outcomes: Outcome[] = []
  for (const envelope of envelopes) outcomes.push(await receiveEnvelope(transaction, envelope))

  const pendingBlobs = await listPendingBlobs(transaction.queries)
  const pendingBlobIds = new Set(pendingBlobs.map(({ blobId }) => blobId))
  const incompleteMessageIds = new Set(pendingBlobs.map(({ messageId }) => messageId))
  const deliveredIds = new Map<string, string[]>()
  for (const outcome of outcomes) {
    if (outcome.status !== "received" || outcome.payloadId === null) continue
    if (incompleteMessageIds.has(outcome.payloadId)) continue
    const earlierIds = deliveredIds.get(outcome.contactId) ?? []
    deliveredIds.set(outcome.contactId, [...earlierIds, outcome.payloadId])
  }
  for (const [contactId, ids] of deliveredIds) {
    await enqueueReceipts(transaction, contactId, { type: "delivered", ids })
  }
  return { pendingBlobIds, hasPaired: outcomes.some(({ status }) => status === "paired") }
}

async function receiveEnvelope(
  transaction: ChatTransaction,
  envelope: QueuedEnvelope,
): Promise<Outcome> {
  const { queries, nowMs } = transaction
  const sender = await authenticateSender(transaction, envelope)
  if (!sender) {
    return { status: (await acceptPairingEnvelope(transaction, envelope)) ? "paired" : "dropped" }
  }

  const { msgId } = envelope
  const contactId = sender.contact.id
  const [duplicate] = await queries
    .select({ payloadId: receivedEnvelopes.payloadId })
    .from(receivedEnvelopes)
    .where(and(eq(receivedEnvelopes.contactId, contactId), eq(receivedEnvelopes.msgId, msgId)))
  if (duplicate) return { status: "received", contactId, payloadId: duplicate.payloadId }

  const frame = decodeFrame(sender.plaintext)
  if (!frame) return { status: "dropped" }
  const plaintext = await decryptFrame(transaction, sender, frame)
  if (!plaintext) {
    // The header alone has announced the ratchet, so its start is confirmed all the same.
    return { status: "received", contactId, payloadId: frame.starterKey && frame.ratchetId }
  }

  const payload = decodeJsonBytes(payloadSchema, plaintext)
  if (payload) await applyPayload(transaction, contactId, payload, msgId)
  const payloadId = payload && "id" in payload ? payload.id : null
  await queries.insert(receivedEnvelopes).values({ contactId, msgId, payloadId, receivedAt: nowMs })
  return { status: "received", contactId, payloadId }
}

async function applyPayload(
  transaction: ChatTransaction,
  contactId: string,
  payload: Payload,
  msgId: string,
): Promise<void> {
  switch (payload.type) {
    case "message":
      return receiveMessage(transaction, contactId, payload, msgId)
    case "edit":
    case "delete":
    case "react":
      return receiveControl(transaction, contactId, payload)
    case "delivered":
    case "read":
    case "viewed":
      return applyReceipt(transaction, contactId, payload)
    case "start":
      return
  }
}
