import type { Clock } from "@/services/clock"

import { AlcoveSystem } from "../../modules/alcove-system"

export const nativeClock: Clock = {
  getCurrentTimeMs: () => Date.now(),
  getElapsedRealtimeMs: () => AlcoveSystem.getElapsedRealtimeMs(),
  scheduleTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs)
    return () => clearTimeout(timer)
  },
}
