/** The app's entry on the home screen. Each icon has the name of its disguise. */
export interface Launcher {
  /** True on Android, where an icon is a labelled alias. iOS changes only the picture. */
  readonly canChangeName: boolean
  listEnabledIcons(): Promise<string[]>
  /** Adds an icon on Android. iOS replaces the current one, and only in the foreground. */
  enableIcon(name: string): Promise<void>
  /** Android closes the app if it was opened from this icon. */
  disableIcon(name: string): Promise<void>
  /** Returns to the home screen on Android. iOS has no way to, so it does nothing there. */
  moveToBackground(): Promise<void>
}
