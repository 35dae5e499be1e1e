import { MAX_UNACKNOWLEDGED_ENVELOPES } from "@alcove/protocol"

import type { RelayContext } from "../RelayContext"
import type { DeviceSocket } from "./types"
import type { EnvelopeRow } from "../storage/RelayStore"

/** Emits a device's queue to one socket: in sequence order, each envelope once, within a window. */
export class QueueReader {
  private readonly unacknowledgedIds = new Set<string>()
  /** Outside the window, because a slow download must not hold back text. */
  private readonly unacknowledgedMediaIds = new Set<string>()
  private emittedSequence = 0
  private polledSequence = 0
  private hasUnreadRows = false
  private isReading = false

  constructor(
    private readonly socket: DeviceSocket,
    private readonly context: RelayContext,
  ) {}

  /** Emits a row that this node has just committed, with no read if it is the next in sequence. */
  offerRow(row: EnvelopeRow): void {
    const isNext = !this.isReading && row.sequence === this.emittedSequence + 1
    if (isNext && this.getWindowSpace() > 0) this.emitRow(row)
    else this.requestRead()
  }

  requestRead(): void {
    this.hasUnreadRows = true
    this.resumeReading()
  }

  /** Recovers from a lost signal or a failed read, given the queue's stored `lastSequence`. */
  reconcileSequence(lastSequence: number): void {
    const knownSequence = Math.max(this.emittedSequence, this.polledSequence)
    if (lastSequence > knownSequence) this.hasUnreadRows = true
    this.polledSequence = lastSequence
    this.resumeReading()
  }

  /** Returns whether `msgId` was emitted on this socket and not yet acknowledged. */
  releaseEnvelope(msgId: string): boolean {
    const wasEmitted =
      this.unacknowledgedIds.delete(msgId) || this.unacknowledgedMediaIds.delete(msgId)
    this.resumeReading()
    return wasEmitted
  }

  private getWindowSpace(): number {
    return MAX_UNACKNOWLEDGED_ENVELOPES - this.unacknowledgedIds.size
  }

  private canRead(): boolean {
    return this.hasUnreadRows && this.socket.connected && this.getWindowSpace() > 0
  }

  private resumeReading(): void {
    if (this.isReading || !this.canRead()) return
    this.context.tasks.trackTask("queue read", this.readPages())
  }

  private async readPages(): Promise<void> {
    this.isReading = true
    try {
      while (this.canRead()) {
        this.hasUnreadRows = false
        const { rows, isFull } = await this.context.services.queue.readPage({
          recipientId: this.socket.data.relayUserId,
          afterSequence: this.emittedSequence,
          maxCount: this.getWindowSpace(),
        })
        for (const row of rows) this.emitRow(row)
        if (isFull) this.hasUnreadRows = true
      }
    } catch (error) {
      this.hasUnreadRows = true
      throw error
    } finally {
      this.isReading = false
    }
  }

  private emitRow({ envelope, sequence, hasBlob }: EnvelopeRow): void {
    const pendingIds = hasBlob ? this.unacknowledgedMediaIds : this.unacknowledgedIds
    pendingIds.add(envelope.msgId)
    this.emittedSequence = sequence
    this.socket.emit("envelope", envelope)
  }
}
