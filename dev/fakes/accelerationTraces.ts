import { SECOND_MS } from "@/core/units"
import type { AccelerationSample } from "@/services/accelerometer"

export const SAMPLE_INTERVAL_MS = 20

/** Returns the acceleration in g at `timeMs`, gravity included. */
export type Motion = (timeMs: number) => Omit<AccelerationSample, "timestampMs">

export function sampleMotion(
  motion: Motion,
  durationMs: number,
  intervalMs = SAMPLE_INTERVAL_MS,
): AccelerationSample[] {
  return Array.from({ length: durationMs / intervalMs }, (_, index) => ({
    ...motion(index * intervalMs),
    timestampMs: index * intervalMs,
  }))
}

/** An upright phone that moves from side to side, peaking at `amplitude` g. */
export function createShakeMotion(frequencyHz: number, amplitude: number): Motion {
  return (timeMs) => ({
    x: amplitude * Math.sin((2 * Math.PI * frequencyHz * timeMs) / SECOND_MS),
    y: 1,
    z: 0,
  })
}
