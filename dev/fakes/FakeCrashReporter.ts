import { Emitter } from "@/core/async/Emitter"
import type { CrashReporter } from "@/services/crashReporter"

export class FakeCrashReporter extends Emitter<unknown> implements CrashReporter {
  readonly isConfigured = true
  isEnabled = false
  /** Holds every error, also while reporting is disabled. */
  readonly errors: unknown[] = []

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled
  }

  reportError(error: unknown): void {
    this.errors.push(error)
    this.emit(error)
  }
}
