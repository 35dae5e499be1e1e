import type { Services } from "@/services/services"

import type { UnlockedArchive } from "./unlockArchives"
import { iterateInTimeSlices, type JobOptions } from "../../async/job"
import { type ByteSource, createByteSource } from "../../crypto/byteStream"
import {
  computeEncryptedBytes,
  CorruptStreamError,
  decryptStream,
} from "../../crypto/encryptedStream"
import { loadVaultSettings } from "../../settings/vaultSettings"
import { writeFileChunks } from "../../storage/fileChunks"
import { NewerSchemaError } from "../../storage/migrateDatabase"
import {
  DATABASE_FILE_NAME,
  getFilesDirectory,
  getVaultDirectory,
  joinUri,
} from "../../storage/paths"
import { openDatabase } from "../../storage/VaultDatabase"
import { DATABASE_ENTRY_ID, decodeEntries } from "../archive/entries"
import { HEADER_BYTES } from "../archive/header"
import { getBodySecret } from "../archive/manifest"
import { type BackupState, upsertBackupState } from "../backupState"
import { BackupError } from "../failures"

interface Extraction extends JobOptions {
  archive: UnlockedArchive
  /** Names the empty directory to fill. */
  vaultId: string
  backupState: BackupState
  signal: AbortSignal
}

/** Resolves once the whole archive has authenticated and its content would survive a power cut. */
export async function extractArchive(services: Services, extraction: Extraction): Promise<void> {
  const { archive, signal } = extraction
  const reader = await archive.source.openReader(signal)
  try {
    await reader.read(HEADER_BYTES)
    const body = createByteSource(decryptBody(services, reader, extraction))
    const uris = await writeEntries(services, body, extraction)
    // By now the system has flushed most files, so this costs far less than a sync after each write.
    for await (const uri of iterateInTimeSlices(uris, signal)) {
      await services.fileSystem.syncFile(uri)
    }
  } catch (cause) {
    if (cause instanceof CorruptStreamError) throw new BackupError({ status: "damaged" }, { cause })
    if (cause instanceof NewerSchemaError) throw new BackupError({ status: "newerVersion" })
    throw cause
  } finally {
    await reader.close()
  }
}

async function* decryptBody(
  { sodium }: Services,
  reader: ByteSource,
  { archive, signal, onProgress }: Extraction,
): AsyncGenerator<Uint8Array> {
  const chunks = decryptStream(sodium, reader, getBodySecret(archive.key))
  let plaintextBytes = 0
  for await (const chunk of iterateInTimeSlices(chunks, signal)) {
    plaintextBytes += chunk.length
    const completedBytes = HEADER_BYTES + computeEncryptedBytes(plaintextBytes)
    onProgress?.({ completedBytes, totalBytes: archive.manifest.sizeBytes })
    yield chunk
  }
}

/** Returns the URIs of the written files. */
async function writeEntries(
  services: Services,
  body: ByteSource,
  extraction: Extraction,
): Promise<string[]> {
  const { fileSystem } = services
  const { vaultId } = extraction
  const entries = decodeEntries(body)

  const first = await entries.next()
  if (first.done || first.value.id !== DATABASE_ENTRY_ID) {
    throw new CorruptStreamError("The first entry is not the database")
  }
  const databaseUri = joinUri(getVaultDirectory(fileSystem, vaultId), DATABASE_FILE_NAME)
  await writeFileChunks(fileSystem, databaseUri, first.value.chunks)
  // A schema that is too new is refused here, before the files are downloaded.
  await prepareDatabase(services, extraction)

  const uris = [databaseUri]
  for await (const { id, chunks } of entries) {
    const uri = joinUri(getFilesDirectory(fileSystem, vaultId), id)
    await writeFileChunks(fileSystem, uri, chunks)
    uris.push(uri)
  }
  return uris
}

/** Migrates the database, and resets the settings that belong to the previous phone. */
async function prepareDatabase(
  services: Services,
  { archive, vaultId, backupState }: Extraction,
): Promise<void> {
  const directory = getVaultDirectory(services.fileSystem, vaultId)
  const database = await openDatabase(services, directory, archive.manifest.masterKey)
  try {
    const settings = await loadVaultSettings(database)
    await settings.updateValue({ notificationsEnabled: false, notificationsOffered: false })
    await upsertBackupState(database.queries, backupState)
  } finally {
    await database.close()
  }
}
