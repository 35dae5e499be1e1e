import type { LifecycleState } from "@/services/appLifecycle"
import type { CancelTimeout, Clock } from "@/services/clock"

import { SECOND_MS } from "../units"

const MAX_SYSTEM_UI_MS = 60 * SECOND_MS
/** A system screen's result can arrive shortly before the app is reported as active again. */
const RETURN_GRACE_MS = 2 * SECOND_MS

interface AutoLockParams {
  clock: Clock
  getDelayMs: () => number
  lockVault: () => void
}

/** Locks a vault once the app has been in the background for the vault's auto-lock delay. */
export class AutoLock {
  private backgroundedAtMs: number | null = null
  private suspendedUntilMs = 0
  private systemUiCount = 0
  private cancelTimeout: CancelTimeout | null = null

  constructor(private readonly params: AutoLockParams) {}

  handleLifecycleState(state: LifecycleState): void {
    if (state === "background") this.backgroundedAtMs ??= this.getNowMs()
    // Timeouts do not fire while the app is suspended, so the deadline is checked on return too.
    this.enforceDeadline()
    if (state === "active") {
      this.backgroundedAtMs = null
      if (this.systemUiCount === 0) this.suspendedUntilMs = 0
      this.cancelTimeout?.()
    }
  }

  /**
   * Runs a call that opens a picker, prompt, share sheet or sign-in page. Those send the app to the
   * background on Android, so auto-lock is suspended for the call, for at most 60 s.
   */
  async runWithSystemUi<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.enforceDeadline()
    this.systemUiCount++
    this.suspendedUntilMs = this.getNowMs() + MAX_SYSTEM_UI_MS
    try {
      return await operation()
    } finally {
      if (--this.systemUiCount === 0) this.endSuspension()
      this.enforceDeadline()
    }
  }

  /** For a vault that a system prompt unlocked, whose result can precede the `active` state. */
  startReturnGrace(): void {
    this.suspendedUntilMs = this.getNowMs() + RETURN_GRACE_MS
  }

  stopTimer(): void {
    this.backgroundedAtMs = null
    this.cancelTimeout?.()
  }

  private endSuspension(): void {
    const graceEndMs = this.backgroundedAtMs === null ? 0 : this.getNowMs() + RETURN_GRACE_MS
    this.suspendedUntilMs = Math.min(this.suspendedUntilMs, graceEndMs)
  }

  private enforceDeadline(): void {
    const { clock, getDelayMs, lockVault } = this.params
    this.cancelTimeout?.()
    if (this.backgroundedAtMs === null) return

    const deadlineMs = Math.max(this.backgroundedAtMs + getDelayMs(), this.suspendedUntilMs)
    const remainingMs = deadlineMs - this.getNowMs()
    if (remainingMs <= 0) lockVault()
    else this.cancelTimeout = clock.scheduleTimeout(() => this.enforceDeadline(), remainingMs)
  }

  private getNowMs(): number {
    return this.params.clock.getElapsedRealtimeMs()
  }
}
