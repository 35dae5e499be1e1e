import type { Clock } from "@/services/clock"

import { AbortError, runWithLinkedSignals } from "./abort"

/** Resolves after `delayMs`, or rejects with `AbortError` as soon as `signal` aborts. */
export function waitForDelay(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  return runWithLinkedSignals(
    [signal],
    (controller) =>
      new Promise((resolve, reject) => {
        const cancelTimeout = clock.scheduleTimeout(resolve, delayMs)
        controller.signal.addEventListener("abort", () => {
          cancelTimeout()
          reject(new AbortError())
        })
      }),
  )
}

/** Doubles `initialMs` for each of `retryCount` earlier retries, up to `maxMs`. */
export function computeBackoffMs(retryCount: number, initialMs: number, maxMs: number): number {
  return Math.min(initialMs * 2 ** retryCount, maxMs)
}
