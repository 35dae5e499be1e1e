import { HOUR_MS } from "@/core/units"
import type { CancelTimeout, Clock } from "@/services/clock"

interface Timeout {
  dueAtMs: number
  callback: () => void
}

/** Stands still until a test moves it. */
export class FakeClock implements Clock {
  private elapsedMs = HOUR_MS
  private bootTimeMs = Date.now() - HOUR_MS
  private readonly timeouts = new Set<Timeout>()

  getCurrentTimeMs(): number {
    return this.bootTimeMs + this.elapsedMs
  }

  getElapsedRealtimeMs(): number {
    return this.elapsedMs
  }

  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timeout = { dueAtMs: this.elapsedMs + delayMs, callback }
    this.timeouts.add(timeout)
    return () => void this.timeouts.delete(timeout)
  }

  /** Lets time pass, then fires the timeouts that fell due, in order. */
  advanceTime(durationMs: number): void {
    this.advanceSuspendedTime(durationMs)
    const dueTimeouts = [...this.timeouts].filter(({ dueAtMs }) => dueAtMs <= this.elapsedMs)
    for (const timeout of dueTimeouts.sort((first, second) => first.dueAtMs - second.dueAtMs)) {
      if (this.timeouts.delete(timeout)) timeout.callback()
    }
  }

  /** Lets time pass with no timeout firing, as in a suspended app. */
  advanceSuspendedTime(durationMs: number): void {
    this.elapsedMs += durationMs
  }

  /** Changes the date in the phone's settings. */
  shiftWallClock(offsetMs: number): void {
    this.bootTimeMs += offsetMs
  }

  simulateReboot(): void {
    this.bootTimeMs = this.getCurrentTimeMs()
    this.elapsedMs = 0
  }
}
