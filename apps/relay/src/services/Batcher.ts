interface Waiter<Item, Result> {
  item: Item
  resolve: (result: Result) => void
  reject: (error: unknown) => void
}

/**
 * Group commit: one batch is in flight, and the items that arrive meanwhile form the next one.
 * Items are processed in arrival order, and an idle batcher adds no delay.
 */
export class Batcher<Item, Result> {
  private readonly waiters: Waiter<Item, Result>[] = []
  private isRunning = false

  /** `processBatch` returns one result for each item, at the item's index. */
  constructor(
    private readonly maxBatchSize: number,
    private readonly processBatch: (items: Item[]) => Promise<Result[]>,
  ) {}

  submitItem(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiters.push({ item, resolve, reject })
      if (!this.isRunning) void this.runBatches()
    })
  }

  private async runBatches(): Promise<void> {
    this.isRunning = true
    while (this.waiters.length > 0) {
      const batch = this.waiters.splice(0, this.maxBatchSize)
      try {
        const results = await this.processBatch(batch.map(({ item }) => item))
        results.forEach((result, index) => batch[index]?.resolve(result))
      } catch (error) {
        for (const { reject } of batch) reject(error)
      }
    }
    this.isRunning = false
  }
}
