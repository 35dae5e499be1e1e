import { Emitter } from "@/core/async/Emitter"
import type { AccelerationSample, Accelerometer } from "@/services/accelerometer"

import { createShakeMotion, SAMPLE_INTERVAL_MS, sampleMotion } from "./accelerationTraces"

const SHAKE_FREQUENCY_HZ = 4
const SHAKE_MS = 1000
const FIRM_AMPLITUDE = 4

export class FakeAccelerometer extends Emitter<AccelerationSample> implements Accelerometer {
  private timestampMs = 0

  /** Plays a shake that every sensitivity detects. */
  playFirmShake(): void {
    this.playShake(FIRM_AMPLITUDE)
  }

  /** Delivers, at once, a second of shaking that peaks at `amplitude` g and a second at rest. */
  playShake(amplitude: number): void {
    const samples = [amplitude, 0].flatMap((peak) =>
      sampleMotion(createShakeMotion(SHAKE_FREQUENCY_HZ, peak), SHAKE_MS),
    )
    for (const sample of samples) {
      this.timestampMs += SAMPLE_INTERVAL_MS
      this.emit({ ...sample, timestampMs: this.timestampMs })
    }
  }
}
