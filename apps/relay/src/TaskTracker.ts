import type { Telemetry } from "./Telemetry"

/** Owns the work that no HTTP request awaits, so that failures are logged and shutdown can wait. */
export class TaskTracker {
  private readonly pendingTasks = new Set<Promise<void>>()
  private readonly timers: ReturnType<typeof setInterval>[] = []

  constructor(private readonly telemetry: Telemetry) {}

  trackTask(operation: string, task: Promise<void>): void {
    this.pendingTasks.add(task)
    void task
      .catch((error: unknown) => this.telemetry.logError(error, operation))
      .then(() => this.pendingTasks.delete(task))
  }

  /** Skips a run while the previous one is still in progress. */
  scheduleTask(operation: string, intervalMs: number, runTask: () => Promise<void>): void {
    let isRunning = false
    const timer = setInterval(() => {
      if (isRunning) return
      isRunning = true
      const task = runTask().finally(() => (isRunning = false))
      this.trackTask(operation, task)
    }, intervalMs)
    this.timers.push(timer)
  }

  /** Cancels the schedules and waits for the tasks in progress. */
  async stopTasks(): Promise<void> {
    for (const timer of this.timers) clearInterval(timer)
    await Promise.allSettled(this.pendingTasks)
  }
}
