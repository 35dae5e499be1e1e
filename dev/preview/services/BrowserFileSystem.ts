import { collectBytes, createByteSource } from "@/core/crypto/byteStream"
import { GIBIBYTE } from "@/core/units"
import type { FileReader, FileSystem, FileWriter, WriteMode } from "@/services/fileSystem"

import type { IndexedDbMap } from "./IndexedDbMap"

/** Whole files in memory, keyed by URI. A directory exists through the files below it. */
export class BrowserFileSystem implements FileSystem {
  readonly storageDirectory = "file:///app/storage"
  readonly cacheDirectory = "file:///app/cache"
  readonly temporaryDirectories = [this.cacheDirectory]
  availableBytes = 64 * GIBIBYTE
  /** Slows each file down, so that progress states stay on screen. */
  writeDelayMs = 0

  constructor(private readonly files: IndexedDbMap) {}

  readFile(uri: string): Uint8Array {
    const bytes = this.files.get(uri)
    if (!bytes) throw new Error(`No file at uri=${uri}`)
    return bytes
  }

  readBlob(uri: string): Blob {
    return new Blob([new Uint8Array(this.readFile(uri))])
  }

  async writeFile(uri: string, bytes: Uint8Array): Promise<void> {
    await this.files.set(uri, bytes).lastWrite
  }

  async openReader(uri: string): Promise<FileReader> {
    const bytes = this.readFile(uri)
    return { ...createByteSource([bytes]), sizeBytes: bytes.length, close: () => Promise.resolve() }
  }

  async openWriter(uri: string, mode: WriteMode): Promise<FileWriter> {
    if (this.writeDelayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, this.writeDelayMs))
    const chunks = mode === "append" && this.files.has(uri) ? [this.readFile(uri)] : []
    return {
      write: async (bytes) => void chunks.push(bytes.slice()),
      close: async () => this.writeFile(uri, await collectBytes(chunks)),
    }
  }

  syncFile(): Promise<void> {
    return this.files.lastWrite
  }

  async getFileSize(uri: string): Promise<number | null> {
    return this.files.get(uri)?.length ?? null
  }

  async copyFile(sourceUri: string, targetUri: string): Promise<void> {
    if (this.files.has(targetUri)) throw new Error(`A file exists at targetUri=${targetUri}`)
    await this.writeFile(targetUri, this.readFile(sourceUri))
  }

  async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    await this.copyFile(sourceUri, targetUri)
    await this.deleteEntry(sourceUri)
  }

  createDirectory(): Promise<void> {
    return Promise.resolve()
  }

  async listDirectory(uri: string): Promise<string[]> {
    const names = this.listDescendants(uri).map((fileUri) =>
      fileUri.slice(uri.length + 1).replace(/\/.*/, ""),
    )
    return [...new Set(names)].map(decodeURIComponent)
  }

  async deleteEntry(uri: string): Promise<void> {
    for (const fileUri of [uri, ...this.listDescendants(uri)]) this.files.delete(fileUri)
    await this.files.lastWrite
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes
  }

  private listDescendants(uri: string): string[] {
    return [...this.files.keys()].filter((fileUri) => fileUri.startsWith(`${uri}/`))
  }
}
