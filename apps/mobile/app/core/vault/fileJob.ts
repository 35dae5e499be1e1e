import { isAbortError, throwIfAborted } from "../async/abort"
import { iterateInTimeSlices, type JobOptions } from "../async/job"
import type { VaultContext } from "../session/context"
import { MEBIBYTE } from "../units"

/** The fixed work per file, expressed as bytes, so that small files also move the progress bar. */
const FILE_OVERHEAD_BYTES = MEBIBYTE

export interface FileJobProgress {
  /** Index of the file being processed. */
  fileIndex: number
  fileCount: number
  /** From 0 to 1, over the whole job. */
  fraction: number
}

export type FileJobOptions = JobOptions<FileJobProgress>

/**
 * Processes `files` one at a time. Cancelling returns the results so far; locking throws
 * `AbortError`. `processFile` reports how many of its file's bytes are done.
 */
export async function runFileJob<File extends { sizeBytes: number }, Result>(
  vault: VaultContext,
  files: File[],
  { signal, onProgress }: FileJobOptions,
  processFile: (file: File, options: JobOptions<number>) => Promise<Result>,
): Promise<Result[]> {
  const totalBytes = files.reduce((total, file) => total + file.sizeBytes + FILE_OVERHEAD_BYTES, 0)
  const results: Result[] = []
  let completedBytes = 0

  function reportBytes(byteCount: number): void {
    const fraction = (completedBytes + byteCount) / totalBytes
    onProgress?.({ fileIndex: results.length, fileCount: files.length, fraction })
  }

  try {
    for await (const file of iterateInTimeSlices(files, signal)) {
      throwIfAborted(vault.signal)
      reportBytes(0)
      results.push(await processFile(file, { signal, onProgress: reportBytes }))
      completedBytes += file.sizeBytes + FILE_OVERHEAD_BYTES
    }
  } catch (error) {
    throwIfAborted(vault.signal)
    if (!isAbortError(error)) throw error
  }
  return results
}
