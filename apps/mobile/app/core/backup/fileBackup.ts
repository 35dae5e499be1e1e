import { format } from "date-fns/format"

import type { Services } from "@/services/services"

import { type ArchiveStream, streamArchive } from "./archive/streamArchive"
import { getBackupState, updateBackupState } from "./backupState"
import { type BackupFailure, catchBackupFailure, requireFreeSpace } from "./failures"
import type { JobOptions } from "../async/job"
import type { VaultContext } from "../session/context"
import { writeFileChunks } from "../storage/fileChunks"
import { shareTemporaryFile } from "../storage/shareTemporaryFile"
import { createTemporaryFile, type TemporaryFile } from "../storage/temporaryFiles"

/** Hands the share sheet an archive encrypted under `pin`, which the caller has confirmed. */
export function backUpToFile(
  vault: VaultContext,
  pin: string,
  { signal, onProgress }: JobOptions = {},
): Promise<{ status: "shared" } | BackupFailure> {
  const { services } = vault
  return catchBackupFailure(async () => {
    const { recoveryKey } = await getBackupState(vault)
    const file = await streamArchive(vault, { pin, recoveryKey, signal }, (stream) =>
      writeArchiveFile(services, stream, onProgress),
    )
    // The share sheet reports no outcome, so from here on the file is assumed to exist.
    await updateBackupState(vault, { fileSavedAt: services.clock.getCurrentTimeMs() })
    await shareTemporaryFile(vault, file, "application/octet-stream")
    return { status: "shared" }
  })
}

async function writeArchiveFile(
  services: Services,
  { chunks, createdAt, sizeBytes }: ArchiveStream,
  onProgress: JobOptions["onProgress"],
): Promise<TemporaryFile> {
  await requireFreeSpace(services.fileSystem, sizeBytes)
  const fileName = `backup-${format(createdAt, "yyyy-MM-dd-HHmm")}.alcove`
  const file = await createTemporaryFile(services, fileName)
  await writeFileChunks(services.fileSystem, file.uri, chunks, {
    onProgress: (completedBytes) => onProgress?.({ completedBytes, totalBytes: sizeBytes }),
  })
  return file
}
