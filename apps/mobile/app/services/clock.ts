export type CancelTimeout = () => void

export interface Clock {
  /** Unix time in milliseconds. The user can change it, so no security rule depends on it. */
  getCurrentTimeMs(): number
  /** Milliseconds since boot, including sleep. */
  getElapsedRealtimeMs(): number
  /** Timeouts do not fire while the app is suspended. */
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout
}
