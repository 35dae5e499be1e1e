import { type QueuedEnvelope, queuedEnvelopeSchema } from "@alcove/protocol"

import { receiveEnvelopes } from "./receiveEnvelopes"
import { iterateInTimeSlices } from "../../async/job"
import type { VaultContext } from "../../session/context"
import { splitIntoBatches } from "../../storage/batches"
import { runChatTransaction } from "../chatTransaction"
import type { Connection } from "../relay/Connection"
import { RetryingTask } from "../RetryingTask"
import { listPendingBlobs } from "../transfers/pendingBlobs"

/** Envelopes per commit: a backlog needs few disk flushes, and screens still get their turn. */
const BATCH_SIZE = 32

/** Commits incoming envelopes in their order of arrival, and acknowledges each only after that. */
export class Inbox {
  private readonly task: RetryingTask
  private readonly queue: QueuedEnvelope[] = []
  /** Committed but unacknowledged, because an `ack` would delete a blob that is still needed. */
  private readonly heldEnvelopes = new Map<string, QueuedEnvelope>()

  constructor(
    private readonly vault: VaultContext,
    private readonly connection: Connection,
  ) {
    this.task = new RetryingTask(vault, async () => {
      await this.releaseHeldEnvelopes()
      await this.processQueue()
    })
    connection.subscribe("envelope", queuedEnvelopeSchema, (envelope) => {
      this.queue.push(envelope)
      this.requestRun()
    })
  }

  requestRun(): void {
    this.task.requestRun()
  }

  /** A released envelope is processed as a duplicate, which gets it a receipt and an `ack`. */
  private async releaseHeldEnvelopes(): Promise<void> {
    if (this.heldEnvelopes.size === 0) return
    const pendingBlobs = await listPendingBlobs(this.vault.database.queries)
    const pendingBlobIds = new Set(pendingBlobs.map(({ blobId }) => blobId))
    for (const [msgId, envelope] of this.heldEnvelopes) {
      if (pendingBlobIds.has(msgId)) continue
      this.heldEnvelopes.delete(msgId)
      this.queue.push(envelope)
    }
  }

  /** A batch leaves the queue only after its commit, so a storage failure loses no order. */
  private async processQueue(): Promise<void> {
    const batches = splitIntoBatches(this.queue, BATCH_SIZE)
    for await (const batch of iterateInTimeSlices(batches, this.vault.signal)) {
      const { pendingBlobIds, hasPaired } = await runChatTransaction(this.vault, (transaction) =>
        receiveEnvelopes(transaction, batch),
      )
      this.queue.splice(0, batch.length)
      if (hasPaired) this.vault.changes.emit(["invites"])
      for (const envelope of batch) {
        if (pendingBlobIds.has(envelope.msgId)) this.heldEnvelopes.set(envelope.msgId, envelope)
        else this.connection.emitEvent("ack", envelope.msgId)
      }
    }
  }
}
