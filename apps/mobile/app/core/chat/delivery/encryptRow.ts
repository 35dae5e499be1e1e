import type { QueuedEnvelope } from "@alcove/protocol"
import { eq } from "drizzle-orm"

import { listUsableRatchets, matchRatchetKey, startRatchet } from "./ratchetRows"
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

interface AddressedRow {
  row: OutboxRow
  contact: ContactRow
}

/** Encrypts a row's current transmission, and stores it together with the advanced ratchet. */
export async function encryptRow(
  transaction: ChatTransaction,
  target: AddressedRow,
  from: string,
): Promise<QueuedEnvelope> {
  const { row, contact } = target
  const { queries, sodium, nowMs } = transaction
  const kind = ENVELOPE_KINDS[row.type]
  const route = { to: contact.relayUserId, from, msgId: row.msgId, kind, ts: nowMs }
  const payload = encodeUtf8(row.payload ?? (await serializeMessage(queries, row)))
  const plaintext = row.inviteKey ? payload : await encryptFrame(transaction, target, payload)
  const envelope = encryptEnvelope(sodium, row.inviteKey ?? contact.sharedKey, route, plaintext)
  await queries
    .update(outbox)
    .set({ envelope, wasTransmitted: true })
    .where(eq(outbox.sequence, row.sequence))
  return envelope
}

async function encryptFrame(
  transaction: ChatTransaction,
  { row, contact }: AddressedRow,
  payload: Uint8Array,
): Promise<Uint8Array> {
  const { queries, sodium } = transaction
  let candidates = await listUsableRatchets(queries, contact.id)
  if (candidates.length === 0) {
    // An inviter has no ratchet until the redeemer's start arrives, which it may never do.
    await startRatchet(transaction, contact)
    candidates = await listUsableRatchets(queries, contact.id)
  }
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
