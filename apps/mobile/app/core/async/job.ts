import { throwIfAborted } from "./abort"

/** Two frames: long enough to keep throughput, short enough for Cancel and Lock to respond. */
const TIME_SLICE_MS = 32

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
  let sliceStartMs = performance.now()
  for await (const value of values) {
    throwIfAborted(signal)
    yield value
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0))
      sliceStartMs = performance.now()
    }
    throwIfAborted(signal)
  }
}
