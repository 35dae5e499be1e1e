import type { Display, ReleaseWakeLock } from "@/services/display"

export class FakeDisplay implements Display {
  isCaptureBlocked = false
  isSplashScreenVisible = true
  wakeLockCount = 0
  cacheClearCount = 0

  async setCaptureBlocked(isBlocked: boolean): Promise<void> {
    this.isCaptureBlocked = isBlocked
  }

  async acquireWakeLock(): Promise<ReleaseWakeLock> {
    this.wakeLockCount++
    return () => void this.wakeLockCount--
  }

  async clearImageCaches(): Promise<void> {
    this.cacheClearCount++
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false
  }
}
