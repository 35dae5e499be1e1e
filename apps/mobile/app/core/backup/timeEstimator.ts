import type { Clock } from "@/services/clock"

import type { ByteProgress } from "../async/job"
import { SECOND_MS } from "../units"

const MIN_SAMPLE_MS = 3 * SECOND_MS

export interface EstimatedProgress extends ByteProgress {
  /** Null until enough time has passed to measure a rate. */
  remainingMs: number | null
}

/** Measures the rate from the first report on, so that key derivation does not count toward it. */
export function createTimeEstimator(clock: Clock): (progress: ByteProgress) => EstimatedProgress {
  let start: { timeMs: number; completedBytes: number } | null = null

  return ({ completedBytes, totalBytes }) => {
    const timeMs = clock.getElapsedRealtimeMs()
    start ??= { timeMs, completedBytes }
    const sampleMs = timeMs - start.timeMs
    const sampleBytes = completedBytes - start.completedBytes
    const hasRate = sampleMs >= MIN_SAMPLE_MS && sampleBytes > 0
    const remainingMs = hasRate ? ((totalBytes - completedBytes) * sampleMs) / sampleBytes : null
    return { completedBytes, totalBytes, remainingMs }
  }
}
