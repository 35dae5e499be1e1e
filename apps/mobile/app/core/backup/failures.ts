import type { FileSystem } from "@/services/fileSystem"

import { computeMissingBytes } from "../storage/freeSpace"

type StoreFailureStatus =
  "offline" | "unavailable" | "refused" | "signedOut" | "quotaExceeded" | "archiveMissing"

type ArchiveFailureStatus = "notArchive" | "truncated" | "damaged" | "newerVersion"

export type BackupFailure =
  | { status: StoreFailureStatus | ArchiveFailureStatus }
  | { status: "noSpace"; missingBytes: number }

/** Carries a `BackupFailure` out of a stream or a request, up to `catchBackupFailure`. */
export class BackupError extends Error {
  override name = "BackupError"

  constructor(
    readonly failure: BackupFailure,
    options?: ErrorOptions,
  ) {
    super(`Backup operation failed with status=${failure.status}`, options)
  }
}

/** Returns the failure of a `BackupError` as a result. Any other error still rejects. */
export async function catchBackupFailure<const Result>(
  operation: () => Promise<Result>,
): Promise<Result | BackupFailure> {
  try {
    return await operation()
  } catch (error) {
    if (error instanceof BackupError) return error.failure
    throw error
  }
}

export async function requireFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const missingBytes = await computeMissingBytes(fileSystem, requiredBytes)
  if (missingBytes > 0) throw new BackupError({ status: "noSpace", missingBytes })
}
