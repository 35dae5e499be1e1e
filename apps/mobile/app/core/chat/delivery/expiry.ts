import { ENVELOPE_TTL_MS, INVITE_RETENTION_MS, ORPHANED_BLOB_TTL_MS } from "@alcove/protocol"
import { and, eq, inArray, lte, or } from "drizzle-orm"

import { failOutboxRows, requeueOutboxRows } from "./outboxRows"
import { DAY_MS } from "../../units"
import type { ChatTransaction } from "../chatTransaction"
import { earlyControls, invites, outbox, receivedEnvelopes } from "../tables"

const UNACCEPTED_TIMEOUT_MS = 7 * DAY_MS
/** Leaves a margin before the relay deletes a blob that no envelope names. */
const UPLOAD_VALIDITY_MS = ORPHANED_BLOB_TTL_MS / 2
const RECEIVED_RETENTION_MS = 2 * ENVELOPE_TTL_MS

/** Applies every time limit on stored rows. */
export async function expireRows(transaction: ChatTransaction): Promise<void> {
  const { queries, nowMs } = transaction
  await expireOutboxRows(transaction)
  await queries.delete(invites).where(lte(invites.createdAt, nowMs - INVITE_RETENTION_MS))
  for (const table of [receivedEnvelopes, earlyControls]) {
    await queries.delete(table).where(lte(table.receivedAt, nowMs - RECEIVED_RETENTION_MS))
  }
}

async function expireOutboxRows(transaction: ChatTransaction): Promise<void> {
  const { queries, nowMs } = transaction
  const wasNeverAccepted = and(
    inArray(outbox.state, ["uploading", "queued"]),
    lte(outbox.queuedAt, nowMs - UNACCEPTED_TIMEOUT_MS),
  )
  const hasExpiredOnRelay = and(
    eq(outbox.state, "accepted"),
    lte(outbox.acceptedAt, nowMs - ENVELOPE_TTL_MS),
  )
  const isMessage = eq(outbox.type, "message")
  await failOutboxRows(transaction, and(isMessage, or(wasNeverAccepted, hasExpiredOnRelay)))
  // Nothing offers Retry for an edit, delete or reaction, so those are sent until confirmed.
  await requeueOutboxRows(transaction, hasExpiredOnRelay)
  await queries
    .update(outbox)
    .set({ state: "uploading" })
    .where(and(eq(outbox.state, "queued"), lte(outbox.uploadedAt, nowMs - UPLOAD_VALIDITY_MS)))
}
