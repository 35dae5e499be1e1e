export type ReleaseWakeLock = () => void

export interface Display {
  /** Blocks or allows screenshots, screen recording and the app switcher's preview. */
  setCaptureBlocked(isBlocked: boolean): Promise<void>
  /** Keeps the screen on until every acquired lock is released. */
  acquireWakeLock(): Promise<ReleaseWakeLock>
  clearImageCaches(): Promise<void>
  hideSplashScreen(): void
}
