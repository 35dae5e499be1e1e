import type { QueuedEnvelope } from "@alcove/protocol"

import { RelayError } from "../RelayError"
import { SerialQueue } from "./SerialQueue"
import type { ServiceContext } from "./ServiceContext"
import type { Usage } from "../storage/RelayStore"

export const QUEUE_FULL_RETRY_MS = 5000

interface UsageEstimate extends Usage {
  /** A full queue is not measured again before this time. */
  validUntil: number
}

/**
 * Enforces one sender's quota in each recipient's queue, for the life of one connection. The
 * estimate only grows, so it is an upper bound, and the store is asked again only at the limit.
 */
export class QueueQuota {
  private readonly estimates = new Map<string, UsageEstimate>()
  private readonly reservations = new SerialQueue()
  private lastAppend = Promise.resolve()

  constructor(private readonly context: ServiceContext) {}

  /** Runs `append` if `envelope` fits. Appends start in call order and can overlap. */
  async admitEnvelope(envelope: QueuedEnvelope, append: () => Promise<void>): Promise<void> {
    const { pendingAppend } = await this.reservations.runTask(async () => {
      await this.reserveSpace(envelope)
      this.lastAppend = append()
      return { pendingAppend: this.lastAppend }
    })
    try {
      await pendingAppend
    } catch (error) {
      this.estimates.delete(envelope.to)
      throw error
    }
  }

  private async reserveSpace(envelope: QueuedEnvelope): Promise<void> {
    const now = this.context.clock.getCurrentTimeMs()
    let estimate = this.estimates.get(envelope.to)
    if (!estimate || (!this.hasSpace(estimate, envelope) && now >= estimate.validUntil)) {
      const usage = await this.measureUsage(envelope)
      const validUntil = this.hasSpace(usage, envelope) ? 0 : now + QUEUE_FULL_RETRY_MS
      estimate = { ...usage, validUntil }
      this.estimates.set(envelope.to, estimate)
    }
    if (!this.hasSpace(estimate, envelope)) {
      const message = `${estimate.count} envelopes of ${estimate.sizeBytes} bytes are undelivered`
      throw new RelayError("queueFull", message, QUEUE_FULL_RETRY_MS)
    }
    estimate.count += 1
    estimate.sizeBytes += envelope.ciphertext.length
  }

  /** Waits for the appends in progress, which the store would not count. */
  private async measureUsage({ from, to }: QueuedEnvelope): Promise<Usage> {
    await Promise.allSettled([this.lastAppend])
    return this.context.store.envelopes.measureUsage({ senderId: from, recipientId: to })
  }

  private hasSpace({ count, sizeBytes }: Usage, { ciphertext }: QueuedEnvelope): boolean {
    const { maxQueuedEnvelopes, maxQueuedBytes } = this.context.limits
    return count < maxQueuedEnvelopes && sizeBytes + ciphertext.length <= maxQueuedBytes
  }
}
