/** Thrown by work that stopped because it was cancelled or because the vault locked. */
export class AbortError extends Error {
  override name = "AbortError"

  constructor() {
    super("The operation's signal was aborted")
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError()
}

/** Follows `cause`, because drizzle wraps the errors of a closed database. */
export function isAbortError(error: unknown): boolean {
  return error instanceof Error && (error.name === "AbortError" || isAbortError(error.cause))
}

/**
 * Runs `operation` with a controller that aborts when any of `signals` does. Unlike
 * `AbortSignal.any`, it leaves no listener on a long-lived signal afterwards.
 */
export async function runWithLinkedSignals<Result>(
  signals: (AbortSignal | undefined)[],
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  signals.forEach(throwIfAborted)
  const controller = new AbortController()
  const abortOperation = (): void => controller.abort()
  for (const signal of signals) signal?.addEventListener("abort", abortOperation)
  try {
    return await operation(controller)
  } finally {
    for (const signal of signals) signal?.removeEventListener("abort", abortOperation)
  }
}
