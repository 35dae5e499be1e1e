export interface CrashReporter {
  /** False in a build that has no Sentry DSN. */
  readonly isConfigured: boolean
  /** Reporting starts disabled. */
  setEnabled(isEnabled: boolean): void
  reportError(error: unknown): void
}
