import { useCallback, useEffect, useRef, useState } from "react"

import type { ByteProgress, JobOptions } from "@/core/async/job"
import type { ReleaseWakeLock } from "@/services/display"

import { useServices } from "./useSession"

const PROGRESS_INTERVAL_MS = 100

export interface Job<Progress> {
  isRunning: boolean
  /** Null until the running job first reports. */
  progress: Progress | null
  runJob: <Result>(
    operation: (options: Required<JobOptions<Progress>>) => Promise<Result>,
  ) => Promise<Result>
  cancelJob: () => void
}

/** Runs one long operation at a time, with progress and the screen awake. Unmounting cancels it. */
export function useJob<Progress = ByteProgress>(): Job<Progress> {
  const { display } = useServices()
  const [state, setState] = useState<{ progress: Progress | null } | null>(null)
  const controllerRef = useRef<AbortController>(null)
  const cancelJob = useCallback(() => controllerRef.current?.abort(), [])
  useEffect(() => cancelJob, [cancelJob])

  const runJob: Job<Progress>["runJob"] = useCallback(
    async (operation) => {
      const controller = new AbortController()
      controllerRef.current = controller
      let renderedAtMs = -Infinity
      function reportProgress(progress: Progress): void {
        if (performance.now() - renderedAtMs < PROGRESS_INTERVAL_MS) return
        renderedAtMs = performance.now()
        setState({ progress })
      }

      let releaseWakeLock: ReleaseWakeLock | undefined
      setState({ progress: null })
      try {
        releaseWakeLock = await display.acquireWakeLock()
        return await operation({ signal: controller.signal, onProgress: reportProgress })
      } finally {
        releaseWakeLock?.()
        setState(null)
      }
    },
    [display],
  )

  return { isRunning: state !== null, progress: state?.progress ?? null, runJob, cancelJob }
}
