import { and, eq, ne, type SQL, sql } from "drizzle-orm"
import type { SQLiteInsertValue } from "drizzle-orm/sqlite-core"

import { decodeUtf8, serializeJson } from "../../crypto/encoding"
import { generateId } from "../../crypto/primitives"
import type { ChatTransaction } from "../chatTransaction"
import { updateMessage } from "../messages/messageRows"
import { type MessagePayload, type Payload, payloadSchema } from "../protocol/payload"
import { outbox, type OutboxRow } from "../tables"
import type { MessageKey } from "../types"

type NewRow = Pick<OutboxRow, "contactId" | "type"> & Partial<SQLiteInsertValue<typeof outbox>>

export function matchPayloadId(contactId: string, payloadId: string): SQL | undefined {
  return and(eq(outbox.contactId, contactId), eq(outbox.payloadId, payloadId))
}

export function enqueueMessage(
  transaction: ChatTransaction,
  { contactId, id }: MessageKey,
  flags: { hasBlob: boolean; wasTransmitted?: boolean },
): Promise<void> {
  const row = { contactId, payloadId: id, messageId: id, state: getInitialState(flags), ...flags }
  return insertRow(transaction, { ...row, type: "message" })
}

export function enqueuePayload(
  transaction: ChatTransaction,
  contactId: string,
  payload: Exclude<Payload, MessagePayload>,
): Promise<void> {
  return insertRow(transaction, {
    contactId,
    type: payload.type,
    payload: serializeJson(payloadSchema, payload),
    payloadId: "id" in payload ? payload.id : null,
    messageId: "messageId" in payload ? payload.messageId : null,
  })
}

/** Goes to the front of the outbox, because the inviter can open nothing before it. */
export function enqueuePairing(
  transaction: ChatTransaction,
  contactId: string,
  inviteKey: Uint8Array,
  answer: Uint8Array,
): Promise<void> {
  return insertRow(transaction, {
    sequence: sql`(select coalesce(min(sequence), 0) - 1 from ${outbox})`,
    contactId,
    type: "pairing",
    payload: decodeUtf8(answer),
    inviteKey,
  })
}

/** Gives a new transmission to each row that the peer may have been unable to decrypt. */
export async function requeueUnconfirmedRows(
  transaction: ChatTransaction,
  contactId: string,
): Promise<void> {
  const isUnconfirmed = and(eq(outbox.wasTransmitted, true), ne(outbox.state, "failed"))
  await requeueOutboxRows(transaction, and(eq(outbox.contactId, contactId), isUnconfirmed))
}

/** Rows keep their `sequence`, and so their order. */
export async function requeueOutboxRows(
  { queries, sodium, nowMs }: ChatTransaction,
  condition: SQL | undefined,
): Promise<void> {
  for (const row of await queries.select().from(outbox).where(condition)) {
    await queries
      .update(outbox)
      .set({
        state: getInitialState(row),
        msgId: generateId(sodium),
        envelope: null,
        queuedAt: row.state === "accepted" ? nowMs : row.queuedAt,
      })
      .where(eq(outbox.sequence, row.sequence))
  }
}

/** Marks the matching messages `failed`, which offers Retry, and deletes the other matching rows. */
export async function failOutboxRows(
  transaction: ChatTransaction,
  condition: SQL | undefined,
): Promise<void> {
  const { queries } = transaction
  await queries.delete(outbox).where(and(condition, ne(outbox.type, "message")))
  const failedRows = await queries
    .update(outbox)
    .set({ state: "failed", envelope: null })
    .where(condition)
    .returning({ contactId: outbox.contactId, id: outbox.messageId })
  for (const { contactId, id } of failedRows) {
    if (id !== null) await updateMessage(transaction, { contactId, id }, { state: "failed" })
  }
}

function getInitialState({ hasBlob }: { hasBlob: boolean }): OutboxRow["state"] {
  return hasBlob ? "uploading" : "queued"
}

async function insertRow(
  { queries, sodium, nowMs, changedContactIds }: ChatTransaction,
  row: NewRow,
): Promise<void> {
  await queries
    .insert(outbox)
    .values({ state: "queued", msgId: generateId(sodium), queuedAt: nowMs, ...row })
  changedContactIds.add(row.contactId)
}
