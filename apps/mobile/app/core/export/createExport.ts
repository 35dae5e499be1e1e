import { format } from "date-fns/format"

import { iterateAlbumEntries } from "./albumEntries"
import { iterateChatEntries } from "./chatEntries"
import { createContactsEntry } from "./contactsEntry"
import type { ExportJob, TranscriptFormat } from "./exportJob"
import {
  estimateArchiveBytes,
  type ExportInventory,
  type ExportSelection,
  getExportInventory,
  listSelectedAlbums,
} from "./inventory"
import { streamZip, type ZipEntry } from "./streamZip"
import { throwIfAborted } from "../async/abort"
import type { JobOptions } from "../async/job"
import type { VaultContext } from "../session/context"
import { writeFileChunks } from "../storage/fileChunks"
import { computeMissingBytes } from "../storage/freeSpace"
import {
  createTemporaryFile,
  getSharedDirectory,
  type TemporaryFile,
} from "../storage/temporaryFiles"

export interface ExportArchive {
  /** An unencrypted zip, which the caller shares or deletes. A lock deletes it too. */
  file: TemporaryFile
  sizeBytes: number
  /** What was left out because its encrypted file is missing or damaged. */
  damagedPaths: string[]
}

type ExportResult =
  { status: "created"; archive: ExportArchive } | { status: "noSpace"; missingBytes: number }

/** Throws `AbortError` when it is cancelled or the vault locks. No failure leaves a file behind. */
export async function createExport(
  vault: VaultContext,
  selection: ExportSelection,
  transcriptFormat: TranscriptFormat,
  { signal, onProgress }: JobOptions = {},
): Promise<ExportResult> {
  const { clock, fileSystem } = vault.services
  const inventory = await getExportInventory(vault)
  const estimatedBytes = estimateArchiveBytes(inventory, selection)
  const missingBytes = await computeMissingBytes(fileSystem, estimatedBytes)
  if (missingBytes > 0) return { status: "noSpace", missingBytes }

  const job: ExportJob = { vault, signal, transcriptFormat, damagedPaths: [] }
  const chunks = streamZip(iterateEntries(job, inventory, selection))
  const fileName = `export-${format(clock.getCurrentTimeMs(), "yyyy-MM-dd-HHmm")}.zip`
  const file = await createTemporaryFile(vault.services, fileName)
  let sizeBytes = 0

  function reportProgress(completedBytes: number): void {
    sizeBytes = completedBytes
    onProgress?.({ completedBytes, totalBytes: Math.max(completedBytes, estimatedBytes) })
  }

  try {
    await vault.files.runWithDeletionSuspended(() =>
      writeFileChunks(fileSystem, file.uri, chunks, { signal, onProgress: reportProgress }),
    )
    throwIfAborted(signal)
    throwIfAborted(vault.signal)
    return { status: "created", archive: { file, sizeBytes, damagedPaths: job.damagedPaths } }
  } catch (error) {
    await file.deleteFile()
    throw error
  }
}

/** After a lock, a shared copy stays until the next foreground: another app may be reading it. */
export async function deleteExport(vault: VaultContext, archive: ExportArchive): Promise<void> {
  const { fileSystem } = vault.services
  await archive.file.deleteFile()
  if (!vault.signal.aborted) await fileSystem.deleteEntry(getSharedDirectory(fileSystem))
}

async function* iterateEntries(
  job: ExportJob,
  inventory: ExportInventory,
  selection: ExportSelection,
): AsyncGenerator<ZipEntry> {
  yield* iterateAlbumEntries(job, listSelectedAlbums(inventory, selection))
  if (selection.hasContacts) yield createContactsEntry(job)
  if (selection.hasChats) yield* iterateChatEntries(job)
}
