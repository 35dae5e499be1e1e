import { MAX_MEDIA_BLOB_BYTES } from "@alcove/protocol"
import type { Readable } from "node:stream"

import { RelayError } from "../RelayError"
import { assertPaired } from "./pairing"
import type { ServiceContext } from "./ServiceContext"
import type { ByteRange } from "../storage/FileBlobStore"
import type { BlobRow } from "../storage/RelayStore"

const UPLOAD_RETRY_MS = 5000

type Upload = Omit<BlobRow, "createdAt">

function createConflictError(): RelayError {
  return new RelayError("mediaConflict", "the id belongs to a blob with another route")
}

export class MediaService {
  private readonly activeUploads = new Set<Upload>()

  constructor(private readonly context: ServiceContext) {}

  async storeBlob(upload: Upload, content: Readable): Promise<void> {
    this.checkConcurrency(upload.senderId)
    this.activeUploads.add(upload)
    try {
      await this.checkUpload(upload)
      await this.context.blobStore.writeBlob(upload.blobId, content, () => this.indexBlob(upload))
    } finally {
      this.activeUploads.delete(upload)
    }
  }

  async requireBlob(blobId: string, recipientId: string): Promise<BlobRow> {
    const [blob] = await this.context.store.blobs.findMany([blobId])
    if (blob?.recipientId !== recipientId) {
      throw new RelayError("mediaNotFound", "no blob with this id is addressed to the caller")
    }
    return blob
  }

  readBlob(blob: BlobRow, range?: ByteRange): Promise<Readable> {
    return this.context.blobStore.readBlob(blob.blobId, range)
  }

  async deleteBlob(blobId: string): Promise<void> {
    await this.context.store.blobs.delete(blobId)
    await this.context.blobStore.deleteBlobs([blobId])
  }

  /** Checks again, because the pairing and the quota can change during a transfer. */
  private async indexBlob(upload: Upload): Promise<void> {
    const { store, clock } = this.context
    await this.checkUpload(upload)
    const isOwner = await store.blobs.upsert({ ...upload, createdAt: clock.getCurrentTimeMs() })
    if (!isOwner) throw createConflictError()
  }

  private checkConcurrency(senderId: string): void {
    const { length } = [...this.activeUploads].filter((upload) => upload.senderId === senderId)
    if (length >= this.context.limits.maxConcurrentUploads) {
      throw new RelayError("rateLimited", `${length} uploads are in progress`, UPLOAD_RETRY_MS)
    }
  }

  private async checkUpload({ blobId, senderId, recipientId, sizeBytes }: Upload): Promise<void> {
    const { store, limits } = this.context
    if (sizeBytes > MAX_MEDIA_BLOB_BYTES) {
      const message = `Content-Length must be at most ${MAX_MEDIA_BLOB_BYTES}, received ${sizeBytes}`
      throw new RelayError("tooLarge", message)
    }
    await assertPaired(store.pairings, senderId, recipientId)
    const [replaced] = await store.blobs.findMany([blobId])
    if (replaced && (replaced.senderId !== senderId || replaced.recipientId !== recipientId)) {
      throw createConflictError()
    }
    const usage = await store.blobs.measureUsage(senderId)
    const blobCount = usage.count + (replaced ? 0 : 1)
    const totalBytes = usage.sizeBytes - (replaced?.sizeBytes ?? 0) + sizeBytes
    if (blobCount > limits.maxStoredBlobs || totalBytes > limits.maxStoredBlobBytes) {
      const message = `the sender would store ${blobCount} blobs of ${totalBytes} bytes in total`
      throw new RelayError("mediaQuotaExceeded", message)
    }
  }
}
