import type { QueuedEnvelope } from "@alcove/protocol"
import { and, desc, eq, isNotNull } from "drizzle-orm"

import { matchRatchetKey } from "./ratchetRows"
import { encodeUtf8, parseJson, serializeJson } from "../../crypto/encoding"
import type { Queries } from "../../storage/VaultDatabase"
import type { ChatTransaction } from "../chatTransaction"
import { findStoredMessage, type StoredMessage } from "../messages/messageRows"
import { encodeFrame } from "../protocol/frame"
import { encryptEnvelope } from "../protocol/outerLayer"
import { padJsonBytes } from "../protocol/padding"
import { type AttachmentPayload, payloadSchema } from "../protocol/payload"
import { encryptWithRatchet, ratchetStateSchema } from "../protocol/ratchet"
import { type ContactRow, outbox, type OutboxRow, ratchets } from "../tables"

/** Only `msg` raises a notification on the recipient's phone. */
const ENVELOPE_KINDS: Record<OutboxRow["type"], QueuedEnvelope["kind"]> = {
  message: "msg",
  edit: "edit",
  delete: "delete",
  react: "react",
  pairing: "receipt",
  start: "receipt",
  delivered: "receipt",
  read: "receipt",
  viewed: "receipt",
}

/** Encrypts a row's current transmission, and stores it together with the advanced ratchet. */
export async function encryptRow(
  transaction: ChatTransaction,
  { row, contact }: { row: OutboxRow; contact: ContactRow },
  from: string,
): Promise<QueuedEnvelope> {
  const { queries, sodium, nowMs } = transaction
  const kind = ENVELOPE_KINDS[row.type]
  const route = { to: contact.relayUserId, from, msgId: row.msgId, kind, ts: nowMs }
  const payload = encodeUtf8(row.payload ?? (await serializeMessage(queries, row)))
  const plaintext = row.inviteKey ? payload : await encryptFrame(transaction, row, payload)
  const envelope = encryptEnvelope(sodium, row.inviteKey ?? contact.sharedKey, route, plaintext)
  await queries
    .update(outbox)
    .set({ envelope, wasTransmitted: true })
    .where(eq(outbox.sequence, row.sequence))
  return envelope
}

async function encryptFrame(
  { queries, sodium }: ChatTransaction,
  row: OutboxRow,
  payload: Uint8Array,
): Promise<Uint8Array> {
  const candidates = await queries
    .select()
    .from(ratchets)
    .where(and(eq(ratchets.contactId, row.contactId), isNotNull(ratchets.state)))
    .orderBy(ratchets.isRetired, desc(ratchets.recency))
  // A start travels on the ratchet that it announces, even if the peer's has become current since.
  const ratchet = candidates.find(({ id }) => id === row.payloadId) ?? candidates[0]
  if (!ratchet?.state) throw new Error(`No ratchet for the outbox row at sequence=${row.sequence}`)

  const { state, message } = encryptWithRatchet(
    sodium,
    parseJson(ratchetStateSchema, ratchet.state),
    padJsonBytes(payload),
    ratchet.id,
  )
  await queries
    .update(ratchets)
    .set({ state: serializeJson(ratchetStateSchema, state) })
    .where(matchRatchetKey(ratchet))
  return encodeFrame({ ratchetId: ratchet.id, starterKey: ratchet.starterKey, ...message })
}

async function serializeMessage(queries: Queries, row: OutboxRow): Promise<string> {
  const { contactId, messageId } = row
  const stored = messageId && (await findStoredMessage(queries, { contactId, id: messageId }))
  if (!stored) throw new Error(`No message for the outbox row at sequence=${row.sequence}`)
  const { id, body, replyToId, authoredAt: sentAt } = stored.message
  const attachment = getAttachmentPayload(stored)
  return serializeJson(payloadSchema, { type: "message", id, sentAt, body, replyToId, attachment })
}

function getAttachmentPayload({ message, attachment }: StoredMessage): AttachmentPayload | null {
  const { type, viewOnce } = message
  if (!attachment?.fileKey || type === "text" || type === "system") return null
  const { fileKey, mime, sizeBytes, width, height, durationSec, waveform, thumbnail } = attachment
  return {
    type,
    viewOnce,
    fileKey,
    mime,
    sizeBytes,
    width,
    height,
    durationSec,
    waveform,
    thumbnail,
  }
}
