import { eq, inArray } from "drizzle-orm"

import type { Services } from "@/services/services"

import { writeFileChunks } from "./fileChunks"
import { releaseFiles, type StoredFile } from "./fileRecords"
import { joinUri } from "./paths"
import { files } from "./tables"
import { createTemporaryFile, type TemporaryFile } from "./temporaryFiles"
import type { VaultDatabase } from "./VaultDatabase"
import { throwIfAborted } from "../async/abort"
import { iterateInTimeSlices, type JobOptions } from "../async/job"
import { type ByteSource, collectBytes, createByteSource } from "../crypto/byteStream"
import {
  CorruptStreamError,
  decryptStream,
  encryptStream,
  type StreamSecret,
} from "../crypto/encryptedStream"
import { generateId } from "../crypto/primitives"

const DELETION_BATCH_SIZE = 200
/** A key that encrypts one file already identifies it, on whichever phone it is stored. */
const OWN_KEY_STREAM_ID = "attachment"

export interface FileReference {
  fileId: string
  /** Chat media has its own key. Every other file uses the vault's file key. */
  key?: Uint8Array
}

/** `onProgress` receives the number of bytes processed so far. */
type ReadOptions = JobOptions<number>
type WriteOptions = ReadOptions & Pick<FileReference, "key">

interface FileStoreParams {
  services: Pick<Services, "fileSystem" | "sodium">
  database: VaultDatabase
  directory: string
  fileKey: Uint8Array
  /** Aborts when the vault locks, which stops every read and write. */
  signal: AbortSignal
}

/**
 * A vault's encrypted files. A new file is durable but `pending`: unless a transaction passes it to
 * `retainFiles`, the next unlock deletes it.
 */
export class FileStore {
  private suspensionCount = 0

  constructor(private readonly params: FileStoreParams) {}

  getFileUri(fileId: string): string {
    return joinUri(this.params.directory, fileId)
  }

  /** Records a pending file and returns its id, for a caller that writes the ciphertext itself. */
  async reserveFile(): Promise<string> {
    const id = generateId(this.params.services.sodium)
    await this.params.database.queries.insert(files).values({ id, state: "pending", sizeBytes: 0 })
    return id
  }

  async encryptFile(sourceUri: string, options: WriteOptions = {}): Promise<StoredFile> {
    const reader = await this.params.services.fileSystem.openReader(sourceUri)
    try {
      return { fileId: await this.encryptSource(reader, options), sizeBytes: reader.sizeBytes }
    } finally {
      await reader.close()
    }
  }

  async encryptBytes(bytes: Uint8Array, options: WriteOptions = {}): Promise<StoredFile> {
    const fileId = await this.encryptSource(createByteSource([bytes]), options)
    return { fileId, sizeBytes: bytes.length }
  }

  /** Throws `CorruptStreamError` at the first chunk that does not authenticate. */
  async *decryptChunks(
    file: FileReference,
    { signal, onProgress }: ReadOptions = {},
  ): AsyncGenerator<Uint8Array> {
    const { fileSystem, sodium } = this.params.services
    const reader = await fileSystem.openReader(this.getFileUri(file.fileId))
    try {
      const chunks = decryptStream(sodium, reader, this.getStreamSecret(file))
      let completedBytes = 0
      for await (const chunk of iterateInTimeSlices(chunks, signal)) {
        throwIfAborted(this.params.signal)
        completedBytes += chunk.length
        onProgress?.(completedBytes)
        yield chunk
      }
    } catch (error) {
      // Locking zeroes the key, which must not be mistaken for a damaged file.
      throwIfAborted(this.params.signal)
      throw error
    } finally {
      await reader.close()
    }
  }

  decryptBytes(file: FileReference, options?: ReadOptions): Promise<Uint8Array> {
    return collectBytes(this.decryptChunks(file, options))
  }

  async decryptToTemporaryFile(
    file: FileReference,
    fileName: string,
    options?: ReadOptions,
  ): Promise<TemporaryFile> {
    const { services } = this.params
    const temporaryFile = await createTemporaryFile(services, fileName)
    try {
      await writeFileChunks(
        services.fileSystem,
        temporaryFile.uri,
        this.decryptChunks(file, options),
      )
      throwIfAborted(this.params.signal)
      return temporaryFile
    } catch (error) {
      await temporaryFile.deleteFile()
      throw error
    }
  }

  /** Reads the whole file back. Throws unless it authenticates and holds exactly `sizeBytes`. */
  async verifyFile(file: FileReference & StoredFile, options?: ReadOptions): Promise<void> {
    let byteCount = 0
    for await (const chunk of this.decryptChunks(file, options)) byteCount += chunk.length
    if (byteCount !== file.sizeBytes) {
      throw new CorruptStreamError(`Read ${byteCount} bytes, expected sizeBytes=${file.sizeBytes}`)
    }
  }

  /** Deletes files that no row refers to, such as those of an operation that failed. */
  async discardFiles(fileIds: string[]): Promise<void> {
    await releaseFiles(this.params.database.queries, fileIds)
    await this.deleteReleasedFiles()
  }

  async deleteReleasedFiles(): Promise<void> {
    const { services, database, signal } = this.params
    while (this.suspensionCount === 0) {
      const rows = await database.queries
        .select({ id: files.id })
        .from(files)
        .where(eq(files.state, "released"))
        .limit(DELETION_BATCH_SIZE)
      if (rows.length === 0) return
      const fileIds = rows.map(({ id }) => id)
      for await (const fileId of iterateInTimeSlices(fileIds, signal)) {
        await services.fileSystem.deleteEntry(this.getFileUri(fileId))
      }
      await database.queries.delete(files).where(inArray(files.id, fileIds))
    }
  }

  /** Keeps every file that is retained now on disk until `operation` ends. */
  async runWithDeletionSuspended<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.suspensionCount++
    try {
      return await operation()
    } finally {
      this.suspensionCount--
      await this.deleteReleasedFiles()
    }
  }

  private async encryptSource(
    source: ByteSource,
    { key, ...options }: WriteOptions,
  ): Promise<string> {
    const { fileSystem, sodium } = this.params.services
    const fileId = await this.reserveFile()
    const uri = this.getFileUri(fileId)
    const chunks = encryptStream(sodium, source, this.getStreamSecret({ fileId, key }))
    try {
      await writeFileChunks(fileSystem, uri, this.stopAtLock(chunks), options)
      await fileSystem.syncFile(uri)
      return fileId
    } catch (error) {
      await this.discardFiles([fileId])
      throw error
    }
  }

  /** Locking zeroes the key, so a chunk that was encrypted after it must never reach the disk. */
  private async *stopAtLock(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      throwIfAborted(this.params.signal)
      yield chunk
    }
  }

  private getStreamSecret({ fileId, key }: FileReference): StreamSecret {
    return key
      ? { key, streamId: OWN_KEY_STREAM_ID }
      : { key: this.params.fileKey, streamId: fileId }
  }
}
