import { eq, inArray, sum } from "drizzle-orm"

import { splitIntoBatches } from "./batches"
import { files } from "./tables"
import type { Queries } from "./VaultDatabase"

export interface StoredFile {
  fileId: string
  /** Size of the plaintext. */
  sizeBytes: number
}

/** Call in the transaction that inserts the rows which refer to `storedFiles`. */
export async function retainFiles(transaction: Queries, storedFiles: StoredFile[]): Promise<void> {
  for (const { fileId, sizeBytes } of storedFiles) {
    await transaction
      .update(files)
      .set({ state: "retained", sizeBytes })
      .where(eq(files.id, fileId))
  }
}

/** Call in the transaction that deletes the referring rows, then `FileStore.deleteReleasedFiles`. */
export async function releaseFiles(
  transaction: Queries,
  fileIds: (string | null)[],
): Promise<void> {
  for (const batch of splitIntoBatches(fileIds.filter((fileId) => fileId !== null))) {
    await transaction.update(files).set({ state: "released" }).where(inArray(files.id, batch))
  }
}

/** Releases the files whose writer was interrupted. Call at unlock, before any new write starts. */
export async function releasePendingFiles(queries: Queries): Promise<void> {
  await queries.update(files).set({ state: "released" }).where(eq(files.state, "pending"))
}

export async function getStoredBytes(queries: Queries): Promise<number> {
  const [row] = await queries
    .select({ totalBytes: sum(files.sizeBytes).mapWith(Number) })
    .from(files)
    .where(eq(files.state, "retained"))
  return row?.totalBytes ?? 0
}
