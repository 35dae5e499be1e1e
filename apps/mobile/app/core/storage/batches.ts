/** Keeps a statement far below SQLite's limit on bound parameters. */
const SQL_BATCH_SIZE = 500

export function splitIntoBatches<Value>(
  values: readonly Value[],
  batchSize = SQL_BATCH_SIZE,
): Value[][] {
  const batches: Value[][] = []
  for (let offset = 0; offset < values.length; offset += batchSize) {
    batches.push(values.slice(offset, offset + batchSize))
  }
  return batches
}
