import type { AccelerationSample } from "@/services/accelerometer"
import { createShakeMotion, type Motion, sampleMotion } from "@dev/fakes/accelerationTraces"

import { ShakeDetector } from "./ShakeDetector"
import { SHAKE_THRESHOLDS } from "../settings/vaultSettings"
import { MINUTE_MS, SECOND_MS } from "../units"

/** Returns the time of the first shake, or null when there is none. */
function findShakeMs(samples: AccelerationSample[], threshold = SHAKE_THRESHOLDS.firm) {
  const detector = new ShakeDetector()
  return (
    samples.find((sample) => detector.addSample(sample, threshold).isShake)?.timestampMs ?? null
  )
}

/** Each step is a half-sine of `peak` g while the foot is down, then `restingLoad` g. */
function createGaitMotion(
  stepMs: number,
  contactMs: number,
  peak: number,
  restingLoad: number,
): Motion {
  return (timeMs) => {
    const phaseMs = timeMs % stepMs
    const contact = phaseMs < contactMs ? Math.sin((Math.PI * phaseMs) / contactMs) : 0
    const sway = 0.6 * Math.sin((Math.PI * timeMs) / stepMs)
    return { x: sway, y: restingLoad + (peak - restingLoad) * contact, z: sway / 2 }
  }
}

/** A one-metre fall, an impact, a bounce, and rest on the phone's back. */
const simulateDrop: Motion = (timeMs) => {
  const phases = [
    { endMs: 500, y: 1, z: 0 },
    { endMs: 950, y: 0, z: 0 },
    { endMs: 990, y: 6, z: 12 },
    { endMs: 1150, y: 0, z: 0 },
    { endMs: 1190, y: 0, z: 5 },
  ]
  return { x: 0, ...(phases.find(({ endMs }) => timeMs < endMs) ?? { y: 0, z: 1 }) }
}

describe("ShakeDetector", () => {
  it.each([3, 4, 5, 6])("detects a firm shake at %i Hz within half a second", (frequencyHz) => {
    const samples = sampleMotion(createShakeMotion(frequencyHz, 3.5), SECOND_MS)

    expect(findShakeMs(samples)).toBeGreaterThanOrEqual(300)
    expect(findShakeMs(samples)).toBeLessThanOrEqual(500)
  })

  it.each([5, 10, 40])("detects a shake that is sampled every %i ms", (intervalMs) => {
    expect(
      findShakeMs(sampleMotion(createShakeMotion(4, 3.5), SECOND_MS, intervalMs)),
    ).not.toBeNull()
  })

  it("detects a shake along gravity", () => {
    const samples = sampleMotion(createShakeMotion(4, 3.5), SECOND_MS)

    const verticalSamples = samples.map((sample) => ({ ...sample, x: 0, y: 1 + sample.x }))

    expect(findShakeMs(verticalSamples)).not.toBeNull()
  })

  it.each([
    ["light", 2.2, true],
    ["firm", 2.2, false],
    ["hard", 3, false],
    ["hard", 4, true],
  ] as const)("at the %s setting, detection of %f g is %s", (sensitivity, amplitude, expected) => {
    const samples = sampleMotion(createShakeMotion(4, amplitude), 2 * SECOND_MS)

    expect(findShakeMs(samples, SHAKE_THRESHOLDS[sensitivity]) !== null).toBe(expected)
  })

  describe.each(Object.entries(SHAKE_THRESHOLDS))("at the %s setting", (_name, threshold) => {
    it.each<[string, Motion]>([
      ["walking", createGaitMotion(520, 300, 1.9, 0.5)],
      ["running", createGaitMotion(350, 200, 3.4, 0)],
      ["sprinting", createGaitMotion(300, 130, 4.2, 0)],
      ["one drop", simulateDrop],
      ["one flick", (timeMs) => createShakeMotion(4, timeMs < 250 ? 5 : 0)(timeMs)],
    ])("ignores %s", (_motionName, motion) => {
      expect(findShakeMs(sampleMotion(motion, MINUTE_MS), threshold)).toBeNull()
    })
  })
})
