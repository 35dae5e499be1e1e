export interface CrashReporter {
  /** Reporting starts disabled. */
  setEnabled(isEnabled: boolean): void
  reportError(error: unknown): void
}
