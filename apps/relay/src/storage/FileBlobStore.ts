import { uuidSchema } from "@alcove/protocol"
import { randomUUID } from "node:crypto"
import { access, constants, mkdir, open, readdir, rename, rm } from "node:fs/promises"
import path from "node:path"
import type { Readable } from "node:stream"
import { pipeline } from "node:stream/promises"

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number
  end: number
}

/** Keeps each blob as one file in a directory that all nodes share. */
export class FileBlobStore {
  private readonly blobDirectory: string
  private readonly uploadDirectory: string

  constructor(mediaDirectory: string) {
    this.blobDirectory = path.join(mediaDirectory, "blobs")
    this.uploadDirectory = path.join(mediaDirectory, "uploads")
  }

  async createDirectories(): Promise<void> {
    await mkdir(this.blobDirectory, { recursive: true, mode: 0o700 })
    await mkdir(this.uploadDirectory, { recursive: true, mode: 0o700 })
  }

  async checkHealth(): Promise<void> {
    await access(this.blobDirectory, constants.W_OK)
  }

  /**
   * Streams `content` to a temporary file, awaits `beforeCommit`, then durably renames the file to
   * `blobId`. If `content` or `beforeCommit` fails, nothing is left behind.
   */
  async writeBlob(
    blobId: string,
    content: Readable,
    beforeCommit: () => Promise<void>,
  ): Promise<void> {
    const blobPath = this.getBlobPath(blobId)
    const uploadPath = path.join(this.uploadDirectory, `${Date.now()}-${randomUUID()}`)
    const file = await open(uploadPath, "wx")
    try {
      await pipeline(content, file.createWriteStream())
      await syncPath(uploadPath)
      await beforeCommit()
      await rename(uploadPath, blobPath)
      await syncPath(this.blobDirectory)
    } finally {
      await rm(uploadPath, { force: true })
    }
  }

  async readBlob(blobId: string, range?: ByteRange): Promise<Readable> {
    const file = await open(this.getBlobPath(blobId))
    return file.createReadStream(range)
  }

  async listBlobIds(): Promise<string[]> {
    const fileNames = await readdir(this.blobDirectory)
    return fileNames.filter((fileName) => uuidSchema.safeParse(fileName).success)
  }

  async deleteBlobs(blobIds: string[]): Promise<void> {
    for (const blobId of blobIds) await rm(this.getBlobPath(blobId), { force: true })
  }

  /** Deletes the temporary files that a killed process left. Each name begins with its time. */
  async deleteUploadsStartedBefore(cutoff: number): Promise<void> {
    for (const fileName of await readdir(this.uploadDirectory)) {
      if (Number.parseInt(fileName, 10) < cutoff) {
        await rm(path.join(this.uploadDirectory, fileName), { force: true })
      }
    }
  }

  private getBlobPath(blobId: string): string {
    return path.join(this.blobDirectory, uuidSchema.parse(blobId))
  }
}

async function syncPath(targetPath: string): Promise<void> {
  const handle = await open(targetPath)
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}
