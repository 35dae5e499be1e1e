import type { ArchiveUpload, StoredArchive } from "@/services/backupProvider"

import { type DriveClient, driveFileSchema, FILE_FIELDS, TRANSFER_TIMEOUT_MS } from "./DriveClient"
import { parseResponse } from "./googleRequest"
import { MEBIBYTE } from "../../units"
import { BackupError } from "../failures"

/** Drive requires a multiple of 256 KiB. */
export const UPLOAD_PART_BYTES = 4 * MEBIBYTE

interface UploadSession {
  client: DriveClient
  url: string
  totalBytes: number
  signal: AbortSignal | undefined
}

interface UploadPart {
  offset: number
  bytes: Uint8Array
}

interface UploadStatus {
  storedBytes: number
  /** Null until the last byte is stored. */
  archive: StoredArchive | null
}

/** Uploads in parts, and holds two in memory: the one being sent and the one being read. */
export async function runResumableUpload(
  client: DriveClient,
  upload: ArchiveUpload,
  signal: AbortSignal | undefined,
): Promise<StoredArchive> {
  const session = await createSession(client, upload, signal)
  const parts = splitIntoParts(upload.chunks)
  let part = await parts.next()

  while (!part.done) {
    const [status, nextPart] = await Promise.all([uploadPart(session, part.value), parts.next()])
    upload.onProgress?.(status.storedBytes)
    if (status.archive) return status.archive
    part = nextPart
  }
  throw new RangeError(`chunks ended before sizeBytes=${upload.sizeBytes}`)
}

/**
 * Fills two buffers in turn, which costs much less than allocating one for each part. A part is
 * therefore valid only until the part after the next is requested.
 */
async function* splitIntoParts(
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<UploadPart, void> {
  let buffer = new Uint8Array(UPLOAD_PART_BYTES)
  let otherBuffer = new Uint8Array(UPLOAD_PART_BYTES)
  let offset = 0
  let filledBytes = 0

  for await (let chunk of chunks) {
    while (chunk.length > 0) {
      const prefix = chunk.subarray(0, UPLOAD_PART_BYTES - filledBytes)
      buffer.set(prefix, filledBytes)
      filledBytes += prefix.length
      chunk = chunk.subarray(prefix.length)
      if (filledBytes < UPLOAD_PART_BYTES) break

      yield { offset, bytes: buffer }
      ;[buffer, otherBuffer] = [otherBuffer, buffer]
      offset += UPLOAD_PART_BYTES
      filledBytes = 0
    }
  }
  if (filledBytes > 0) yield { offset, bytes: buffer.subarray(0, filledBytes) }
}

async function createSession(
  client: DriveClient,
  { name, sizeBytes }: ArchiveUpload,
  signal: AbortSignal | undefined,
): Promise<UploadSession> {
  const query = { uploadType: "resumable", fields: FILE_FIELDS }
  const response = await client.sendWithRetries({
    method: "POST",
    url: client.createUrl("/upload/drive/v3/files", query),
    headers: {
      "Content-Type": "application/json; charset=UTF-8",
      "X-Upload-Content-Type": "application/octet-stream",
      "X-Upload-Content-Length": String(sizeBytes),
    },
    body: JSON.stringify({ name, parents: ["appDataFolder"] }),
    signal,
  })
  const url = response.headers.get("Location")
  if (url === null) throw new BackupError({ status: "refused" })
  return { client, url, totalBytes: sizeBytes, signal }
}

/** Drive may have kept any prefix of an interrupted part, so a retry first asks how much. */
function uploadPart(session: UploadSession, { offset, bytes }: UploadPart): Promise<UploadStatus> {
  return session.client.runWithRetries(async (retryCount) => {
    let status =
      retryCount === 0 ? { storedBytes: offset, archive: null } : await putRange(session, null)
    if (status.storedBytes < offset) throw new BackupError({ status: "refused" })

    while (status.storedBytes < offset + bytes.length) {
      const start = status.storedBytes
      status = await putRange(session, { offset: start, bytes: bytes.subarray(start - offset) })
      if (status.storedBytes <= start) throw new BackupError({ status: "unavailable" })
    }
    return status
  }, session.signal)
}

/** With no `part`, only queries the status. */
async function putRange(session: UploadSession, part: UploadPart | null): Promise<UploadStatus> {
  const { client, url, totalBytes, signal } = session
  const range = part ? `${part.offset}-${part.offset + part.bytes.length - 1}` : "*"
  const response = await client.sendOnce({
    method: "PUT",
    url,
    headers: { "Content-Range": `bytes ${range}/${totalBytes}` },
    body: part?.bytes,
    timeoutMs: TRANSFER_TIMEOUT_MS,
    signal,
  })
  // The session has expired, and its chunks cannot be read a second time.
  if (response.status === 404) throw new BackupError({ status: "refused" })
  if (response.status !== 308) {
    return { storedBytes: totalBytes, archive: parseResponse(driveFileSchema, response) }
  }
  const lastIndex = /^bytes=0-(\d+)$/.exec(response.headers.get("Range") ?? "")?.[1]
  return { storedBytes: lastIndex === undefined ? 0 : Number(lastIndex) + 1, archive: null }
}
