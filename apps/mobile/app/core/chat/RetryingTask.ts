import type { CancelTimeout } from "@/services/clock"

import { computeBackoffMs } from "../async/delay"
import { runInBackground } from "../session/backgroundTask"
import type { VaultContext } from "../session/context"
import { MINUTE_MS, SECOND_MS } from "../units"
import { isRelayError, RelayRefusalError } from "./relay/relayErrors"

const INITIAL_RETRY_MS = SECOND_MS
const MAX_RETRY_MS = MINUTE_MS

/** The jitter keeps phones from all returning at once after a relay outage. */
export function computeRetryDelayMs(retryCount: number, error?: unknown): number {
  const backoffMs = computeBackoffMs(retryCount, INITIAL_RETRY_MS, MAX_RETRY_MS)
  const requestedMs = error instanceof RelayRefusalError ? error.retryAfterMs : 0
  return Math.max(backoffMs * (1 - Math.random() / 2), Math.min(requestedMs, MAX_RETRY_MS))
}

/** Runs `operation` on request until lock, never twice at once, and retries it with backoff. */
export class RetryingTask {
  private isRunning = false
  private isRequested = false
  private retryCount = 0
  private cancelRetry: CancelTimeout | null = null

  constructor(
    private readonly vault: VaultContext,
    private readonly operation: () => Promise<void>,
  ) {}

  /** A request during a run causes one more run after it. */
  requestRun(): void {
    this.isRequested = true
    if (!this.isRunning) runInBackground(this.vault, this.runWhileRequested())
  }

  private async runWhileRequested(): Promise<void> {
    this.cancelRetry?.()
    this.isRunning = true
    try {
      while (this.isRequested && !this.vault.signal.aborted) await this.runOperation()
    } finally {
      this.isRunning = false
    }
  }

  private async runOperation(): Promise<void> {
    this.isRequested = false
    try {
      await this.operation()
      this.retryCount = 0
    } catch (error) {
      this.scheduleRetry(error)
      if (!isRelayError(error)) throw error
    }
  }

  private scheduleRetry(error: unknown): void {
    if (this.vault.signal.aborted) return
    this.cancelRetry?.()
    this.cancelRetry = this.vault.services.clock.scheduleTimeout(
      () => this.requestRun(),
      computeRetryDelayMs(this.retryCount++, error),
    )
  }
}
