import type { BackupStore, StoredArchive } from "@/services/backupProvider"
import type { PickedFile } from "@/services/documentPicker"
import type { FileReader } from "@/services/fileSystem"
import type { Services } from "@/services/services"

import { createByteSource } from "../../crypto/byteStream"
import { MEBIBYTE } from "../../units"
import { ensureLocalCopy } from "../../vault/import/localCopy"
import { isDocumentUri } from "../../vault/import/mediaSource"
import { ARCHIVE_VERSION, type ArchiveHeader, decodeHeader, HEADER_BYTES } from "../archive/header"
import { BackupError, catchBackupFailure, requireFreeSpace } from "../failures"

const DOWNLOAD_RANGE_BYTES = 4 * MEBIBYTE

/** An archive whose header has been read. Nothing about it is displayed before its PIN. */
export interface ArchiveSource {
  header: ArchiveHeader
  sizeBytes: number
  /** Null for a file. */
  drive: { archive: StoredArchive; refreshToken: string } | null
  /** The reader starts at the header. */
  openReader: (signal: AbortSignal) => Promise<Omit<FileReader, "sizeBytes">>
}

export interface FileSource extends ArchiveSource {
  /** Deletes the temporary copy, and never the user's own file. */
  deleteCopy: () => Promise<void>
}

/**
 * Returns every vault's archives in the account. One with an unreadable header cannot be matched to
 * a PIN, so it is reported only when there is no other.
 */
export async function listDriveSources(
  { backupProvider, sodium }: Services,
  refreshToken: string,
  signal?: AbortSignal,
): Promise<ArchiveSource[]> {
  const store = backupProvider.openStore(refreshToken)
  const archives = (await store.listArchives(signal)).filter(({ sizeBytes }) => sizeBytes > 0)
  const sources: ArchiveSource[] = []

  for (const archive of archives) {
    const { id, sizeBytes } = archive
    const range = { start: 0, end: Math.min(HEADER_BYTES, sizeBytes) }
    const bytes = await store.downloadArchive(id, range, signal)
    const header = await catchBackupFailure(async () => decodeHeader(sodium, bytes))
    if ("status" in header) continue
    const openReader: ArchiveSource["openReader"] = async (readSignal) => ({
      ...createByteSource(downloadRanges(store, archive, readSignal)),
      close: () => Promise.resolve(),
    })
    sources.push({ header, sizeBytes, drive: { archive, refreshToken }, openReader })
  }
  if (archives.length > 0 && sources.length === 0) throw new BackupError({ status: "damaged" })
  return sources
}

/** Whoever picked the file knows that it exists, so a newer version is reported before any PIN. */
export async function openFileSource(services: Services, file: PickedFile): Promise<FileSource> {
  // A document's copy and the restored vault exist at the same time.
  if (isDocumentUri(file.uri))
    await requireFreeSpace(services.fileSystem, 2 * (file.sizeBytes ?? 0))
  const { uri, deleteFile } = await ensureLocalCopy(services, file)
  const openReader = (): Promise<FileReader> => services.fileSystem.openReader(uri)
  try {
    const reader = await openReader()
    const bytes = await reader.read(HEADER_BYTES).finally(() => reader.close())
    const header = decodeHeader(services.sodium, bytes)
    if (header.version > ARCHIVE_VERSION) throw new BackupError({ status: "newerVersion" })
    return { header, sizeBytes: reader.sizeBytes, drive: null, openReader, deleteCopy: deleteFile }
  } catch (error) {
    await deleteFile()
    throw error
  }
}

/** Downloads one range ahead, so that the network is busy while the previous one is decrypted. */
async function* downloadRanges(
  store: BackupStore,
  { id, sizeBytes }: StoredArchive,
  signal: AbortSignal,
): AsyncGenerator<Uint8Array> {
  function requestRange(start: number): Promise<Uint8Array> | null {
    if (start >= sizeBytes) return null
    const end = Math.min(start + DOWNLOAD_RANGE_BYTES, sizeBytes)
    const request = store.downloadArchive(id, { start, end }, signal)
    // A reader that stops early never awaits this request, which must not reject unhandled.
    void Promise.allSettled([request])
    return request
  }

  let request = requestRange(0)
  for (let nextStart = DOWNLOAD_RANGE_BYTES; request; nextStart += DOWNLOAD_RANGE_BYTES) {
    const bytes = await request
    request = requestRange(nextStart)
    yield bytes
  }
}
