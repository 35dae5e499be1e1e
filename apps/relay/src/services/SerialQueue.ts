/** Runs asynchronous tasks one at a time, in submission order. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve()

  /** A rejection reaches this task's caller and does not stop later tasks. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task)
    this.lastTask = result
    return result
  }
}
