import { throwIfAborted } from "./abort"

/** Long enough to keep throughput, and short enough that Cancel and Lock feel immediate. */
const TIME_SLICE_MS = 50

/** Shared, because there is one event loop: a nested loop need not yield right after another did. */
let lastYieldMs = 0

export interface ByteProgress {
  completedBytes: number
  totalBytes: number
}

/** What every long-running operation accepts. */
export interface JobOptions<Progress = ByteProgress> {
  signal?: AbortSignal
  onProgress?: (progress: Progress) => void
}

/**
 * Passes `values` through, stopping when `signal` aborts and yielding to the event loop once per
 * time slice. File reads and libsodium calls are synchronous, so nothing else would run otherwise.
 */
export async function* iterateInTimeSlices<Value>(
  values: AsyncIterable<Value> | Iterable<Value>,
  signal?: AbortSignal,
): AsyncGenerator<Value> {
  const startMs = performance.now()
  for await (const value of values) {
    throwIfAborted(signal)
    yield value
    if (performance.now() - Math.max(startMs, lastYieldMs) >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0))
      lastYieldMs = performance.now()
    }
    throwIfAborted(signal)
  }
}
