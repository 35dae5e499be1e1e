import type { Services } from "@/services/services"

import { isAbortError } from "../async/abort"

interface TaskContext {
  services: Pick<Services, "crashReporter">
  signal?: AbortSignal
}

/** Lets `task` finish unobserved. Its failure is reported unless a lock or a cancel caused it. */
export function runInBackground({ services, signal }: TaskContext, task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!signal?.aborted && !isAbortError(error)) services.crashReporter.reportError(error)
  })
}
