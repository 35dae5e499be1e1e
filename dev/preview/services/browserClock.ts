import type { Clock } from "@/services/clock"

export const browserClock: Clock = {
  getCurrentTimeMs: Date.now,
  // A page has no uptime that survives a reload.
  getElapsedRealtimeMs: Date.now,
  scheduleTimeout(callback, delayMs) {
    const timerId = window.setTimeout(callback, delayMs)
    return () => window.clearTimeout(timerId)
  },
}
