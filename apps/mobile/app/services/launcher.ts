export interface Launcher {
  /** Returns to the home screen on Android. iOS has no way to, so it does nothing there. */
  moveToBackground(): Promise<void>
}
