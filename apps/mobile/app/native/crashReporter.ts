import {
  captureException,
  type ErrorEvent,
  getClient,
  init,
  reactNativeErrorHandlersIntegration,
  type StackFrame,
} from "@sentry/react-native"

import type { CrashReporter } from "@/services/crashReporter"

interface SentryConfig {
  /** Without one, nothing is ever sent. */
  dsn: string | undefined
  release: string
}

export function createNativeCrashReporter({ dsn, release }: SentryConfig): CrashReporter {
  let isEnabled = false

  function startSentry(): void {
    init({
      dsn,
      release,
      // Native crashes bypass `beforeSend`, and sessions carry an installation id.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      defaultIntegrations: false,
      integrations: [reactNativeErrorHandlersIntegration()],
      beforeSend: (event, hint) => (isEnabled ? rebuildEvent(event, hint.originalException) : null),
    })
  }

  return {
    isConfigured: Boolean(dsn),
    setEnabled(hasConsent) {
      isEnabled = hasConsent && Boolean(dsn)
      if (isEnabled) startSentry()
    },
    reportError(error) {
      if (isEnabled) captureException(error)
    },
  }
}

/** Copies only the error's type and stack frames, since a message can hold a file name or a row. */
function rebuildEvent(
  { event_id, timestamp, release }: ErrorEvent,
  error: unknown,
): ErrorEvent | null {
  if (!(error instanceof Error)) return null
  const exception = { type: error.name, stacktrace: { frames: parseFrames(error) } }
  return {
    type: undefined,
    event_id,
    timestamp,
    release,
    platform: "javascript",
    exception: { values: [exception] },
  }
}

function parseFrames({ stack = "", message }: Error): StackFrame[] {
  // The stack starts with the message, whose further lines the parser could take for frames.
  const frames = getClient()?.getOptions().stackParser(stack.replace(message, "")) ?? []
  return frames.map(({ filename, function: functionName, lineno, colno }) => ({
    // On iOS the bundle's directory is named after the installation.
    filename: filename?.replace(/^.*\//, "app:///"),
    function: functionName,
    lineno,
    colno,
  }))
}
