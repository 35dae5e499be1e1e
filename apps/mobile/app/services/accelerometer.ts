import type { Unsubscribe } from "./subscription"

/** Acceleration in g, gravity included. */
export interface AccelerationSample {
  x: number
  y: number
  z: number
  timestampMs: number
}

export interface Accelerometer {
  /** Delivers a sample about every 20 ms. */
  subscribe(listener: (sample: AccelerationSample) => void): Unsubscribe
}
