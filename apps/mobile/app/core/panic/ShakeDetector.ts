import type { AccelerationSample } from "@/services/accelerometer"

const GRAVITY_TIME_CONSTANT_MS = 500
const MIN_SHAKE_MS = 300
/** A shake dips below any threshold at each reversal, but for less time than a running stride. */
const MAX_GAP_MS = 200

export interface ShakeReading {
  /** In g, with gravity removed. */
  magnitude: number
  /** True for the one sample that completes a shake. */
  isShake: boolean
}

/** Tells a deliberate shake from walking, running and a drop. */
export class ShakeDetector {
  private gravity: AccelerationSample | null = null
  private firstPeakMs = 0
  private lastPeakMs = -Infinity

  /** `threshold` is in g, with gravity removed. */
  addSample(sample: AccelerationSample, threshold: number): ShakeReading {
    const { x, y, z, timestampMs } = sample
    const gravity = applyLowPassFilter(this.gravity ?? sample, sample)
    this.gravity = gravity
    const magnitude = Math.hypot(x - gravity.x, y - gravity.y, z - gravity.z)
    if (magnitude <= threshold) return { magnitude, isShake: false }

    if (timestampMs - this.lastPeakMs > MAX_GAP_MS) this.firstPeakMs = timestampMs
    const isShake = timestampMs - this.firstPeakMs >= MIN_SHAKE_MS
    this.lastPeakMs = isShake ? -Infinity : timestampMs
    return { magnitude, isShake }
  }
}

/** Weighs `sample` by the time since `previous`, because phones deliver samples unevenly. */
function applyLowPassFilter(
  previous: AccelerationSample,
  sample: AccelerationSample,
): AccelerationSample {
  const elapsedMs = sample.timestampMs - previous.timestampMs
  const weight = 1 - Math.exp(-elapsedMs / GRAVITY_TIME_CONSTANT_MS)
  return {
    x: previous.x + weight * (sample.x - previous.x),
    y: previous.y + weight * (sample.y - previous.y),
    z: previous.z + weight * (sample.z - previous.z),
    timestampMs: sample.timestampMs,
  }
}
