import { useEffect, useState } from "react"
import { type SharedValue, useSharedValue } from "react-native-reanimated"

import { SECOND_MS } from "@/core/units"
import { useVault } from "@/hooks/useVault"

/** The share of the shown peak that remains after each sample, so that the bar falls smoothly. */
const PEAK_DECAY = 0.96
const RESULT_MS = 3 * SECOND_MS

interface ShakeTrial {
  /** The recent peak acceleration, in g. It does not fall while `isDetected`. */
  peak: SharedValue<number>
  /** Stays true for a few seconds after a shake. */
  isDetected: boolean
}

/** While `isActive`, a shake is measured instead of locking the vault. */
export function useShakeTrial(isActive: boolean): ShakeTrial {
  const { panicShake, services } = useVault()
  const peak = useSharedValue(0)
  const [isDetected, setIsDetected] = useState(false)

  useEffect(() => {
    if (!isActive) return undefined
    let currentPeak = 0
    let resultEndMs = 0
    const stopTrial = panicShake.startTrial(({ magnitude, isShake }) => {
      const nowMs = services.clock.getElapsedRealtimeMs()
      if (isShake) {
        resultEndMs = nowMs + RESULT_MS
        services.haptics.playEffect("success")
      }
      const isResultShown = nowMs < resultEndMs
      currentPeak = Math.max(magnitude, isResultShown ? currentPeak : currentPeak * PEAK_DECAY)
      peak.set(currentPeak)
      setIsDetected(isResultShown)
    })
    return () => {
      stopTrial()
      peak.set(0)
      setIsDetected(false)
    }
  }, [isActive, panicShake, peak, services])

  return { peak, isDetected }
}
