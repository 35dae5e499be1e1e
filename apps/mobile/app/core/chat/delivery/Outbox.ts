import type { QueuedEnvelope } from "@alcove/protocol"
import { and, eq, inArray, notInArray } from "drizzle-orm"

import type { CancelTimeout } from "@/services/clock"

import { encryptRow } from "./encryptRow"
import { expireRows } from "./expiry"
import { recordRefusal } from "./recordRefusal"
import type { VaultContext } from "../../session/context"
import { HOUR_MS } from "../../units"
import { type ChatTransaction, runChatTransaction } from "../chatTransaction"
import { matchMessageKey } from "../messages/messageRows"
import type { Connection } from "../relay/Connection"
import { isPermanentRefusal, RelayRefusalError } from "../relay/relayErrors"
import { RetryingTask } from "../RetryingTask"
import { chatContacts, messages, outbox, type OutboxRow } from "../tables"

const EXPIRY_INTERVAL_MS = HOUR_MS
const READ_RECEIPT_TYPES: OutboxRow["type"][] = ["read", "viewed"]
const RECEIPT_TYPES: OutboxRow["type"][] = ["delivered", ...READ_RECEIPT_TYPES]

interface Transmission {
  row: OutboxRow
  envelope: QueuedEnvelope
}

/** Sends the queued rows of the outbox table one at a time, so that they arrive in order. */
export class Outbox {
  private readonly task: RetryingTask
  private nextExpiryMs = 0
  private cancelExpiryTimeout: CancelTimeout | null = null

  constructor(
    private readonly vault: VaultContext,
    private readonly connection: Connection,
  ) {
    this.task = new RetryingTask(vault, async () => {
      await this.expireRowsIfDue()
      await this.sendQueuedRows()
    })
    vault.signal.addEventListener("abort", () => this.cancelExpiryTimeout?.())
  }

  requestRun(): void {
    this.task.requestRun()
  }

  private async expireRowsIfDue(): Promise<void> {
    const { clock } = this.vault.services
    const startedAtMs = clock.getElapsedRealtimeMs()
    if (startedAtMs < this.nextExpiryMs) return
    this.cancelExpiryTimeout?.()
    this.cancelExpiryTimeout = clock.scheduleTimeout(() => this.requestRun(), EXPIRY_INTERVAL_MS)
    await runChatTransaction(this.vault, expireRows)
    this.nextExpiryMs = startedAtMs + EXPIRY_INTERVAL_MS
  }

  private async sendQueuedRows(): Promise<void> {
    // One contact's full queue holds back its own later rows, and no one else's.
    const refusals = new Map<string, RelayRefusalError>()
    for (;;) {
      const transmission = await this.prepareNextTransmission([...refusals.keys()])
      if (!transmission) break
      const { row, envelope } = transmission
      try {
        await this.connection.sendEnvelope(envelope)
        await runChatTransaction(this.vault, (transaction) => recordAcceptance(transaction, row))
      } catch (error) {
        if (isPermanentRefusal(error)) await recordRefusal(this.vault, row, error)
        else if (error instanceof RelayRefusalError) refusals.set(row.contactId, error)
        else throw error
      }
    }
    const [refusal] = refusals.values()
    if (refusal) throw refusal
  }

  private async prepareNextTransmission(skippedContactIds: string[]): Promise<Transmission | null> {
    const device = this.connection.getOnlineDevice()
    if (!device) return null
    return runChatTransaction(this.vault, async (transaction) => {
      const { queries, sendReadReceipts } = transaction
      const isSendable = and(eq(outbox.state, "queued"), eq(chatContacts.disconnected, false))
      // The switch also withdraws the receipts that were queued while it was on.
      if (!sendReadReceipts)
        await queries.delete(outbox).where(inArray(outbox.type, READ_RECEIPT_TYPES))
      const [next] = await queries
        .select({ row: outbox, contact: chatContacts })
        .from(outbox)
        .innerJoin(chatContacts, eq(chatContacts.id, outbox.contactId))
        .where(and(isSendable, notInArray(outbox.contactId, skippedContactIds)))
        .orderBy(outbox.sequence)
        .limit(1)
      if (!next) return null
      const { row } = next
      return {
        row,
        envelope: row.envelope ?? (await encryptRow(transaction, next, device.relayUserId)),
      }
    })
  }
}

/** Matches on `msgId`, because the row may have been requeued or confirmed in the meantime. */
async function recordAcceptance(
  { queries, nowMs, changedContactIds }: ChatTransaction,
  { type, msgId, contactId, messageId }: OutboxRow,
): Promise<void> {
  const isTransmission = eq(outbox.msgId, msgId)
  if (RECEIPT_TYPES.includes(type)) {
    await queries.delete(outbox).where(isTransmission)
    return
  }
  await queries
    .update(outbox)
    .set({ state: "accepted", acceptedAt: nowMs, envelope: null })
    .where(isTransmission)
  if (type !== "message" || messageId === null) return
  await queries
    .update(messages)
    .set({ state: "sent" })
    .where(and(matchMessageKey({ contactId, id: messageId }), eq(messages.state, "queued")))
  changedContactIds.add(contactId)
}
