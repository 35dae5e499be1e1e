import { z } from "zod"

import type {
  ArchiveUpload,
  BackupStore,
  ByteRange,
  StoredArchive,
} from "@/services/backupProvider"

import { DriveClient, driveFileSchema, FILE_FIELDS, TRANSFER_TIMEOUT_MS } from "./DriveClient"
import { type GoogleParams, parseResponse } from "./googleRequest"
import { runResumableUpload } from "./resumableUpload"
import { BackupError } from "../failures"

const FILES_PATH = "/drive/v3/files"

const fileListSchema = z.object({
  files: z.array(driveFileSchema).default([]),
  nextPageToken: z.string().optional(),
})

/** Archives in the application data directory of one Google Drive. */
export class DriveBackupStore implements BackupStore {
  private readonly client: DriveClient

  constructor(params: GoogleParams, refreshToken: string) {
    this.client = new DriveClient(params, refreshToken)
  }

  uploadArchive(upload: ArchiveUpload, signal?: AbortSignal): Promise<StoredArchive> {
    return runResumableUpload(this.client, upload, signal)
  }

  async getLatestArchive(name: string, signal?: AbortSignal): Promise<StoredArchive | null> {
    const archives = await this.listArchives(signal)
    return archives.find((archive) => archive.name === name) ?? null
  }

  async listArchives(signal?: AbortSignal): Promise<StoredArchive[]> {
    const archives: StoredArchive[] = []
    let pageToken: string | undefined
    do {
      const url = this.client.createUrl(FILES_PATH, {
        spaces: "appDataFolder",
        orderBy: "createdTime desc",
        fields: `nextPageToken,files(${FILE_FIELDS})`,
        ...(pageToken && { pageToken }),
      })
      const response = await this.client.sendWithRetries({ method: "GET", url, signal })
      const page = parseResponse(fileListSchema, response)
      archives.push(...page.files)
      pageToken = page.nextPageToken
    } while (pageToken)
    return archives
  }

  async downloadArchive(
    archiveId: string,
    { start, end }: ByteRange,
    signal?: AbortSignal,
  ): Promise<Uint8Array> {
    const { status, body } = await this.client.sendWithRetries({
      method: "GET",
      url: this.client.createUrl(getFilePath(archiveId), { alt: "media" }),
      headers: { Range: `bytes=${start}-${end - 1}` },
      timeoutMs: TRANSFER_TIMEOUT_MS,
      signal,
    })
    if (status === 404) throw new BackupError({ status: "archiveMissing" })
    // A wrong range must not be passed on, where it would be reported as a damaged archive.
    if (body.length !== end - start) throw new BackupError({ status: "refused" })
    return body
  }

  async deleteArchive(archiveId: string, signal?: AbortSignal): Promise<void> {
    const url = this.client.createUrl(getFilePath(archiveId))
    await this.client.sendWithRetries({ method: "DELETE", url, signal })
  }
}

function getFilePath(archiveId: string): string {
  return `${FILES_PATH}/${encodeURIComponent(archiveId)}`
}
