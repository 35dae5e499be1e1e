import { setTimeout as waitMs } from "node:timers/promises"

const POLL_INTERVAL_MS = 10
const TIMEOUT_MS = 30_000

/** Polls until `assertCondition` stops throwing, and rethrows its last error at the timeout. */
export async function waitUntil<Result>(
  assertCondition: () => Result | Promise<Result>,
): Promise<Result> {
  const deadlineMs = Date.now() + TIMEOUT_MS
  for (;;) {
    try {
      return await assertCondition()
    } catch (error) {
      if (Date.now() > deadlineMs) throw error
      await waitMs(POLL_INTERVAL_MS)
    }
  }
}
