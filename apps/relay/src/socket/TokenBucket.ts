import type { RateLimit } from "@alcove/protocol"

import { RelayError } from "../RelayError"
import type { RelayClock } from "../services/ServiceContext"

export class TokenBucket {
  private tokenCount: number
  private refilledAt: number

  constructor(
    private readonly rate: RateLimit,
    private readonly clock: RelayClock,
  ) {
    this.tokenCount = rate.count
    this.refilledAt = clock.getCurrentTimeMs()
  }

  /** Throws `rateLimited` if the bucket is empty. */
  consumeToken(): void {
    const { count, windowMs } = this.rate
    const now = this.clock.getCurrentTimeMs()
    const elapsedMs = Math.max(0, now - this.refilledAt)
    this.tokenCount = Math.min(count, this.tokenCount + (elapsedMs * count) / windowMs)
    this.refilledAt = now
    if (this.tokenCount < 1) {
      const message = `more than ${count} events in ${windowMs} ms`
      throw new RelayError("rateLimited", message, Math.ceil(windowMs / count))
    }
    this.tokenCount -= 1
  }
}
